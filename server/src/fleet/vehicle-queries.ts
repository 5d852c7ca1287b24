import type { Vehicle } from '@dutylane/domain/fleet/vehicle';
import { eq, ne, type SQL } from 'drizzle-orm';
import { found } from '../database/rows';
import { inCompany, type Scope } from '../database/scope';
import { vehicles } from '../database/tables/vehicles';

export const isNotRetired = ne(vehicles.status, 'retired');

export function loadVehicles(scope: Scope, ...conditions: (SQL | undefined)[]): Promise<Vehicle[]> {
  return scope.db
    .select()
    .from(vehicles)
    .where(inCompany(scope, vehicles, ...conditions));
}

export async function loadVehicle(scope: Scope, id: string): Promise<Vehicle> {
  return found(await loadVehicles(scope, eq(vehicles.id, id)), 'vehicle');
}
