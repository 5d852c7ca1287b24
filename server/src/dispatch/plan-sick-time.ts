import { type ClockTime, oneDay, widen } from '@dutylane/domain/calendar/dates';
import { type Vacancy, vacancyFor } from '@dutylane/domain/dispatch/cover';
import { momentInShift, type SickTime, sickTimeFrom } from '@dutylane/domain/dispatch/sick-call';
import { checkLength } from '@dutylane/domain/schedule/checks';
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
  wentHomeAt: ClockTime | null;
  basis: RequestBasis;
  /** The driver's own "I'm sick" for this shift, if it still waits for a decision. */
  pending: TimeOffRequest | undefined;
  slot: Slot | undefined;
  /** What is left for a stand-in. Null when the shift is over. */
  vacancy: Vacancy | null;
}

function sickFrom(shift: Shift, wentHomeAt: ClockTime | null, timezone: string): number {
  const shiftStart = Date.parse(shift.start);
  const leftAt = wentHomeAt ? momentInShift(shift, wentHomeAt, timezone) : shiftStart;
  if (leftAt === null) {
    throw invalidField(
      'outside_shift',
      'wentHomeAt',
      `Choose a time during the shift, ${clockLabel(shift)}.`,
    );
  }
  // Work too short to stay as a shift counts as sick time, so that payroll doesn't lose it.
  return checkLength({ start: shiftStart, end: leftAt }) ? shiftStart : leftAt;
}

/** A whole day or the rest of one, as "I'm sick" makes it. An appointment of set hours is not that. */
function isCallFor(shift: Shift, request: TimeOffRequest, timezone: string): boolean {
  return (
    request.status === 'pending' &&
    request.startDate === request.endDate &&
    (request.partialHours === null || request.awayUntil !== null) &&
    shiftsTakenBy(absenceOf(request, timezone), [shift]).length > 0
  );
}

/** When the driver said that they went home, if that was during this shift. */
function reportedTime(call: TimeOffRequest | undefined, shift: Shift): ClockTime | null {
  return call?.awayFrom && call.awayFrom > shift.start ? call.partialStart : null;
}

/** Works out what falling sick on this shift means. It saves nothing. */
export async function planSickTime(
  scope: Scope,
  shift: Shift,
  givenTime?: ClockTime | null,
): Promise<SickPlan> {
  const { timezone } = scope.company;
  const driver = await loadMember(scope, shift.driverUid);
  const type = only(await loadTypes(scope, eq(timeOffTypes.key, 'sick')));
  const basis = await loadBasis(scope, driver, widen(oneDay(shift.date), 1));
  const pending = basis.requests.find(
    (request) => request.typeId === type.id && isCallFor(shift, request, timezone),
  );
  const requests = basis.requests.filter((request) => request !== pending);

  const start = sickFrom(shift, givenTime ?? reportedTime(pending, shift), timezone);
  const time = sickTimeFrom(start, shift, { shifts: basis.shifts, requests }, timezone);
  refuseIfAny(checkClashes(time, requests, timezone));

  const slots = await loadSlots(scope, oneDay(shift.date));
  const slot = slots.find(({ rule }) => rule.id === shift.ruleId);
  const missed = { start, end: Date.parse(shift.end), workDate: shift.date };
  const vacancy = hasEnded(shift, scope.now) ? null : vacancyFor(missed, slot, scope.now, timezone);
  const wentHomeAt = start > Date.parse(shift.start) ? time.partialStart : null;
  return { driver, type, time, wentHomeAt, basis, pending, slot, vacancy };
}
