import { index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { ownedByCompany } from './companies';

/** Keys don't expire: a phone may stay offline for any length of time. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    ...ownedByCompany,
    fingerprint: text().notNull(),
    answer: json().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.key] }),
    index('idempotency_keys_company').on(table.companyId),
  ],
);
