import { DAY_MS } from '@dutylane/domain/calendar/dates';
import { expect, it } from 'vitest';
import { ApiClient, signIn } from '../../../dev/api-client';
import { serverForThisFile } from '../../support/file-server';
import { newAccount, newAdmin, newColleague } from '../../support/people';
import { isSignedIn } from './forms';

const server = await serverForThisFile();

it('refuses a token that it never gave out', async () => {
  const answer = await new ApiClient(server.url, 'made-up').send('GET', '/me');

  expect(answer).toMatchObject({ status: 401, body: { code: 'signed_out' } });
  expect(answer.headers.get('www-authenticate')).toBe('Bearer');
});

it('expires a token after 30 days unused', async () => {
  const sam = await newAccount(server);

  server.clock.advance(30 * DAY_MS);

  expect(await isSignedIn(sam)).toBe(false);
});

it('counts the 30 days from the last use', async () => {
  const sam = await newAccount(server);
  server.clock.advance(29 * DAY_MS);
  await sam.get('/me');

  server.clock.advance(29 * DAY_MS);

  expect(await isSignedIn(sam)).toBe(true);
});

it('signs out only the phone that asks', async () => {
  const phone = await newAccount(server);
  const tablet = await signIn(server.url, phone.login);

  await phone.post('/auth/signout');

  expect(await isSignedIn(phone)).toBe(false);
  expect(await isSignedIn(tablet)).toBe(true);
});

it('applies a change of role to a token that is already out', async () => {
  const admin = await newAdmin(server);
  const colleague = await newColleague(admin, { role: 'admin' });

  await admin.patch(`/members/${colleague.uid}`, { role: 'driver' });

  expect((await colleague.send('GET', '/invites')).body.code).toBe('not_allowed');
});
