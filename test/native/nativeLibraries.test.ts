import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { readXmlElements } from './projectFiles';

/** A null name marks a library without a codegen specification. */
const CODEGEN_NAME_BY_LIBRARY = {
  '@react-native-async-storage/async-storage': 'AsyncStorageSpec',
  '@react-native-documents/picker': 'rndocumentpickerCGen',
  '@react-native-vector-icons/material-design-icons': null,
  'react-native-fs': null,
  'react-native-get-random-values': 'RNGetRandomValuesSpec',
  'react-native-haptic-feedback': 'RNHapticFeedbackSpec',
  'react-native-localize': 'RNLocalizeSpec',
  'react-native-safe-area-context': 'safeareacontext',
  'react-native-screens': 'rnscreens',
  'react-native-share': 'RNShareSpec',
  'react-native-svg': 'rnsvg',
};

const { dependencies } = JSON.parse(
  execFileSync('node_modules/.bin/react-native', ['config']),
);
const libraries = Object.values(dependencies);

/** Returns the permissions that the app and its autolinked libraries declare, less those that a manifest removes. */
function listMergedPermissions(buildType) {
  const elements = [
    `android/app/src/${buildType}`,
    'android/app/src/main',
    ...libraries.map(
      ({ platforms }) => `${platforms.android.sourceDir}/src/main`,
    ),
  ].flatMap(directory =>
    readXmlElements(`${directory}/AndroidManifest.xml`, 'uses-permission'),
  );
  const permissions = new Set(elements.map(element => element['android:name']));
  for (const element of elements) {
    if (element['tools:node'] === 'remove') {
      permissions.delete(element['android:name']);
    }
  }
  return [...permissions];
}

it.each(['android', 'ios'])(
  'autolinks every native library on %s',
  platform => {
    const linkedNames = libraries
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);

    expect(linkedNames).toEqual(Object.keys(CODEGEN_NAME_BY_LIBRARY));
  },
);

describe('the merged Android manifest', () => {
  it('requests only VIBRATE in release', () => {
    expect(listMergedPermissions('release')).toEqual([
      'android.permission.VIBRATE',
    ]);
  });

  it('adds INTERNET in debug', () => {
    expect(listMergedPermissions('debug')).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });
});

it("serves the whole cache directory through react-native-share's FileProvider", () => {
  const { sourceDir } = dependencies['react-native-share'].platforms.android;

  expect(
    readXmlElements(
      `${sourceDir}/src/main/res/xml/share_download_paths.xml`,
      'cache-path',
    ),
  ).toMatchObject([{ path: '/' }]);
});

describe('codegen', () => {
  let outputDirectory;

  beforeEach(() => {
    outputDirectory = mkdtempSync(join(tmpdir(), 'codegen-'));
  });

  afterEach(() => {
    rmSync(outputDirectory, { recursive: true });
  });

  it.each(['android', 'ios'])(
    'generates a header for every specification on %s',
    platform => {
      const expectedHeaders = Object.values(CODEGEN_NAME_BY_LIBRARY)
        .filter(Boolean)
        .map(name => `${name}.h`);

      // The Xcode build runs this script. Without forceOutputPath it also writes into node_modules.
      execFileSync(process.execPath, [
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        `--path=${process.cwd()}`,
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
        '--forceOutputPath',
      ]);

      expect(
        readdirSync(outputDirectory, { recursive: true }).map(path =>
          basename(path),
        ),
      ).toEqual(expect.arrayContaining(expectedHeaders));
    },
  );
});
