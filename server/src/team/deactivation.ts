import type { Member } from '@dutylane/domain/team/member';
import { arrayContains, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { withdrawCompanyResetCodes } from '../accounts/reset-codes';
import { inCompany, type LockedScope, type Scope } from '../database/scope';
import { rules, shifts } from '../database/tables/schedule';
import { members } from '../database/tables/team';
import { requests } from '../database/tables/time-off';
import { invalidField } from '../http/refusal';
import { cancelShifts } from '../schedule/shift-changes';
import { loadFutureShifts } from '../schedule/shift-queries';
import { revokeUnusedInvites } from './invite-changes';

/** A company always keeps one active admin who can sign in. */
export async function refuseIfLastAdmin(
  scope: Scope,
  member: Member,
  field: string | null,
): Promise<void> {
  if (member.role !== 'admin') return;
  const otherAdmins = await scope.db.$count(
    members,
    inCompany(
      scope,
      members,
      ne(members.uid, member.uid),
      eq(members.role, 'admin'),
      eq(members.active, true),
      isNotNull(members.accountId),
    ),
  );
  if (otherAdmins === 0) {
    throw invalidField(
      'last_admin',
      field,
      'A company needs an admin. Make someone else an admin first, or delete the company in Company settings.',
    );
  }
}

/** Frees all that lay ahead of a member who is deactivated or leaves. Their history stays. */
export async function releaseMember(scope: LockedScope, { uid, role }: Member): Promise<void> {
  await cancelShifts(
    scope,
    await loadFutureShifts(scope, eq(shifts.driverUid, uid)),
    'deactivation',
  );

  await scope.db
    .update(requests)
    .set({ status: 'cancelled' })
    .where(inCompany(scope, requests, eq(requests.driverUid, uid), eq(requests.status, 'pending')));

  await scope.db
    .update(rules)
    .set({
      driverUids: sql`array_remove(${rules.driverUids}, ${uid}::uuid)`,
      version: sql`${rules.version} + 1`,
    })
    .where(inCompany(scope, rules, arrayContains(rules.driverUids, [uid])));

  await revokeUnusedInvites(scope, 'memberUid', uid);
  await revokeUnusedInvites(scope, 'createdBy', uid);
  if (role === 'admin') await withdrawCompanyResetCodes(scope);
}
