/** Invite and reset codes: short enough to read out over the phone and to type. */
import type * as yup from 'yup';
import * as field from '../api/fields';

export const TYPED_CODE_LENGTH = 8;
/** Has no 0 or O, no 1, I or L, no 2 or Z, no 5 or S, and no 8 or B. */
export const TYPED_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTUVWXY';

/** Letter case, spaces and hyphens don't matter. */
export function typedCode(label: string): yup.StringSchema {
  return field
    .text(label, 40)
    .transform((typed: unknown) =>
      typeof typed === 'string' ? typed.replace(/[\s-]/g, '').toUpperCase() : typed,
    )
    .length(TYPED_CODE_LENGTH, '${path} must have ${length} characters.');
}

/** "ACDE 3467" */
export function spacedCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
