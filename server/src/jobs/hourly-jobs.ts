import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Clock } from '../clock';
import { CompanyData } from '../database/company-data';
import { Database } from '../database/database';
import type { LockedScope } from '../database/scope';
import { companies } from '../database/tables/companies';
import { sendReminders } from '../fleet/send-reminders';
import { topUpSchedule } from '../generation/top-up';
import { Log, loggable } from '../log';
import { clearExpired } from './clear-expired';

/**
 * Runs at start and then every hour, so each timezone gets its daily work soon after midnight.
 * A job records what it did under the company's lock, so with many servers the work is done once.
 */
@Injectable()
export class HourlyJobs implements OnApplicationBootstrap, OnModuleDestroy {
  private latestRun = Promise.resolve();
  private stopping = false;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly data: CompanyData,
    private readonly log: Log,
  ) {}

  onApplicationBootstrap(): void {
    void this.run();
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping = true;
    await this.latestRun;
  }

  @Cron(CronExpression.EVERY_HOUR)
  run(): Promise<void> {
    this.latestRun = this.latestRun.then(() => this.logFailure(() => this.runEachJob()));
    return this.latestRun;
  }

  private async runEachJob(): Promise<void> {
    await this.forEachCompany(sendReminders);
    await this.forEachCompany(topUpSchedule);
    await clearExpired(this.db, this.clock.now());
  }

  /** One company's failure doesn't hold up the others. */
  private async forEachCompany(job: (scope: LockedScope) => Promise<void>): Promise<void> {
    for (const { id } of await this.db.select({ id: companies.id }).from(companies)) {
      if (this.stopping) return;
      await this.logFailure(() => this.data.locked(id, job));
    }
  }

  private async logFailure(work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      this.log.error(loggable(error), 'job failed');
    }
  }
}
