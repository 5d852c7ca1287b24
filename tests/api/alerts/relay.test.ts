import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../../../dev/api-client';
import { RelayPushGateway } from '../../../server/src/alerts/relay-push-gateway';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { startRelayMock } from './relay-mock';

const server = await serverForThisFile({ makePush: (db) => new RelayPushGateway(db, null) });

const TARGET = { type: 'day', id: '2027-06-07' };

let admin, relay;
beforeEach(async () => {
  admin = await newAdmin(server);
  relay = await startRelayMock();
});
afterEach(() => relay.stop());

const register = (phone, token, platform = 'android') => phone.put('/me/push', { token, platform });

function sendToAdmin({ url = relay.url, timeoutMs } = {}) {
  return new RelayPushGateway(server.db, url, timeoutMs).send(
    admin.uid,
    'New shift',
    'Mon, Jun 7',
    TARGET,
  );
}

const notificationsSent = () => relay.requests.flatMap((request) => request.notifications);
const tokensSent = () => notificationsSent().flatMap((notification) => notification.tokens);

describe('a send to the relay', () => {
  it('carries the text and the target for an Android phone', async () => {
    await register(admin, 'phone', 'android');

    await sendToAdmin();

    expect(notificationsSent()).toEqual([
      {
        notif_id: expect.any(String),
        tokens: ['phone'],
        platform: 2,
        title: 'New shift',
        message: 'Mon, Jun 7',
        sound: 'default',
        priority: 'high',
        data: { body: JSON.stringify({ target: TARGET }) },
      },
    ]);
  });

  it('names the app for an iPhone', async () => {
    await register(admin, 'phone', 'ios');

    await sendToAdmin();

    expect(notificationsSent()).toMatchObject([{ platform: 1, topic: 'com.dutylane.app' }]);
  });

  it('gives an iPhone the target as an object', async () => {
    await register(admin, 'phone', 'ios');

    await sendToAdmin();

    expect(notificationsSent()).toMatchObject([{ data: { body: { target: TARGET } } }]);
  });

  it.each(['', '/', '/api/push', '/api/push/'])(
    'finds the route when the address ends in "%s"',
    async (ending) => {
      await register(admin, 'phone');

      await sendToAdmin({ url: relay.url + ending });

      expect(relay.requests).toMatchObject([{ path: '/api/push' }]);
    },
  );

  it('is skipped for someone with no token', async () => {
    await sendToAdmin();

    expect(relay.requests).toEqual([]);
  });

  it.each([
    [
      'a token fails',
      { status: 200, body: { counts: 1, logs: [{ type: 'failed-push' }] } },
      'token_failed',
    ],
    [
      'it counts fewer than were sent',
      { status: 200, body: { counts: 0, logs: [] } },
      'short_count',
    ],
    ['it refuses', { status: 503, body: {} }, 'status_503'],
    ['something else answers', { status: 200, body: 'Welcome' }, 'unreadable_answer'],
  ])('fails when %s', async (_when, answer, code) => {
    await register(admin, 'phone');
    relay.answer = () => answer;

    await expect(sendToAdmin()).rejects.toMatchObject({ code });
  });

  it('gives up when no answer comes', async () => {
    await register(admin, 'phone');
    relay.answer = () => null;

    await expect(sendToAdmin({ timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('push tokens', () => {
  it('are kept for each of a member’s devices', async () => {
    await register(admin, 'phone');
    await register(await signIn(server.url, admin.login), 'tablet');

    await sendToAdmin();

    expect(tokensSent().sort()).toEqual(['phone', 'tablet']);
  });

  it('end with sign-out, on that device only', async () => {
    const tablet = await signIn(server.url, admin.login);
    await register(admin, 'phone');
    await register(tablet, 'tablet');

    await tablet.post('/auth/signout');
    await sendToAdmin();

    expect(tokensSent()).toEqual(['phone']);
  });

  it('are replaced when the device gets a new one', async () => {
    await register(admin, 'old');

    await register(admin, 'new');
    await sendToAdmin();

    expect(tokensSent()).toEqual(['new']);
  });

  it('leave the last person who used a shared phone', async () => {
    await register(admin, 'shared');

    await register(await newColleague(admin), 'shared');
    await sendToAdmin();

    expect(tokensSent()).toEqual([]);
  });
});

describe('a server with no relay', () => {
  it('says that push does not reach a closed app', async () => {
    expect(await admin.get('/me/push')).toEqual({ delivers: false });
  });
});
