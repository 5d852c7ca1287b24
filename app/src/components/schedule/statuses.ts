import {
  troubleOn,
  VEHICLE_TROUBLE_NAMES,
  type VehicleTrouble,
} from '@dutylane/domain/dispatch/attention';
import { unitLabel, type Vehicle } from '@dutylane/domain/fleet/vehicle';
import { type Health, healthOf, type SlotCoverage } from '@dutylane/domain/schedule/coverage';
import { type CancelReason, hasEnded, type Shift } from '@dutylane/domain/schedule/shift';
import { clockLabel } from '@dutylane/domain/schedule/timing';
import { countOf } from '@dutylane/domain/text/count-of';
import type { Shown } from '../../services/read';
import { QUEUED, type Status, type Statuses } from '../shared/StatusChip';

export const HEALTH_LOOKS: Record<Health, Status> = {
  healthy: { tone: 'good', icon: 'checkmark-circle', label: 'Covered' },
  gap: { tone: 'warning', icon: 'warning', label: 'Below minimum for a time' },
  short: { tone: 'bad', icon: 'alert-circle', label: 'Short' },
};

export function coverageStatus(slot: SlotCoverage): Status {
  const health = healthOf(slot);
  const drivers = `${slot.covered}/${slot.minDrivers} drivers`;
  return { ...HEALTH_LOOKS[health], label: health === 'gap' ? `${drivers} · gap` : drivers };
}

/** The badge of a day with no slot. */
export function headcountStatus(drivers: number): Status {
  return { label: countOf(drivers, 'driver'), tone: 'neutral', icon: 'people' };
}

/** "Needs 1 driver", or "Below minimum 18:00–05:30" */
export function needLabel(slot: SlotCoverage): string {
  if (slot.short) return `Needs ${countOf(slot.minDrivers - slot.covered, 'driver')}`;
  return `Below minimum ${slot.gaps.map(clockLabel).join(', ')}`;
}

export const CANCEL_REASON_NAMES: Record<CancelReason, string> = {
  by_hand: 'Cancelled by hand',
  time_off: 'Approved time off',
  deactivation: 'The driver was deactivated',
  rule_change: 'Its rule changed',
  holiday: 'Company holiday',
};

export function shiftStatuses(shift: Shown<Shift>): Statuses {
  return [
    shift.status === 'cancelled' && { label: 'Cancelled', tone: 'neutral', icon: 'close-circle' },
    shift.offered && { label: 'Offered', tone: 'info', icon: 'swap-horizontal' },
    shift.queued && QUEUED,
  ];
}

/** "Unit 12 is out of service", or "Unit 9 will be past its inspection date" */
export function troubleLabel(vehicle: Vehicle, trouble: VehicleTrouble, today: string): string {
  const verb = troubleOn(today, vehicle) === trouble ? 'is' : 'will be';
  return `${unitLabel(vehicle)} ${verb} ${VEHICLE_TROUBLE_NAMES[trouble]}`;
}

/** Why the vehicle should not go out on a shift that is still to be worked. */
export function vehicleWarning(
  shift: Shift,
  vehicle: Vehicle | undefined,
  { now, today }: { now: Date; today: string },
): string | undefined {
  if (!vehicle || shift.status === 'cancelled' || hasEnded(shift, now)) return undefined;
  const trouble = troubleOn(shift.date, vehicle);
  return trouble ? troubleLabel(vehicle, trouble, today) : undefined;
}
