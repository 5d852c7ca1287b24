import { beforeEach, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { addShift, addVehicle, itemsOf, shiftInput } from '../../support/records';

const server = await serverForThisFile();
let admin, ana;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

it('tells a driver of a shift that an admin adds', async () => {
  const shift = await addShift(admin, { driverUid: ana.uid });

  expect(await itemsOf(ana, '/alerts')).toMatchObject([
    { body: 'Mon, Jun 7, 06:00–14:00', target: { type: 'shift', id: shift.id } },
  ]);
});

it('tells a driver the new times of a shift that an admin moves', async () => {
  const shift = await addShift(ana);

  await admin.patch(`/shifts/${shift.id}`, { startTime: '08:00' });

  expect(await itemsOf(ana, '/alerts')).toMatchObject([{ body: 'Mon, Jun 7, 08:00–14:00' }]);
});

it('tells a driver when someone else changes their vehicle', async () => {
  const shift = await addShift(ana);

  await admin.patch(`/shifts/${shift.id}`, { vehicleId: (await addVehicle(admin)).id });

  expect(await itemsOf(ana, '/alerts')).toMatchObject([{ target: { id: shift.id } }]);
});

it('tells both drivers when a shift goes from one to the other', async () => {
  const ben = await newColleague(admin, { name: 'Ben Okafor' });
  const shift = await addShift(ana);

  await admin.patch(`/shifts/${shift.id}`, { driverUid: ben.uid });

  expect(await itemsOf(ana, '/alerts')).toHaveLength(1);
  expect(await itemsOf(ben, '/alerts')).toHaveLength(1);
});

it('tells a driver once, however often an admin cancels their shift', async () => {
  const shift = await addShift(ana);

  await admin.post(`/shifts/${shift.id}/cancel`);
  await admin.post(`/shifts/${shift.id}/cancel`);

  expect(await itemsOf(ana, '/alerts')).toMatchObject([{ target: { id: shift.id } }]);
});

it('lets a driver open the cancelled shift that they were told of', async () => {
  const shift = await addShift(ana);

  await admin.post(`/shifts/${shift.id}/cancel`);

  expect(await ana.get(`/shifts/${shift.id}`)).toMatchObject({ status: 'cancelled' });
});

it('tells a driver nothing of their own doing', async () => {
  const shift = await addShift(ana);
  await ana.patch(`/shifts/${shift.id}`, { startTime: '08:00' });
  await ana.post(`/shifts/${shift.id}/cancel`);

  expect(await itemsOf(ana, '/alerts')).toEqual([]);
});

it('tells a driver nothing of a shift that is over', async () => {
  await addShift(admin, { driverUid: ana.uid, date: '2027-05-31' });

  expect(await itemsOf(ana, '/alerts')).toEqual([]);
});

it('tells a driver nothing of an edit that changes nothing', async () => {
  const shift = await addShift(ana);

  await admin.patch(`/shifts/${shift.id}`, shiftInput());

  expect(await itemsOf(ana, '/alerts')).toEqual([]);
});
