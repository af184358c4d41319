import { execFileSync, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const VITE_COMMAND = 'node_modules/vite/bin/vite.js';
const CONFIG_ARGUMENTS = ['--config', 'dev/vite.config.mts'];

interface PreviewServer {
  origin: string;
  stop(): void;
}

/** Builds the preview for production and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const env = { ...process.env, NODE_ENV: 'production', NO_COLOR: '1' };
  execFileSync(
    process.execPath,
    [VITE_COMMAND, 'build', ...CONFIG_ARGUMENTS, '--logLevel', 'error'],
    { env, stdio: 'inherit' },
  );
  const server = spawn(
    process.execPath,
    [VITE_COMMAND, 'preview', ...CONFIG_ARGUMENTS, '--port', '0'],
    { env, stdio: ['pipe', 'pipe', 'inherit'] },
  );
  for await (const line of createInterface(server.stdout)) {
    const origin = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (origin) {
      return { origin, stop: () => server.kill() };
    }
  }
  throw new Error('vite preview exited without printing an address');
}
