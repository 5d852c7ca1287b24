/** Works out how a file's columns are to be read, and what must be asked first. */
import { type Violation, violation } from '../api/problem';
import { quoted } from './cells';
import { type FieldFormat, fieldsOf, type FileFormat } from './format';
import { matchColumns, type SheetRow } from './header';
import {
  type ColumnMatch,
  type ImportOptions,
  type ImportQuestion,
  NO_COLUMN,
  parseColumnChoices,
} from './import';
import { type DateOrder, orderEvidenceIn } from './typed-date';

export interface Sheet {
  separator: string;
  header: SheetRow;
  /** The rows below the header. */
  rows: SheetRow[];
}

export interface MatchedColumn extends FieldFormat {
  field: string;
  index: number;
  heading: string;
  dateOrder: DateOrder | null;
  /** One of its dates that depends on the order. */
  ambiguousDate: string | null;
}

export interface Layout {
  separator: string;
  header: SheetRow;
  headings: string[];
  /** Every field, whether or not it has a column. */
  matches: ColumnMatch[];
  columns: MatchedColumn[];
  questions: ImportQuestion[];
}

export function checkColumnChoices<Values>(
  format: FileFormat<Values>,
  { header }: Sheet,
  options: ImportOptions,
): Violation[] {
  const fields = Object.keys(format.fields);
  return Object.entries(parseColumnChoices(options.columns)).flatMap(([field, column]) => {
    if (!fields.includes(field)) {
      return violation(
        'invalid',
        'columns',
        `${quoted(field)} is not one of: ${fields.join(', ')}.`,
      );
    }
    if (column <= header.cells.length) return [];
    return violation('invalid', 'columns', `The file has no column ${column}.`);
  });
}

function askDateOrder({ heading, dateOrder, ambiguousDate }: MatchedColumn): ImportQuestion[] {
  if (dateOrder || !ambiguousDate) return [];
  const message = `${quoted(ambiguousDate)} in ${quoted(heading)} could be day-first or month-first. Choose which.`;
  return [violation('date_order_needed', 'dateOrder', message)];
}

export function layoutOf<Values>(
  format: FileFormat<Values>,
  { separator, header, rows }: Sheet,
  options: ImportOptions,
): Layout {
  const headings = header.cells.map((heading, index) => heading || `Column ${index + 1}`);
  const matched = matchColumns(format, header.cells, parseColumnChoices(options.columns), rows);

  const matches: ColumnMatch[] = [];
  const columns: MatchedColumn[] = [];
  for (const [field, fieldFormat] of fieldsOf(format)) {
    const column = matched[field] ?? NO_COLUMN;
    const index = column - 1;
    const heading = headings[index];
    const texts = heading ? rows.map(({ cells }) => cells[index] ?? '') : [];
    matches.push({ field, label: fieldFormat.label, column, example: texts.find(Boolean) ?? '' });
    if (!heading) continue;

    const { ambiguous, proven } = orderEvidenceIn(fieldFormat.holds === 'dates' ? texts : []);
    const dateOrder = options.dateOrder ?? proven;
    columns.push({ ...fieldFormat, field, index, heading, dateOrder, ambiguousDate: ambiguous });
  }

  const has = (field: keyof Values): boolean => columns.some((column) => column.field === field);
  // One answer serves every date column, so it is asked once.
  const dateQuestion = columns.flatMap(askDateOrder).slice(0, 1);
  const questions = [...format.questions(has, options), ...dateQuestion];
  return { separator, header, headings, matches, columns, questions };
}
