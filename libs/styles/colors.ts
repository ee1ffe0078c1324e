import type { LiturgicalColor } from '../common/liturgy';

export type ColorScheme = 'light' | 'dark';

export interface Gradient {
  start: string;
  end: string;
  /** The color of text and icons on the gradient. */
  foreground: string;
}

export const WHITE = '#FFFFFF';
export const GOLD = '#EBD596';

export const NEUTRAL_COLORS = {
  light: {
    background: '#F4F5F9',
    card: WHITE,
    raisedControl: WHITE,
    text: '#15171C',
    mutedText: '#5C6270',
    divider: '#E3E5EB',
    inputBackground: '#EAECF1',
    controlBorder: '#858B99',
    danger: '#B3261E',
    onAccent: WHITE,
    scrim: '#0B0C0F80',
  },
  dark: {
    background: '#0B0C0F',
    card: '#1B1C21',
    raisedControl: '#474A54',
    text: '#F3F3F6',
    mutedText: '#A3A7B3',
    divider: '#2C2E35',
    inputBackground: '#2A2C33',
    controlBorder: '#737885',
    danger: '#F59A9A',
    onAccent: '#0B0C0F',
    scrim: '#000000B3',
  },
};

export const LITURGICAL_GRADIENTS: Record<LiturgicalColor, Gradient> = {
  green: { start: '#25704F', end: '#123F2E', foreground: WHITE },
  violet: { start: '#62439B', end: '#33205C', foreground: WHITE },
  red: { start: '#A82A31', end: '#62141B', foreground: WHITE },
  white: { start: '#FFF9E8', end: GOLD, foreground: '#3A2C08' },
  rose: { start: '#AE476E', end: '#742947', foreground: WHITE },
};

export const SLATE_GRADIENT: Gradient = {
  start: '#47607D',
  end: '#25344A',
  foreground: WHITE,
};

/** Replaces the white liturgical gradient on a badge, whose pale corner would merge with the card. */
export const GOLD_GRADIENT: Gradient = {
  ...LITURGICAL_GRADIENTS.white,
  start: '#F3E2AE',
  end: '#D8B659',
};

export const ACCENT_COLORS: Record<
  LiturgicalColor,
  Record<ColorScheme, string>
> = {
  green: { light: '#1F6B4A', dark: '#6FCB9F' },
  violet: { light: '#5B3D94', dark: '#BBA4F0' },
  red: { light: '#A1262D', dark: '#F59A9A' },
  white: { light: '#7D5F12', dark: '#E5C877' },
  rose: { light: '#A23F65', dark: '#F2A3C0' },
};

/** For the small marks of the calendar, where the red and rose accents are too similar. */
export const DAY_MARK_COLORS: typeof ACCENT_COLORS = {
  green: { light: '#2B8059', dark: '#5FBF8F' },
  violet: { light: '#62439B', dark: '#A385EA' },
  red: { light: '#BC252D', dark: '#EE5A57' },
  white: { light: '#B88E17', dark: '#F1DFA2' },
  rose: { light: '#D9709A', dark: '#F5AFC9' },
};

/** Reset has one palette in both color schemes and on every day. */
export const RESET_COLORS = {
  gradient: { start: '#1C2A45', end: '#0A0F1C', foreground: '#F3F3F6' },
  disc: '#2F4163',
};

/** Appends `opacity` (0 to 1) to a `#RRGGBB` color. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
