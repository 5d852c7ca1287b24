/** Drizzle wraps the driver's error, which holds the SQLSTATE or the system's error code. */
export function rootCause(error: Error): Error & { code?: string } {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** A unique or exclusion constraint refused the row. */
export function isDuplicate(error: Error): boolean {
  const { code } = rootCause(error);
  return code === '23505' || code === '23P01';
}

/** Connection failures, a deadlock, exhausted resources, a shutdown or a timeout, and socket errors. */
const PASSING_CODES = /^(08|25P03|40|53|57|E[A-Z_]+$)/;
/** pg gives these failures no code. */
const PASSING_MESSAGES =
  /^(Connection terminated|timeout exceeded|Client .* not queryable|Cannot use a pool)/;

/** The database could not answer just now, and the same request may work later. */
export function isUnavailable(error: Error): boolean {
  const { code, message } = rootCause(error);
  if (code === undefined) return PASSING_MESSAGES.test(message);
  return PASSING_CODES.test(code) && !code.startsWith('ERR_');
}
