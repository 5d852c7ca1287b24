import { type ClockTime, oneDay, widen } from '@dutylane/domain/calendar/dates';
import { type Vacancy, vacancyFor } from '@dutylane/domain/dispatch/cover';
import { momentInShift, type SickTime, sickTimeFrom } from '@dutylane/domain/dispatch/sick-call';
import { hasEnded, type Shift } from '@dutylane/domain/schedule/shift';
import type { Slot } from '@dutylane/domain/schedule/slots';
import { clockLabel } from '@dutylane/domain/schedule/timing';
import type { Member } from '@dutylane/domain/team/member';
import { absenceOf } from '@dutylane/domain/time-off/absence';
import { checkClashes } from '@dutylane/domain/time-off/clashes';
import { shiftsTakenBy } from '@dutylane/domain/time-off/effect';
import type { TimeOffRequest } from '@dutylane/domain/time-off/request';
import type { RequestBasis } from '@dutylane/domain/time-off/review';
import type { TimeOffType } from '@dutylane/domain/time-off/type';
import { eq } from 'drizzle-orm';
import { only } from '../database/rows';
import type { Scope } from '../database/scope';
import { timeOffTypes } from '../database/tables/time-off';
import { invalidField, refuseIfAny } from '../http/refusal';
import { loadSlots } from '../schedule/slot-queries';
import { loadMember } from '../team/member-queries';
import { loadBasis } from '../time-off/load-basis';
import { loadTypes } from '../time-off/request-queries';

export interface SickPlan {
  driver: Member;
  type: TimeOffType;
  time: SickTime;
  basis: RequestBasis;
  /** The driver's own "I'm sick" for this shift, if it still waits for a decision. */
  pending: TimeOffRequest | undefined;
  slot: Slot | undefined;
  /** What is left for a stand-in. Null when the shift is over. */
  vacancy: Vacancy | null;
}

function sickFrom(
  shift: Shift,
  wentHomeAt: ClockTime | null | undefined,
  timezone: string,
): number {
  const start = wentHomeAt ? momentInShift(shift, wentHomeAt, timezone) : Date.parse(shift.start);
  if (start === null) {
    throw invalidField(
      'outside_shift',
      'wentHomeAt',
      `Choose a time during the shift, ${clockLabel(shift)}.`,
    );
  }
  return start;
}

/** Works out what falling sick on this shift means. It saves nothing. */
export async function planSickTime(
  scope: Scope,
  shift: Shift,
  wentHomeAt?: ClockTime | null,
): Promise<SickPlan> {
  const { timezone } = scope.company;
  const start = sickFrom(shift, wentHomeAt, timezone);
  const driver = await loadMember(scope, shift.driverUid);
  const type = only(await loadTypes(scope, eq(timeOffTypes.key, 'sick')));
  const basis = await loadBasis(scope, driver, widen(oneDay(shift.date), 1));

  const pending = basis.requests.find(
    (request) =>
      request.status === 'pending' &&
      request.typeId === type.id &&
      request.startDate === request.endDate &&
      shiftsTakenBy(absenceOf(request, timezone), [shift]).length > 0,
  );
  const requests = basis.requests.filter((request) => request !== pending);
  const time = sickTimeFrom(start, shift, { shifts: basis.shifts, requests }, timezone);
  refuseIfAny(
    checkClashes(time, requests, timezone).map((clash) => ({
      ...clash,
      message: `${clash.message} Decide or cancel that first, under Time Off.`,
    })),
  );

  const slot = (await loadSlots(scope, oneDay(shift.date))).find(
    ({ rule }) => rule.id === shift.ruleId,
  );
  const missed = { start, end: Date.parse(shift.end), workDate: shift.date };
  const vacancy = hasEnded(shift, scope.now) ? null : vacancyFor(missed, slot, scope.now, timezone);
  return { driver, type, time, basis, pending, slot, vacancy };
}
