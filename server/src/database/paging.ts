import { isId } from '@dutylane/domain/api/fields';
import type { Page } from '@dutylane/domain/api/page';
import { isCalendarDate } from '@dutylane/domain/calendar/dates';
import { asc, desc, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { invalidField } from '../http/refusal';

const PAGE_SIZE = 50;

const IS_VALID_KEY = {
  date: isCalendarDate,
  createdAt: (key: string) => isCalendarDate(key.slice(0, 10)) && new Date(key).toJSON() === key,
  number: (key: string) => /^\d{1,15}$/.test(key),
  startDate: isCalendarDate,
};
type SortField = keyof typeof IS_VALID_KEY;

export interface Pager<Field extends SortField> {
  afterCursor: SQL | undefined;
  order: SQL[];
  /** One more than a page, which tells whether another page follows. */
  limit: number;
  pageOf: <Row extends Record<Field | 'id', string | number>>(rows: Row[]) => Page<Row>;
}

/** Pages by a field and then by id. A cursor names the last row seen, so new rows shift nothing. */
export function pageBy<Field extends SortField>(
  table: Record<NoInfer<Field> | 'id', AnyPgColumn>,
  field: Field,
  direction: 'asc' | 'desc',
  cursor: string | undefined,
): Pager<Field> {
  const columns = [table[field], table.id];
  return {
    afterCursor: cursor ? rowsAfter(cursor) : undefined,
    order: columns.map(direction === 'asc' ? asc : desc),
    limit: PAGE_SIZE + 1,
    pageOf(rows) {
      const items = rows.slice(0, PAGE_SIZE);
      const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
      return { items, nextCursor: last ? `${String(last[field])}_${String(last.id)}` : null };
    },
  };

  function rowsAfter(lastSeen: string): SQL {
    const [key = '', id = ''] = lastSeen.split('_');
    if (!IS_VALID_KEY[field](key) || !isId(id)) {
      throw invalidField('invalid', 'cursor', 'That is not a cursor of this list.');
    }
    return direction === 'asc'
      ? sql`${columns} > (${key}, ${id})`
      : sql`${columns} < (${key}, ${id})`;
  }
}
