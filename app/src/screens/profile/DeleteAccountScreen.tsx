import { accountDeletionSchema } from '@dutylane/domain/accounts/account';
import { ACCOUNT_DELETION_NOTICE } from '@dutylane/domain/accounts/what-is-kept';
import type { ReactElement } from 'react';
import { PasswordField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { Text } from '../../components/shared/Text';
import { useAccountStores } from '../../context/account';
import { useRuntime } from '../../context/runtime';
import { refusalOf, useForm } from '../../hooks/shared/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { deleteAccount } from '../../services/accounts';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { session, messages } = useRuntime();
  const { send, outbox } = useAccountStores();
  const form = useForm({
    initialValues: { password: '' },
    schema: accountDeletionSchema,
    async save(input) {
      const reply = await send(deleteAccount(input));
      if (!reply.ok) return reply.problem;
      await Promise.all([session.signOut(), outbox.discard(outbox.entries.all)]);
      messages.sayDone('Your account is deleted.');
      return null;
    },
  });
  const isLastAdmin = refusalOf(form)?.violations.some(({ code }) => code === 'last_admin');

  return (
    <FormScreen
      title="Delete account"
      form={form}
      submit={{ label: 'Delete my account', icon: 'trash', look: 'danger' }}
      onlineOnly="Deleting an account"
    >
      <Card>
        <Text>{ACCOUNT_DELETION_NOTICE}</Text>
        <PasswordField name="password" label="Password" />
      </Card>
      {isLastAdmin && (
        <Button
          label="Delete the company first"
          look="secondary"
          onPress={() => navigation.navigate('DeleteCompany')}
        />
      )}
    </FormScreen>
  );
}
