import { describe, expect, it } from 'vitest';
import { absence, daysOff, hoursOff } from '../time-off/request.fixtures';
import {
  checkAvailability,
  checkDriverActive,
  checkLength,
  checkMaxDrivers,
  checkOverlap,
  checkTimeOff,
  checkVehicleFree,
  checkVehicleUsable,
} from './checks';
import { driver, duty, rosterWith, rule, shift, vehicle } from './schedule.fixtures';

describe('shift length', () => {
  it.each(['07:00', '20:00'])('allows 06:00 to %s, exactly a limit', (endTime) => {
    expect(checkLength(duty({ endTime }).when)).toBeNull();
  });

  it.each(['06:59', '20:01', '06:00'])('refuses 06:00 to %s', (endTime) => {
    expect(checkLength(duty({ endTime }).when)).not.toBeNull();
  });
});

describe('a deactivated driver', () => {
  const roster = rosterWith({ drivers: [driver('ana', { active: false }), driver('ben')] });

  it('is refused', () => {
    expect(checkDriverActive(duty(), roster)).not.toBeNull();
  });

  it('does not hold back another driver', () => {
    expect(checkDriverActive(duty({ driverUid: 'ben' }), roster)).toBeNull();
  });
});

describe('overlap', () => {
  const roster = rosterWith({ shifts: [shift({ endTime: '10:00' })] });

  it('refuses a shift that shares one minute with another', () => {
    expect(checkOverlap(duty({ startTime: '09:59' }), roster)).not.toBeNull();
  });

  it('allows a shift that starts as another ends', () => {
    expect(checkOverlap(duty({ startTime: '10:00' }), roster)).toBeNull();
  });

  it('refuses a night shift that runs into the next morning’s shift', () => {
    const night = duty({ date: '2027-06-06', startTime: '22:00', endTime: '06:30' });

    expect(checkOverlap(night, roster)).not.toBeNull();
  });

  it('allows another driver the same hours', () => {
    expect(checkOverlap(duty({ driverUid: 'ben' }), roster)).toBeNull();
  });
});

describe('a day off', () => {
  const roster = rosterWith({ absences: [absence(daysOff('2027-06-07'))] });
  const night = { startTime: '22:00', endTime: '06:00' };

  it('refuses a shift that starts on it', () => {
    expect(checkTimeOff(duty(night), roster)).not.toBeNull();
  });

  it('allows the night shift of the date before', () => {
    expect(checkTimeOff(duty({ date: '2027-06-06', ...night }), roster)).toBeNull();
  });

  it('allows a shift from the midnight that ends it', () => {
    expect(checkTimeOff(duty({ date: '2027-06-08', startTime: '00:00' }), roster)).toBeNull();
  });

  it('does not hold back another driver', () => {
    expect(checkTimeOff(duty({ driverUid: 'ben' }), roster)).toBeNull();
  });
});

describe('part of a day off', () => {
  const roster = rosterWith({ absences: [absence(hoursOff('2027-06-07', '14:00', 2))] });

  it('refuses a shift that runs into those hours', () => {
    expect(checkTimeOff(duty({ endTime: '14:01' }), roster)).not.toBeNull();
  });

  it('allows a shift that ends as they start', () => {
    expect(checkTimeOff(duty({ endTime: '14:00' }), roster)).toBeNull();
  });
});

describe('a weekday that a driver cannot work', () => {
  const roster = rosterWith({
    drivers: [driver('ana', { unavailableWeekdays: [1] }), driver('ben')],
  });

  it('refuses a shift that starts on it', () => {
    expect(checkAvailability(duty(), roster)).not.toBeNull();
  });

  it('allows a night shift that only ends on it', () => {
    const sundayNight = duty({ date: '2027-06-06', startTime: '22:00', endTime: '06:00' });

    expect(checkAvailability(sundayNight, roster)).toBeNull();
  });

  it('does not hold back another driver', () => {
    expect(checkAvailability(duty({ driverUid: 'ben' }), roster)).toBeNull();
  });
});

describe('maximum drivers', () => {
  const benWorks = [shift({ driverUid: 'ben', endTime: '09:00' })];
  const full = rosterWith({ rules: [rule({ maxDrivers: 1 })], shifts: benWorks });

  it('refuses a driver beyond the maximum, and gives the count', () => {
    expect(checkMaxDrivers(duty(), full)).toContain('2 of 1');
  });

  it('allows the driver who takes the last seat', () => {
    const roster = rosterWith({ rules: [rule({ maxDrivers: 2 })], shifts: benWorks });

    expect(checkMaxDrivers(duty(), roster)).toBeNull();
  });

  it('allows a second shift of a driver who is already seated', () => {
    expect(checkMaxDrivers(duty({ driverUid: 'ben', startTime: '11:00' }), full)).toBeNull();
  });

  it('counts a shift outside every slot against the nearest slot of its date', () => {
    expect(checkMaxDrivers(duty({ startTime: '16:00', endTime: '20:00' }), full)).not.toBeNull();
  });

  it('counts a shift only against the slot that it overlaps most', () => {
    const late = rule({ id: 'late', startTime: '14:00', endTime: '22:00' });
    const roster = rosterWith({ rules: [rule({ maxDrivers: 1 }), late], shifts: benWorks });

    expect(checkMaxDrivers(duty({ startTime: '13:00', endTime: '21:00' }), roster)).toBeNull();
  });

  it('keeps a rule’s shift in its own slot, whatever it overlaps', () => {
    const late = rule({ id: 'late', startTime: '14:00', endTime: '22:00' });
    const roster = rosterWith({ rules: [rule({ maxDrivers: 1 }), late], shifts: benWorks });

    expect(checkMaxDrivers(duty({ ruleId: 'late' }), roster)).toBeNull();
  });

  it('sets no maximum on a date with no slot', () => {
    const saturday = '2027-06-12';
    const roster = rosterWith({
      rules: [rule({ maxDrivers: 1 })],
      shifts: [shift({ driverUid: 'ben', date: saturday })],
    });

    expect(checkMaxDrivers(duty({ date: saturday }), roster)).toBeNull();
  });
});

describe('a vehicle’s status', () => {
  it.each(['out_of_service', 'retired'])('refuses one that is %s', (status) => {
    const roster = rosterWith({ vehicles: [vehicle('12', { status })] });

    expect(checkVehicleUsable(duty({ vehicleId: '12' }), roster)).not.toBeNull();
  });

  it('allows one that is in service', () => {
    expect(checkVehicleUsable(duty({ vehicleId: '12' }), rosterWith())).toBeNull();
  });
});

describe('a vehicle on another shift', () => {
  const roster = rosterWith({
    shifts: [shift({ driverUid: 'ben', vehicleId: '12', endTime: '10:00' })],
  });

  it('is refused until that shift ends', () => {
    expect(checkVehicleFree(duty({ vehicleId: '12', startTime: '09:59' }), roster)).not.toBeNull();
  });

  it('is allowed from the minute that shift ends', () => {
    expect(checkVehicleFree(duty({ vehicleId: '12', startTime: '10:00' }), roster)).toBeNull();
  });

  it('does not hold back another vehicle', () => {
    expect(checkVehicleFree(duty({ vehicleId: '14' }), roster)).toBeNull();
  });
});
