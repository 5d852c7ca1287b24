import { violation } from '@dutylane/domain/api/problem';
import {
  type ListedVehicle,
  MAX_REASON_LENGTH,
  returnToServiceSchema,
  unitLabel,
} from '@dutylane/domain/fleet/vehicle';
import type { ReactElement } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Card } from '../../components/shared/Card';
import { Notice } from '../../components/shared/Notice';
import { useListed } from '../../hooks/shared/useListed';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import type { ScreenProps } from '../../navigation/routes';
import * as vehiclesApi from '../../services/vehicles';

function ReasonForm({ vehicle }: { vehicle: ListedVehicle }): ReactElement {
  const form = useQueuedForm({
    initialValues: { reason: '' },
    schema: returnToServiceSchema,
    check: ({ reason }) =>
      reason ? [] : [violation('reason_required', 'reason', 'Say why it is safe to drive.')],
    change: (input) => vehiclesApi.returnToService(vehicle, input),
    savedMessage: 'Back in service.',
  });
  return (
    <FormScreen title="Return early" form={form} submit={{ label: 'Return to service' }}>
      <Notice
        tone="warning"
        text={`${unitLabel(vehicle)} still has a high-severity issue that is not resolved.`}
      />
      <Card>
        <TextField
          name="reason"
          label="Reason"
          hint="It is added to that issue."
          countTo={MAX_REASON_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}

export function ReturnToServiceScreen({ route }: ScreenProps<'ReturnToService'>): ReactElement {
  const { data: vehicle, failure } = useListed(vehiclesApi.vehicles, route.params.vehicleId);
  return vehicle ? (
    <ReasonForm vehicle={vehicle} />
  ) : (
    <NoDataScreen title="Return early" failure={failure} />
  );
}
