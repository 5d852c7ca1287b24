/** One thing wrong with an input. `field` is null when no single field is at fault. */
export interface Violation<Code extends string = string> {
  code: Code;
  field: string | null;
  message: string;
  overridable: boolean;
}

/** The body of every error that the API gives. */
export interface Problem {
  code: string;
  message: string;
  violations: Violation[];
}

/** A violation that nobody can override. */
export function violation<Code extends string>(
  code: Code,
  field: string | null,
  message: string,
): Violation<Code> {
  return { code, field, message, overridable: false };
}
