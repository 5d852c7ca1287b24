import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { coverageOf, healthOf, worstSlot } from './coverage';
import { CHICAGO, crewOf, shift, slot } from './schedule.fixtures';

const coverage = (ruleFields, shifts) =>
  coverageOf(slot(ruleFields), shifts.map(shift).map(crewOf), CHICAGO);

describe('coverage', () => {
  it('counts a driver with two shifts in the slot once', () => {
    const split = [{ endTime: '09:00' }, { startTime: '11:00' }];

    expect(coverage({ minDrivers: 2 }, split)).toMatchObject({ covered: 1, short: true });
  });

  it('is healthy at exactly the minimum', () => {
    expect(
      healthOf(coverage({ minDrivers: 2 }, [{ driverUid: 'ana' }, { driverUid: 'ben' }])),
    ).toBe('healthy');
  });

  it('does not count a shift that only touches the slot', () => {
    expect(coverage({}, [{ startTime: '14:00', endTime: '22:00' }]).covered).toBe(0);
  });

  it('is healthy with nobody when the minimum is 0', () => {
    expect(healthOf(coverage({ minDrivers: 0 }, []))).toBe('healthy');
  });
});

describe('gaps', () => {
  it('show the empty night behind a 30-minute handover', () => {
    const night = { startTime: '17:30', endTime: '06:00', minDrivers: 1 };
    const dayShift = { startTime: '05:30', endTime: '18:00' };

    const result = coverage(night, [dayShift, { ...dayShift, date: '2027-06-08' }]);

    expect(result).toMatchObject({
      short: false,
      gaps: [{ startTime: '18:00', endTime: '05:30' }],
    });
  });

  it('hold exactly the hours with fewer than the minimum on duty', () => {
    const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;
    const anyHours = fc
      .tuple(fc.nat(14), fc.integer({ min: 1, max: 9 }))
      .map(([start, length]) => ({ startTime: clock(start), endTime: clock(start + length) }));
    const countAt = (time, stretches) =>
      stretches.filter((each) => each.startTime <= time && time < each.endTime).length;

    fc.assert(
      fc.property(fc.array(anyHours), fc.integer({ min: 6, max: 13 }).map(clock), (hours, time) => {
        const shifts = hours.map((each, index) => ({ ...each, driverUid: `driver ${index}` }));

        const { gaps } = coverage({ minDrivers: 2 }, shifts);

        expect(countAt(time, gaps)).toBe(countAt(time, shifts) < 2 ? 1 : 0);
      }),
      { seed: 1 },
    );
  });
});

describe('a day’s worst slot', () => {
  const healthy = coverage({ minDrivers: 1 }, [{ driverUid: 'ana' }]);
  const withGap = coverage({ minDrivers: 1 }, [{ endTime: '09:00' }]);

  it('is the one that lacks the most drivers', () => {
    const slots = [
      healthy,
      withGap,
      coverage({ minDrivers: 1 }, []),
      coverage({ minDrivers: 3 }, []),
    ];

    expect(worstSlot(slots).minDrivers).toBe(3);
  });

  it('is one with a gap when none is short', () => {
    expect(worstSlot([healthy, withGap])).toBe(withGap);
  });
});
