import { afterAll, afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { openDatabaseRelay } from '../../../dev/database-relay';
import { inTransaction, openDatabase } from '../../../server/src/database/database';
import { isUnavailable } from '../../../server/src/database/errors';
import { atOnce } from '../../support/at-once';
import { createTestDatabase, holdCompanyLock } from '../../support/database';
import { newAdmin } from '../../support/people';
import { addVehicle, itemsOf } from '../../support/records';
import { startServer } from '../../support/server';
import { BROWSER, postForm } from '../sign-in/forms';

const database = await createTestDatabase();
afterAll(database.drop);

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

let relay, server, admin;
beforeEach(async () => {
  relay = await openDatabaseRelay(database.url);
  server = await startServer(relay.url);
  admin = await newAdmin(server);
});
afterEach(async () => {
  await server.stop();
  relay.close();
});

const addUnit12 = () =>
  admin.send('POST', '/vehicles', { unitNumber: '12' }, { 'idempotency-key': '12' });

describe('while the database is away', () => {
  it('fails the health check', async () => {
    relay.cut();

    expect(await admin.send('GET', '/health')).toMatchObject(UNAVAILABLE);
  });

  it('answers 503 and not 401, which would sign the phone out', async () => {
    relay.cut();

    expect(await admin.send('GET', '/me')).toMatchObject(UNAVAILABLE);
  });

  it('answers 503 when nothing listens at its address', async () => {
    relay.close();

    for (const answer of await atOnce(10, addUnit12)) expect(answer).toMatchObject(UNAVAILABLE);
  });

  it('shows a browser the sign-in form again', async () => {
    relay.cut();

    const page = await postForm(server, '/auth/sign-in', admin.login, BROWSER);

    expect(page).toMatchObject({ status: 503, body: expect.stringContaining('<form') });
  });

  it('answers 503 to a write that loses its connection halfway', async () => {
    const lock = await holdCompanyLock(database.url, admin.companyId);
    const answer = addUnit12();
    await lock.untilWritesWait(1);

    relay.cut();

    expect(await answer).toMatchObject(UNAVAILABLE);
  });

  it('logs a job that fails, and carries on', async () => {
    relay.cut();

    await server.runJobs();

    expect(server.logLines).toContainEqual(expect.objectContaining({ message: 'job failed' }));
  });
});

describe('the pool', () => {
  async function poolOfOne({ maxSilenceMs } = {}) {
    const db = openDatabase({ databaseUrl: relay.url, poolSize: 1 }, maxSilenceMs);
    onTestFinished(() => db.$client.end());
    await db.execute('select 1');
    return db;
  }

  it('saves a retried write once the database is back', async () => {
    relay.cut();
    await addUnit12();

    relay.mend();

    await expect.poll(async () => (await addUnit12()).status, { timeout: 20_000 }).toBe(201);
    expect(await itemsOf(admin, '/vehicles')).toHaveLength(1);
  });

  it('replaces a connection that was lost just as a transaction began', async () => {
    const db = await poolOfOne();
    relay.cut();
    relay.mend();

    await expect(inTransaction(db, (tx) => tx.execute('select 1'))).rejects.toSatisfy(
      isUnavailable,
    );

    expect((await db.execute('select 1')).rowCount).toBe(1);
  });

  it('serves other companies while one has many writes waiting', async () => {
    const neighbour = await newAdmin(server);
    const lock = await holdCompanyLock(database.url, admin.companyId);
    const waiting = atOnce(20, (unit) => addVehicle(admin, { unitNumber: `${unit}` }));
    await lock.untilWritesWait(1);

    const answer = await neighbour.send('POST', '/vehicles', { unitNumber: '1' });
    await lock.release();
    await waiting;

    expect(answer.status).toBe(201);
  });

  it('gives up on a connection that has gone silent', async () => {
    const db = await poolOfOne({ maxSilenceMs: 2000 });

    relay.silence();

    await expect(db.execute('select 1')).rejects.toSatisfy(isUnavailable);
  });

  it('limits a statement to 30 seconds', async () => {
    const { rows } = await server.db.execute('show statement_timeout');

    expect(rows).toEqual([{ statement_timeout: '30s' }]);
  });
});
