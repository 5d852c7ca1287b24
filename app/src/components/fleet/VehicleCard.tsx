import { dueLabel } from '@dutylane/domain/fleet/due-dates';
import { unitLabel, vehicleSummary } from '@dutylane/domain/fleet/vehicle';
import { can } from '@dutylane/domain/team/permissions';
import { countOf } from '@dutylane/domain/text/count-of';
import type { ReactElement } from 'react';
import { useMembership } from '../../context/membership';
import type { ShownVehicle } from '../../hooks/fleet/useVehicles';
import { RecordCard } from '../shared/RecordCard';
import { QUEUED } from '../shared/StatusChip';
import { dueLook, pressingDates, vehicleStatus } from './looks';

/** A manager sees only what is wrong with the vehicle. A driver always sees whether it may be driven. */
export function VehicleCard({
  vehicle,
  onPress,
}: {
  vehicle: ShownVehicle;
  onPress: () => void;
}): ReactElement {
  const membership = useMembership();
  const isManager = can(membership.member, 'fleet.manage');
  const dueDates = isManager ? pressingDates(vehicle, membership) : [];
  return (
    <RecordCard
      icon="bus"
      title={unitLabel(vehicle)}
      detail={vehicleSummary(vehicle)}
      statuses={[
        (!isManager || vehicle.status !== 'active') && vehicleStatus(vehicle),
        vehicle.openIssues > 0 && {
          label: countOf(vehicle.openIssues, 'open issue'),
          tone: 'warning',
          icon: 'construct',
        },
        ...dueDates.map((due) => ({ ...dueLook(due), label: dueLabel(due) })),
        vehicle.queued && QUEUED,
      ]}
      onPress={onPress}
    />
  );
}
