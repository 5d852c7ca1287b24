import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import { afterAll, beforeAll } from 'vitest';

const SERVER = fileURLToPath(new URL('../../server', import.meta.url));

/** Makes the production build before the file's tests, and gives its folder. */
export async function buildForThisFile() {
  // A build reads the migrations beside it. This one leaves server/dist alone, which may be serving.
  const folder = await mkdtemp(join(SERVER, '.test-build-'));
  beforeAll(() => build({ root: SERVER, logLevel: 'silent', build: { outDir: folder } }));
  afterAll(() => rm(folder, { recursive: true }));
  return folder;
}
