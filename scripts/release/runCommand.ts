import { execFileSync } from 'node:child_process';
import { PROJECT_DIRECTORY, resolveProjectPath } from '../projectFiles';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the command's stdout. Throws an Error that includes stderr on a non-zero exit code. */
export function runCommand(executablePath: string, commandArguments: string[]): string {
  return execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

export function runReactNativeCli(commandArguments: string[]): string {
  const cliPath = resolveProjectPath('node_modules/react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...commandArguments]);
}
