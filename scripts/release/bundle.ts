import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, readProjectFile, resolveProjectPath } from '../projectFiles';
import { runCommand, runReactNativeCli } from './runCommand';

const MAX_BYTECODE_SIZE_BYTES = 3_500_000;
const DEVELOPMENT_SOURCE_PATTERNS = [
  /^(dev|test|benchmarks|scripts)\//,
  /^src\/.*__tests__\//,
  /node_modules\/(react-native-web|react-dom)\//,
];
const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function listBundledSources(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readProjectFile(sourceMapPath));
  return sourceMap.sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
}

/** Uses the flags of a Gradle or Xcode release build, which moves debug data to a source map. */
function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  assert.ok(compilerPath, `hermes-compiler has no binary for platform ${process.platform}`);
  runCommand(resolveProjectPath('node_modules/hermes-compiler/hermesc', compilerPath), [
    ...['-w', '-O', '-output-source-map', '-emit-binary'],
    ...['-out', bytecodePath, bundlePath],
  ]);
}

/** Bundles index.js with Metro, compiles it with Hermes and returns the bytecode size as text. */
export function checkBundle(platform: 'android' | 'ios', outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  runReactNativeCli([
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ...['--assets-dest', path.join(outputDirectory, `${platform}-assets`)],
  ]);
  const sources = listBundledSources(sourceMapPath);
  assert.ok(sources.includes('src/App.tsx'), 'The source map does not list src/App.tsx');
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERNS.some(pattern => pattern.test(source)),
  );
  assert.deepEqual(developmentSources, []);

  compileBytecode(bundlePath, bytecodePath);
  const sizeBytes = statSync(bytecodePath).size;
  assert.ok(
    sizeBytes <= MAX_BYTECODE_SIZE_BYTES,
    `The bytecode has ${sizeBytes} bytes; the maximum is ${MAX_BYTECODE_SIZE_BYTES}`,
  );
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}
