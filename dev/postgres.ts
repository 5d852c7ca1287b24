import { userInfo } from 'node:os';
import pg from 'pg';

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

/** Connects to the server's maintenance database, from which others are created and dropped. */
export async function onPostgresServer<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrlOf('postgres'),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect();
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
