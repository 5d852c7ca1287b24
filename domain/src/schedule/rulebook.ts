/** The one rulebook. The shift editor, the planner and every suggestion ask it. */
import type { Violation } from '../api/problem';
import { isSameSpan } from '../calendar/span';
import * as checks from './checks';
import { type Duty, dutyOfShift, type Roster } from './roster';
import type { Shift } from './shift';
import { addsToAWeek } from './timing';

export type ShiftRuleCode =
  | 'shift_length'
  | 'driver_inactive'
  | 'time_off'
  | 'unavailable_day'
  | 'overlap'
  | 'weekly_hours'
  | 'rest'
  | 'max_drivers'
  | 'vehicle_unavailable'
  | 'vehicle_in_use';

export type ShiftViolation = Violation<ShiftRuleCode>;

/** The parts of a shift that an edit can change. */
type Aspect = 'date' | 'time' | 'hours' | 'seat' | 'driver' | 'vehicle';

interface ShiftRule {
  code: ShiftRuleCode;
  field: string;
  /** Whether an admin may save the shift anyway. */
  overridable: boolean;
  dependsOn: Aspect[];
  check: (duty: Duty, roster: Roster) => string | null;
}

// prettier-ignore
const RULEBOOK: ShiftRule[] = [
  { code: 'shift_length',        field: 'endTime',   overridable: false, dependsOn: ['time'],            check: (duty) => checks.checkLength(duty.when) },
  { code: 'driver_inactive',     field: 'driverUid', overridable: false, dependsOn: ['driver', 'date'],  check: checks.checkDriverActive },
  { code: 'time_off',            field: 'date',      overridable: false, dependsOn: ['driver', 'time'],  check: checks.checkTimeOff },
  { code: 'unavailable_day',     field: 'date',      overridable: true,  dependsOn: ['driver', 'date'],  check: checks.checkAvailability },
  { code: 'overlap',             field: 'startTime', overridable: false, dependsOn: ['driver', 'time'],  check: checks.checkOverlap },
  { code: 'weekly_hours',        field: 'endTime',   overridable: true,  dependsOn: ['driver', 'hours'], check: checks.checkWeeklyHours },
  { code: 'rest',                field: 'startTime', overridable: true,  dependsOn: ['driver', 'time'],  check: checks.checkRest },
  { code: 'max_drivers',         field: 'date',      overridable: true,  dependsOn: ['driver', 'seat'],  check: checks.checkMaxDrivers },
  { code: 'vehicle_unavailable', field: 'vehicleId', overridable: false, dependsOn: ['vehicle', 'date'], check: checks.checkVehicleUsable },
  { code: 'vehicle_in_use',      field: 'vehicleId', overridable: true,  dependsOn: ['vehicle', 'time'], check: checks.checkVehicleFree },
];

function violationsOf(rules: ShiftRule[], duty: Duty, roster: Roster): ShiftViolation[] {
  return rules.flatMap(({ code, field, overridable, check }) => {
    const message = check(duty, roster);
    return message ? [{ code, field, message, overridable }] : [];
  });
}

/** Every rule that a new shift would break. */
export function checkShift(duty: Duty, roster: Roster): ShiftViolation[] {
  return violationsOf(RULEBOOK, duty, roster);
}

/** The quick form of `checkShift`, for callers that try very many shifts. */
export function firstBreach(duty: Duty, roster: Roster): ShiftRuleCode | undefined {
  return RULEBOOK.find(({ check }) => check(duty, roster) !== null)?.code;
}

/**
 * Judges an edit on the rules that it can affect, so a breach that an admin once accepted doesn't
 * block an unrelated change. The shift itself is left out of every count.
 */
export function checkEdit(shift: Shift, after: Duty, roster: Roster): ShiftViolation[] {
  const before = dutyOfShift(shift, roster.timezone);
  const changed: Record<Aspect, boolean> = {
    date: before.when.date !== after.when.date,
    time: !isSameSpan(before.when, after.when),
    hours: addsToAWeek(before.when, after.when),
    seat: roster.seatOf(before) !== roster.seatOf(after),
    driver: before.driverUid !== after.driverUid,
    vehicle: before.vehicleId !== after.vehicleId,
  };
  const affected = RULEBOOK.filter((rule) => rule.dependsOn.some((aspect) => changed[aspect]));
  return roster.without(shift.id, () => violationsOf(affected, after, roster));
}

const VEHICLE_RULES = RULEBOOK.filter((rule) => rule.dependsOn.includes('vehicle'));

/** Whether the vehicle is usable, and free for the whole of the duty. */
export function vehicleFits(vehicleId: string, duty: Duty, roster: Roster): boolean {
  const withVehicle = { ...duty, vehicleId };
  return VEHICLE_RULES.every(({ check }) => check(withVehicle, roster) === null);
}

/** The duty with the first vehicle that fits it: one of `preferred`, else the driver's usual one. */
export function withBestVehicle(duty: Duty, roster: Roster, preferred: string[] = []): Duty {
  const choices = [...preferred, roster.driver(duty.driverUid).usualVehicleId];
  const vehicleId = choices.find((id) => id !== null && vehicleFits(id, duty, roster)) ?? null;
  return { ...duty, vehicleId };
}

/** What still blocks a save once the person's overrides are taken into account. */
export function stillBlocking(
  violations: Violation[],
  person: { mayOverride: boolean; override: readonly string[] },
): Violation[] {
  if (!person.mayOverride) return violations.map((each) => ({ ...each, overridable: false }));
  return violations.filter((each) => !(each.overridable && person.override.includes(each.code)));
}
