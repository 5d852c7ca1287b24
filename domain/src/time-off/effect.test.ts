import { expect, it } from 'vitest';
import { CHICAGO, shift } from '../schedule/schedule.fixtures';
import { clockLabel, timingOfSpan } from '../schedule/timing';
import { leftoversOf } from './effect';
import { absence, daysOff, hoursOff } from './request.fixtures';

const leftOfDayShift = (request) =>
  leftoversOf(shift(), absence(request)).map((part) => clockLabel(timingOfSpan(part, CHICAGO)));

it('leaves nothing of a shift on a whole day off', () => {
  expect(leftOfDayShift(daysOff('2027-06-07'))).toEqual([]);
});

it('keeps a part of exactly one hour', () => {
  expect(leftOfDayShift(hoursOff('2027-06-07', '07:00', 6))).toEqual([
    '06:00–07:00',
    '13:00–14:00',
  ]);
});

it('drops a part shorter than an hour', () => {
  expect(leftOfDayShift(hoursOff('2027-06-07', '06:59', 3))).toEqual(['09:59–14:00']);
});

it('adds no work before a shift when the hours off begin earlier', () => {
  expect(leftOfDayShift(hoursOff('2027-06-07', '03:00', 5))).toEqual(['08:00–14:00']);
});
