import { integer, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  timezone: text().notNull(),
  currency: text().notNull().default('USD'),
  reminderLeadDays: integer().notNull().default(30),
  minRestHours: numeric({ mode: 'number' }).notNull().default(8),
  createdAt: instant().notNull(),
  version: integer().notNull().default(1),
});

/** Spread into every table of company data. Deleting a company deletes all of it. */
export const ownedByCompany = {
  companyId: uuid()
    .notNull()
    .references(() => companies.id, { onDelete: 'cascade' }),
};
