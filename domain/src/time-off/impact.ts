import { isWithin, widen } from '../calendar/dates';
import { isSameSpan, overlaps, spanOfRecord } from '../calendar/span';
import { coverageOf, type Crew, driversByDate, type Staffing } from '../schedule/coverage';
import type { Shift } from '../schedule/shift';
import type { Slot } from '../schedule/slots';
import type { Absence } from './absence';
import { leftoversOf } from './effect';
import type { SlotImpact, UnruledDay } from './review';

/** The crews as they would be once the absence has taken these shifts. */
function crewsAfter(crews: Crew[], absence: Absence, taken: Shift[]): Crew[] {
  const stillScheduled = taken.filter((shift) => shift.status === 'scheduled');
  const takenSpans = stillScheduled.map(spanOfRecord);
  const thinned = crews.map((crew) =>
    takenSpans.some((span) => isSameSpan(span, crew))
      ? { ...crew, driverUids: crew.driverUids.filter((uid) => uid !== absence.driverUid) }
      : crew,
  );
  const leftovers = stillScheduled.flatMap((shift) => leftoversOf(shift, absence));
  return [...thinned, ...leftovers.map((span) => ({ ...span, driverUids: [absence.driverUid] }))];
}

interface SlotOutlook {
  slot: Slot;
  coverage: Omit<SlotImpact, 'couldCover'>;
  /** Whether the absence takes a shift out of this slot. */
  losesShift: boolean;
}

/** How approval leaves the slots on the absence's dates, and any other that loses a shift. */
export function outlookWith(absence: Absence, taken: Shift[], schedule: Staffing): SlotOutlook[] {
  const crews = crewsAfter(schedule.crews, absence, taken);
  return schedule.slots.flatMap((slot) => {
    const losesShift = taken.some((shift) => overlaps(spanOfRecord(shift), slot.when));
    if (!losesShift && !isWithin(slot.when.date, absence)) return [];

    const coverage = coverageOf(slot, crews, schedule.timezone, schedule.absences);
    const isGenerated = slot.when.date <= (slot.rule.lastGeneratedThrough ?? '');
    const unplanned = !isGenerated && !losesShift && coverage.covered === 0;
    return [{ slot, coverage: { ...coverage, unplanned }, losesShift }];
  });
}

/** How many drivers approval leaves on each date that loses a shift and has no slot to measure by. */
export function unruledDaysWith(
  absence: Absence,
  taken: Shift[],
  { slots, crews, timezone }: Staffing,
): UnruledDay[] {
  const counts = driversByDate(widen(absence, 1), crewsAfter(crews, absence, taken), timezone);
  return [...new Set(taken.map((shift) => shift.date))]
    .filter((date) => !slots.some((slot) => slot.when.date === date))
    .map((date) => ({ date, drivers: counts[date] ?? 0 }));
}
