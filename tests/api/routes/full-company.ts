import { plainPicture } from '../../../dev/plain-picture';
import { newAdmin, newColleague } from '../../support/people';
import {
  addExpense,
  addIssue,
  addMember,
  addRequest,
  addRule,
  addShift,
  addVehicle,
  itemsOf,
  typeOf,
} from '../../support/records';

const JPEG = await plainPicture().toBuffer();

export function photoForm() {
  const form = new FormData();
  form.append('photo', new Blob([JPEG]), 'photo.jpg');
  return form;
}

async function addTeam(admin) {
  const [fleet, driver] = await Promise.all([
    newColleague(admin, { role: 'fleet', name: 'Femi Cole' }),
    newColleague(admin),
  ]);
  const standIn = await addMember(admin);
  return { fleet, driver, standIn, invite: await admin.post('/invites', { role: 'driver' }) };
}

async function addFleet(admin, driver) {
  const vehicle = await addVehicle(admin, { registrationExpiry: '2027-06-08' });
  const spare = await addVehicle(admin, { unitNumber: '14' });
  await admin.patch(`/members/${driver.uid}`, { usualVehicleId: vehicle.id });
  const report = await addIssue(driver, { vehicleId: vehicle.id });
  const issue = await driver.post(`/issues/${report.id}/photos`, photoForm());
  const expense = await addExpense(admin, { vehicleId: vehicle.id, issueId: issue.id });
  return { vehicle, spare, issue, expense };
}

async function addTimeOff(admin, driver) {
  const type = await typeOf(admin, 'vacation');
  await admin.put(`/members/${driver.uid}/allowance`, { typeId: type.id, year: 2027, hours: 80 });
  return { type, request: await addRequest(driver, { startDate: '2027-06-21' }) };
}

/** A company with someone in each role, and a record of each kind that a request can name. */
export async function fullCompany(server) {
  const admin = await newAdmin(server);
  const team = await addTeam(admin);
  const { driver } = team;
  const fleetRecords = await addFleet(admin, driver);
  return {
    admin,
    ...team,
    ...fleetRecords,
    ...(await addTimeOff(admin, driver)),
    rule: await addRule(admin, { driverUids: [driver.uid] }),
    shift: await addShift(driver, { vehicleId: fleetRecords.vehicle.id }),
    holiday: await admin.post('/holidays', { date: '2027-07-05', name: 'Independence Day' }),
    feed: await driver.post('/calendar-feed'),
    alert: (await itemsOf(admin, '/alerts'))[0],
  };
}
