import { and, eq } from 'drizzle-orm';
import type { SignedIn } from '../http/access';
import { invalidField } from '../http/refusal';
import type { Queries } from './database';
import { idempotencyKeys } from './tables/idempotency';

/** The stored answer, if this write has been done before. Call it under the lock that the write takes. */
export async function earlierAnswer<Answer extends object>(
  tx: Queries,
  { account, idempotency }: SignedIn,
): Promise<Answer | undefined> {
  if (!idempotency) return undefined;
  const [earlier] = await tx
    .select()
    .from(idempotencyKeys)
    .where(
      and(eq(idempotencyKeys.accountId, account.id), eq(idempotencyKeys.key, idempotency.key)),
    );

  if (earlier && earlier.fingerprint !== idempotency.fingerprint) {
    throw invalidField(
      'key_reused',
      'Idempotency-Key',
      'This key was already used for a different request.',
    );
  }
  return earlier?.answer as Answer | undefined;
}

export async function rememberAnswer(
  tx: Queries,
  { account, idempotency }: SignedIn,
  companyId: string,
  answer: object,
): Promise<void> {
  if (!idempotency) return;
  await tx
    .insert(idempotencyKeys)
    .values({ ...idempotency, accountId: account.id, companyId, answer });
}
