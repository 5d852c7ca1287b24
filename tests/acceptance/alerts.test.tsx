import { newAdmin, newColleague } from '../support/people';
import { addShift, addVehicle } from '../support/records';
import {
  goTo,
  namesOf,
  openAppAs,
  phone,
  receivePush,
  restartApp,
  returnToApp,
  see,
  seeNo,
  seeScreen,
  serverForThisFile,
  signIn,
  tap,
  toggle,
} from './support';

const server = serverForThisFile();

let admin;
let ana;
beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

const giveAnaAShift = (date) => addShift(admin, { driverUid: ana.uid, date });

describe('the list of alerts', () => {
  beforeEach(async () => {
    await giveAnaAShift('2027-06-07');
    await giveAnaAShift('2027-06-08');
    await openAppAs(ana);
  });

  it('is counted by the bell on every tab', async () => {
    for (const tab of await namesOf('tab')) {
      await tap(tab);
      await see('Alerts, 2 unread');
    }
  });

  it('opens an alert’s record, and counts that alert as read', async () => {
    await goTo('Alerts, 2 unread', /Jun 8/);

    await seeScreen('Tue, Jun 8');
    await goTo('Back', 'Back');
    await see('Alerts, 1 unread');
  });

  it('is marked all read', async () => {
    await goTo('Alerts, 2 unread', 'Mark all read', 'Back');

    await see('Alerts');
    expect((await ana.get('/alerts')).unreadCount).toBe(0);
  });

  it('drops an alert that is dismissed', async () => {
    await goTo('Alerts, 2 unread', /^Dismiss/);

    await seeNo(/Jun 8/);
    await see(/Jun 7/);
  });
});

describe('a notification', () => {
  it('that arrives in the open app shows a message that opens the record', async () => {
    await openAppAs(ana);
    await see('Alerts');

    await giveAnaAShift('2027-06-07');
    await receivePush();
    await tap('Open');

    await seeScreen('Mon, Jun 7');
  });

  it('opens its record from a cold start', async () => {
    await openAppAs(ana);
    const shift = await giveAnaAShift('2027-06-07');

    phone.device.notifications.launchedBy = { type: 'shift', id: shift.id };
    await restartApp();

    await seeScreen('Mon, Jun 7');
  });

  it('opens its day from a cold start', async () => {
    await openAppAs(ana);

    phone.device.notifications.launchedBy = { type: 'day', id: '2027-06-16' };
    await restartApp();

    await see('Jun 14 – 20');
  });

  it('about another company’s vehicle says that it cannot be loaded', async () => {
    const vehicle = await addVehicle(await newAdmin(server));
    await openAppAs(admin);

    phone.device.notifications.launchedBy = { type: 'vehicle', id: vehicle.id };
    await restartApp();

    await see('This could not be loaded');
  });

  it('is not pushed once Profile’s switch is off, though the alert is listed', async () => {
    await openAppAs(ana);
    await tap('Profile');

    await toggle('Notifications');
    await see('Off. Alerts still show in the app.');
    await giveAnaAShift('2027-06-07');
    await returnToApp();

    await see('Alerts, 1 unread');
    expect(await server.pushesTo(ana)).toEqual([]);
  });
});

it('lists alerts on a phone that denies push', async () => {
  await giveAnaAShift('2027-06-07');
  phone.device.notifications.token = async () => null;
  phone.openApp(server.url);

  await signIn(ana.login);

  await see('Alerts, 1 unread');
});

it('says on Profile that a closed app gets no push from a server with no relay', async () => {
  await openAppAs(ana);

  await tap('Profile');

  await see(/push relay, which this server does not have/);
});
