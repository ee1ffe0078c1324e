import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import {
  ANDROID_MAIN_DIRECTORY,
  readGradleValues,
  readText,
  readXmlElements,
} from './projectFiles';

const MANIFEST_PATH = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;

const [application] = readXmlElements(MANIFEST_PATH, 'application');

/** Returns the references, such as `@color/background`, that the resource file at `path` defines. */
function listDefinedResources(path) {
  const [, type] = path.match(/\/res\/([a-z]+)/);
  if (type !== 'values') {
    return [`@${type}/${parse(path).name}`];
  }
  return ['bool', 'color', 'string', 'style'].flatMap(tagName =>
    readXmlElements(path, tagName).map(({ name }) => `@${tagName}/${name}`),
  );
}

describe('resources', () => {
  const resourcePaths = readdirSync(RESOURCE_DIRECTORY, { recursive: true })
    .filter(path => /\.(png|xml)$/.test(path))
    .map(path => `${RESOURCE_DIRECTORY}/${path}`);
  const xmlPaths = [MANIFEST_PATH, ...resourcePaths].filter(path =>
    path.endsWith('.xml'),
  );

  it.each(xmlPaths)('parses %s', path => {
    expect(() => readXmlElements(path, '*')).not.toThrow();
  });

  it('defines every referenced resource that AppCompat does not', () => {
    const references = xmlPaths.flatMap(
      path => readText(path).match(/@\w+\/(?!abc_)\w+/g) ?? [],
    );

    expect(resourcePaths.flatMap(listDefinedResources)).toEqual(
      expect.arrayContaining(references),
    );
  });
});

describe('backup', () => {
  it('is disabled in the manifest', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every domain from %s',
    section => {
      const domains = readXmlElements(
        `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
        'exclude',
      )
        .filter(({ parentTagName }) => parentTagName === section)
        .map(({ domain }) => domain);

      expect(domains).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    },
  );
});

describe('the release build', () => {
  it('is signed only with the release key', () => {
    expect(readGradleValues('signingConfig')).toEqual([
      'signingConfigs.findByName("release")',
    ]);
  });

  it('runs R8', () => {
    expect(readGradleValues('minifyEnabled')).toEqual(['true']);
  });
});

it('opts out of predictive back, so that BackHandler receives Back', () => {
  expect(application['android:enableOnBackInvokedCallback']).toBe('false');
});

it('installs RNScreensFragmentFactory before fragments are restored', () => {
  expect(
    readText(
      `${ANDROID_MAIN_DIRECTORY}/java/com/dailyrulejournal/app/MainActivity.kt`,
    ),
  ).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});
