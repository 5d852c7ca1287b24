import { describe, expect, it } from 'vitest';
import { CHICAGO, shift } from '../schedule/schedule.fixtures';
import { hoursOff } from '../time-off/request.fixtures';
import { momentInShift, sickTimeFrom } from './sick-call';

describe('a moment in a shift', () => {
  it('falls on the next date after a night shift passes midnight', () => {
    const night = shift({ startTime: '22:00', endTime: '06:00' });

    expect(momentInShift(night, '02:00', CHICAGO)).toBe(Date.parse('2027-06-08T02:00-05:00'));
  });

  it.each(['05:59', '14:00'])('cannot be %s in a shift from 06:00 to 14:00', (time) => {
    expect(momentInShift(shift(), time, CHICAGO)).toBeNull();
  });
});

describe('sick time', () => {
  const sickFrom = (time, chosen, { others = [], requests = [] } = {}) =>
    sickTimeFrom(
      momentInShift(chosen, time, CHICAGO),
      chosen,
      { shifts: [chosen, ...others], requests },
      CHICAGO,
    );
  const morning = shift({ endTime: '09:00' });
  const afternoon = shift({ startTime: '14:00', endTime: '17:00' });

  it('is a whole day when nothing was worked', () => {
    expect(sickFrom('06:00', morning, { others: [afternoon] })).toMatchObject({
      startDate: '2027-06-07',
      partialHours: null,
    });
  });

  it('starts at the second shift of a split day when that one is chosen', () => {
    expect(sickFrom('14:00', afternoon, { others: [morning] })).toMatchObject({
      partialStart: '14:00',
      partialHours: 3,
    });
  });

  it('charges the hours missed and not the break between shifts', () => {
    expect(sickFrom('08:00', morning, { others: [afternoon] }).partialHours).toBe(4);
  });

  it('charges at most 8 hours of a longer shift', () => {
    expect(sickFrom('07:00', shift({ endTime: '20:00' })).partialHours).toBe(8);
  });

  it('charges only what other time off leaves of the day’s 8 hours', () => {
    const requests = [hoursOff('2027-06-07', '15:00', 3)];

    expect(sickFrom('06:00', shift(), { requests }).partialHours).toBe(5);
  });
});
