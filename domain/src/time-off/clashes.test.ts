import { describe, expect, it } from 'vitest';
import { CHICAGO, codesOf } from '../schedule/schedule.fixtures';
import { checkClashes } from './clashes';
import { daysOff, hoursOff } from './request.fixtures';

const clashes = (time, earlier) => codesOf(checkClashes(time, [earlier], CHICAGO));

describe('whole days', () => {
  it.each(['pending', 'approved'])('clash with the last day of a request that is %s', (status) => {
    expect(clashes(daysOff('2027-06-08'), daysOff('2027-06-07', '2027-06-08', { status }))).toEqual(
      ['overlap'],
    );
  });

  it.each(['denied', 'cancelled'])('may repeat a request that was %s', (status) => {
    expect(clashes(daysOff('2027-06-08'), daysOff('2027-06-08', '2027-06-08', { status }))).toEqual(
      [],
    );
  });

  it('may start the day after another request ends', () => {
    expect(clashes(daysOff('2027-06-08'), daysOff('2027-06-07'))).toEqual([]);
  });

  it('clash with part of one of their days', () => {
    expect(clashes(daysOff('2027-06-07'), hoursOff('2027-06-07', '09:00', 1))).toEqual(['overlap']);
  });
});

describe('parts of a day', () => {
  const morning = hoursOff('2027-06-07', '06:00', 4);

  it('may follow each other, up to exactly 8 hours', () => {
    expect(clashes(hoursOff('2027-06-07', '10:00', 4), morning)).toEqual([]);
  });

  it('may not add up to more than 8 hours', () => {
    expect(clashes(hoursOff('2027-06-07', '10:00', 4.25), morning)).toEqual(['day_hours']);
  });

  it('may not share a minute', () => {
    expect(clashes(hoursOff('2027-06-07', '09:59', 1), morning)).toEqual(['overlap']);
  });

  it('may run past midnight into a day off, as a night shift does', () => {
    expect(clashes(hoursOff('2027-06-07', '22:00', 4), daysOff('2027-06-08'))).toEqual([]);
  });
});

describe('sick time for the rest of a day', () => {
  const sick = hoursOff('2027-06-07', '08:00', 4, { awayUntil: '2027-06-08T05:00:00.000Z' });

  it('goes around hours that were already off later that day', () => {
    expect(clashes(sick, hoursOff('2027-06-07', '10:00', 2))).toEqual([]);
  });

  it('cannot be filed twice', () => {
    expect(clashes(sick, sick)).toEqual(['overlap']);
  });

  it('keeps a new request out of the hours that it does not charge', () => {
    expect(clashes(hoursOff('2027-06-07', '18:00', 1), sick)).toEqual(['overlap']);
  });
});
