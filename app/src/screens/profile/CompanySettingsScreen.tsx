import { companyEditSchema } from '@dutylane/domain/team/company';
import type { ReactElement } from 'react';
import { TextField } from '../../components/fields/TextField';
import { TimezoneField } from '../../components/fields/TimezoneField';
import { FormScreen } from '../../components/frames/FormScreen';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { useMembership } from '../../context/membership';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import type { ScreenProps } from '../../navigation/routes';
import { editCompany } from '../../services/accounts';

export function CompanySettingsScreen({
  navigation,
}: ScreenProps<'CompanySettings'>): ReactElement {
  const { company } = useMembership();
  const form = useQueuedForm({
    edited: company,
    initialValues: {
      name: company.name,
      timezone: company.timezone,
      currency: company.currency,
      minRestHours: String(company.minRestHours),
      reminderLeadDays: String(company.reminderLeadDays),
    },
    schema: companyEditSchema,
    change: (_input, { edit }) => editCompany(company, edit),
    savedMessage: 'Settings saved.',
  });
  return (
    <FormScreen title="Company settings" form={form} submit={{ label: 'Save settings' }}>
      <Card>
        <TextField name="name" label="Company name" autoCapitalize="words" />
        <TimezoneField />
        <TextField
          name="currency"
          label="Currency"
          hint="Changing it relabels past expenses. It does not convert them."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <TextField
          name="minRestHours"
          label="Rest between shifts"
          hint="In hours, and 0 turns it off. It is a planning check, not an hours-of-service log."
          inputMode="decimal"
        />
        <TextField
          name="reminderLeadDays"
          label="First reminder"
          hint="Days before a registration or inspection date. Two more come at 7 days and on the day."
          inputMode="numeric"
        />
      </Card>
      <Button
        label="Delete company"
        icon="trash"
        look="danger"
        onPress={() => navigation.navigate('DeleteCompany')}
      />
    </FormScreen>
  );
}
