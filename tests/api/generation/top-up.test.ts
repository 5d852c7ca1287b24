import { datesIn } from '@dutylane/domain/calendar/dates';
import { describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { addRule, itemsOf } from '../../support/records';
import { addDrivers, driversOn, EVERY_DAY, generate, scheduled } from './support';

const server = await serverForThisFile();

async function runJobsOn(date) {
  server.clock.set(`${date}T00:05:00-05:00`);
  await server.runJobs();
}

async function runJobsDailyThrough(to) {
  for (const date of datesIn({ from: '2027-06-02', to })) await runJobsOn(date);
}

/** Generated on Tuesday, June 1, and so through Tuesday, July 27. */
async function generatedCompany(ruleFields, { drivers = 3, ...driverFields } = {}) {
  const admin = await newAdmin(server);
  const driverUids = await addDrivers(admin, drivers, driverFields);
  const rule = await addRule(admin, { driverUids, ...ruleFields });
  await generate(admin);
  return { admin, rule, driverUids };
}

async function coveredInWeekOfAugust2(admin) {
  const slots = await itemsOf(admin, '/coverage?from=2027-08-02&to=2027-08-08');
  return slots.map((slot) => slot.covered);
}

describe('the daily top-up', () => {
  it('keeps a generated rule eight weeks ahead', async () => {
    const { admin } = await generatedCompany();

    await runJobsOn('2027-06-02');

    const added = await scheduled(admin, '2027-07-28', '2027-08-31');
    expect(added.map((shift) => shift.date)).toEqual(Array(3).fill('2027-07-28'));
  });

  it('catches up on the days that it missed', async () => {
    const { admin } = await generatedCompany();

    await runJobsOn('2027-06-08');

    expect(await scheduled(admin, '2027-07-28', '2027-08-31')).toHaveLength(15);
  });

  it('adds the last day that an early-morning Generate stopped short of', async () => {
    server.clock.set('2027-06-01T05:00:00-05:00');
    const { admin } = await generatedCompany();

    await runJobsOn('2027-06-02');

    expect(await scheduled(admin, '2027-07-27')).toHaveLength(3);
  });

  it('leaves a rule alone until its first Generate', async () => {
    const admin = await newAdmin(server);
    await addRule(admin, { driverUids: await addDrivers(admin, 3) });

    await runJobsOn('2027-06-02');

    expect(await scheduled(admin, '2027-06-02', '2027-07-31')).toEqual([]);
  });

  it('does not fill seats on dates that were already generated', async () => {
    const { admin } = await generatedCompany({ minDrivers: 1, maxDrivers: 1 });
    const [shift] = await scheduled(admin, '2027-07-27');
    await admin.post(`/shifts/${shift.id}/cancel`);

    await runJobsOn('2027-06-02');

    expect(await scheduled(admin, '2027-07-27')).toEqual([]);
  });

  it('carries on when a rule’s last day is moved later', async () => {
    const { admin, rule } = await generatedCompany({ validTo: '2027-06-10' });
    await admin.patch(`/rules/${rule.id}`, { validTo: '2027-06-11' });

    await runJobsOn('2027-06-02');

    expect(await scheduled(admin, '2027-06-11', '2027-07-31')).toHaveLength(3);
  });

  it('keeps the hours that the weekend’s minimums need', async () => {
    const { admin } = await generatedCompany({ weekdays: EVERY_DAY }, { maxHoursPerWeek: 40 });

    await runJobsDailyThrough('2027-06-13');

    const slots = await itemsOf(admin, '/coverage?from=2027-07-26&to=2027-08-08');
    expect(slots.filter((slot) => slot.short)).toEqual([]);
  });

  it('spreads a shortage over the week', async () => {
    const { admin } = await generatedCompany(
      { weekdays: EVERY_DAY, minDrivers: 4, maxDrivers: 4 },
      { drivers: 7, maxHoursPerWeek: 16 },
    );

    await runJobsDailyThrough('2027-06-13');

    expect(await coveredInWeekOfAugust2(admin)).toEqual([2, 2, 2, 2, 2, 2, 2]);
  });

  it('gives the admins one alert when it leaves days short, however often it runs', async () => {
    const { admin } = await generatedCompany({ minDrivers: 2 }, { drivers: 1 });

    await runJobsOn('2027-06-04');
    await runJobsOn('2027-06-04');

    expect(await itemsOf(admin, '/alerts')).toMatchObject([
      { target: { type: 'day', id: '2027-07-28' } },
    ]);
  });

  it('does not alert a driver to each new date', async () => {
    const admin = await newAdmin(server);
    const ana = await newColleague(admin);
    await addRule(admin, { driverUids: [ana.uid] });
    await generate(admin);
    const alertsBefore = await itemsOf(ana, '/alerts');

    await runJobsOn('2027-06-02');

    expect(await itemsOf(ana, '/alerts')).toEqual(alertsBefore);
  });

  it('gives the admins no alert when every minimum is met', async () => {
    const { admin } = await generatedCompany();

    await runJobsOn('2027-06-02');

    expect(await itemsOf(admin, '/alerts')).toEqual([]);
  });
});

describe('the rotation carries on', () => {
  const ONE_A_DAY = { minDrivers: 1, maxDrivers: 1 };

  it('through daily top-ups', async () => {
    const { admin, driverUids } = await generatedCompany(ONE_A_DAY);

    await runJobsDailyThrough('2027-06-08');

    expect(await driversOn(admin, '2027-07-27', '2027-08-03')).toEqual([
      ...driverUids,
      ...driverUids,
    ]);
  });

  it('in a later Generate', async () => {
    const { admin, driverUids } = await generatedCompany(ONE_A_DAY);
    server.clock.set('2027-06-08T10:00:00-05:00');

    await generate(admin);

    expect(await driversOn(admin, '2027-07-27', '2027-08-03')).toEqual([
      ...driverUids,
      ...driverUids,
    ]);
  });
});

describe('after a Friday’s Generate with too few drivers for a daily rule', () => {
  function shortCompany() {
    server.clock.set('2027-06-04T10:00:00-05:00');
    return generatedCompany(
      { weekdays: EVERY_DAY, minDrivers: 2, maxDrivers: 2 },
      { drivers: 2, maxHoursPerWeek: 40 },
    );
  }

  it('the top-ups find a driver for each day of the last weekend', async () => {
    const { admin } = await shortCompany();

    await runJobsOn('2027-06-05');
    await runJobsOn('2027-06-06');

    const weekend = await scheduled(admin, '2027-07-31', '2027-08-01');
    expect(weekend.map((shift) => shift.date)).toEqual(['2027-07-31', '2027-08-01']);
  });

  it('a second Generate does not use the hours kept for that weekend', async () => {
    const { admin } = await shortCompany();

    expect((await generate(admin)).created).toBe(0);
  });
});
