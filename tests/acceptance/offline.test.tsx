import { newAdmin, newColleague } from '../support/people';
import { addRequest, addRule, addShift } from '../support/records';
import {
  goOffline,
  goOnline,
  goTo,
  openAppAs,
  phone,
  restartApp,
  returnToApp,
  see,
  seeNo,
  seeScreen,
  serverForThisFile,
  tap,
  type,
} from './support';

const server = serverForThisFile();
const BANNER = 'Offline – showing saved data';

let admin;
let ana;
beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

describe('reading offline', () => {
  it('starts cold, signed in and under the banner, with shifts that were never opened', async () => {
    await addShift(ana, { date: '2027-06-07' });
    await openAppAs(ana);

    await goOffline();
    await restartApp();

    await see(BANNER);
    await tap('Next week');
    await see('06:00–14:00');
  });

  it('says so when the server answers but cannot give fresh data', async () => {
    await openAppAs(ana);

    phone.network.state = 'failing';
    await returnToApp();

    await see('The server has a problem – showing saved data');
  });

  it('says what was never saved, and loads it on reconnecting', async () => {
    await addRule(admin, { name: 'Early run' });
    await openAppAs(admin);
    await goOffline();
    await tap('Recurring rules');
    await see('Not saved on this phone');

    await goOnline();

    await see('Early run');
    await seeNo(BANNER);
  });

  it('offers a member who was added just before, even after a restart', async () => {
    await openAppAs(admin);
    await goTo('Team', 'Add member');
    await type('Name', 'Ben Okafor');
    await tap('Save member');
    await seeScreen('Team');

    await goOffline();
    await restartApp();

    await goTo('Add shift', 'Driver');
    await see('Ben Okafor');
  });
});

describe('what needs a connection', () => {
  it('includes deciding a request', async () => {
    await addRequest(ana);
    await openAppAs(admin);

    await goOffline();
    await goTo('Time Off', 'Ana Ruiz');

    await see('Deciding a request needs a connection.');
    expect(await see('Approve')).toHaveProperty('disabled', true);
    expect(await see('Deny')).toHaveProperty('disabled', true);
  });

  it('includes Generate', async () => {
    await addRule(admin);
    await openAppAs(admin);
    await tap('Recurring rules');
    await see('Generate');

    await goOffline();

    await see('Generating needs a connection.');
    expect(await see('Generate')).toHaveProperty('disabled', true);
  });
});
