import { rangeOver, widen } from '@dutylane/domain/calendar/dates';
import { countAvailable, nextGap, vacancyIn } from '@dutylane/domain/dispatch/cover';
import type { Staffing } from '@dutylane/domain/schedule/coverage';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { type Absence, absenceOf } from '@dutylane/domain/time-off/absence';
import { balanceChanges } from '@dutylane/domain/time-off/balance';
import { shiftsTakenBy } from '@dutylane/domain/time-off/effect';
import { outlookWith, unruledDaysWith } from '@dutylane/domain/time-off/impact';
import type { TimeOffRequest } from '@dutylane/domain/time-off/request';
import type { RequestReview, SlotImpact } from '@dutylane/domain/time-off/review';
import { Injectable } from '@nestjs/common';
import { eq, ne } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { inCompany, type Scope } from '../database/scope';
import { shifts } from '../database/tables/schedule';
import { requests } from '../database/tables/time-off';
import type { Caller } from '../http/access';
import { loadRoster } from '../schedule/load-roster';
import { loadShifts, startsIn } from '../schedule/shift-queries';
import { loadStaffing } from '../schedule/slot-queries';
import { loadLedger, loadShiftsAround } from './load-basis';
import { isLive, loadRequest, loadType, touches } from './request-queries';

/** The shifts that a pending request may take, or that an approved one may have taken. */
async function loadShiftsAtStake(
  scope: Scope,
  { status, driverUid }: TimeOffRequest,
  absence: Absence,
): Promise<Shift[]> {
  if (status === 'pending') return loadShiftsAround(scope, driverUid, absence);
  if (status !== 'approved') return [];
  return loadShifts(
    scope,
    eq(shifts.driverUid, driverUid),
    eq(shifts.cancelReason, 'time_off'),
    startsIn(widen(absence, 1)),
  );
}

async function loadImpact(
  scope: Scope,
  absence: Absence,
  taken: Shift[],
  schedule: Staffing,
): Promise<SlotImpact[]> {
  const { now } = scope;
  const { timezone } = schedule;
  const outlook = outlookWith(absence, taken, schedule).map(({ slot, coverage, losesShift }) => {
    const gap = losesShift ? nextGap(coverage, now) : undefined;
    return { coverage, vacancy: gap && vacancyIn(gap, slot, now, timezone) };
  });

  const [firstDate, ...laterDates] = outlook.flatMap(({ vacancy }) => vacancy?.when.date ?? []);
  const roster = firstDate ? await loadRoster(scope, rangeOver(firstDate, laterDates)) : undefined;
  return outlook.map(({ coverage, vacancy }) => ({
    ...coverage,
    couldCover: vacancy && roster ? countAvailable(vacancy, roster, absence.driverUid) : null,
  }));
}

function loadOthersAway(scope: Scope, absence: Absence): Promise<RequestReview['othersAway']> {
  const { id, driverUid, startDate, endDate, status } = requests;
  return scope.db
    .select({ id, driverUid, startDate, endDate, status })
    .from(requests)
    .where(inCompany(scope, requests, isLive, touches(absence), ne(driverUid, absence.driverUid)))
    .orderBy(endDate, id);
}

async function loadBalances(
  scope: Scope,
  request: TimeOffRequest,
  absence: Absence,
): Promise<RequestReview['balances']> {
  const ledger = await loadLedger(scope, request.driverUid, absence);
  const others = ledger.requests.filter((other) => other.id !== request.id);
  return balanceChanges(await loadType(scope, request.typeId), request, {
    ...ledger,
    requests: others,
  });
}

@Injectable()
export class ReviewService {
  constructor(private readonly data: CompanyData) {}

  async review(caller: Caller, id: string): Promise<RequestReview> {
    const view = this.data.view(caller);
    const request = await loadRequest(view, id);
    const absence = absenceOf(request, view.company.timezone);
    const taken = shiftsTakenBy(absence, await loadShiftsAtStake(view, request, absence));
    // Around midnight, a lost shift can be part of a slot of the date before or after.
    const schedule = await loadStaffing(view, widen(absence, 1));
    return {
      balances: await loadBalances(view, request, absence),
      coverage: await loadImpact(view, absence, taken, schedule),
      unruledDays: unruledDaysWith(absence, taken, schedule),
      shiftsToCancel: request.status === 'pending' ? taken.length : 0,
      othersAway: await loadOthersAway(view, absence),
    };
  }
}
