import { type DynamicModule, Module, type OnApplicationShutdown } from '@nestjs/common';
import { APP_FILTER, APP_GUARD } from '@nestjs/core';
import { AccountsModule } from './accounts/accounts.module';
import { AlertsModule } from './alerts/alerts.module';
import { PushGateway } from './alerts/push-gateway';
import { CalendarFeedModule } from './calendar-feed/calendar-feed.module';
import { Clock } from './clock';
import { CompanyData } from './database/company-data';
import { Database } from './database/database';
import { DispatchModule } from './dispatch/dispatch.module';
import { ExportsModule } from './exports/exports.module';
import { FleetModule } from './fleet/fleet.module';
import { AccessGuard } from './http/access.guard';
import { HealthController } from './http/health.controller';
import { ProblemFilter } from './http/problem.filter';
import { ImportsModule } from './imports/imports.module';
import { JobsModule } from './jobs/jobs.module';
import { Log } from './log';
import { SchedulingModule } from './schedule/scheduling.module';
import { Settings } from './settings';
import { SignInModule } from './sign-in/sign-in.module';
import { TeamModule } from './team/team.module';
import { TimeOffModule } from './time-off/time-off.module';

/** Everything that the server takes from outside. */
export interface ServerParts {
  settings: Settings;
  db: Database;
  clock: Clock;
  push: PushGateway;
  log: Log;
}

@Module({
  imports: [
    SignInModule,
    AccountsModule,
    TeamModule,
    SchedulingModule,
    TimeOffModule,
    FleetModule,
    DispatchModule,
    ImportsModule,
    ExportsModule,
    CalendarFeedModule,
    AlertsModule,
    JobsModule,
  ],
  controllers: [HealthController],
  providers: [
    CompanyData,
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_FILTER, useClass: ProblemFilter },
  ],
  exports: [CompanyData],
})
export class ServerModule implements OnApplicationShutdown {
  constructor(private readonly db: Database) {}

  static from(parts: ServerParts): DynamicModule {
    const providers = [
      { provide: Settings, useValue: parts.settings },
      { provide: Database, useValue: parts.db },
      { provide: Clock, useValue: parts.clock },
      { provide: PushGateway, useValue: parts.push },
      { provide: Log, useValue: parts.log },
    ];
    return { module: ServerModule, global: true, providers, exports: providers };
  }

  async onApplicationShutdown(): Promise<void> {
    await this.db.$client.end();
  }
}
