import { type DateRange, wholeYear, widen, yearOf } from '@dutylane/domain/calendar/dates';
import type { Shift } from '@dutylane/domain/schedule/shift';
import type { Member } from '@dutylane/domain/team/member';
import type { Ledger } from '@dutylane/domain/time-off/balance';
import { workWeekOf } from '@dutylane/domain/time-off/charge';
import type { RequestBasis } from '@dutylane/domain/time-off/review';
import { arrayContains, eq } from 'drizzle-orm';
import { inCompany, type Scope } from '../database/scope';
import { rules, shifts } from '../database/tables/schedule';
import { allowances, requests } from '../database/tables/time-off';
import { isScheduled, loadShifts, startsIn } from '../schedule/shift-queries';
import { lastsUntil, loadHolidayDates, loadRules } from '../schedule/slot-queries';
import { isLive, loadRequests, touches } from './request-queries';

/** The member's allowances, and their live requests in every year that the range touches. */
export async function loadLedger(scope: Scope, uid: string, range: DateRange): Promise<Ledger> {
  const years = { from: wholeYear(yearOf(range.from)).from, to: wholeYear(yearOf(range.to)).to };
  return {
    allowances: await scope.db
      .select()
      .from(allowances)
      .where(inCompany(scope, allowances, eq(allowances.memberUid, uid))),
    requests: await loadRequests(scope, eq(requests.driverUid, uid), isLive, touches(years)),
  };
}

/** Part of a day off can reach a night shift of the date before or after. */
export function loadShiftsAround(scope: Scope, uid: string, range: DateRange): Promise<Shift[]> {
  return loadShifts(scope, eq(shifts.driverUid, uid), isScheduled, startsIn(widen(range, 1)));
}

export async function loadBasis(
  scope: Scope,
  member: Member,
  range: DateRange,
): Promise<RequestBasis> {
  const ownRules = await loadRules(
    scope,
    arrayContains(rules.driverUids, [member.uid]),
    lastsUntil(range.from),
  );
  return {
    ...(await loadLedger(scope, member.uid, range)),
    workWeek: workWeekOf(member, ownRules),
    holidays: await loadHolidayDates(scope, range),
    shifts: await loadShiftsAround(scope, member.uid, range),
  };
}
