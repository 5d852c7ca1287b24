import { memberFile, type MemberValues } from '@dutylane/domain/spreadsheets/member-file';
import { type ImportedMember, planMembers } from '@dutylane/domain/spreadsheets/plan-members';
import type { Member } from '@dutylane/domain/team/member';
import { eq, isNull, sql } from 'drizzle-orm';
import { inBatches } from '../database/rows';
import { inCompany, isAnyOf, type Write } from '../database/scope';
import { invites, members } from '../database/tables/team';
import type { Importer } from './importer';

const CHANGES = {
  role: sql`excluded.role`,
  phone: sql`excluded.phone`,
  maxHoursPerWeek: sql`excluded.max_hours_per_week`,
  version: sql`excluded.version`,
};

/** A personal invite would otherwise give its member the old role back when they join. */
async function updateInviteRoles(write: Write, changed: Member[]): Promise<void> {
  const uids = changed.map((member) => member.uid);
  const isTheirs = [eq(invites.memberUid, members.uid), isAnyOf(members.uid, uids)];
  await write.db
    .update(invites)
    .set({ role: sql`${members.role}` })
    .from(members)
    .where(inCompany(write, invites, ...isTheirs, isNull(invites.usedBy)));
}

export const memberImporter: Importer<MemberValues, ImportedMember, Member> = {
  format: memberFile,

  async plan(scope, rows) {
    return planMembers(
      rows,
      await scope.db.select().from(members).where(inCompany(scope, members)),
    );
  },

  async save(write, { toAdd, toUpdate }) {
    const added = toAdd.map((member) => ({ ...member, companyId: write.company.id }));
    for (const batch of inBatches([...added, ...toUpdate])) {
      await write.db
        .insert(members)
        .values(batch)
        .onConflictDoUpdate({ target: members.uid, set: CHANGES });
    }
    await updateInviteRoles(write, toUpdate);
  },
};
