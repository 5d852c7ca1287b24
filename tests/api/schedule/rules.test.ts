import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addGeneratedWeek,
  itemsOf,
  refusalOf,
  ruleInput,
  scheduledShifts,
  violationCodes,
  violationFields,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

const weekOfShifts = () => scheduledShifts(admin, '2027-06-07', '2027-06-13');
const startTimes = async () => (await weekOfShifts()).map((shift) => shift.startTime);

describe('a new rule', () => {
  const tryRule = (fields) => admin.send('POST', '/rules', ruleInput(fields));

  it.each([
    ['no weekday', { weekdays: [] }, 'weekdays'],
    ['weekday 7', { weekdays: [7] }, 'weekdays'],
    ['equal times', { endTime: '06:00' }, 'endTime'],
    ['more than 14 hours', { endTime: '20:01' }, 'endTime'],
    ['a maximum below its minimum', { minDrivers: 3, maxDrivers: 2 }, 'maxDrivers'],
    ['a last day before its first', { validTo: '2026-12-31' }, 'validTo'],
  ])('is refused with %s', async (_fault, fields, field) => {
    expect(violationFields(await tryRule(fields))).toEqual([field]);
  });

  it('is refused with a deactivated driver', async () => {
    await admin.patch(`/members/${ana.uid}`, { active: false });

    expect(violationCodes(await tryRule({ driverUids: [ana.uid] }))).toEqual(['driver_inactive']);
  });

  it('cannot name another company’s member', async () => {
    const stranger = await newAdmin(server);

    expect(refusalOf(await tryRule({ driverUids: [stranger.uid] }))).toBe('404 not_found');
  });
});

describe('a rule with five generated shifts', () => {
  let path;

  beforeEach(async () => {
    const rule = await addGeneratedWeek(admin, { driverUids: [ana.uid] });
    path = `/rules/${rule.id}`;
  });

  async function editFridayByHand() {
    const [friday] = await scheduledShifts(admin, '2027-06-11');
    return admin.patch(`/shifts/${friday.id}`, { startTime: '09:00' });
  }

  it('previews what an edit would move, cancel and keep', async () => {
    await editFridayByHand();

    const preview = await admin.post(`${path}/preview`, {
      startTime: '07:00',
      weekdays: [1, 2, 3],
    });

    expect(preview).toEqual({ moved: 3, cancelled: 1, kept: 1 });
  });

  it('previews what ending it would cancel and keep', async () => {
    await editFridayByHand();

    expect(await admin.post(`${path}/preview-end`)).toEqual({ moved: 0, cancelled: 4, kept: 1 });
  });

  it('changes no shift in a preview', async () => {
    const before = await weekOfShifts();

    await admin.post(`${path}/preview`, { startTime: '07:00' });
    await admin.post(`${path}/preview-end`);

    expect(await weekOfShifts()).toEqual(before);
  });

  it('moves every shift but the one edited by hand', async () => {
    await editFridayByHand();

    await admin.patch(path, { startTime: '07:00' });

    expect(await startTimes()).toEqual(['07:00', '07:00', '07:00', '07:00', '09:00']);
  });

  it('moves no shift that has started', async () => {
    server.clock.set('2027-06-08T06:30-05:00');

    await admin.patch(path, { startTime: '07:00' });

    expect(await startTimes()).toEqual(['06:00', '06:00', '07:00', '07:00', '07:00']);
  });

  it('moves shifts onto hours that their neighbours are leaving', async () => {
    await admin.patch(path, { startTime: '23:00', endTime: '07:00' });

    expect(await startTimes()).toEqual(['23:00', '23:00', '23:00', '23:00', '23:00']);
  });

  it('gives the driver one alert for a whole edit', async () => {
    const before = await itemsOf(ana, '/alerts');

    await admin.patch(path, { startTime: '07:00', weekdays: [1, 2, 3] });

    expect(await itemsOf(ana, '/alerts')).toMatchObject([
      { target: { type: 'day', id: '2027-06-07' } },
      ...before,
    ]);
  });

  it('checks an edit together with the fields that it leaves out', async () => {
    expect(violationFields(await admin.send('PATCH', path, { minDrivers: 4 }))).toEqual([
      'maxDrivers',
    ]);
  });

  it('refuses an edit made before someone else’s', async () => {
    const [{ version }] = await itemsOf(admin, '/rules');
    await admin.patch(path, { name: 'Early' });

    expect(refusalOf(await admin.send('PATCH', path, { name: 'Dawn', version }))).toBe(
      '409 changed_meanwhile',
    );
  });

  it('ends after today, and cancels the shifts of later dates', async () => {
    server.clock.set('2027-06-08T05:00-05:00');

    await admin.post(`${path}/end`);

    expect(await weekOfShifts()).toMatchObject([{ date: '2027-06-07' }, { date: '2027-06-08' }]);
  });

  it('keeps its last day when it is ended after that day', async () => {
    server.clock.set('2027-06-15T10:00-05:00');

    expect(await admin.post(`${path}/end`)).toMatchObject({ validTo: '2027-06-13' });
  });
});
