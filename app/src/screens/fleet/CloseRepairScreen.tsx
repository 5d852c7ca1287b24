import {
  isGrounding,
  type Issue,
  MAX_DESCRIPTION_LENGTH,
  repairClosingSchema,
} from '@dutylane/domain/fleet/issue';
import { moneyLabel } from '@dutylane/domain/fleet/money';
import type { ReactElement } from 'react';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { AmountField, withCents } from '../../components/fleet/AmountField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Card } from '../../components/shared/Card';
import { Notice } from '../../components/shared/Notice';
import { useMembership } from '../../context/membership';
import { useOpenIssues } from '../../hooks/fleet/useOpenIssues';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import { useRead } from '../../hooks/shared/useRead';
import type { ScreenProps } from '../../navigation/routes';
import * as expensesApi from '../../services/expenses';
import * as issuesApi from '../../services/issues';

function ClosingForm({ issue }: { issue: Issue }): ReactElement {
  const isOutOfService = useVehicles().find(issue.vehicleId)?.status === 'out_of_service';
  const hasOtherFault = useOpenIssues(issue.vehicleId).data?.some(
    (other) => other.id !== issue.id && isGrounding(other),
  );
  const { currency } = useMembership().company;
  const recordedCents = useRead(expensesApi.expenses({ issueId: issue.id })).data?.totalCents ?? 0;
  const mayReturn = isOutOfService && !hasOtherFault;

  const form = useQueuedForm({
    initialValues: { amountCents: '', vendor: '', note: '', returnToService: isGrounding(issue) },
    schema: repairClosingSchema,
    toInput: (values) =>
      withCents({ ...values, returnToService: mayReturn && values.returnToService }),
    change: (input, origin) => issuesApi.closeRepair(issue, input, origin),
    savedMessage: 'Issue resolved.',
  });

  return (
    <FormScreen
      title="Close the repair"
      form={form}
      submit={{ label: 'Resolve issue', icon: 'checkmark' }}
    >
      {recordedCents > 0 && (
        <Notice
          text={`${moneyLabel(recordedCents, currency)} is already recorded. A cost here is added to it.`}
        />
      )}
      <Card>
        <AmountField label="Cost" placeholder="Optional" />
        {form.values.amountCents !== '' && (
          <TextField name="vendor" label="Vendor" placeholder="Optional" autoCapitalize="words" />
        )}
        <TextField
          name="note"
          label="Note"
          placeholder="Optional. What was done?"
          countTo={MAX_DESCRIPTION_LENGTH}
        />
        {mayReturn && <SwitchField name="returnToService" label="Return to service" />}
      </Card>
      {isOutOfService && hasOtherFault && (
        <Notice
          tone="warning"
          text="The vehicle stays out of service, because another high-severity issue is open."
        />
      )}
    </FormScreen>
  );
}

export function CloseRepairScreen({ route }: ScreenProps<'CloseRepair'>): ReactElement {
  const { data: issue, failure } = useRead(issuesApi.issue(route.params.issueId));
  return issue ? (
    <ClosingForm issue={issue} />
  ) : (
    <NoDataScreen title="Close the repair" failure={failure} />
  );
}
