import { type CalendarDate, daysBetween } from '../calendar/dates';
import { countOf } from '../text/count-of';
import type { Vehicle } from './vehicle';

export const DUE_KINDS = ['registration', 'inspection'] as const;
export type DueKind = (typeof DUE_KINDS)[number];

export const DUE_FIELDS = {
  registration: 'registrationExpiry',
  inspection: 'nextInspection',
} as const;
const DUE_KIND_NAMES: Record<DueKind, string> = {
  registration: 'Registration',
  inspection: 'Inspection',
};

export interface DueDate {
  kind: DueKind;
  date: CalendarDate;
  /** Negative once it is overdue. */
  daysLeft: number;
}

/** The dates that are set. */
export function dueDatesOf(
  vehicle: Pick<Vehicle, 'registrationExpiry' | 'nextInspection'>,
  today: CalendarDate,
): DueDate[] {
  return DUE_KINDS.flatMap((kind) => {
    const date = vehicle[DUE_FIELDS[kind]];
    return date ? [{ kind, date, daysLeft: daysBetween(today, date) }] : [];
  });
}

/** The reminder stages, in days before the due date, that have been reached. */
export function stagesReached(daysLeft: number, leadDays: number): number[] {
  return [...new Set([leadDays, 7, 0])].filter((stage) => daysLeft <= stage);
}

export function isDueSoon(due: DueDate, leadDays: number): boolean {
  return stagesReached(due.daysLeft, leadDays).length > 0;
}

/**
 * A reminder is owed when a stage has been reached that is later than every stage already sent.
 * So a longer lead time set afterwards doesn't repeat a reminder.
 */
export function isReminderOwed(reached: number[], sentStages: number[]): boolean {
  return reached.some((stage) => sentStages.every((sent) => stage < sent));
}

/** "in 7 days", "today" or "4 days overdue" */
export function daysLeftLabel(daysLeft: number): string {
  if (daysLeft === 0) return 'today';
  return daysLeft > 0 ? `in ${countOf(daysLeft, 'day')}` : `${countOf(-daysLeft, 'day')} overdue`;
}

/** "Registration due in 7 days" or "Inspection 4 days overdue" */
export function dueLabel({ kind, daysLeft }: DueDate): string {
  return `${DUE_KIND_NAMES[kind]} ${daysLeft >= 0 ? 'due ' : ''}${daysLeftLabel(daysLeft)}`;
}
