/**
 * 1.0.0/ is what that version left behind: a database, what its API said of it, and the admin's
 * phone with unsent entries. When a test fails on them, add a migration and leave them as they are.
 */
import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { SimulatedPhone } from '../../dev/offline/simulated-phone';
import { migrateDatabase } from '../../server/src/migrate';
import { createEmptyDatabase } from '../support/database';
import { startServer } from '../support/server';
import storedPhone from './1.0.0/phone.json';

async function loadDump(databaseUrl) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(await readFile(new URL('1.0.0/database.sql', import.meta.url), 'utf8'));
  } finally {
    await client.end();
  }
}

/** Today's server on the stored database. `onEnd` is the hook that cleans up. */
export async function upgradedServer(onEnd) {
  const database = await createEmptyDatabase();
  onEnd(() => database.drop());
  await loadDump(database.url);
  await migrateDatabase(database.url);
  const server = await startServer(database.url);
  onEnd(() => server.stop());
  return server;
}

/** Today's app, just launched on the stored phone. */
export async function upgradedPhone(serverUrl, onEnd) {
  const phone = new SimulatedPhone(serverUrl);
  const { storage, secrets, photos } = storedPhone;
  phone.storage.items = new Map(Object.entries(storage));
  for (const [key, value] of Object.entries(secrets)) phone.device.secretValues.set(key, value);
  for (const [name, base64] of Object.entries(photos))
    phone.device.photoFiles.set(name, Buffer.from(base64, 'base64'));
  await phone.restart();
  onEnd(() => phone.kill());
  return phone;
}
