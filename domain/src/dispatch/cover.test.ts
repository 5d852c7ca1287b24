import { describe, expect, it } from 'vitest';
import { coverageOf } from '../schedule/coverage';
import {
  CHICAGO,
  crewOf,
  driver,
  NOW,
  rosterWith,
  shift,
  slot,
} from '../schedule/schedule.fixtures';
import { absence, daysOff } from '../time-off/request.fixtures';
import { candidatesFor, nextGap, vacancyIn } from './cover';

function vacancyOf(shortSlot, { shifts = [], now = NOW } = {}) {
  const gap = nextGap(coverageOf(shortSlot, shifts.map(crewOf), CHICAGO), now);
  return vacancyIn(gap, shortSlot, now, CHICAGO);
}

const uidsOf = (candidates) => candidates.map((candidate) => candidate.uid);

describe('a vacancy', () => {
  const day = slot({ minDrivers: 1 });

  it('belongs to the rule when it is the whole slot', () => {
    expect(vacancyOf(day)).toMatchObject({ ruleId: 'day', when: day.when });
  });

  it('starts now once the slot is under way', () => {
    const { when } = vacancyOf(day, { now: new Date('2027-06-07T09:20:45-05:00') });

    expect(when).toMatchObject({ startTime: '09:20', endTime: '14:00' });
  });

  it('lasts an hour when the gap is shorter', () => {
    const { when } = vacancyOf(day, { shifts: [shift({ startTime: '06:30' })] });

    expect(when).toMatchObject({ startTime: '06:00', endTime: '07:00' });
  });

  it('skips a gap that is over', () => {
    const shifts = [shift({ startTime: '08:00', endTime: '12:00' })];

    const { when } = vacancyOf(day, { shifts, now: new Date('2027-06-07T08:00-05:00') });

    expect(when).toMatchObject({ startTime: '12:00', endTime: '14:00' });
  });
});

describe('candidates', () => {
  it('are the rule’s own drivers first, then those with the fewest hours that week', () => {
    const day = slot({ driverUids: ['cleo'] });
    const shifts = [
      shift({ driverUid: 'cleo', date: '2027-06-09' }),
      shift({ date: '2027-06-09', endTime: '08:00' }),
    ];

    const { available } = candidatesFor(vacancyOf(day), rosterWith({ shifts }), { slot: day });

    expect(uidsOf(available)).toEqual(['cleo', 'ben', 'ana']);
  });

  it('leave out deactivated members altogether', () => {
    const roster = rosterWith({ drivers: [driver('ana', { active: false })] });

    expect(candidatesFor(vacancyOf(slot()), roster, { slot: slot() })).toEqual({
      available: [],
      unavailable: [],
    });
  });

  it('do not include the driver who has the night off, even after midnight', () => {
    const night = slot({ startTime: '22:00', endTime: '06:00' });
    const vacancy = vacancyOf(night, { now: new Date('2027-06-08T00:30-05:00') });
    const roster = rosterWith({ absences: [absence(daysOff('2027-06-07'))] });

    const { available } = candidatesFor(vacancy, roster, { slot: night });

    expect(uidsOf(available)).toEqual(['ben', 'cleo']);
  });
});
