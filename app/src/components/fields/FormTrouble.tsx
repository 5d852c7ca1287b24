import { type FormikValues, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useRefusal } from '../../hooks/shared/useForm';
import { Notice } from '../shared/Notice';

/** Sits by the submit button. It says what no field can, and points to errors that are scrolled away. */
export function FormTrouble(): ReactElement | null {
  const { values, isValid, submitCount } = useFormikContext<FormikValues>();
  const refusal = useRefusal();
  const violations = refusal?.violations ?? [];

  const homeless = violations.filter(({ field }) => field === null || !(field in values));
  if (homeless.length > 0)
    return <Notice tone="bad" text={homeless.map(({ message }) => message).join(' ')} />;
  if (refusal && violations.length === 0) return <Notice tone="bad" text={refusal.message} />;
  if (violations.some(({ overridable }) => !overridable) || (submitCount > 0 && !isValid)) {
    return <Notice tone="bad" text="Not saved yet. Check the fields marked in red." />;
  }
  return violations.length > 0 ? (
    <Notice tone="warning" text="Not saved yet. Read the warnings. An override is recorded." />
  ) : null;
}
