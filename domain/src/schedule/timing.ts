import { addDays, type CalendarDate, type ClockTime, mondayOf, weekdayOf } from '../calendar/dates';
import { dayLabel, weekdayLabel } from '../calendar/labels';
import { endsNextDay, minutesOf, sharedMinutes, type Span, spanOfTimes } from '../calendar/span';
import { instantAt, localDate, localTime } from '../calendar/zone';

/** A shift's time as people enter it, on the company's clock. It belongs to the date it starts on. */
export interface ShiftTimes {
  date: CalendarDate;
  startTime: ClockTime;
  endTime: ClockTime;
}

export interface WeekShare {
  monday: CalendarDate;
  minutes: number;
}

/** Everything that the rules ask about a shift's time, worked out once. */
export interface Timing extends ShiftTimes, Span {
  weekday: number;
  /** Two shares when the shift runs past Monday 00:00. */
  weeks: WeekShare[];
}

function splitAtMonday(span: Span, date: CalendarDate, timezone: string): WeekShare[] {
  const monday = mondayOf(date);
  const nextMonday = addDays(monday, 7);
  const nextWeek = { start: instantAt(nextMonday, '00:00', timezone), end: Infinity };
  const minutesNextWeek = sharedMinutes(span, nextWeek);
  return [
    { monday, minutes: minutesOf(span) - minutesNextWeek },
    { monday: nextMonday, minutes: minutesNextWeek },
  ].filter((share) => share.minutes > 0);
}

export function timingOfSpan(span: Span, timezone: string): Timing {
  const date = localDate(span.start, timezone);
  return {
    date,
    startTime: localTime(span.start, timezone),
    endTime: localTime(span.end, timezone),
    start: span.start,
    end: span.end,
    weekday: weekdayOf(date),
    weeks: splitAtMonday(span, date, timezone),
  };
}

export function timingOf(times: ShiftTimes, timezone: string): Timing {
  return timingOfSpan(spanOfTimes(times, timezone), timezone);
}

/** Whether the change gives any week more minutes than it had. */
export function addsToAWeek(before: Timing, after: Timing): boolean {
  const minutesBefore = (monday: CalendarDate): number =>
    before.weeks.find((share) => share.monday === monday)?.minutes ?? 0;
  return after.weeks.some(({ monday, minutes }) => minutes > minutesBefore(monday));
}

export function timesOf({ date, startTime, endTime }: ShiftTimes): ShiftTimes {
  return { date, startTime, endTime };
}

/** "06:00–14:00" */
export function clockLabel({ startTime, endTime }: Omit<ShiftTimes, 'date'>): string {
  return `${startTime}–${endTime}`;
}

/** "06:00–14:00", or "22:00–06:00 Thu" for a shift that runs into the next day. */
export function hoursLabel(times: ShiftTimes): string {
  const runsOvernight = endsNextDay(times.startTime, times.endTime) && times.endTime !== '00:00';
  if (!runsOvernight) return clockLabel(times);
  return `${clockLabel(times)} ${weekdayLabel(weekdayOf(addDays(times.date, 1)))}`;
}

/** "Tue, Jan 12, 06:00–14:00" */
export function shiftLabel(times: ShiftTimes): string {
  return `${dayLabel(times.date)}, ${hoursLabel(times)}`;
}
