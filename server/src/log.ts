import { rootCause } from './database/errors';

/** The part of pino's logger that the server uses. */
export abstract class Log {
  abstract info(details: object, message: string): void;
  abstract error(details: object, message: string): void;
}

/**
 * What may be logged of an error. Messages are left out, because those of Drizzle and PostgreSQL
 * repeat the values that were being saved.
 */
export function loggable(error: unknown): object {
  if (!(error instanceof Error)) return { error: typeof error };
  const cause = rootCause(error);
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const stack = lines.filter((line) => line.startsWith('    at ')).map((line) => line.trim());
  return { error: cause.constructor.name, code: cause.code, stack };
}
