import { Socket } from 'node:net';
import { drizzle, NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Settings } from '../settings';

export const CONNECT_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 30_000;
/** For the rare statement that needs longer. It must end before the silence counts as a loss. */
export const LONG_STATEMENT_TIMEOUT_MS = 110_000;
/**
 * After this long each end takes the other for lost. PostgreSQL frees the company's lock that a
 * vanished server held, and the server stops waiting for a vanished database.
 */
const MAX_SILENCE_MS = 120_000;

const NAMING = { casing: 'snake_case' } as const;

export abstract class Database extends NodePgDatabase {
  abstract $client: pg.Pool;
}

/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

function socketThatEndsAfter(silenceMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy());
}

export function openDatabase(
  settings: Pick<Settings, 'databaseUrl' | 'poolSize'>,
  maxSilenceMs = MAX_SILENCE_MS,
): Database {
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    max: settings.poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: maxSilenceMs,
    stream: () => socketThatEndsAfter(maxSilenceMs),
    // Dates are read as text, so their format cannot be left to the database's own settings.
    options: '-c DateStyle=ISO -c TimeZone=UTC',
  });
  // A lost connection fails its own query and the pool replaces it. It also emits an error, which
  // would end the process if nothing listened.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return drizzle(pool, NAMING);
}

/**
 * Use this in place of `db.transaction`, which never gives its connection back to the pool if
 * BEGIN fails. After a few database restarts the pool would be empty.
 */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Queries) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    // A stricter level would hide what was committed while the transaction waited for a lock.
    return await drizzle(client, NAMING).transaction(work, { isolationLevel: 'read committed' });
  } finally {
    client.release();
  }
}
