import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addRule,
  addShift,
  coverageOn,
  itemsOf,
  scheduledShifts,
  violationFields,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

describe('the list of shifts', () => {
  it('gives a driver everyone’s, earliest first', async () => {
    await addShift(ana, { startTime: '08:00' });
    await addShift(admin, { startTime: '07:00' });

    expect(await scheduledShifts(ana)).toMatchObject([
      { driverUid: admin.uid },
      { driverUid: ana.uid },
    ]);
  });

  it('can be narrowed to one driver', async () => {
    const own = await addShift(ana);
    await addShift(admin);

    expect(
      await itemsOf(ana, `/shifts?from=2027-06-07&to=2027-06-07&driverUid=${ana.uid}`),
    ).toEqual([own]);
  });

  it('gives an admin the cancelled ones too', async () => {
    const shift = await addShift(ana);

    await ana.post(`/shifts/${shift.id}/cancel`);

    expect(await itemsOf(admin, '/shifts?from=2027-06-07&to=2027-06-07')).toMatchObject([
      { status: 'cancelled' },
    ]);
  });
});

describe.each(['/shifts', '/coverage'])('the range of %s', (path) => {
  it('may be 62 days', async () => {
    expect((await ana.send('GET', `${path}?from=2027-07-01&to=2027-08-31`)).status).toBe(200);
  });

  it.each([
    ['63 days', '2027-09-01'],
    ['reversed', '2027-06-30'],
  ])('may not be %s', async (_fault, to) => {
    expect(violationFields(await ana.send('GET', `${path}?from=2027-07-01&to=${to}`))).toEqual([
      'to',
    ]);
  });
});

describe('coverage', () => {
  it('counts each driver who works the same hours', async () => {
    const rule = await addRule(admin, { minDrivers: 2 });
    await addShift(admin);
    await addShift(ana);

    expect(await coverageOn(ana)).toMatchObject([
      { date: '2027-06-07', ruleId: rule.id, covered: 2, minDrivers: 2, short: false, gaps: [] },
    ]);
  });

  it('counts a shift that starts after midnight toward the night before', async () => {
    await addRule(admin, { startTime: '22:00', endTime: '06:00', minDrivers: 1 });
    await addShift(ana, { date: '2027-06-08', startTime: '02:00' });

    expect(await coverageOn(ana)).toMatchObject([
      { covered: 1, gaps: [{ startTime: '22:00', endTime: '02:00' }] },
    ]);
  });

  it('gives the number of distinct drivers who start on each date, with or without a slot', async () => {
    await addShift(ana, { endTime: '09:00' });
    await addShift(ana, { startTime: '11:00' });
    await addShift(admin, { startTime: '22:00', endTime: '06:00' });

    const { driversByDate } = await ana.get('/coverage?from=2027-06-07&to=2027-06-08');

    expect(driversByDate).toEqual({ '2027-06-07': 2, '2027-06-08': 0 });
  });

  it('does not stop a driver from cancelling and leaving a slot short', async () => {
    await addRule(admin, { minDrivers: 1 });
    const shift = await addShift(ana);

    await ana.post(`/shifts/${shift.id}/cancel`);

    expect(await coverageOn(ana)).toMatchObject([{ covered: 0, short: true }]);
  });
});

it('does not count a night shift that runs into its driver’s day off as covering that day', async () => {
  await addRule(admin, { minDrivers: 1 });
  await addShift(ana, { startTime: '22:00', endTime: '06:30' });
  await addApprovedTimeOff(admin, { driverUid: ana.uid, startDate: '2027-06-08' });

  const slots = await itemsOf(admin, '/coverage?from=2027-06-08&to=2027-06-08');

  expect(slots).toMatchObject([{ covered: 0, short: true }]);
});
