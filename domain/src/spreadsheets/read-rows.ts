import { quoted, Unreadable } from './cells';
import type { SheetRow } from './header';
import type { ImportProblem } from './import';
import type { Layout, MatchedColumn } from './layout';

/** A row whose every cell could be read. An empty cell gives no value at all. */
export interface ReadRow<Values> {
  row: number;
  values: Values;
}

const PLACEHOLDER = /^(n\/?a|none|null|unknown|tbd|[-–—?]+)$/i;
const TOTALS_LABEL = /^(grand |sub-?)?totals?( (vehicles|units|members|drivers))?[:\s\d]*$/i;

/** Why a row is not a record at all, if it isn't. */
function faultOfRow(cells: string[], { header, columns }: Layout): string | null {
  const extra = cells.slice(header.cells.length).find(Boolean);
  if (extra) {
    return `${quoted(extra)} is past the last column. Put quotes around a value that holds the separator.`;
  }
  if (columns.every(({ index }) => cells[index] && cells[index] === header.cells[index])) {
    return 'This row repeats the headings.';
  }
  if (columns.some(({ index, required }) => required && TOTALS_LABEL.test(cells[index] ?? ''))) {
    return 'This row holds totals.';
  }
  return null;
}

function readCell(text: string, column: MatchedColumn): unknown {
  if (!text) return column.required ? new Unreadable(`${column.label} is missing.`) : undefined;

  const value = column.read(text, column.dateOrder);
  const standsForEmpty = value instanceof Unreadable && !column.required && PLACEHOLDER.test(text);
  return standsForEmpty ? undefined : value;
}

/** Dates, units and vendors come up again and again, so each distinct text is read once. */
function rememberingReader(column: MatchedColumn): (text: string) => unknown {
  const known = new Map<string, unknown>();
  return (text) => {
    if (!known.has(text)) known.set(text, readCell(text, column));
    return known.get(text);
  };
}

/** Takes a file's rows one at a time, and sorts them into good rows and problems. */
export class RowReader<Values> {
  readonly rows: ReadRow<Values>[] = [];
  readonly problems: ImportProblem[] = [];
  private readonly readers;

  constructor(private readonly layout: Layout) {
    this.readers = layout.columns.map((column) => ({ column, read: rememberingReader(column) }));
  }

  add({ row, cells }: SheetRow): void {
    const fault = faultOfRow(cells, this.layout);
    if (fault) {
      this.problems.push({ row, column: null, message: fault });
      return;
    }

    const values: Record<string, unknown> = {};
    const problems: ImportProblem[] = [];
    for (const { column, read } of this.readers) {
      const value = read(cells[column.index] ?? '');
      if (value instanceof Unreadable) {
        problems.push({ row, column: column.heading, message: value.message });
      } else if (value !== undefined) {
        values[column.field] = value;
      }
    }

    if (problems.length > 0) this.problems.push(...problems);
    else this.rows.push({ row, values: values as Values });
  }
}
