import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addRule,
  addShift,
  addVehicle,
  itemsOf,
  refusalOf,
  scheduledShifts,
  shiftInput,
  violationCodes,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana, rule;

/** June 7 has one empty seat. */
beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
  rule = await addRule(admin, { minDrivers: 1, maxDrivers: 1 });
});

const openingsOf = (person) => itemsOf(person, '/openings?from=2027-06-07&to=2027-06-07');
const takeSeat = (person) => person.send('POST', '/openings/take', shiftInput({ ruleId: rule.id }));

describe('a seat is shown', () => {
  it('to a driver who may take it', async () => {
    expect(await openingsOf(ana)).toMatchObject([
      { kind: 'seat', ruleId: rule.id, ...shiftInput() },
    ]);
  });

  it('no longer once the slot is full', async () => {
    await addShift(admin);

    expect(await openingsOf(ana)).toEqual([]);
  });

  it('no longer once the slot has started', async () => {
    server.clock.set('2027-06-07T06:00-05:00');

    expect(await openingsOf(ana)).toEqual([]);
  });

  it('to nobody whom it would take over their weekly limit', async () => {
    await admin.patch(`/members/${ana.uid}`, { maxHoursPerWeek: 7 });

    expect(await openingsOf(ana)).toEqual([]);
  });
});

describe('taking a seat', () => {
  it('gives the driver a shift of their own, with their usual vehicle', async () => {
    const { id: vehicleId } = await addVehicle(admin);
    await admin.patch(`/members/${ana.uid}`, { usualVehicleId: vehicleId });

    await takeSeat(ana);

    expect(await scheduledShifts(ana)).toMatchObject([
      { driverUid: ana.uid, source: 'self', vehicleId },
    ]);
  });

  it('succeeds for one of two people at once, and the other is told why not', async () => {
    const ben = await newColleague(admin, { name: 'Ben Okafor' });

    const answers = await Promise.all([takeSeat(ana), takeSeat(ben)]);

    expect(answers.filter((answer) => answer.status !== 201).map(refusalOf)).toEqual([
      '409 seat_taken',
    ]);
    expect(await scheduledShifts(admin)).toHaveLength(1);
  });

  it('is refused once the slot has started', async () => {
    server.clock.set('2027-06-07T06:00-05:00');

    expect(refusalOf(await takeSeat(ana))).toBe('409 slot_started');
  });

  it('is refused once the rule has other times than those shown', async () => {
    await admin.patch(`/rules/${rule.id}`, { startTime: '04:00' });

    expect(refusalOf(await takeSeat(ana))).toBe('409 slot_changed');
  });

  it('offers not even an admin an override', async () => {
    await admin.patch(`/members/${admin.uid}`, { maxHoursPerWeek: 7 });

    expect((await takeSeat(admin)).body.violations).toMatchObject([
      { code: 'weekly_hours', overridable: false },
    ]);
  });

  it('is no way into another slot that is full', async () => {
    const late = { startTime: '14:00', endTime: '22:00' };
    await addRule(admin, { minDrivers: 1, maxDrivers: 1, ...late });
    await addShift(admin, late);
    const { body: shift } = await takeSeat(ana);

    const answer = await ana.send('PATCH', `/shifts/${shift.id}`, late);

    expect(violationCodes(answer)).toEqual(['max_drivers']);
  });
});
