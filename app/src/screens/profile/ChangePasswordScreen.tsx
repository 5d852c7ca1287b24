import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@dutylane/domain/accounts/account';
import type { ReactElement } from 'react';
import { PasswordField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { Card } from '../../components/shared/Card';
import { Notice } from '../../components/shared/Notice';
import { useOnlineForm } from '../../hooks/shared/useForm';
import { changePassword } from '../../services/accounts';

export function ChangePasswordScreen(): ReactElement {
  const form = useOnlineForm({
    initialValues: { password: '', newPassword: '' },
    schema: passwordChangeSchema,
    command: changePassword,
    savedMessage: 'Password changed.',
  });
  return (
    <FormScreen
      title="Change password"
      form={form}
      submit={{ label: 'Save password' }}
      onlineOnly="Changing a password"
    >
      <Card>
        <PasswordField name="password" label="Current password" />
        <PasswordField
          name="newPassword"
          label="New password"
          isNew
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
        />
      </Card>
      <Notice text="This signs you out on every other phone." />
    </FormScreen>
  );
}
