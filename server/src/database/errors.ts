/** Drizzle wraps the driver's error, which holds the SQLSTATE or the system's error code. */
export function rootCause(error: Error): Error & { code?: string } {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** A unique or exclusion constraint refused the row. */
export function isDuplicate(error: Error): boolean {
  const { code } = rootCause(error);
  return code === '23505' || code === '23P01';
}

/** SQLSTATE classes and codes. */
const PASSING_STATES = [
  '08', // the connection failed
  '25006', // read-only, as after a failover
  '25P03', // the transaction sat idle for too long
  '3D000', // no such database, as during a restore
  '40', // deadlock
  '53', // out of connections, memory or disk
  '55', // not accepting connections, or a lock timed out
  '57', // shutting down, or the statement timed out
];
/** Such as ECONNREFUSED. Node's own codes, which start with ERR_, mark a mistake in the code. */
const SOCKET_ERROR = /^E(?!RR_)[A-Z_]+$/;
/** pg gives these failures no code. */
const PASSING_MESSAGES =
  /^(Connection terminated|timeout exceeded|Client .* not queryable|Cannot use a pool)/;

/** The database could not answer just now, and the same request may work later. */
export function isUnavailable(error: Error): boolean {
  const { code, message } = rootCause(error);
  if (code === undefined) return PASSING_MESSAGES.test(message);
  return SOCKET_ERROR.test(code) || PASSING_STATES.some((state) => code.startsWith(state));
}
