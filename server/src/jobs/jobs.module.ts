import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { HourlyJobs } from './hourly-jobs';

@Module({ imports: [ScheduleModule.forRoot()], providers: [HourlyJobs] })
export class JobsModule {}
