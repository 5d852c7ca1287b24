/** How a row of an expense file is known again, even after its expense has been corrected. */
import type { Vehicle } from '../fleet/vehicle';
import { looseKey } from './cells';
import type { ExpenseValues } from './expense-file';
import type { ReadRow } from './read-rows';

/** A one-way hash. Columns that are not imported can hold names and card numbers. */
export type Digest = (text: string) => string;

/** A spreadsheet saves "03,50" as "3.5". */
const FIGURE = /^(\d{1,30})(?:[.,](\d{1,30}))?$/;

function cellKey(text: string): string {
  const [isFigure, whole = '', decimals = ''] = FIGURE.exec(text) ?? [];
  return isFigure ? `${whole.replace(/^0+/, '')}.${decimals.replace(/0+$/, '')}` : looseKey(text);
}

/**
 * Two lines. The first stands for the whole row, whichever fields its other cells were matched to.
 * The second is for its transaction number, if it has one.
 */
export function importKeyOf(
  { values, otherCells }: ReadRow<ExpenseValues>,
  vehicle: Vehicle,
  digest: Digest,
): string {
  const purchase = `${values.date}|${looseKey(vehicle.unitNumber)}|${values.amount.cents}`;
  const others = digest(otherCells.map(cellKey).sort().join('|'));
  const transaction = values.reference ? `${purchase}|${looseKey(values.reference)}` : '';
  return `${purchase}|${others}\n${transaction}`;
}

export function rowKeyIn(importKey: string | null): string | undefined {
  return importKey?.split('\n')[0];
}

export function transactionKeyIn(importKey: string | null): string | undefined {
  return importKey?.split('\n')[1];
}
