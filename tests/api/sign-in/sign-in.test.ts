import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { atOnce, statusesOf } from '../../support/at-once';
import { tablesHolding } from '../../support/database';
import { serverForThisFile } from '../../support/file-server';
import { newAccount } from '../../support/people';
import { violationCodes } from '../../support/records';
import { canSignIn, exchange, NEW_PASSWORD, newCode, postForm, WRONG_PASSWORD } from './forms';

const server = await serverForThisFile();

function signUp(typed) {
  const valid = { name: 'Sam Lee', email: `${randomUUID()}@example.com`, password: NEW_PASSWORD };
  return postForm(server, '/auth/sign-up', { ...valid, ...typed });
}

describe('creating an account', () => {
  it('sends the browser back to the app with a code and the same state', async () => {
    const answer = await signUp({ state: 'a&b' });

    expect(answer.status).toBe(303);
    expect(answer.headers.get('location')).toMatch(
      /^com\.dutylane\.app:\/\/signed-in\?code=[\w-]{43}&state=a%26b$/,
    );
  });

  it('gives an account that is in no company yet', async () => {
    const sam = await newAccount(server, 'Sam Lee');

    expect(await sam.get('/me')).toEqual({
      account: { id: expect.any(String), name: 'Sam Lee', email: sam.login.email },
      member: null,
      company: null,
    });
  });

  it('refuses an email that has an account, whatever its letter case', async () => {
    const { login } = await newAccount(server);

    const answer = await signUp({ email: login.email.toUpperCase() });

    expect(violationCodes(answer)).toEqual(['email_taken']);
  });

  it('names every field at fault', async () => {
    const answer = await signUp({ name: ' ', email: 'sam', password: 'short' });

    expect(answer.status).toBe(422);
    expect(answer.body.violations.map(({ field }) => field).sort()).toEqual([
      'email',
      'name',
      'password',
    ]);
  });

  it('refuses a password of 11 characters', async () => {
    expect((await signUp({ password: 'plum kayak9' })).status).toBe(422);
  });

  it.each([
    ['of exactly 12 characters', 'plum kayak 9'],
    [
      'of a long sentence',
      'the night run to Duluth always stops for pie at the diner by the second bridge',
    ],
    ['in any script', 'грузовик едет на север'],
  ])('accepts a password %s', async (_kind, password) => {
    expect((await signUp({ password })).status).toBe(303);
  });

  it.each([
    'Password1234!',
    'passwordpassword',
    '123456789012',
    '1qaz2wsx3edc',
    'aaaaaaaaaaaa',
    'dutylane2027',
    'password123456789',
    'Password@1234',
    'Password123!!',
    '123456password',
    'abcdefghijkl',
    'qwertyuiopasdfgh',
    '12345678901234567890',
  ])('refuses the common password %s', async (password) => {
    expect(violationCodes(await signUp({ password }))).toEqual(['common_password']);
  });
});

describe('signing in', () => {
  it('ignores the letter case of the email and spaces around it', async () => {
    const { login } = await newAccount(server);

    expect(await canSignIn(server, { ...login, email: ` ${login.email.toUpperCase()} ` })).toBe(
      true,
    );
  });

  it('takes the password exactly as typed', async () => {
    const { login } = await newAccount(server);

    expect(await canSignIn(server, { ...login, password: `${login.password} ` })).toBe(false);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { login } = await newAccount(server);

    const wrong = await postForm(server, '/auth/sign-in', { ...login, password: WRONG_PASSWORD });
    const unknown = await postForm(server, '/auth/sign-in', {
      ...login,
      email: 'nobody@example.com',
    });

    expect(violationCodes(wrong)).toEqual(['wrong_password']);
    expect(unknown.body).toEqual(wrong.body);
  });

  it('sets no cookie', async () => {
    const { login } = await newAccount(server);

    const answer = await postForm(server, '/auth/sign-in', login);

    expect(answer.headers.getSetCookie()).toEqual([]);
  });

  it.each([
    'https://example.com/signed-in',
    'com.example.app://signed-in',
    'com.dutylane.app://signed-in/more',
    'com.dutylane.app://signed-in?more',
    '',
  ])('hands no code to the address "%s"', async (address) => {
    const { login } = await newAccount(server);

    const answer = await postForm(server, '/auth/sign-in', { ...login, redirect_uri: address });

    expect(answer.status).toBe(422);
    expect(answer.headers.has('location')).toBe(false);
  });

  it('hands out no code without a challenge', async () => {
    const { login } = await newAccount(server);

    expect(await canSignIn(server, { ...login, code_challenge: '' })).toBe(false);
  });
});

describe('the code', async () => {
  const { login } = await newAccount(server);
  const OTHER_VERIFIER = 'x'.repeat(43);

  it('buys a token for its account just inside 60 seconds', async () => {
    const code = await newCode(server, login);
    server.clock.advance(59_999);

    const { body } = await exchange(server, code);

    const { account } = await new ApiClient(server.url, body.token).get('/me');
    expect(account.email).toBe(login.email);
  });

  it('expires after 60 seconds', async () => {
    const code = await newCode(server, login);
    server.clock.advance(60_000);

    expect(await exchange(server, code)).toMatchObject({
      status: 401,
      body: { code: 'invalid_code' },
    });
  });

  it('works once, even when it is sent several times at once', async () => {
    const code = await newCode(server, login);

    const answers = await atOnce(3, () => exchange(server, code));

    expect(statusesOf(answers)).toEqual([200, 401, 401]);
  });

  it('is no use without its verifier', async () => {
    const { code } = await newCode(server, login);

    expect((await exchange(server, { code, codeVerifier: OTHER_VERIFIER })).status).toBe(401);
  });

  it('is used up by a try with the wrong verifier', async () => {
    const code = await newCode(server, login);

    await exchange(server, { ...code, codeVerifier: OTHER_VERIFIER });

    expect((await exchange(server, code)).status).toBe(401);
  });
});

describe('the database', () => {
  it('holds no password, code or token as it was sent', async () => {
    const { login, token } = await newAccount(server);
    const { code } = await newCode(server, login);

    for (const secret of [login.password, code, token]) {
      expect(await tablesHolding(server.db, secret)).toEqual([]);
    }
  });

  it('holds passwords as Argon2id hashes', async () => {
    await newAccount(server);

    expect(await tablesHolding(server.db, '$argon2id$v=19$m=19456,t=2,p=1$')).toEqual(['accounts']);
  });
});
