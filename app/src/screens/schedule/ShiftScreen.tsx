import { roundedHours } from '@dutylane/domain/calendar/labels';
import { minutesOf, spanOfRecord } from '@dutylane/domain/calendar/span';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { hoursLabel } from '@dutylane/domain/schedule/timing';
import { can } from '@dutylane/domain/team/permissions';
import type { ReactElement } from 'react';
import { DetailScreen } from '../../components/frames/DetailScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { relativeDayLabel } from '../../components/schedule/day-labels';
import {
  CANCEL_REASON_NAMES,
  shiftStatuses,
  vehicleWarning,
} from '../../components/schedule/statuses';
import { TimezoneNote } from '../../components/schedule/TimezoneNote';
import { Card } from '../../components/shared/Card';
import { InfoRow } from '../../components/shared/InfoRow';
import { Notice } from '../../components/shared/Notice';
import { TextButton } from '../../components/shared/TextButton';
import { useMembership } from '../../context/membership';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useRead } from '../../hooks/shared/useRead';
import { useNames } from '../../hooks/team/useNames';
import type { ScreenProps } from '../../navigation/routes';
import * as scheduleApi from '../../services/schedule';
import { ShiftActions } from './ShiftActions';

const SOURCE_NAMES: Record<Shift['source'], string> = {
  self: 'The driver',
  manager: 'An admin',
  rule: 'A recurring rule',
};

const OVERRIDE_NAMES: Record<string, string> = {
  weekly_hours: 'Weekly limit',
  max_drivers: 'Maximum drivers',
  rest: 'Rest between shifts',
  vehicle_in_use: 'Vehicle in use',
  unavailable_day: 'Day not available',
};

export function ShiftScreen({ route, navigation }: ScreenProps<'Shift'>): ReactElement {
  const { member, now, today } = useMembership();
  const { data: shift, failure } = useRead(scheduleApi.shift(route.params.id));
  const vehicle = useVehicles().find(shift?.vehicleId);
  const { nameOf } = useNames();
  if (!shift) return <NoDataScreen title="Shift" failure={failure} />;

  const warning = vehicleWarning(shift, vehicle, { now, today });
  const findSpare =
    vehicle && can(member, 'fleet.manage')
      ? () => navigation.navigate('Spares', { vehicleId: vehicle.id })
      : undefined;

  return (
    <DetailScreen
      icon="time"
      title={relativeDayLabel(shift.date, today)}
      subtitle={`${hoursLabel(shift)} · ${roundedHours(minutesOf(spanOfRecord(shift)))} h`}
      statuses={shiftStatuses(shift)}
    >
      {shift.status === 'scheduled' && <ShiftActions shift={shift} />}
      {!!warning && <Notice tone="bad" text={`${warning}.`} onPress={findSpare} />}
      {shift.offered && (
        <Notice
          text={`On offer. It stays with ${nameOf(shift.driverUid)} until a colleague takes it.`}
        />
      )}
      <Card>
        <InfoRow icon="person" label="Driver" value={nameOf(shift.driverUid)} />
        <InfoRow
          icon="bus"
          label="Vehicle"
          value={vehicle ? unitLabel(vehicle) : 'None'}
          end={
            vehicle && (
              <TextButton
                label="Open"
                spokenLabel="Open the vehicle"
                onPress={() => navigation.push('Vehicle', { id: vehicle.id })}
              />
            )
          }
        />
        <InfoRow icon="create" label="Set by" value={SOURCE_NAMES[shift.source]} />
        {shift.cancelReason && (
          <InfoRow
            icon="close-circle"
            label="Why it is cancelled"
            value={CANCEL_REASON_NAMES[shift.cancelReason]}
          />
        )}
        {!!shift.overriddenBy && (
          <InfoRow
            icon="warning"
            label={`Overridden by ${nameOf(shift.overriddenBy)}`}
            value={shift.override.map((code) => OVERRIDE_NAMES[code]).join(', ')}
          />
        )}
      </Card>
      <TimezoneNote />
    </DetailScreen>
  );
}
