import * as yup from 'yup';
import { typedCode } from '../accounts/typed-code';
import * as field from '../api/fields';
import { type Role, ROLES } from './permissions';

export const INVITE_LIFE_DAYS = 7;

export interface Invite {
  id: string;
  code: string;
  companyId: string;
  role: Role;
  /** Set on a personal invite, which links an account to a member who was added by name. */
  memberUid: string | null;
  createdBy: string;
  expiresAt: string;
  usedBy: string | null;
  revoked: boolean;
}

export type InviteStatus = 'open' | 'used' | 'revoked' | 'expired';

export function inviteStatus(invite: Invite, now: Date): InviteStatus {
  if (invite.usedBy) return 'used';
  if (invite.revoked) return 'revoked';
  return new Date(invite.expiresAt) > now ? 'open' : 'expired';
}

export const newInviteSchema = yup.object({
  id: field.id('Id'),
  role: field.choice('Role', ROLES).required(),
  memberUid: field.id('Member').nullable(),
});
export type NewInvite = yup.InferType<typeof newInviteSchema>;

export const joinSchema = yup.object({ code: typedCode('Invite code').required() });
export type Join = yup.InferType<typeof joinSchema>;
