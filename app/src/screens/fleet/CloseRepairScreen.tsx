import {
  isGrounding,
  type Issue,
  MAX_DESCRIPTION_LENGTH,
  repairClosingSchema,
} from '@dutylane/domain/fleet/issue';
import type { ReactElement } from 'react';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { AmountField, withCents } from '../../components/fleet/AmountField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Card } from '../../components/shared/Card';
import { Notice } from '../../components/shared/Notice';
import { useOpenIssues } from '../../hooks/fleet/useOpenIssues';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import { useRead } from '../../hooks/shared/useRead';
import type { ScreenProps } from '../../navigation/routes';
import * as issuesApi from '../../services/issues';

function ClosingForm({ issue }: { issue: Issue }): ReactElement {
  const isOutOfService = useVehicles().find(issue.vehicleId)?.status === 'out_of_service';
  const hasOtherFault = useOpenIssues(issue.vehicleId).data?.some(
    (other) => other.id !== issue.id && isGrounding(other),
  );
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
      <Card>
        <AmountField label="Cost" placeholder="Optional" />
        <TextField name="vendor" label="Vendor" placeholder="Optional" autoCapitalize="words" />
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
