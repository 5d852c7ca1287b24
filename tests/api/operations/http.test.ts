import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { digestOf } from '../../../server/src/sign-in/secrets';
import { tablesHolding } from '../../support/database';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin } from '../../support/people';
import { addRequest, addVehicle, issueInput } from '../../support/records';
import { startServer } from '../../support/server';
import { NEW_PASSWORD, openPage, postForm } from '../sign-in/forms';

const server = await serverForThisFile();
const visitor = new ApiClient(server.url);

describe('headers', () => {
  it.each(['/health', '/me', '/account', '/nowhere'])(
    '%s is neither cached nor sniffed, and asks for HTTPS',
    async (path) => {
      const { headers } = await visitor.send('GET', path);

      expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
        'strict-transport-security': 'max-age=31536000; includeSubDomains',
      });
    },
  );

  it('marks even the refusal of an unreadable body as the API’s own', async () => {
    const { headers } = await visitor.send('POST', '/shifts', '{', {
      'content-type': 'application/json',
    });

    expect(headers.get('dutylane-api')).toBe('1');
  });

  it('lets a page run no script, sit in no frame and post only to itself and the app', async () => {
    const { headers } = await openPage(server, '/auth/sign-in');

    expect(headers.get('content-security-policy').split(';')).toEqual([
      "default-src 'none'",
      "style-src 'self'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
      "form-action 'self' com.dutylane.app:",
    ]);
  });

  it('lets no other site read an answer', async () => {
    const { headers } = await visitor.send('GET', '/health', undefined, {
      origin: 'https://example.com',
    });

    expect(headers.has('access-control-allow-origin')).toBe(false);
  });

  it('compresses a long answer', async () => {
    const { headers } = await visitor.send('GET', '/account/delete', undefined, {
      'accept-encoding': 'gzip',
    });

    expect(headers.get('content-encoding')).toBe('gzip');
  });
});

describe('the address that a sign-up is counted under', () => {
  const isCounted = async (address) =>
    (await tablesHolding(server.db, digestOf(address))).length > 0;
  const signUpThrough = (on, email, forwardedFor) =>
    postForm(
      on,
      '/auth/sign-up',
      { name: 'Sam', email, password: NEW_PASSWORD },
      { 'x-forwarded-for': forwardedFor },
    );

  it('is not taken from X-Forwarded-For when no proxy is trusted', async () => {
    await signUpThrough(server, 'direct@example.com', '192.0.2.1');

    expect(await isCounted('192.0.2.1')).toBe(false);
  });

  it('is the one that the trusted proxy added', async () => {
    const proxied = await startServer(server.databaseUrl, { settings: { trustedProxies: 1 } });
    onTestFinished(proxied.stop);

    await signUpThrough(proxied, 'proxied@example.com', '192.0.2.2, 192.0.2.3');

    expect(await isCounted('192.0.2.3')).toBe(true);
  });
});

describe('the log', () => {
  const logText = () => JSON.stringify(server.logLines);

  it('has a line for a request, with the pattern of its route', async () => {
    await visitor.send('GET', '/vehicles/12?note=private');

    const line = {
      message: 'request',
      method: 'GET',
      route: '/vehicles/:id',
      status: 401,
      ms: expect.any(Number),
    };
    await vi.waitFor(() => expect(server.logLines).toContainEqual(line));
  });

  it('holds no token, login or personal text', async () => {
    const admin = await newAdmin(server);

    await addRequest(admin, { note: 'Hospital visit' });

    for (const secret of [
      admin.token,
      admin.login.email,
      admin.login.password,
      admin.name,
      'Hospital',
    ]) {
      expect(logText()).not.toContain(secret);
    }
  });

  it('gives the code of an unexpected database error, and none of the values being saved', async () => {
    await reportThatFailsHalfway('Private words\n    at home');

    expect(server.logLines).toContainEqual(
      expect.objectContaining({ message: 'request failed', code: '23514' }),
    );
    expect(logText()).not.toMatch(/Private words|at home/);
  });
});

describe('an unexpected failure', () => {
  it('tells the caller nothing of its cause', async () => {
    const { answer } = await reportThatFailsHalfway();

    expect(answer.status).toBe(500);
    expect(answer.body).toEqual({
      code: 'server_error',
      message: 'Something went wrong on the server.',
      violations: [],
    });
  });

  it('leaves nothing half saved', async () => {
    const { admin } = await reportThatFailsHalfway();

    expect((await admin.get('/issues')).items).toEqual([]);
    expect((await admin.get('/vehicles')).items).toMatchObject([{ status: 'active' }]);
  });
});

/** The database refuses the write's stored answer, after the issue and its vehicle were saved. */
async function reportThatFailsHalfway(description = 'No brakes') {
  const admin = await newAdmin(server);
  const report = issueInput({
    vehicleId: (await addVehicle(admin)).id,
    severity: 'high',
    description,
  });
  await server.db.execute('alter table idempotency_keys add constraint broken check (false)');
  onTestFinished(() => server.db.execute('alter table idempotency_keys drop constraint broken'));
  return {
    admin,
    answer: await admin.send('POST', '/issues', report, { 'idempotency-key': 'report' }),
  };
}
