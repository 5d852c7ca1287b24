import { newCompanySchema } from '@dutylane/domain/team/company';
import type { ReactElement } from 'react';
import { TextField } from '../../components/fields/TextField';
import { phoneTimezone, TimezoneField } from '../../components/fields/TimezoneField';
import { FormScreen } from '../../components/frames/FormScreen';
import { Card } from '../../components/shared/Card';
import { useOnlineForm } from '../../hooks/shared/useForm';
import { createCompany } from '../../services/accounts';

export function CreateCompanyScreen(): ReactElement {
  const form = useOnlineForm({
    initialValues: { name: '', timezone: phoneTimezone() },
    schema: newCompanySchema,
    command: createCompany,
    savedMessage: 'Your company is ready.',
  });
  return (
    <FormScreen
      title="New company"
      form={form}
      submit={{ label: 'Create company' }}
      onlineOnly="Creating a company"
    >
      <Card>
        <TextField name="name" label="Company name" autoCapitalize="words" />
        <TimezoneField />
      </Card>
    </FormScreen>
  );
}
