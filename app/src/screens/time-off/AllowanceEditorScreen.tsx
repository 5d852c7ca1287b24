import { allowanceSchema } from '@dutylane/domain/time-off/balance';
import { HOURS_PER_DAY } from '@dutylane/domain/time-off/request';
import type { ReactElement } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { Card } from '../../components/shared/Card';
import { InfoRow } from '../../components/shared/InfoRow';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import { useNames } from '../../hooks/team/useNames';
import { useTypes } from '../../hooks/time-off/useTypes';
import type { ScreenProps } from '../../navigation/routes';
import * as timeOffApi from '../../services/time-off';

export function AllowanceEditorScreen({ route }: ScreenProps<'AllowanceEditor'>): ReactElement {
  const { memberUid, balance } = route.params;
  const { nameOf } = useNames();
  const typeName = useTypes().find(balance.typeId)?.name ?? 'Time off';
  const form = useQueuedForm({
    initialValues: { hours: String(balance.allowanceHours ?? '') },
    schema: allowanceSchema,
    toInput: ({ hours }) => ({ typeId: balance.typeId, year: balance.year, hours }),
    change: (input) => timeOffApi.setAllowance(memberUid, balance, input),
    savedMessage: 'Allowance saved.',
  });
  return (
    <FormScreen title="Set allowance" form={form} submit={{ label: 'Save allowance' }}>
      <Card>
        <InfoRow
          icon="hourglass"
          label={nameOf(memberUid)}
          value={`${typeName}, ${balance.year}`}
        />
        <TextField
          name="hours"
          label="Hours"
          hint={`A day is ${HOURS_PER_DAY} hours. It holds for later years too, until you change it.`}
          inputMode="decimal"
          autoFocus
          selectTextOnFocus
        />
      </Card>
    </FormScreen>
  );
}
