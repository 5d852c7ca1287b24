import { describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAccount, newAdmin } from '../../support/people';
import { addExpense, addShift, addVehicle, itemsOf, violationCodes } from '../../support/records';

const server = await serverForThisFile();

const TEST_HAUL = { name: 'Test Haul', timezone: 'America/Chicago' };

describe('creating a company', () => {
  it('makes its creator the admin', async () => {
    const person = await newAccount(server, 'Sam Lee');

    await person.post('/company', TEST_HAUL);

    expect((await person.get('/me')).member).toMatchObject({
      displayName: 'Sam Lee',
      role: 'admin',
      active: true,
    });
  });

  it('starts with reminders 30 days ahead and 8 hours of rest', async () => {
    const person = await newAccount(server);

    const company = await person.post('/company', TEST_HAUL);

    expect(company).toMatchObject({ reminderLeadDays: 30, minRestHours: 8 });
  });

  it.each(['/invites', '/vehicles', '/issues', '/expenses', '/alerts'])(
    'starts with nothing in %s',
    async (path) => {
      const admin = await newAdmin(server);

      expect(await itemsOf(admin, path)).toEqual([]);
    },
  );

  it('names the timezone when it is unknown', async () => {
    const person = await newAccount(server);

    const answer = await person.send('POST', '/company', { ...TEST_HAUL, timezone: 'Chicago' });

    expect(answer.body.violations).toMatchObject([{ field: 'timezone' }]);
  });

  it('is refused to someone who already has one', async () => {
    const admin = await newAdmin(server);

    const answer = await admin.send('POST', '/company', TEST_HAUL);

    expect(answer.body.code).toBe('already_member');
  });

  it('gives the same company when it is replayed', async () => {
    const person = await newAccount(server);
    const create = () => person.call('POST', '/company', TEST_HAUL, { 'idempotency-key': 'one' });

    const [first, second] = await Promise.all([create(), create()]);

    expect(second).toEqual(first);
  });
});

describe('company settings', () => {
  it('keeps the settings that an edit leaves out', async () => {
    const admin = await newAdmin(server);

    const company = await admin.patch('/company', { minRestHours: 0 });

    expect(company).toMatchObject({ ...TEST_HAUL, minRestHours: 0, reminderLeadDays: 30 });
  });

  it('changes the timezone while there are no shifts', async () => {
    const admin = await newAdmin(server);

    const company = await admin.patch('/company', { timezone: 'Europe/Berlin' });

    expect(company.timezone).toBe('Europe/Berlin');
  });

  it('refuses another timezone once there is a shift', async () => {
    const admin = await newAdmin(server);
    await addShift(admin);

    const answer = await admin.send('PATCH', '/company', { timezone: 'Europe/Berlin' });

    expect(violationCodes(answer)).toEqual(['timezone_fixed']);
  });

  it('accepts the unchanged timezone once there is a shift', async () => {
    const admin = await newAdmin(server);
    await addShift(admin);

    const answer = await admin.send('PATCH', '/company', TEST_HAUL);

    expect(answer.status).toBe(200);
  });

  it('relabels expenses with a new currency, and converts nothing', async () => {
    const admin = await newAdmin(server);
    await addExpense(admin, { vehicleId: (await addVehicle(admin)).id, amountCents: 4870 });

    await admin.patch('/company', { currency: 'EUR' });

    expect(await itemsOf(admin, '/expenses')).toMatchObject([
      { amountCents: 4870, currency: 'EUR' },
    ]);
  });

  it('refuses an edit that was made from an older version', async () => {
    const admin = await newAdmin(server);
    await admin.patch('/company', { name: 'Best Haul', version: 1 });

    const answer = await admin.send('PATCH', '/company', { name: 'West Haul', version: 1 });

    expect(answer.body.code).toBe('changed_meanwhile');
  });
});
