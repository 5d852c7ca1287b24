import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, datesIn, daysBetween, isCalendarDate, isClockTime, weekOf } from './dates';

it.each([
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-6-7',
  '1969-12-31',
  '2101-01-01',
  '2027-06-07T00:00',
])('refuses %s as a date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

it('accepts February 29 of a leap year', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
});

it.each(['24:00', '6:00', '06:60', '06:00:00'])('refuses %s as a time', (text) => {
  expect(isClockTime(text)).toBe(false);
});

it('puts a Sunday at the end of its week, across a new year', () => {
  expect(weekOf('2028-01-02')).toEqual({ from: '2027-12-27', to: '2028-01-02' });
});

it('lists both ends of a range', () => {
  expect(datesIn({ from: '2028-02-28', to: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

it('counts back the days that were added', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (days) => {
      expect(daysBetween('2027-06-07', addDays('2027-06-07', days))).toBe(days);
    }),
    { seed: 1 },
  );
});
