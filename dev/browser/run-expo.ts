import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs an Expo command as a release build would, with no network, and gives what it printed. */
export async function runExpo(
  workspace: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO, ...args], {
    cwd: new URL(`../../${workspace}`, import.meta.url),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
      ...env,
    },
  });
  return stdout;
}
