import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { useMiddleware } from './http/middleware';
import { ServerModule, type ServerParts } from './server.module';

/** Builds the server from its parts. It starts on `listen`, and `close` ends the database pool. */
export async function createServer(parts: ServerParts): Promise<NestExpressApplication> {
  const server = await NestFactory.create<NestExpressApplication>(ServerModule.from(parts), {
    logger: false,
    bodyParser: false,
    abortOnError: false,
  });
  useMiddleware(server, parts.settings, parts.log);
  return server;
}
