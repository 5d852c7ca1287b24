import type { PasswordChange, PasswordReset } from '@dutylane/domain/accounts/account';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database, inTransaction, type Queries } from '../database/database';
import { only } from '../database/rows';
import { accounts, resetCodes, sessions, signInCodes } from '../database/tables/accounts';
import type { SignedIn } from '../http/access';
import { invalidField } from '../http/refusal';
import { CredentialsService, holdPassword, type ProvenAccount } from './credentials.service';
import { hashNewPassword } from './password-hashing';
import { digestOf } from './secrets';
import { forgetAttempts, Throttle } from './throttle';

/**
 * Saves the password and ends every other way into the account. It goes in the order of a sign-in
 * (password, code, session), so one that is under way is caught at whichever step it has reached.
 */
async function replacePassword(
  tx: Queries,
  change: { accountId: string; passwordHash: string; keepSessionId?: string },
): Promise<ProvenAccount> {
  const { accountId, passwordHash, keepSessionId } = change;
  const account = only(
    await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId)).returning(),
  );
  const isAnotherSession = keepSessionId ? ne(sessions.id, keepSessionId) : undefined;
  await tx.delete(signInCodes).where(eq(signInCodes.accountId, accountId));
  await tx.delete(sessions).where(and(eq(sessions.accountId, accountId), isAnotherSession));
  await tx.delete(resetCodes).where(eq(resetCodes.accountId, accountId));
  await forgetAttempts(tx, 'password', account.email);
  return account;
}

@Injectable()
export class PasswordsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly credentials: CredentialsService,
    private readonly throttle: Throttle,
  ) {}

  async change(
    { account, sessionId }: SignedIn,
    { password, newPassword }: PasswordChange,
  ): Promise<void> {
    const proven = await this.credentials.verify(
      { email: account.email, password },
      'That is not your current password.',
    );
    const passwordHash = await hashNewPassword(newPassword, 'newPassword');
    await inTransaction(this.db, async (tx) => {
      await holdPassword(tx, proven);
      await replacePassword(tx, { accountId: account.id, passwordHash, keepSessionId: sessionId });
    });
  }

  async reset({ email, code, newPassword }: PasswordReset): Promise<ProvenAccount> {
    const passwordHash = await hashNewPassword(newPassword, 'newPassword');
    return this.throttle.guess('reset', email, () =>
      inTransaction(this.db, async (tx) => {
        const accountId = await this.useResetCode(tx, email, code);
        return replacePassword(tx, { accountId, passwordHash });
      }),
    );
  }

  private async useResetCode(tx: Queries, email: string, code: string): Promise<string> {
    const owner = tx.select({ id: accounts.id }).from(accounts).where(eq(accounts.email, email));
    const [used] = await tx
      .delete(resetCodes)
      .where(
        and(
          inArray(resetCodes.accountId, owner),
          eq(resetCodes.codeHash, digestOf(code)),
          gt(resetCodes.expiresAt, this.clock.now().toISOString()),
        ),
      )
      .returning();
    if (!used)
      throw invalidField(
        'wrong_code',
        'code',
        'That code is wrong or has expired. Ask for a new one.',
      );
    return used.accountId;
  }
}
