import { expect, it, onTestFinished, vi } from 'vitest';
import { PushFake } from '../../../dev/push-fake';
import { atOnce } from '../../support/at-once';
import { createTestDatabase, holdCompanyLock } from '../../support/database';
import { newAdmin } from '../../support/people';
import { addIssue, addMember, addVehicle } from '../../support/records';
import { startServer } from '../../support/server';

/** Like the relay's gateway, it cannot send without the database. */
class PushThatQueries extends PushFake {
  constructor(private readonly db) {
    super();
  }

  async send(...push) {
    await this.db.execute('select pg_sleep(0.02)');
    await super.send(...push);
  }
}

it('sends the pushes of a write that was still in hand when the shutdown began', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const server = await startServer(database.url, { makePush: (db) => new PushThatQueries(db) });
  const admin = await newAdmin(server);
  const managers = await atOnce(20, () => addMember(admin, { role: 'fleet' }));
  const vehicle = await addVehicle(admin);
  const lock = await holdCompanyLock(database.url, admin.companyId);
  const reporting = addIssue(admin, { vehicleId: vehicle.id });
  await lock.untilWritesWait(1);

  const stopping = server.stop();
  await vi.waitFor(() => expect(server.nest.getHttpServer().listening).toBe(false));
  await lock.release();
  await reporting;
  server.nest.getHttpServer().closeAllConnections();
  await stopping;

  const told = server.push.sent.map(({ uid }) => uid);
  expect(told).toEqual(expect.arrayContaining(managers.map(({ uid }) => uid)));
});
