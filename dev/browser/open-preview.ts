/** Runs the whole product in Chromium, on a database of its own. Screenshots and the browser test use it. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import express from 'express';
import { type Browser, chromium } from 'playwright-core';
import { createDatabase, databaseUrlOf, dropDatabase, onPostgresServer } from '../postgres';
import { type DevServer, startDevServer } from '../server';
import { runExpo } from './run-expo';

export interface Preview {
  url: string;
  server: DevServer;
  browser: Browser;
  /** Where the server's clock stands still and each phone's starts. Without it they keep real time. */
  now?: Date;
  close: () => Promise<void>;
}

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

async function exportPreview(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'dutylane-preview-'));
  await runExpo('dev/preview', ['export', '--platform', 'web', '--output-dir', folder]);
  return folder;
}

export async function openPreview(now?: Date): Promise<Preview> {
  const executablePath = findChromium();
  const folder = await exportPreview();
  const files = express().use(express.static(folder)).listen(0, '127.0.0.1');
  await once(files, 'listening');
  const previewOrigin = `http://127.0.0.1:${(files.address() as AddressInfo).port}`;

  const database = `dutylane_preview_${randomUUID().slice(0, 8)}`;
  await onPostgresServer((client) => createDatabase(client, database));
  const server = await startDevServer({
    databaseUrl: databaseUrlOf(database),
    host: '127.0.0.1',
    port: 0,
    previewOrigin,
    clock: now && { now: () => now },
  });
  const browser = await chromium.launch({ executablePath });

  return {
    url: `${previewOrigin}/?api=${new URL(server.url).port}`,
    server,
    browser,
    now,
    async close() {
      await browser.close();
      await server.stop();
      files.close();
      await Promise.all([dropDatabase(database), rm(folder, { recursive: true })]);
    },
  };
}
