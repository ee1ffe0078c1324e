import type { LiturgicalColor } from '../common/liturgy';
import {
  ACCENT_COLORS,
  applyOpacity,
  type ColorScheme,
  GOLD,
  GOLD_GRADIENT,
  type Gradient,
  LITURGICAL_GRADIENTS,
  NEUTRAL_COLORS,
} from './colors';
import { COMPACT_TYPOGRAPHY, type Typography, TYPOGRAPHY } from './typography';

export type ColorName =
  keyof typeof NEUTRAL_COLORS.light | 'accent' | 'accentTint';

export interface ThemeOptions {
  colorScheme: ColorScheme;
  liturgicalColor: LiturgicalColor;
  /** True on a short screen, where type and spacing are tighter. */
  isCompact: boolean;
  /** True at a system font scale where side-by-side content must stack. */
  isLargeText: boolean;
}

export interface Theme extends ThemeOptions {
  colors: Record<ColorName, string>;
  gradient: Gradient;
  badgeGradient: Gradient;
  typography: Typography;
}

const ACCENT_TINT_OPACITY: Record<ColorScheme, number> = {
  light: 0.1,
  dark: 0.16,
};

function getAccentTint(
  liturgicalColor: LiturgicalColor,
  colorScheme: ColorScheme,
): string {
  // The dark gold accent of a white day turns gray when it is thinned over the cool background.
  if (liturgicalColor === 'white' && colorScheme === 'light') {
    return applyOpacity(GOLD, 0.4);
  }
  return applyOpacity(
    ACCENT_COLORS[liturgicalColor][colorScheme],
    ACCENT_TINT_OPACITY[colorScheme],
  );
}

export function createTheme(options: ThemeOptions): Theme {
  const { colorScheme, liturgicalColor, isCompact } = options;
  const accent = ACCENT_COLORS[liturgicalColor][colorScheme];
  const gradient = LITURGICAL_GRADIENTS[liturgicalColor];
  return {
    ...options,
    colors: {
      ...NEUTRAL_COLORS[colorScheme],
      accent,
      accentTint: getAccentTint(liturgicalColor, colorScheme),
    },
    gradient,
    badgeGradient: liturgicalColor === 'white' ? GOLD_GRADIENT : gradient,
    typography: isCompact ? COMPACT_TYPOGRAPHY : TYPOGRAPHY,
  };
}
