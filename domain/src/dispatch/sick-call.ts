import * as yup from 'yup';
import * as field from '../api/fields';
import { addDays, type ClockTime, oneDay } from '../calendar/dates';
import { roundedHours } from '../calendar/labels';
import { sharedMinutes, spanOfDates, spanOfRecord } from '../calendar/span';
import { instantAt, localTime } from '../calendar/zone';
import { sumOf } from '../lists/sum-of';
import type { Shift } from '../schedule/shift';
import type { ShiftTimes } from '../schedule/timing';
import { tidyHours } from '../time-off/balance';
import { requestsSharingDates } from '../time-off/clashes';
import { HOURS_PER_DAY, type RequestedTime, type TimeOffRequest } from '../time-off/request';
import type { Candidates } from './cover';

export interface SickCallOptions extends Candidates {
  /** The sick hours that would be charged. */
  hours: number;
  shiftsToCancel: number;
  /** When the work that stays ends. Null if none of the shift was worked. */
  wentHomeAt: ClockTime | null;
  /** What a stand-in would work. Null when the shift is already over. */
  shift: ShiftTimes | null;
}

export interface SickCallResult {
  request: TimeOffRequest;
  cover: Shift | null;
}

export type SickTime = RequestedTime & Pick<TimeOffRequest, 'awayFrom' | 'awayUntil'>;

/** The moment within the shift that has this clock time. Null if the shift has no such moment. */
export function momentInShift(shift: Shift, time: ClockTime, timezone: string): number | null {
  const date = time < shift.startTime ? addDays(shift.date, 1) : shift.date;
  const moment = instantAt(date, time, timezone);
  return moment < Date.parse(shift.end) ? moment : null;
}

/**
 * Sick time that begins at `start`, in the chosen shift, and takes the rest of that working day.
 * It is a whole day, unless earlier work or other time off on that day has to stay. Then it is a
 * partial request that charges the hours missed.
 */
export function sickTimeFrom(
  start: number,
  chosen: Shift,
  driver: { shifts: Shift[]; requests: TimeOffRequest[] },
  timezone: string,
): SickTime {
  const dates = { startDate: chosen.date, endDate: chosen.date };
  const work = driver.shifts.filter((shift) => shift.date === chosen.date).map(spanOfRecord);
  const otherTimeOff = requestsSharingDates(dates, driver.requests);
  if (otherTimeOff.length === 0 && work.every((shift) => shift.start >= start)) {
    return { ...dates, partialHours: null, partialStart: null, awayFrom: null, awayUntil: null };
  }

  const midnight = spanOfDates(oneDay(chosen.date), timezone).end;
  const away = { start, end: Math.max(midnight, ...work.map((shift) => shift.end)) };
  const hoursMissed = roundedHours(sumOf(work, (shift) => sharedMinutes(shift, away)));
  const hoursLeft = HOURS_PER_DAY - sumOf(otherTimeOff, (request) => request.partialHours ?? 0);
  return {
    ...dates,
    partialHours: Math.min(hoursMissed, tidyHours(hoursLeft)),
    partialStart: localTime(start, timezone),
    awayFrom: new Date(away.start).toISOString(),
    awayUntil: new Date(away.end).toISOString(),
  };
}

const wentHomeAt = field.time('Time they went home').nullable();

/** `driverUid` is whose shift it was when it was shown, so a hand-over since then is noticed. */
export const sickCallSchema = yup.object({
  driverUid: field.id('Driver'),
  wentHomeAt,
  standInUid: field.id('Stand-in').nullable(),
});
export type SickCall = yup.InferType<typeof sickCallSchema>;

export const sickRequestSchema = yup.object({ id: field.id('Id'), wentHomeAt });
export type SickRequest = yup.InferType<typeof sickRequestSchema>;
