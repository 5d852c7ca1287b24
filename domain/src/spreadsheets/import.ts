import * as yup from 'yup';
import * as field from '../api/fields';
import type { Violation } from '../api/problem';
import { EXPENSE_CATEGORIES } from '../fleet/expense';
import { DATE_ORDERS, type DateOrder } from './typed-date';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_FILE_ROWS = 50_000;
export const MAX_FILE_COLUMNS = 500;

export type ImportKind = 'vehicles' | 'members' | 'expenses';

/** Columns count from 1, as rows do, which leaves 0 to mean that a field is not imported. */
export const NO_COLUMN = 0;

/** The column that a person chose for each field whose match they corrected. */
export type ColumnChoices = Record<string, number>;

/** "amount:11,vendor:0" */
export function formatColumnChoices(choices: ColumnChoices): string {
  return Object.entries(choices)
    .map((choice) => choice.join(':'))
    .join(',');
}

export function parseColumnChoices(text = ''): ColumnChoices {
  const pairs = [...text.matchAll(/(\w+):(\d+)/g)];
  return Object.fromEntries(pairs.map(([, name = '', column]) => [name, Number(column)]));
}

export const importOptionsSchema = yup.object({
  dryRun: field.flag('Dry run'),
  columns: field.text('Columns', 500).matches(/^\w+:\d+(,\w+:\d+)*$/, {
    message: 'Columns must pair fields with column numbers, such as date:1,amount:4.',
    excludeEmptyString: true,
  }),
  dateOrder: field.choice('Date order', DATE_ORDERS),
  /** For the expenses that name no category. */
  category: field.choice('Category', EXPENSE_CATEGORIES),
  /** For an expense file that has no column of unit numbers. */
  vehicleId: field.id('Vehicle'),
});
export type ImportOptions = yup.InferType<typeof importOptionsSchema>;

export interface ColumnMatch {
  field: string;
  label: string;
  column: number;
  /** The column's first value, or empty. Only a preview has it. */
  example?: string;
}

/** Something that the file leaves open. No row is read until it is answered. */
export type ImportQuestion = Violation<'column_needed' | 'date_order_needed' | 'vehicle_needed'>;

export interface ImportProblem {
  /** As a spreadsheet numbers it. */
  row: number;
  /** The column's heading. Null when the whole row is at fault. */
  column: string | null;
  message: string;
}

/** What an import did or, for a preview, would do. */
export interface ImportReport {
  headerRow: number;
  headings: string[];
  matches: ColumnMatch[];
  /** How dates such as 03/06/2027 were read. Null when the file has none, or it is still open. */
  dateOrder: DateOrder | null;
  questions: ImportQuestion[];
  created: number;
  updated: number;
  unchanged: number;
  leftOut: number;
  problems: ImportProblem[];
  /** What to know about the rows that are imported. */
  warnings: string[];
}
