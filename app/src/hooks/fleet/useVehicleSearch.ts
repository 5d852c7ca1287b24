import { unitLabel, type Vehicle, vehicleSummary } from '@dutylane/domain/fleet/vehicle';
import { type Search, useSearch } from '../shared/useSearch';

export function useVehicleSearch<Item extends Vehicle>(vehicles: Item[]): Search<Item> {
  return useSearch(vehicles, (vehicle) => `${unitLabel(vehicle)} ${vehicleSummary(vehicle)}`);
}
