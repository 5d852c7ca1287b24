import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';
import {
  createDatabase,
  databaseUrlOf,
  dropDatabase,
  hasDatabase,
  onPostgresServer,
} from '../../dev/postgres';
import { migrateDatabase } from '../../server/src/migrate';

const journal = readFileSync(
  new URL('../../server/migrations/meta/_journal.json', import.meta.url),
);
const TEMPLATE = `dutylane_template_${createHash('sha256').update(journal).digest('hex').slice(0, 12)}`;

function unusedDatabase() {
  const name = `dutylane_test_${randomUUID().replaceAll('-', '')}`;
  return { name, url: databaseUrlOf(name), drop: () => dropDatabase(name) };
}

export async function createEmptyDatabase() {
  const database = unusedDatabase();
  await onPostgresServer((client) => createDatabase(client, database.name));
  return database;
}

/** A database of its own, cloned from one that has had the migrations. */
export async function createTestDatabase() {
  const database = unusedDatabase();
  await onPostgresServer(async (client) => {
    // PostgreSQL cannot clone a database while someone else is migrating it.
    await client.query('select pg_advisory_lock(hashtext($1))', [TEMPLATE]);
    if (!(await hasDatabase(client, TEMPLATE))) await createDatabase(client, TEMPLATE);
    await migrateDatabase(databaseUrlOf(TEMPLATE));
    await createDatabase(client, database.name, TEMPLATE);
  });
  return database;
}

/** The names of the tables that have this text anywhere in a row. */
export async function tablesHolding(db, text) {
  const { rows } = await db.$client.query(
    "select tablename from pg_tables where schemaname = 'public' order by tablename",
  );
  const holding = [];
  for (const { tablename } of rows) {
    const search = `select from ${tablename} as stored where strpos(stored::text, $1) > 0 limit 1`;
    if ((await db.$client.query(search, [text])).rowCount > 0) holding.push(tablename);
  }
  return holding;
}

/** Takes a company's lock, so that its next write stops inside its transaction until `release`. */
export async function holdCompanyLock(databaseUrl, companyId) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from companies where id = $1 for update', [companyId]);

  async function countWaiting() {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  }

  return {
    untilWritesWait: (count) =>
      vi.waitFor(async () => expect(await countWaiting()).toBeGreaterThanOrEqual(count), 20_000),
    release: () => client.query('commit'),
  };
}
