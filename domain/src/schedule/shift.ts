import * as yup from 'yup';
import * as field from '../api/fields';
import type { Page } from '../api/page';
import { dateRangeSchema } from '../api/queries';
import type { DateRange } from '../calendar/dates';
import { can, type Role } from '../team/permissions';
import type { ShiftTimes } from './timing';

export const SHIFT_SOURCES = ['self', 'manager', 'rule'] as const;
export const SHIFT_STATUSES = ['scheduled', 'cancelled'] as const;
export const CANCEL_REASONS = [
  'by_hand',
  'time_off',
  'deactivation',
  'rule_change',
  'holiday',
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export interface Shift extends ShiftTimes {
  id: string;
  companyId: string;
  driverUid: string;
  vehicleId: string | null;
  start: string;
  end: string;
  source: (typeof SHIFT_SOURCES)[number];
  ruleId: string | null;
  status: (typeof SHIFT_STATUSES)[number];
  cancelReason: CancelReason | null;
  /** The codes of the warnings that an admin overrode, and who that was. */
  override: string[];
  overriddenBy: string | null;
  /** A person placed or changed it, so an edit of its rule leaves it alone. */
  pinned: boolean;
  /** Its driver has offered it to colleagues. */
  offered: boolean;
  version: number;
}

/** A member's own shifts, and the dates that the list is complete for. */
export interface OwnShifts extends Page<Shift>, DateRange {}

export function hasStarted(shift: Pick<Shift, 'start'>, now: Date): boolean {
  return new Date(shift.start) <= now;
}

export function hasEnded(shift: Pick<Shift, 'end'>, now: Date): boolean {
  return new Date(shift.end) <= now;
}

/** An admin may change or cancel any shift. Others may do so with future ones that they set. */
export function mayChangeShift(
  member: { uid: string; role: Role },
  shift: Shift,
  now: Date,
): boolean {
  if (can(member, 'schedule.manage')) return true;
  return shift.driverUid === member.uid && shift.source === 'self' && !hasStarted(shift, now);
}

/** A fleet manager may also change the vehicle on anyone's shift, until it is over. */
export function mayChangeVehicle(
  member: { uid: string; role: Role },
  shift: Shift,
  now: Date,
): boolean {
  return (
    mayChangeShift(member, shift, now) || (can(member, 'fleet.manage') && !hasEnded(shift, now))
  );
}

const details = {
  date: field.date('Date'),
  startTime: field.time('Start time'),
  endTime: field.time('End time'),
  driverUid: field.id('Driver'),
  vehicleId: field.id('Vehicle').nullable(),
  override: field.setOf('Override', field.text('A violation code', 40).required(), 20),
};

export const newShiftSchema = yup.object({
  ...details,
  id: field.id('Id'),
  date: details.date.required(),
  startTime: details.startTime.required(),
  endTime: details.endTime.required(),
});
export type NewShift = yup.InferType<typeof newShiftSchema>;

export const shiftEditSchema = yup.object({ ...details, version: field.version() });
export type ShiftEdit = yup.InferType<typeof shiftEditSchema>;

export const shiftQuerySchema = dateRangeSchema.shape({ driverUid: field.id('Driver') });
export type ShiftQuery = yup.InferType<typeof shiftQuerySchema>;
