import Papa from 'papaparse';
import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addExpense,
  addRequest,
  addShift,
  addVehicle,
} from '../../support/records';
import { importFile } from '../imports/files';

const server = await serverForThisFile();
const WEEK = '/exports/hours?from=2027-06-07&to=2027-06-13';

let admin;
beforeEach(async () => {
  admin = await newAdmin(server);
});

const rowsOf = async (path) =>
  Papa.parse(await admin.get(path), { header: true, skipEmptyLines: true }).data;

describe('hours', () => {
  it('sums a member’s shifts on the date that they start', async () => {
    await addShift(admin, { startTime: '16:00', endTime: '17:30' });
    await addShift(admin, { startTime: '22:00', endTime: '04:00' });

    expect(await rowsOf(WEEK)).toMatchObject([
      { Member: admin.name, Date: '2027-06-07', 'Scheduled hours': '7.5' },
    ]);
  });

  it('counts the extra hour of the night when the clocks go back', async () => {
    await addShift(admin, { date: '2027-11-06', startTime: '22:00', endTime: '06:00' });

    expect(await rowsOf('/exports/hours?from=2027-11-06&to=2027-11-06')).toMatchObject([
      { 'Scheduled hours': '9' },
    ]);
  });

  it('keeps paid and unpaid time off apart', async () => {
    await addApprovedTimeOff(admin, { type: 'vacation', partialHours: 3, partialStart: '08:00' });
    await addApprovedTimeOff(admin, { type: 'other', partialHours: 2.5, partialStart: '13:00' });

    expect(await rowsOf(WEEK)).toMatchObject([{ 'Paid time off': '3', 'Unpaid time off': '2.5' }]);
  });

  it('holds only the days of a request that are inside the range', async () => {
    await addApprovedTimeOff(admin, { startDate: '2027-06-11', endDate: '2027-06-15' });

    expect(await rowsOf(WEEK)).toMatchObject([{ Date: '2027-06-11', 'Paid time off': '8' }]);
  });

  it('leaves out a cancelled shift', async () => {
    const shift = await addShift(admin);
    await admin.post(`/shifts/${shift.id}/cancel`);

    expect(await rowsOf(WEEK)).toEqual([]);
  });

  it('leaves out a pending request', async () => {
    await addRequest(admin);

    expect(await rowsOf(WEEK)).toEqual([]);
  });
});

describe('one year', () => {
  it('has its own share of time off that crosses New Year', async () => {
    await addApprovedTimeOff(admin, { startDate: '2027-12-29', endDate: '2028-01-04' });

    expect(await rowsOf('/exports/timeoff?year=2028')).toMatchObject([
      { Type: 'Vacation', Paid: 'Yes', Hours: '16', Status: 'approved' },
    ]);
  });

  it('has only its own expenses', async () => {
    const { id: vehicleId } = await addVehicle(admin);
    await addExpense(admin, { vehicleId, date: '2026-12-31' });
    await addExpense(admin, { vehicleId, date: '2027-01-01' });

    expect(await rowsOf('/exports/expenses?year=2027')).toMatchObject([
      { Date: '2027-01-01', 'Unit number': '12', Amount: '450.00' },
    ]);
  });
});

describe('in a spreadsheet', () => {
  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
    'keeps %j from running as a formula',
    async (plate) => {
      await addVehicle(admin, { plate });

      expect(await rowsOf('/exports/vehicles')).toMatchObject([{ Plate: `'${plate}` }]);
    },
  );

  it('marks the file as UTF-8', async () => {
    const headers = { authorization: `Bearer ${admin.token}` };

    const response = await fetch(`${server.url}/exports/vehicles`, { headers });

    expect(Buffer.from(await response.arrayBuffer()).toString('hex')).toMatch(/^efbbbf/);
  });
});

describe('importing an export', () => {
  beforeEach(async () => {
    const retired = await addVehicle(admin, { unitNumber: '007', plate: "'=1" });
    await admin.post(`/vehicles/${retired.id}/retire`);
    const successor = await addVehicle(admin, {
      unitNumber: '007',
      makeModel: 'Citroën, "long"',
      year: 2021,
      nextInspection: '2027-03-04',
    });
    await addExpense(admin, { vehicleId: retired.id, amountCents: 5, vendor: '=A1; "B",\n "C"' });
    await addExpense(admin, { vehicleId: successor.id });
    await addExpense(admin, { vehicleId: successor.id });
  });

  it.each(['vehicles', 'expenses'])('changes none of the company’s own %s', async (kind) => {
    const report = await importFile(admin, kind, await admin.get(`/exports/${kind}`));

    expect(report).toMatchObject({ created: 0, updated: 0, problems: [] });
  });

  it('gives a new company the same files', async () => {
    const newcomer = await newAdmin(server);

    for (const kind of ['vehicles', 'expenses']) {
      const file = await admin.get(`/exports/${kind}`);
      await importFile(newcomer, kind, file);

      expect(await newcomer.get(`/exports/${kind}`)).toBe(file);
    }
  });
});

describe('unusual unit numbers', () => {
  async function vehiclesOfNewCompany(file) {
    const newcomer = await newAdmin(server);
    await importFile(newcomer, 'vehicles', file);
    return newcomer.get('/exports/vehicles');
  }

  it.each([[['Total 1']], [["'009"]], [['a  b', 'a b']]])('imports %j back', async (units) => {
    for (const unitNumber of units) await addVehicle(admin, { unitNumber });
    const file = await admin.get('/exports/vehicles');

    expect(await vehiclesOfNewCompany(file)).toBe(file);
  });

  it('imports two identical retired vehicles back', async () => {
    await admin.post(`/vehicles/${(await addVehicle(admin)).id}/retire`);
    await admin.post(`/vehicles/${(await addVehicle(admin)).id}/retire`);
    const file = await admin.get('/exports/vehicles');

    expect(await vehiclesOfNewCompany(file)).toBe(file);
  });
});

it.each([
  ['fleet', WEEK, 403],
  ['fleet', '/exports/timeoff', 403],
  ['fleet', '/exports/vehicles', 200],
  ['fleet', '/exports/expenses', 200],
  ['driver', '/exports/vehicles', 403],
  ['driver', '/exports/expenses', 403],
])('answers the role %s at %s with %i', async (role, path, status) => {
  const colleague = await newColleague(admin, { role });

  expect((await colleague.send('GET', path)).status).toBe(status);
});
