import { type Span, spanOfRecord } from '../calendar/span';
import { checkLength } from '../schedule/checks';
import type { Shift } from '../schedule/shift';
import { type Absence, keepsFrom } from './absence';

type ShiftTime = Pick<Shift, 'date' | 'start' | 'end'>;

/** The shifts that approving the absence cancels, out of that member's shifts. */
export function shiftsTakenBy<Item extends ShiftTime>(absence: Absence, shifts: Item[]): Item[] {
  return shifts.filter((shift) => keepsFrom(absence, { ...spanOfRecord(shift), date: shift.date }));
}

/** What is left of a taken shift before and after the absence, where that is long enough to keep. */
export function leftoversOf(shift: ShiftTime, absence: Absence): Span[] {
  if (!absence.hours) return [];
  const { start, end } = spanOfRecord(shift);
  return [
    { start, end: absence.hours.start },
    { start: absence.hours.end, end },
  ].filter((part) => checkLength(part) === null);
}
