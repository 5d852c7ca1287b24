import type { Member } from '@dutylane/domain/team/member';
import { eq, isNull } from 'drizzle-orm';
import { inCompany, type LockedScope } from '../database/scope';
import { invites } from '../database/tables/team';

const isUnused = isNull(invites.usedBy);

/** Revokes the invites that a member made, or those that were made for them. */
export async function revokeUnusedInvites(
  scope: LockedScope,
  relation: 'createdBy' | 'memberUid',
  uid: string,
): Promise<void> {
  await scope.db
    .update(invites)
    .set({ revoked: true })
    .where(inCompany(scope, invites, eq(invites[relation], uid), isUnused));
}

/** Joining gives the invite's role, so a personal invite must follow a change of the member's. */
export async function matchInviteToRole(scope: LockedScope, { uid, role }: Member): Promise<void> {
  await scope.db
    .update(invites)
    .set({ role })
    .where(inCompany(scope, invites, eq(invites.memberUid, uid), isUnused));
}
