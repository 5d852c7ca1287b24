import { profileEditSchema } from '@dutylane/domain/team/member';
import type { ReactElement } from 'react';
import { TextField } from '../../components/fields/TextField';
import { WeekdaysField } from '../../components/fields/WeekdaysField';
import { FormScreen } from '../../components/frames/FormScreen';
import { Card } from '../../components/shared/Card';
import { useMembership } from '../../context/membership';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import { editProfile } from '../../services/accounts';

export function ProfileEditorScreen(): ReactElement {
  const { member } = useMembership();
  const form = useQueuedForm({
    edited: member,
    initialValues: { phone: member.phone, unavailableWeekdays: member.unavailableWeekdays },
    schema: profileEditSchema,
    change: (_input, { edit }) => editProfile(member, edit),
    savedMessage: 'Profile saved.',
  });
  return (
    <FormScreen title="Phone and availability" form={form} submit={{ label: 'Save' }}>
      <Card>
        <TextField
          name="phone"
          label="Phone"
          hint="Only managers see it."
          inputMode="tel"
          autoComplete="tel"
        />
        <WeekdaysField
          name="unavailableWeekdays"
          label="Days I cannot work"
          hint="No shifts are generated for you on these days. Shifts that you already have stay."
        />
      </Card>
    </FormScreen>
  );
}
