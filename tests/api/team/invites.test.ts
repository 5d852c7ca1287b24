import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAccount, newAdmin, newColleague } from '../../support/people';
import { addMember, itemsOf, violationCodes } from '../../support/records';

const server = await serverForThisFile();

const SEVEN_DAYS_LATER = '2027-06-08T15:00:00.000Z';

let admin;
beforeEach(async () => {
  admin = await newAdmin(server);
});

const addInvite = (fields) => admin.post('/invites', { role: 'driver', ...fields });

async function joinWith(code) {
  const newcomer = await newAccount(server, 'Sam Lee');
  return newcomer.send('POST', '/company/join', { code });
}

describe('an invite', () => {
  it.each(['driver', 'fleet', 'admin'])('brings someone into the team as %s', async (role) => {
    const { code } = await addInvite({ role });

    await joinWith(code);

    expect(await itemsOf(admin, '/members')).toMatchObject([
      { uid: admin.uid },
      { displayName: 'Sam Lee', role },
    ]);
  });

  it('shows who used it', async () => {
    const { code } = await addInvite();

    const { body: member } = await joinWith(code);

    expect(await itemsOf(admin, '/invites')).toMatchObject([{ usedBy: member.uid }]);
  });

  it('has a code of 8 characters, with none that look alike', async () => {
    const { code } = await addInvite();

    expect(code).toMatch(/^[^0O1IL2Z5S8B]{8}$/);
  });

  it('may be typed in lower case, with spaces', async () => {
    const { code } = await addInvite();

    const answer = await joinWith(` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase());

    expect(answer.status).toBe(201);
  });

  it('works until the end of its seventh day', async () => {
    const { code } = await addInvite();
    server.clock.set('2027-06-08T14:59:59.000Z');

    const answer = await joinWith(code);

    expect(answer.status).toBe(201);
  });

  it.each([
    ['used', (invite) => joinWith(invite.code)],
    ['revoked', (invite) => admin.post(`/invites/${invite.id}/revoke`)],
    ['expired', () => server.clock.set(SEVEN_DAYS_LATER)],
  ])('gets the same answer as a wrong code once it is %s', async (_state, spoil) => {
    const invite = await addInvite();
    await spoil(invite);

    const answer = await joinWith(invite.code);

    expect(violationCodes(answer)).toEqual(['invalid_invite']);
    expect(answer.body).toEqual((await joinWith('AAAAAAAA')).body);
  });

  it('cannot be revoked once it is used', async () => {
    const invite = await addInvite();
    await joinWith(invite.code);

    const answer = await admin.send('POST', `/invites/${invite.id}/revoke`);

    expect(answer.body.code).toBe('invite_used');
  });

  it('is not used up by someone who is already in a company', async () => {
    const { code } = await addInvite();
    const outsider = await newAdmin(server);

    const answer = await outsider.send('POST', '/company/join', { code });

    expect(answer.body.code).toBe('already_member');
    expect(await itemsOf(admin, '/invites')).toMatchObject([{ usedBy: null }]);
  });

  it.each(['driver', 'fleet', 'admin'])(
    'for the %s role stops working when its maker is no longer an admin',
    async (role) => {
      const maker = await newColleague(admin, { role: 'admin' });
      const { code } = await maker.post('/invites', { role });

      await admin.patch(`/members/${maker.uid}`, { role: 'driver' });

      expect(violationCodes(await joinWith(code))).toEqual(['invalid_invite']);
    },
  );

  it('stops working when its maker is deactivated', async () => {
    const maker = await newColleague(admin, { role: 'admin' });
    const { code } = await maker.post('/invites', { role: 'driver' });

    await admin.patch(`/members/${maker.uid}`, { active: false });

    expect(violationCodes(await joinWith(code))).toEqual(['invalid_invite']);
  });
});

describe('a personal invite', () => {
  it('links an account to the member who was added by name', async () => {
    const { uid } = await addMember(admin, { displayName: 'Ben Okafor' });
    const { code } = await addInvite({ memberUid: uid });

    const { body: member } = await joinWith(code);

    expect(member).toMatchObject({ uid, displayName: 'Ben Okafor', accountId: expect.any(String) });
  });

  it('replaces the earlier one for that member', async () => {
    const { uid } = await addMember(admin);
    const earlier = await addInvite({ memberUid: uid });

    await addInvite({ memberUid: uid });

    expect(violationCodes(await joinWith(earlier.code))).toEqual(['invalid_invite']);
  });

  it('follows a later change of the member’s role', async () => {
    const { uid } = await addMember(admin, { role: 'admin' });
    const { code } = await addInvite({ role: 'admin', memberUid: uid });

    await admin.patch(`/members/${uid}`, { role: 'driver' });

    expect((await joinWith(code)).body.role).toBe('driver');
  });

  it('stops working when its member is deactivated', async () => {
    const { uid } = await addMember(admin);
    const { code } = await addInvite({ memberUid: uid });

    await admin.patch(`/members/${uid}`, { active: false });

    expect(violationCodes(await joinWith(code))).toEqual(['invalid_invite']);
  });

  it('is refused for a member who has an account', async () => {
    const answer = await admin.send('POST', '/invites', { role: 'admin', memberUid: admin.uid });

    expect(violationCodes(answer)).toEqual(['has_account']);
  });

  it('is refused for a deactivated member', async () => {
    const { uid } = await addMember(admin);
    await admin.patch(`/members/${uid}`, { active: false });

    const answer = await admin.send('POST', '/invites', { role: 'driver', memberUid: uid });

    expect(violationCodes(answer)).toEqual(['driver_inactive']);
  });
});
