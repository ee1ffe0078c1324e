import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { createStylesHook, useTheme } from '../providers/ThemeProvider';
import { RADIUS } from '../styles/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useTransitionValue } from './useTransitionValue';

const CIRCLE_SIZE = 30;

function CheckCircle({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const opacity = useTransitionValue(isChecked ? 1 : 0);
  const scale = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [0.6, 1],
  });
  return (
    <View style={[styles.circle, styles.outline]}>
      <Animated.View
        style={[
          styles.circle,
          styles.fill,
          { opacity, transform: [{ scale }] },
        ]}
      >
        <Icon name="check" color={colors.onAccent} size={19} />
      </Animated.View>
    </View>
  );
}

interface CheckRowProps extends Omit<ListRowProps, 'trailing'> {
  isChecked: boolean;
  role?: 'checkbox' | 'radio';
  /** Says what the toggle covers, such as "This week". */
  toggleLabel?: string;
}

/** A row that is one checkbox or radio button over its whole area. */
export function CheckRow({
  isChecked,
  role = 'checkbox',
  toggleLabel,
  ...rowProps
}: CheckRowProps): ReactNode {
  const styles = useStyles();
  const label = [rowProps.title, toggleLabel, rowProps.subtitle]
    .filter(Boolean)
    .join(', ');
  const toggle = (
    <View style={styles.toggle}>
      {toggleLabel !== undefined && (
        <AppText variant="smallLabel" color="mutedText" isScaleLimited>
          {toggleLabel}
        </AppText>
      )}
      <CheckCircle isChecked={isChecked} />
    </View>
  );
  return (
    <ListRow
      aria-label={label}
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      trailing={toggle}
    />
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  toggle: isLargeText
    ? { alignItems: 'flex-end', gap: 4 }
    : { flexDirection: 'row', alignItems: 'center', gap: 8 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  outline: { borderWidth: 1.5, borderColor: colors.controlBorder },
  fill: { backgroundColor: colors.accent },
}));
