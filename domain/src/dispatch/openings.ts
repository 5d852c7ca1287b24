import type * as yup from 'yup';
import * as field from '../api/fields';
import { type DateRange, isWithin } from '../calendar/dates';
import { dutyIn, dutyOfShift, type Roster } from '../schedule/roster';
import { checkEdit, firstBreach, type ShiftViolation } from '../schedule/rulebook';
import { hasStarted, type Shift } from '../schedule/shift';
import { type ShiftTimes, timesOf } from '../schedule/timing';
import { slotKeySchema } from './cover';

/** Work that a member may take: a seat in a slot with room, or a shift that a colleague offers. */
export type Opening = ShiftTimes &
  (
    | { kind: 'seat'; ruleId: string; ruleName: string }
    | { kind: 'offer'; shiftId: string; driverUid: string }
  );

/** One driver leaves as the other arrives, so a hand-over never overfills a slot. */
export function checkHandOver(shift: Shift, takerUid: string, roster: Roster): ShiftViolation[] {
  const violations = checkEdit(
    shift,
    { ...dutyOfShift(shift, roster.timezone), driverUid: takerUid },
    roster,
  );
  return violations.filter(({ code }) => code !== 'max_drivers');
}

/** The future openings that the rulebook lets this member take. */
export function openingsFor(
  uid: string,
  { range, offered, now }: { range: DateRange; offered: Shift[]; now: Date },
  roster: Roster,
): Opening[] {
  const seats = roster.slots
    .filter((slot) => isWithin(slot.when.date, range))
    .filter((slot) => slot.when.start > now.getTime() && !roster.isSeated(uid, slot))
    .filter((slot) => !firstBreach(dutyIn(slot, uid), roster))
    .map(({ rule, when }): Opening => ({
      kind: 'seat',
      ruleId: rule.id,
      ruleName: rule.name,
      ...timesOf(when),
    }));

  const offers = offered
    .filter((shift) => shift.driverUid !== uid && !hasStarted(shift, now))
    .filter((shift) => checkHandOver(shift, uid, roster).length === 0)
    .map((shift): Opening => ({
      kind: 'offer',
      shiftId: shift.id,
      driverUid: shift.driverUid,
      ...timesOf(shift),
    }));

  return [...seats, ...offers];
}

/** The times, if given, are those that were shown, so a rule that has changed since is noticed. */
export const seatSchema = slotKeySchema.shape({
  startTime: field.time('Start time'),
  endTime: field.time('End time'),
});
export type Seat = yup.InferType<typeof seatSchema>;
