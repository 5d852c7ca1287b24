import {
  DEFAULT_MAX_HOURS_PER_WEEK,
  type Member,
  newMemberSchema,
} from '@dutylane/domain/team/member';
import { ROLE_NAMES } from '@dutylane/domain/team/permissions';
import type { ReactElement } from 'react';
import { ChoiceField, optionsFrom } from '../../components/fields/ChoiceField';
import { TextField } from '../../components/fields/TextField';
import { WeekdaysField } from '../../components/fields/WeekdaysField';
import { VehicleField } from '../../components/fleet/VehicleField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Card } from '../../components/shared/Card';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import { useMember } from '../../hooks/team/useMember';
import type { ScreenProps } from '../../navigation/routes';
import * as teamApi from '../../services/team';

function MemberForm({ member }: { member?: Member }): ReactElement {
  const form = useQueuedForm({
    edited: member,
    initialValues: {
      displayName: member?.displayName ?? '',
      role: member?.role ?? 'driver',
      phone: member?.phone ?? '',
      maxHoursPerWeek: String(member?.maxHoursPerWeek ?? DEFAULT_MAX_HOURS_PER_WEEK),
      usualVehicleId: member?.usualVehicleId ?? null,
      workdays: member?.workdays ?? [],
      unavailableWeekdays: member?.unavailableWeekdays ?? [],
    },
    schema: newMemberSchema,
    toInput: (values) => ({
      ...values,
      workdays: values.workdays.length > 0 ? values.workdays : null,
    }),
    change: (input, context) =>
      member ? teamApi.editMember(member, context.edit) : teamApi.addMember(input, context),
    savedMessage: 'Member saved.',
  });
  return (
    <FormScreen
      title={member ? 'Edit member' : 'New member'}
      form={form}
      submit={{ label: 'Save member' }}
    >
      <Card>
        <TextField
          name="displayName"
          label="Name"
          autoCapitalize="words"
          hint={member ? undefined : 'You can schedule them at once, and invite them later.'}
        />
        <ChoiceField name="role" label="Role" options={optionsFrom(ROLE_NAMES)} />
        <TextField name="phone" label="Phone" placeholder="Optional" inputMode="tel" />
      </Card>
      <Card>
        <TextField
          name="maxHoursPerWeek"
          label="Weekly limit"
          hint="Hours from Monday to Sunday."
          inputMode="decimal"
          selectTextOnFocus
        />
        <VehicleField
          name="usualVehicleId"
          label="Usual vehicle"
          whenEmpty="None"
          hint="Generated shifts get it when it is usable and free."
        />
        <WeekdaysField
          name="workdays"
          label="Work week"
          hint="Time off is charged on these days. With none chosen it follows their rules, or Monday to Friday."
        />
        <WeekdaysField name="unavailableWeekdays" label="Days not available" />
      </Card>
    </FormScreen>
  );
}

export function MemberEditorScreen({ route }: ScreenProps<'MemberEditor'>): ReactElement {
  const { uid } = route.params;
  const { data: member, failure } = useMember(uid);
  if (uid && !member) return <NoDataScreen title="Edit member" failure={failure} />;
  return <MemberForm member={member} />;
}
