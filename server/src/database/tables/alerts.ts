import type { AlertTarget } from '@dutylane/domain/alerts/alert';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sameCompany } from '../columns';
import { ownedByCompany } from './companies';
import { members } from './team';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    ...ownedByCompany,
    memberUid: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<AlertTarget>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
    dismissed: boolean().notNull().default(false),
  },
  (table) => [
    index('alerts_by_member').on(table.companyId, table.memberUid, table.number),
    index('alerts_unread')
      .on(table.memberUid)
      .where(sql`${table.readAt} is null`),
    sameCompany(
      'alerts_member',
      [table.companyId, table.memberUid],
      [members.companyId, members.uid],
    ),
  ],
);
