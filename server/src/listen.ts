import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { format as formatUrl } from 'node:url';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Settings } from './settings';

/**
 * How many new connections may wait their turn. Past Node's default of 511, some are reset when a
 * whole depot opens the app at once. Nest's own `listen` has no way to set it.
 */
const BACKLOG = 4096;

/** Gives the address that the server listens on. */
export async function listen(
  server: NestExpressApplication,
  { port, host }: Settings,
): Promise<string> {
  await server.init();
  const http = server.getHttpServer().listen({ port, host, backlog: BACKLOG });
  await once(http, 'listening');
  const bound = http.address() as AddressInfo;
  return formatUrl({ protocol: 'http', hostname: bound.address, port: bound.port });
}
