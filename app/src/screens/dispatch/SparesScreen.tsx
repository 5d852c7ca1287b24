import type { ReactElement } from 'react';
import { SpareChooser } from '../../components/dispatch/SpareChooser';
import { VehicleCard } from '../../components/fleet/VehicleCard';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Screen } from '../../components/frames/Screen';
import { Scroll } from '../../components/frames/Scroll';
import { EmptyState } from '../../components/shared/EmptyState';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useRead } from '../../hooks/shared/useRead';
import type { ScreenProps } from '../../navigation/routes';
import * as dispatchApi from '../../services/dispatch';

export function SparesScreen({ route, navigation }: ScreenProps<'Spares'>): ReactElement {
  const { vehicleId } = route.params;
  const vehicle = useVehicles().find(vehicleId);
  const { data: options, failure } = useRead(dispatchApi.spares(vehicleId));
  if (!options) return <NoDataScreen title="Find a spare" failure={failure} />;

  return (
    <Screen title="Find a spare">
      <Scroll>
        {vehicle && (
          <VehicleCard
            vehicle={vehicle}
            onPress={() => navigation.push('Vehicle', { id: vehicleId })}
          />
        )}
        {options.shifts.length > 0 ? (
          <SpareChooser vehicleId={vehicleId} options={options} />
        ) : (
          <EmptyState
            icon="checkmark-done"
            tone="good"
            title="Nothing to move"
            text="None of this vehicle’s shifts needs a spare."
          />
        )}
      </Scroll>
    </Screen>
  );
}
