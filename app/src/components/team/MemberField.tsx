import type { ReactElement } from 'react';
import { useNames } from '../../hooks/team/useNames';
import { PickField } from '../fields/PickField';
import { type FieldProps, useFormField } from '../fields/useFormField';

/** Offers the active members. A deactivated one who is already chosen still shows by name. */
export function MemberField(field: FieldProps): ReactElement {
  const { activeOptions, nameOf } = useNames();
  const { value } = useFormField<string | null>(field.name);
  return (
    <PickField
      {...field}
      options={activeOptions}
      text={value ? nameOf(value) : undefined}
      whenNone="The team is not saved on this phone yet."
    />
  );
}
