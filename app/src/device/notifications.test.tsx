import './native-modules.fixtures';
import { requireNativeModule } from 'expo';
import { DeviceEventEmitter, Platform } from 'react-native';
import { notifications } from './notifications';

const permissions = requireNativeModule('ExpoNotificationPermissionsModule');
const tokens = requireNativeModule('ExpoPushTokenManager');
const emitter = requireNativeModule('ExpoNotificationsEmitter');

const TARGET = { type: 'day', id: '2027-06-07' };
const GRANTED = { granted: true, canAskAgain: true };
const UNASKED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };

/** iOS hands over the relay's data as an object, and Android as text. */
function notificationWith(data) {
  const content = Platform.OS === 'ios' ? { data } : { dataString: JSON.stringify(data) };
  return { request: { content } };
}

function tap(data) {
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', {
    notification: notificationWith(data),
  });
}

let launchedBy, unsubscribe;
beforeEach(() => {
  launchedBy = null;
  emitter.getLastNotificationResponse = () => launchedBy;
  emitter.clearLastNotificationResponse = () => (launchedBy = null);
  permissions.getPermissionsAsync = jest.fn(async () => GRANTED);
  permissions.requestPermissionsAsync = jest.fn(async () => GRANTED);
  tokens.getDevicePushTokenAsync = jest.fn(async () => 'device-token');
});
afterEach(() => unsubscribe?.());

function listenForTaps() {
  const listener = jest.fn();
  unsubscribe = notifications.onTap(listener);
  return listener;
}

describe('the push token', () => {
  it('is the device’s own, with its platform', async () => {
    expect(await notifications.token({ mayAsk: true })).toEqual({
      platform: Platform.OS,
      token: 'device-token',
    });
  });

  it('is given once the person says yes', async () => {
    permissions.getPermissionsAsync.mockResolvedValue(UNASKED);

    expect(await notifications.token({ mayAsk: true })).not.toBeNull();
  });

  it('is null when the person says no', async () => {
    permissions.getPermissionsAsync.mockResolvedValue(UNASKED);
    permissions.requestPermissionsAsync.mockResolvedValue(DENIED);

    expect(await notifications.token({ mayAsk: true })).toBeNull();
  });

  it('is looked for without a prompt when it may not ask', async () => {
    permissions.getPermissionsAsync.mockResolvedValue(UNASKED);

    await notifications.token({ mayAsk: false });

    expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is null when permission was denied for good', async () => {
    permissions.getPermissionsAsync.mockResolvedValue(DENIED);

    expect(await notifications.token({ mayAsk: true })).toBeNull();
  });

  it('is null in a build with no push credentials', async () => {
    tokens.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not set up'));

    expect(await notifications.token({ mayAsk: true })).toBeNull();
  });
});

describe('a tapped notification', () => {
  it('gives its target', () => {
    const listener = listenForTaps();

    tap({ target: TARGET });

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('gives its target when it launched the app', () => {
    launchedBy = { notification: notificationWith({ target: TARGET }) };

    const listener = listenForTaps();

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('is not given again to the next person who signs in', () => {
    launchedBy = { notification: notificationWith({ target: TARGET }) };
    listenForTaps();
    unsubscribe();

    const nextListener = listenForTaps();

    expect(nextListener).not.toHaveBeenCalled();
  });

  it.each([
    ['no data', null],
    ['no target', {}],
    ['a target of an unknown kind', { target: { type: 'payslip', id: '1' } }],
  ])('is ignored when it has %s', (_what, data) => {
    const listener = listenForTaps();

    tap(data);

    expect(listener).not.toHaveBeenCalled();
  });
});

it('tells of a notification that arrives while the app is open', () => {
  const listener = jest.fn();
  unsubscribe = notifications.onArrival(listener);

  DeviceEventEmitter.emit('onDidReceiveNotification', notificationWith({ target: TARGET }));

  expect(listener).toHaveBeenCalledTimes(1);
});
