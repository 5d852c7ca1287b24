import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { addApprovedTimeOff, addRule, addShift } from '../../support/records';

const server = await serverForThisFile();
let admin, ana, shift;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
  await addRule(admin, { driverUids: [ana.uid], validFrom: '2027-06-07', validTo: '2027-06-07' });
  shift = await addShift(ana);
});

const generatedCount = async () => (await admin.post('/rules/generate')).created;

describe('Generate does not put a driver back once the shift that they set in its slot is', () => {
  it('cancelled', async () => {
    await admin.post(`/shifts/${shift.id}/cancel`);

    expect(await generatedCount()).toBe(0);
  });

  it('moved to another date', async () => {
    await admin.patch(`/shifts/${shift.id}`, { date: '2027-06-12' });

    expect(await generatedCount()).toBe(0);
  });

  it('handed over', async () => {
    await ana.post(`/shifts/${shift.id}/offer`);
    await admin.post(`/shifts/${shift.id}/take`);

    expect(await generatedCount()).toBe(0);
  });

  it('lost to time off that was later withdrawn', async () => {
    const request = await addApprovedTimeOff(admin, { driverUid: ana.uid });
    await admin.post(`/timeoff/${request.id}/cancel`);

    expect(await generatedCount()).toBe(0);
  });
});

it('still generates a driver’s shift when the cancelled one lay outside the slot’s hours', async () => {
  await ana.patch(`/shifts/${shift.id}`, { startTime: '18:00', endTime: '20:00' });
  await ana.post(`/shifts/${shift.id}/cancel`);

  expect(await generatedCount()).toBe(1);
});
