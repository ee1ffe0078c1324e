import { Platform, type TextStyle } from 'react-native';

/** PostScript names. A font is selected by name alone, because Android ignores the file once a weight or style is set. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  serif: 'SourceSerif4-Regular',
  serifItalic: 'SourceSerif4-Italic',
  serifSemibold: 'SourceSerif4-SemiBold',
};

/** The largest system font scale that the layouts are built for. iOS offers up to 3.6. */
export const MAX_FONT_SCALE = 2;

/** The largest system font scale for text that cannot wrap: the header, the tab bar and grid cells. */
export const LIMITED_FONT_SCALE = 1.3;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  // iOS resolves a name to its family, and picks the upright face unless the style is set.
  const isStyleRequired =
    fontFamily === FONTS.serifItalic && Platform.OS === 'ios';
  return {
    fontFamily,
    fontSize,
    lineHeight,
    ...(isStyleRequired && { fontStyle: 'italic' }),
  };
}

export const TYPOGRAPHY = {
  title: { ...createTextStyle(FONTS.bold, 28, 34), letterSpacing: -0.5 },
  heading: createTextStyle(FONTS.semibold, 17, 22),
  button: createTextStyle(FONTS.semibold, 16, 22),
  action: { ...createTextStyle(FONTS.semibold, 15.5, 21), letterSpacing: -0.2 },
  row: createTextStyle(FONTS.semibold, 15, 20),
  body: createTextStyle(FONTS.regular, 15, 21),
  label: createTextStyle(FONTS.semibold, 14, 18),
  caption: createTextStyle(FONTS.regular, 13, 18),
  captionMedium: createTextStyle(FONTS.medium, 13, 18),
  captionStrong: createTextStyle(FONTS.semibold, 13, 18),
  tag: createTextStyle(FONTS.semibold, 12, 16),
  smallLabel: createTextStyle(FONTS.semibold, 11, 14),
  overline: {
    ...createTextStyle(FONTS.semibold, 12, 16),
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  display: createTextStyle(FONTS.serifSemibold, 30, 36),
  feast: createTextStyle(FONTS.serifSemibold, 26, 30),
  serifHeading: createTextStyle(FONTS.serifSemibold, 21, 27),
  verse: createTextStyle(FONTS.serif, 18, 25),
  longVerse: createTextStyle(FONTS.serif, 17, 23),
  prose: createTextStyle(FONTS.serif, 17, 25),
  prayer: createTextStyle(FONTS.serifItalic, 16, 22),
  guidePrayer: createTextStyle(FONTS.serifItalic, 18, 26),
  largePrayer: createTextStyle(FONTS.serifItalic, 21, 28),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
export type Typography = Record<TextVariant, TextStyle>;

/** Lets the day and its action fit a 360 x 640 screen. */
export const COMPACT_TYPOGRAPHY: Typography = {
  ...TYPOGRAPHY,
  title: { ...TYPOGRAPHY.title, fontSize: 25 },
  action: createTextStyle(FONTS.semibold, 14, 19),
  display: createTextStyle(FONTS.serifSemibold, 26, 31),
  feast: createTextStyle(FONTS.serifSemibold, 21, 25),
  verse: createTextStyle(FONTS.serif, 17, 22),
  longVerse: createTextStyle(FONTS.serif, 15.5, 20),
  prayer: createTextStyle(FONTS.serifItalic, 15, 19),
  largePrayer: createTextStyle(FONTS.serifItalic, 18, 24),
};
