import { DUE_KINDS } from '@dutylane/domain/fleet/due-dates';
import { VEHICLE_STATUSES } from '@dutylane/domain/fleet/vehicle';
import { sql } from 'drizzle-orm';
import {
  date,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { sameCompany } from '../columns';
import { ownedByCompany } from './companies';

export const vehicles = pgTable(
  'vehicles',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByCompany,
    unitNumber: text().notNull(),
    plate: text().notNull().default(''),
    makeModel: text().notNull().default(''),
    year: integer(),
    registrationExpiry: date(),
    nextInspection: date(),
    status: text({ enum: VEHICLE_STATUSES }).notNull().default('active'),
    version: integer().notNull().default(1),
  },
  (table) => [
    unique('vehicles_in_company').on(table.companyId, table.id),
    uniqueIndex('vehicles_unit_number')
      .on(table.companyId, sql`lower(${table.unitNumber})`)
      .where(sql`${table.status} <> 'retired'`),
  ],
);

/** The stages already sent for a due date. They no longer count once the vehicle's date differs. */
export const reminders = pgTable(
  'reminders',
  {
    ...ownedByCompany,
    vehicleId: uuid().notNull(),
    kind: text({ enum: DUE_KINDS }).notNull(),
    dueDate: date().notNull(),
    sentStages: integer().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.vehicleId, table.kind] }),
    sameCompany(
      'reminders_vehicle',
      [table.companyId, table.vehicleId],
      [vehicles.companyId, vehicles.id],
    ),
  ],
);
