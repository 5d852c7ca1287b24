import { isGrounding, type Issue } from '@dutylane/domain/fleet/issue';
import { type ListedVehicle, unitLabel } from '@dutylane/domain/fleet/vehicle';
import type { ReactElement } from 'react';
import { ActionTiles } from '../../components/shared/ActionTiles';
import { useChange } from '../../hooks/shared/useChange';
import { useStack } from '../../navigation/routes';
import * as vehiclesApi from '../../services/vehicles';

const EFFECT_ON_SHIFTS = 'Shifts that hold it are flagged, and their drivers are told.';

export function VehicleActions({
  vehicle,
  openIssues,
}: {
  vehicle: ListedVehicle;
  openIssues: Issue[] | undefined;
}): ReactElement {
  const navigation = useStack();
  const makeChange = useChange();
  const vehicleId = vehicle.id;
  const isInFleet = vehicle.status !== 'retired';

  function takeOutOfService(): void {
    makeChange(vehiclesApi.takeOutOfService(vehicle), {
      confirm: {
        title: `Take ${unitLabel(vehicle)} out of service?`,
        message: EFFECT_ON_SHIFTS,
        action: 'Take it out',
        destructive: true,
      },
      savedMessage: 'Taken out of service.',
    });
  }

  function returnToService(): void {
    const needsReason = openIssues?.some(isGrounding) ?? true;
    if (needsReason) navigation.navigate('ReturnToService', { vehicleId });
    else makeChange(vehiclesApi.returnToService(vehicle), { savedMessage: 'Back in service.' });
  }

  function retire(): void {
    makeChange(vehiclesApi.retire(vehicle), {
      confirm: {
        title: `Retire ${unitLabel(vehicle)}?`,
        message: `This cannot be undone. Its history stays. ${EFFECT_ON_SHIFTS}`,
        action: 'Retire',
        destructive: true,
      },
      savedMessage: 'Vehicle retired.',
    });
  }

  return (
    <ActionTiles
      tiles={[
        {
          label: 'Edit',
          icon: 'create',
          onPress: () => navigation.navigate('VehicleEditor', { id: vehicleId }),
        },
        {
          label: 'Add expense',
          icon: 'cash',
          onPress: () => navigation.navigate('ExpenseEditor', { vehicleId }),
        },
        isInFleet && {
          label: 'Report an issue',
          icon: 'construct',
          onPress: () => navigation.navigate('ReportIssue', { vehicleId }),
        },
        vehicle.status === 'active' && {
          label: 'Take out of service',
          icon: 'warning',
          destructive: true,
          onPress: takeOutOfService,
        },
        vehicle.status === 'out_of_service' && {
          label: 'Return to service',
          icon: 'checkmark-circle',
          onPress: returnToService,
        },
        isInFleet && { label: 'Retire', icon: 'archive', destructive: true, onPress: retire },
      ]}
    />
  );
}
