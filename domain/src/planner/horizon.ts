/** Which slots a Generate and a daily top-up each cover. */
import { addDays, type CalendarDate, type DateRange, weekOf } from '../calendar/dates';
import { localDate, localTime } from '../calendar/zone';
import { GENERATED_DAYS, type Rule } from '../schedule/rule';

export function horizonOf(today: CalendarDate): CalendarDate {
  return addDays(today, GENERATED_DAYS);
}

/** The past week shows whose turn is next. The last week is whole because hours are weekly. */
export function datesToConsider(today: CalendarDate): DateRange {
  return { from: addDays(today, -7), to: weekOf(horizonOf(today)).to };
}

/** Generate stops at this clock time on the last day, so it covers eight whole weeks at any hour. */
export function lastDateToGenerate(rule: Rule, now: Date, timezone: string): CalendarDate {
  const horizon = horizonOf(localDate(now, timezone));
  return rule.startTime <= localTime(now, timezone) ? horizon : addDays(horizon, -1);
}

/** It stops at the rule's last day, so that the top-up carries on if that day is moved later. */
export function generatedThrough(rule: Rule, planned: CalendarDate): CalendarDate {
  const { lastGeneratedThrough: before, validTo } = rule;
  const furthest = before !== null && before > planned ? before : planned;
  return validTo !== null && validTo < furthest ? validTo : furthest;
}
