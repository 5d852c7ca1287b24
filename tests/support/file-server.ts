import { afterAll, beforeEach } from 'vitest';
import { TEST_NOW } from './clock';
import { createTestDatabase } from './database';
import { startServer } from './server';

/** One server and database for a test file. Each test makes its own company, and starts at TEST_NOW. */
export async function serverForThisFile(options) {
  const database = await createTestDatabase();
  const server = await startServer(database.url, options);
  beforeEach(() => server.clock.set(TEST_NOW));
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}
