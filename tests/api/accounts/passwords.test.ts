import { HOUR_MS } from '@dutylane/domain/calendar/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../../../dev/api-client';
import { CredentialsService } from '../../../server/src/sign-in/credentials.service';
import { SessionsService } from '../../../server/src/sign-in/sessions.service';
import { tablesHolding } from '../../support/database';
import { serverForThisFile } from '../../support/file-server';
import { newAccount, newAdmin, newColleague } from '../../support/people';
import { violationCodes } from '../../support/records';
import {
  canSignIn,
  exchange,
  isSignedIn,
  NEW_PASSWORD,
  newCode,
  resetPassword,
  WRONG_PASSWORD,
} from '../sign-in/forms';

const server = await serverForThisFile();

describe('changing a password', () => {
  let sam;
  beforeEach(async () => {
    sam = await newAccount(server);
  });

  const change = (fields) =>
    sam.send('POST', '/me/password', {
      password: sam.login.password,
      newPassword: NEW_PASSWORD,
      ...fields,
    });

  it('puts the new one in place of the old', async () => {
    await change();

    expect(await canSignIn(server, { ...sam.login, password: NEW_PASSWORD })).toBe(true);
    expect(await canSignIn(server, sam.login)).toBe(false);
  });

  it('needs the current one', async () => {
    expect(violationCodes(await change({ password: WRONG_PASSWORD }))).toEqual(['wrong_password']);
  });

  it('refuses a common one', async () => {
    const { body } = await change({ newPassword: 'password1234' });

    expect(body.violations).toMatchObject([{ code: 'common_password', field: 'newPassword' }]);
  });

  it('signs out every phone but this one', async () => {
    const tablet = await signIn(server.url, sam.login);

    await change();

    expect(await isSignedIn(tablet)).toBe(false);
    expect(await isSignedIn(sam)).toBe(true);
  });

  it('stops a sign-in that has its code but no token yet', async () => {
    const code = await newCode(server, sam.login);

    await change();

    expect((await exchange(server, code)).status).toBe(401);
  });

  it('stops a sign-in whose old password was checked a moment before', async () => {
    const proven = await server.nest.get(CredentialsService).verify(sam.login);

    await change();

    const issuing = server.nest.get(SessionsService).issueCode(proven, 'a challenge');
    await expect(issuing).rejects.toMatchObject({ violations: [{ code: 'wrong_password' }] });
  });
});

describe('a reset code', () => {
  let admin, driver, reset;
  beforeEach(async () => {
    admin = await newAdmin(server);
    driver = await newColleague(admin);
    reset = await admin.post(`/members/${driver.uid}/reset-code`);
  });

  const refusalOf = async (typed) => violationCodes(await resetPassword(server, typed));

  it('sets a new password', async () => {
    await resetPassword(server, reset);

    expect(await canSignIn(server, { ...driver.login, password: NEW_PASSWORD })).toBe(true);
  });

  it('signs the account out everywhere', async () => {
    await resetPassword(server, reset);

    expect(await isSignedIn(driver)).toBe(false);
  });

  it('may be typed in small letters and with spaces', async () => {
    const code = [...reset.code.toLowerCase()].join(' ');

    expect((await resetPassword(server, { ...reset, code })).status).toBe(303);
  });

  it('works once', async () => {
    await resetPassword(server, reset);

    expect(await refusalOf(reset)).toEqual(['wrong_code']);
  });

  it('is not used up by a new password that is refused', async () => {
    await resetPassword(server, { ...reset, newPassword: 'password1234' });

    expect((await resetPassword(server, reset)).status).toBe(303);
  });

  it('expires after an hour', async () => {
    server.clock.advance(HOUR_MS);

    expect(await refusalOf(reset)).toEqual(['wrong_code']);
  });

  it('opens no other account', async () => {
    expect(await refusalOf({ ...reset, email: admin.login.email })).toEqual(['wrong_code']);
  });

  it.each([
    ['a newer one is made', () => admin.post(`/members/${driver.uid}/reset-code`)],
    ['the member becomes an admin', () => admin.patch(`/members/${driver.uid}`, { role: 'admin' })],
    ['the member leaves', () => driver.post('/company/leave')],
    ['the company is deleted', () => admin.post('/company/delete', { companyName: 'Test Haul' })],
  ])('stops working when %s', async (_event, happen) => {
    await happen();

    expect(await refusalOf(reset)).toEqual(['wrong_code']);
  });

  it('cannot be read from the database, even when asked for with an idempotency key', async () => {
    const { code } = await admin.call(
      'POST',
      `/members/${driver.uid}/reset-code`,
      {},
      { 'idempotency-key': 'reset' },
    );

    expect(await tablesHolding(server.db, code)).toEqual([]);
  });

  it('is not given to one admin for another', async () => {
    const otherAdmin = await newColleague(admin, { role: 'admin' });

    const answer = await admin.send('POST', `/members/${otherAdmin.uid}/reset-code`);

    expect(violationCodes(answer)).toEqual(['admin_reset']);
  });

  it('is not given for a member with no account', async () => {
    const { uid } = await admin.post('/members', { displayName: 'Ben Okafor', role: 'driver' });

    const answer = await admin.send('POST', `/members/${uid}/reset-code`);

    expect(violationCodes(answer)).toEqual(['no_account']);
  });
});
