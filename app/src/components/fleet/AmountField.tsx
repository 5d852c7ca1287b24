import { parseCents } from '@dutylane/domain/fleet/money';
import type { ReactElement } from 'react';
import { useMembership } from '../../context/membership';
import { TextField } from '../fields/TextField';

/** Turns the typed amount into the cents that the schema checks. What cannot be read fails that check. */
export function withCents<Values extends { amountCents: string }>(values: Values): object {
  const typed = values.amountCents.trim();
  return { ...values, amountCents: typed ? (parseCents(typed) ?? NaN) : null };
}

export function AmountField({
  label,
  placeholder = '0.00',
}: {
  label: string;
  placeholder?: string;
}): ReactElement {
  const { currency } = useMembership().company;
  return (
    <TextField
      name="amountCents"
      label={label}
      hint={`In ${currency}.`}
      placeholder={placeholder}
      inputMode="decimal"
    />
  );
}
