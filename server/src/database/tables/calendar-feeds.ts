import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sameCompany } from '../columns';
import { ownedByCompany } from './companies';
import { members } from './team';

/** A link to one member's shifts. */
export const calendarFeeds = pgTable(
  'calendar_feeds',
  {
    memberUid: uuid().primaryKey(),
    ...ownedByCompany,
    /** The database clears this when the account leaves the member, which ends the link for good. */
    accountId: uuid()
      .unique('calendar_feeds_account')
      .references(() => members.accountId, { onUpdate: 'set null', onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('calendar_feeds_token'),
    createdAt: instant().notNull(),
  },
  (table) => [
    sameCompany(
      'calendar_feeds_member',
      [table.companyId, table.memberUid],
      [members.companyId, members.uid],
    ),
  ],
);
