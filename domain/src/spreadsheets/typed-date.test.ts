import fc from 'fast-check';
import moment from 'moment';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar/dates';
import { orderEvidenceIn, parseDate } from './typed-date';

describe('parseDate', () => {
  it.each([
    '2027-06-03',
    '2027/6/3',
    '20270603',
    '6/3/2027',
    '06-03-27',
    '3 Jun 2027',
    '03-JUN-27',
    'Thursday, June 3rd, 2027',
    '6/3/2027 11:45 PM',
    '2027-06-03T23:45:00Z',
    '46541',
  ])('reads %s as June 3', (typed) => {
    expect(parseDate(typed, 'month-first')).toBe('2027-06-03');
  });

  it.each(['2027-02-29', 'Jun-27', '6/2027', '3 Foo 2027', '2027', 'soon'])(
    'finds no date in %s',
    (typed) => {
      expect(parseDate(typed, 'month-first')).toBeNull();
    },
  );

  it.each([
    ['DD.MM.YYYY', 'day-first'],
    ['M/D/YY', 'month-first'],
    ['MMM D, YYYY', 'day-first'],
  ])('reads back any date written as %s', (pattern, order) => {
    const anyDate = fc.integer({ min: 0, max: 30_000 }).map((days) => addDays('1980-01-01', days));
    const readsBack = (date) => parseDate(moment.utc(date).format(pattern), order) === date;

    fc.assert(fc.property(anyDate, readsBack), { seed: 1 });
  });
});

describe('orderEvidenceIn', () => {
  it('takes one day past the 12th as proof for the column', () => {
    expect(orderEvidenceIn(['03/06/2027', '23/06/2027']).proven).toBe('day-first');
  });

  it('proves nothing from dates that all read both ways', () => {
    expect(orderEvidenceIn(['03.06.2027'])).toEqual({ ambiguous: '03.06.2027', proven: null });
  });

  it('proves nothing from a column that mixes both orders', () => {
    expect(orderEvidenceIn(['23/06/2027', '06/23/2027']).proven).toBeNull();
  });

  it('sees no doubt in a date whose day and month are equal', () => {
    expect(orderEvidenceIn(['06/06/2027']).ambiguous).toBeNull();
  });
});
