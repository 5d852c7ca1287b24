import { describe, expect, test, vi } from 'vitest';
import { ApiClient } from '../../dev/api-client';
import { serverForThisFile } from '../support/file-server';
import { newAdmin, newColleague } from '../support/people';
import {
  adminWithPhone,
  loseSignal,
  newVehicle,
  phoneOf,
  reconnect,
  savedUnits,
  standings,
} from './phone';

const server = await serverForThisFile();

async function statusWith(token) {
  return (await new ApiClient(server.url, token).send('GET', '/me')).status;
}

/** An admin leaves a vehicle unsent, and a colleague who could add it too signs in on that phone. */
async function afterAccountSwitch() {
  const { admin, phone, network } = await adminWithPhone(server);
  const colleague = await newColleague(admin, { role: 'admin' });
  await loseSignal(phone, network);
  await phone.submit(newVehicle(phone, '7'));
  await phone.catchUp();
  await phone.stores.session.signOut();
  await reconnect(phone, network);
  await phone.signIn(colleague.login);
  return { admin, phone };
}

test('a cold start with no network opens signed in, and knows that it is offline', async () => {
  const { admin, phone, network } = await adminWithPhone(server);
  network.failAll('no signal');

  await phone.restart();
  await phone.catchUp();

  expect(phone.account.cache.identity.member.uid).toBe(admin.uid);
  expect(phone.stores.connection.getState().online).toBe(false);
});

describe('unsent entries', () => {
  test('are neither shown to nor sent as the next person on the phone', async () => {
    const { admin, phone } = await afterAccountSwitch();

    expect(phone.unsent).toEqual([]);
    expect(await savedUnits(admin)).toEqual([]);
  });

  test('are sent when their author is back', async () => {
    const { admin, phone } = await afterAccountSwitch();

    await phone.stores.session.signOut();
    await phone.signIn(admin.login);

    expect(await savedUnits(admin)).toEqual(['7']);
  });

  test('are not sent to a company that their author has since moved to', async () => {
    const mover = await newColleague(await newAdmin(server), { role: 'admin' });
    const { phone, network } = await phoneOf(mover);
    await loseSignal(phone, network);
    await phone.submit(newVehicle(phone, '7'));
    await mover.post('/company/leave');
    await mover.post('/company', { name: 'Other Haul', timezone: 'America/Chicago' });
    await phone.catchUp();

    network.heal();
    await phone.account.outbox.courier.deliver();

    expect(standings(phone)).toEqual(['other_company']);
  });
});

describe('signing out', () => {
  test('wipes the cache', async () => {
    const { phone } = await adminWithPhone(server);
    await phone.account.cache.refresh(['/members', '/timeoff']);
    await phone.submit(newVehicle(phone, '7'));

    await phone.stores.session.signOut();

    expect(phone.storage.bytes).toBe(0);
  });

  test('offline is completed on reconnect, after a restart too', async () => {
    const { phone, network } = await adminWithPhone(server);
    const { token } = phone.account;
    await loseSignal(phone, network);
    await phone.stores.session.signOut();
    await phone.restart();

    await reconnect(phone, network);

    expect(await statusWith(token)).toBe(401);
    expect(phone.device.secretValues.size).toBe(0);
  });

  test('that is cut short before the wipe is wiped at the next start', async () => {
    const { phone } = await adminWithPhone(server);
    phone.diesNow = vi.fn().mockReturnValueOnce(true);
    phone.stores.session.signOut();
    await expect.poll(() => phone.isRunning).toBe(false);

    await phone.restart();

    expect(phone.storage.bytes).toBe(0);
  });

  test('holds even if the secure store fails to drop the sign-in', async () => {
    const { phone, network } = await adminWithPhone(server);
    await loseSignal(phone, network);
    vi.spyOn(phone.device.secrets, 'remove').mockRejectedValue(new Error('Locked'));
    await phone.stores.session.signOut();

    await phone.restart();

    expect(phone.stores.session.account).toBeNull();
  });
});

describe('signing in', () => {
  async function signedOutPhone() {
    const { phone } = await adminWithPhone(server);
    await phone.stores.session.signOut();
    return phone;
  }

  test('says so when the phone cannot keep the sign-in', async () => {
    const phone = await signedOutPhone();
    vi.spyOn(phone.device.secrets, 'set').mockRejectedValue(new Error('Locked'));

    expect(await phone.stores.session.signIn()).toMatchObject({ code: 'not_kept' });
  });

  test('says so when the phone has no browser', async () => {
    const phone = await signedOutPhone();
    vi.spyOn(phone.device.signInBrowser, 'open').mockRejectedValue(new Error('No browser'));

    expect(await phone.stores.session.signIn()).toMatchObject({ code: 'no_browser' });
  });

  test('refuses a hand-back that this phone did not start', async () => {
    const phone = await signedOutPhone();
    const { signInBrowser } = phone.device;
    vi.spyOn(signInBrowser, 'open').mockResolvedValue(
      `${signInBrowser.redirectUri}?code=1&state=2`,
    );

    expect(await phone.stores.session.signIn()).toMatchObject({ code: 'wrong_state' });
  });
});
