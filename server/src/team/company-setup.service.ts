import type { Company, NewCompany } from '@dutylane/domain/team/company';
import { type Invite, inviteStatus } from '@dutylane/domain/team/invite';
import type { Member } from '@dutylane/domain/team/member';
import { STARTING_TYPES } from '@dutylane/domain/time-off/type';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Clock } from '../clock';
import { CompanyData } from '../database/company-data';
import { Database, inTransaction, type Queries } from '../database/database';
import { earlierAnswer, rememberAnswer } from '../database/idempotency';
import { only } from '../database/rows';
import { accounts } from '../database/tables/accounts';
import { companies } from '../database/tables/companies';
import { invites, members } from '../database/tables/team';
import { timeOffTypes } from '../database/tables/time-off';
import type { SignedIn } from '../http/access';
import { conflict, invalidField, type Refusal } from '../http/refusal';
import { Throttle } from '../sign-in/throttle';

/** Wrong, used, revoked and expired codes get the same answer, so a guess learns nothing. */
function badInvite(): Refusal {
  return invalidField(
    'invalid_invite',
    'code',
    'That code does not work. Check it, or ask your admin for a new one.',
  );
}

async function findInvite(db: Queries, code: string): Promise<Invite> {
  const [invite] = await db.select().from(invites).where(eq(invites.code, code));
  if (!invite) throw badInvite();
  return invite;
}

async function refuseIfMember(tx: Queries, { account }: SignedIn): Promise<void> {
  if ((await tx.$count(members, eq(members.accountId, account.id))) > 0) {
    throw conflict('already_member', 'You are already in a company. Leave it first.');
  }
}

/** Adds the member, or links the account to the one whom a personal invite names. */
async function acceptInvite(tx: Queries, invite: Invite, { account }: SignedIn): Promise<Member> {
  const link = { accountId: account.id, role: invite.role };
  const member = only(
    invite.memberUid
      ? await tx
          .update(members)
          .set({ ...link, version: sql`${members.version} + 1` })
          .where(eq(members.uid, invite.memberUid))
          .returning()
      : await tx
          .insert(members)
          .values({ ...link, companyId: invite.companyId, displayName: account.name })
          .returning(),
  );
  await tx.update(invites).set({ usedBy: member.uid }).where(eq(invites.id, invite.id));
  return member;
}

/** The two ways for an account to become a member. */
@Injectable()
export class CompanySetupService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly data: CompanyData,
    private readonly throttle: Throttle,
  ) {}

  create(signedIn: SignedIn, details: NewCompany): Promise<Company> {
    const { account } = signedIn;
    return inTransaction(this.db, async (tx) => {
      // There is no company to lock yet, so the account's row keeps a double tap apart.
      await tx
        .select({ id: accounts.id })
        .from(accounts)
        .where(eq(accounts.id, account.id))
        .for('no key update');
      const earlier = await earlierAnswer<Company>(tx, signedIn);
      if (earlier) return earlier;
      await refuseIfMember(tx, signedIn);

      const createdAt = this.clock.now().toISOString();
      const company = only(
        await tx
          .insert(companies)
          .values({ ...details, createdAt })
          .returning(),
      );
      const companyId = company.id;
      await tx
        .insert(members)
        .values({ companyId, accountId: account.id, displayName: account.name, role: 'admin' });
      await tx.insert(timeOffTypes).values(STARTING_TYPES.map((type) => ({ ...type, companyId })));
      await rememberAnswer(tx, signedIn, companyId, company);
      return company;
    });
  }

  join(signedIn: SignedIn, code: string): Promise<Member> {
    return this.throttle.guess('invite', signedIn.account.id, async () => {
      const { companyId } = await findInvite(this.db, code);
      return this.data.locked(companyId, async ({ db: tx, now }) => {
        const earlier = await earlierAnswer<Member>(tx, signedIn);
        if (earlier) return earlier;

        const invite = await findInvite(tx, code);
        if (inviteStatus(invite, now) !== 'open') throw badInvite();
        await refuseIfMember(tx, signedIn);

        const member = await acceptInvite(tx, invite, signedIn);
        await rememberAnswer(tx, signedIn, companyId, member);
        return member;
      });
    });
  }
}
