import { type CalendarDate, type DateRange, isWithin, MINUTE_MS } from '../calendar/dates';
import { overlaps, type Span } from '../calendar/span';
import { instantAt } from '../calendar/zone';
import { datesOf, type RequestedTime, type TimeOffRequest } from './request';

/** Time off as the schedule sees it: when someone is away, and nothing about why. */
export interface Absence extends DateRange {
  driverUid: string;
  /** Null for whole days. */
  hours: Span | null;
}

/** A request, saved or not. */
export type TimeAway = RequestedTime & Partial<Pick<TimeOffRequest, 'awayFrom' | 'awayUntil'>>;

/** The hours for which a partial request keeps someone away. Null for whole days. */
export function partialSpan(time: TimeAway, timezone: string): Span | null {
  if (time.partialHours === null || time.partialStart === null) return null;
  const start = time.awayFrom
    ? Date.parse(time.awayFrom)
    : instantAt(time.startDate, time.partialStart, timezone);
  if (time.awayUntil) return { start, end: Date.parse(time.awayUntil) };
  return { start, end: start + Math.round(time.partialHours * 60) * MINUTE_MS };
}

export function absenceOf(request: TimeAway & { driverUid: string }, timezone: string): Absence {
  const hours = partialSpan(request, timezone);
  return { driverUid: request.driverUid, ...datesOf(request), hours };
}

export function takesWholeDay(absence: Absence, date: CalendarDate): boolean {
  return !absence.hours && isWithin(date, absence);
}

/** Whole days take the shifts that start on them. Part of a day takes the shifts that it overlaps. */
export function keepsFrom(absence: Absence, shift: Span & { date: CalendarDate }): boolean {
  if (absence.hours) return overlaps(absence.hours, shift);
  return isWithin(shift.date, absence);
}
