import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { useMiddleware } from './http/middleware';
import { ServerModule, type ServerParts } from './server.module';

/** Longer than proxies keep an idle connection, so none sends a request down one that is closing. */
const KEEP_ALIVE_MS = 125_000;

/** Builds the server from its parts. It starts on `listen`, and `close` ends the database pool. */
export async function createServer(parts: ServerParts): Promise<NestExpressApplication> {
  const server = await NestFactory.create<NestExpressApplication>(ServerModule.from(parts), {
    logger: false,
    bodyParser: false,
    abortOnError: false,
  });
  useMiddleware(server, parts.settings, parts.log);
  server.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  return server;
}
