import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';

/** A loopback relay to the test's own database, which the test can cut or silence. */
export async function openDatabaseLink(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  let isCut = false;

  const relay = createServer((near) => {
    if (isCut) return near.destroy();
    const far = connect(target);
    near.on('error', () => far.destroy()).pipe(far);
    far.on('error', () => near.destroy()).pipe(near);
    sockets.push(near, far);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', relay.address().port);
  return {
    url: url.toString(),
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    mend() {
      isCut = false;
    },
    /** The open connections stay open, but carry nothing more. */
    silence() {
      for (const socket of sockets) socket.unpipe();
    },
    close() {
      this.cut();
      relay.close();
    },
  };
}

/** Takes a company's lock, so that its next write stops inside its transaction until `release`. */
export async function holdCompanyLock(databaseUrl, companyId) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from companies where id = $1 for update', [companyId]);

  async function countWaiting() {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  }

  return {
    untilWritesWait: (count) =>
      vi.waitFor(async () => expect(await countWaiting()).toBeGreaterThanOrEqual(count), 20_000),
    release: () => client.query('commit'),
  };
}
