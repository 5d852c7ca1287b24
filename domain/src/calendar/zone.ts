/**
 * Converts between instants (milliseconds since the epoch) and a company's wall clock.
 * It asks moment-timezone for offsets only: building a moment for each row is far too slow on a
 * phone.
 */
import moment from 'moment-timezone';
import { type CalendarDate, type ClockTime, MINUTE_MS } from './dates';

function zoneNamed(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new Error(`Unknown timezone: ${timezone}`);
  return zone;
}

export function timezoneNames(): string[] {
  return moment.tz.names();
}

export function isTimezone(name: string): boolean {
  return timezoneNames().includes(name);
}

/** A time that a clock change skips moves forward by the gap. A repeated time is the first one. */
export function instantAt(date: CalendarDate, time: ClockTime, timezone: string): number {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  return wallClock + zoneNamed(timezone).parse(wallClock) * MINUTE_MS;
}

function wallClockAt(instant: number | Date, timezone: string): string {
  const time = instant.valueOf();
  return new Date(time - zoneNamed(timezone).utcOffset(time) * MINUTE_MS).toISOString();
}

export function localDate(instant: number | Date, timezone: string): CalendarDate {
  return wallClockAt(instant, timezone).slice(0, 10);
}

export function localTime(instant: number | Date, timezone: string): ClockTime {
  return wallClockAt(instant, timezone).slice(11, 16);
}
