import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function readProjectFile(filePath: string): string {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

export function assertPathExists(filePath: string): void {
  assert.ok(existsSync(resolveProjectPath(filePath)), `${filePath} does not exist`);
}

/** Returns the project-relative paths under directory, at any depth, that match pattern. */
export function listProjectFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolveProjectPath(directory), { encoding: 'utf8', recursive: true })
    .map(entry => path.posix.join(directory, ...entry.split(path.sep)))
    .filter(filePath => pattern.test(filePath));
}
