import { mkdir, mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runExpo } from '../../dev/browser/run-expo';
import { filesIn, sourcesOf, testLoginsIn } from './build-contents';

const SERVER_URL = 'https://dutylane.example';
const EXPORT_TIMEOUT_MS = 900_000;
/** Hermes's compiler has no build for Arm Linux. */
const HAS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

/** Metro's cache keeps the address of an earlier export, so this one has a cache of its own. */
const CACHE_FOLDER = join(tmpdir(), 'dutylane-export-cache');

const folder = await mkdtemp(join(tmpdir(), 'dutylane-export-'));

beforeAll(async () => {
  const flags = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
  if (!HAS_BYTECODE) flags.push('--no-bytecode');
  await mkdir(CACHE_FOLDER, { recursive: true });
  await runExpo('app', ['export', ...flags, '--output-dir', folder], {
    EXPO_PUBLIC_SERVER_URL: SERVER_URL,
    TMPDIR: CACHE_FOLDER,
  });
}, EXPORT_TIMEOUT_MS);
afterAll(() => rm(folder, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundle = () =>
    filesIn(join(folder, '_expo/static/js', platform), HAS_BYTECODE ? '.hbc' : '.js')[0];
  const sourcesMatching = (pattern) => sourcesOf(bundle()).filter((path) => pattern.test(path));

  it('starts from the release entry', () => {
    expect(sourcesOf(bundle())).toContain('/app/index.ts');
  });

  it('holds the server address that it was built with', async () => {
    expect((await readFile(bundle())).includes(SERVER_URL)).toBe(true);
  });

  it('holds no dev tooling, tests or server code', () => {
    expect(sourcesMatching(/^\/(dev|tests|bench|server)\/|\.(test|fixtures)\.tsx?$/)).toEqual([]);
  });

  it('holds nothing that is meant for a browser', () => {
    expect(sourcesMatching(/\/node_modules\/(react-native-web|react-dom)\//)).toEqual([]);
  });

  it('holds one copy of React', () => {
    expect(sourcesMatching(/\/node_modules\/react\/index\.js$/)).toHaveLength(1);
  });

  it('holds no test login', () => {
    expect(testLoginsIn(bundle())).toEqual([]);
  });

  it.runIf(HAS_BYTECODE)('is under 5 MB as Hermes bytecode', async () => {
    expect((await stat(bundle())).size).toBeLessThan(5_000_000);
  });
});
