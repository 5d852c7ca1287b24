import type { Account, PasswordChange, PasswordReset } from '@dutylane/domain/accounts/account';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database, inTransaction, type Queries } from '../database/database';
import { only } from '../database/rows';
import { accounts, resetCodes, sessions, signInCodes } from '../database/tables/accounts';
import type { SignedIn } from '../http/access';
import { invalidField } from '../http/refusal';
import { CredentialsService } from './credentials.service';
import { hashNewPassword } from './password-hashing';
import { digestOf } from './secrets';
import { Throttle } from './throttle';

/** Saves the password and ends every other way into the account. */
async function replacePassword(
  tx: Queries,
  change: { accountId: string; passwordHash: string; keepSessionId?: string },
): Promise<Account> {
  const { accountId, passwordHash, keepSessionId } = change;
  const isAnotherSession = keepSessionId ? ne(sessions.id, keepSessionId) : undefined;
  await tx.delete(sessions).where(and(eq(sessions.accountId, accountId), isAnotherSession));
  await tx.delete(signInCodes).where(eq(signInCodes.accountId, accountId));
  await tx.delete(resetCodes).where(eq(resetCodes.accountId, accountId));
  return only(
    await tx
      .update(accounts)
      .set({ passwordHash })
      .where(eq(accounts.id, accountId))
      .returning({ id: accounts.id, name: accounts.name, email: accounts.email }),
  );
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
    await this.credentials.verify(
      { email: account.email, password },
      'That is not your current password.',
    );
    const passwordHash = await hashNewPassword(newPassword, 'newPassword');
    await inTransaction(this.db, (tx) =>
      replacePassword(tx, { accountId: account.id, passwordHash, keepSessionId: sessionId }),
    );
  }

  async reset({ email, code, newPassword }: PasswordReset): Promise<Account> {
    const passwordHash = await hashNewPassword(newPassword, 'newPassword');
    const account = await this.throttle.guess('reset', email, () =>
      inTransaction(this.db, async (tx) => {
        const accountId = await this.useResetCode(tx, email, code);
        return replacePassword(tx, { accountId, passwordHash });
      }),
    );
    await this.throttle.forget('password', email);
    return account;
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
