import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addGeneratedWeek,
  addRule,
  coverageOn,
  itemsOf,
  scheduledShifts,
  violationCodes,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

const MONDAY_OFF = { date: '2027-06-07', name: 'Founders’ Day' };

describe('a new holiday', () => {
  it('cancels the generated shifts of its date alone', async () => {
    await addGeneratedWeek(admin, { driverUids: [ana.uid] });

    await admin.post('/holidays', MONDAY_OFF);

    expect(await scheduledShifts(admin, '2027-06-07', '2027-06-08')).toMatchObject([
      { date: '2027-06-08' },
    ]);
  });

  it('is named to the drivers who lose a shift', async () => {
    await addGeneratedWeek(admin, { driverUids: [ana.uid] });

    await admin.post('/holidays', MONDAY_OFF);

    const [latest] = await itemsOf(ana, '/alerts');
    expect(latest.title).toContain('Founders’ Day');
  });

  it('keeps a shift that was edited by hand', async () => {
    await addGeneratedWeek(admin, { driverUids: [ana.uid] });
    const [monday] = await scheduledShifts(admin);
    await admin.patch(`/shifts/${monday.id}`, { endTime: '10:00' });

    await admin.post('/holidays', MONDAY_OFF);

    expect(await scheduledShifts(admin)).toHaveLength(1);
  });

  it('leaves no slot to be short', async () => {
    await addRule(admin);

    await admin.post('/holidays', MONDAY_OFF);

    expect(await coverageOn(admin)).toEqual([]);
  });

  it('changes nothing for a rule that runs on holidays', async () => {
    await addGeneratedWeek(admin, { driverUids: [ana.uid], runsOnHolidays: true });

    await admin.post('/holidays', MONDAY_OFF);

    expect(await coverageOn(admin)).toMatchObject([{ covered: 1 }]);
  });

  it('is refused on a date that already is one', async () => {
    await admin.post('/holidays', MONDAY_OFF);

    expect(violationCodes(await admin.send('POST', '/holidays', MONDAY_OFF))).toEqual([
      'already_holiday',
    ]);
  });
});

it('lets Generate refill the date of a holiday that is removed', async () => {
  await addGeneratedWeek(admin, { driverUids: [ana.uid] });
  const holiday = await admin.post('/holidays', MONDAY_OFF);

  await admin.call('DELETE', `/holidays/${holiday.id}`);

  expect(await admin.post('/rules/generate')).toMatchObject({ created: 1 });
});

it('lists the holidays to every member, earliest first', async () => {
  await admin.post('/holidays', { date: '2027-07-05', name: 'Independence Day' });
  await admin.post('/holidays', MONDAY_OFF);

  expect(await itemsOf(ana, '/holidays')).toMatchObject([
    { date: '2027-06-07' },
    { date: '2027-07-05' },
  ]);
});
