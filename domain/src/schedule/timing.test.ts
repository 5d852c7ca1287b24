import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar/dates';
import { minutesOf } from '../calendar/span';
import { timezoneNames } from '../calendar/zone';
import { sumOf } from '../lists/sum-of';
import { checkLength } from './checks';
import { hoursLabel, timingOf } from './timing';

// Each case: its name and timezone; the date and times entered; the start in UTC, the elapsed
// minutes, and the minutes in each week by its Monday. The results come from Python's zoneinfo.
// prettier-ignore
const ALLOWED = [
  ['an ordinary day shift', 'America/Chicago',
    '2027-01-11', '06:00', '14:00', '2027-01-11T12:00Z', 480, { '2027-01-11': 480 }],
  ['a Sunday night', 'America/Chicago',
    '2027-01-17', '22:00', '06:00', '2027-01-18T04:00Z', 480, { '2027-01-11': 120, '2027-01-18': 360 }],
  ['a Sunday evening that stops at midnight', 'America/Chicago',
    '2027-01-17', '16:00', '00:00', '2027-01-17T22:00Z', 480, { '2027-01-11': 480 }],
  ['the night that loses an hour', 'America/Chicago',
    '2027-03-13', '22:00', '06:00', '2027-03-14T04:00Z', 420, { '2027-03-08': 420 }],
  ['a start at a skipped time', 'America/Chicago',
    '2027-03-14', '02:30', '10:30', '2027-03-14T08:30Z', 420, { '2027-03-08': 420 }],
  ['a start at a repeated time', 'America/Chicago',
    '2027-11-07', '01:30', '09:30', '2027-11-07T06:30Z', 540, { '2027-11-01': 540 }],
  ['the night into a leap day', 'America/Chicago',
    '2028-02-28', '22:00', '06:00', '2028-02-29T04:00Z', 480, { '2028-02-28': 480 }],
  ['London’s first hour of a summer week', 'Europe/London',
    '2027-06-07', '00:00', '01:00', '2027-06-06T23:00Z', 60, { '2027-06-07': 60 }],
  ['a night that gains half an hour', 'Australia/Lord_Howe',
    '2027-04-03', '22:00', '06:00', '2027-04-03T11:00Z', 510, { '2027-03-29': 510 }],
  ['a start within a skipped half hour', 'Australia/Lord_Howe',
    '2027-10-03', '02:15', '10:15', '2027-10-02T15:45Z', 450, { '2027-09-27': 450 }],
  ['a Sunday night at a half-hour offset', 'Asia/Kolkata',
    '2027-05-09', '21:00', '05:00', '2027-05-09T15:30Z', 480, { '2027-05-03': 180, '2027-05-10': 300 }],
  ['a start at a skipped midnight', 'America/Santiago',
    '2027-09-05', '00:00', '08:00', '2027-09-05T04:00Z', 420, { '2027-08-30': 420 }],
  ['the night after a skipped midnight', 'America/Santiago',
    '2027-09-05', '20:00', '04:00', '2027-09-05T23:00Z', 480, { '2027-08-30': 240, '2027-09-06': 240 }],
  ['a Monday morning that is still Sunday in UTC', 'Pacific/Auckland',
    '2027-01-11', '04:00', '12:00', '2027-01-10T15:00Z', 480, { '2027-01-11': 480 }],
  ['the last night of a 169-hour week', 'Pacific/Auckland',
    '2027-04-04', '20:00', '04:00', '2027-04-04T08:00Z', 480, { '2027-03-29': 240, '2027-04-05': 240 }],
  ['a March night where clocks never change', 'America/Phoenix',
    '2027-03-13', '22:00', '06:00', '2027-03-14T05:00Z', 480, { '2027-03-08': 480 }],
  ['14 hours in November where clocks never change', 'America/Phoenix',
    '2027-11-06', '18:00', '08:00', '2027-11-07T01:00Z', 840, { '2027-11-01': 840 }],
];

// prettier-ignore
const REFUSED = [
  ['a skipped start that lands on its own end', 'America/Chicago',
    '2027-03-14', '02:30', '03:30', '2027-03-14T08:30Z', 0, {}],
  ['14 clock hours over the night that gains an hour', 'America/Chicago',
    '2027-11-06', '18:00', '08:00', '2027-11-06T23:00Z', 900, { '2027-11-01': 900 }],
  ['equal start and end times', 'America/Chicago',
    '2027-06-09', '08:00', '08:00', '2027-06-09T13:00Z', 1440, { '2027-06-07': 1440 }],
];

describe.each([...ALLOWED, ...REFUSED])(
  '%s, in %s',
  (_name, timezone, date, startTime, endTime, start, minutes, minutesByWeek) => {
    const when = timingOf({ date, startTime, endTime }, timezone);

    it(`lasts ${minutes} minutes from ${start}`, () => {
      expect([when.start, minutesOf(when)]).toEqual([Date.parse(start), minutes]);
    });

    it('is split into weeks at Monday 00:00', () => {
      expect(Object.fromEntries(when.weeks.map((week) => [week.monday, week.minutes]))).toEqual(
        minutesByWeek,
      );
    });
  },
);

it.each(ALLOWED)('allows the length of %s', (_name, timezone, date, startTime, endTime) => {
  expect(checkLength(timingOf({ date, startTime, endTime }, timezone))).toBeNull();
});

it.each(REFUSED)('refuses the length of %s', (_name, timezone, date, startTime, endTime) => {
  expect(checkLength(timingOf({ date, startTime, endTime }, timezone))).not.toBeNull();
});

it('gives every minute of a night shift to exactly one week, in any timezone', () => {
  fc.assert(
    fc.property(fc.constantFrom(...timezoneNames()), fc.nat(730), (timezone, days) => {
      const date = addDays('2027-01-01', days);

      const when = timingOf({ date, startTime: '20:00', endTime: '06:00' }, timezone);

      expect(sumOf(when.weeks, (week) => week.minutes)).toBe(minutesOf(when));
    }),
    { seed: 1 },
  );
});

it('names the day on which a night shift ends', () => {
  expect(hoursLabel({ date: '2027-06-07', startTime: '22:00', endTime: '06:00' })).toBe(
    '22:00–06:00 Tue',
  );
});

it('names no second day for a shift that ends at midnight', () => {
  expect(hoursLabel({ date: '2027-06-07', startTime: '16:00', endTime: '00:00' })).toBe(
    '16:00–00:00',
  );
});
