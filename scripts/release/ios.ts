import assert from 'node:assert/strict';
import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import * as plist from 'plist';
import * as xcode from 'xcode';
import appManifest from '../../app.json';
import { darkColors, lightColors } from '../../src/design-system/tokens/colors';
import {
  assertPathExists,
  listProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from '../projectFiles';
import { listNativeLibraries } from './nativeLibraries';

const APP_DIRECTORY = 'ios/Chalkwhistle';
const ASSET_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
const XCODE_PROJECT_DIRECTORY = 'ios/Chalkwhistle.xcodeproj';
/** Files that "pod install" generates. */
const COCOAPODS_PATH_PREFIX = 'Target Support Files/';
const ORIENTATION_KEYS = [
  'UISupportedInterfaceOrientations',
  'UISupportedInterfaceOrientations~ipad',
] as const;

interface InfoPlist extends Record<string, unknown> {
  UIAppFonts: string[];
  UILaunchScreen: { UIColorName: string; UIImageName: string };
  UISupportedInterfaceOrientations: string[];
  'UISupportedInterfaceOrientations~ipad': string[];
}

interface PrivacyManifest {
  NSPrivacyAccessedAPITypes?: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
}

interface ColorSet {
  colors: { color: { components: Record<'red' | 'green' | 'blue', string> } }[];
}

function readXml(filePath: string): string {
  const xml = readProjectFile(filePath);
  assert.equal(XMLValidator.validate(xml), true, `${filePath} is not well-formed XML`);
  return xml;
}

export function readInfoPlist(): InfoPlist {
  return plist.parse(readXml(`${APP_DIRECTORY}/Info.plist`)) as InfoPlist;
}

function readProjectObjects(): xcode.ProjectObjects {
  const projectPath = resolveProjectPath(XCODE_PROJECT_DIRECTORY, 'project.pbxproj');
  return xcode.project(projectPath).parseSync().hash.project.objects;
}

function listEntries<Entry>(section: xcode.Section<Entry>): Entry[] {
  return Object.values(section).filter((entry): entry is Entry => typeof entry !== 'string');
}

function getEntry<Entry>(section: xcode.Section<Entry>, objectId: string): Entry {
  const entry = section[objectId];
  assert.ok(entry && typeof entry !== 'string', `project.pbxproj has no object ${objectId}`);
  return entry;
}

function removeQuotes(value: string): string {
  return value.replaceAll('"', '');
}

/** Returns the project-relative paths of the files that the app target compiles or copies. */
export function listTargetFiles(): string[] {
  const objects = readProjectObjects();
  return [objects.PBXSourcesBuildPhase, objects.PBXResourcesBuildPhase]
    .flatMap(listEntries)
    .flatMap(phase => phase.files)
    .map(({ value }) => getEntry(objects.PBXBuildFile, value))
    .map(({ fileRef }) => getEntry(objects.PBXFileReference, fileRef))
    .map(reference => path.posix.join('ios', removeQuotes(reference.path)));
}

export function checkXcodeFiles(): void {
  listEntries(readProjectObjects().PBXFileReference)
    .filter(reference => removeQuotes(reference.sourceTree) === '<group>')
    .map(reference => removeQuotes(reference.path))
    .filter(filePath => !filePath.startsWith(COCOAPODS_PATH_PREFIX))
    .forEach(filePath => assertPathExists(`ios/${filePath}`));

  const targetFiles = listTargetFiles();
  for (const filePath of listProjectFiles(APP_DIRECTORY, /\.(swift|xcassets|xcprivacy)$/)) {
    assert.ok(targetFiles.includes(filePath), `${filePath} is not in the app target`);
  }

  const scheme = readXml(`${XCODE_PROJECT_DIRECTORY}/xcshareddata/xcschemes/Chalkwhistle.xcscheme`);
  const projectText = readProjectFile(`${XCODE_PROJECT_DIRECTORY}/project.pbxproj`);
  for (const [, targetId = ''] of scheme.matchAll(/BlueprintIdentifier = "(\w+)"/g)) {
    assert.ok(projectText.includes(targetId), `The scheme references missing target ${targetId}`);
  }
}

export function checkIosIdentity(): void {
  const versions = listEntries(readProjectObjects().XCBuildConfiguration).flatMap(
    ({ buildSettings }) => buildSettings.MARKETING_VERSION ?? [],
  );
  assert.deepEqual(versions, [appManifest.version, appManifest.version]);
  assert.equal(readInfoPlist().CFBundleDisplayName, appManifest.displayName);
  assert.ok(
    readProjectFile(`${APP_DIRECTORY}/SceneDelegate.swift`).includes(`"${appManifest.name}"`),
    `SceneDelegate.swift does not name the module "${appManifest.name}"`,
  );
}

export function checkInfoPlist(): void {
  const info = readInfoPlist();
  const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  usageKeys.forEach(key => assert.ok(info[key], `${key} is empty`));
  assert.ok(info.UIApplicationSceneManifest, 'UIApplicationSceneManifest is missing');

  for (const key of ORIENTATION_KEYS) {
    for (const orientation of ['Portrait', 'LandscapeLeft', 'LandscapeRight']) {
      assert.ok(
        info[key].includes(`UIInterfaceOrientation${orientation}`),
        `${key} lacks ${orientation}`,
      );
    }
  }
}

export function checkAssetCatalog(): void {
  for (const contentsPath of listProjectFiles(ASSET_DIRECTORY, /Contents\.json$/)) {
    const { images = [] }: { images?: { filename?: string }[] } = JSON.parse(
      readProjectFile(contentsPath),
    );
    images
      .flatMap(image => image.filename ?? [])
      .forEach(fileName => assertPathExists(path.join(path.dirname(contentsPath), fileName)));
  }

  const { UIColorName, UIImageName } = readInfoPlist().UILaunchScreen;
  assertPathExists(`${ASSET_DIRECTORY}/${UIImageName}.imageset`);
  const colorSet: ColorSet = JSON.parse(
    readProjectFile(`${ASSET_DIRECTORY}/${UIColorName}.colorset/Contents.json`),
  );
  const launchColors = colorSet.colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));
  assert.deepEqual(launchColors, [lightColors.background, darkColors.background]);
}

function listPrivacyReasons(filePath: string): string[] {
  const manifest = plist.parse(readXml(filePath)) as PrivacyManifest;
  return (manifest.NSPrivacyAccessedAPITypes ?? []).flatMap(api =>
    api.NSPrivacyAccessedAPITypeReasons.map(reason => `${api.NSPrivacyAccessedAPIType} ${reason}`),
  );
}

export function checkPrivacyManifest(): void {
  const declaredReasons = listPrivacyReasons(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`);
  const undeclaredReasons = ['react-native', ...listNativeLibraries()]
    .flatMap(packageName => listProjectFiles(`node_modules/${packageName}`, /\.xcprivacy$/))
    .flatMap(listPrivacyReasons)
    .filter(reason => !declaredReasons.includes(reason));
  assert.deepEqual(undeclaredReasons, []);
}
