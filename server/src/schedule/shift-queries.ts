import { addDays, type DateRange } from '@dutylane/domain/calendar/dates';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { can } from '@dutylane/domain/team/permissions';
import { between, eq, gt, gte, type SQL, sql } from 'drizzle-orm';
import { found } from '../database/rows';
import { inCompany, type Scope, type View } from '../database/scope';
import { shifts } from '../database/tables/schedule';
import { conflict } from '../http/refusal';

type Conditions = (SQL | undefined)[];

export const isScheduled = eq(shifts.status, 'scheduled');

/** For a query that groups shifts. */
export const driversOfGroup = sql<string[]>`json_agg(${shifts.driverUid})`;

export function startsIn({ from, to }: DateRange): SQL {
  return between(shifts.date, from, to);
}

/** Earliest first. */
export function loadShifts(scope: Scope, ...conditions: Conditions): Promise<Shift[]> {
  return scope.db
    .select()
    .from(shifts)
    .where(inCompany(scope, shifts, ...conditions))
    .orderBy(shifts.start, shifts.id);
}

/** Scheduled shifts that have not started. The date narrows the search to an index. */
export function loadFutureShifts(scope: Scope, ...conditions: Conditions): Promise<Shift[]> {
  const notStarted = [gte(shifts.date, scope.today), gt(shifts.start, scope.now.toISOString())];
  return loadShifts(scope, isScheduled, ...notStarted, ...conditions);
}

/** Scheduled shifts that have not ended, so those under way too. */
export function loadUnfinishedShifts(scope: Scope, ...conditions: Conditions): Promise<Shift[]> {
  const notEnded = [
    gte(shifts.date, addDays(scope.today, -1)),
    gt(shifts.end, scope.now.toISOString()),
  ];
  return loadShifts(scope, isScheduled, ...notEnded, ...conditions);
}

/** A colleague's cancelled shift hints at their time off, so only an admin finds it. */
export async function loadShift(view: View, id: string): Promise<Shift> {
  const maySee = (shift: Shift): boolean =>
    shift.status === 'scheduled' ||
    shift.driverUid === view.member.uid ||
    can(view.member, 'schedule.manage');
  return found((await loadShifts(view, eq(shifts.id, id))).filter(maySee), 'shift');
}

export async function loadScheduledShift(view: View, id: string): Promise<Shift> {
  const shift = await loadShift(view, id);
  if (shift.status === 'cancelled')
    throw conflict('shift_cancelled', 'This shift has been cancelled.');
  return shift;
}
