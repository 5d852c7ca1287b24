/** Finds a file's row of headings, and the column of each field. */
import { fieldsOf, type FileFormat } from './format';
import { type ColumnChoices, NO_COLUMN } from './import';

/** A row that is not empty, with the number that a spreadsheet shows beside it. */
export interface SheetRow {
  row: number;
  cells: string[];
}

/** Titles and export details can fill this many rows, the header included. */
export const HEADER_SEARCH_ROWS = 30;

/** "Unit #", "UNIT_NO." and "Unit number (required)" all give "unitnumber". */
function headingKey(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, '')
    .replace(/#|[\s_.-](no|nr|num|nbr)\b/g, 'number')
    .replace(/\band\b|[^\p{L}\d]/gu, '');
}

/** The column of every field. A person's choices come first, and no column is matched twice. */
export function matchColumns<Values>(
  format: FileFormat<Values>,
  headings: string[],
  choices: ColumnChoices = {},
): ColumnChoices {
  const keys = headings.map(headingKey);
  const matched = { ...choices };
  for (const [field, { names }] of fieldsOf(format)) {
    const taken = [NO_COLUMN, ...Object.values(matched)];
    const candidates = names.map((name) => keys.indexOf(headingKey(name)) + 1);
    matched[field] ??= candidates.find((column) => !taken.includes(column)) ?? NO_COLUMN;
  }
  return matched;
}

export function countKnownHeadings<Values>(format: FileFormat<Values>, cells: string[]): number {
  // Past the first column, "Driver" is more likely someone's role than a heading.
  const telling = cells.filter((cell, index) => index === 0 || headingKey(cell) !== 'driver');
  const columns = Object.values(matchColumns(format, telling));
  return columns.filter((column) => column !== NO_COLUMN).length;
}

/** The row with the most known headings. Among equals it is the fullest, and then the first. */
export function findHeader<Values>(
  format: FileFormat<Values>,
  rows: SheetRow[],
): SheetRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((row) => ({
    row,
    known: countKnownHeadings(format, row.cells),
    filled: row.cells.filter(Boolean).length,
  }));
  return candidates.sort((a, b) => b.known - a.known || b.filled - a.filled)[0]?.row;
}
