import type { ResetCode } from '@dutylane/domain/accounts/account';
import { HOUR_MS } from '@dutylane/domain/calendar/dates';
import { eq, inArray } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { inCompany, type Scope } from '../database/scope';
import { resetCodes } from '../database/tables/accounts';
import { members } from '../database/tables/team';
import { digestOf, expiryAfter, newTypedCode } from '../sign-in/secrets';
import { forgetAttempts } from '../sign-in/throttle';

/** A new code replaces the account's earlier one, and comes with a fresh set of tries. */
export async function issueResetCode(
  db: Queries,
  account: { id: string; email: string },
  now: Date,
): Promise<ResetCode> {
  const code = newTypedCode();
  const stored = { codeHash: digestOf(code), expiresAt: expiryAfter(now, HOUR_MS) };
  await db
    .insert(resetCodes)
    .values({ accountId: account.id, ...stored })
    .onConflictDoUpdate({ target: resetCodes.accountId, set: stored });
  await forgetAttempts(db, 'reset', account.email);
  return { code, email: account.email, expiresAt: stored.expiresAt };
}

/** For when the admin who made the code no longer has a say over the account. */
export async function withdrawResetCode(db: Queries, accountId: string | null): Promise<void> {
  if (accountId) await db.delete(resetCodes).where(eq(resetCodes.accountId, accountId));
}

/** For when an admin goes, since any of these codes may be in their hands. */
export async function withdrawCompanyResetCodes(scope: Scope): Promise<void> {
  const accountIds = scope.db
    .select({ id: members.accountId })
    .from(members)
    .where(inCompany(scope, members));
  await scope.db.delete(resetCodes).where(inArray(resetCodes.accountId, accountIds));
}
