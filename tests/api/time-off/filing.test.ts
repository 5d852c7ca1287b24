import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addRequest,
  addRule,
  addShift,
  itemsOf,
  refusalOf,
  requestInput,
  violationCodes,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

const tryRequest = async (person, fields) =>
  person.send('POST', '/timeoff', await requestInput(person, fields));

describe('a request', () => {
  it('keeps its dates, though the server is in another timezone', async () => {
    const { id } = await addRequest(ana, { startDate: '2027-06-08' });

    expect(await admin.get(`/timeoff/${id}`)).toMatchObject({
      startDate: '2027-06-08',
      endDate: '2027-06-08',
      chargedDates: ['2027-06-08'],
    });
  });

  it('starts pending even when an admin files it for a member', async () => {
    expect(await addRequest(admin, { driverUid: ana.uid, status: 'approved' })).toMatchObject({
      driverUid: ana.uid,
      status: 'pending',
    });
  });

  it.each(['driver', 'fleet'])('cannot be filed for someone else in the role %s', async (role) => {
    const colleague = await newColleague(admin, { role });

    expect(refusalOf(await tryRequest(colleague, { driverUid: ana.uid }))).toBe('403 not_allowed');
  });

  it('cannot be filed for a deactivated member', async () => {
    await admin.patch(`/members/${ana.uid}`, { active: false });

    expect(violationCodes(await tryRequest(admin, { driverUid: ana.uid }))).toEqual([
      'driver_inactive',
    ]);
  });

  it('alerts the admin', async () => {
    const { id } = await addRequest(ana);

    expect(await itemsOf(admin, '/alerts')).toMatchObject([{ target: { type: 'timeoff', id } }]);
  });

  it.each([
    ['past dates', { startDate: '2027-05-03' }],
    ['366 days', { startDate: '2028-01-01', endDate: '2028-12-31' }],
    ['a note of 500 characters', { note: 'x'.repeat(500) }],
  ])('is accepted with %s', async (_case, fields) => {
    expect((await tryRequest(ana, fields)).status).toBe(201);
  });

  it.each([
    ['reversed dates', { endDate: '2027-06-06' }, 'endDate'],
    ['an impossible date', { startDate: '2027-02-29', endDate: '2027-03-01' }, 'startDate'],
    ['367 days', { startDate: '2028-01-01', endDate: '2029-01-01' }, 'endDate'],
    ['a note of 501 characters', { note: 'x'.repeat(501) }, 'note'],
    ['hours but no start time', { partialHours: 2 }, 'partialStart'],
    ['a start time but no hours', { partialStart: '09:00' }, 'partialStart'],
    ['0 hours of a day', { partialStart: '09:00', partialHours: 0 }, 'partialHours'],
    ['more than 8 hours of a day', { partialStart: '09:00', partialHours: 8.5 }, 'partialHours'],
    [
      'hours on two dates',
      { partialStart: '09:00', partialHours: 2, endDate: '2027-06-08' },
      'endDate',
    ],
  ])('is refused with %s', async (_fault, fields, field) => {
    expect(await tryRequest(ana, fields)).toMatchObject({
      status: 422,
      body: { violations: [{ field }] },
    });
  });
});

describe('a second request', () => {
  it('is refused for a day that is already approved', async () => {
    await addApprovedTimeOff(admin, { driverUid: ana.uid });

    expect(violationCodes(await tryRequest(ana))).toEqual(['overlap']);
  });

  it('is saved once the first is cancelled', async () => {
    const first = await addRequest(ana);
    await ana.post(`/timeoff/${first.id}/cancel`);

    expect((await tryRequest(ana)).status).toBe(201);
  });

  it('is saved when the first is a colleague’s', async () => {
    await addRequest(admin);

    expect((await tryRequest(ana)).status).toBe(201);
  });

  it('is refused for hours that the first carries past midnight, even into a new year', async () => {
    await addRequest(ana, { startDate: '2027-12-31', partialStart: '22:00', partialHours: 6 });

    const answer = await tryRequest(ana, {
      startDate: '2028-01-01',
      partialStart: '02:00',
      partialHours: 2,
    });

    expect(violationCodes(answer)).toEqual(['overlap']);
  });
});

describe('the hours of a request', () => {
  const SATURDAY = '2027-06-12';

  it('are 0 for a day outside the work week', async () => {
    expect((await addRequest(ana, { startDate: SATURDAY })).hours).toBe(0);
  });

  it('are 8 for a Saturday with a shift', async () => {
    await addShift(ana, { date: SATURDAY });

    expect((await addRequest(ana, { startDate: SATURDAY })).hours).toBe(8);
  });

  it('follow the weekdays of the member’s rule', async () => {
    await addRule(admin, { weekdays: [6], driverUids: [ana.uid] });

    expect((await addRequest(ana, { endDate: SATURDAY })).chargedDates).toEqual([SATURDAY]);
  });

  it('ignore a rule that will have ended by then', async () => {
    await addRule(admin, { weekdays: [6], driverUids: [ana.uid], validTo: '2027-06-05' });

    expect((await addRequest(ana, { startDate: '2027-06-14' })).hours).toBe(8);
  });

  it('ignore a rule that will not have begun by then', async () => {
    await addRule(admin, { weekdays: [6], driverUids: [ana.uid], validFrom: '2027-12-01' });

    expect((await addRequest(ana, { startDate: SATURDAY })).hours).toBe(0);
  });

  it('leave out a company holiday', async () => {
    await admin.post('/holidays', { date: '2027-07-05', name: 'Independence Day' });

    expect((await addRequest(ana, { startDate: '2027-07-05', endDate: '2027-07-09' })).hours).toBe(
      32,
    );
  });

  it('stay as they were on submit when the work week changes', async () => {
    const { id } = await addRequest(ana);

    await admin.patch(`/members/${ana.uid}`, { workdays: [6] });

    expect((await admin.post(`/timeoff/${id}/approve`)).hours).toBe(8);
  });
});
