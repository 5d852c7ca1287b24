import * as yup from 'yup';
import * as field from '../api/fields';
import type { CalendarDate } from '../calendar/dates';
import { overlaps, spanOfRecord } from '../calendar/span';
import { unitLabel, type Vehicle } from '../fleet/vehicle';
import { groupBy } from '../lists/group-by';
import { checkVehicleFree } from '../schedule/checks';
import type { Roster } from '../schedule/roster';
import type { Shift } from '../schedule/shift';
import { compareNames } from '../text/compare-names';
import { troubleOn, VEHICLE_TROUBLE_NAMES } from './attention';

const MAX_SPARES_OFFERED = 20;

export interface Spare {
  vehicle: Vehicle;
  /** The stranded shifts that it is free for. */
  shiftIds: string[];
  /** It is free because the driver who had it is on time off. */
  leftIdle: boolean;
}

export interface SpareOptions {
  /** The coming shifts that the vehicle should not go out on. */
  shifts: Shift[];
  spares: Spare[];
}

/** Why the spare cannot take what is left of the shift, if there is a reason. */
export function objectionTo(
  spare: Vehicle,
  shift: Shift,
  roster: Roster,
  now: Date,
): string | null {
  const trouble = troubleOn(shift.date, spare);
  if (trouble) return `${unitLabel(spare)} is ${VEHICLE_TROUBLE_NAMES[trouble]}.`;
  const duty = roster.dutyOf(shift.id);
  const when = { ...duty.when, start: Math.max(duty.when.start, now.getTime()) };
  return checkVehicleFree({ ...duty, when, vehicleId: spare.id }, roster);
}

/** The best vehicles to move stranded shifts to: those that fit the most shifts first. */
export function sparesFor(
  stranded: Shift[],
  fleet: { vehicles: Vehicle[]; shiftsLostToTimeOff: Shift[] },
  roster: Roster,
  now: Date,
): Spare[] {
  const lostByVehicle = groupBy(fleet.shiftsLostToTimeOff, (shift) => shift.vehicleId);
  return fleet.vehicles
    .map((vehicle) => {
      const fitted = stranded.filter((shift) => !objectionTo(vehicle, shift, roster, now));
      const leftIdle = (lostByVehicle.get(vehicle.id) ?? []).some((lost) =>
        fitted.some((shift) => overlaps(spanOfRecord(lost), spanOfRecord(shift))),
      );
      return { vehicle, shiftIds: fitted.map((shift) => shift.id), leftIdle };
    })
    .filter((spare) => spare.shiftIds.length > 0)
    .sort(
      (a, b) =>
        b.shiftIds.length - a.shiftIds.length ||
        compareNames(a.vehicle.unitNumber, b.vehicle.unitNumber),
    )
    .slice(0, MAX_SPARES_OFFERED);
}

/** The same options, for only the shifts that start before a date. */
export function optionsBefore(date: CalendarDate, options: SpareOptions): SpareOptions {
  const shifts = options.shifts.filter((shift) => shift.date < date);
  const ids = new Set(shifts.map((shift) => shift.id));
  const spares = options.spares
    .map((spare) => ({ ...spare, shiftIds: spare.shiftIds.filter((id) => ids.has(id)) }))
    .filter((spare) => spare.shiftIds.length > 0)
    .sort((a, b) => b.shiftIds.length - a.shiftIds.length);
  return { shifts, spares };
}

export const swapSchema = yup.object({
  spareId: field.id('Spare').required(),
  shiftIds: field
    .setOf('Shifts', field.id('A shift').required(), 1000)
    .min(1, 'Choose at least one shift.')
    .required(),
});
export type Swap = yup.InferType<typeof swapSchema>;
