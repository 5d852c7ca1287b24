import { addDays, isCalendarDate, yearOf } from '@dutylane/domain/calendar/dates';
import { fullDateLabel } from '@dutylane/domain/calendar/labels';
import { daysLeftLabel, DUE_FIELDS, type DueKind } from '@dutylane/domain/fleet/due-dates';
import type { ListedVehicle } from '@dutylane/domain/fleet/vehicle';
import type { ReactElement } from 'react';
import { useMembership } from '../../context/membership';
import { useChange } from '../../hooks/shared/useChange';
import { useMomentPicker } from '../../hooks/shared/useMomentPicker';
import * as vehiclesApi from '../../services/vehicles';
import { tones } from '../../theme';
import { InfoRow } from '../shared/InfoRow';
import { TextButton } from '../shared/TextButton';
import { dueLook, EXPENSE_ICONS, pressingDates } from './looks';

const LABELS: Record<DueKind, string> = {
  registration: 'Registration expires',
  inspection: 'Next inspection',
};

function aYearAfter(date: string): string {
  const sameDay = `${yearOf(date) + 1}${date.slice(4)}`;
  return isCalendarDate(sameDay) ? sameDay : addDays(date, 365);
}

/** One of a vehicle's two dates. Renew opens the picker a year on, and saves what is picked. */
export function DueDateRow({
  vehicle,
  kind,
}: {
  vehicle: ListedVehicle;
  kind: DueKind;
}): ReactElement {
  const membership = useMembership();
  const makeChange = useChange();
  const date = vehicle[DUE_FIELDS[kind]];
  const pressing = pressingDates(vehicle, membership).find((due) => due.kind === kind);

  const { open, picker } = useMomentPicker({
    mode: 'date',
    label: LABELS[kind],
    value: date ? aYearAfter(date) : membership.today,
    onPick(picked) {
      const edit = { [DUE_FIELDS[kind]]: picked, version: vehicle.version };
      makeChange(vehiclesApi.editVehicle(vehicle, edit), { savedMessage: 'New date saved.' });
    },
  });

  const action = date ? 'Renew' : 'Set';
  return (
    <>
      <InfoRow
        icon={EXPENSE_ICONS[kind]}
        label={LABELS[kind]}
        value={[
          date ? fullDateLabel(date) : 'Not set',
          pressing && daysLeftLabel(pressing.daysLeft),
        ]
          .filter(Boolean)
          .join(' · ')}
        valueColor={pressing && tones[dueLook(pressing).tone].text}
        end={
          vehicle.status !== 'retired' && (
            <TextButton label={action} spokenLabel={`${action} ${kind}`} onPress={open} />
          )
        }
      />
      {picker}
    </>
  );
}
