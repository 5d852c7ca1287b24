/** Calendar dates with no timezone. They compare and sort correctly as plain strings. */

/** `YYYY-MM-DD`. */
export type CalendarDate = string;
/** `HH:mm`, on a 24-hour clock. */
export type ClockTime = string;

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const FIRST_YEAR = 1970;
export const LAST_YEAR = 2100;

/** Weekday 0 is Sunday, and weeks are shown from Monday. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function dateAt(utcMidnight: number): CalendarDate {
  return new Date(utcMidnight).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  if (yearOf(text) < FIRST_YEAR || yearOf(text) > LAST_YEAR) return false;
  const parsed = Date.parse(text);
  // Date.parse rolls February 30 over into March, so the date must also come back unchanged.
  return !Number.isNaN(parsed) && dateAt(parsed) === text;
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dateAt(Date.parse(date) + days * DAY_MS);
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function datesIn({ from, to }: DateRange): CalendarDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addDays(from, day));
}

export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function mondayOf(date: CalendarDate): CalendarDate {
  return addDays(date, -WEEKDAYS_FROM_MONDAY.indexOf(weekdayOf(date)));
}

/** Monday to Sunday. */
export function weekOf(date: CalendarDate): DateRange {
  const from = mondayOf(date);
  return { from, to: addDays(from, 6) };
}

export function yearOf(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function wholeYear(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function oneDay(date: CalendarDate): DateRange {
  return { from: date, to: date };
}

/** The range with more days at both ends. */
export function widen({ from, to }: DateRange, days: number): DateRange {
  return { from: addDays(from, -days), to: addDays(to, days) };
}

/** The shortest range that holds all of these dates. */
export function rangeOver(date: CalendarDate, others: readonly CalendarDate[]): DateRange {
  return {
    from: others.reduce((earliest, other) => (other < earliest ? other : earliest), date),
    to: others.reduce((latest, other) => (other > latest ? other : latest), date),
  };
}

export function isWithin(date: CalendarDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}
