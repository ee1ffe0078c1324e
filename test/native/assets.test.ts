import { readdirSync, readFileSync } from 'node:fs';
import { NEUTRAL_COLORS } from '../../libs/styles/colors';
import { ICON_FILES } from '../../scripts/icons/iconFiles';
import {
  ANDROID_MAIN_DIRECTORY,
  IOS_APP_DIRECTORY,
  readAssetContents,
  readBuildPhasePaths,
  readGradleValues,
  readPlist,
  readXmlElements,
} from './projectFiles';

const PNG_COLOR_TYPE_RGB = 2;

/** Converts a `#RRGGBB` color to the components of an asset catalog. */
function getColorComponents(color) {
  return {
    red: `0x${color.slice(1, 3)}`,
    green: `0x${color.slice(3, 5)}`,
    blue: `0x${color.slice(5, 7)}`,
  };
}

function readPngHeader(path) {
  const bytes = readFileSync(path);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    colorType: bytes[25],
  };
}

function listVisibleFileNames(directory) {
  return readdirSync(directory).filter(name => !name.startsWith('.'));
}

describe('fonts', () => {
  const fontFileNames = listVisibleFileNames('assets/fonts');

  it('are registered in Info.plist, with the icon font', () => {
    expect(readPlist('Info.plist').UIAppFonts).toEqual([
      ...fontFileNames,
      ...listVisibleFileNames(
        'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      ),
    ]);
  });

  it.each(fontFileNames)('include %s in the iOS bundle', fileName => {
    expect(readBuildPhasePaths('PBXResourcesBuildPhase')).toContain(
      `../assets/fonts/${fileName}`,
    );
  });

  it('are packaged by Gradle from assets/', () => {
    expect(readGradleValues('assets.srcDirs')).toEqual(['+= ["../../assets"]']);
  });

  it('share assets/ only with their licenses, because Gradle packages all of it', () => {
    expect(listVisibleFileNames('assets')).toEqual(['fonts', 'licenses']);
  });
});

describe('icons', () => {
  it.each(ICON_FILES)('include $path', ({ path, pixelSize }) => {
    expect(readPngHeader(path)).toMatchObject({
      width: pixelSize,
      height: pixelSize,
    });
  });

  it.each(readAssetContents('AppIcon.appiconset').images)(
    'fill the $idiom $size $scale slot without alpha',
    ({ filename, size, scale }) => {
      expect(
        readPngHeader(
          `${IOS_APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset/${filename}`,
        ),
      ).toMatchObject({
        width: parseFloat(size) * parseFloat(scale),
        colorType: PNG_COLOR_TYPE_RGB,
      });
    },
  );

  it.each(['background', 'foreground', 'monochrome'])(
    'have an adaptive %s layer',
    layer => {
      expect(
        readXmlElements(
          `${ANDROID_MAIN_DIRECTORY}/res/mipmap-anydpi-v26/ic_launcher.xml`,
          layer,
        ),
      ).toHaveLength(1);
    },
  );
});

describe('the launch background', () => {
  it.each([
    ['values', NEUTRAL_COLORS.light.background],
    ['values-night', NEUTRAL_COLORS.dark.background],
  ])('in Android %s is %s', (directory, color) => {
    expect(
      readXmlElements(
        `${ANDROID_MAIN_DIRECTORY}/res/${directory}/colors.xml`,
        'color',
      ),
    ).toContainEqual(
      expect.objectContaining({ name: 'background', text: color }),
    );
  });

  it('has a light and a dark color on iOS', () => {
    expect(readAssetContents('LaunchBackground.colorset').colors).toMatchObject(
      [
        {
          color: {
            components: getColorComponents(NEUTRAL_COLORS.light.background),
          },
        },
        {
          appearances: [{ value: 'dark' }],
          color: {
            components: getColorComponents(NEUTRAL_COLORS.dark.background),
          },
        },
      ],
    );
  });
});
