import { FormikProvider, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import type { Form } from '../../hooks/shared/useForm';
import { FormTrouble } from '../fields/FormTrouble';
import { Button, type ButtonProps } from '../shared/Button';
import { OnlineButton } from './OnlineButton';
import { Screen } from './Screen';
import { Scroll } from './Scroll';

interface Props<Values> {
  title: string;
  form: Form<Values>;
  submit: Pick<ButtonProps, 'label'> & Partial<ButtonProps>;
  /** For a form that is never queued: the deed that needs a connection. */
  onlineOnly?: string;
  children: ReactNode;
}

export function FormScreen<Values extends FormikValues>({
  title,
  form,
  submit,
  onlineOnly,
  children,
}: Props<Values>): ReactElement {
  const button = { busy: form.isSubmitting, onPress: () => void form.submitForm(), ...submit };
  const footer = (
    <>
      <FormTrouble />
      {onlineOnly ? <OnlineButton what={onlineOnly} {...button} /> : <Button {...button} />}
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen title={title} footer={footer}>
        <Scroll>{children}</Scroll>
      </Screen>
    </FormikProvider>
  );
}
