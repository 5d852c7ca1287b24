import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar/dates';
import { absence, daysOff } from '../time-off/request.fixtures';
import { checkEdit, checkShift, firstBreach, stillBlocking, withBestVehicle } from './rulebook';
import { codesOf, driver, duty, rosterWith, rule, shift, vehicle } from './schedule.fixtures';

describe('a shift that breaks every rule', () => {
  const roster = rosterWith({
    rules: [rule({ maxDrivers: 1 })],
    drivers: [driver('ana', { active: false, maxHoursPerWeek: 10, unavailableWeekdays: [1] })],
    vehicles: [vehicle('12', { status: 'out_of_service' })],
    absences: [absence(daysOff('2027-06-07'))],
    shifts: [
      shift({ driverUid: 'ben', vehicleId: '12' }),
      shift({ date: '2027-06-06', startTime: '22:00', endTime: '05:30' }),
      shift({ date: '2027-06-08', startTime: '02:00' }),
    ],
  });
  const violations = checkShift(
    duty({ startTime: '05:00', endTime: '21:00', vehicleId: '12' }),
    roster,
  );
  const refusals = [
    'shift_length',
    'driver_inactive',
    'time_off',
    'overlap',
    'vehicle_unavailable',
  ];
  const warnings = ['unavailable_day', 'weekly_hours', 'rest', 'max_drivers', 'vehicle_in_use'];
  const everyCode = [...refusals, ...warnings];

  it('gets every violation at once', () => {
    expect(new Set(codesOf(violations))).toEqual(new Set(everyCode));
  });

  it('keeps its refusals when an admin overrides everything', () => {
    const blocking = stillBlocking(violations, { mayOverride: true, override: everyCode });

    expect(new Set(codesOf(blocking))).toEqual(new Set(refusals));
  });

  it('keeps each warning that the override does not name', () => {
    const blocking = stillBlocking(violations, { mayOverride: true, override: ['rest'] });

    expect(everyCode.filter((code) => !codesOf(blocking).includes(code))).toEqual(['rest']);
  });

  it('offers a driver no override', () => {
    const blocking = stillBlocking(violations, { mayOverride: false, override: everyCode });

    expect(blocking.filter((each) => !each.overridable)).toHaveLength(everyCode.length);
  });
});

it('gives the same verdict in its quick form', () => {
  const clockTime = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`);
  const anyShift = fc.record({
    driverUid: fc.constantFrom('ana', 'ben'),
    date: fc.nat(8).map((days) => addDays('2027-06-06', days)),
    startTime: clockTime,
    endTime: clockTime,
  });

  fc.assert(
    fc.property(fc.array(anyShift), anyShift, (saved, proposed) => {
      const roster = rosterWith({ rules: [rule({ maxDrivers: 1 })], shifts: saved.map(shift) });

      const passes = checkShift(duty(proposed), roster).length === 0;

      expect(firstBreach(duty(proposed), roster) === undefined).toBe(passes);
    }),
    { seed: 1 },
  );
});

describe('an edit', () => {
  it('leaves the edited shift out of every count', () => {
    const roster = rosterWith({
      drivers: [driver('ana', { maxHoursPerWeek: 9 })],
      shifts: [shift()],
    });

    expect(checkEdit(shift(), duty({ endTime: '15:00' }), roster)).toEqual([]);
  });

  it('of the vehicle is not blocked by hours that were already over the limit', () => {
    const roster = rosterWith({
      drivers: [driver('ana', { maxHoursPerWeek: 4 })],
      shifts: [shift()],
    });

    expect(checkEdit(shift(), duty({ vehicleId: '12' }), roster)).toEqual([]);
  });

  it('of the times is not blocked by a vehicle that was grounded since', () => {
    const saved = shift({ vehicleId: '12' });
    const roster = rosterWith({
      vehicles: [vehicle('12', { status: 'out_of_service' })],
      shifts: [saved],
    });

    expect(checkEdit(saved, duty({ vehicleId: '12', endTime: '13:00' }), roster)).toEqual([]);
  });

  it('within a slot is not blocked by that slot being overfull', () => {
    const roster = rosterWith({
      rules: [rule({ maxDrivers: 1 })],
      shifts: [shift(), shift({ driverUid: 'ben' })],
    });

    expect(checkEdit(shift(), duty({ endTime: '13:00' }), roster)).toEqual([]);
  });

  it('into a full slot is refused', () => {
    const roster = rosterWith({
      rules: [rule({ maxDrivers: 1 })],
      shifts: [shift(), shift({ driverUid: 'ben', date: '2027-06-08' })],
    });

    expect(codesOf(checkEdit(shift(), duty({ date: '2027-06-08' }), roster))).toEqual([
      'max_drivers',
    ]);
  });

  it('of the driver judges the new driver', () => {
    const roster = rosterWith({ shifts: [shift(), shift({ driverUid: 'ben' })] });

    expect(codesOf(checkEdit(shift(), duty({ driverUid: 'ben' }), roster))).toEqual(['overlap']);
  });
});

describe('the best vehicle', () => {
  const drivers = [driver('ana', { usualVehicleId: '12' })];

  it('is a preferred one before the usual one', () => {
    expect(withBestVehicle(duty(), rosterWith({ drivers }), ['14']).vehicleId).toBe('14');
  });

  it('is the usual one when the preferred one is taken', () => {
    const roster = rosterWith({ drivers, shifts: [shift({ driverUid: 'ben', vehicleId: '14' })] });

    expect(withBestVehicle(duty(), roster, ['14']).vehicleId).toBe('12');
  });

  it('is none when the usual one is out of service', () => {
    const roster = rosterWith({ drivers, vehicles: [vehicle('12', { status: 'out_of_service' })] });

    expect(withBestVehicle(duty(), roster).vehicleId).toBeNull();
  });
});
