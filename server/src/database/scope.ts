import type { CalendarDate } from '@dutylane/domain/calendar/dates';
import type { Company } from '@dutylane/domain/team/company';
import type { Member } from '@dutylane/domain/team/member';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { NewAlert } from '../alerts/new-alert';
import type { Queries } from './database';

/** One company's data at one moment. */
export interface Scope {
  db: Queries;
  company: Company;
  now: Date;
  today: CalendarDate;
}

/** A scope, as one member sees it. */
export interface View extends Scope {
  member: Member;
}

/** A scope whose `db` is a transaction that holds the company's lock. */
export interface LockedScope extends Scope {
  /** Saved with the transaction, and pushed once it commits. */
  alert: (alert: NewAlert) => void;
}

/** A change that one member makes. */
export interface Write extends LockedScope, View {}

/** The condition for every query on company data. Conditions that are undefined are left out. */
export function inCompany(
  scope: Scope,
  table: { companyId: AnyPgColumn },
  ...conditions: (SQL | undefined)[]
): SQL | undefined {
  return and(eq(table.companyId, scope.company.id), ...conditions);
}

/** Like `inArray`, but with one parameter however many ids there are. */
export function isAnyOf(column: AnyPgColumn, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** For a list's optional filter: no condition when no value is given. */
export function equalsIfGiven(column: AnyPgColumn, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}
