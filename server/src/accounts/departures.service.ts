import type { Account } from '@dutylane/domain/accounts/account';
import type { Member } from '@dutylane/domain/team/member';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { membersWith } from '../alerts/new-alert';
import { CompanyData } from '../database/company-data';
import { Database, LONG_STATEMENT_TIMEOUT_MS, type Queries } from '../database/database';
import { nextVersion } from '../database/rows';
import { inCompany, type LockedScope } from '../database/scope';
import { accounts } from '../database/tables/accounts';
import { alerts } from '../database/tables/alerts';
import { companies } from '../database/tables/companies';
import { idempotencyKeys } from '../database/tables/idempotency';
import { members } from '../database/tables/team';
import { admit, noCompany } from '../http/access';
import { invalidField } from '../http/refusal';
import { refuseIfLastAdmin, releaseMember } from '../team/deactivation';
import { withdrawCompanyResetCodes, withdrawResetCode } from './reset-codes';

/** Phones turn a typed apostrophe into a curly one. */
function asTyped(name: string): string {
  return name.toLowerCase().replace(/[‘’]/g, "'");
}

async function memberOf(db: Queries, account: Account): Promise<Member | undefined> {
  const [member] = await db.select().from(members).where(eq(members.accountId, account.id));
  return member;
}

/** Answers kept for replay: their own go, and an admin's edits of them lose the phone number. */
async function forgetStoredAnswers(
  scope: LockedScope,
  member: Member,
  account: Account,
): Promise<void> {
  const { accountId, answer } = idempotencyKeys;
  await scope.db.delete(idempotencyKeys).where(eq(accountId, account.id));
  await scope.db
    .update(idempotencyKeys)
    .set({ answer: sql`${answer}::jsonb || '{"phone": ""}'` })
    .where(inCompany(scope, idempotencyKeys, sql`${answer} ->> 'uid' = ${member.uid}`));
}

async function tellAdmins(scope: LockedScope, leaver: Member): Promise<void> {
  scope.alert({
    to: await membersWith(scope, 'team.manage'),
    title: `${leaver.displayName} left the company`,
    body: 'Their future shifts are cancelled. Check the coverage.',
    target: { type: 'day', id: scope.today },
  });
}

/** The member stays as the company's employment record, deactivated and with no account. */
async function detach(scope: LockedScope, member: Member, account: Account): Promise<void> {
  await refuseIfLastAdmin(scope, member, null);
  await releaseMember(scope, member);
  await withdrawResetCode(scope.db, account.id);
  await scope.db.delete(alerts).where(inCompany(scope, alerts, eq(alerts.memberUid, member.uid)));
  await forgetStoredAnswers(scope, member, account);
  await scope.db
    .update(members)
    .set({ accountId: null, active: false, phone: '', version: nextVersion(member) })
    .where(eq(members.uid, member.uid));
  if (member.active) await tellAdmins(scope, member);
}

/** Leaving and deleting. These start from an account, because a deactivated member may do them too. */
@Injectable()
export class DeparturesService {
  constructor(
    private readonly db: Database,
    private readonly data: CompanyData,
  ) {}

  leaveCompany(account: Account): Promise<void> {
    return this.asMember(account, (scope, member) => detach(scope, member, account));
  }

  async deleteAccount(account: Account): Promise<void> {
    const isThisAccount = eq(accounts.id, account.id);
    if (!(await memberOf(this.db, account))) {
      await this.db.delete(accounts).where(isThisAccount);
      return;
    }
    await this.asMember(account, async (scope, member) => {
      await detach(scope, member, account);
      await scope.db.delete(accounts).where(isThisAccount);
    });
  }

  deleteCompany(account: Account, typedName: string): Promise<void> {
    return this.asMember(account, async (scope, member) => {
      admit(member, 'company.manage');
      if (asTyped(typedName) !== asTyped(scope.company.name)) {
        throw invalidField('wrong_name', 'companyName', 'That is not the name of your company.');
      }
      await withdrawCompanyResetCodes(scope);
      // Years of records can take longer to delete than any other statement is allowed.
      await scope.db.execute(`set local statement_timeout = ${LONG_STATEMENT_TIMEOUT_MS}`);
      await scope.db.delete(companies).where(eq(companies.id, scope.company.id));
    });
  }

  private async asMember(
    account: Account,
    work: (scope: LockedScope, member: Member) => Promise<void>,
  ): Promise<void> {
    const beforeLock = await memberOf(this.db, account);
    if (!beforeLock) throw noCompany();
    await this.data.locked(beforeLock.companyId, async (scope) => {
      const member = await memberOf(scope.db, account);
      if (member?.companyId !== scope.company.id) throw noCompany();
      await work(scope, member);
    });
  }
}
