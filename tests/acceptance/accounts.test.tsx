import { canSignIn, NEW_PASSWORD, WRONG_PASSWORD } from '../api/sign-in/forms';
import { newAccount, newAdmin, newColleague } from '../support/people';
import {
  goOnline,
  goTo,
  namesOf,
  openAppAs,
  phone,
  restartApp,
  returnToApp,
  see,
  seeScreen,
  serverForThisFile,
  signIn,
  tap,
  type,
  waitSeconds,
} from './support';

const server = serverForThisFile();

let admin;
let ana;
beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

describe('signing in', () => {
  async function signInToSilentServer() {
    phone.network.state = 'silent';
    phone.openApp(server.url);
    await tap('Sign in');
  }

  it('shows a spinner while the server is silent', async () => {
    await signInToSilentServer();

    await waitSeconds(14);

    expect(await see('Sign in')).toHaveProperty('busy', true);
  });

  it('offers Retry in place of the spinner after 15 seconds', async () => {
    await signInToSilentServer();

    await waitSeconds(15);

    await see('Retry');
    expect(await see('Sign in')).toHaveProperty('busy', false);
  });

  it('works on Retry once the connection is back', async () => {
    phone.setConnected(false);
    phone.device.signInBrowser.typed = ana.login;
    phone.openApp(server.url);
    await tap('Sign in');
    await see(/did not answer/);

    await goOnline();
    await tap('Retry');

    await see('Good morning, Ana');
  });

  it.each([
    ['driver', ['Schedule', 'Time Off', 'Vehicles', 'Profile']],
    ['fleet', ['Schedule', 'Time Off', 'Fleet', 'Team', 'Profile']],
    ['admin', ['Schedule', 'Time Off', 'Fleet', 'Team', 'Profile']],
  ])('gives the role "%s" its tabs', async (role, tabs) => {
    await openAppAs(await newColleague(admin, { role }));

    expect(await namesOf('tab')).toEqual(tabs);
  });

  it('keeps the form open when an invite code is wrong', async () => {
    await openAppAs(await newAccount(server));

    await tap('Join company');
    await type('Invite code', 'ABCD EFGH');
    await tap('Join company');

    expect(await namesOf('alert')).toHaveLength(1);
    await see('Invite code', 'ABCD EFGH');
  });

  it('starts a new company in the phone’s timezone, and finds another by search', async () => {
    const founder = await newAccount(server);
    await openAppAs(founder);
    await tap('Create company');
    await type('Company name', 'Nord Fracht');

    await tap('Timezone', 'America/Sao Paulo');
    await type('Search', 'berl');
    await goTo('Europe/Berlin', 'Create company');

    await see('Times are in Europe/Berlin.');
  });
});

describe('being signed out', () => {
  it('happens when the server no longer knows the token', async () => {
    await openAppAs(ana);

    await ana.post('/me/password', { password: ana.login.password, newPassword: NEW_PASSWORD });
    await returnToApp();

    await see('Sign in');
  });

  it('happens to a deactivated member at the next load, with the reason', async () => {
    await openAppAs(ana);

    await admin.patch(`/members/${ana.uid}`, { active: false });
    await restartApp();

    await see(/deactivated/);
    await see('Sign in');
  });

  it('lasts across a restart', async () => {
    await openAppAs(ana);

    await goTo('Profile', 'Sign out');
    await restartApp();

    await see('Sign in');
  });

  it('does not happen to a demoted manager, who gets a driver’s tabs', async () => {
    const flo = await newColleague(admin, { role: 'fleet', name: 'Flo Marsh' });
    await openAppAs(flo);
    await tap('Team');

    await admin.patch(`/members/${flo.uid}`, { role: 'driver' });
    await returnToApp();

    await see('Good morning, Flo');
    expect(await namesOf('tab')).not.toContain('Team');
  });
});

describe('a password', () => {
  async function changePassword(current) {
    await goTo('Profile', 'Change password');
    await type('Current password', current);
    await type('New password', NEW_PASSWORD);
    await tap('Save password');
  }

  it('is changed from Profile, and this phone stays signed in', async () => {
    await openAppAs(ana);

    await changePassword(ana.login.password);

    await seeScreen('Profile');
    expect(await canSignIn(server, { ...ana.login, password: NEW_PASSWORD })).toBe(true);
  });

  it('is not changed without the current one', async () => {
    await openAppAs(ana);

    await changePassword(WRONG_PASSWORD);

    expect(await namesOf('alert')).toHaveLength(1);
    await seeScreen('Change password');
  });

  it('is reset with a code that the admin reads off their phone', async () => {
    await openAppAs(admin);
    await goTo('Team', 'Ana Ruiz', 'Reset password');
    const code = (await see(/^[A-Z\d]{4} [A-Z\d]{4,}$/)).words.at(-1);

    await goTo('Done', 'Back', 'Profile', 'Sign out');
    await signIn({ email: ana.login.email, code, newPassword: NEW_PASSWORD }, '/auth/reset');

    await see('Good morning, Ana');
  });
});

describe('leaving', () => {
  it('takes a member back to Company Setup', async () => {
    await openAppAs(ana);

    await goTo('Profile', 'Leave company', 'Leave');

    await see('Join company');
  });

  it('for good deletes the account', async () => {
    await openAppAs(ana);

    await goTo('Profile', 'Delete account');
    await type('Password', ana.login.password);
    await tap('Delete my account');

    await see('Sign in');
    expect(await canSignIn(server, ana.login)).toBe(false);
  });

  it('for good also works before joining any company', async () => {
    const sam = await newAccount(server);
    await openAppAs(sam);

    await tap('Delete account');
    await type('Password', sam.login.password);
    await tap('Delete my account');

    await see('Your account is deleted.');
  });

  it('as the last admin leads to deleting the company, by its typed name', async () => {
    await openAppAs(admin);
    await goTo('Profile', 'Delete account');
    await type('Password', admin.login.password);

    await goTo('Delete my account', 'Delete the company first');
    await type('Company name', 'Test Haul');
    await tap('Delete it for everyone');

    await see('Create company');
    expect((await ana.get('/me')).company).toBeNull();
  });
});
