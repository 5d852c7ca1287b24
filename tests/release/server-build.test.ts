import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase } from '../support/database';
import { filesIn, sourcesOf, testLoginsIn } from './build-contents';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const SERVER = join(ROOT, 'server');

// A build reads the migrations beside it, so its folder is inside server/.
const folder = await mkdtemp(join(SERVER, '.test-build-'));
beforeAll(() => build({ root: SERVER, logLevel: 'silent', build: { outDir: folder } }));
afterAll(() => rm(folder, { recursive: true }));

const bundles = () => filesIn(folder, '.js');

describe('the server’s build', () => {
  it('is made from the server’s and the domain’s source alone', () => {
    const sources = bundles().flatMap(sourcesOf);

    const workspaces = sources.map((path) => relative(ROOT, resolve(folder, path)).split('/')[0]);

    expect(new Set(workspaces)).toEqual(new Set(['server', 'domain']));
  });

  it('holds no test or fixture', () => {
    const sources = bundles().flatMap(sourcesOf);

    expect(sources.filter((path) => /\.(test|fixtures)\.ts$/.test(path))).toEqual([]);
  });

  it('holds no test login', () => {
    expect(bundles().flatMap(testLoginsIn)).toEqual([]);
  });

  it('starts on an empty database and answers /health', async () => {
    const database = await createEmptyDatabase();
    onTestFinished(database.drop);

    const server = spawn(process.execPath, [join(folder, 'main.js')], {
      env: { DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    onTestFinished(() => server.kill('SIGKILL'));
    const [listening] = await once(createInterface(server.stdout), 'line');

    expect((await fetch(`${JSON.parse(listening).address}/health`)).status).toBe(200);
  });
});
