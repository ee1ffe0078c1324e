import { existsSync } from 'node:fs';
import {
  readBuildPhasePaths,
  readPlist,
  readXcodeObjects,
  readXcodeSetting,
  readXmlElements,
} from './projectFiles';

describe('the Xcode project', () => {
  it('references only existing files, apart from those that CocoaPods generates', () => {
    const missingPaths = readXcodeObjects('PBXFileReference')
      .filter(({ sourceTree }) => sourceTree === '"<group>"')
      .map(({ path }) => path)
      .filter(path => !path.startsWith('Target Support Files/'))
      .filter(path => !existsSync(`ios/${path}`));

    expect(missingPaths).toEqual([]);
  });

  it('compiles both delegates', () => {
    expect(readBuildPhasePaths('PBXSourcesBuildPhase')).toEqual([
      'DailyRuleJournal/AppDelegate.swift',
      'DailyRuleJournal/SceneDelegate.swift',
    ]);
  });

  it.each([
    'Images.xcassets',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
  ])('bundles %s', fileName => {
    expect(readBuildPhasePaths('PBXResourcesBuildPhase')).toContain(
      `DailyRuleJournal/${fileName}`,
    );
  });

  it('emits a release source map, which removes debug information from the bytecode', () => {
    expect(Object.keys(readXcodeSetting('SOURCEMAP_FILE'))).toEqual([
      'Release',
    ]);
  });

  it('has every target that the scheme references', () => {
    const referencedIds = readXmlElements(
      'ios/DailyRuleJournal.xcodeproj/xcshareddata/xcschemes/DailyRuleJournal.xcscheme',
      'BuildableReference',
    ).map(reference => reference.BlueprintIdentifier);

    expect(readXcodeObjects('PBXNativeTarget').map(({ id }) => id)).toEqual(
      expect.arrayContaining(referencedIds),
    );
  });
});

describe('Info.plist', () => {
  const info = readPlist('Info.plist');

  it('has only the Photos usage string, which App Store upload requires', () => {
    expect(
      Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
    ).toEqual([
      [
        'NSPhotoLibraryUsageDescription',
        expect.stringContaining('never opens your photos'),
      ],
    ]);
  });

  it('lets the StatusBar component set the status bar style', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(false);
  });

  it('declares a single scene, managed by SceneDelegate', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
  });
});

describe('the privacy manifest', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');

  it('declares no tracking or collected data', () => {
    expect(manifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('declares %s with reason %s', (category, reason) => {
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    });
  });
});
