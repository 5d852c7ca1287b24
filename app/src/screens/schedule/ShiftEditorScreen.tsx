import type { CalendarDate } from '@dutylane/domain/calendar/dates';
import { mayChangeShift, newShiftSchema, type Shift } from '@dutylane/domain/schedule/shift';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { can } from '@dutylane/domain/team/permissions';
import type { ReactElement } from 'react';
import { DateField } from '../../components/fields/MomentField';
import { VehicleField } from '../../components/fleet/VehicleField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { ClockFields } from '../../components/schedule/ClockFields';
import { TimezoneNote } from '../../components/schedule/TimezoneNote';
import { Card } from '../../components/shared/Card';
import { InfoRow } from '../../components/shared/InfoRow';
import { MemberField } from '../../components/team/MemberField';
import { useMembership } from '../../context/membership';
import { useOfflineShiftCheck } from '../../hooks/schedule/useOfflineShiftCheck';
import { refusalOf, warningCodes } from '../../hooks/shared/useForm';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import { useRead } from '../../hooks/shared/useRead';
import type { ScreenProps } from '../../navigation/routes';
import * as scheduleApi from '../../services/schedule';

function ShiftForm({ shift, date }: { shift?: Shift; date?: CalendarDate }): ReactElement {
  const { member, company, now, today } = useMembership();
  const isAdmin = can(member, 'schedule.manage');

  const form = useQueuedForm({
    edited: shift,
    initialValues: {
      driverUid: shift?.driverUid ?? (isAdmin ? null : member.uid),
      date: shift?.date ?? date ?? today,
      startTime: shift?.startTime ?? '06:00',
      endTime: shift?.endTime ?? '14:00',
      vehicleId: shift?.vehicleId ?? null,
    },
    schema: newShiftSchema,
    check: useOfflineShiftCheck(shift),
    change(input, context) {
      const override = warningCodes(context.standingRefusal);
      return shift
        ? scheduleApi.editShift(shift, { ...context.edit, override }, company.timezone)
        : scheduleApi.addShift({ ...input, override }, context);
    },
    savedMessage: 'Shift saved.',
  });

  const hasOnlyWarnings = warningCodes(refusalOf(form)).length > 0;
  return (
    <FormScreen
      title={shift ? 'Edit shift' : 'New shift'}
      form={form}
      submit={
        hasOnlyWarnings ? { label: 'Override and save', icon: 'warning' } : { label: 'Save shift' }
      }
    >
      <Card>
        {isAdmin && <MemberField name="driverUid" label="Driver" />}
        {shift && !mayChangeShift(member, shift, now) ? (
          <InfoRow icon="time" label="Shift" value={shiftLabel(shift)} />
        ) : (
          <>
            <DateField name="date" label="Date" />
            <ClockFields />
          </>
        )}
        <VehicleField
          name="vehicleId"
          label="Vehicle"
          whenEmpty="No vehicle"
          usableOnly
          suggested={isAdmin ? undefined : { id: member.usualVehicleId, as: 'your usual' }}
        />
      </Card>
      <TimezoneNote />
    </FormScreen>
  );
}

export function ShiftEditorScreen({ route }: ScreenProps<'ShiftEditor'>): ReactElement {
  const { id, date } = route.params;
  const { data: shift, failure } = useRead(id ? scheduleApi.shift(id) : null);
  if (id && !shift) return <NoDataScreen title="Edit shift" failure={failure} />;
  return <ShiftForm shift={shift} date={date} />;
}
