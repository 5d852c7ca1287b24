import { type Page, wholeList } from '@dutylane/domain/api/page';
import { DAY_MS } from '@dutylane/domain/calendar/dates';
import { type Invite, INVITE_LIFE_DAYS, type NewInvite } from '@dutylane/domain/team/invite';
import { Injectable } from '@nestjs/common';
import { desc, eq } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { found, only } from '../database/rows';
import { inCompany, type Write } from '../database/scope';
import { invites } from '../database/tables/team';
import type { Caller } from '../http/access';
import { conflict, invalidField } from '../http/refusal';
import { expiryAfter, newTypedCode } from '../sign-in/secrets';
import { revokeUnusedInvites } from './invite-changes';
import { loadMember } from './member-queries';

/** A member has at most one open personal invite, and only while they have no account. */
async function makeWayForPersonalInvite(write: Write, uid: string): Promise<void> {
  const member = await loadMember(write, uid);
  if (member.accountId)
    throw invalidField('has_account', 'memberUid', `${member.displayName} has already joined.`);
  if (!member.active)
    throw invalidField('driver_inactive', 'memberUid', `${member.displayName} is deactivated.`);
  await revokeUnusedInvites(write, 'memberUid', uid);
}

@Injectable()
export class InvitesService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller): Promise<Page<Invite>> {
    const view = this.data.view(caller);
    return wholeList(
      await view.db
        .select()
        .from(invites)
        .where(inCompany(view, invites))
        .orderBy(desc(invites.expiresAt)),
    );
  }

  create(caller: Caller, invite: NewInvite): Promise<Invite> {
    return this.data.write(caller, async (write) => {
      if (invite.memberUid) await makeWayForPersonalInvite(write, invite.memberUid);
      const row = {
        ...invite,
        companyId: write.company.id,
        code: newTypedCode(),
        createdBy: write.member.uid,
        expiresAt: expiryAfter(write.now, INVITE_LIFE_DAYS * DAY_MS),
      };
      return only(await write.db.insert(invites).values(row).returning());
    });
  }

  revoke(caller: Caller, id: string): Promise<Invite> {
    return this.data.write(caller, async (write) => {
      const isThisInvite = inCompany(write, invites, eq(invites.id, id));
      const invite = found(await write.db.select().from(invites).where(isThisInvite), 'invite');
      if (invite.usedBy)
        throw conflict('invite_used', 'Someone has already joined with this invite.');
      return only(
        await write.db.update(invites).set({ revoked: true }).where(isThisInvite).returning(),
      );
    });
  }
}
