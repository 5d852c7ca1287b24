import { COMPANY_DELETION_NOTICE } from '@dutylane/domain/accounts/what-is-kept';
import { companyDeletionSchema } from '@dutylane/domain/team/company';
import type { ReactElement } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { Card } from '../../components/shared/Card';
import { Text } from '../../components/shared/Text';
import { useAccountStores } from '../../context/account';
import { useMembership } from '../../context/membership';
import { useOnlineForm } from '../../hooks/shared/useForm';
import { deleteCompany } from '../../services/accounts';

export function DeleteCompanyScreen(): ReactElement {
  const { company } = useMembership();
  const { outbox } = useAccountStores();
  const form = useOnlineForm({
    initialValues: { companyName: '' },
    schema: companyDeletionSchema,
    command: deleteCompany,
    savedMessage: 'The company is deleted.',
    onDone: () => void outbox.discard(outbox.entries.all),
  });
  return (
    <FormScreen
      title="Delete company"
      form={form}
      submit={{ label: 'Delete it for everyone', icon: 'trash', look: 'danger' }}
      onlineOnly="Deleting a company"
    >
      <Card>
        <Text>{COMPANY_DELETION_NOTICE}</Text>
        <TextField
          name="companyName"
          label="Company name"
          hint={`Type “${company.name}” to confirm.`}
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
