/** Dates and durations as people read them, on screens and in alerts. */
import moment from 'moment';
import { type CalendarDate, type DateRange, yearOf } from './dates';
import { localDate, localTime } from './zone';

function format(date: CalendarDate, pattern: string): string {
  return moment.utc(Date.parse(date)).format(pattern);
}

/** "Jan 12" */
export function shortDateLabel(date: CalendarDate): string {
  return format(date, 'MMM D');
}

/** "Tue, Jan 12" */
export function dayLabel(date: CalendarDate): string {
  return format(date, 'ddd, MMM D');
}

/** "Jan 12, 2027" */
export function fullDateLabel(date: CalendarDate): string {
  return format(date, 'MMM D, YYYY');
}

/** "Tue", for weekday 2. */
export function weekdayLabel(weekday: number): string {
  return moment.weekdaysShort(weekday);
}

/** "Jan 12", "Jan 11 – 17", "Jan 25 – Feb 2" or "Dec 29, 2027 – Jan 4, 2028" */
export function rangeLabel({ from, to }: DateRange): string {
  if (from === to) return shortDateLabel(from);
  if (yearOf(from) !== yearOf(to)) return `${fullDateLabel(from)} – ${fullDateLabel(to)}`;
  const sameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${shortDateLabel(from)} – ${sameMonth ? format(to, 'D') : shortDateLabel(to)}`;
}

/** "Tue, Jan 12, 06:00" */
export function instantLabel(instant: number | Date, timezone: string): string {
  return `${dayLabel(localDate(instant, timezone))}, ${localTime(instant, timezone)}`;
}

/** Minutes as hours, to two decimals at most: 450 gives 7.5. */
export function roundedHours(minutes: number): number {
  return Math.round((minutes / 60) * 100) / 100;
}

/** "Tuesday", for weekday 2. */
export function weekdayName(weekday: number): string {
  return moment.weekdays(weekday);
}
