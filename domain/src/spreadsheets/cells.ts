/** Readers for one filled cell. The limits on a value are those of its form's schema. */
import type { Schema } from 'yup';
import { validate } from '../api/validate';
import type { CalendarDate } from '../calendar/dates';
import { amountCents } from '../fleet/expense';
import { currencyMarkIn, parseCents } from '../fleet/money';
import { type DateOrder, parseDate } from './typed-date';

const MAX_QUOTED_LENGTH = 40;

/** What people type where they have no value. */
export const PLACEHOLDER = /^(#?n\/?a|none|null|unknown|tbd|[-–—?]+)$/i;

/** What a reader gives in place of a value. */
export class Unreadable {
  constructor(readonly message: string) {}
}

export type CellReader<Value> = (text: string, dateOrder: DateOrder | null) => Value | Unreadable;

/** A cell's text, short enough for a message. */
export function quoted(text: string): string {
  const start = [...text.slice(0, 2 * MAX_QUOTED_LENGTH)].slice(0, MAX_QUOTED_LENGTH).join('');
  return start === text ? `“${text}”` : `“${start}…”`;
}

/** Equal for texts that differ only in letter case, spacing or how their accents are stored. */
export function looseKey(text: string): string {
  return text.normalize().toLowerCase().replace(/\s+/g, ' ');
}

function checkedBy<Value>(
  schema: Schema<Value>,
  input: string | number,
): NonNullable<Value> | Unreadable {
  const result = validate(schema, input);
  if (!result.valid) return new Unreadable(result.violations.map((each) => each.message).join(' '));
  return result.value ?? new Unreadable('This cell has no value.');
}

/** Reads a cell as the form reads one of its fields. */
export function formCell<Form, Name extends keyof Form>(
  form: Schema<Form> & { fields: Record<Name, unknown> },
  name: Name,
): CellReader<NonNullable<Form[Name]>> {
  return (text) => checkedBy(form.fields[name] as Schema<Form[Name]>, text);
}

/** For figures, which some keyboards type as full-width digits. */
export function inPlainDigits<Value>(read: CellReader<Value>): CellReader<Value> {
  return (text, dateOrder) => read(text.normalize('NFKC'), dateOrder);
}

/** For a field whose form would take "N/A" as a value. */
export function unlessPlaceholder<Value>(read: CellReader<Value>): CellReader<Value | undefined> {
  return (text, dateOrder) => (PLACEHOLDER.test(text) ? undefined : read(text, dateOrder));
}

/** Reads any of the words listed for a value. The first word of each is the one that is suggested. */
export function choiceCell<Value extends string>(
  words: Record<Value, string[]>,
): CellReader<Value> {
  const keyOf = (word: string): string => looseKey(word).replace(/[ _.-]/g, '');
  const choices = Object.entries(words) as [Value, string[]][];
  const values = new Map(
    choices.flatMap(([value, all]) => all.map((word) => [keyOf(word), value])),
  );
  const suggested = choices.map(([, [first]]) => first).join(', ');
  return (text) =>
    values.get(keyOf(text)) ?? new Unreadable(`${quoted(text)} is not one of: ${suggested}.`);
}

/** A column has no order only when none of its dates reads two ways. */
export const dateCell: CellReader<CalendarDate> = (text, order) => {
  const date = parseDate(text, 'month-first') ?? parseDate(text, 'day-first');
  if (!date) return new Unreadable(`${quoted(text)} is not a date. Write it like 2027-06-23.`);
  if (!order) return date;
  return parseDate(text, order) ?? new Unreadable(`${quoted(text)} is not a ${order} date.`);
};

const NEGATIVE = /^\D{0,4}[-−(]\D{0,4}\d|\d ?(-|CR)$/i;
const THOUSANDS_OR_DECIMALS = /^\D*\d{1,3}[.,]\d{3}\D*$/;

function centsIn(text: string): number | Unreadable {
  const cents = parseCents(text);
  if (cents !== null) return checkedBy(amountCents, cents);
  if (NEGATIVE.test(text)) {
    return new Unreadable(`${quoted(text)} is a refund. An expense must be more than 0.`);
  }
  return new Unreadable(
    THOUSANDS_OR_DECIMALS.test(text)
      ? `${quoted(text)} could be thousands or decimals. Write it with two decimals.`
      : `${quoted(text)} is not an amount. Write it like 48.70 or 2,310.40.`,
  );
}

export interface Amount {
  cents: number;
  /** The sign or code that it was written with, or empty. */
  currencyMark: string;
}

export const amountCell = inPlainDigits<Amount>((text) => {
  const cents = centsIn(text);
  return cents instanceof Unreadable ? cents : { cents, currencyMark: currencyMarkIn(text) };
});
