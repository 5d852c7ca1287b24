import { createHash, randomBytes, randomInt } from 'node:crypto';
import { TYPED_CODE_ALPHABET, TYPED_CODE_LENGTH } from '@dutylane/domain/accounts/typed-code';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newTypedCode(): string {
  const pick = (): string => TYPED_CODE_ALPHABET.charAt(randomInt(TYPED_CODE_ALPHABET.length));
  return Array.from({ length: TYPED_CODE_LENGTH }, pick).join('');
}

/** SHA-256 in base64url: the form in which tokens are stored, and PKCE's S256. */
export function digestOf(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('base64url');
}

export function expiryAfter(now: Date, lifeMs: number): string {
  return new Date(now.getTime() + lifeMs).toISOString();
}
