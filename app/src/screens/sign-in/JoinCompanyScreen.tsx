import { joinSchema } from '@dutylane/domain/team/invite';
import type { ReactElement } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { Card } from '../../components/shared/Card';
import { useOnlineForm } from '../../hooks/shared/useForm';
import { joinCompany } from '../../services/accounts';

export function JoinCompanyScreen(): ReactElement {
  const form = useOnlineForm({
    initialValues: { code: '' },
    schema: joinSchema,
    command: joinCompany,
    savedMessage: 'Welcome aboard.',
  });
  return (
    <FormScreen
      title="Join your company"
      form={form}
      submit={{ label: 'Join company' }}
      onlineOnly="Joining"
    >
      <Card>
        <TextField
          name="code"
          label="Invite code"
          hint="The 8 characters that your admin gave you."
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}
