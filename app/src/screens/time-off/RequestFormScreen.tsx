import { validate } from '@dutylane/domain/api/validate';
import { addDays } from '@dutylane/domain/calendar/dates';
import { can } from '@dutylane/domain/team/permissions';
import { chargeFor, type WorkCalendar, workWeekOf } from '@dutylane/domain/time-off/charge';
import { checkClashes } from '@dutylane/domain/time-off/clashes';
import {
  MAX_NOTE_LENGTH,
  type NewRequest,
  newRequestSchema,
} from '@dutylane/domain/time-off/request';
import { BASIS_DAYS_BACK, type RequestBasis } from '@dutylane/domain/time-off/review';
import type { TimeOffType } from '@dutylane/domain/time-off/type';
import { type ReactElement, useState } from 'react';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { DateField, TimeField } from '../../components/fields/MomentField';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NoData } from '../../components/frames/NoData';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { TimezoneNote } from '../../components/schedule/TimezoneNote';
import { Card } from '../../components/shared/Card';
import { MemberField } from '../../components/team/MemberField';
import { RequestPreview } from '../../components/time-off/RequestPreview';
import { useMembership } from '../../context/membership';
import type { Form } from '../../hooks/shared/useForm';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import { type Reading, useRead } from '../../hooks/shared/useRead';
import { type ScreenProps, useStack } from '../../navigation/routes';
import * as timeOffApi from '../../services/time-off';

interface Values {
  driverUid: string;
  typeId: string | undefined;
  startDate: string;
  endDate: string;
  isPartial: boolean;
  partialHours: string;
  partialStart: string;
  note: string;
}

/** For the hours shown on a queued request, when the member's own calendar is not saved. */
const USUAL_CALENDAR: WorkCalendar = {
  workWeek: workWeekOf({ workdays: null }, []),
  holidays: [],
  shifts: [],
};

function toInput({ isPartial, ...values }: Values): object {
  if (isPartial)
    return { ...values, endDate: values.startDate, partialHours: values.partialHours.trim() || 0 };
  return { ...values, partialHours: null, partialStart: null };
}

function useBasis({ driverUid, startDate }: Values): Reading<RequestBasis> {
  const { today } = useMembership();
  const isLongAgo = startDate < addDays(today, -BASIS_DAYS_BACK);
  return useRead(timeOffApi.basis(driverUid, isLongAgo ? startDate : undefined));
}

function RequestForm({
  memberUid,
  types,
}: {
  memberUid: string;
  types: TimeOffType[];
}): ReactElement {
  const navigation = useStack();
  const { member, company, today } = useMembership();
  const isAdmin = can(member, 'timeOff.manage');
  const [filedId, setFiledId] = useState('');
  const typeOf = ({ typeId }: Partial<NewRequest>): TimeOffType | undefined =>
    types.find((type) => type.id === typeId);

  const form: Form<Values> = useQueuedForm<Values, NewRequest>({
    initialValues: {
      driverUid: memberUid,
      typeId: types[0]?.id,
      startDate: today,
      endDate: today,
      isPartial: false,
      partialHours: '4',
      partialStart: '08:00',
      note: '',
    },
    schema: newRequestSchema,
    toInput,
    check: (input) => checkClashes(input, basis.data?.requests ?? [], company.timezone),
    change(input, origin) {
      setFiledId(origin.id);
      const charge = chargeFor(input, basis.data ?? USUAL_CALENDAR);
      return timeOffApi.fileRequest(
        input,
        { charge, isSick: typeOf(input)?.key === 'sick' },
        origin,
      );
    },
    savedMessage: 'Request sent.',
    // An admin's request is pending like any other, so it opens for their decision.
    onDone: isAdmin ? () => navigation.replace('Request', { id: filedId }) : undefined,
  });
  const { values } = form;
  // It follows the form's member and dates. The form's callbacks above run only after this line.
  const basis = useBasis(values);
  const draft = validate(newRequestSchema, toInput({ ...values, note: '' }));
  const type = typeOf({ typeId: values.typeId });

  function setStartDate(startDate: string): void {
    const movesEnd = values.endDate < startDate || values.endDate === values.startDate;
    void form.setValues({ ...values, startDate, endDate: movesEnd ? startDate : values.endDate });
  }

  return (
    <FormScreen
      title="Request time off"
      form={form}
      submit={{ label: 'Send request', icon: 'send' }}
    >
      <Card>
        {isAdmin && <MemberField name="driverUid" label="Member" />}
        <ChoiceField
          name="typeId"
          label="Type"
          options={types.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <SwitchField name="isPartial" label="Part of a day" />
        <DateField
          name="startDate"
          label={values.isPartial ? 'Date' : 'Start date'}
          onPick={setStartDate}
        />
        {values.isPartial ? (
          <>
            <TimeField name="partialStart" label="Start time" />
            <TimezoneNote />
            <TextField name="partialHours" label="Hours" inputMode="decimal" selectTextOnFocus />
          </>
        ) : (
          <DateField name="endDate" label="End date" />
        )}
      </Card>
      {!basis.data && <NoData compact failure={basis.failure} />}
      {basis.data && draft.valid && type && (
        <RequestPreview
          request={{ ...draft.value, driverUid: values.driverUid }}
          type={type}
          basis={basis.data}
          timezone={company.timezone}
        />
      )}
      <Card>
        <TextField
          name="note"
          label="Note"
          placeholder="Optional. Only admins read it."
          countTo={MAX_NOTE_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}

export function RequestFormScreen({ route }: ScreenProps<'RequestForm'>): ReactElement {
  const { member } = useMembership();
  const { data, failure } = useRead(timeOffApi.types);
  if (!data) return <NoDataScreen title="Request time off" failure={failure} />;
  return <RequestForm memberUid={route.params.memberUid ?? member.uid} types={data.items} />;
}
