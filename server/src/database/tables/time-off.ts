import { REQUEST_STATUSES } from '@dutylane/domain/time-off/request';
import { TYPE_KEYS } from '@dutylane/domain/time-off/type';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, sameCompany } from '../columns';
import { ownedByCompany } from './companies';
import { members } from './team';

export const timeOffTypes = pgTable(
  'time_off_types',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByCompany,
    name: text().notNull(),
    key: text({ enum: TYPE_KEYS }).notNull().default('other'),
    paid: boolean().notNull().default(true),
    unlimited: boolean().notNull().default(false),
    version: integer().notNull().default(1),
  },
  (table) => [unique('time_off_types_in_company').on(table.companyId, table.id)],
);

export const allowances = pgTable(
  'allowances',
  {
    ...ownedByCompany,
    memberUid: uuid().notNull(),
    typeId: uuid().notNull(),
    year: integer().notNull(),
    hours: numeric({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberUid, table.typeId, table.year] }),
    sameCompany(
      'allowances_member',
      [table.companyId, table.memberUid],
      [members.companyId, members.uid],
    ),
    sameCompany(
      'allowances_type',
      [table.companyId, table.typeId],
      [timeOffTypes.companyId, timeOffTypes.id],
    ),
  ],
);

export const requests = pgTable(
  'time_off_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByCompany,
    driverUid: uuid().notNull(),
    typeId: uuid().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    partialHours: numeric({ mode: 'number' }),
    partialStart: text(),
    awayFrom: instant(),
    awayUntil: instant(),
    hours: numeric({ mode: 'number' }).notNull(),
    chargedDates: date().array().notNull(),
    note: text().notNull().default(''),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('pending'),
    decidedBy: uuid(),
    decisionReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('requests_by_start').on(table.companyId, table.startDate, table.id),
    index('requests_by_end').on(table.companyId, table.endDate),
    index('requests_by_driver').on(table.driverUid, table.endDate),
    index('requests_pending')
      .on(table.companyId, table.startDate, table.id)
      .where(sql`${table.status} = 'pending'`),
    sameCompany(
      'requests_driver',
      [table.companyId, table.driverUid],
      [members.companyId, members.uid],
    ),
    sameCompany(
      'requests_type',
      [table.companyId, table.typeId],
      [timeOffTypes.companyId, timeOffTypes.id],
    ),
  ],
);
