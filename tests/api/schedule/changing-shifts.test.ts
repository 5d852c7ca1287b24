import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addGeneratedWeek,
  addIssue,
  addRule,
  addShift,
  addVehicle,
  refusalOf,
  scheduledShifts,
  violationCodes,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

const edit = (person, shift, changes) => person.send('PATCH', `/shifts/${shift.id}`, changes);
const cancel = (person, shift) => person.send('POST', `/shifts/${shift.id}/cancel`);

describe.each([
  ['edit', (person, shift) => edit(person, shift, { endTime: '13:00' })],
  ['cancel', cancel],
])('the right to %s a shift', (_verb, change) => {
  it('is a driver’s for a future shift that they set', async () => {
    expect((await change(ana, await addShift(ana))).status).toBe(200);
  });

  it('is not a driver’s for a shift that an admin gave them', async () => {
    const shift = await addShift(admin, { driverUid: ana.uid });

    expect(refusalOf(await change(ana, shift))).toBe('403 not_allowed');
  });

  it('ends for a driver as the shift starts', async () => {
    const shift = await addShift(ana);
    server.clock.set(shift.start);

    expect(refusalOf(await change(ana, shift))).toBe('403 not_allowed');
  });

  it.each(['driver', 'fleet'])('is not a colleague’s in the role %s', async (role) => {
    const colleague = await newColleague(admin, { role });

    expect(refusalOf(await change(colleague, await addShift(ana)))).toBe('403 not_allowed');
  });

  it('is an admin’s even in the past', async () => {
    const shift = await addShift(admin, { driverUid: ana.uid, date: '2027-05-31' });

    expect((await change(admin, shift)).status).toBe(200);
  });
});

describe('an edit', () => {
  it('keeps the fields that it leaves out', async () => {
    const { id: vehicleId } = await addVehicle(admin);
    const shift = await addShift(ana, { vehicleId });

    const { body } = await edit(ana, shift, { date: '2027-06-08' });

    expect(body).toMatchObject({ start: '2027-06-08T11:00:00.000Z', endTime: '14:00', vehicleId });
  });

  it('cannot move a driver’s own shift into the past', async () => {
    expect(violationCodes(await edit(ana, await addShift(ana), { date: '2027-05-31' }))).toEqual([
      'in_the_past',
    ]);
  });

  it('cannot push a driver’s own shift onto a colleague', async () => {
    expect(refusalOf(await edit(ana, await addShift(ana), { driverUid: admin.uid }))).toBe(
      '403 not_allowed',
    );
  });

  it('is refused when someone else changed the shift first', async () => {
    const shift = await addShift(ana);
    await edit(admin, shift, { endTime: '15:00' });

    const answer = await edit(ana, shift, { endTime: '13:00', version: shift.version });

    expect(refusalOf(answer)).toBe('409 changed_meanwhile');
  });

  it('is refused once the shift is cancelled', async () => {
    const shift = await addShift(ana);
    await cancel(admin, shift);

    expect(refusalOf(await edit(ana, shift, { endTime: '13:00' }))).toBe('409 shift_cancelled');
  });

  it('can pass the only seat of a slot to another driver', async () => {
    await addRule(admin, { minDrivers: 1, maxDrivers: 1 });
    const shift = await addShift(admin);

    const answer = await edit(admin, shift, { driverUid: ana.uid });

    expect(answer.status).toBe(200);
  });

  it('can give a driver the other half of a slot that they already work', async () => {
    await addGeneratedWeek(admin, { driverUids: [ana.uid, admin.uid] });
    const [first, second] = await scheduledShifts(admin);
    await edit(admin, first, { endTime: '10:00' });

    const answer = await edit(admin, second, { startTime: '10:00', driverUid: first.driverUid });

    expect(answer.status).toBe(200);
  });
});

describe('a fleet manager', () => {
  let fleet, vehicleId;

  beforeEach(async () => {
    fleet = await newColleague(admin, { role: 'fleet' });
    vehicleId = (await addVehicle(fleet)).id;
  });

  it('sets the vehicle on anyone’s shift', async () => {
    expect((await edit(fleet, await addShift(ana), { vehicleId })).body.vehicleId).toBe(vehicleId);
  });

  it('cannot override a vehicle being in use', async () => {
    await addShift(admin, { vehicleId });

    const answer = await edit(fleet, await addShift(ana), {
      vehicleId,
      override: ['vehicle_in_use'],
    });

    expect(violationCodes(answer)).toEqual(['vehicle_in_use']);
  });

  it('cannot change the vehicle of a shift that is over', async () => {
    const shift = await addShift(admin, { date: '2027-05-31' });

    expect(refusalOf(await edit(fleet, shift, { vehicleId }))).toBe('403 not_allowed');
  });
});

it('lets a driver who is over the weekly limit shorten a shift', async () => {
  const shift = await addShift(ana);
  await admin.patch(`/members/${ana.uid}`, { maxHoursPerWeek: 4 });

  expect(await ana.patch(`/shifts/${shift.id}`, { endTime: '12:00' })).toMatchObject({
    endTime: '12:00',
  });
});

it('refuses to carry a grounded vehicle to another date', async () => {
  const { id: vehicleId } = await addVehicle(admin);
  const shift = await addShift(ana, { vehicleId });
  await addIssue(ana, { vehicleId, severity: 'high' });

  const answer = await ana.send('PATCH', `/shifts/${shift.id}`, { date: '2027-06-28' });

  expect(violationCodes(answer)).toEqual(['vehicle_unavailable']);
});
