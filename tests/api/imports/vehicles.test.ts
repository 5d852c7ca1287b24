import { beforeEach, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin } from '../../support/people';
import { addVehicle, itemsOf } from '../../support/records';
import { importFile, lines, placesIn } from './files';

const server = await serverForThisFile();

let admin;
beforeEach(async () => {
  admin = await newAdmin(server);
});

const importVehicles = (...rows) => importFile(admin, 'vehicles', lines(...rows));
const fleet = () => itemsOf(admin, '/vehicles');

it('reads a city inventory, with its leading zeros and its separate make and model', async () => {
  await importVehicles('EquipID,License#,Year,Make,Model,Dept', '01200,4471D,2019,FORD,F450,Parks');

  expect(await fleet()).toMatchObject([
    { unitNumber: '01200', plate: '4471D', year: 2019, makeModel: 'FORD F450', status: 'active' },
  ]);
});

it('takes a repeated unit from its first row and names the other', async () => {
  const report = await importVehicles('Unit,Plate', 'T1,FIRST', 't1,SECOND');

  expect(placesIn(report)).toEqual([[3, 'Unit']]);
  expect(await fleet()).toMatchObject([{ plate: 'FIRST' }]);
});

it('updates the vehicle that has the unit number', async () => {
  await addVehicle(admin, { unitNumber: 'T1' });

  const report = await importVehicles('Unit,Reg. exp', 't1,2027-09-30');

  expect(report).toMatchObject({ created: 0, updated: 1 });
  expect(await fleet()).toMatchObject([
    { unitNumber: 'T1', registrationExpiry: '2027-09-30', version: 2 },
  ]);
});

it('never erases a stored value for an empty cell', async () => {
  const vehicle = await addVehicle(admin, { plate: '7KD 412', makeModel: 'Ford Transit' });

  await importVehicles('Unit,Plate,Make,Model', '12,,,Transit');

  expect(await fleet()).toMatchObject([vehicle]);
});

it('never replaces a stored value with N/A or a dash', async () => {
  const vehicle = await addVehicle(admin, { plate: '7KD 412', makeModel: 'Ford Transit' });

  await importVehicles('Unit,Plate,Make and model', '12,N/A,-');

  expect(await fleet()).toMatchObject([vehicle]);
});

it('keeps the stored make when a row gives only a fuller model', async () => {
  await addVehicle(admin, { makeModel: 'Ford Transit' });

  await importVehicles('Unit,Make,Model', '12,,Transit 350');

  expect(await fleet()).toMatchObject([{ makeModel: 'Ford Transit 350' }]);
});

it('leaves out a row that gives another model and no make', async () => {
  await addVehicle(admin, { makeModel: 'Ford Transit' });

  const report = await importVehicles('Unit,Make,Model', '12,,Sprinter');

  expect(placesIn(report)).toEqual([[2, 'Model']]);
});

it('takes N/A in a date column as an empty cell', async () => {
  await importVehicles('Unit,Next inspection', '12,N/A');

  expect(await fleet()).toMatchObject([{ nextInspection: null }]);
});

it('holds each cell to the limits of the form', async () => {
  const report = await importVehicles('Unit,Plate,Year', `12,${'X'.repeat(41)},1899`);

  expect(placesIn(report)).toEqual([
    [2, 'Plate'],
    [2, 'Year'],
  ]);
});

it('reminds again of a due date that was changed and changed back', async () => {
  await addVehicle(admin, { nextInspection: '2027-06-20' });
  await server.runJobs();
  await importVehicles('Unit,Next inspection', '12,2028-06-20');
  await importVehicles('Unit,Next inspection', '12,2027-06-20');

  await server.runJobs();

  expect(await itemsOf(admin, '/alerts')).toHaveLength(2);
});

it('leaves the status of a stored vehicle alone', async () => {
  await addVehicle(admin);

  await importVehicles('Unit,Status', '12,Out of service');

  expect(await fleet()).toMatchObject([{ status: 'active' }]);
});

it('does not bring a retired vehicle back from an old file', async () => {
  const vehicle = await addVehicle(admin, { plate: '7KD 412' });
  await admin.post(`/vehicles/${vehicle.id}/retire`);

  const report = await importVehicles('Unit,Plate', '12,7KD 412');

  expect(report).toMatchObject({ created: 0, leftOut: 1 });
});

it('does not double a vehicle whose zeros a spreadsheet dropped', async () => {
  await addVehicle(admin, { unitNumber: '007', plate: '7KD 412' });

  const report = await importVehicles('Unit,Plate', '7,7KD 412');

  expect(report).toMatchObject({ created: 0, leftOut: 1 });
});
