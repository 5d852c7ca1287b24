import { networkInterfaces } from 'node:os';
import { readSettings } from '../server/src/settings';
import { devDatabaseUrl } from './postgres';
import type { DevServerOptions } from './server';

export const PHONE_PORT = 8081;
export const PREVIEW_PORT = 8082;
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;

/** Expo Go comes back from the sign-in page to whichever address it loaded the app from. */
function expoGoRedirects(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => `exp://${address}:${PHONE_PORT}/--/signed-in`);
}

/** Unless HOST is set, the API listens on every interface, so that a phone can reach it. */
export function readDevOptions(): DevServerOptions {
  const { databaseUrl, host, port } = readSettings({
    DATABASE_URL: devDatabaseUrl(),
    HOST: process.env.HOST || '0.0.0.0',
    PORT: process.env.PORT,
  });
  return {
    databaseUrl,
    host,
    port,
    previewOrigin: PREVIEW_ORIGIN,
    extraRedirects: expoGoRedirects(),
  };
}
