import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addGeneratedWeek,
  addRequest,
  addShift,
  addVehicle,
  coverageOn,
  itemsOf,
  refusalOf,
  scheduledShifts,
  shiftInput,
  violationCodes,
  violationFields,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

const approveForAna = (fields) => addApprovedTimeOff(admin, { driverUid: ana.uid, ...fields });
const decide = (person, request, action, body) =>
  person.send('POST', `/timeoff/${request.id}/${action}`, body);
const NIGHT = { startTime: '22:00', endTime: '06:00' };

describe('approving whole days', () => {
  it('cancels the driver’s shift, and so leaves its slot short', async () => {
    await addGeneratedWeek(admin, { minDrivers: 2, driverUids: [ana.uid, admin.uid] });

    await approveForAna();

    expect(await coverageOn(admin)).toMatchObject([{ covered: 1, minDrivers: 2, short: true }]);
  });

  it('cancels the night that starts on the day, and keeps the night that ends on it', async () => {
    await addShift(ana, { date: '2027-06-06', ...NIGHT });
    await addShift(ana, { date: '2027-06-07', ...NIGHT });

    await approveForAna({ startDate: '2027-06-07' });

    expect(await scheduledShifts(admin, '2027-06-06', '2027-06-08')).toMatchObject([
      { date: '2027-06-06' },
    ]);
  });

  it('cancels a shift that was added while the request waited', async () => {
    const request = await addRequest(ana);
    await addShift(ana);

    await decide(admin, request, 'approve');

    expect(await scheduledShifts(admin)).toEqual([]);
  });

  it('keeps the dates of a 0-hour request free', async () => {
    await approveForAna({ startDate: '2027-06-12' });

    expect(
      violationCodes(await ana.send('POST', '/shifts', shiftInput({ date: '2027-06-12' }))),
    ).toEqual(['time_off']);
  });

  it('gives the driver one alert, however many shifts it cancels', async () => {
    await addShift(ana, { date: '2027-06-07' });
    await addShift(ana, { date: '2027-06-08' });

    const { id } = await approveForAna({ endDate: '2027-06-08' });

    expect(await itemsOf(ana, '/alerts')).toMatchObject([{ target: { type: 'timeoff', id } }]);
  });

  it('is open to an admin for their own request', async () => {
    expect(await addApprovedTimeOff(admin)).toMatchObject({
      status: 'approved',
      decidedBy: admin.uid,
    });
  });
});

describe('approving part of a day', () => {
  it('keeps the rest of a generated shift as new shifts with no rule', async () => {
    await addGeneratedWeek(admin, { driverUids: [ana.uid] });

    await approveForAna({ partialStart: '09:00', partialHours: 2.5 });

    expect(await scheduledShifts(admin)).toMatchObject([
      { startTime: '06:00', endTime: '09:00', ruleId: null },
      { startTime: '11:30', endTime: '14:00', ruleId: null },
    ]);
  });

  it('keeps the vehicle on what is left', async () => {
    const { id: vehicleId } = await addVehicle(admin);
    await addShift(ana, { vehicleId });

    await approveForAna({ partialStart: '12:00', partialHours: 2 });

    expect(await scheduledShifts(admin)).toMatchObject([{ endTime: '12:00', vehicleId }]);
  });

  it('leaves alone a shift that those hours only touch', async () => {
    const shift = await addShift(ana);

    await approveForAna({ partialStart: '14:00', partialHours: 2 });

    expect(await scheduledShifts(admin)).toEqual([shift]);
  });

  it('shortens the night shift of the date before', async () => {
    await addShift(ana, NIGHT);

    await approveForAna({ startDate: '2027-06-08', partialStart: '04:00', partialHours: 2 });

    expect(await scheduledShifts(admin)).toMatchObject([{ startTime: '22:00', endTime: '04:00' }]);
  });
});

describe('denying', () => {
  it.each([undefined, '', '   '])('is refused with the reason %j', async (reason) => {
    expect(violationFields(await decide(admin, await addRequest(ana), 'deny', { reason }))).toEqual(
      ['reason'],
    );
  });

  it('tells the driver the reason', async () => {
    await decide(admin, await addRequest(ana), 'deny', { reason: 'Peak week' });

    expect(await itemsOf(ana, '/alerts')).toMatchObject([
      { body: expect.stringContaining('Peak week') },
    ]);
  });

  it('leaves the shifts as they are', async () => {
    const shift = await addShift(ana);

    await decide(admin, await addRequest(ana), 'deny', { reason: 'Peak week' });

    expect(await scheduledShifts(admin)).toEqual([shift]);
  });
});

describe('cancelling', () => {
  it('is open to the driver while the request is pending', async () => {
    expect((await decide(ana, await addRequest(ana), 'cancel')).body.status).toBe('cancelled');
  });

  it('is closed to the driver once it is approved', async () => {
    expect(refusalOf(await decide(ana, await approveForAna(), 'cancel'))).toBe(
      '409 already_decided',
    );
  });

  it('returns the hours of approved time off', async () => {
    await decide(admin, await approveForAna(), 'cancel');

    const [vacation] = await itemsOf(ana, '/timeoff/balances');
    expect(vacation.usedHours).toBe(0);
  });

  it('restores no shifts', async () => {
    await addShift(ana);

    await decide(admin, await approveForAna(), 'cancel');

    expect(await scheduledShifts(admin)).toEqual([]);
  });

  it('rules out a later approval', async () => {
    const request = await addRequest(ana);

    await decide(ana, request, 'cancel');

    expect(refusalOf(await decide(admin, request, 'approve'))).toBe('409 already_decided');
  });
});

it('lets the first of two decisions at once win', async () => {
  const request = await addRequest(ana);

  const answers = await Promise.all([
    decide(admin, request, 'approve'),
    decide(admin, request, 'deny', { reason: 'Peak week' }),
  ]);

  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 409]);
});
