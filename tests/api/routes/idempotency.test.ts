import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@dutylane/domain/calendar/dates';
import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../../../dev/api-client';
import { serverForThisFile } from '../../support/file-server';
import { newAccount, newAdmin, newColleague } from '../../support/people';
import { addVehicle, issueInput, itemsOf, violationCodes } from '../../support/records';

const server = await serverForThisFile();

const KEY = { 'idempotency-key': 'the-key' };

let admin;
beforeEach(async () => {
  admin = await newAdmin(server);
});

const addBen = (person, fields) =>
  person.send('POST', '/members', { displayName: 'Ben', role: 'driver', ...fields }, KEY);
const bens = async () =>
  (await itemsOf(admin, '/members')).filter(({ displayName }) => displayName === 'Ben');

it('answers a replay as it did the first time, and saves nothing more', async () => {
  const first = await addBen(admin);

  const replay = await addBen(admin);

  expect(replay).toMatchObject({ status: first.status, body: first.body });
  expect(await bens()).toHaveLength(1);
});

it('knows a key a year later, under a new sign-in', async () => {
  const first = await addBen(admin);
  server.clock.advance(365 * DAY_MS);
  await server.runJobs();

  const replay = await addBen(await signIn(server.url, admin.login));

  expect(replay.body).toEqual(first.body);
});

it('keeps the keys of each account apart', async () => {
  const otherAdmin = await newColleague(admin, { role: 'admin' });

  await addBen(admin);
  await addBen(otherAdmin);

  expect(await bens()).toHaveLength(2);
});

it('refuses a key that was used for a different request', async () => {
  await addBen(admin);

  expect(violationCodes(await addBen(admin, { role: 'fleet' }))).toEqual(['key_reused']);
});

it('leaves the key of a refused write free for the corrected one', async () => {
  await addBen(admin, { usualVehicleId: randomUUID() });

  expect((await addBen(admin)).status).toBe(201);
});

it('does not undo a later edit when an earlier one is replayed', async () => {
  const path = `/vehicles/${(await addVehicle(admin)).id}`;
  const firstEdit = () => admin.call('PATCH', path, { plate: 'FIRST', version: 1 }, KEY);
  await firstEdit();
  await admin.patch(path, { plate: 'SECOND' });

  await firstEdit();

  expect((await admin.get(path)).plate).toBe('SECOND');
});

it('alerts nobody a second time', async () => {
  const driver = await newColleague(admin);
  const report = issueInput({ vehicleId: (await addVehicle(admin)).id });
  await driver.call('POST', '/issues', report, KEY);

  await driver.call('POST', '/issues', report, KEY);

  expect(await itemsOf(admin, '/alerts')).toHaveLength(1);
});

it('replays the creation of a company', async () => {
  const sam = await newAccount(server);
  const create = () =>
    sam.call('POST', '/company', { name: 'New Haul', timezone: 'Europe/Oslo' }, KEY);

  const [first, second] = await Promise.all([create(), create()]);

  expect(second).toEqual(first);
});

it('replays the use of an invite', async () => {
  const { code } = await admin.post('/invites', { role: 'driver' });
  const sam = await newAccount(server);
  const first = await sam.call('POST', '/company/join', { code }, KEY);

  expect(await sam.call('POST', '/company/join', { code }, KEY)).toEqual(first);
});

it('refuses a second record with the same id when there is no key', async () => {
  const { id } = await addVehicle(admin, { id: randomUUID() });

  const answer = await admin.send('POST', '/vehicles', { id, unitNumber: '99' });

  expect(answer).toMatchObject({ status: 409, body: { code: 'already_exists' } });
});

it('refuses a key of more than 255 characters', async () => {
  const answer = await admin.send(
    'POST',
    '/invites',
    { role: 'driver' },
    { 'idempotency-key': 'k'.repeat(256) },
  );

  expect(answer.body.violations).toMatchObject([{ field: 'Idempotency-Key' }]);
});
