import { name as moduleName } from '../../app.json';
import { APP_VERSION } from '../../libs/common/appVersion';
import { scripts, version } from '../../package.json';
import {
  ANDROID_MAIN_DIRECTORY,
  IOS_APP_DIRECTORY,
  readGradleValues,
  readPlist,
  readText,
  readXcodeSetting,
  readXmlElements,
} from './projectFiles';

describe('the version in package.json', () => {
  it('equals APP_VERSION', () => {
    expect(APP_VERSION).toBe(version);
  });

  it('equals versionName in Gradle', () => {
    expect(readGradleValues('versionName')).toEqual([version]);
  });

  it('equals MARKETING_VERSION in Xcode', () => {
    expect(readXcodeSetting('MARKETING_VERSION')).toEqual({
      Debug: version,
      Release: version,
    });
  });
});

it('has one build number on both platforms', () => {
  const [versionCode] = readGradleValues('versionCode');

  expect(readXcodeSetting('CURRENT_PROJECT_VERSION')).toEqual({
    Debug: versionCode,
    Release: versionCode,
  });
});

it('sets the Android application id', () => {
  expect(readGradleValues('applicationId')).toEqual([
    'com.dailyrulejournal.app',
  ]);
});

it('launches the debug application id with npm run android', () => {
  expect(readGradleValues('applicationIdSuffix')).toEqual(['.debug']);
  expect(scripts.android).toContain('--appIdSuffix debug');
});

it('sets the iOS bundle identifiers', () => {
  expect(readXcodeSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual({
    Debug: 'com.dailyrulejournal.app.debug',
    Release: 'com.dailyrulejournal.app',
  });
});

it('names the Android app and its launcher icon', () => {
  expect(
    readXmlElements(
      `${ANDROID_MAIN_DIRECTORY}/res/values/strings.xml`,
      'string',
    ),
  ).toMatchObject([
    { name: 'app_name', text: 'Daily Rule Journal' },
    { name: 'launcher_name', text: 'Daily Rule' },
  ]);
});

it('names the iOS icon', () => {
  expect(readPlist('Info.plist').CFBundleDisplayName).toBe('Daily Rule');
});

it.each([
  `${ANDROID_MAIN_DIRECTORY}/java/com/dailyrulejournal/app/MainActivity.kt`,
  `${IOS_APP_DIRECTORY}/SceneDelegate.swift`,
])('starts the registered module in %s', path => {
  expect(readText(path)).toContain(`"${moduleName}"`);
});
