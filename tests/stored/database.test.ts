import { afterAll, expect, test } from 'vitest';
import { ApiClient, signIn } from '../../dev/api-client';
import company from './1.0.0/company.json';
import { upgradedServer } from './stored';

const server = await upgradedServer(afterAll);
const admin = new ApiClient(server.url, company.token);

test.each(Object.entries(company.answers))(
  '%s still gives all that it gave',
  async (path, answer) => {
    expect(await admin.get(path)).toMatchObject(answer);
  },
);

test('a stored photo is unchanged', async () => {
  const jpeg = await admin.get(company.photo.path);

  expect(jpeg.toString('base64')).toBe(company.photo.base64);
});

test('a stored password still signs in', async () => {
  const signedIn = await signIn(server.url, company.login);

  expect(await signedIn.get('/me')).toMatchObject({ account: { email: company.login.email } });
});

test('a stored calendar link still gives its shifts', async () => {
  expect(await new ApiClient(server.url).get(company.calendarPath)).toContain('BEGIN:VEVENT');
});
