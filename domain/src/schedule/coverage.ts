import type { Page } from '../api/page';
import { type CalendarDate, type ClockTime, type DateRange, datesIn } from '../calendar/dates';
import { overlaps, type Span, spanOfRecord } from '../calendar/span';
import { localDate, localTime } from '../calendar/zone';
import { groupBy } from '../lists/group-by';
import { keptIn } from '../lists/kept-in';
import { sumOf } from '../lists/sum-of';
import type { Slot } from './slots';
import { type ShiftTimes, timesOf } from './timing';

/**
 * The drivers whose scheduled shifts have exactly these times. Nobody in it is on time off, because
 * approval cancels the shifts and the rulebook refuses new ones.
 */
export interface Crew extends Span {
  driverUids: string[];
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

export function crewOf(shift: { driverUid: string; start: string; end: string }): Crew {
  return { ...spanOfRecord(shift), driverUids: [shift.driverUid] };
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

/** The crews that work during a span, and how many distinct drivers they have. */
interface Turnout {
  crews: Crew[];
  covered: number;
}

function turnoutDuring(span: Span, allCrews: Crew[]): Turnout {
  const crews = allCrews.filter((crew) => overlaps(crew, span));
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

export function coverageOf(slot: Slot, crews: Crew[], timezone: string): SlotCoverage {
  return coverageWith(turnoutDuring(slot.when, crews), slot, timezone);
}

/** Like `coverageOf` for each slot, but slots that share a timing have their drivers counted once. */
export function coverageOfAll(slots: Slot[], crews: Crew[], timezone: string): SlotCoverage[] {
  const turnouts = new Map<Span, Turnout>();
  return slots.map((slot) => {
    const turnout = keptIn(turnouts, slot.when, () => turnoutDuring(slot.when, crews));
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
