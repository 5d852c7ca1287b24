import type { Page } from '../api/page';
import { type CalendarDate, type ClockTime, type DateRange, datesIn } from '../calendar/dates';
import { overlaps, type Span } from '../calendar/span';
import { localDate, localTime } from '../calendar/zone';
import { groupBy } from '../lists/group-by';
import { keptIn } from '../lists/kept-in';
import { sumOf } from '../lists/sum-of';
import { type Absence, takesWholeDay } from '../time-off/absence';
import type { Slot } from './slots';
import { type ShiftTimes, timesOf, type Timing } from './timing';

/** The drivers whose scheduled shifts have exactly these times. */
export interface Crew extends Span {
  driverUids: string[];
}

/** All that coverage is worked out from. */
export interface Staffing {
  timezone: string;
  slots: Slot[];
  crews: Crew[];
  absences: Absence[];
}

/** A stretch of a slot with fewer than the minimum on duty at once. */
export interface Gap {
  start: string;
  end: string;
  startTime: ClockTime;
  endTime: ClockTime;
}

export interface SlotCoverage extends ShiftTimes {
  ruleId: string;
  ruleName: string;
  /** Distinct drivers with a shift that overlaps the slot. */
  covered: number;
  minDrivers: number;
  short: boolean;
  gaps: Gap[];
}

export interface CoveragePage extends Page<SlotCoverage> {
  /** The distinct drivers whose shifts start on each date, for the days that have no slot. */
  driversByDate: Record<CalendarDate, number>;
}

export interface SlotKey {
  ruleId: string;
  date: CalendarDate;
}

function countDrivers(crews: Crew[]): number {
  const uids = new Set<string>();
  for (const crew of crews) {
    for (const uid of crew.driverUids) uids.add(uid);
  }
  return uids.size;
}

export function driversByDate(
  range: DateRange,
  crews: Crew[],
  timezone: string,
): Record<CalendarDate, number> {
  const crewsByDate = groupBy(crews, (crew) => localDate(crew.start, timezone));
  return Object.fromEntries(
    datesIn(range).map((date) => [date, countDrivers(crewsByDate.get(date) ?? [])]),
  );
}

function stretchesBelowMinimum({ when, rule }: Slot, crews: Crew[]): Span[] {
  const edges = crews.flatMap((crew) => [crew.start, crew.end]);
  const changes = [...new Set(edges)].filter((edge) => edge > when.start && edge < when.end);

  const stretches: Span[] = [];
  let start = when.start;
  for (const end of [...changes.sort((a, b) => a - b), when.end]) {
    const stretch = { start, end };
    const onDuty = sumOf(crews, (crew) => (overlaps(crew, stretch) ? crew.driverUids.length : 0));
    if (onDuty < rule.minDrivers) {
      const previous = stretches.at(-1);
      if (previous?.end === start) previous.end = end;
      else stretches.push(stretch);
    }
    start = end;
  }
  return stretches;
}

/** The crews that work during a slot, and how many distinct drivers they have. */
interface Turnout {
  crews: Crew[];
  covered: number;
}

/** A night shift may run into its driver's day off. They don't count for that day's slots. */
function turnoutDuring(when: Timing, allCrews: Crew[], absences: Absence[]): Turnout {
  const daysOff = absences.filter((absence) => takesWholeDay(absence, when.date));
  const away = new Set(daysOff.map((absence) => absence.driverUid));
  const crews = allCrews
    .filter((crew) => overlaps(crew, when))
    .map((crew) => ({ ...crew, driverUids: crew.driverUids.filter((uid) => !away.has(uid)) }));
  return { crews, covered: countDrivers(crews) };
}

function coverageWith({ crews, covered }: Turnout, slot: Slot, timezone: string): SlotCoverage {
  return {
    ruleId: slot.rule.id,
    ruleName: slot.rule.name,
    covered,
    minDrivers: slot.rule.minDrivers,
    short: covered < slot.rule.minDrivers,
    gaps: stretchesBelowMinimum(slot, crews).map(({ start, end }) => ({
      start: new Date(start).toISOString(),
      end: new Date(end).toISOString(),
      startTime: localTime(start, timezone),
      endTime: localTime(end, timezone),
    })),
    ...timesOf(slot.when),
  };
}

export function coverageOf(
  slot: Slot,
  crews: Crew[],
  timezone: string,
  absences: Absence[] = [],
): SlotCoverage {
  return coverageWith(turnoutDuring(slot.when, crews, absences), slot, timezone);
}

/** Like `coverageOf` for each slot, but slots that share a timing have their drivers counted once. */
export function coverageOfAll(
  slots: Slot[],
  crews: Crew[],
  timezone: string,
  absences: Absence[],
): SlotCoverage[] {
  const turnouts = new Map<Span, Turnout>();
  return slots.map((slot) => {
    const turnout = keptIn(turnouts, slot.when, () => turnoutDuring(slot.when, crews, absences));
    return coverageWith(turnout, slot, timezone);
  });
}

export type Health = 'short' | 'gap' | 'healthy';

export function healthOf(slot: SlotCoverage): Health {
  if (slot.short) return 'short';
  return slot.gaps.length > 0 ? 'gap' : 'healthy';
}

const WORST_FIRST: Health[] = ['short', 'gap', 'healthy'];

/** The slot that a day's badge shows. */
export function worstSlot<Item extends SlotCoverage>(slots: readonly Item[]): Item | undefined {
  const rank = (slot: Item): number => WORST_FIRST.indexOf(healthOf(slot));
  const spare = (slot: Item): number => slot.covered - slot.minDrivers;
  return [...slots].sort((a, b) => rank(a) - rank(b) || spare(a) - spare(b))[0];
}
