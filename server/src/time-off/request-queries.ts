import type { DateRange } from '@dutylane/domain/calendar/dates';
import { can } from '@dutylane/domain/team/permissions';
import { type Absence, absenceOf } from '@dutylane/domain/time-off/absence';
import { LIVE_STATUSES, type TimeOffRequest } from '@dutylane/domain/time-off/request';
import type { TimeOffType } from '@dutylane/domain/time-off/type';
import { and, eq, gte, inArray, lte, type SQL } from 'drizzle-orm';
import { found } from '../database/rows';
import { inCompany, isAnyOf, type Scope, type View } from '../database/scope';
import { requests, timeOffTypes } from '../database/tables/time-off';

export const isLive = inArray(requests.status, LIVE_STATUSES);

export function touches({ from, to }: DateRange): SQL | undefined {
  return and(gte(requests.endDate, from), lte(requests.startDate, to));
}

/** Only an admin sees other people's requests. */
export function isVisibleTo({ member }: View): SQL | undefined {
  return can(member, 'timeOff.manage') ? undefined : eq(requests.driverUid, member.uid);
}

export function loadRequests(
  scope: Scope,
  ...conditions: (SQL | undefined)[]
): Promise<TimeOffRequest[]> {
  return scope.db
    .select()
    .from(requests)
    .where(inCompany(scope, requests, ...conditions));
}

export async function loadRequest(view: View, id: string): Promise<TimeOffRequest> {
  return found(await loadRequests(view, eq(requests.id, id), isVisibleTo(view)), 'request');
}

export async function loadAbsences(
  scope: Scope,
  range: DateRange,
  uids?: string[],
): Promise<Absence[]> {
  const { driverUid, startDate, endDate, partialHours, partialStart, awayFrom, awayUntil, status } =
    requests;
  const approved = await scope.db
    .select({ driverUid, startDate, endDate, partialHours, partialStart, awayFrom, awayUntil })
    .from(requests)
    .where(
      inCompany(
        scope,
        requests,
        eq(status, 'approved'),
        touches(range),
        uids && isAnyOf(driverUid, uids),
      ),
    );
  return approved.map((request) => absenceOf(request, scope.company.timezone));
}

export function loadTypes(scope: Scope, condition?: SQL): Promise<TimeOffType[]> {
  return scope.db
    .select()
    .from(timeOffTypes)
    .where(inCompany(scope, timeOffTypes, condition));
}

export async function loadType(scope: Scope, id: string): Promise<TimeOffType> {
  return found(await loadTypes(scope, eq(timeOffTypes.id, id)), 'type of time off');
}
