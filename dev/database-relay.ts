import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import pg from 'pg';

export interface DatabaseRelay {
  /** The database address to start the server with. */
  url: string;
  /** Drops the open connections, and each new one until `mend`. */
  cut: () => void;
  mend: () => void;
  /** The open connections stay open, but carry nothing more. */
  silence: () => void;
  close: () => void;
}

function connectTo(databaseUrl: string): Socket {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/')
    ? connect({ path: `${host}/.s.PGSQL.${port}` })
    : connect({ host, port, noDelay: true });
}

/** Stands between a server and its database, on a loopback port. `onClient` sees each connection. */
export async function openDatabaseRelay(
  databaseUrl: string,
  onClient?: (client: Socket) => void,
): Promise<DatabaseRelay> {
  const sockets: Socket[] = [];
  let isCut = false;

  function carry(client: Socket): void {
    const postgres = connectTo(databaseUrl);
    client.on('error', () => postgres.destroy()).pipe(postgres);
    postgres.on('error', () => client.destroy()).pipe(client);
    sockets.push(client, postgres);
    onClient?.(client);
  }

  function cut(): void {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  const listener = createServer({ noDelay: true }, (client) => {
    if (isCut) client.destroy();
    else carry(client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((listener.address() as AddressInfo).port));
  return {
    url: url.toString(),
    cut,
    mend() {
      isCut = false;
    },
    silence() {
      for (const socket of sockets) socket.unpipe();
    },
    close() {
      cut();
      listener.close();
    },
  };
}
