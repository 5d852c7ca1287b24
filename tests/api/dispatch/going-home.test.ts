import { beforeEach, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addRequest,
  addShift,
  itemsOf,
  scheduledShifts,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

const recordSick = (shift, call = {}) => admin.post(`/shifts/${shift.id}/sick-call`, call);

it('keeps the hours before the time that the driver gave, when the admin gives none', async () => {
  const shift = await addShift(ana);
  await ana.post(`/shifts/${shift.id}/sick-request`, { wentHomeAt: '11:00' });

  await recordSick(shift);

  expect(await scheduledShifts(admin, shift.date)).toMatchObject([
    { startTime: '06:00', endTime: '11:00' },
  ]);
});

it('leaves a pending appointment from earlier in the shift alone', async () => {
  const shift = await addShift(ana);
  const appointment = await addRequest(ana, {
    type: 'sick',
    partialStart: '07:00',
    partialHours: 2,
  });

  await recordSick(shift, { wentHomeAt: '12:00' });

  expect(await itemsOf(ana, '/timeoff?status=pending')).toEqual([appointment]);
});

it('charges going home after midnight to the date that the shift started on', async () => {
  const shift = await addShift(ana, { startTime: '22:00', endTime: '06:00' });
  await addApprovedTimeOff(admin, { driverUid: ana.uid, startDate: '2027-06-08' });

  const { request } = await recordSick(shift, { wentHomeAt: '02:00' });

  expect(request).toMatchObject({ hours: 4, chargedDates: ['2027-06-07'] });
});

it('counts less than an hour’s work as sick time, so that no minute is lost', async () => {
  const { request } = await recordSick(await addShift(ana), { wentHomeAt: '06:55' });

  expect(request.hours).toBe(8);
});
