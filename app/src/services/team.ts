import type { Invite, NewInvite } from '@dutylane/domain/team/invite';
import {
  type Colleague,
  DEFAULT_MAX_HOURS_PER_WEEK,
  type Member,
  type MemberEdit,
  type MemberName,
  type NewMember,
} from '@dutylane/domain/team/member';
import { type Change, changesOf, type Command, type Origin } from './change';
import { listRead } from './read';

const memberChanges = changesOf<Member>('member', '/members');

export const members = listRead<Colleague>('/members', { subject: 'member' });
export const names = listRead<MemberName>('/members/names', { subject: 'member' });
export const invites = listRead<Invite>('/invites', { subject: 'invite' });

export function addMember(input: NewMember, { id, company }: Origin): Change {
  const member: Member = {
    uid: id,
    companyId: company.id,
    accountId: null,
    active: true,
    phone: '',
    maxHoursPerWeek: DEFAULT_MAX_HOURS_PER_WEEK,
    workdays: null,
    unavailableWeekdays: [],
    usualVehicleId: null,
    pushEnabled: true,
    version: 1,
    ...input,
  };
  return memberChanges.add(`New member: ${member.displayName}`, member, { ...input, id });
}

export function editMember(member: Member, edit: MemberEdit): Change {
  return memberChanges.edit(`Changes to ${member.displayName}`, { ...member, ...edit }, edit);
}

/** The server makes the code, so this needs a connection. */
export function createInvite(body: NewInvite): Command<Invite> {
  return {
    method: 'POST',
    path: '/invites',
    body,
    recordIn: (value) => ({ subject: 'invite', id: value.id, value }),
  };
}

export function revokeInvite(invite: Invite): Change {
  return changesOf<Invite>('invite', '/invites').act(
    `Revoking invite ${invite.code}`,
    { ...invite, revoked: true },
    'revoke',
  );
}
