import { denialSchema, type TimeOffRequest } from '@dutylane/domain/time-off/request';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormTrouble } from '../../components/fields/FormTrouble';
import { TextField } from '../../components/fields/TextField';
import { NeedsConnection } from '../../components/frames/NeedsConnection';
import { Button } from '../../components/shared/Button';
import { useOnline, useRuntime } from '../../context/runtime';
import { useCommand } from '../../hooks/shared/useCommand';
import { useOnlineForm } from '../../hooks/shared/useForm';
import * as timeOffApi from '../../services/time-off';
import { layout } from '../../theme';

/** Approve, or deny with a reason. The screen stays open, and then offers cover for any short day. */
export function Decision({ request }: { request: TimeOffRequest }): ReactElement {
  const { messages } = useRuntime();
  const online = useOnline();
  const approval = useCommand();
  const denial = useOnlineForm({
    initialValues: { reason: '' },
    schema: denialSchema,
    command: (input) => timeOffApi.deny(request.id, input),
    savedMessage: 'Request denied.',
    onDone: () => undefined,
  });
  const disabled = !online || approval.busy || denial.isSubmitting;
  const approve = (): void =>
    approval.run(timeOffApi.approve(request.id), () => messages.sayDone('Request approved.'));

  return (
    <FormikProvider value={denial}>
      {denial.submitCount > 0 && (
        <TextField name="reason" label="Reason" placeholder="The member will read this" autoFocus />
      )}
      {denial.isValid && <FormTrouble />}
      <NeedsConnection what="Deciding a request" />
      <View style={layout.row}>
        <Button
          grow
          label="Deny"
          icon="close"
          look="danger"
          busy={denial.isSubmitting}
          disabled={disabled}
          onPress={() => void denial.submitForm()}
        />
        <Button
          grow
          label="Approve"
          icon="checkmark"
          busy={approval.busy}
          disabled={disabled}
          onPress={approve}
        />
      </View>
    </FormikProvider>
  );
}
