/** Dates as people type them and as spreadsheets save them. */
import moment from 'moment';
import { addDays, type CalendarDate, FIRST_YEAR, isCalendarDate } from '../calendar/dates';

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const LONGEST_SPELLING = 60;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;
const TIME_OF_DAY = /(t|,?\s+)\d{1,2}:\d{2}.*$/;
const ORDINAL = /(\d)(st|nd|rd|th)\b/;

/** A date cell that has lost its format shows the days since this one. */
const SPREADSHEET_EPOCH = '1899-12-30';
const DAY_COUNT = /^(\d{5})([.,]\d+)?$/;

const EITHER_ORDER = /^(\d{1,2}) (\d{1,2}) (\d{2}|\d{4})$/;
const FIXED_ORDER = [
  /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2})$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2}) (?<month>[a-z]{3,}) (?<year>\d{2}|\d{4})$/,
  /^(?<month>[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d{2}|\d{4})$/,
];

/** "Wed, June 23rd, 2027 2:05 PM" gives "june 23 2027". */
function partsOf(typed: string): string {
  if (typed.length > LONGEST_SPELLING) return '';
  const date = typed.normalize('NFKC').toLowerCase().replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  const parts = date.replace(ORDINAL, '$1').match(/\d+|[a-z]+/g) ?? [];
  return parts.join(' ');
}

function monthNumber(month: string): number {
  if (/^\d/.test(month)) return Number(month);
  return moment.months().findIndex((name) => name.toLowerCase().startsWith(month)) + 1;
}

function fullYear(year: string): string {
  if (year.length === 4) return year;
  return Number(`19${year}`) >= FIRST_YEAR ? `19${year}` : `20${year}`;
}

function ifReal(date: string): CalendarDate | null {
  return isCalendarDate(date) ? date : null;
}

function dateOf(year = '', month = '', day = ''): CalendarDate | null {
  const twoDigitMonth = String(monthNumber(month)).padStart(2, '0');
  return ifReal(`${fullYear(year)}-${twoDigitMonth}-${day.padStart(2, '0')}`);
}

/** Null if it is not a date. The order matters only to spellings such as 03/06/2027. */
export function parseDate(typed: string, order: DateOrder): CalendarDate | null {
  const [, days] = DAY_COUNT.exec(typed) ?? [];
  if (days) return ifReal(addDays(SPREADSHEET_EPOCH, Number(days)));

  const parts = partsOf(typed);
  for (const spelling of FIXED_ORDER) {
    const found = spelling.exec(parts)?.groups;
    if (found) return dateOf(found.year, found.month, found.day);
  }

  const [match, first, second, year] = EITHER_ORDER.exec(parts) ?? [];
  if (!match) return null;
  return order === 'day-first' ? dateOf(year, second, first) : dateOf(year, first, second);
}

export interface OrderEvidence {
  /** A value that is one date when read day-first and another when read month-first. */
  ambiguous: string | null;
  /** The order that the other values prove. Null when none does, or they disagree. */
  proven: DateOrder | null;
}

export function orderEvidenceIn(column: string[]): OrderEvidence {
  let ambiguous: string | null = null;
  const orders = new Set<DateOrder>();
  for (const typed of new Set(column)) {
    const [match, first, second] = EITHER_ORDER.exec(partsOf(typed)) ?? [];
    if (!match || Number(first) === Number(second)) continue;

    const [fitting, alsoFitting] = DATE_ORDERS.filter((order) => parseDate(match, order));
    if (alsoFitting) ambiguous ??= typed;
    else if (fitting) orders.add(fitting);
  }
  const [proven = null] = orders.size === 1 ? orders : [];
  return { ambiguous, proven };
}
