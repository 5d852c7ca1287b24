import {
  isUsable,
  unitLabel,
  type Vehicle,
  VEHICLE_STATUS_NAMES,
  vehicleSummary,
} from '@dutylane/domain/fleet/vehicle';
import { useField } from 'formik';
import { type ReactElement, useMemo } from 'react';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { PickField } from '../fields/PickField';
import type { FieldProps } from '../fields/useFormField';

interface Props extends FieldProps {
  whenEmpty?: string;
  /** Leaves out the vehicles that are out of service. Retired ones are never offered. */
  usableOnly?: boolean;
  /** The vehicle to offer first, and why, such as "today's vehicle". */
  suggested?: { id: string | null; as: string };
}

function labelOf(vehicle: Vehicle, suggestedAs: string | undefined): string {
  const remark = isUsable(vehicle)
    ? suggestedAs
    : VEHICLE_STATUS_NAMES[vehicle.status].toLowerCase();
  return remark ? `${unitLabel(vehicle)} (${remark})` : unitLabel(vehicle);
}

export function VehicleField({ usableOnly, suggested, ...field }: Props): ReactElement {
  const { data: vehicles, find } = useVehicles();
  const [{ value }] = useField<string | null>(field.name);
  const { id: suggestedId, as: suggestedAs } = suggested ?? {};

  const options = useMemo(
    () =>
      (vehicles ?? [])
        .filter((vehicle) => (usableOnly ? isUsable(vehicle) : vehicle.status !== 'retired'))
        .sort((a, b) => Number(b.id === suggestedId) - Number(a.id === suggestedId))
        .map((vehicle) => ({
          value: vehicle.id,
          label: labelOf(vehicle, vehicle.id === suggestedId ? suggestedAs : undefined),
          detail: vehicleSummary(vehicle),
        })),
    [vehicles, usableOnly, suggestedId, suggestedAs],
  );

  const chosen = find(value);
  return (
    <PickField
      {...field}
      options={options}
      text={chosen && labelOf(chosen, chosen.id === suggestedId ? suggestedAs : undefined)}
      whenNone={
        vehicles
          ? 'No vehicle is available. Managers add them on the Fleet tab.'
          : 'The vehicles are not saved on this phone yet.'
      }
    />
  );
}
