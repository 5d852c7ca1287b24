import { type Page, wholeList } from '@dutylane/domain/api/page';
import type {
  Colleague,
  Member,
  MemberEdit,
  MemberName,
  NewMember,
  ProfileEdit,
} from '@dutylane/domain/team/member';
import { can } from '@dutylane/domain/team/permissions';
import { compareNames } from '@dutylane/domain/text/compare-names';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { withdrawCompanyResetCodes, withdrawResetCode } from '../accounts/reset-codes';
import { CompanyData } from '../database/company-data';
import { nextVersion, only } from '../database/rows';
import { inCompany, type Write } from '../database/scope';
import { alerts } from '../database/tables/alerts';
import { members } from '../database/tables/team';
import { loadVehicle } from '../fleet/vehicle-queries';
import type { Caller } from '../http/access';
import { refuseIfLastAdmin, releaseMember } from './deactivation';
import { matchInviteToRole, revokeUnusedInvites } from './invite-changes';
import { loadMember } from './member-queries';

const NAME_COLUMNS = { uid: members.uid, displayName: members.displayName, active: members.active };
const COLLEAGUE_COLUMNS = {
  ...NAME_COLUMNS,
  companyId: members.companyId,
  role: members.role,
  phone: members.phone,
};

function listByName<Person extends MemberName>(people: Person[]): Page<Person> {
  return wholeList(people.sort((a, b) => compareNames(a.displayName, b.displayName)));
}

async function saveMember(
  write: Write,
  member: Member,
  edit: MemberEdit & ProfileEdit,
): Promise<Member> {
  const version = nextVersion(member, edit.version);
  return only(
    await write.db
      .update(members)
      .set({ ...edit, version })
      .where(eq(members.uid, member.uid))
      .returning(),
  );
}

/** Keeps codes that were handed out under the old role from giving more than the new one allows. */
async function followRoleChange(write: Write, member: Member): Promise<void> {
  await withdrawResetCode(write.db, member.accountId);
  await matchInviteToRole(write, member);
  await revokeUnusedInvites(write, 'createdBy', member.uid);
}

/** Their reset codes would let them back in, and their alerts tell of colleagues' time off. */
async function followDemotion(write: Write, { uid }: Member): Promise<void> {
  await withdrawCompanyResetCodes(write);
  await write.db.delete(alerts).where(inCompany(write, alerts, eq(alerts.memberUid, uid)));
}

@Injectable()
export class MembersService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller): Promise<Page<Colleague>> {
    const view = this.data.view(caller);
    const query = can(caller.member, 'team.manage')
      ? view.db.select().from(members)
      : view.db.select(COLLEAGUE_COLUMNS).from(members);
    return listByName<Colleague>(await query.where(inCompany(view, members)));
  }

  async listNames(caller: Caller): Promise<Page<MemberName>> {
    const view = this.data.view(caller);
    return listByName(
      await view.db.select(NAME_COLUMNS).from(members).where(inCompany(view, members)),
    );
  }

  add(caller: Caller, { id, ...details }: NewMember): Promise<Member> {
    return this.data.write(caller, async (write) => {
      if (details.usualVehicleId) await loadVehicle(write, details.usualVehicleId);
      return only(
        await write.db
          .insert(members)
          .values({ ...details, uid: id, companyId: write.company.id })
          .returning(),
      );
    });
  }

  edit(caller: Caller, uid: string, edit: MemberEdit): Promise<Member> {
    return this.data.write(caller, async (write) => {
      const member = await loadMember(write, uid);
      if (edit.usualVehicleId) await loadVehicle(write, edit.usualVehicleId);

      const changesRole = edit.role !== undefined && edit.role !== member.role;
      const deactivates = member.active && edit.active === false;
      if (changesRole || deactivates)
        await refuseIfLastAdmin(write, member, changesRole ? 'role' : 'active');

      const saved = await saveMember(write, member, edit);
      if (changesRole) await followRoleChange(write, saved);
      if (changesRole && member.role === 'admin') await followDemotion(write, saved);
      if (deactivates) await releaseMember(write, saved);
      return saved;
    });
  }

  editProfile(caller: Caller, edit: ProfileEdit): Promise<Member> {
    return this.data.write(caller, (write) => saveMember(write, write.member, edit));
  }
}
