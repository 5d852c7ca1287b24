import { newAdmin, newColleague } from '../support/people';
import { addShift, addVehicle, itemsOf, scheduledShifts } from '../support/records';
import {
  choose,
  eventually,
  fillStorage,
  goOffline,
  goOnline,
  goTo,
  openAppAs,
  phone,
  pick,
  restartApp,
  see,
  seeNo,
  seeScreen,
  serverForThisFile,
  setDate,
  setTime,
  signIn,
  tap,
  type,
  waitSeconds,
} from './support';

const server = serverForThisFile();
const TOMORROW = '2027-06-02';

let admin;
let ana;
beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

async function queueAnasShift() {
  await openAppAs(ana);
  await goOffline();
  await tap('Add my shift');
  await setDate('Date', TOMORROW);
  await tap('Save shift');
  await see('06:00–14:00', 'Queued');
}

async function queueAnasReport(...photoSources) {
  await openAppAs(ana);
  await goOffline();
  await goTo('Vehicles', 'Unit 12', 'Report an issue');
  await choose('Category', 'Tires');
  await choose('Severity', 'High');
  await type('Description', 'Sidewall is split');
  await goTo(...photoSources, 'Send report');
  await see('Sidewall is split', 'Queued');
}

describe('a queued entry', () => {
  it('outlives a restart, and is saved once on reconnecting', async () => {
    await queueAnasShift();

    await restartApp();
    await see('06:00–14:00', 'Queued');
    await goOnline();

    await seeNo('Queued');
    await see('06:00–14:00');
    expect(await scheduledShifts(admin, TOMORROW)).toHaveLength(1);
  });

  it('can be edited twice before it is sent', async () => {
    await queueAnasShift();
    await tap('06:00–14:00');

    for (const endTime of ['13:00', '12:00']) {
      await tap('Edit');
      await setTime('End time', endTime);
      await tap('Save shift');
    }
    await see('Queued');
    await goOnline();

    await seeNo('Queued');
    expect(await scheduledShifts(admin, TOMORROW)).toMatchObject([{ endTime: '12:00' }]);
  });

  it('is what a form becomes when the server stays silent', async () => {
    await openAppAs(ana);
    await tap('Add my shift');
    await setDate('Date', TOMORROW);
    phone.network.state = 'silent';

    await tap('Save shift');
    await waitSeconds(15);

    await see('06:00–14:00', 'Queued');
  });

  it('can be built on: a new vehicle takes an expense before it is sent', async () => {
    await openAppAs(admin);
    await goOffline();
    await goTo('Fleet', 'Add the first vehicle');
    await type('Unit number', '12');
    await goTo('Save vehicle', 'Unit 12', 'Add expense');
    await type('Amount', '60');
    await choose('Category', 'Fuel');
    await tap('Save expense');

    await goOnline();

    await see('Total for 2027', '$60.00');
  });

  it('blocks a second shift that overlaps it', async () => {
    await queueAnasShift();

    await tap('Add my shift');
    await setDate('Date', TOMORROW);
    await tap('Save shift');

    await see(/overlap/i);
  });

  it('is warned of at sign-out, and waits for its author to sign in again', async () => {
    await queueAnasShift();
    await goTo('Profile', 'Sign out');
    await see('Sign out with 1 unsent entry?');
    await tap('Sign out');
    await goOnline();

    await signIn(admin.login);
    await see('No shifts this week');
    await goTo('Profile', 'Sign out');
    await signIn(ana.login);

    await eventually(async () =>
      expect(await scheduledShifts(admin, TOMORROW)).toMatchObject([{ driverUid: ana.uid }]),
    );
  });
});

describe('an entry that is refused later', () => {
  beforeEach(async () => {
    await queueAnasShift();
    await addShift(ana, { date: TOMORROW, startTime: '12:00', endTime: '16:00' });
    await goOnline();
  });

  it('reopens its filled form on Retry, with the violation, and can be corrected', async () => {
    await tap('Retry');
    await see('Date', 'Wed, Jun 2, 2027');
    await see(/overlap/i);

    await setTime('End time', '11:00');
    await tap('Save shift');

    await see('06:00–11:00');
    await seeNo(/^Not sent/);
  });

  it('waits under Not sent, across a restart, until it is discarded', async () => {
    await see('Not sent: 1 entry');
    await restartApp();
    await tap('Not sent: 1 entry');
    await see(/overlap/i);

    await goTo('Discard', 'Discard');

    await see('Everything is sent');
  });
});

describe('Retry', () => {
  it('lets an admin override the warning that a queued shift met', async () => {
    await admin.patch(`/members/${ana.uid}`, { maxHoursPerWeek: 6 });
    await openAppAs(admin);
    await goOffline();
    await tap('Add shift');
    await pick('Driver', 'Ana Ruiz');
    await tap('Save shift');
    await see('Queued');
    await goOnline();

    await goTo('Retry', 'Override and save');

    await see('06:00–14:00', 'Ana Ruiz');
  });

  it('keeps the photo of a report that is corrected to another vehicle', async () => {
    const retiring = await addVehicle(admin, { unitNumber: '12' });
    await addVehicle(admin, { unitNumber: '14' });
    await queueAnasReport('Camera');
    await admin.post(`/vehicles/${retiring.id}/retire`);
    await goOnline();

    await tap('Retry');
    await pick('Vehicle', 'Unit 14');
    await tap('Send report');

    await goTo('Back', 'Sidewall is split');
    await see('Photo 1');
  });

  it('saves a queued edit on top of someone else’s change', async () => {
    await openAppAs(admin);
    await goOffline();
    await goTo('Team', 'Ana Ruiz', 'Edit');
    await type('Phone', '555 0142');
    await tap('Save member');
    await see('Queued');
    await admin.patch(`/members/${ana.uid}`, { maxHoursPerWeek: 40 });
    await goOnline();

    await goTo('Retry', 'Save member');

    await see('Weekly limit', '40 h');
    await see('Phone', '555 0142');
  });
});

it('keeps a form open with its input when the phone’s storage is full', async () => {
  await openAppAs(ana);
  await goTo('Time Off', 'Request time off');
  await type('Note', 'Family visit');

  await fillStorage();
  await tap('Send request');

  await see(/no room left/);
  await see('Note', 'Family visit');
});

it('says that nobody has heard a sick call made offline', async () => {
  await addShift(ana, { date: TOMORROW });
  await openAppAs(ana);
  await goOffline();

  await goTo('Next shift', /^I.m sick$/, 'Send');

  await see(/^Nobody has been told yet/);
});

it('sends a report with 2 photos that was made offline before a restart', async () => {
  await addVehicle(admin);
  await queueAnasReport('Camera', 'Library');

  await restartApp();
  await see(/^Nobody has been told yet/);
  await goOnline();

  await eventually(() => expect(phone.device.photos.kept.size).toBe(0));
  await goTo('Vehicles', 'Sidewall is split', 'Photo 2');
  await seeScreen('Photo 2 of 2');
  const [issue] = await itemsOf(admin, '/issues');
  expect(issue.photoPaths).toHaveLength(2);
});
