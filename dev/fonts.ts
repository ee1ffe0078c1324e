import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { FONTS } from '../libs/styles/typography';

const TEXT_FONT_URLS = import.meta.glob<string>('../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

async function loadFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load());
}

/** Loads the fonts that the native projects link. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadFont('MaterialDesignIcons', iconFontUrl),
    ...Object.values(FONTS).map(family =>
      loadFont(family, TEXT_FONT_URLS[`../assets/fonts/${family}.ttf`]),
    ),
  ]);
}
