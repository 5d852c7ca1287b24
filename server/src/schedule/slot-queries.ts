import { wholeList } from '@dutylane/domain/api/page';
import { type DateRange, widen } from '@dutylane/domain/calendar/dates';
import { spanOfRecord } from '@dutylane/domain/calendar/span';
import {
  coverageOfAll,
  type CoveragePage,
  type Crew,
  driversByDate,
  type Staffing,
} from '@dutylane/domain/schedule/coverage';
import type { Rule } from '@dutylane/domain/schedule/rule';
import { type Slot, slotsIn } from '@dutylane/domain/schedule/slots';
import { between, eq, getTableColumns, gte, isNull, or, type SQL, sql } from 'drizzle-orm';
import { found } from '../database/rows';
import { inCompany, type Scope } from '../database/scope';
import { holidays, rules, shifts } from '../database/tables/schedule';
import { loadAbsences } from '../time-off/request-queries';
import { driversOfGroup, isScheduled, startsIn } from './shift-queries';

/** A rule can name hundreds of drivers, and pg reads JSON far faster than an array. */
const RULE_COLUMNS = {
  ...getTableColumns(rules),
  driverUids: sql<string[]>`to_json(${rules.driverUids})`,
};

export function lastsUntil(date: string): SQL | undefined {
  return or(isNull(rules.validTo), gte(rules.validTo, date));
}

export function loadRules(scope: Scope, ...conditions: (SQL | undefined)[]): Promise<Rule[]> {
  return scope.db
    .select(RULE_COLUMNS)
    .from(rules)
    .where(inCompany(scope, rules, ...conditions))
    .orderBy(rules.startTime, rules.endTime, rules.name, rules.id);
}

export async function loadRule(scope: Scope, id: string): Promise<Rule> {
  return found(await loadRules(scope, eq(rules.id, id)), 'rule');
}

export async function loadHolidayDates(scope: Scope, { from, to }: DateRange): Promise<string[]> {
  const rows = await scope.db
    .select({ date: holidays.date })
    .from(holidays)
    .where(inCompany(scope, holidays, between(holidays.date, from, to)));
  return rows.map((row) => row.date);
}

/** `editedRule` stands in for its stored self, to see what an edit would do. */
export async function loadSlots(
  scope: Scope,
  range: DateRange,
  editedRule?: Rule,
): Promise<Slot[]> {
  const stored = await loadRules(scope, lastsUntil(range.from));
  return slotsIn(range, {
    timezone: scope.company.timezone,
    rules: stored.map((rule) => (rule.id === editedRule?.id ? editedRule : rule)),
    holidays: await loadHolidayDates(scope, range),
  });
}

/** Night shifts reach into a slot from the dates on either side of it. */
async function loadCrews(scope: Scope, range: DateRange): Promise<Crew[]> {
  const rows = await scope.db
    .select({
      start: shifts.start,
      end: shifts.end,
      driverUids: driversOfGroup,
    })
    .from(shifts)
    .where(inCompany(scope, shifts, isScheduled, startsIn(widen(range, 1))))
    .groupBy(shifts.start, shifts.end);
  return rows.map((row) => ({ ...spanOfRecord(row), driverUids: row.driverUids }));
}

export async function loadStaffing(scope: Scope, range: DateRange): Promise<Staffing> {
  return {
    timezone: scope.company.timezone,
    slots: await loadSlots(scope, range),
    crews: await loadCrews(scope, range),
    absences: await loadAbsences(scope, range),
  };
}

export async function loadCoverage(scope: Scope, range: DateRange): Promise<CoveragePage> {
  const { slots, crews, timezone, absences } = await loadStaffing(scope, range);
  return {
    ...wholeList(coverageOfAll(slots, crews, timezone, absences)),
    driversByDate: driversByDate(range, crews, timezone),
  };
}
