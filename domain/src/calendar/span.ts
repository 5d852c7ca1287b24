import { addDays, type CalendarDate, type ClockTime, type DateRange, MINUTE_MS } from './dates';
import { instantAt } from './zone';

/** A stretch of time in epoch milliseconds. It holds its start and not its end. */
export interface Span {
  start: number;
  end: number;
}

/** An end time that is not after the start time falls on the next day. */
export function endsNextDay(startTime: ClockTime, endTime: ClockTime): boolean {
  return endTime <= startTime;
}

export function spanOfTimes(
  times: { date: CalendarDate; startTime: ClockTime; endTime: ClockTime },
  timezone: string,
): Span {
  const { date, startTime, endTime } = times;
  const endDate = endsNextDay(startTime, endTime) ? addDays(date, 1) : date;
  return {
    start: instantAt(date, startTime, timezone),
    end: instantAt(endDate, endTime, timezone),
  };
}

/** From the first moment of the first date to the end of the last. */
export function spanOfDates({ from, to }: DateRange, timezone: string): Span {
  return {
    start: instantAt(from, '00:00', timezone),
    end: instantAt(addDays(to, 1), '00:00', timezone),
  };
}

/** Spans that only touch don't overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function minutesOf(span: Span): number {
  return (span.end - span.start) / MINUTE_MS;
}

export function sharedMinutes(a: Span, b: Span): number {
  return Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start)) / MINUTE_MS;
}

/** The span of a stored record, whose instants are ISO 8601 text. */
export function spanOfRecord(record: { start: string; end: string }): Span {
  return { start: Date.parse(record.start), end: Date.parse(record.end) };
}

/** The time between two spans. Negative when they overlap. */
export function minutesApart(a: Span, b: Span): number {
  return Math.max(a.start - b.end, b.start - a.end) / MINUTE_MS;
}

export function isSameSpan(a: Span, b: Span): boolean {
  return a.start === b.start && a.end === b.end;
}
