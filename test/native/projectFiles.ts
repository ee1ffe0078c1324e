import { readFileSync } from 'node:fs';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';
import xcode from 'xcode';

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const IOS_APP_DIRECTORY = 'ios/DailyRuleJournal';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

export function readPlist(fileName) {
  return plist.parse(readText(`${IOS_APP_DIRECTORY}/${fileName}`));
}

export function readAssetContents(assetName) {
  return JSON.parse(
    readText(`${IOS_APP_DIRECTORY}/Images.xcassets/${assetName}/Contents.json`),
  );
}

/** Returns the attributes, `text` and `parentTagName` of each `tagName` element. Throws on malformed XML. */
export function readXmlElements(path, tagName) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const elements = parser
    .parseFromString(readText(path), 'text/xml')
    .getElementsByTagName(tagName);
  return Array.from(elements, element => ({
    ...Object.fromEntries(
      Array.from(element.attributes, ({ name, value }) => [name, value]),
    ),
    text: element.textContent,
    parentTagName: element.parentNode.nodeName,
  }));
}

/** Returns the unquoted value of every `name value` or `name = value` line in the app's build.gradle. */
export function readGradleValues(name) {
  const pattern = new RegExp(`^ *${name} (?:= )?"?(.+?)"?$`, 'gm');
  return Array.from(
    readText('android/app/build.gradle').matchAll(pattern),
    match => match[1],
  );
}

/** Returns the pbxproj objects of type `isa`, each with its `id`. */
export function readXcodeObjects(isa) {
  const project = xcode
    .project('ios/DailyRuleJournal.xcodeproj/project.pbxproj')
    .parseSync();
  return Object.entries(project.hash.project.objects[isa])
    .filter(([id]) => !id.endsWith('_comment'))
    .map(([id, object]) => ({
      ...object,
      id,
      path: object.path?.replaceAll('"', ''),
    }));
}

/** Returns the value of the build setting `name` in each configuration that defines it. */
export function readXcodeSetting(name) {
  return Object.fromEntries(
    readXcodeObjects('XCBuildConfiguration')
      .filter(({ buildSettings }) => name in buildSettings)
      .map(configuration => [
        configuration.name,
        String(configuration.buildSettings[name]),
      ]),
  );
}

/** Returns the paths, relative to ios/, of the files in the build phase of type `isa`. */
export function readBuildPhasePaths(isa) {
  const buildFiles = readXcodeObjects('PBXBuildFile');
  const fileReferences = readXcodeObjects('PBXFileReference');
  const [buildPhase] = readXcodeObjects(isa);
  return buildPhase.files
    .map(({ value }) => buildFiles.find(({ id }) => id === value))
    .map(({ fileRef }) => fileReferences.find(({ id }) => id === fileRef).path);
}
