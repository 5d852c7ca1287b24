import { type CalendarDate, datesIn, mondayOf, weekdayOf } from '../calendar/dates';
import { groupBy } from '../lists/group-by';
import { datesOf, HOURS_PER_DAY, type RequestedTime, type TimeOffRequest } from './request';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export interface WorkWeek {
  weekdays: number[];
  /** The most days that one request charges in a week. */
  maxDays: number;
}

/** What the admin set, else the weekdays of the member's rules, else Monday to Friday. */
export function workWeekOf(
  member: { workdays: number[] | null },
  rules: { weekdays: number[] }[],
): WorkWeek {
  if (member.workdays) return { weekdays: member.workdays, maxDays: member.workdays.length };
  const ruleDays = [...new Set(rules.flatMap((rule) => rule.weekdays))];
  return {
    weekdays: ruleDays.length > 0 ? ruleDays : MONDAY_TO_FRIDAY,
    maxDays: MONDAY_TO_FRIDAY.length,
  };
}

export interface WorkCalendar {
  workWeek: WorkWeek;
  holidays: CalendarDate[];
  /** The member's scheduled shifts. */
  shifts: { date: CalendarDate }[];
}

export type Charge = Pick<TimeOffRequest, 'hours' | 'chargedDates'>;

export function chargeFor(
  time: RequestedTime,
  { workWeek, holidays, shifts }: WorkCalendar,
): Charge {
  if (time.partialHours !== null)
    return { hours: time.partialHours, chargedDates: [time.startDate] };

  const shiftDates = new Set(shifts.map((shift) => shift.date));
  const isWorkday = (date: CalendarDate): boolean =>
    shiftDates.has(date) ||
    (workWeek.weekdays.includes(weekdayOf(date)) && !holidays.includes(date));

  const workdaysByWeek = groupBy(datesIn(datesOf(time)).filter(isWorkday), mondayOf);
  const chargedDates = [...workdaysByWeek.values()].flatMap((days) =>
    days.slice(0, workWeek.maxDays),
  );
  return { hours: chargedDates.length * HOURS_PER_DAY, chargedDates };
}

export function hoursPerChargedDate({ hours, chargedDates }: Charge): number {
  return chargedDates.length === 0 ? 0 : hours / chargedDates.length;
}
