import { tones } from '../../app/src/theme';
import { newAdmin, newColleague } from '../support/people';
import {
  addApprovedTimeOff,
  addMember,
  addRequest,
  addShift,
  itemsOf,
  typeOf,
} from '../support/records';
import {
  choose,
  goTo,
  namesOf,
  openAppAs,
  see,
  seeAll,
  seeNo,
  seeScreen,
  serverForThisFile,
  setDate,
  tap,
  toggle,
  type,
} from './support';

const server = serverForThisFile();

let admin;
let ana;
beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

async function allowAnaVacation(hours, year = 2027) {
  const typeId = (await typeOf(admin, 'vacation')).id;
  await admin.put(`/members/${ana.uid}/allowance`, { typeId, year, hours });
}

describe('the request form', () => {
  async function askForMondayToWednesday() {
    await openAppAs(ana);
    await goTo('Time Off', 'Request time off');
    await setDate('Start date', '2027-06-07');
    await setDate('End date', '2027-06-09');
  }

  it('shows the hours, the balance afterwards and the overlapping shifts', async () => {
    await allowAnaVacation(40);
    await addShift(ana, { date: '2027-06-08' });

    await askForMondayToWednesday();

    await see('Hours to be charged', '24 h');
    await see('40 h → 16 h');
    await see('Tue, Jun 8, 06:00–14:00');
  });

  it('shows an overdrawn balance in red', async () => {
    await allowAnaVacation(16);

    await askForMondayToWednesday();

    expect((await see('16 h → -8 h')).colors).toContain(tones.bad.text);
  });

  it('sends a request that overdraws the balance', async () => {
    await allowAnaVacation(16);
    await askForMondayToWednesday();

    await tap('Send request');

    await see('Vacation', 'Pending');
  });

  it('sends part of a day', async () => {
    await openAppAs(ana);
    await goTo('Time Off', 'Request time off');

    await choose('Type', 'Personal');
    await toggle('Part of a day');
    await type('Hours', '2.5');
    await tap('Send request');

    await see('Personal', '2.5 h', 'Pending');
  });

  it('refuses a note of 501 characters, and does not cut it', async () => {
    await askForMondayToWednesday();

    await type('Note', 'x'.repeat(501));
    await tap('Send request');

    expect(await namesOf('alert')).toHaveLength(1);
    await see('501/500');
  });

  it('lets an admin file for a member', async () => {
    await openAppAs(admin);

    await goTo('Team', 'Ana Ruiz', 'File time off', 'Send request');

    await seeScreen('Review request');
    expect(await itemsOf(ana, '/timeoff')).toMatchObject([{ driverUid: ana.uid }]);
  });
});

describe('a request', () => {
  it('is reviewed beside the balance and whoever else is off', async () => {
    await allowAnaVacation(40);
    await addRequest(ana);
    await addApprovedTimeOff(admin, { driverUid: (await addMember(admin)).uid });
    await openAppAs(admin);

    await goTo('Time Off', 'Ana Ruiz');

    await see('40 h → 32 h');
    await see('Ben Okafor', 'Approved');
  });

  it('shows the first decision when two admins decide it', async () => {
    const { id } = await addRequest(ana);
    await openAppAs(admin);
    await goTo('Time Off', 'Ana Ruiz');
    await see('Approve');
    await admin.post(`/timeoff/${id}/deny`, { reason: 'Peak week' });

    await tap('Approve');

    await see('Denied');
  });

  it('is cancelled by its driver while it is pending', async () => {
    await addRequest(ana);
    await openAppAs(ana);

    await goTo('Time Off', 'Pending', 'Cancel request', 'Cancel request', 'Back');

    await see('Vacation', 'Cancelled');
  });

  it('gives its hours back when the admin cancels it after approval', async () => {
    await allowAnaVacation(40);
    await addApprovedTimeOff(admin, { driverUid: ana.uid });
    await openAppAs(admin);

    await goTo('Time Off', 'Ana Ruiz', 'Cancel request', 'Cancel request');

    await goTo('Back', 'Team', 'Ana Ruiz', 'Allowances');
    await see('Vacation', '40 of 40 h left');
  });
});

describe('the admin’s list', () => {
  beforeEach(async () => {
    await addRequest(ana, { type: 'vacation', startDate: '2027-06-07' });
    await addApprovedTimeOff(admin, { driverUid: ana.uid, type: 'sick', startDate: '2027-06-02' });
    await openAppAs(admin);
    await tap('Time Off');
  });

  it('puts the pending queue before the history', async () => {
    const [first, second] = await seeAll('Ana Ruiz');

    expect(first.words).toContain('Pending');
    expect(second.words).toContain('Approved');
  });

  it('is filtered by type', async () => {
    await tap('Sick');

    await seeNo('Ana Ruiz', 'Vacation');
    await see('Ana Ruiz', 'Sick');
  });
});

describe('next year’s hours', () => {
  beforeEach(async () => {
    await allowAnaVacation(40, 2027);
    await allowAnaVacation(80, 2028);
  });

  it('show in a driver’s balances once that year is picked', async () => {
    await openAppAs(ana);
    await tap('Time Off');

    await tap('Next year');

    await see('Vacation', '80 of 80 h left');
  });

  it('show in a member’s allowances once that year is picked', async () => {
    await openAppAs(admin);
    await goTo('Team', 'Ana Ruiz', 'Allowances');

    await tap('Next year');

    await see('Vacation', '80 of 80 h left');
  });
});

describe('the settings', () => {
  it('take a member’s yearly allowance', async () => {
    await openAppAs(admin);

    await goTo('Team', 'Ana Ruiz', 'Allowances', 'Vacation');
    await type('Hours', '80');
    await tap('Save allowance');

    await see('Vacation', '80 of 80 h left');
  });

  it('take a new type, which then has a balance', async () => {
    await openAppAs(admin);

    await goTo('Profile', 'Types of time off', 'Add type');
    await type('Name', 'Jury duty');
    await toggle('No limit');
    await tap('Save type');

    await seeScreen('Types of time off');
    await goTo('Back', 'Time Off', 'My balances');
    await see('Jury duty', 'No limit');
  });
});
