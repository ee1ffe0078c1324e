import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../providers/ThemeProvider';
import type { ColorName } from '../styles/theme';
import {
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
} from '../styles/typography';

/** Android limits the scale of the font size but not of a set line height. */
const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

/** `testID` identifies this text to renderers that do not implement `maxFontSizeMultiplier`. */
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
  const { colors, typography, isLargeText } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(isScaleLimited && SCALE_LIMITED_TEXT_PROPS)}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        style,
        isScaleLimited && isLargeText && NATURAL_LINE_HEIGHT,
      ]}
    />
  );
}
