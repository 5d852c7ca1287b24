/** The production build, run as an operator runs it. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { openDatabaseRelay } from '../../../dev/database-relay';
import { createEmptyDatabase, createTestDatabase, holdCompanyLock } from '../../support/database';
import { newAdmin } from '../../support/people';
import { buildForThisFile } from '../../support/server-build';
import { resetPassword } from '../sign-in/forms';

const buildFolder = await buildForThisFile();
const database = await createTestDatabase();
afterAll(database.drop);

function launch(args, env) {
  const child = spawn(process.execPath, args, {
    cwd: buildFolder,
    env: { DATABASE_URL: database.url, PORT: '0', ...env },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

async function runToEnd(args, env) {
  const { child, exitCode } = launch(args, env);
  const [output, errors] = await Promise.all([text(child.stdout), text(child.stderr)]);
  return { exitCode: await exitCode, output, errorLines: errors.trim().split('\n') };
}

async function serve(env) {
  const { child, exitCode } = launch(['main.js'], env);
  const [firstLine] = await once(createInterface(child.stdout), 'line');
  return { child, exitCode, url: JSON.parse(firstLine).address };
}

describe('npm start', () => {
  it('migrates an empty database and then serves', async () => {
    const empty = await createEmptyDatabase();
    onTestFinished(empty.drop);

    const admin = await newAdmin(await serve({ DATABASE_URL: empty.url }));

    expect((await admin.get('/me')).company.name).toBe('Test Haul');
  });

  it('serves the stylesheet of its pages', async () => {
    const { url } = await serve();

    expect(await new ApiClient(url).get('/pages.css')).toContain('body {');
  });

  it('stops with one line for each mistaken setting', async () => {
    const result = await runToEnd(['main.js'], { DATABASE_URL: '', PORT: 'eighty' });

    expect(result.exitCode).toBe(1);
    expect(result.errorLines.sort()).toEqual([
      'DATABASE_URL is required.',
      'PORT must be a number.',
    ]);
  });

  it('stops with one line when the database cannot be reached', async () => {
    const relay = await openDatabaseRelay(database.url);
    onTestFinished(() => relay.close());
    relay.cut();

    const result = await runToEnd(['main.js'], { DATABASE_URL: relay.url });

    expect(result).toMatchObject({
      exitCode: 1,
      errorLines: [expect.stringContaining('DATABASE_URL')],
    });
  });

  it('finishes the write in hand when it is told to stop', async () => {
    const server = await serve();
    const admin = await newAdmin(server);
    const lock = await holdCompanyLock(database.url, admin.companyId);
    const answer = admin.send('POST', '/vehicles', { unitNumber: '12' });
    await lock.untilWritesWait(1);

    server.child.kill('SIGTERM');
    await vi.waitFor(
      () => expect(new ApiClient(server.url).get('/health')).rejects.toThrow(),
      20_000,
    );
    await lock.release();

    expect((await answer).status).toBe(201);
    expect(await server.exitCode).toBe(0);
  });
});

describe('npm run reset-code', () => {
  it('prints a code that resets an admin’s password', async () => {
    const server = await serve();
    const { email } = (await newAdmin(server)).login;

    const { output } = await runToEnd(['print-reset-code.js', email.toUpperCase()]);

    const [, code] = /: (\w{4} \w{4}) /.exec(output);
    expect((await resetPassword(server, { email, code })).status).toBe(303);
  });

  it('says so when no account has the email', async () => {
    const result = await runToEnd(['print-reset-code.js', 'nobody@example.com']);

    expect(result).toMatchObject({
      exitCode: 1,
      errorLines: ['No account has the email nobody@example.com.'],
    });
  });
});
