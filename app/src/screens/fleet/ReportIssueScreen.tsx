import {
  ISSUE_CATEGORY_NAMES,
  MAX_DESCRIPTION_LENGTH,
  newIssueSchema,
  type Severity,
} from '@dutylane/domain/fleet/issue';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import { type ReactElement, useState } from 'react';
import { ChoiceField, optionsFrom } from '../../components/fields/ChoiceField';
import { TextField } from '../../components/fields/TextField';
import { PhotosField } from '../../components/fleet/PhotosField';
import { VehicleField } from '../../components/fleet/VehicleField';
import { FormScreen } from '../../components/frames/FormScreen';
import { Card } from '../../components/shared/Card';
import { Notice } from '../../components/shared/Notice';
import type { PhotoSource } from '../../device/device';
import { useOpenIssues } from '../../hooks/fleet/useOpenIssues';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useOwnShifts } from '../../hooks/schedule/useOwnShifts';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import type { ScreenProps } from '../../navigation/routes';
import * as issuesApi from '../../services/issues';

const SEVERITY_CHOICES: Record<Severity, string> = {
  low: 'Low – it can wait',
  medium: 'Medium – fix it soon',
  high: 'High – unsafe to drive',
};

export function ReportIssueScreen({ route, navigation }: ScreenProps<'ReportIssue'>): ReactElement {
  const { todaysVehicleId } = useOwnShifts();
  const [pickingFrom, setPickingFrom] = useState<PhotoSource>();
  const form = useQueuedForm({
    initialValues: {
      vehicleId: route.params.vehicleId ?? todaysVehicleId,
      category: null,
      severity: null as Severity | null,
      description: '',
      photos: [] as string[],
    },
    schema: newIssueSchema,
    change: issuesApi.report,
    photos: ({ id, values }) => values.photos.map((name) => issuesApi.addPhoto(id, name)),
    savedMessage: 'Report sent. The fleet managers have been told.',
  });

  const vehicle = useVehicles().find(form.values.vehicleId);
  const known = useOpenIssues(form.values.vehicleId).data ?? [];
  const knownFaults = [...new Set(known.map((issue) => ISSUE_CATEGORY_NAMES[issue.category]))];

  return (
    <FormScreen
      title="Report an issue"
      form={form}
      submit={{ label: 'Send report', icon: 'send', disabled: !!pickingFrom }}
    >
      <Card>
        <VehicleField
          name="vehicleId"
          label="Vehicle"
          suggested={{ id: todaysVehicleId, as: 'today’s vehicle' }}
        />
        {vehicle && knownFaults.length > 0 && !form.isSubmitting && (
          <Notice
            text={`Already reported: ${knownFaults.join(', ')}`}
            onPress={() =>
              navigation.push('Issues', {
                title: 'Open issues',
                query: { vehicleId: vehicle.id, resolved: false },
              })
            }
          />
        )}
        <ChoiceField name="category" label="Category" options={optionsFrom(ISSUE_CATEGORY_NAMES)} />
        <ChoiceField name="severity" label="Severity" options={optionsFrom(SEVERITY_CHOICES)} />
        {form.values.severity === 'high' && (
          <Notice
            tone="bad"
            icon="warning"
            text={`This takes ${vehicle ? unitLabel(vehicle) : 'the vehicle'} out of service.`}
          />
        )}
        <TextField name="description" label="Description" countTo={MAX_DESCRIPTION_LENGTH} />
        <PhotosField pickingFrom={pickingFrom} onPickingChange={setPickingFrom} />
      </Card>
    </FormScreen>
  );
}
