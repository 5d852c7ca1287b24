import { DAY_MS } from '@dutylane/domain/calendar/dates';
import { describe, expect, it, onTestFinished } from 'vitest';
import { onPostgresServer } from '../../../dev/postgres';
import journal from '../../../server/migrations/meta/_journal.json';
import {
  attempts,
  resetCodes,
  sessions,
  signInCodes,
} from '../../../server/src/database/tables/accounts';
import { invites } from '../../../server/src/database/tables/team';
import { migrateDatabase } from '../../../server/src/migrate';
import { atOnce } from '../../support/at-once';
import { createEmptyDatabase, createTestDatabase } from '../../support/database';
import { newAdmin, newColleague } from '../../support/people';
import { addShift } from '../../support/records';
import { startServer } from '../../support/server';
import { newCode } from '../sign-in/forms';

async function serverOn(database) {
  onTestFinished(database.drop);
  const server = await startServer(database.url);
  onTestFinished(server.stop);
  return server;
}

it('runs each migration once when several servers start together', async () => {
  const database = await createEmptyDatabase();

  await atOnce(4, () => migrateDatabase(database.url));

  const { db } = await serverOn(database);
  const { rowCount } = await db.execute('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(journal.entries.length);
});

it('reads dates right from a database that is set to write the day first', async () => {
  const database = await createTestDatabase();
  await onPostgresServer((client) =>
    client.query(`alter database ${database.name} set datestyle = 'SQL, DMY'`),
  );
  const admin = await newAdmin(await serverOn(database));

  const shift = await addShift(admin, { date: '2027-06-07', startTime: '06:00' });

  expect(shift).toMatchObject({ date: '2027-06-07', start: '2027-06-07T11:00:00.000Z' });
});

describe('the hourly clearing', () => {
  const EXPIRING = [sessions, signInCodes, resetCodes, attempts, invites];
  const rowCounts = ({ db }) => Promise.all(EXPIRING.map((table) => db.$count(table)));

  async function serverWithThingsThatExpire() {
    const server = await serverOn(await createTestDatabase());
    const admin = await newAdmin(server);
    const driver = await newColleague(admin);
    await admin.post(`/members/${driver.uid}/reset-code`);
    await newCode(server, admin.login);
    return server;
  }

  it('keeps tokens, codes, counts and invites that are still good', async () => {
    const server = await serverWithThingsThatExpire();

    await server.runJobs();

    expect(await rowCounts(server)).not.toContain(0);
  });

  it('removes the expired ones', async () => {
    const server = await serverWithThingsThatExpire();
    server.clock.advance(37 * DAY_MS);

    await server.runJobs();

    expect(await rowCounts(server)).toEqual([0, 0, 0, 0, 0]);
  });
});
