import {
  type CalendarDate,
  type ClockTime,
  type DateRange,
  isWithin,
  MINUTE_MS,
} from '../calendar/dates';
import { overlaps, type Span } from '../calendar/span';
import { instantAt } from '../calendar/zone';
import { datesOf, type RequestedTime } from './request';

/** Time off as the schedule sees it: when someone is away, and nothing about why. */
export interface Absence extends DateRange {
  driverUid: string;
  /** Null for whole days. */
  hours: Span | null;
}

function spanFrom(date: CalendarDate, time: ClockTime, hours: number, timezone: string): Span {
  const start = instantAt(date, time, timezone);
  return { start, end: start + Math.round(hours * 60) * MINUTE_MS };
}

/** The hours of a partial request. Null for whole days. */
export function partialSpan(time: RequestedTime, timezone: string): Span | null {
  if (time.partialHours === null || time.partialStart === null) return null;
  return spanFrom(time.startDate, time.partialStart, time.partialHours, timezone);
}

export function absenceOf(
  request: RequestedTime & { driverUid: string; awayUntil?: string | null },
  timezone: string,
): Absence {
  const charged = partialSpan(request, timezone);
  const hours =
    charged && request.awayUntil ? { ...charged, end: Date.parse(request.awayUntil) } : charged;
  return { driverUid: request.driverUid, ...datesOf(request), hours };
}

/** Whole days take the shifts that start on them. Part of a day takes the shifts that it overlaps. */
export function keepsFrom(absence: Absence, shift: Span & { date: CalendarDate }): boolean {
  if (absence.hours) return overlaps(absence.hours, shift);
  return isWithin(shift.date, absence);
}
