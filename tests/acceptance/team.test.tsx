import { newAccount, newAdmin, newColleague } from '../support/people';
import { addMember, addVehicle } from '../support/records';
import {
  choose,
  goTo,
  openAppAs,
  phone,
  pick,
  see,
  seeNo,
  seeScreen,
  serverForThisFile,
  tap,
  type,
} from './support';

const server = serverForThisFile();

let admin;
beforeEach(async () => {
  admin = await newAdmin(server);
});

describe('the team', () => {
  it('takes a member who has no account yet', async () => {
    await openAppAs(admin);

    await goTo('Team', 'Add member');
    await type('Name', 'Ben Okafor');
    await tap('Save member');

    await see('Ben Okafor', 'Driver', 'No account yet');
  });

  it('shows a member’s new role and weekly limit, typed with a decimal comma', async () => {
    await addMember(admin);
    await openAppAs(admin);

    await goTo('Team', 'Ben Okafor', 'Edit');
    await choose('Role', 'Fleet manager');
    await type('Weekly limit', '37,5');
    await tap('Save member');

    await see('Weekly limit', '37.5 h');
    await see('Fleet manager');
  });

  it('shows the work week that is set for a member', async () => {
    await addMember(admin);
    await openAppAs(admin);
    await goTo('Team', 'Ben Okafor', 'Edit');

    await goTo('Work week: Tuesday', 'Work week: Saturday', 'Save member');

    await see('Work week', 'Tue, Sat');
  });

  it('shows the usual vehicle that is set for a member', async () => {
    await addMember(admin);
    await addVehicle(admin, { unitNumber: '12' });
    await openAppAs(admin);
    await goTo('Team', 'Ben Okafor', 'Edit');

    await pick('Usual vehicle', 'Unit 12');
    await tap('Save member');

    await seeNo('Save member');
    await see('Usual vehicle', 'Unit 12');
  });

  it('lets a deactivated member be reactivated', async () => {
    await addMember(admin);
    await openAppAs(admin);
    await goTo('Team', 'Ben Okafor', 'Deactivate', 'Deactivate');
    await see('Deactivated');

    await goTo('Reactivate', 'Back');

    await see('2 members');
  });

  it('says why its last admin cannot be deactivated', async () => {
    await openAppAs(admin);

    await goTo('Team', 'Dana Price', 'Deactivate', 'Deactivate');

    await see(/needs an admin/);
    await seeNo('Deactivated');
  });

  it('keeps the form open when its last admin tries to become a driver', async () => {
    await openAppAs(admin);

    await goTo('Team', 'Dana Price', 'Edit');
    await choose('Role', 'Driver');
    await tap('Save member');

    await see(/needs an admin/);
    await seeScreen('Edit member');
  });

  it('gives an admin who steps down a driver’s screens', async () => {
    await newColleague(admin, { role: 'admin' });
    await openAppAs(admin);

    await goTo('Team', 'Dana Price', 'Edit');
    await choose('Role', 'Driver');
    await tap('Save member');

    await see('Good morning, Dana');
  });

  it('lets a fleet manager call a colleague, and manage nobody', async () => {
    await addMember(admin, { phone: '+1 312 555 0142' });
    await openAppAs(await newColleague(admin, { role: 'fleet' }));

    await goTo('Team', 'Call Ben Okafor');

    expect(phone.device.openedUrls).toEqual(['tel:+13125550142']);
    await seeNo('Add member');
    await seeNo('Invites');
  });
});

describe('an invite', () => {
  it('is shared with a code that gives the chosen role', async () => {
    await openAppAs(admin);

    await goTo('Team', 'Invites', 'Fleet manager', 'Create invite', 'Share invite');

    const [, code] = phone.device.sharedTexts[0].match(/enter (.{9})/);
    const joined = await (await newAccount(server)).post('/company/join', { code });
    expect(joined.role).toBe('fleet');
  });

  it('for one member shows as revoked once it is', async () => {
    await addMember(admin);
    await openAppAs(admin);
    await goTo('Team', 'Ben Okafor', 'Invite');

    await goTo('Revoke', 'Revoke');

    await goTo('Back', 'Back', 'Invites');
    await see('Ben Okafor', 'Revoked');
  });
});

describe('Profile', () => {
  it('saves the company’s settings', async () => {
    await openAppAs(admin);

    await goTo('Profile', 'Company settings');
    await type('Company name', 'Lakeside Haul');
    await type('Rest between shifts', '10');
    await tap('Save settings');

    await seeScreen('Profile');
    await see('Lakeside Haul');
    expect((await admin.get('/me')).company.minRestHours).toBe(10);
  });

  it('saves the days that a driver cannot work', async () => {
    await openAppAs(await newColleague(admin));

    await goTo('Profile', 'Phone and availability', 'Days I cannot work: Friday', 'Save');

    await see('Not available: Fri');
  });
});

describe('a form', () => {
  async function startEditingBen() {
    await openAppAs(admin);
    await goTo('Team', 'Ben Okafor', 'Edit');
    await type('Phone', '555 0142');
  }

  let ben;
  beforeEach(async () => {
    ben = await addMember(admin);
  });

  it('asks before it drops what was typed, and keeps it on "Go back"', async () => {
    await startEditingBen();

    await tap('Back');
    await see('Discard your changes?');
    await tap('Go back');

    await see('Phone', '555 0142');
  });

  it('saves nothing once it is discarded', async () => {
    await startEditingBen();

    await goTo('Back', 'Discard');

    await see('Phone', 'Not set');
  });

  it('tells of someone else’s change, and saving again keeps both', async () => {
    await startEditingBen();
    await admin.patch(`/members/${ben.uid}`, { maxHoursPerWeek: 40 });

    await tap('Save member');
    await see(/Someone else changed this/);
    await tap('Save member');

    await see('Weekly limit', '40 h');
    await see('Phone', '555 0142');
  });
});
