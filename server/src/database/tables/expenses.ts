import { EXPENSE_CATEGORIES } from '@dutylane/domain/fleet/expense';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sameCompany } from '../columns';
import { ownedByCompany } from './companies';
import { issues } from './issues';
import { vehicles } from './vehicles';

export const expenses = pgTable(
  'expenses',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByCompany,
    vehicleId: uuid().notNull(),
    date: date().notNull(),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    amountCents: integer().notNull(),
    currency: text().notNull(),
    vendor: text().notNull().default(''),
    issueId: uuid(),
    /** What the row of a file said, if it was imported, so that the row is not imported twice. */
    importKey: text(),
    version: integer().notNull().default(1),
  },
  (table) => [
    index('expenses_by_date').on(table.companyId, table.date),
    index('expenses_by_vehicle').on(table.vehicleId, table.date),
    index('expenses_corrected')
      .on(table.companyId)
      .where(sql`${table.version} > 1`),
    index('expenses_by_issue')
      .on(table.issueId)
      .where(sql`${table.issueId} is not null`),
    sameCompany(
      'expenses_vehicle',
      [table.companyId, table.vehicleId],
      [vehicles.companyId, vehicles.id],
    ),
    sameCompany('expenses_issue', [table.companyId, table.issueId], [issues.companyId, issues.id]),
  ],
);
