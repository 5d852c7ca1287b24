import { lines } from '../api/imports/files';
import { newAdmin, newColleague } from '../support/people';
import { addExpense, addShift, addVehicle, itemsOf } from '../support/records';
import {
  choose,
  goTo,
  openAppAs,
  phone,
  see,
  seeNo,
  seeScreen,
  serverForThisFile,
  tap,
} from './support';

const server = serverForThisFile();

let admin;
beforeEach(async () => {
  admin = await newAdmin(server);
});

async function pickFile(...rows) {
  phone.device.files.toPick = lines(...rows);
  await tap('Choose a file');
}

describe('an import', () => {
  it('gives a sample file through the share sheet', async () => {
    await openAppAs(admin);
    await goTo('Fleet', 'Import vehicles');

    await tap('Get a sample file');

    expect(phone.device.files.shared).toEqual([
      { name: 'sample-vehicles.csv', text: expect.stringContaining('Unit number,Plate') },
    ]);
  });

  it('shows its columns, counts and problems, and saves nothing yet', async () => {
    await openAppAs(admin);
    await goTo('Fleet', 'Import vehicles');

    await pickFile('Unit,Year', '007,2021', '008,soon');

    await see('Unit number', '“Unit”', '007');
    await see('New: 1');
    await see('Row 3 · Year');
    expect(await itemsOf(admin, '/vehicles')).toEqual([]);
  });

  it('adds its rows to the list once it is confirmed', async () => {
    await openAppAs(admin);
    await goTo('Team', 'Import members');
    await pickFile('Name;Role', 'Zoë Müller;Driver');

    await goTo('Import 1 row', 'Done');

    await see('Zoë Müller', 'No account yet');
  });

  it('lets a column be matched by hand', async () => {
    await openAppAs(admin);
    await goTo('Fleet', 'Import vehicles');
    await pickFile('Unit,Kennung', '007,KX 4471');

    await goTo('Plate', 'Kennung', 'Import 1 row', 'Done');

    await see('Unit 007', /KX 4471/);
  });

  it('asks how dates are written when they read two ways', async () => {
    await addVehicle(admin);
    await openAppAs(admin);
    await goTo('Fleet', 'All expenses', 'Import expenses');
    await pickFile('Unit,Date,Amount', '12,03/04/2027,48.70');
    await see('How are dates written?');

    await tap('Day first');
    await choose('Category', 'Fuel');
    await goTo('Import 1 row', 'Done');

    await see('Fuel · $48.70', 'Apr 3, 2027');
  });
});

it('exports last week’s hours through the share sheet', async () => {
  await addShift(admin, { date: '2027-05-25' });
  await openAppAs(admin);

  await goTo('Profile', 'Export', 'Share CSV file');

  await seeScreen('Profile');
  expect(phone.device.files.shared).toMatchObject([
    { text: expect.stringMatching(/Dana Price.*2027-05-25|2027-05-25.*Dana Price/) },
  ]);
});

it('exports the expenses of all years for a fleet manager', async () => {
  await addExpense(admin, { vehicleId: (await addVehicle(admin)).id, date: '2025-03-04' });
  await openAppAs(await newColleague(admin, { role: 'fleet' }));
  await goTo('Profile', 'Export', 'Expenses');

  await choose('Year', 'All years');
  await tap('Share CSV file');

  await seeScreen('Profile');
  expect(phone.device.files.shared[0].text).toContain('2025-03-04');
});

describe('the calendar feed', () => {
  async function shareLink() {
    await openAppAs(admin);
    await goTo('Profile', 'Calendar feed', 'Share link');
    await see('Your link is on');
    return phone.device.sharedTexts[0];
  }

  it('gives a link that holds the member’s shifts', async () => {
    await addShift(admin);

    const link = await shareLink();

    expect(await (await fetch(link)).text()).toContain('DTSTART:20270607T110000Z');
  });

  it('stops once its link is turned off', async () => {
    const link = await shareLink();

    await goTo('Turn off link', 'Turn off');

    await seeNo('Your link is on');
    expect((await fetch(link)).status).toBe(404);
  });
});
