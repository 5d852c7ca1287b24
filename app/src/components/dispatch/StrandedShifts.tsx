import type { ReactElement } from 'react';
import { useRead } from '../../hooks/shared/useRead';
import * as dispatchApi from '../../services/dispatch';
import { SpareChooser } from './SpareChooser';

/** Puts the fix right where a vehicle's alert opens, when any of its shifts need one. */
export function StrandedShifts({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const options = useRead(dispatchApi.spares(vehicleId)).data;
  return options?.shifts.length ? <SpareChooser vehicleId={vehicleId} options={options} /> : null;
}
