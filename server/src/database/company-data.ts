import { Turns } from '@dutylane/domain/async/turns';
import { localDate } from '@dutylane/domain/calendar/zone';
import type { Company } from '@dutylane/domain/team/company';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { type NewAlert, saveAlerts } from '../alerts/new-alert';
import { Pusher } from '../alerts/pusher';
import { Clock } from '../clock';
import { admit, type Caller } from '../http/access';
import { Database, inTransaction, type Queries } from './database';
import { earlierAnswer, rememberAnswer } from './idempotency';
import { found } from './rows';
import { inCompany, type LockedScope, type Scope, type View, type Write } from './scope';
import { companies } from './tables/companies';
import { members } from './tables/team';

/** The one way in to a company's data. */
@Injectable()
export class CompanyData implements OnApplicationShutdown {
  /**
   * The database's lock is what keeps writes apart. Queuing here first only keeps a busy company's
   * waiting writes from holding every connection of the pool.
   */
  private readonly turns = new Turns();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly pusher: Pusher,
  ) {}

  view({ company, member }: Pick<Caller, 'company' | 'member'>): View {
    return { ...this.scopeOf(this.db, company), member };
  }

  /** Does a member's change exactly once, however often its idempotency key is replayed. */
  write<Answer extends object>(
    caller: Caller,
    work: (write: Write) => Promise<Answer>,
  ): Promise<Answer> {
    return this.locked(caller.company.id, async (scope) => {
      // The caller may have lost their role while they waited for the lock.
      const [current = null] = await scope.db
        .select()
        .from(members)
        .where(inCompany(scope, members, eq(members.accountId, caller.account.id)));
      const member = admit(current, caller.permission);

      const earlier = await earlierAnswer<Answer>(scope.db, caller);
      if (earlier) return earlier;

      const answer = await work({ ...scope, member });
      await rememberAnswer(scope.db, caller, scope.company.id, answer);
      return answer;
    });
  }

  /** Runs work in a transaction that holds the company's row, so nothing it reads can change under it. */
  async locked<Result>(
    companyId: string,
    work: (scope: LockedScope) => Promise<Result>,
  ): Promise<Result> {
    const { result, pushes } = await this.turns.take(companyId, () =>
      inTransaction(this.db, async (tx) => {
        const rows = await tx
          .select()
          .from(companies)
          .where(eq(companies.id, companyId))
          .for('no key update');
        const scope = this.scopeOf(tx, found(rows, 'company'));
        const alerts: NewAlert[] = [];
        const result = await work({ ...scope, alert: (alert) => alerts.push(alert) });
        return { result, pushes: await saveAlerts(scope, alerts) };
      }),
    );
    this.pusher.sendInBackground(pushes);
    return result;
  }

  /** Runs after the last answer and before the pool ends, which the last writes' pushes still need. */
  async onApplicationShutdown(): Promise<void> {
    await this.pusher.untilAllSent();
  }

  private scopeOf(db: Queries, company: Company): Scope {
    const now = this.clock.now();
    return { db, company, now, today: localDate(now, company.timezone) };
  }
}
