import type { ListedVehicle } from '@dutylane/domain/fleet/vehicle';
import { useMemo } from 'react';
import type { Shown } from '../../services/read';
import * as vehiclesApi from '../../services/vehicles';
import { type Reading, useRead } from '../shared/useRead';

export type ShownVehicle = Shown<ListedVehicle>;

interface Vehicles extends Reading<ShownVehicle[]> {
  find: (id: string | null | undefined) => ShownVehicle | undefined;
}

export function useVehicles(): Vehicles {
  const { data, failure } = useRead(vehiclesApi.vehicles);
  const items = data?.items;
  const byId = useMemo(() => new Map(items?.map((vehicle) => [vehicle.id, vehicle])), [items]);
  return { data: items, failure, find: (id) => (id ? byId.get(id) : undefined) };
}
