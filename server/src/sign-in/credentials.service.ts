import type { Account, Credentials, NewAccount } from '@dutylane/domain/accounts/account';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { accounts } from '../database/tables/accounts';
import { invalidField } from '../http/refusal';
import { hashNewPassword, matchesPassword } from './password-hashing';
import { Throttle } from './throttle';

@Injectable()
export class CredentialsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly throttle: Throttle,
  ) {}

  async createAccount({ name, email, password }: NewAccount, address: string): Promise<Account> {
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
    return { id: created.id, name, email };
  }

  verify(
    { email, password }: Credentials,
    refusal = 'The email or the password is wrong.',
  ): Promise<Account> {
    return this.throttle.guess('password', email, async () => {
      const [account] = await this.db.select().from(accounts).where(eq(accounts.email, email));
      const matches = await matchesPassword(account?.passwordHash, password);
      if (!account || !matches) throw invalidField('wrong_password', 'password', refusal);
      return { id: account.id, name: account.name, email };
    });
  }
}
