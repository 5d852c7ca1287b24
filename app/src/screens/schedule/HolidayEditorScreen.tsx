import { newHolidaySchema } from '@dutylane/domain/schedule/holiday';
import type { ReactElement } from 'react';
import { DateField } from '../../components/fields/MomentField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { Card } from '../../components/shared/Card';
import { Notice } from '../../components/shared/Notice';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import * as rulesApi from '../../services/rules';

export function HolidayEditorScreen(): ReactElement {
  const form = useQueuedForm({
    initialValues: { name: '', date: null },
    schema: newHolidaySchema,
    change: rulesApi.addHoliday,
    savedMessage: 'Holiday saved.',
  });
  return (
    <FormScreen title="New holiday" form={form} submit={{ label: 'Save holiday' }}>
      <Card>
        <TextField name="name" label="Name" autoCapitalize="words" />
        <DateField name="date" label="Date" />
      </Card>
      <Notice text="Generated shifts on that day are cancelled and their drivers told, unless their rule runs on holidays." />
    </FormScreen>
  );
}
