import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './database/database';
import { SettingsError } from './settings';

const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

/** Servers that start together take turns, so each migration runs once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new SettingsError(`The database at DATABASE_URL cannot be opened: ${message || code}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('dutylane migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
