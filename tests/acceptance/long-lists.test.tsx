import { importFile, lines } from '../api/imports/files';
import { newAdmin, newColleague } from '../support/people';
import {
  addApprovedTimeOff,
  addGeneratedWeek,
  addRequest,
  addRule,
  itemsOf,
} from '../support/records';
import { goTo, openAppAs, scrollToEnd, see, seeAll, serverForThisFile, tap, type } from './support';

const server = serverForThisFile();
const MOST_ROWS = 40;
const NUMBERS = Array.from({ length: 500 }, (_, index) => index + 101);
const DRIVER = /^Driver \d+$/;
const VEHICLE = /^Unit \d+$/;

let admin;
let ana;
beforeAll(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
  await importFile(admin, 'members', lines('Name', ...NUMBERS.map((each) => `Driver ${each}`)));
  await importFile(admin, 'vehicles', lines('Unit', ...NUMBERS));

  const driverUids = (await itemsOf(admin, '/members')).map(({ uid }) => uid).slice(-500);
  await addGeneratedWeek(admin, { weekdays: [1], maxDrivers: 500, driverUids });
  await addRule(admin, { validFrom: '2027-06-02', validTo: '2027-06-02' });
});

describe('with 500 drivers and 500 vehicles', () => {
  it.each([
    ['the week', ['Next week'], DRIVER],
    ['Team', ['Team'], DRIVER],
    ['Find cover', ['Find cover'], DRIVER],
    ['the driver picker', ['Add shift', 'Driver'], DRIVER],
    ['a rule’s drivers', ['Recurring rules', 'Add rule', 'Drivers'], DRIVER],
  ])('%s mounts at most 40 rows', async (_list, way, row) => {
    await openAppAs(admin);

    await goTo(...way);

    expect((await seeAll(row)).length).toBeLessThanOrEqual(MOST_ROWS);
  });

  it('a driver’s Vehicles mounts at most 40 rows', async () => {
    await openAppAs(ana);

    await tap('Vehicles');

    expect((await seeAll(VEHICLE)).length).toBeLessThanOrEqual(MOST_ROWS);
  });
});

describe('with 4,004 vehicles', () => {
  const LISTS = [
    ['Fleet', ['Fleet']],
    ['the vehicle picker', ['Add shift', 'Vehicle']],
  ];

  let cityAdmin;
  beforeAll(async () => {
    cityAdmin = await newAdmin(server);
    const units = Array.from({ length: 4004 }, (_, index) => index + 1);
    await importFile(cityAdmin, 'vehicles', lines('Unit', ...units));
  });

  it.each(LISTS)('%s mounts at most 40 rows', async (_list, way) => {
    await openAppAs(cityAdmin);

    await goTo(...way);

    expect((await seeAll(VEHICLE)).length).toBeLessThanOrEqual(MOST_ROWS);
  });

  it.each(LISTS)('%s finds the last one by search', async (_list, way) => {
    await openAppAs(cityAdmin);
    await goTo(...way);

    await type('Search', '4004');

    await see('Unit 4004');
    expect(await seeAll(VEHICLE)).toHaveLength(1);
  });
});

it('loads the next page of a list when it is scrolled to its end', async () => {
  const firstPage = NUMBERS.slice(0, 50).map((amount) => `101,2027-05-20,${amount}`);
  await importFile(admin, 'expenses', lines('Unit,Date,Amount', '101,2027-01-20,5', ...firstPage));
  await openAppAs(admin);
  await goTo('Fleet', 'All expenses');
  await see('May 20, 2027');

  await scrollToEnd();

  await see('Jan 20, 2027');
});

it('reaches the time-off history below a pending queue of more than one page', async () => {
  await addApprovedTimeOff(admin, { driverUid: ana.uid, startDate: '2027-05-03' });
  for (const { uid } of (await itemsOf(admin, '/members')).slice(0, 51)) {
    await addRequest(admin, { driverUid: uid, startDate: '2027-08-02' });
  }
  await openAppAs(admin);
  await tap('Time Off');
  await see('Pending');

  await scrollToEnd();

  await see('Ana Ruiz', 'Approved');
});
