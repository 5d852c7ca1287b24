import type { ResetCode } from '@dutylane/domain/accounts/account';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { only } from '../database/rows';
import { accounts } from '../database/tables/accounts';
import type { Caller } from '../http/access';
import { invalidField } from '../http/refusal';
import { loadMember } from '../team/member-queries';
import { issueResetCode } from './reset-codes';

@Injectable()
export class ResetCodesService {
  constructor(private readonly data: CompanyData) {}

  issueFor(caller: Caller, uid: string): Promise<ResetCode> {
    // An answer kept for replay would leave the code readable in the database.
    return this.data.write({ ...caller, idempotency: null }, async (write) => {
      const { accountId, role } = await loadMember(write, uid);
      if (!accountId)
        throw invalidField('no_account', null, 'This member has no account yet. Invite them.');
      if (role === 'admin') {
        throw invalidField(
          'admin_reset',
          null,
          'An admin gets a reset code from whoever runs the server.',
        );
      }
      const account = only(
        await write.db.select().from(accounts).where(eq(accounts.id, accountId)),
      );
      return issueResetCode(write.db, account, write.now);
    });
  }
}
