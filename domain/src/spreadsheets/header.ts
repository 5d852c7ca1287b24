/** Finds a file's row of headings, and the column of each field. */
import { isCurrencyMark } from '../fleet/money';
import { PLACEHOLDER } from './cells';
import { fieldsOf, type FileFormat, type VagueName } from './format';
import { type ColumnChoices, NO_COLUMN } from './import';

/** A row that is not empty, with the number that a spreadsheet shows beside it. */
export interface SheetRow {
  row: number;
  cells: string[];
}

/** Titles and export details can fill this many rows, the header included. */
export const HEADER_SEARCH_ROWS = 30;

const SAMPLE_ROWS = 200;

const IN_BRACKETS = /[([]([^()[\]]*)[)\]]/g;
const FILLING_HINT = /^(required|optional|[dmy]{1,4}([ ./-][dmy]{1,4}){2}|yyyymmdd)$/;

/** "(required)" and "(EUR)" say how to fill a column, while "(per gal)" says what it is. */
function isHint(text: string): boolean {
  return FILLING_HINT.test(text) || isCurrencyMark(text);
}

/** "Unit #", "UNIT_NO." and "Unit number (required)" all give "unitnumber". */
function headingKey(heading: string): string {
  return heading
    .toLowerCase()
    .replace(IN_BRACKETS, (_brackets, text: string) => (isHint(text.trim()) ? '' : ` ${text}`))
    .replace(/#|(^|[\s_.-])(no|nr|num|nbr)\b/g, 'number')
    .replace(/\band\b|[^\p{L}\d]/gu, '');
}

function sampleOf(rows: SheetRow[], index: number): string[] {
  const texts = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells[index] ?? '');
  return texts.filter((text) => text && !PLACEHOLDER.test(text));
}

function columnCalled(name: string | VagueName, headingKeys: string[], rows: SheetRow[]): number {
  if (typeof name === 'string') return headingKeys.indexOf(headingKey(name)) + 1;

  const column = columnCalled(name.name, headingKeys, rows);
  if (column === NO_COLUMN) return NO_COLUMN;
  return name.fits({ texts: sampleOf(rows, column - 1), headingKeys }) ? column : NO_COLUMN;
}

/** The column of every field. A person's choices come first, and no column is matched twice. */
export function matchColumns<Values>(
  format: FileFormat<Values>,
  headings: string[],
  choices: ColumnChoices = {},
  rows: SheetRow[] = [],
): ColumnChoices {
  const keys = headings.map(headingKey);
  const matched = { ...choices };
  for (const [field, { names }] of fieldsOf(format)) {
    const taken = [NO_COLUMN, ...Object.values(matched)];
    const candidates = names.map((name) => columnCalled(name, keys, rows));
    matched[field] ??= candidates.find((column) => !taken.includes(column)) ?? NO_COLUMN;
  }
  return matched;
}

export function countKnownHeadings<Values>(format: FileFormat<Values>, cells: string[]): number {
  const valueKeys = (format.alsoValues ?? []).map(headingKey);
  const telling = cells.filter(
    (cell, index) => index === 0 || !valueKeys.includes(headingKey(cell)),
  );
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
