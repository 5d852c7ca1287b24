import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addShift,
  addVehicle,
  itemsOf,
  refusalOf,
  scheduledShifts,
  typeOf,
  violationCodes,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana, ben;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
  ben = await newColleague(admin, { name: 'Ben Okafor' });
});

const NIGHT = { startTime: '22:00', endTime: '06:00' };
const recordSick = (shift, call = {}) => admin.send('POST', `/shifts/${shift.id}/sick-call`, call);
const callInSick = (person, shift) => person.send('POST', `/shifts/${shift.id}/sick-request`, {});

describe('a sick call', () => {
  it('records approved sick time, even with no stand-in', async () => {
    const sick = await typeOf(admin, 'sick');

    await recordSick(await addShift(ana));

    expect(await itemsOf(ana, '/timeoff')).toMatchObject([
      { typeId: sick.id, status: 'approved', hours: 8 },
    ]);
  });

  it('gives the stand-in the shift’s hours and vehicle', async () => {
    const { id: vehicleId } = await addVehicle(admin);

    await recordSick(await addShift(ana, { vehicleId }), { standInUid: ben.uid });

    expect(await scheduledShifts(admin)).toMatchObject([
      { driverUid: ben.uid, startTime: '06:00', endTime: '14:00', vehicleId },
    ]);
  });

  it('tells the stand-in of the shift, and not why', async () => {
    await recordSick(await addShift(ana), { standInUid: ben.uid });

    const [alert] = await itemsOf(ben, '/alerts');
    expect(`${alert.title} ${alert.body}`).not.toMatch(/sick|time off|Ana/i);
  });

  it('changes nothing when the stand-in can no longer take the shift', async () => {
    const shift = await addShift(ana);
    await addShift(ben, { endTime: '08:00' });

    const answer = await recordSick(shift, { standInUid: ben.uid });

    expect(violationCodes(answer)).toEqual(['overlap']);
    expect(await ana.get(`/shifts/${shift.id}`)).toEqual(shift);
    expect(await itemsOf(ana, '/timeoff')).toEqual([]);
    expect(await itemsOf(ana, '/alerts')).toEqual([]);
  });

  it('is refused the second time', async () => {
    const shift = await addShift(ana);
    await recordSick(shift);

    expect(refusalOf(await recordSick(shift))).toBe('409 shift_cancelled');
  });

  it('shows its cost and the possible stand-ins first', async () => {
    const shift = await addShift(ana);

    expect(await admin.get(`/shifts/${shift.id}/sick-call?wentHomeAt=11:00`)).toMatchObject({
      hours: 3,
      shiftsToCancel: 1,
      shift: { startTime: '11:00', endTime: '14:00' },
      available: [{ uid: ben.uid }, { uid: admin.uid }],
      unavailable: [],
    });
  });

  it('never makes the sick driver their own stand-in after midnight', async () => {
    const shift = await addShift(ana, NIGHT);
    server.clock.set('2027-06-08T00:30-05:00');

    expect(violationCodes(await recordSick(shift, { standInUid: ana.uid }))).toEqual(['time_off']);
  });
});

describe('a sick call for part of a day', () => {
  it('keeps the work done before the driver went home', async () => {
    const shift = await addShift(ana);
    server.clock.set('2027-06-07T10:15-05:00');

    await recordSick(shift, { wentHomeAt: '10:00', standInUid: ben.uid });

    expect(await scheduledShifts(admin)).toMatchObject([
      { driverUid: ana.uid, startTime: '06:00', endTime: '10:00' },
      { driverUid: ben.uid, startTime: '10:15', endTime: '14:00' },
    ]);
  });

  it('keeps the shifts before the chosen one, and takes those after it', async () => {
    const morning = await addShift(ana, { endTime: '09:00' });
    const noon = await addShift(ana, { startTime: '11:00', endTime: '13:00' });
    await addShift(ana, { startTime: '20:00', endTime: '22:00' });

    await recordSick(noon);

    expect(await scheduledShifts(admin)).toEqual([morning]);
  });

  it('leaves no tail of a shift that runs on past the 8 hours charged', async () => {
    await recordSick(await addShift(ana, { endTime: '20:00' }), { wentHomeAt: '08:00' });

    expect(await scheduledShifts(admin)).toMatchObject([{ startTime: '06:00', endTime: '08:00' }]);
  });

  it('keeps the next night when the driver went home after midnight', async () => {
    const shift = await addShift(ana, NIGHT);
    await addShift(ana, { date: '2027-06-08', ...NIGHT });

    await recordSick(shift, { wentHomeAt: '02:00' });

    expect(await scheduledShifts(admin, '2027-06-07', '2027-06-08')).toMatchObject([
      { date: '2027-06-07', endTime: '02:00' },
      { date: '2027-06-08', ...NIGHT },
    ]);
  });

  it('takes the work on both sides of an appointment that was already approved', async () => {
    await addShift(ana);
    await addApprovedTimeOff(admin, { driverUid: ana.uid, partialStart: '10:00', partialHours: 2 });
    const [morning] = await scheduledShifts(admin);

    await recordSick(morning);

    expect(await scheduledShifts(admin)).toEqual([]);
  });
});

describe('a driver’s "I’m sick"', () => {
  it('waits as a pending request, and the shift stays until then', async () => {
    const shift = await addShift(ana);

    const { body: request } = await callInSick(ana, shift);

    expect(request.status).toBe('pending');
    expect(await scheduledShifts(admin)).toEqual([shift]);
  });

  it('alerts the admin', async () => {
    const { body: request } = await callInSick(ana, await addShift(ana));

    expect(await itemsOf(admin, '/alerts')).toMatchObject([
      { target: { type: 'timeoff', id: request.id } },
    ]);
  });

  it('is the request that the admin’s sick call approves', async () => {
    const shift = await addShift(ana);
    const { body: request } = await callInSick(ana, shift);

    await recordSick(shift);

    expect(await itemsOf(ana, '/timeoff')).toMatchObject([{ id: request.id, status: 'approved' }]);
  });

  it('is refused the second time', async () => {
    const shift = await addShift(ana);
    await callInSick(ana, shift);

    expect(violationCodes(await callInSick(ana, shift))).toEqual(['overlap']);
  });

  it('is refused for a colleague’s shift', async () => {
    expect(refusalOf(await callInSick(ben, await addShift(ana)))).toBe('403 not_allowed');
  });
});

it('refuses a sick call once a colleague has taken the shift over', async () => {
  const shift = await addShift(ana);
  await ana.post(`/shifts/${shift.id}/offer`);
  await ben.post(`/shifts/${shift.id}/take`);

  const answer = await recordSick(shift, { driverUid: ana.uid });

  expect(answer).toMatchObject({ status: 409, body: { code: 'driver_changed' } });
});
