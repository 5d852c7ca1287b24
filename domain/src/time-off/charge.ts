import { type CalendarDate, datesIn, mondayOf, weekdayOf } from '../calendar/dates';
import { groupBy } from '../lists/group-by';
import type { Rule } from '../schedule/rule';
import { isInForce } from '../schedule/slots';
import { datesOf, HOURS_PER_DAY, type RequestedTime, type TimeOffRequest } from './request';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

type RuleDays = Pick<Rule, 'weekdays' | 'validFrom' | 'validTo'>;

export interface WorkWeek {
  /** Each rule counts between its own dates, so a seasonal one doesn't shape the whole year. */
  rules: RuleDays[];
  /** For the dates on which none of the rules is in force. */
  weekdays: number[];
  /** The most days that one request charges in a week. */
  maxDays: number;
}

/** What the admin set, else the weekdays of the member's rules, else Monday to Friday. */
export function workWeekOf(
  { workdays }: { workdays: number[] | null },
  rules: RuleDays[],
): WorkWeek {
  if (workdays) return { rules: [], weekdays: workdays, maxDays: workdays.length };
  return {
    rules: rules.map(({ weekdays, validFrom, validTo }) => ({ weekdays, validFrom, validTo })),
    weekdays: MONDAY_TO_FRIDAY,
    maxDays: MONDAY_TO_FRIDAY.length,
  };
}

function isInWorkWeek(date: CalendarDate, workWeek: WorkWeek): boolean {
  const ruleDays = workWeek.rules
    .filter((rule) => isInForce(rule, date))
    .flatMap((rule) => rule.weekdays);
  const weekdays = ruleDays.length > 0 ? ruleDays : workWeek.weekdays;
  return weekdays.includes(weekdayOf(date));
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
    shiftDates.has(date) || (isInWorkWeek(date, workWeek) && !holidays.includes(date));

  const workdaysByWeek = groupBy(datesIn(datesOf(time)).filter(isWorkday), mondayOf);
  const chargedDates = [...workdaysByWeek.values()].flatMap((days) =>
    days.slice(0, workWeek.maxDays),
  );
  return { hours: chargedDates.length * HOURS_PER_DAY, chargedDates };
}

export function hoursPerChargedDate({ hours, chargedDates }: Charge): number {
  return chargedDates.length === 0 ? 0 : hours / chargedDates.length;
}
