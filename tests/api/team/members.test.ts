import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { addMember, addShift, addVehicle, itemsOf, violationCodes } from '../../support/records';

const server = await serverForThisFile();

let admin;
beforeEach(async () => {
  admin = await newAdmin(server);
});

const tryEdit = ({ uid }, edit) => admin.send('PATCH', `/members/${uid}`, edit);

describe('a member who is added by name', () => {
  it('starts with no account and a limit of 60 hours', async () => {
    expect(await addMember(admin)).toMatchObject({ accountId: null, maxHoursPerWeek: 60 });
  });

  it.each(['driver', 'fleet', 'admin'])('can be put on a shift at once, as %s', async (role) => {
    const { uid } = await addMember(admin, { role });

    const shift = await addShift(admin, { driverUid: uid });

    expect(shift.driverUid).toBe(uid);
  });
});

describe('the team list', () => {
  it('is in order of name, whatever the case or accents', async () => {
    await addMember(admin, { displayName: 'Zoe Hart' });
    await addMember(admin, { displayName: 'álvaro Gil' });

    const team = await itemsOf(admin, '/members');

    expect(team.map((each) => each.displayName)).toEqual(['álvaro Gil', 'Dana Price', 'Zoe Hart']);
  });

  it('shows a fleet manager only names, roles and phones', async () => {
    const manager = await newColleague(admin, { role: 'fleet' });

    const [member] = await itemsOf(manager, '/members');

    expect(Object.keys(member).sort()).toEqual([
      'active',
      'companyId',
      'displayName',
      'phone',
      'role',
      'uid',
    ]);
  });

  it('shows a driver only names', async () => {
    const driver = await newColleague(admin);

    const [member] = await itemsOf(driver, '/members/names');

    expect(Object.keys(member).sort()).toEqual(['active', 'displayName', 'uid']);
  });
});

describe('editing a member', () => {
  it('keeps what the edit leaves out', async () => {
    const member = await addMember(admin, { phone: '+1 312 555 0142', workdays: [2, 3] });

    const { body: saved } = await tryEdit(member, { maxHoursPerWeek: 37.5 });

    expect(saved).toEqual({ ...member, maxHoursPerWeek: 37.5, version: 2 });
  });

  it('applies a new role to their next request', async () => {
    const manager = await newColleague(admin, { role: 'fleet' });

    await tryEdit(manager, { role: 'driver' });

    expect((await manager.send('GET', '/expenses')).body.code).toBe('not_allowed');
  });

  it('refuses an edit that was made from an older version', async () => {
    const member = await addMember(admin);
    await tryEdit(member, { maxHoursPerWeek: 40 });

    const answer = await tryEdit(member, { maxHoursPerWeek: 20, version: member.version });

    expect(answer.body.code).toBe('changed_meanwhile');
  });

  it('refuses another company’s vehicle as their usual one', async () => {
    const vehicle = await addVehicle(await newAdmin(server));

    const answer = await tryEdit(admin, { usualVehicleId: vehicle.id });

    expect(answer.status).toBe(404);
  });
});

describe('the last admin', () => {
  it('cannot be demoted', async () => {
    expect(violationCodes(await tryEdit(admin, { role: 'fleet' }))).toEqual(['last_admin']);
  });

  it('cannot be deactivated', async () => {
    expect(violationCodes(await tryEdit(admin, { active: false }))).toEqual(['last_admin']);
  });

  it('is not relieved by an admin who has no account', async () => {
    await addMember(admin, { role: 'admin' });

    expect(violationCodes(await tryEdit(admin, { role: 'driver' }))).toEqual(['last_admin']);
  });

  it('is not relieved by an admin who is deactivated', async () => {
    await tryEdit(await newColleague(admin, { role: 'admin' }), { active: false });

    expect(violationCodes(await tryEdit(admin, { role: 'driver' }))).toEqual(['last_admin']);
  });

  it('may step down once another admin has joined', async () => {
    await newColleague(admin, { role: 'admin' });

    expect((await tryEdit(admin, { role: 'driver' })).body.role).toBe('driver');
  });
});

describe('a member’s own profile', () => {
  it('takes their phone number', async () => {
    const driver = await newColleague(admin);

    await driver.patch('/me', { phone: '(312) 555-0142' });

    expect((await driver.get('/me')).member.phone).toBe('(312) 555-0142');
  });

  it('does not take a role or a weekly limit', async () => {
    const driver = await newColleague(admin);

    const saved = await driver.patch('/me', { role: 'admin', maxHoursPerWeek: 90 });

    expect(saved).toMatchObject({ role: 'driver', maxHoursPerWeek: 60 });
  });
});
