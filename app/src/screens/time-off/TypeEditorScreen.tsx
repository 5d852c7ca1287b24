import { newTypeSchema, type TimeOffType } from '@dutylane/domain/time-off/type';
import type { ReactElement } from 'react';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Card } from '../../components/shared/Card';
import { useListed } from '../../hooks/shared/useListed';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import type { ScreenProps } from '../../navigation/routes';
import * as timeOffApi from '../../services/time-off';

function TypeForm({ type }: { type?: TimeOffType }): ReactElement {
  const form = useQueuedForm({
    edited: type,
    initialValues: {
      name: type?.name ?? '',
      paid: type?.paid ?? true,
      unlimited: type?.unlimited ?? false,
    },
    schema: newTypeSchema,
    change: (input, context) =>
      type ? timeOffApi.editType(type, context.edit) : timeOffApi.addType(input, context),
    savedMessage: 'Type saved.',
  });
  return (
    <FormScreen title={type ? 'Edit type' : 'New type'} form={form} submit={{ label: 'Save type' }}>
      <Card>
        <TextField name="name" label="Name" placeholder="Such as Jury duty" />
        <SwitchField
          name="paid"
          label="Paid"
          hint="The hours export keeps paid and unpaid time apart."
        />
        <SwitchField
          name="unlimited"
          label="No limit"
          hint="Hours are counted, but against no allowance."
        />
      </Card>
    </FormScreen>
  );
}

export function TypeEditorScreen({ route }: ScreenProps<'TypeEditor'>): ReactElement {
  const { id } = route.params;
  const { data: type, failure } = useListed(timeOffApi.types, id);
  if (id && !type) return <NoDataScreen title="Edit type" failure={failure} />;
  return <TypeForm type={type} />;
}
