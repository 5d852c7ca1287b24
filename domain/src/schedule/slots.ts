import { type CalendarDate, type DateRange, datesIn, weekdayOf } from '../calendar/dates';
import { minutesApart, overlaps, sharedMinutes, type Span } from '../calendar/span';
import { keptIn } from '../lists/kept-in';
import type { Rule } from './rule';
import { type Timing, timingOf } from './timing';

/** One rule on one date. */
export interface Slot {
  rule: Rule;
  when: Timing;
}

export function isInForce(rule: Pick<Rule, 'validFrom' | 'validTo'>, date: CalendarDate): boolean {
  return rule.validFrom <= date && (rule.validTo === null || date <= rule.validTo);
}

function runsOn(rule: Rule, date: CalendarDate, holidays: readonly CalendarDate[]): boolean {
  return (
    isInForce(rule, date) &&
    rule.weekdays.includes(weekdayOf(date)) &&
    (rule.runsOnHolidays || !holidays.includes(date))
  );
}

export interface SlotCalendar {
  timezone: string;
  rules: Rule[];
  holidays: CalendarDate[];
}

/** Rules with the same hours share one timing, because timezone arithmetic is slow. */
function slotsOn(date: CalendarDate, { timezone, rules, holidays }: SlotCalendar): Slot[] {
  const timings = new Map<string, Timing>();
  const timingFor = ({ startTime, endTime }: Rule): Timing =>
    keptIn(timings, startTime + endTime, () => timingOf({ date, startTime, endTime }, timezone));
  return rules
    .filter((rule) => runsOn(rule, date, holidays))
    .map((rule) => ({ rule, when: timingFor(rule) }));
}

/** Earliest first. */
export function slotsIn(range: DateRange, calendar: SlotCalendar): Slot[] {
  return datesIn(range)
    .flatMap((date) => slotsOn(date, calendar))
    .sort((a, b) => a.when.start - b.when.start);
}

export function mostOverlappedSlot(span: Span, slots: readonly Slot[]): Slot | undefined {
  const [mostOverlapped] = slots
    .filter((slot) => overlaps(slot.when, span))
    .sort((a, b) => sharedMinutes(b.when, span) - sharedMinutes(a.when, span));
  return mostOverlapped;
}

/** The seat of a shift that has no slot of its own: where it overlaps most, else nearest that date. */
export function closestSlot(when: Timing, slots: readonly Slot[]): Slot | undefined {
  const mostOverlapped = mostOverlappedSlot(when, slots);
  if (mostOverlapped) return mostOverlapped;

  const [nearest] = slots
    .filter((slot) => slot.when.date === when.date)
    .sort((a, b) => minutesApart(a.when, when) - minutesApart(b.when, when));
  return nearest;
}
