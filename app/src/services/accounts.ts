import type {
  AccountDeletion,
  Identity,
  PasswordChange,
  ResetCode,
} from '@dutylane/domain/accounts/account';
import type {
  Company,
  CompanyDeletion,
  CompanyEdit,
  NewCompany,
} from '@dutylane/domain/team/company';
import type { Join } from '@dutylane/domain/team/invite';
import type { Member, ProfileEdit } from '@dutylane/domain/team/member';
import type { Change, Command } from './change';
import { latestOf, type Read } from './read';

export const identity: Read<Identity> = {
  path: '/me',
  overlay(saved, changes) {
    if (!saved?.member || !saved.company) return saved;
    const { uid, role } = saved.member;
    return {
      account: saved.account,
      // A new role closes every screen, so it waits until the server has granted it.
      member: { ...latestOf('member', uid, saved.member, changes), role },
      company: latestOf('company', saved.company.id, saved.company, changes),
    };
  },
};

export function editProfile(member: Member, edit: ProfileEdit): Change {
  const record = { subject: 'member' as const, id: member.uid, value: { ...member, ...edit } };
  return { label: 'Changes to your profile', method: 'PATCH', path: '/me', body: edit, record };
}

export function editCompany(company: Company, edit: CompanyEdit): Change {
  const record = { subject: 'company' as const, id: company.id, value: { ...company, ...edit } };
  return { label: 'Company settings', method: 'PATCH', path: '/company', body: edit, record };
}

export function createCompany(body: NewCompany): Command<Company> {
  return { method: 'POST', path: '/company', body };
}

export function joinCompany(body: Join): Command<Member> {
  return { method: 'POST', path: '/company/join', body };
}

export const leaveCompany: Command<unknown> = { method: 'POST', path: '/company/leave' };

export function deleteCompany(body: CompanyDeletion): Command<unknown> {
  return { method: 'POST', path: '/company/delete', body, slow: true };
}

export function changePassword(body: PasswordChange): Command<unknown> {
  return { method: 'POST', path: '/me/password', body };
}

export function deleteAccount(body: AccountDeletion): Command<unknown> {
  return { method: 'POST', path: '/me/delete', body };
}

export function issueResetCode(uid: string): Command<ResetCode> {
  return { method: 'POST', path: `/members/${uid}/reset-code` };
}
