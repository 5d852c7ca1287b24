import { type Schema, ValidationError } from 'yup';
import { type Violation, violation } from './problem';

export type Validated<Value> =
  { valid: true; value: Value } | { valid: false; violations: Violation[] };

/** One violation for each field at fault. A bad entry of a list is reported on the list. */
function violationsIn(error: ValidationError): Violation[] {
  const byField = new Map<string | null, Violation>();
  for (const failure of error.inner) {
    const field = failure.path?.replace(/\[\d+\]$/, '') || null;
    if (!byField.has(field)) byField.set(field, violation('invalid', field, failure.message));
  }
  return [...byField.values()];
}

/** Reads untrusted input. Keys that the schema doesn't name are dropped. */
export function validate<Value>(schema: Schema<Value>, input: unknown): Validated<Value> {
  try {
    const value = schema.validateSync(input, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
    return { valid: true, value };
  } catch (error) {
    if (ValidationError.isError(error)) return { valid: false, violations: violationsIn(error) };
    // Yup throws a TypeError at input with a key such as "toString".
    return { valid: false, violations: [violation('invalid', null, 'The input cannot be read.')] };
  }
}
