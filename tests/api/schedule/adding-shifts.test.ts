import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addIssue,
  addMember,
  addRequest,
  addRule,
  addShift,
  addVehicle,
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

const tryShift = (person, fields) => person.send('POST', '/shifts', shiftInput(fields));

async function scheduleAna(dates, times) {
  for (const date of dates) await addShift(ana, { date, ...times });
}

describe('a new shift', () => {
  it('runs overnight on the company’s clock as one shift', async () => {
    await addShift(ana, { startTime: '22:00', endTime: '06:00' });

    expect(await scheduledShifts(ana, '2027-06-07', '2027-06-08')).toMatchObject([
      { date: '2027-06-07', start: '2027-06-08T03:00:00.000Z', end: '2027-06-08T11:00:00.000Z' },
    ]);
  });

  it('is the caller’s own when no driver is named', async () => {
    expect(await addShift(ana)).toMatchObject({ driverUid: ana.uid, source: 'self' });
  });

  it('can go to a member who has no account yet', async () => {
    const ben = await addMember(admin);

    expect(await addShift(admin, { driverUid: ben.uid })).toMatchObject({
      driverUid: ben.uid,
      source: 'manager',
    });
  });

  it.each(['driver', 'fleet'])('cannot be set for someone else in the role %s', async (role) => {
    const colleague = await newColleague(admin, { role });

    expect(refusalOf(await tryShift(colleague, { driverUid: ana.uid }))).toBe('403 not_allowed');
  });

  it('cannot be put in the past by a driver', async () => {
    expect(violationCodes(await tryShift(ana, { date: '2027-06-01' }))).toEqual(['in_the_past']);
  });

  it('can be put in the past by an admin', async () => {
    expect((await tryShift(admin, { date: '2027-05-31', driverUid: ana.uid })).status).toBe(201);
  });

  it('is stored when it only touches another', async () => {
    await addShift(ana, { endTime: '10:00' });

    expect((await tryShift(ana, { startTime: '10:00' })).status).toBe(201);
  });

  it.each([
    ['date', '2027-02-30'],
    ['startTime', '6am'],
    ['endTime', '24:00'],
    ['vehicleId', '12'],
  ])('is refused with the field named when its %s is %s', async (field, value) => {
    expect(violationFields(await tryShift(ana, { [field]: value }))).toEqual([field]);
  });
});

describe('the rulebook sees', () => {
  it('a night shift of the date before', async () => {
    await addShift(ana, { date: '2027-06-06', startTime: '22:00', endTime: '06:01' });

    expect(violationCodes(await tryShift(ana))).toEqual(['overlap']);
  });

  it('a shift two dates away, under the longest rest', async () => {
    await admin.patch('/company', { minRestHours: 24 });
    await addShift(ana, { date: '2027-06-05', startTime: '23:00', endTime: '07:00' });

    expect(violationCodes(await tryShift(ana))).toEqual(['rest']);
  });

  it('the Monday hours of last Sunday’s night shift, a week later', async () => {
    await admin.patch(`/members/${ana.uid}`, { maxHoursPerWeek: 13 });
    await addShift(ana, { date: '2027-06-06', startTime: '22:00', endTime: '06:00' });

    expect(violationCodes(await tryShift(ana, { date: '2027-06-13' }))).toEqual(['weekly_hours']);
  });

  it('the whole of the next week, for a Sunday night shift', async () => {
    await admin.patch(`/members/${ana.uid}`, { maxHoursPerWeek: 13 });
    await addShift(ana, { date: '2027-06-13' });

    const answer = await tryShift(ana, {
      date: '2027-06-06',
      startTime: '22:00',
      endTime: '06:00',
    });

    expect(violationCodes(answer)).toEqual(['weekly_hours']);
  });

  it('approved time off that began long before', async () => {
    await addApprovedTimeOff(admin, {
      driverUid: ana.uid,
      startDate: '2027-05-01',
      endDate: '2027-06-30',
    });

    expect(violationCodes(await tryShift(ana))).toEqual(['time_off']);
  });

  it('no obstacle in a request that is only pending', async () => {
    await addRequest(ana);

    expect((await tryShift(ana)).status).toBe(201);
  });

  it('a deactivated driver', async () => {
    await admin.patch(`/members/${ana.uid}`, { active: false });

    expect(violationCodes(await tryShift(admin, { driverUid: ana.uid }))).toEqual([
      'driver_inactive',
    ]);
  });

  it('a weekday that the driver set as not available, as a warning to the admin', async () => {
    await ana.patch('/me', { unavailableWeekdays: [1] });

    const answer = await tryShift(admin, { driverUid: ana.uid });

    expect(answer.body.violations).toMatchObject([{ code: 'unavailable_day', overridable: true }]);
  });

  it('a slot that colleagues have filled', async () => {
    await addRule(admin, { minDrivers: 1, maxDrivers: 1 });
    await addShift(admin);

    expect(violationCodes(await tryShift(ana))).toEqual(['max_drivers']);
  });

  it('a vehicle that was reported unsafe', async () => {
    const { id: vehicleId } = await addVehicle(admin);
    await addIssue(ana, { vehicleId, severity: 'high' });

    expect(violationCodes(await tryShift(ana, { vehicleId }))).toEqual(['vehicle_unavailable']);
  });

  it('a vehicle on a colleague’s shift', async () => {
    const { id: vehicleId } = await addVehicle(admin);
    await addShift(admin, { vehicleId });

    expect(violationCodes(await tryShift(ana, { vehicleId }))).toEqual(['vehicle_in_use']);
  });
});

describe('6 more hours for a driver at 56 of 60', () => {
  const sixHours = { date: '2027-06-13', endTime: '12:00' };

  beforeEach(() =>
    scheduleAna(['2027-06-07', '2027-06-08', '2027-06-09', '2027-06-10'], { endTime: '20:00' }),
  );

  it('are refused to the driver, override or not', async () => {
    const answer = await tryShift(ana, { ...sixHours, override: ['weekly_hours'] });

    expect(answer).toMatchObject({
      status: 422,
      body: { violations: [{ code: 'weekly_hours', overridable: false }] },
    });
  });

  it('are a warning to an admin', async () => {
    const answer = await tryShift(admin, { ...sixHours, driverUid: ana.uid });

    expect(answer.body.violations).toMatchObject([{ code: 'weekly_hours', overridable: true }]);
  });

  it('are saved with the warnings that really were overridden, and by whom', async () => {
    const shift = await addShift(admin, {
      ...sixHours,
      driverUid: ana.uid,
      override: ['weekly_hours', 'rest'],
    });

    expect(shift).toMatchObject({ override: ['weekly_hours'], overriddenBy: admin.uid });
  });
});

it('takes null for an optional field as leaving it unset', async () => {
  const shift = await addShift(ana, { id: null, driverUid: null, override: null });

  expect(shift.driverUid).toBe(ana.uid);
});
