/** Checks everything in a release build that needs neither the Android SDK nor Xcode. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  checkAndroidBackupRules,
  checkAndroidClasses,
  checkAndroidColors,
  checkAndroidPermissions,
  checkAndroidResources,
} from './release/android';
import { checkBundle } from './release/bundle';
import { checkFonts } from './release/fonts';
import {
  checkAssetCatalog,
  checkInfoPlist,
  checkIosIdentity,
  checkPrivacyManifest,
  checkXcodeFiles,
} from './release/ios';
import { checkMaestroFlows } from './release/maestro';
import { checkAutolinking, checkCodegen, checkPatches } from './release/nativeLibraries';

/** Throws on failure. It can return a measurement to print. */
type Check = (outputDirectory: string) => string | void;

const CHECKS_BY_TITLE: Record<string, Check> = {
  'Android XML parses and its resource references resolve': checkAndroidResources,
  'Android manifest classes exist': checkAndroidClasses,
  'Android release has only the expected permissions': checkAndroidPermissions,
  'Android backup and device transfer are disabled': checkAndroidBackupRules,
  'Android colours equal the design tokens': checkAndroidColors,
  'Xcode project parses and its file references resolve': checkXcodeFiles,
  'iOS name and version equal app.json': checkIosIdentity,
  'Info.plist declares usage strings, scenes and orientations': checkInfoPlist,
  'iOS icon and launch screen assets exist': checkAssetCatalog,
  "Privacy manifest includes every library's reasons": checkPrivacyManifest,
  'Fonts are linked on both platforms': checkFonts,
  'Maestro flows parse and their test ids exist': checkMaestroFlows,
  'Patches are applied': checkPatches,
  'Autolinking finds every native library': checkAutolinking,
  'Codegen generates code for every native library': checkCodegen,
  'Android bundle compiles to Hermes bytecode': directory => checkBundle('android', directory),
  'iOS bundle compiles to Hermes bytecode': directory => checkBundle('ios', directory),
};

for (const [title, runCheck] of Object.entries(CHECKS_BY_TITLE)) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chalkwhistle-release-'));
  try {
    const measurement = runCheck(outputDirectory);
    console.log(`PASS ${title}${measurement ? ` (${measurement})` : ''}`);
  } catch (error) {
    console.error(`FAIL ${title}\n${error}\n`);
    process.exitCode = 1;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
