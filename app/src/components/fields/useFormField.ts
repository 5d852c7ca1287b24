import { type Violation, violation } from '@dutylane/domain/api/problem';
import { useField } from 'formik';
import { useRefusal } from '../../hooks/shared/useForm';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

interface FormField<Value> {
  value: Value;
  setValue: (value: Value) => void;
  leave: () => void;
  /** The form's own error once the field has been visited, else all that the server said of it. */
  violations: Violation[];
}

export function useFormField<Value>(name: string): FormField<Value> {
  const [{ value }, { touched, error }, helpers] = useField<Value>(name);
  const refused = useRefusal()?.violations.filter(({ field }) => field === name) ?? [];
  return {
    value,
    setValue: (next) => void helpers.setValue(next),
    leave: () => void helpers.setTouched(true),
    violations: touched && error ? [violation('invalid', name, error)] : refused,
  };
}
