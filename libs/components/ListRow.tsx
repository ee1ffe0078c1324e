import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../providers/ThemeProvider';
import { SPACING } from '../styles/layout';
import type { ColorName } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const { onPress, disabled } = touchableProps;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="row" color={disabled ? 'mutedText' : titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ??
        (onPress && !disabled && (
          <Icon name="chevron-right" color={colors.controlBorder} />
        ))}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      {...touchableProps}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 56,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: 9,
  },
  texts: { flex: 1, gap: 1 },
});
