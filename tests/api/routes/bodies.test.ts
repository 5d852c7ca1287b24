import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';

const server = await serverForThisFile();
const admin = await newAdmin(server);

const editCompany = (body, headers) =>
  admin.send('PATCH', '/company', body, { 'content-type': 'application/json', ...headers });
const nested = (levels) => `${'{"a":'.repeat(levels)}1${'}'.repeat(levels)}`;
const OVERSIZED = JSON.stringify({ name: 'x'.repeat(205_000) });

it('names each field at fault in the one shape of an error', async () => {
  const answer = await editCompany({ reminderLeadDays: 'soon' });

  expect(answer.status).toBe(422);
  expect(answer.body).toEqual({
    code: 'invalid',
    message: expect.any(String),
    violations: [
      {
        code: 'invalid',
        field: 'reminderLeadDays',
        message: expect.any(String),
        overridable: false,
      },
    ],
  });
});

it.each([
  ['broken JSON', '{"name":'],
  ['a list', '[]'],
  ['a bare value', 'null'],
  ['11 levels of nesting', nested(11)],
  ['30,000 levels of nesting', nested(30_000)],
])('refuses %s as a body', async (_kind, body) => {
  expect((await editCompany(body)).status).toBe(422);
});

it.each([
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/x-www-form-urlencoded' },
  { 'content-type': 'application/json; charset=latin1' },
  { 'content-encoding': 'gzip' },
])('refuses JSON that is mislabelled as %o, rather than ignoring it', async (headers) => {
  expect((await editCompany('{"name":"New Haul"}', headers)).status).toBe(422);
});

it('refuses a body of more than 200 kB', async () => {
  expect(await editCompany(OVERSIZED)).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

it('measures a compressed body by its full size', async () => {
  expect((await editCompany(gzipSync(OVERSIZED), { 'content-encoding': 'gzip' })).status).toBe(413);
});

it('ignores fields that the route does not take', async () => {
  const driver = await newColleague(admin);

  const saved = await driver.patch('/me', { pushEnabled: false, role: 'admin', toString: 1 });

  expect(saved).toMatchObject({ pushEnabled: false, role: 'driver' });
});

it('answers an unknown address in the same shape', async () => {
  const answer = await admin.send('GET', '/nowhere');

  expect(answer).toMatchObject({ status: 404, body: { code: 'not_found', violations: [] } });
});
