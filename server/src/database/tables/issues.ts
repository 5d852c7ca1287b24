import {
  ISSUE_CATEGORIES,
  ISSUE_STATUSES,
  type IssueMove,
  type IssueNote,
  SEVERITIES,
} from '@dutylane/domain/fleet/issue';
import { sql } from 'drizzle-orm';
import {
  customType,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, sameCompany } from '../columns';
import { ownedByCompany } from './companies';
import { members } from './team';
import { vehicles } from './vehicles';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const issues = pgTable(
  'issues',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByCompany,
    vehicleId: uuid().notNull(),
    reportedBy: uuid().notNull(),
    category: text({ enum: ISSUE_CATEGORIES }).notNull(),
    severity: text({ enum: SEVERITIES }).notNull(),
    description: text().notNull(),
    photoPaths: text().array().notNull().default([]),
    status: text({ enum: ISSUE_STATUSES }).notNull().default('open'),
    history: jsonb().$type<IssueMove[]>().notNull(),
    notes: jsonb().$type<IssueNote[]>().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('issues_in_company').on(table.companyId, table.id),
    index('issues_by_time').on(table.companyId, table.createdAt),
    index('issues_by_vehicle').on(table.vehicleId, table.createdAt),
    index('issues_by_reporter').on(table.reportedBy, table.createdAt),
    index('issues_open')
      .on(table.companyId, table.vehicleId)
      .where(sql`${table.status} <> 'resolved'`),
    sameCompany(
      'issues_vehicle',
      [table.companyId, table.vehicleId],
      [vehicles.companyId, vehicles.id],
    ),
    sameCompany(
      'issues_reporter',
      [table.companyId, table.reportedBy],
      [members.companyId, members.uid],
    ),
  ],
);

export const photos = pgTable(
  'photos',
  {
    ...ownedByCompany,
    issueId: uuid().notNull(),
    /** Of the uploaded file, so the same upload never takes a second place. */
    digest: text().notNull(),
    jpeg: bytes().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.issueId, table.digest] }),
    sameCompany('photos_issue', [table.companyId, table.issueId], [issues.companyId, issues.id]),
  ],
);
