import { DEFAULT_MAX_HOURS_PER_WEEK } from '@dutylane/domain/team/member';
import { ROLES } from '@dutylane/domain/team/permissions';
import { boolean, index, integer, numeric, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, sameCompany } from '../columns';
import { accounts } from './accounts';
import { ownedByCompany } from './companies';
import { vehicles } from './vehicles';

export const members = pgTable(
  'members',
  {
    uid: uuid().primaryKey().defaultRandom(),
    ...ownedByCompany,
    accountId: uuid()
      .unique('members_account')
      .references(() => accounts.id),
    displayName: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    active: boolean().notNull().default(true),
    phone: text().notNull().default(''),
    maxHoursPerWeek: numeric({ mode: 'number' }).notNull().default(DEFAULT_MAX_HOURS_PER_WEEK),
    workdays: integer().array(),
    unavailableWeekdays: integer().array().notNull().default([]),
    usualVehicleId: uuid(),
    pushEnabled: boolean().notNull().default(true),
    version: integer().notNull().default(1),
  },
  (table) => [
    unique('members_in_company').on(table.companyId, table.uid),
    sameCompany(
      'members_vehicle',
      [table.companyId, table.usualVehicleId],
      [vehicles.companyId, vehicles.id],
    ),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByCompany,
    code: text().notNull().unique(),
    role: text({ enum: ROLES }).notNull(),
    memberUid: uuid(),
    createdBy: uuid().notNull(),
    expiresAt: instant().notNull(),
    usedBy: uuid(),
    revoked: boolean().notNull().default(false),
  },
  (table) => [
    index('invites_company').on(table.companyId),
    sameCompany(
      'invites_member',
      [table.companyId, table.memberUid],
      [members.companyId, members.uid],
    ),
  ],
);
