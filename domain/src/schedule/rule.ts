import * as yup from 'yup';
import * as field from '../api/fields';
import { type Violation, violation } from '../api/problem';
import type { CalendarDate, ClockTime } from '../calendar/dates';
import { spanOfTimes } from '../calendar/span';
import { checkLength } from './checks';
import type { SlotCoverage } from './coverage';
import { clockLabel } from './timing';

export const GENERATED_DAYS = 56;
const MAX_DRIVERS_ON_A_RULE = 2000;

export interface Rule {
  id: string;
  companyId: string;
  name: string;
  weekdays: number[];
  startTime: ClockTime;
  endTime: ClockTime;
  minDrivers: number;
  maxDrivers: number;
  /** In the order that they take turns. */
  driverUids: string[];
  validFrom: CalendarDate;
  validTo: CalendarDate | null;
  runsOnHolidays: boolean;
  /** The last date that has been planned, and the date that was done. Null before the first Generate. */
  lastGeneratedThrough: CalendarDate | null;
  lastGeneratedOn: CalendarDate | null;
  version: number;
}

export interface ShortSlot extends SlotCoverage {
  /** "2 on time off, 1 at the weekly limit" */
  why: string;
}

export interface GenerationSummary {
  created: number;
  shortSlots: ShortSlot[];
}

/** What editing or ending a rule does to its future shifts. */
export interface RuleChangePreview {
  /** Shifts that take the rule's new times. */
  moved: number;
  cancelled: number;
  /** Shifts that someone placed or edited by hand, which stay as they are. */
  kept: number;
}

export function ruleLabel(rule: Pick<Rule, 'name' | 'startTime' | 'endTime'>): string {
  return rule.name || clockLabel(rule);
}

export function hasRuleEnded(
  rule: Pick<Rule, 'validFrom' | 'validTo'>,
  today: CalendarDate,
): boolean {
  return rule.validTo !== null && (rule.validTo < today || rule.validTo < rule.validFrom);
}

const details = {
  name: field.text('Name', 100),
  weekdays: field.weekdays('Weekdays').min(1, 'Choose at least one weekday.'),
  startTime: field.time('Start time'),
  endTime: field.time('End time'),
  minDrivers: field.wholeNumber('Minimum drivers', 0, MAX_DRIVERS_ON_A_RULE),
  maxDrivers: field.wholeNumber('Maximum drivers', 1, MAX_DRIVERS_ON_A_RULE),
  driverUids: field.setOf('Drivers', field.id('A driver').required(), MAX_DRIVERS_ON_A_RULE),
  validFrom: field.date('First day'),
  validTo: field.date('Last day').nullable(),
  runsOnHolidays: field.flag('Runs on holidays'),
};

export const newRuleSchema = yup.object({
  ...details,
  id: field.id('Id'),
  weekdays: details.weekdays.required(),
  startTime: details.startTime.required(),
  endTime: details.endTime.required(),
  minDrivers: details.minDrivers.required(),
  maxDrivers: details.maxDrivers.required(),
  driverUids: details.driverUids.required(),
  validFrom: details.validFrom.required(),
});
export type NewRule = yup.InferType<typeof newRuleSchema>;

export const ruleEditSchema = yup.object({ ...details, version: field.version() });
export type RuleEdit = yup.InferType<typeof ruleEditSchema>;

/** The faults that lie between fields. An edit is checked after it is merged into its rule. */
export function checkRule(rule: NewRule): Violation[] {
  const violations: Violation[] = [];
  const badLength = checkLength(spanOfTimes({ ...rule, date: rule.validFrom }, 'UTC'));
  if (badLength) violations.push(violation('shift_length', 'endTime', badLength));
  if (rule.maxDrivers < rule.minDrivers) {
    violations.push(violation('invalid', 'maxDrivers', 'The maximum is below the minimum.'));
  }
  if (rule.validTo && rule.validTo < rule.validFrom) {
    violations.push(violation('invalid', 'validTo', 'The last day is before the first.'));
  }
  return violations;
}
