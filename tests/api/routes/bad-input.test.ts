import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { BROWSER } from '../sign-in/forms';
import { fullCompany } from './full-company';
import { callRoute, validCall } from './requests';
import { ROUTES } from './route-table';

const server = await serverForThisFile();

const SEED = 20270601;
/** Set RUNS_PER_FIELD for a longer search. */
const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 10);

const deepList = (levels) => JSON.parse('['.repeat(levels) + ']'.repeat(levels));
const NO_ID = '00000000-0000-0000-0000-000000000000';

const wrongType = fc.constantFrom(
  undefined,
  null,
  true,
  0,
  '',
  ' ',
  'text',
  [],
  [null],
  {},
  { toString: 1 },
  { length: 1e9 },
  '__proto__',
  NO_ID,
);
const hugeValue = fc.constantFrom(
  -1,
  0.001,
  2 ** 31,
  2 ** 53,
  1e308,
  '1e999',
  'NaN',
  '9'.repeat(400),
  'x'.repeat(5000),
  Array(1100).fill(1),
  deepList(8),
  deepList(1500),
);
const oddText = fc.constantFrom(
  '\0',
  'a\0b',
  '\ud800',
  '%',
  '\\',
  `'"`,
  '\r\n',
  '${path}',
  '😀',
  'İ',
  'constructor:1',
  'date:99999999999999999999',
);
const oddDateOrTime = fc.constantFrom(
  '2027-02-29',
  '2027-13-01',
  '0000-01-01',
  '1970-01-01',
  '2000-01-01',
  '2099-12-31',
  '2100-12-31',
  '9999-12-31',
  '2027-03-14',
  '2027-06-07T00:00:00Z',
  '24:00',
  '23:59',
  '00:00',
  '06:00',
  '14:00',
);
const oddCursor = fc
  .constantFrom('2027-02-29', '2027-06-01T25:00:00.000Z', '9'.repeat(20))
  .map((key) => `${key}_${NO_ID}`);
const single = fc.oneof(wrongType, hugeValue, oddText, oddDateOrTime, oddCursor);
const badValue = fc.oneof(
  { arbitrary: single, weight: 6 },
  fc.tuple(single),
  fc.jsonValue({ maxDepth: 2 }),
);

const readOnlyCompany = await fullCompany(server);

async function freshCall(route) {
  const company = route.method === 'GET' ? readOnlyCompany : await fullCompany(server);
  return validCall(server, route, company);
}

for (const route of ROUTES) {
  describe(route.name, () => {
    it('accepts its valid call', async () => {
      const { sender, fields } = await freshCall(route);

      const { status, body } = await callRoute(sender, route, fields);

      expect(status, body.message).toBeLessThan(400);
    });

    if (!route.input && !route.pattern.includes(':')) return;

    it('never fails with a server error when one field of that call is bad', async () => {
      const { sender, fields } = await freshCall(route);
      const names = Object.keys(fields);

      const property = fc.asyncProperty(
        fc.constantFrom(...names),
        badValue,
        async (name, value) => {
          const headers = { ...BROWSER, 'idempotency-key': randomUUID() };
          const { status } = await callRoute(sender, route, { ...fields, [name]: value }, headers);
          expect(status).toBeLessThan(500);
        },
      );

      await fc.assert(property, { seed: SEED, numRuns: RUNS_PER_FIELD * names.length });
    });
  });
}

it.each([
  ['no boundary', 'multipart/form-data', 'text'],
  [
    'no end',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n',
  ],
  ['a broken part', 'multipart/form-data; boundary=b', '--b\r\n\0\r\n\r\n--b--'],
  [
    'a nameless part',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data\r\n\r\nx\r\n--b--',
  ],
  ['another multipart type', 'multipart/mixed; boundary=b', '--b--'],
])('refuses a photo upload with %s', async (_fault, type, body) => {
  const { admin, issue } = readOnlyCompany;

  const answer = await admin.send('POST', `/issues/${issue.id}/photos`, body, {
    'content-type': type,
  });

  expect(answer.status).toBe(422);
});
