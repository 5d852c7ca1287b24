import {
  isUsable,
  unitLabel,
  type Vehicle,
  VEHICLE_STATUS_NAMES,
  type VehicleStatus,
} from '@dutylane/domain/fleet/vehicle';
import { eq } from 'drizzle-orm';
import { only } from '../database/rows';
import type { Write } from '../database/scope';
import { shifts } from '../database/tables/schedule';
import { vehicles } from '../database/tables/vehicles';
import { conflict, invalidField } from '../http/refusal';
import { tellDrivers } from '../schedule/shift-alerts';
import { loadUnfinishedShifts } from '../schedule/shift-queries';
import { addNote } from './issue-changes';
import { loadGroundingIssues } from './issue-queries';

/** No edit can set the status, so it leaves the version alone and never makes an edit stale. */
async function setStatus(write: Write, vehicle: Vehicle, status: VehicleStatus): Promise<Vehicle> {
  if (vehicle.status === 'retired' && status !== 'retired') {
    throw conflict('vehicle_retired', `${unitLabel(vehicle)} is retired.`);
  }
  return only(
    await write.db.update(vehicles).set({ status }).where(eq(vehicles.id, vehicle.id)).returning(),
  );
}

/** Its shifts stay, and their drivers are told, apart from those who hear of it another way. */
export async function takeOffTheRoad(
  write: Write,
  vehicle: Vehicle,
  status: 'out_of_service' | 'retired',
  alreadyTold: string[] = [],
): Promise<Vehicle> {
  if (vehicle.status !== status) {
    const stranded = await loadUnfinishedShifts(write, eq(shifts.vehicleId, vehicle.id));
    const title = `${unitLabel(vehicle)} is ${VEHICLE_STATUS_NAMES[status].toLowerCase()}`;
    tellDrivers(
      write,
      stranded.filter((shift) => !alreadyTold.includes(shift.driverUid)),
      title,
    );
  }
  return setStatus(write, vehicle, status);
}

/** While a high-severity issue is unresolved this needs a reason, which goes on that issue. */
export async function returnToService(
  write: Write,
  vehicle: Vehicle,
  reason?: string,
): Promise<Vehicle> {
  if (isUsable(vehicle)) return vehicle;

  const grounding = await loadGroundingIssues(write, vehicle.id);
  if (grounding.length > 0 && !reason) {
    const message = `${unitLabel(vehicle)} has an unresolved high-severity issue. Say why it is safe to drive.`;
    throw invalidField('reason_required', 'reason', message);
  }
  for (const issue of grounding) await addNote(write, issue, `Returned to service: ${reason}`);

  const planned = await loadUnfinishedShifts(write, eq(shifts.vehicleId, vehicle.id));
  tellDrivers(write, planned, `${unitLabel(vehicle)} is back in service`);
  return setStatus(write, vehicle, 'active');
}

/** Closing a repair takes no reason, so it cannot overrule another high-severity issue. */
export async function returnAfterRepair(write: Write, vehicle: Vehicle): Promise<void> {
  const grounding = await loadGroundingIssues(write, vehicle.id);
  if (vehicle.status === 'out_of_service' && grounding.length > 0) {
    const message = `${unitLabel(vehicle)} has another high-severity issue, so it cannot return to service yet.`;
    throw invalidField('still_unsafe', 'returnToService', message);
  }
  await returnToService(write, vehicle);
}
