import { CANCEL_REASONS, SHIFT_SOURCES, SHIFT_STATUSES } from '@dutylane/domain/schedule/shift';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, sameCompany } from '../columns';
import { ownedByCompany } from './companies';
import { members } from './team';
import { vehicles } from './vehicles';

export const rules = pgTable(
  'rules',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByCompany,
    name: text().notNull().default(''),
    weekdays: integer().array().notNull(),
    startTime: text().notNull(),
    endTime: text().notNull(),
    minDrivers: integer().notNull(),
    maxDrivers: integer().notNull(),
    driverUids: uuid().array().notNull(),
    validFrom: date().notNull(),
    validTo: date(),
    runsOnHolidays: boolean().notNull().default(false),
    lastGeneratedThrough: date(),
    lastGeneratedOn: date(),
    version: integer().notNull().default(1),
  },
  (table) => [unique('rules_in_company').on(table.companyId, table.id)],
);

/** A custom migration adds the constraint that a driver's scheduled shifts never overlap. */
export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByCompany,
    driverUid: uuid().notNull(),
    vehicleId: uuid(),
    // The company's timezone is fixed once a shift exists, so these three stay true to the instants.
    date: date().notNull(),
    startTime: text().notNull(),
    endTime: text().notNull(),
    start: instant('starts_at').notNull(),
    end: instant('ends_at').notNull(),
    source: text({ enum: SHIFT_SOURCES }).notNull(),
    ruleId: uuid(),
    status: text({ enum: SHIFT_STATUSES }).notNull().default('scheduled'),
    cancelReason: text({ enum: CANCEL_REASONS }),
    override: text().array().notNull().default([]),
    overriddenBy: uuid(),
    pinned: boolean().notNull().default(false),
    offered: boolean().notNull().default(false),
    version: integer().notNull().default(1),
  },
  (table) => [
    index('shifts_by_date').on(table.companyId, table.date),
    index('shifts_by_driver').on(table.driverUid, table.date),
    index('shifts_by_vehicle')
      .on(table.vehicleId, table.date)
      .where(sql`${table.vehicleId} is not null`),
    index('shifts_offered')
      .on(table.companyId, table.date)
      .where(sql`${table.offered}`),
    uniqueIndex('shifts_one_seat')
      .on(table.ruleId, table.date, table.driverUid)
      .where(sql`${table.status} = 'scheduled'`),
    sameCompany(
      'shifts_driver',
      [table.companyId, table.driverUid],
      [members.companyId, members.uid],
    ),
    sameCompany(
      'shifts_vehicle',
      [table.companyId, table.vehicleId],
      [vehicles.companyId, vehicles.id],
    ),
    sameCompany('shifts_rule', [table.companyId, table.ruleId], [rules.companyId, rules.id]),
  ],
);

/** Slots that a driver was taken out of. Generate never puts them back. */
export const slotExclusions = pgTable(
  'slot_exclusions',
  {
    ...ownedByCompany,
    date: date().notNull(),
    ruleId: uuid().notNull(),
    driverUid: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.date, table.ruleId, table.driverUid] }),
  ],
);

export const holidays = pgTable(
  'holidays',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByCompany,
    date: date().notNull(),
    name: text().notNull(),
  },
  (table) => [unique('holidays_date').on(table.companyId, table.date)],
);
