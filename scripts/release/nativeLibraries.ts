import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import packageManifest from '../../package.json';
import { listProjectFiles, readProjectFile, resolveProjectPath } from '../projectFiles';
import { runCommand, runReactNativeCli } from './runCommand';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<'android' | 'ios', object | null> }>;
}

/** Returns the names of the dependencies that contain a podspec or a Gradle project. */
export function listNativeLibraries(): string[] {
  return Object.keys(packageManifest.dependencies).filter(packageName => {
    const entries = readdirSync(resolveProjectPath('node_modules', packageName));
    const hasNativeCode = entries.some(entry => entry === 'android' || entry.endsWith('.podspec'));
    return hasNativeCode && packageName !== 'react-native';
  });
}

export function checkAutolinking(): string {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  const expectedLibraries = listNativeLibraries().sort();
  const linkedLibraries = Object.entries(config.dependencies)
    .filter(([, { platforms }]) => platforms.android && platforms.ios)
    .map(([packageName]) => packageName)
    .sort();
  assert.deepEqual(linkedLibraries, expectedLibraries);
  return `${linkedLibraries.length} libraries`;
}

/** Codegen can log an error and still exit with code 0, so this looks for its output files. */
export function checkCodegen(outputDirectory: string): void {
  runReactNativeCli(['codegen', '--platform', 'all', '--outputPath', outputDirectory]);
  const outputPaths = readdirSync(outputDirectory, { encoding: 'utf8', recursive: true });
  for (const packageName of listNativeLibraries()) {
    const { codegenConfig } = JSON.parse(
      readProjectFile(`node_modules/${packageName}/package.json`),
    );
    assert.ok(codegenConfig, `${packageName} has no codegenConfig for the New Architecture`);
    const libraryPaths = outputPaths.filter(outputPath => outputPath.includes(codegenConfig.name));
    for (const platform of ['android', 'ios']) {
      assert.ok(
        libraryPaths.some(outputPath => outputPath.split(path.sep).includes(platform)),
        `Codegen wrote no ${platform} file for ${packageName}`,
      );
    }
  }
}

/** A patch is applied if its reverse applies cleanly. */
export function checkPatches(): void {
  for (const patchPath of listProjectFiles('patches', /\.patch$/)) {
    assert.doesNotThrow(
      () => runCommand('git', ['apply', '--reverse', '--check', patchPath]),
      `${patchPath} is not applied; run "npx patch-package"`,
    );
  }
}
