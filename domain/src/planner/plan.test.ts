import { describe, expect, it } from 'vitest';
import { driver, rule, shift, vehicle } from '../schedule/schedule.fixtures';
import {
  asShifts,
  away,
  countWhere,
  crewsByDate,
  crewSizes,
  driversNamed,
  EVERY_DAY,
  plan,
} from './planner.fixtures';

const MONDAY = '2027-06-07';

/** Monday to Friday, 06:00–14:00, unless the fields say otherwise. */
const ruleFor = (letters, minDrivers, maxDrivers, fields) =>
  rule({ driverUids: [...letters], minDrivers, maxDrivers, ...fields });
const ON_MONDAY = { weekdays: [1] };
const EVENING = { id: 'evening', startTime: '14:00', endTime: '22:00' };

describe('one rule', () => {
  it('is round-robin in the order of its drivers', () => {
    const result = plan({ rules: [ruleFor('CAEBD', 1, 2)] });

    expect(crewsByDate(result)).toEqual(['CA', 'EB', 'DC', 'AE', 'BD']);
  });

  it('carries on from a turn that went round the end of the list', () => {
    const rules = [ruleFor('ABCDE', 1, 2)];
    const shifts = asShifts(plan({ rules, dates: { from: MONDAY, to: '2027-06-09' } }));

    expect(crewsByDate(plan({ rules, shifts }))).toEqual(['BC', 'DE']);
  });

  it('stays round-robin beside a rule with other drivers', () => {
    const result = plan({ rules: [ruleFor('ABC', 1, 2), ruleFor('D', 1, 1, EVENING)] });

    expect(crewsByDate(result)).toEqual(['ABD', 'CAD', 'BCD', 'ABD', 'CAD']);
  });

  it('stays round-robin when a driver has other work that is not in the way', () => {
    const saturday = shift({ driverUid: 'A', date: '2027-06-12' });

    const result = plan({ rules: [ruleFor('AB', 1, 1)], shifts: [saturday] });

    expect(crewsByDate(result)).toEqual(['A', 'B', 'A', 'B', 'A']);
  });

  it('skips a driver who is on time off', () => {
    const result = plan({ rules: [ruleFor('ABC', 1, 1)], absences: [away('A', MONDAY)] });

    expect(crewsByDate(result)).toEqual(['B', 'C', 'A', 'B', 'C']);
  });

  it('gives another day to a driver whose turn fell on a weekday they cannot work', () => {
    const drivers = [driver('A', { unavailableWeekdays: [1] }), ...driversNamed('BCDEF')];
    const rules = [ruleFor('ABCDEF', 1, 1)];
    const dates = { from: '2027-05-31', to: '2027-06-13' };
    const shifts = asShifts(
      plan({ drivers, rules: [ruleFor('BCDEF', 1, 1)], dates: { ...dates, to: MONDAY } }),
    );

    const result = plan({ drivers, rules, shifts, dates, from: '2027-06-08' });

    expect(crewsByDate(result)).toContain('A');
  });
});

describe('minimums', () => {
  it('come before the maximum of a rule that shares the drivers', () => {
    const result = plan({ rules: [ruleFor('ABC', 1, 3), ruleFor('ABC', 2, 2, EVENING)] });

    expect(countWhere(result, 'ruleId', 'evening')).toBe(10);
  });

  it('late in the week come before maximums early in it', () => {
    const drivers = driversNamed('AB', { maxHoursPerWeek: 24 });

    expect(plan({ drivers, rules: [ruleFor('AB', 1, 2)] }).shortSlots).toEqual([]);
  });

  it('are met by moving drivers along a chain', () => {
    const rules = ['AB', 'BC', 'A'].map((letters) =>
      ruleFor(letters, 1, 1, { ...ON_MONDAY, id: letters }),
    );

    expect(crewsByDate(plan({ rules }))).toEqual(['BCA']);
  });

  it('of later slots keep their drivers from optional seats', () => {
    const rules = [ruleFor('ABC', 1, 3, ON_MONDAY), ruleFor('A', 1, 1, EVENING)];

    const result = plan({ rules, later: (slot) => slot.rule.id === 'evening' });

    expect(crewsByDate(result)).toEqual(['BC']);
  });

  it('of later slots give way to the minimums that were asked for', () => {
    const rules = [ruleFor('AB', 2, 2), ruleFor('AB', 2, 2, EVENING)];

    const result = plan({ rules, later: (slot) => slot.rule.id === 'evening' });

    expect(result.shortSlots).toEqual([]);
  });

  it('are not met by a shift at other hours of the day', () => {
    const atNight = shift({ driverUid: 'C', startTime: '18:00', endTime: '22:00' });

    const { shortSlots } = plan({ rules: [ruleFor('A', 2, 3, ON_MONDAY)], shifts: [atNight] });

    expect(shortSlots).toMatchObject([{ covered: 1, short: true }]);
  });
});

describe('a shortage', () => {
  it('is spread over the week', () => {
    const drivers = driversNamed('ABCDE', { maxHoursPerWeek: 24 });

    const result = plan({ drivers, rules: [ruleFor('ABCDE', 5, 5)] });

    expect(crewSizes(result)).toEqual([3, 3, 3, 3, 3]);
  });

  it('leaves no slot empty, even where its first driver gives up two seats', () => {
    const drivers = driversNamed('AB', { maxHoursPerWeek: 8 });
    const halfDays = ruleFor('AB', 2, 2, { id: 'half', weekdays: [2, 3], endTime: '10:00' });

    const result = plan({ drivers, rules: [ruleFor('AB', 1, 1, ON_MONDAY), halfDays] });

    expect(crewSizes(result)).toEqual([1, 1, 1]);
  });
});

