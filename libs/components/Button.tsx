import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../providers/ThemeProvider';
import { RADIUS } from '../styles/layout';
import type { ColorName } from '../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant =
  'primary' | 'tinted' | 'plain' | 'neutral' | 'inverse' | 'danger';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  plain: { foreground: 'accent' },
  neutral: { background: 'inputBackground', foreground: 'text' },
  inverse: { background: 'text', foreground: 'background' },
  danger: { background: 'danger', foreground: 'onAccent' },
};

const DISABLED_COLORS: ButtonColors = {
  background: 'inputBackground',
  foreground: 'controlBorder',
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** `large` is a full-width block; `small` is a pill that sits beside other content. */
  size?: 'large' | 'small';
  isScaleLimited?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isScaleLimited,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = touchableProps.disabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={colors[foreground]} size={19} />}
      <AppText
        variant={size === 'large' ? 'button' : 'label'}
        color={foreground}
        isScaleLimited={isScaleLimited}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 8,
  },
  large: { minHeight: 52, paddingHorizontal: 18, borderRadius: RADIUS.button },
  small: { paddingHorizontal: 14, borderRadius: RADIUS.pill },
  label: { flexShrink: 1, textAlign: 'center' },
});
