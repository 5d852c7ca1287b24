import { type ListedVehicle, newVehicleSchema } from '@dutylane/domain/fleet/vehicle';
import type { ReactElement } from 'react';
import { DateField } from '../../components/fields/MomentField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Card } from '../../components/shared/Card';
import { useListed } from '../../hooks/shared/useListed';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import type { ScreenProps } from '../../navigation/routes';
import * as vehiclesApi from '../../services/vehicles';

function VehicleForm({ vehicle }: { vehicle?: ListedVehicle }): ReactElement {
  const form = useQueuedForm({
    edited: vehicle,
    initialValues: {
      unitNumber: vehicle?.unitNumber ?? '',
      plate: vehicle?.plate ?? '',
      makeModel: vehicle?.makeModel ?? '',
      year: String(vehicle?.year ?? ''),
      registrationExpiry: vehicle?.registrationExpiry ?? null,
      nextInspection: vehicle?.nextInspection ?? null,
    },
    schema: newVehicleSchema,
    change: (input, context) =>
      vehicle
        ? vehiclesApi.editVehicle(vehicle, context.edit)
        : vehiclesApi.addVehicle(input, context),
    savedMessage: 'Vehicle saved.',
  });
  return (
    <FormScreen
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      form={form}
      submit={{ label: 'Save vehicle' }}
    >
      <Card>
        <TextField
          name="unitNumber"
          label="Unit number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField name="plate" label="Plate" autoCapitalize="characters" autoCorrect={false} />
        <TextField name="makeModel" label="Make and model" autoCapitalize="words" />
        <TextField name="year" label="Year" inputMode="numeric" />
      </Card>
      <Card>
        <DateField name="registrationExpiry" label="Registration expiry" whenEmpty="Not set" />
        <DateField
          name="nextInspection"
          label="Next inspection"
          whenEmpty="Not set"
          hint="Managers are reminded before each of these dates."
        />
      </Card>
    </FormScreen>
  );
}

export function VehicleEditorScreen({ route }: ScreenProps<'VehicleEditor'>): ReactElement {
  const { id } = route.params;
  const { data: vehicle, failure } = useListed(vehiclesApi.vehicles, id);
  if (id && !vehicle) return <NoDataScreen title="Edit vehicle" failure={failure} />;
  return <VehicleForm vehicle={vehicle} />;
}
