import type { Member } from '@dutylane/domain/team/member';
import { can, type Permission } from '@dutylane/domain/team/permissions';
import { eq } from 'drizzle-orm';
import { found } from '../database/rows';
import { inCompany, type Scope, type View } from '../database/scope';
import { members } from '../database/tables/team';
import { notAllowed } from '../http/refusal';

export async function loadMember(scope: Scope, uid: string): Promise<Member> {
  return found(
    await scope.db
      .select()
      .from(members)
      .where(inCompany(scope, members, eq(members.uid, uid))),
    'member',
  );
}

/** Whom a request is about: the caller, or anyone they name if they have the permission. */
export async function loadSubject(
  view: View,
  uid: string | undefined,
  permission: Permission,
): Promise<Member> {
  if (uid === undefined || uid === view.member.uid) return view.member;
  if (!can(view.member, permission))
    throw notAllowed('Only an admin can do this for someone else.');
  return loadMember(view, uid);
}
