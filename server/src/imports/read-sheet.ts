/** Turns an uploaded file into a header and rows of trimmed text. */
import { isUtf8 } from 'node:buffer';
import type { FileFormat } from '@dutylane/domain/spreadsheets/format';
import { withoutGuard } from '@dutylane/domain/spreadsheets/formulas';
import {
  countKnownHeadings,
  findHeader,
  HEADER_SEARCH_ROWS,
  type SheetRow,
} from '@dutylane/domain/spreadsheets/header';
import { MAX_FILE_COLUMNS, MAX_FILE_ROWS } from '@dutylane/domain/spreadsheets/import';
import type { Sheet } from '@dutylane/domain/spreadsheets/layout';
import { countOf } from '@dutylane/domain/text/count-of';
import Papa from 'papaparse';
import { invalidField, type Refusal } from '../http/refusal';

/** The comma loses a tie, so that a single column can hold "Ruiz, Ana". */
const SEPARATORS = [';', '\t', '|', ','];
const HEADER_SEARCH_CHARACTERS = 64_000;
/** A spreadsheet can save this many rows, most of them empty. */
const MAX_ROWS_WITH_EMPTY = 2 ** 20;

function badFile(code: string, message: string): Refusal {
  return invalidField(code, 'file', message);
}

function tooManyRows(): Refusal {
  const limit = countOf(MAX_FILE_ROWS, 'row');
  return badFile('too_many_rows', `The file has more than ${limit}. Split it into smaller files.`);
}

function textOf(file: Buffer): string {
  if (!isUtf8(file) || file.includes(0)) {
    throw badFile('not_utf8', 'The file is not UTF-8 text. Save it as "CSV UTF-8" and try again.');
  }
  return new TextDecoder().decode(file);
}

/** Evens out accents, line ends and no-break spaces, and blanks the code fence of a pasted table. */
function tidied(text: string): string {
  return text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ')
    .replace(/^```\w*$/gm, '');
}

/**
 * The separator that gives the best header. Papa Parse's own guess goes by the rows' lengths,
 * which titles and decimal commas mislead.
 */
function separatorOf<Values>(format: FileFormat<Values>, text: string): string {
  const top = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const tries = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(top, { delimiter, skipEmptyLines: 'greedy' });
    const rows = data.map((cells, row) => ({ row, cells }));
    const headings = findHeader(format, rows)?.cells ?? [];
    return { delimiter, known: countKnownHeadings(format, headings), width: headings.length };
  });
  const [best] = tries.sort((a, b) => b.known - a.known || b.width - a.width);
  return best?.delimiter ?? ',';
}

/** Papa Parse takes a quote for plain text if a space comes before it, as in `12, "Smith, Jones"`. */
function withoutSpacesBeforeQuotes(text: string, separator: string): string {
  const quotedCell = new RegExp(`(^|[${separator}]) *((?:"[^"]*"){1,1000})`, 'gm');
  return text.includes(' "') ? text.replace(quotedCell, '$1$2') : text;
}

function filledRows(text: string, separator: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(withoutSpacesBeforeQuotes(text, separator), {
    delimiter: separator,
    newline: '\n',
    // Fast mode splits the whole text before the first step can refuse it.
    fastMode: false,
    step({ data, errors }) {
      row += 1;
      if (errors.length > 0) {
        // The rows after it would be swallowed into one cell, so none of the file can be trusted.
        throw badFile(
          'stray_quote',
          `Row ${row} has a quotation mark (") out of place. Remove it.`,
        );
      }
      if (data.length > MAX_FILE_COLUMNS) {
        throw badFile('too_many_columns', `Row ${row} has more than ${MAX_FILE_COLUMNS} columns.`);
      }
      if (rows.length > MAX_FILE_ROWS + HEADER_SEARCH_ROWS || row > MAX_ROWS_WITH_EMPTY + 1) {
        throw tooManyRows();
      }
      const cells = data.map((cell) => withoutGuard(cell.trim()));
      if (cells.some(Boolean)) rows.push({ row, cells });
    },
  });
  return rows;
}

export function readSheet<Values>(format: FileFormat<Values>, file: Buffer): Sheet {
  const text = tidied(textOf(file));
  const separator = separatorOf(format, text);
  const filled = filledRows(text, separator);
  const header = findHeader(format, filled);
  if (!header) throw badFile('empty_file', 'The file is empty.');

  const rows = filled.filter(({ row }) => row > header.row);
  if (rows.length > MAX_FILE_ROWS) throw tooManyRows();
  return { separator, header, rows };
}
