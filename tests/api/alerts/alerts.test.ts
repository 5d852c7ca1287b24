import { beforeEach, describe, expect, it } from 'vitest';
import { TEST_NOW } from '../../support/clock';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { addIssue, addVehicle, itemsOf } from '../../support/records';

const server = await serverForThisFile();

let admin, vehicleId;
beforeEach(async () => {
  admin = await newAdmin(server);
  vehicleId = (await addVehicle(admin)).id;
});

/** Every manager gets one. This gives the admin's. */
async function causeAlert() {
  await addIssue(admin, { vehicleId });
  return (await itemsOf(admin, '/alerts'))[0];
}

const unreadCountOf = async (person) => (await person.get('/alerts')).unreadCount;

describe('the alert list', () => {
  it('has the newest first', async () => {
    const older = await causeAlert();
    const newer = await addIssue(admin, { vehicleId });

    expect(await itemsOf(admin, '/alerts')).toMatchObject([{ target: { id: newer.id } }, older]);
  });

  it('continues on a second page after 50', async () => {
    const oldest = await causeAlert();
    await Promise.all(Array.from({ length: 50 }, causeAlert));

    const { nextCursor } = await admin.get('/alerts');

    expect(await itemsOf(admin, `/alerts?cursor=${nextCursor}`)).toEqual([oldest]);
  });

  it('counts the unread alerts on every page', async () => {
    await Promise.all(Array.from({ length: 51 }, causeAlert));

    expect(await unreadCountOf(admin)).toBe(51);
  });
});

describe('an alert', () => {
  it('no longer counts once it is read', async () => {
    const alert = await causeAlert();
    await causeAlert();

    await admin.post(`/alerts/${alert.id}/read`);

    expect(await unreadCountOf(admin)).toBe(1);
  });

  it('keeps the time when it was first read', async () => {
    const alert = await causeAlert();
    await admin.post(`/alerts/${alert.id}/read`);
    server.clock.set('2027-06-02T15:00:00Z');

    const { readAt } = await admin.post(`/alerts/${alert.id}/read`);

    expect(readAt).toBe(TEST_NOW);
  });

  it('leaves the list and the count when it is dismissed', async () => {
    const alert = await causeAlert();

    await admin.post(`/alerts/${alert.id}/dismiss`);

    expect(await admin.get('/alerts')).toMatchObject({ items: [], unreadCount: 0 });
  });

  it('stays dismissed when it is marked read afterwards', async () => {
    const alert = await causeAlert();
    await admin.post(`/alerts/${alert.id}/dismiss`);

    await admin.post(`/alerts/${alert.id}/read`);

    expect(await itemsOf(admin, '/alerts')).toEqual([]);
  });

  it.each(['read', 'dismiss'])('is not there for a colleague to %s', async (action) => {
    const colleague = await newColleague(admin, { role: 'admin' });
    const alert = await causeAlert();

    const answer = await colleague.send('POST', `/alerts/${alert.id}/${action}`);

    expect(answer.status).toBe(404);
  });
});

describe('marking all read', () => {
  it('clears the count', async () => {
    await causeAlert();
    await causeAlert();

    await admin.post('/alerts/read');

    expect(await unreadCountOf(admin)).toBe(0);
  });

  it('leaves an alert that came after the last one seen', async () => {
    const seen = await causeAlert();
    await causeAlert();

    await admin.post('/alerts/read', { through: seen.number });

    expect(await itemsOf(admin, '/alerts')).toMatchObject([{ readAt: null }, { readAt: TEST_NOW }]);
  });

  it('leaves a colleague’s alerts unread', async () => {
    const manager = await newColleague(admin, { role: 'fleet' });
    await causeAlert();

    await admin.post('/alerts/read');

    expect(await unreadCountOf(manager)).toBe(1);
  });
});