describe('a weekend that is left to the top-up', () => {
  const drivers = driversNamed('AB', { maxHoursPerWeek: 40 });
  const later = (slot) => slot.when.date > '2027-06-11';

  it('keeps the hours for one driver a day, and no more', () => {
    const rules = [ruleFor('AB', 2, 2, { weekdays: EVERY_DAY })];

    expect(crewSizes(plan({ drivers, rules, later })).sort()).toEqual([1, 1, 2, 2, 2]);
  });

  it('is given as the reason for a short day', () => {
    const rules = [ruleFor('AB', 2, 2, { weekdays: EVERY_DAY })];

    expect(plan({ drivers, rules, later }).shortSlots[0].why).toBe('1 kept for a later shift');
  });

  it('keeps those hours from another rule that is generated alone', () => {
    const weekend = { id: 'weekend', weekdays: [6, 0], lastGeneratedThrough: '2027-06-11' };
    const rules = [ruleFor('AB', 2, 2), ruleFor('AB', 2, 2, weekend)];

    expect(plan({ drivers, rules, later }).duties).toHaveLength(8);
  });

  it('does not take the only driver of an earlier day', () => {
    const rules = [ruleFor('A', 1, 1, { weekdays: EVERY_DAY })];

    expect(crewSizes(plan({ drivers, rules, later }))).toEqual([1, 1, 1, 1, 1]);
  });
});

describe('hours beyond the minimums', () => {
  it('are spread over the week', () => {
    const drivers = driversNamed('ABCDE', { maxHoursPerWeek: 16 });

    expect(crewSizes(plan({ drivers, rules: [ruleFor('ABCDE', 1, 5)] }))).toEqual([2, 2, 2, 2, 2]);
  });

  it('are even among drivers who share rules', () => {
    const fourDays = { weekdays: [1, 2, 3, 4] };
    const rules = [
      ruleFor('ABCD', 1, 1, fourDays),
      ruleFor('AB', 1, 1, { ...EVENING, ...fourDays }),
    ];

    const result = plan({ rules });

    expect([...'ABCD'].map((uid) => countWhere(result, 'driverUid', uid))).toEqual([2, 2, 2, 2]);
  });
});

describe('a saved shift', () => {
  it('takes one of the seats', () => {
    const shifts = [shift({ driverUid: 'E' })];

    expect(crewsByDate(plan({ rules: [ruleFor('ABC', 1, 2, ON_MONDAY)], shifts }))).toEqual(['A']);
  });

  it('that was given other hours is not made again', () => {
    const shifts = [shift({ driverUid: 'A', ruleId: 'day', startTime: '15:00', endTime: '18:00' })];

    expect(plan({ rules: [ruleFor('A', 1, 2, ON_MONDAY)], shifts }).duties).toEqual([]);
  });
});

describe('a short slot', () => {
  it('counts the drivers that each obstacle keeps away', () => {
    const { shortSlots } = plan({
      rules: [ruleFor('ABCD', 2, 2, ON_MONDAY)],
      drivers: [...driversNamed('ABD'), driver('C', { maxHoursPerWeek: 4 })],
      absences: [away('A', MONDAY), away('B', MONDAY)],
    });

    expect(shortSlots).toMatchObject([{ why: '2 on time off, 1 at the weekly limit' }]);
  });

  it.each([
    ['A', 'The rule has only 1 driver'],
    ['', 'The rule has no drivers'],
  ])('says when the rule has too few drivers: "%s"', (letters, why) => {
    expect(plan({ rules: [ruleFor(letters, 2, 2, ON_MONDAY)] }).shortSlots).toMatchObject([
      { why },
    ]);
  });

  it('is not hidden by a hand-over from the shift before', () => {
    const night = ruleFor('', 1, 1, {
      ...ON_MONDAY,
      id: 'night',
      startTime: '13:30',
      endTime: '23:00',
    });

    const { shortSlots } = plan({ rules: [ruleFor('A', 1, 1), night] });

    expect(shortSlots).toMatchObject([{ ruleId: 'night', gaps: [{ startTime: '14:00' }] }]);
  });

  it('is not hidden by a night shift that runs into its driver’s day off', () => {
    const night = shift({
      driverUid: 'A',
      date: '2027-06-06',
      startTime: '23:00',
      endTime: '08:00',
    });

    const { shortSlots } = plan({
      rules: [ruleFor('A', 1, 1, { ...ON_MONDAY, endTime: '08:00' })],
      shifts: [night],
      absences: [away('A', MONDAY)],
    });

    expect(shortSlots).toMatchObject([{ covered: 0, why: '1 on time off' }]);
  });

  it('is not reported when another rule’s drivers cover all of it', () => {
    const within = ruleFor('', 1, 1, { id: 'within', startTime: '08:00', endTime: '12:00' });

    expect(plan({ rules: [ruleFor('A', 1, 1), within] }).shortSlots).toEqual([]);
  });
});

describe('a usual vehicle', () => {
  const drivers = driversNamed('AB', { usualVehicleId: '12' });
  const vehiclesIn = ({ duties }) => duties.map((duty) => duty.vehicleId);

  it('goes to only one of two drivers who work at once', () => {
    const result = plan({
      drivers,
      vehicles: [vehicle('12')],
      rules: [ruleFor('AB', 2, 2, ON_MONDAY)],
    });

    expect(vehiclesIn(result)).toEqual(['12', null]);
  });

  it('is left off the shift while it is out of service', () => {
    const vehicles = [vehicle('12', { status: 'out_of_service' })];

    const result = plan({ drivers, vehicles, rules: [ruleFor('A', 1, 1, ON_MONDAY)] });

    expect(vehiclesIn(result)).toEqual([null]);
  });
});
