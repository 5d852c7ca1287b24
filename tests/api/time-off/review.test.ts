import { beforeEach, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addGeneratedWeek,
  addMember,
  addRequest,
  addRule,
  addShift,
  coverageOn,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

const reviewOf = (request) => admin.get(`/timeoff/${request.id}/review`);

it('shows each day’s coverage as approval would leave it', async () => {
  await addRule(admin, { minDrivers: 1 });
  await addShift(ana, { date: '2027-06-07' });
  await addShift(admin, { date: '2027-06-08' });

  const review = await reviewOf(await addRequest(ana, { endDate: '2027-06-08' }));

  expect(review.coverage).toMatchObject([
    { date: '2027-06-07', covered: 0, short: true },
    { date: '2027-06-08', covered: 1, short: false },
  ]);
});

it('foretells the gap that approving part of a day then leaves', async () => {
  await addGeneratedWeek(admin, { driverUids: [ana.uid, admin.uid] });
  const request = await addRequest(ana, { partialStart: '09:00', partialHours: 2 });

  const review = await reviewOf(request);
  await admin.post(`/timeoff/${request.id}/approve`);

  expect(review.coverage).toMatchObject(await coverageOn(admin));
});

it('shows the night before when a lost shift after midnight was part of it', async () => {
  await addRule(admin, { weekdays: [0], startTime: '22:00', endTime: '06:00', minDrivers: 1 });
  await addShift(ana, { startTime: '00:00', endTime: '06:00' });

  const review = await reviewOf(await addRequest(ana));

  expect(review.coverage).toMatchObject([{ date: '2027-06-06', short: true }]);
});

it('counts the colleagues who could cover a day that would go short', async () => {
  await addGeneratedWeek(admin, { driverUids: [ana.uid, admin.uid] });
  await addMember(admin, { displayName: 'Free that day' });
  await addMember(admin, { displayName: 'Never on Mondays', unavailableWeekdays: [1] });

  const review = await reviewOf(await addRequest(ana));

  expect(review.coverage).toMatchObject([{ couldCover: 1 }]);
});

it('marks a day that nobody has been scheduled for yet', async () => {
  await addRule(admin);

  const review = await reviewOf(await addRequest(ana, { startDate: '2027-12-06' }));

  expect(review.coverage).toMatchObject([{ unplanned: true }]);
});

it('does not mark a day as unplanned once approval has taken its only shift', async () => {
  await addRule(admin, { minDrivers: 1 });
  await addShift(ana);

  const review = await reviewOf(await addApprovedTimeOff(admin, { driverUid: ana.uid }));

  expect(review.coverage).toMatchObject([{ short: true, unplanned: false }]);
});

it('shows the coverage as it stands once part of a day is approved', async () => {
  await addRule(admin, { minDrivers: 2 });
  await addShift(ana);
  const partOfDay = { driverUid: ana.uid, partialStart: '09:00', partialHours: 2 };

  const review = await reviewOf(await addApprovedTimeOff(admin, partOfDay));

  expect(review.coverage).toMatchObject(await coverageOn(admin));
});

it('names who else is off or has asked for those days', async () => {
  const ben = await addMember(admin);
  await addApprovedTimeOff(admin, { driverUid: ben.uid, startDate: '2027-06-07' });
  await addRequest(admin, { startDate: '2027-06-08' });
  await addRequest(admin, { startDate: '2027-06-09' });

  const review = await reviewOf(await addRequest(ana, { endDate: '2027-06-08' }));

  expect(review.othersAway).toMatchObject([
    { driverUid: ben.uid, status: 'approved' },
    { driverUid: admin.uid, status: 'pending' },
  ]);
});

it('does not charge an approved request twice', async () => {
  const review = await reviewOf(await addApprovedTimeOff(admin, { driverUid: ana.uid }));

  expect(review.balances).toMatchObject([{ before: { usedHours: 0 }, after: { usedHours: 8 } }]);
});

it('counts the drivers left on a day that no rule covers', async () => {
  await addShift(ana);
  await addShift(admin);

  const review = await reviewOf(await addRequest(ana));

  expect(review.unruledDays).toEqual([{ date: '2027-06-07', drivers: 1 }]);
});
