import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addGeneratedWeek,
  addIssue,
  addMember,
  addShift,
  addVehicle,
  coverageOn,
  itemsOf,
  refusalOf,
  scheduledShifts,
  shiftInput,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana, ben, rule;

/** Ana is the one driver of a slot that holds one. */
beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await addMember(admin, { displayName: 'Ana Ruiz' });
  ben = await newColleague(admin, { name: 'Ben Okafor' });
  rule = await addGeneratedWeek(admin, { minDrivers: 1, maxDrivers: 1, driverUids: [ana.uid] });
});

const giveAnaTimeOff = (fields) => addApprovedTimeOff(admin, { driverUid: ana.uid, ...fields });
const findCover = () => admin.get(`/cover?ruleId=${rule.id}&date=2027-06-07`);
const assign = (standIn, gap) =>
  admin.send('POST', '/cover', shiftInput({ ruleId: rule.id, driverUid: standIn.uid, ...gap }));

async function giveAnaAVehicle() {
  const [shift] = await scheduledShifts(admin);
  const vehicle = await addVehicle(admin);
  await admin.patch(`/shifts/${shift.id}`, { vehicleId: vehicle.id });
  return vehicle;
}

describe('finding cover', () => {
  it('splits the members into who can take it and who cannot, with the reason', async () => {
    await giveAnaTimeOff();
    await admin.patch(`/members/${admin.uid}`, { maxHoursPerWeek: 4 });

    expect(await findCover()).toMatchObject({
      available: [{ uid: ben.uid }],
      unavailable: [
        { uid: ana.uid, reasons: [expect.stringContaining('time off')] },
        { uid: admin.uid, reasons: [expect.stringContaining('8 of 4')] },
      ],
    });
  });

  it('suggests nobody for a slot that has its minimum', async () => {
    expect(await findCover()).toMatchObject({ gap: null, available: [] });
  });
});

describe('assigning cover', () => {
  it('mends the slot', async () => {
    await giveAnaTimeOff();

    await assign(ben);

    expect(await coverageOn(admin)).toMatchObject([{ short: false, gaps: [] }]);
  });

  it('fills a gap although the absent driver still holds the only seat', async () => {
    await giveAnaTimeOff({ partialStart: '09:00', partialHours: 2 });

    await assign(ben, (await findCover()).gap);

    expect(await coverageOn(admin)).toMatchObject([{ gaps: [] }]);
  });

  it('can go to a driver whose own shift of that rule was moved to other hours', async () => {
    const [shift] = await scheduledShifts(admin);
    await admin.patch(`/shifts/${shift.id}`, { startTime: '14:00', endTime: '18:00' });

    expect((await assign(ana)).status).toBe(201);
  });

  it('alerts the stand-in', async () => {
    await giveAnaTimeOff();

    const { body: cover } = await assign(ben);

    expect(await itemsOf(ben, '/alerts')).toMatchObject([
      { target: { type: 'shift', id: cover.id } },
    ]);
  });

  it('passes on the absent driver’s vehicle, not that of a shift that was cancelled by hand', async () => {
    const vehicle = await giveAnaAVehicle();
    await giveAnaTimeOff();
    const other = await addVehicle(admin, { unitNumber: '14' });
    const early = await addShift(admin, {
      startTime: '05:00',
      endTime: '15:00',
      vehicleId: other.id,
    });
    await admin.post(`/shifts/${early.id}/cancel`);

    expect((await assign(ben)).body.vehicleId).toBe(vehicle.id);
  });

  it('passes on no vehicle that has been grounded since', async () => {
    const vehicle = await giveAnaAVehicle();
    await giveAnaTimeOff();
    await addIssue(admin, { vehicleId: vehicle.id, severity: 'high' });

    expect((await assign(ben)).body.vehicleId).toBeNull();
  });
});

describe('a stale suggestion', () => {
  beforeEach(() => giveAnaTimeOff());

  it('is refused once someone else covers the slot', async () => {
    await assign(admin);

    expect(refusalOf(await assign(ben))).toBe('409 already_covered');
  });

  it('is refused once the gap has other hours', async () => {
    await addShift(admin, { endTime: '10:00' });

    expect(refusalOf(await assign(ben))).toBe('409 gap_changed');
  });

  it('is refused, with no override, once the stand-in would break a rule', async () => {
    await addShift(ben, { date: '2027-06-06', startTime: '15:00', endTime: '23:00' });

    expect((await assign(ben)).body.violations).toMatchObject([
      { code: 'rest', overridable: false },
    ]);
  });
});
