/**
 * One function for each rule about shifts. Each says how the duty breaks its rule, or gives null.
 * The roster must not hold the duty that is being checked.
 */
import { HOUR_MS } from '../calendar/dates';
import { roundedHours, weekdayName } from '../calendar/labels';
import { minutesApart, minutesOf, overlaps, type Span } from '../calendar/span';
import { isUsable, unitLabel, VEHICLE_STATUS_NAMES } from '../fleet/vehicle';
import { keepsFrom } from '../time-off/absence';
import { dutiesNear, type Duty, type Roster } from './roster';
import { clockLabel } from './timing';

export const MIN_SHIFT_HOURS = 1;
const MAX_SHIFT_HOURS = 14;
/** The most that a driver's shifts may add up to on one date, and the longest split shift. */
const MAX_DAY_HOURS = 14;

export function checkLength(span: Span): string | null {
  const minutes = minutesOf(span);
  if (minutes >= MIN_SHIFT_HOURS * 60 && minutes <= MAX_SHIFT_HOURS * 60) return null;
  if (minutes === 24 * 60) return 'The start and the end are the same time.';
  return `A shift must last ${MIN_SHIFT_HOURS} to ${MAX_SHIFT_HOURS} hours. This one lasts ${roundedHours(minutes)}.`;
}

export function checkDriverActive(duty: Duty, roster: Roster): string | null {
  const driver = roster.driver(duty.driverUid);
  return driver.active ? null : `${driver.displayName} is deactivated.`;
}

export function checkTimeOff(duty: Duty, roster: Roster): string | null {
  const { absences } = roster.driver(duty.driverUid);
  const isAway = absences.some((absence) => keepsFrom(absence, duty.when));
  return isAway ? 'This falls in approved time off.' : null;
}

export function checkOverlap(duty: Duty, roster: Roster): string | null {
  const duties = dutiesNear(roster.driver(duty.driverUid), duty.when);
  const other = duties.find(({ when }) => overlaps(when, duty.when));
  return other ? `This overlaps another shift, ${clockLabel(other.when)}.` : null;
}

export function checkAvailability(duty: Duty, roster: Roster): string | null {
  const driver = roster.driver(duty.driverUid);
  if (!driver.unavailableWeekdays.includes(duty.when.weekday)) return null;
  return `${driver.displayName} is set as not available on ${weekdayName(duty.when.weekday)}s.`;
}

export function checkWeeklyHours(duty: Duty, roster: Roster): string | null {
  const { minutesByWeek, maxHoursPerWeek } = roster.driver(duty.driverUid);
  for (const share of duty.when.weeks) {
    const hours = roundedHours((minutesByWeek.get(share.monday) ?? 0) + share.minutes);
    if (hours > maxHoursPerWeek) {
      const week = share.monday > duty.when.date ? 'the following week' : 'this week';
      return `Over the weekly limit: ${hours} of ${maxHoursPerWeek} hours ${week}.`;
    }
  }
  return null;
}

function isOneWorkingDay(a: Span, b: Span): boolean {
  return Math.max(a.end, b.end) - Math.min(a.start, b.start) <= MAX_DAY_HOURS * HOUR_MS;
}

export function checkRest(duty: Duty, roster: Roster): string | null {
  if (roster.minRestHours === 0) return null;

  let minutesThatDate = minutesOf(duty.when);
  let shortestRest = Infinity;
  for (const { when } of dutiesNear(roster.driver(duty.driverUid), duty.when)) {
    if (overlaps(when, duty.when)) continue;
    if (when.date === duty.when.date) minutesThatDate += minutesOf(when);
    else if (!isOneWorkingDay(when, duty.when)) {
      shortestRest = Math.min(shortestRest, minutesApart(when, duty.when));
    }
  }

  if (shortestRest < roster.minRestHours * 60) {
    return `Too little rest between shifts: ${roundedHours(shortestRest)} of ${roster.minRestHours} hours.`;
  }
  const hasOtherShiftsThatDate = minutesThatDate > minutesOf(duty.when);
  if (hasOtherShiftsThatDate && minutesThatDate > MAX_DAY_HOURS * 60) {
    return `Too long a day: ${roundedHours(minutesThatDate)} of ${MAX_DAY_HOURS} hours.`;
  }
  return null;
}

export function checkMaxDrivers(duty: Duty, roster: Roster): string | null {
  const slot = roster.seatOf(duty);
  if (!slot || roster.isSeated(duty.driverUid, slot)) return null;
  const drivers = roster.seatsTaken(slot) + 1;
  if (drivers <= slot.rule.maxDrivers) return null;
  return `${clockLabel(slot.when)} is full: this makes ${drivers} of ${slot.rule.maxDrivers} drivers.`;
}

export function checkVehicleUsable(duty: Duty, roster: Roster): string | null {
  if (!duty.vehicleId) return null;
  const vehicle = roster.vehicle(duty.vehicleId);
  if (isUsable(vehicle)) return null;
  return `${unitLabel(vehicle)} is ${VEHICLE_STATUS_NAMES[vehicle.status].toLowerCase()}.`;
}

export function checkVehicleFree(duty: Duty, roster: Roster): string | null {
  if (!duty.vehicleId) return null;
  const vehicle = roster.vehicle(duty.vehicleId);
  const other = dutiesNear(vehicle, duty.when).find(({ when }) => overlaps(when, duty.when));
  return other ? `${unitLabel(vehicle)} is on another shift, ${clockLabel(other.when)}.` : null;
}
