import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { PHONE_PORT, PREVIEW_PORT } from './addresses';
import { nextChangeIn } from './watch';

const require = createRequire(import.meta.url);
const VITE_NODE = require.resolve('vite-node/cli');
const EXPO = require.resolve('expo/bin/cli');

/** Restarts the API whenever its source changes. If it crashes, the next change starts it again. */
async function runApi(stopped: Promise<unknown>): Promise<void> {
  let hasChanged = true;
  while (hasChanged) {
    const api = spawn(process.execPath, [VITE_NODE, 'dev/api.ts'], {
      stdio: ['ignore', 'inherit', 'inherit'],
    });
    const exited = once(api, 'exit');
    hasChanged = await nextChangeIn(['server/src', 'domain/src'], stopped);
    api.kill();
    await exited;
  }
}

async function serveExpo(
  flags: string[],
  options: SpawnOptions,
  stopped: Promise<unknown>,
): Promise<void> {
  const expo = spawn(process.execPath, [EXPO, 'start', ...flags], options);
  const exited = once(expo, 'exit');
  await Promise.race([exited, stopped]);
  if (expo.exitCode) process.exitCode = expo.exitCode;
  expo.kill();
  await exited;
}

/** Runs the API, the browser preview and Expo for a phone, until Ctrl-C or until an Expo ends. */
export async function runProcesses(apiPort: number): Promise<void> {
  const stop = new AbortController();
  const stopped = once(stop.signal, 'abort');
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());

  const env = { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) };
  const api = runApi(stopped);
  // The preview shows only its errors, so that there is one QR code to scan.
  const preview = serveExpo(
    ['--web', '--port', String(PREVIEW_PORT)],
    {
      cwd: 'dev/preview',
      env: { ...env, BROWSER: 'none' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
    stopped,
  );
  const phone = serveExpo(
    ['--go', '--port', String(PHONE_PORT)],
    { cwd: 'dev/phone', env, stdio: 'inherit' },
    stopped,
  );

  // Expo has the terminal and reads Ctrl-C as a key, so the others never get that signal.
  await Promise.race([api, preview, phone]).finally(() => stop.abort());
  await Promise.all([api, preview, phone]);
}
