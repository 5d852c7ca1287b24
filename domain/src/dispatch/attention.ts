import type { CalendarDate } from '../calendar/dates';
import { DUE_FIELDS, DUE_KINDS, type DueKind } from '../fleet/due-dates';
import type { Vehicle } from '../fleet/vehicle';
import type { SlotCoverage } from '../schedule/coverage';
import type { TimeOffRequest } from '../time-off/request';

export const ATTENTION_DAYS = 14;

export type VehicleTrouble = 'out_of_service' | 'retired' | DueKind;

export const VEHICLE_TROUBLE_NAMES: Record<VehicleTrouble, string> = {
  out_of_service: 'out of service',
  retired: 'retired',
  registration: 'past its registration date',
  inspection: 'past its inspection date',
};

/** Why the vehicle should not go out on that date, if there is a reason. */
export function troubleOn(date: CalendarDate, vehicle: Vehicle): VehicleTrouble | null {
  if (vehicle.status !== 'active') return vehicle.status;
  return DUE_KINDS.find((kind) => (vehicle[DUE_FIELDS[kind]] ?? date) < date) ?? null;
}

/** `date` is when it starts to matter. */
export type AttentionItem = { date: CalendarDate } & (
  | { kind: 'slot'; slot: SlotCoverage }
  | { kind: 'vehicle'; vehicle: Vehicle; trouble: VehicleTrouble; shiftCount: number }
  | { kind: 'request'; request: TimeOffRequest }
);
