import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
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

/** A database of its own, cloned from one that has had the migrations. */
export async function createTestDatabase() {
  const name = `dutylane_test_${randomUUID().replaceAll('-', '')}`;
  await onPostgresServer(async (client) => {
    // PostgreSQL cannot clone a database while someone else is migrating it.
    await client.query('select pg_advisory_lock(hashtext($1))', [TEMPLATE]);
    if (!(await hasDatabase(client, TEMPLATE))) await createDatabase(client, TEMPLATE);
    await migrateDatabase(databaseUrlOf(TEMPLATE));
    await createDatabase(client, name, TEMPLATE);
  });
  return { url: databaseUrlOf(name), drop: () => dropDatabase(name) };
}
