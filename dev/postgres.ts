import { userInfo } from 'node:os';
import pg from 'pg';
import { rootCause } from '../server/src/database/errors';

/** DATABASE_URL, or a database on the local server. pg finds no user name of its own when USER is unset. */
export function devDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/dutylane_dev`
  );
}

/** The address of another database on the same server. */
export function databaseUrlOf(name: string): string {
  const url = new URL(devDatabaseUrl());
  url.pathname = `/${name}`;
  return url.toString();
}

function explainUnreachable(error: Error): never {
  const { message, code } = rootCause(error);
  throw new Error(
    `PostgreSQL is not reachable (${message || code}). Start it, or set DATABASE_URL to an address such as postgres://user:password@127.0.0.1:5432/dutylane_dev`,
  );
}

/** Connects to the server's maintenance database, from which others are created and dropped. */
export async function onPostgresServer<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrlOf('postgres'),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect().catch(explainUnreachable);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, name: string): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

export async function createDatabase(
  client: pg.Client,
  name: string,
  template = 'template0',
): Promise<void> {
  await client.query(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await onPostgresServer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}

export async function ensureDevDatabase(): Promise<void> {
  const name = decodeURI(new URL(devDatabaseUrl()).pathname.slice(1));
  if (!name) throw new Error('DATABASE_URL must end in a database name, such as /dutylane_dev.');
  await onPostgresServer(async (client) => {
    if (!(await hasDatabase(client, name))) await createDatabase(client, name);
  });
}
