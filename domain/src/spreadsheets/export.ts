import * as yup from 'yup';
import * as field from '../api/fields';
import type { DateRange } from '../calendar/dates';
import type { Permission } from '../team/permissions';

export const EXPORT_KINDS = ['hours', 'timeoff', 'vehicles', 'expenses'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const EXPORT_PERMISSIONS: Record<ExportKind, Permission> = {
  hours: 'timeOff.manage',
  timeoff: 'timeOff.manage',
  vehicles: 'fleet.manage',
  expenses: 'fleet.manage',
};

/** With no year, an export holds every year. */
export const exportYearSchema = yup.object({ year: field.year() });
export type ExportYear = yup.InferType<typeof exportYearSchema>;

export type ExportPeriod = Partial<DateRange> & ExportYear;

/** "dutylane-expenses-2027.csv" */
export function exportFileName(kind: ExportKind, { year, from, to }: ExportPeriod = {}): string {
  return `${['dutylane', kind, year, from, to].filter(Boolean).join('-')}.csv`;
}
