import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../providers/ThemeProvider';
import type { ColorName } from '../styles/theme';
import { LIMITED_FONT_SCALE, type TextVariant } from '../styles/typography';

export const SCALE_LIMITED_TEXT_PROPS = {
  maxFontSizeMultiplier: LIMITED_FONT_SCALE,
  testID: 'scale-limited-text',
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Limits the system font scale, for text that has no room to wrap. */
  isScaleLimited?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isScaleLimited = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, typography } = useTheme();
  return (
    <Text
      {...(isScaleLimited && SCALE_LIMITED_TEXT_PROPS)}
      {...textProps}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
