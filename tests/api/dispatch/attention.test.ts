import { beforeEach, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addIssue,
  addRequest,
  addRule,
  addShift,
  addVehicle,
  itemsOf,
} from '../../support/records';

const server = await serverForThisFile();
let admin;

beforeEach(async () => {
  admin = await newAdmin(server);
});

const attention = (person = admin) => itemsOf(person, '/attention');
const onlyOn = (date) => ({ validFrom: date, validTo: date });

it('lists the short slots of 14 days, from today', async () => {
  await addRule(admin, { weekdays: [1, 2] });

  const dates = (await attention()).map((item) => item.date);

  expect(dates).toEqual(['2027-06-01', '2027-06-07', '2027-06-08', '2027-06-14']);
});

it('lists a slot that has enough drivers but a gap', async () => {
  await addRule(admin, { minDrivers: 1, ...onlyOn('2027-06-07') });
  await addShift(admin, { endTime: '10:00' });

  expect(await attention()).toMatchObject([
    { kind: 'slot', slot: { gaps: [{ startTime: '10:00' }] } },
  ]);
});

it('lists last night’s slot while it still runs', async () => {
  await addRule(admin, { startTime: '22:00', endTime: '06:00', ...onlyOn('2027-06-01') });
  server.clock.set('2027-06-02T01:00-05:00');

  expect(await attention()).toMatchObject([{ kind: 'slot', date: '2027-06-01' }]);
});

it('drops a slot once its gap is over', async () => {
  await addRule(admin, { minDrivers: 1, ...onlyOn('2027-06-01') });
  await addShift(admin, { date: '2027-06-01', startTime: '09:00' });

  expect(await attention()).toEqual([]);
});

it('lists a grounded vehicle once, with the number of its shifts', async () => {
  const { id: vehicleId } = await addVehicle(admin);
  await addShift(admin, { vehicleId, date: '2027-06-07' });
  await addShift(admin, { vehicleId, date: '2027-06-08' });

  await addIssue(admin, { vehicleId, severity: 'high' });

  expect(await attention()).toMatchObject([
    { kind: 'vehicle', date: '2027-06-07', trouble: 'out_of_service', shiftCount: 2 },
  ]);
});

it('lists a vehicle from its first shift after its inspection date', async () => {
  const { id: vehicleId } = await addVehicle(admin, { nextInspection: '2027-06-07' });
  await addShift(admin, { vehicleId, date: '2027-06-07' });
  await addShift(admin, { vehicleId, date: '2027-06-08' });

  expect(await attention()).toMatchObject([
    { date: '2027-06-08', trouble: 'inspection', shiftCount: 1 },
  ]);
});

it('lists the pending requests that start within the 14 days', async () => {
  await addApprovedTimeOff(admin, { startDate: '2027-06-07' });
  await addRequest(admin, { startDate: '2027-06-14' });
  await addRequest(admin, { startDate: '2027-06-15' });

  expect(await attention()).toMatchObject([{ kind: 'request', date: '2027-06-14' }]);
});

it('gives a fleet manager the vehicles alone', async () => {
  const fleet = await newColleague(admin, { role: 'fleet' });
  const vehicle = await addVehicle(admin, { registrationExpiry: '2027-06-01' });
  await addShift(admin, { vehicleId: vehicle.id });
  await addRule(admin);
  await addRequest(admin);

  expect(await attention(fleet)).toMatchObject([{ kind: 'vehicle' }]);
});

it('keeps listing an undecided request whose date has passed', async () => {
  const request = await addRequest(admin, { startDate: '2027-05-28' });

  expect(await attention()).toMatchObject([{ kind: 'request', request: { id: request.id } }]);
});
