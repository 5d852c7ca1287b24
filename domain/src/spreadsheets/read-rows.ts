import { PLACEHOLDER, Unreadable } from './cells';
import type { SheetRow } from './header';
import type { ImportProblem } from './import';
import type { Layout, MatchedColumn } from './layout';
import { remembering } from './remembering';
import { faultOfRow } from './row-faults';

/** A row whose every cell could be read. An empty cell gives no value at all. */
export interface ReadRow<Values> {
  row: number;
  values: Values;
  /** The filled cells outside the required columns, whether or not they became values. */
  otherCells: string[];
}

function readCell(text: string, column: MatchedColumn): unknown {
  if (!text) return column.required ? new Unreadable(`${column.label} is missing.`) : undefined;

  const value = column.read(text, column.dateOrder);
  const standsForEmpty = value instanceof Unreadable && !column.required && PLACEHOLDER.test(text);
  return standsForEmpty ? undefined : value;
}

/** Takes a file's rows one at a time, and sorts them into good rows and problems. */
export class RowReader<Values> {
  readonly rows: ReadRow<Values>[] = [];
  readonly problems: ImportProblem[] = [];
  private readonly readers;
  private readonly requiredIndexes;

  constructor(private readonly layout: Layout) {
    this.readers = layout.columns.map((column) => ({
      column,
      read: remembering((text) => readCell(text, column)),
    }));
    this.requiredIndexes = layout.columns.filter((each) => each.required).map((each) => each.index);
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

    const otherCells = cells.filter((text, index) => text && !this.requiredIndexes.includes(index));
    if (problems.length > 0) this.problems.push(...problems);
    else this.rows.push({ row, values: values as Values, otherCells });
  }
}
