import { type ReactElement, useState } from 'react';
import type { Option } from './ChoiceField';
import { FieldButton } from './FieldButton';
import { OptionList } from './OptionList';
import { type FieldProps, useFormField } from './useFormField';

export interface PickFieldProps extends FieldProps {
  options: Option[];
  whenNone: string;
  /** What an empty field says. Giving it lets the field be cleared. */
  whenEmpty?: string;
  /** The chosen value in words, where that is not simply its option's label. */
  text?: string;
}

/** One of many options, chosen from a searchable list. */
export function PickField({
  name,
  label,
  hint,
  options,
  whenNone,
  whenEmpty,
  text,
}: PickFieldProps): ReactElement {
  const { value, setValue, violations } = useFormField<string | null>(name);
  const [isOpen, setOpen] = useState(false);

  function choose([choice = null]: (string | null)[]): void {
    setOpen(false);
    setValue(choice);
  }

  return (
    <>
      <FieldButton
        label={label}
        hint={hint}
        text={text ?? options.find((option) => option.value === value)?.label}
        placeholder={whenEmpty ?? 'Choose'}
        violations={violations}
        onPress={() => setOpen(true)}
        onClear={whenEmpty ? () => setValue(null) : undefined}
      />
      {isOpen && (
        <OptionList
          title={label}
          options={options}
          whenNone={whenNone}
          chosen={value ? [value] : []}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const MOST_NAMED = 3;

/** Several of many options. They keep the order in which they were chosen. */
export function MultiPickField({
  name,
  label,
  hint,
  options,
  whenNone,
}: PickFieldProps): ReactElement {
  const { value, setValue, violations } = useFormField<string[]>(name);
  const [isOpen, setOpen] = useState(false);

  const named = value
    .slice(0, MOST_NAMED)
    .map((chosen) => options.find((option) => option.value === chosen)?.label);
  const text = value.length > MOST_NAMED ? `${value.length} chosen` : named.join(', ');

  return (
    <>
      <FieldButton
        label={label}
        hint={hint}
        text={text || undefined}
        placeholder="Choose"
        violations={violations}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionList
          multiple
          title={label}
          options={options}
          whenNone={whenNone}
          chosen={value}
          onChange={setValue}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
