import { MINUTE_MS } from '@dutylane/domain/calendar/dates';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Throttle } from '../../../server/src/sign-in/throttle';
import { atOnce } from '../../support/at-once';
import { serverForThisFile } from '../../support/file-server';
import { newAccount, newAdmin, newColleague } from '../../support/people';
import { startServer } from '../../support/server';
import { canSignIn, NEW_PASSWORD, postForm, resetPassword, WRONG_PASSWORD } from './forms';

const server = await serverForThisFile();

const THROTTLED = { status: 429, body: { code: 'too_many_attempts' } };
const WRONG_CODE = 'AAAAAAAA';

function mistype({ email }, on = server) {
  return postForm(on, '/auth/sign-in', { email, password: WRONG_PASSWORD });
}

async function driverWithResetCode() {
  const admin = await newAdmin(server);
  const driver = await newColleague(admin);
  return { admin, driver, reset: await admin.post(`/members/${driver.uid}/reset-code`) };
}

describe('passwords', () => {
  it('lets the right one in after nine wrong ones', async () => {
    const { login } = await newAccount(server);

    await atOnce(9, () => mistype(login));

    expect(await canSignIn(server, login)).toBe(true);
  });

  it('refuses even the right one after ten wrong ones', async () => {
    const { login } = await newAccount(server);

    await atOnce(10, () => mistype(login));

    expect(await postForm(server, '/auth/sign-in', login)).toMatchObject(THROTTLED);
  });

  it('lets the account in again after 15 minutes', async () => {
    const { login } = await newAccount(server);
    await atOnce(11, () => mistype(login));

    server.clock.advance(15 * MINUTE_MS);

    expect(await canSignIn(server, login)).toBe(true);
  });

  it('does not hold up another account at the same address', async () => {
    const [sam, ana] = await atOnce(2, () => newAccount(server));

    await atOnce(11, () => mistype(sam.login));

    expect(await canSignIn(server, ana.login)).toBe(true);
  });

  it('does not count right ones, however many come at once', async () => {
    const { login } = await newAccount(server);

    expect(await atOnce(25, () => canSignIn(server, login))).not.toContain(false);
  });

  it('counts wrong ones across servers', async () => {
    const other = await startServer(server.databaseUrl);
    onTestFinished(other.stop);
    const { login } = await newAccount(server);

    const answers = await atOnce(20, (index) => mistype(login, index % 2 ? server : other));

    expect(answers.filter(({ status }) => status === 422)).toHaveLength(10);
  });

  it.each(['/me/password', '/me/delete'])('counts the wrong ones given to %s', async (path) => {
    const sam = await newAccount(server);
    const guess = () =>
      sam.send('POST', path, { password: WRONG_PASSWORD, newPassword: NEW_PASSWORD });

    await atOnce(10, guess);

    expect(await guess()).toMatchObject(THROTTLED);
  });

  it('starts the count again after a reset', async () => {
    const { driver, reset } = await driverWithResetCode();
    await atOnce(10, () => mistype(driver.login));

    await resetPassword(server, reset);

    expect(await canSignIn(server, { ...driver.login, password: NEW_PASSWORD })).toBe(true);
  });
});

describe('codes', () => {
  it('refuses even the right invite code after ten wrong ones', async () => {
    const admin = await newAdmin(server);
    const { code } = await admin.post('/invites', { role: 'driver' });
    const sam = await newAccount(server);

    await atOnce(10, () => sam.send('POST', '/company/join', { code: WRONG_CODE }));

    expect(await sam.send('POST', '/company/join', { code })).toMatchObject(THROTTLED);
  });

  it('refuses even the right reset code after ten wrong ones', async () => {
    const { reset } = await driverWithResetCode();

    await atOnce(10, () => resetPassword(server, { ...reset, code: WRONG_CODE }));

    expect(await resetPassword(server, reset)).toMatchObject(THROTTLED);
  });

  it('gives a new reset code tries of its own', async () => {
    const { admin, driver, reset } = await driverWithResetCode();
    await atOnce(10, () => resetPassword(server, { ...reset, code: WRONG_CODE }));

    const newReset = await admin.post(`/members/${driver.uid}/reset-code`);

    expect((await resetPassword(server, newReset)).status).toBe(303);
  });
});

describe('a depot behind one address', () => {
  it('lets 200 drivers sign up and sign in', async () => {
    const drivers = await atOnce(200, () => newAccount(server));

    const signedIn = await Promise.all(drivers.map(({ login }) => canSignIn(server, login)));

    expect(signedIn).not.toContain(false);
  }, 180_000);

  it('refuses the sign-up after the thousandth', async () => {
    const proxied = await startServer(server.databaseUrl, { settings: { trustedProxies: 1 } });
    onTestFinished(proxied.stop);
    const depot = '192.0.2.1';
    for (let count = 0; count < 1000; count++)
      await proxied.nest.get(Throttle).count('signUp', depot);
    const typed = { name: 'Sam Lee', email: 'sam@example.com', password: NEW_PASSWORD };

    const answer = await postForm(proxied, '/auth/sign-up', typed, { 'x-forwarded-for': depot });

    expect(answer).toMatchObject(THROTTLED);
  });

  it('does not hold up a phone that replays a long queue', async () => {
    const admin = await newAdmin(server);

    for (let unit = 1; unit <= 300; unit++)
      await admin.post('/vehicles', { unitNumber: `${unit}` });

    expect((await admin.get('/vehicles')).items).toHaveLength(300);
  });
});
