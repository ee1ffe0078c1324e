import type { IconLayout } from './iconSvg';

interface IconFile {
  path: string;
  pixelSize: number;
  layout: IconLayout;
}

const SQUARE: IconLayout = { backgroundShape: 'square', markScale: 0.8 };
const ROUND: IconLayout = { backgroundShape: 'circle', markScale: 0.8 };
const ADAPTIVE_BACKGROUND: IconLayout = {
  backgroundShape: 'square',
  markScale: 0,
};
// A launcher shows the central 72 dp of the 108 dp layer.
const ADAPTIVE_FOREGROUND: IconLayout = {
  backgroundShape: 'none',
  markScale: (ROUND.markScale * 72) / 108,
};

const IOS_CATALOG_DIRECTORY = 'ios/DailyRuleJournal/Images.xcassets';
const IOS_ICON_PIXEL_SIZES = [
  20, 29, 40, 58, 60, 80, 87, 120, 152, 167, 180, 1024,
];

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
const ANDROID_SCALE_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ANDROID_RESOURCES = [
  { type: 'mipmap', name: 'ic_launcher', dpSize: 48, layout: ROUND },
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    dpSize: 108,
    layout: ADAPTIVE_BACKGROUND,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    dpSize: 108,
    layout: ADAPTIVE_FOREGROUND,
  },
  { type: 'drawable', name: 'launch_icon', dpSize: 128, layout: ROUND },
];

export const ICON_FILES: IconFile[] = [
  ...IOS_ICON_PIXEL_SIZES.map(pixelSize => ({
    path: `${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon-${pixelSize}.png`,
    pixelSize,
    layout: SQUARE,
  })),
  ...[2, 3].map(scale => ({
    path: `${IOS_CATALOG_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    pixelSize: 128 * scale,
    layout: ROUND,
  })),
  ...Object.entries(ANDROID_SCALE_BY_DENSITY).flatMap(([density, scale]) =>
    ANDROID_RESOURCES.map(({ type, name, dpSize, layout }) => ({
      path: `${ANDROID_SOURCE_DIRECTORY}/res/${type}-${density}/${name}.png`,
      pixelSize: dpSize * scale,
      layout,
    })),
  ),
  {
    path: `${ANDROID_SOURCE_DIRECTORY}/ic_launcher-playstore.png`,
    pixelSize: 512,
    layout: SQUARE,
  },
];
