/** Nothing is converted: every expense is saved in the company's currency. */
import { currencyMeantBy } from '../fleet/money';
import { quoted } from './cells';
import type { ExpenseValues } from './expense-file';
import type { Objection } from './plan';
import type { ReadRow } from './read-rows';

/**
 * The other currency that every amount is marked with, if there is one. A company has USD until it
 * says otherwise, so such a file more likely shows its real currency than a foreign one.
 */
export function soleOtherCurrency(rows: ReadRow<ExpenseValues>[], own: string): string | null {
  const [first = own, second] = new Set(
    rows.map(({ values }) => currencyMeantBy(values.amount.currencyMark, own)),
  );
  return first === own || second ? null : first;
}

export function otherCurrencyWarning(other: string, own: string): string {
  return `The amounts are in ${other}, but the company’s currency is ${own}. They are saved as ${own}, not converted. To keep them in ${other}, change the company’s currency first.`;
}

export function objectionToCurrency(
  { row, values }: ReadRow<ExpenseValues>,
  own: string,
  soleOther: string | null,
): Objection | null {
  if (values.currency && currencyMeantBy(values.currency, own) !== own) {
    const message = `${quoted(values.currency)} is not the company’s currency, ${own}.`;
    return { row, field: 'currency', message };
  }
  const expected = values.currency ? own : (soleOther ?? own);
  const marked = currencyMeantBy(values.amount.currencyMark, own);
  if (marked === expected) return null;
  const message = `This amount is in ${marked}, not in the company’s currency, ${own}.`;
  return { row, field: 'amount', message };
}
