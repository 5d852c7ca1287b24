import { hash, verify } from '@node-rs/argon2';
import { invalidField } from '../http/refusal';
import { isCommonPassword } from './common-passwords';
import { newToken } from './secrets';

/** OWASP's settings for Argon2id, which is the library's default algorithm. */
const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Checked in place of a missing account's hash, so that both refusals take as long. */
const decoyHash = hash(newToken(), ARGON2);

export async function hashNewPassword(password: string, field: string): Promise<string> {
  if (isCommonPassword(password)) {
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
