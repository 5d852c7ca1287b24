import type { Credentials, NewAccount } from '@dutylane/domain/accounts/account';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database, type Queries } from '../database/database';
import { accounts } from '../database/tables/accounts';
import { invalidField } from '../http/refusal';
import { hashNewPassword, matchesPassword } from './password-hashing';
import { Throttle } from './throttle';

/** An account as it was stored when someone proved that they know its password. */
export type ProvenAccount = typeof accounts.$inferSelect;

/**
 * Checking a password is slow, and it may have been replaced meanwhile. This refuses if so, and
 * otherwise keeps it from being replaced until the transaction ends.
 */
export async function holdPassword(
  tx: Queries,
  { id, passwordHash }: ProvenAccount,
): Promise<void> {
  const [unchanged] = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.id, id), eq(accounts.passwordHash, passwordHash)))
    .for('no key update');
  if (!unchanged)
    throw invalidField('wrong_password', 'password', 'The password has just changed.');
}

@Injectable()
export class CredentialsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly throttle: Throttle,
  ) {}

  async createAccount(
    { name, email, password }: NewAccount,
    address: string,
  ): Promise<ProvenAccount> {
    await this.throttle.count('signUp', address);
    const passwordHash = await hashNewPassword(password, 'password');
    const [created] = await this.db
      .insert(accounts)
      .values({ name, email, passwordHash, createdAt: this.clock.now().toISOString() })
      .onConflictDoNothing()
      .returning();
    if (!created)
      throw invalidField(
        'email_taken',
        'email',
        'This email already has an account. Sign in instead.',
      );
    return created;
  }

  verify(
    { email, password }: Credentials,
    refusal = 'The email or the password is wrong.',
  ): Promise<ProvenAccount> {
    return this.throttle.guess('password', email, async () => {
      const [account] = await this.db.select().from(accounts).where(eq(accounts.email, email));
      const matches = await matchesPassword(account?.passwordHash, password);
      if (!account || !matches) throw invalidField('wrong_password', 'password', refusal);
      return account;
    });
  }
}
