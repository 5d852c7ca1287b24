import { API_MARK_HEADER } from '@dutylane/domain/api/headers';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { crossOriginResourcePolicy } from 'helmet';
import { pino } from 'pino';
import { type Clock, systemClock } from '../server/src/clock';
import { createServer } from '../server/src/create-server';
import { openDatabase } from '../server/src/database/database';
import { HourlyJobs } from '../server/src/jobs/hourly-jobs';
import { migrateDatabase } from '../server/src/migrate';
import { readSettings } from '../server/src/settings';
import { PushFake } from './push-fake';

export interface DevServerOptions {
  databaseUrl: string;
  host: string;
  /** 0 takes any free port. */
  port: number;
  /** Where the browser preview is served, such as http://localhost:8082. */
  previewOrigin?: string;
  /** More addresses that the sign-in page may hand a code to. */
  extraRedirects?: string[];
  clock?: Clock;
}

export interface DevServer {
  url: string;
  push: PushFake;
  runJobs: () => Promise<void>;
  stop: () => Promise<void>;
}

/** To a browser, localhost and 127.0.0.1 are different origins. */
function spellingsOf(origin: string): string[] {
  return [origin.replace('127.0.0.1', 'localhost'), origin.replace('localhost', '127.0.0.1')];
}

/** A phone needs none of this, so the production server allows none of it. */
function admitBrowserPreview(server: NestExpressApplication, origins: string[]): void {
  server.enableCors({ origin: origins, exposedHeaders: [API_MARK_HEADER, 'content-disposition'] });
  // The preview shows photos from the API's origin.
  server.use(crossOriginResourcePolicy({ policy: 'cross-origin' }));
}

/** Migrates the database, and starts the real server with the push fake in place of a relay. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {
    databaseUrl,
    host,
    port,
    previewOrigin,
    extraRedirects = [],
    clock = systemClock,
  } = options;
  const previewOrigins = previewOrigin ? spellingsOf(previewOrigin) : [];
  const settings = readSettings({ DATABASE_URL: databaseUrl, HOST: host, PORT: String(port) });
  settings.signInRedirects.push(
    ...previewOrigins.map((origin) => `${origin}/signed-in.html`),
    ...extraRedirects,
  );
  await migrateDatabase(databaseUrl);

  const db = openDatabase(settings);
  const push = new PushFake();
  const log = pino({ level: 'error' });
  const server = await createServer({ settings, db, clock, push, log });
  admitBrowserPreview(server, previewOrigins);
  await server.listen(port, host);

  return {
    url: await server.getUrl(),
    push,
    runJobs: () => server.get(HourlyJobs).run(),
    stop: () => server.close(),
  };
}
