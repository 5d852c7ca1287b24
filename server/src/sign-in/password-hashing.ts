import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { invalidField } from '../http/refusal';
import { newToken } from './secrets';

const COMMON_PASSWORDS = new Set([...dictionary['passwords-common'], 'dutylane']);

/** OWASP's settings for Argon2id, which is the library's default algorithm. */
const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Checked in place of a missing account's hash, so that both refusals take as long. */
const decoyHash = hash(newToken(), ARGON2);

/** Also catches a common password that was lengthened by repeating it or by a number at its end. */
function isCommon(password: string): boolean {
  const lowered = password.toLowerCase();
  const unpadded = lowered.replace(/\d{1,6}\W?$/, '');
  const repeatedPart = /^(.+?)\1+$/.exec(lowered)?.[1];
  if (repeatedPart && (repeatedPart.length < 4 || COMMON_PASSWORDS.has(repeatedPart))) return true;
  return COMMON_PASSWORDS.has(lowered) || COMMON_PASSWORDS.has(unpadded);
}

export async function hashNewPassword(password: string, field: string): Promise<string> {
  if (isCommon(password)) {
    throw invalidField(
      'common_password',
      field,
      'That password is too common. Try a few unrelated words.',
    );
  }
  return hash(password, ARGON2);
}

export async function matchesPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await decoyHash), password);
}
