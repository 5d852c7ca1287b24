import type { DeviceToken } from '@dutylane/domain/alerts/alert';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
});

/** One sign-in on one phone. The phone's push token ends with it. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token'),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
    pushToken: text(),
    pushPlatform: text().$type<DeviceToken['platform']>(),
  },
  (table) => [
    index('sessions_account').on(table.accountId),
    index('sessions_push_token').on(table.pushToken),
  ],
);

export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  accountId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  codeChallenge: text().notNull(),
  expiresAt: instant().notNull(),
});

export const resetCodes = pgTable('reset_codes', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Counts for the throttle. They live here so that every server sees the same ones. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
