/**
 * The fields that every schema is built from. Each takes the label that people see, so the form
 * and the API give the same plain message. All are optional until `.required()` is added.
 *
 * The transforms start from the original value because Yup's own casts are too generous: they
 * turn `true` into text and `[5]` into a number.
 */
import * as yup from 'yup';
import { FIRST_YEAR, isCalendarDate, isClockTime, LAST_YEAR } from '../calendar/dates';

yup.setLocale({
  mixed: {
    required: '${path} is required.',
    defined: '${path} is required.',
    notNull: '${path} is required.',
    oneOf: '${path} must be one of: ${values}.',
  },
  string: {
    min: '${path} must have at least ${min} characters.',
    max: '${path} must have at most ${max} characters.',
  },
  number: {
    min: '${path} must be at least ${min}.',
    max: '${path} must be at most ${max}.',
    moreThan: '${path} must be more than ${more}.',
    integer: '${path} must be a whole number.',
  },
  array: { max: '${path} can have at most ${max} entries.' },
});

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function isId(value: string): boolean {
  return UUID.test(value);
}

function ifText(convert: (text: string) => unknown): (cast: unknown, original: unknown) => unknown {
  return (_cast, original) => (typeof original === 'string' ? convert(original) : original);
}

function whenGiven<Value>(test: (value: Value) => boolean): (value?: Value | null) => boolean {
  return (value) => value === undefined || value === null || test(value);
}

/** Text exactly as it was typed, outer spaces included. */
export function exactText(label: string, maxLength: number): yup.StringSchema {
  return yup
    .string()
    .label(label)
    .transform(ifText((typed) => typed))
    .typeError('${path} must be text.')
    .max(maxLength)
    .test(
      'characters',
      '${path} has a character that cannot be saved.',
      whenGiven((value: string) => !UNSTORABLE.test(value)),
    );
}

/** Trimmed text. Null counts as empty. */
export function text(label: string, maxLength: number): yup.StringSchema {
  return exactText(label, maxLength)
    .transform(ifText((typed) => typed.trim()))
    .transform((value: unknown) => value ?? '');
}

/** Text that an edit may leave out, but may not make empty. */
export function filledText(label: string, maxLength: number): yup.StringSchema {
  return text(label, maxLength).test('required', '${path} is required.', (value) => value !== '');
}

/** Text in a fixed format. Empty text counts as no value. */
function formatted(
  label: string,
  isValid: (value: string) => boolean,
  message: string,
): yup.StringSchema {
  return yup
    .string()
    .label(label)
    .transform(ifText((typed) => typed.toLowerCase() || null))
    .typeError(message)
    .test('format', message, whenGiven(isValid));
}

export function id(label: string): yup.StringSchema {
  return formatted(label, isId, '${path} must be a UUID.');
}

export function date(label: string): yup.StringSchema {
  const message = `\${path} must be a real date from ${FIRST_YEAR} to ${LAST_YEAR}, as YYYY-MM-DD.`;
  return formatted(label, isCalendarDate, message);
}

export function time(label: string): yup.StringSchema {
  return formatted(label, isClockTime, '${path} must be a time from 00:00 to 23:59.');
}

export function choice<Value extends string>(
  label: string,
  values: readonly Value[],
): yup.MixedSchema<Value | undefined> {
  return yup.mixed<Value>().label(label).oneOf(values);
}

/** Forms and query strings send numbers as text, and some keypads have only a decimal comma. */
function typedNumber(typed: string): number | null {
  const figures = typed.trim().replace(/,(\d{1,2})$/, '.$1');
  if (figures === '') return null;
  // Number() alone would also read "0x10" and "1e3".
  return /^-?[\d.]+$/.test(figures) ? Number(figures) : NaN;
}

function number(label: string): yup.NumberSchema {
  return yup
    .number()
    .label(label)
    .transform(ifText(typedNumber))
    .typeError('${path} must be a number.');
}

export function wholeNumber(label: string, min: number, max: number): yup.NumberSchema {
  return number(label).integer().min(min).max(max);
}

export function hours(label: string, min: number, max: number): yup.NumberSchema {
  const hasTwoDecimals = whenGiven((value: number) => Number(value.toFixed(2)) === value);
  return number(label)
    .min(min)
    .max(max)
    .test('decimals', '${path} can have at most two decimals.', hasTwoDecimals);
}

export function year(): yup.NumberSchema {
  return wholeNumber('Year', FIRST_YEAR, LAST_YEAR);
}

/** The version of a record that an edit was made from. */
export function version(): yup.NumberSchema {
  return wholeNumber('Version', 0, 2 ** 31 - 1);
}

export function flag(label: string): yup.BooleanSchema {
  return yup.boolean().label(label).typeError('${path} must be true or false.');
}

type ListSchema<Item> = yup.ArraySchema<Item[] | undefined, yup.AnyObject, ''>;

/** A list whose repeats are dropped, keeping its order. */
export function setOf<Item>(
  label: string,
  item: yup.Schema<Item>,
  maxLength: number,
): ListSchema<Item> {
  // Entries are compared as they are read, so 1 and "1" are repeats.
  const withoutRepeats = (list: unknown[]): unknown[] => [
    ...new Set(list.map((entry) => item.cast(entry, { assert: false }))),
  ];
  return yup
    .array()
    .of(item)
    .label(label)
    .transform((list: unknown) => (Array.isArray(list) ? withoutRepeats(list) : list))
    .typeError('${path} must be a list.')
    .max(maxLength);
}

export function weekdays(label: string): ListSchema<number> {
  return setOf(label, wholeNumber('A weekday', 0, 6).required(), 7);
}
