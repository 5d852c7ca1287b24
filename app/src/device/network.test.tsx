import './native-modules.fixtures';
import { AppState, DeviceEventEmitter } from 'react-native';
import { onForeground, watchNetwork } from './network';

const report = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

describe('watching the network', () => {
  let listener, unsubscribe;
  beforeEach(async () => {
    jest.useFakeTimers();
    globalThis.fetch = jest.fn(async () => ({ status: 200 }));
    listener = jest.fn();
    unsubscribe = watchNetwork('https://dutylane.example')(listener);
    await jest.advanceTimersByTimeAsync(0);
  });
  afterEach(() => unsubscribe());

  it('tells of a lost connection', () => {
    report({ type: 'none', isConnected: false });

    expect(listener).toHaveBeenLastCalledWith(false);
  });

  it('counts an unknown state as connected, so that requests are still tried', () => {
    report({ type: 'none', isConnected: false });

    report({ type: 'unknown', isConnected: null });

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('probes no server but ours', () => {
    report({ type: 'cellular', isConnected: true });

    expect(fetch.mock.calls.map(([url]) => url)).toEqual(['https://dutylane.example/health']);
  });
});

it('tells when the app comes to the front, and not when it leaves', () => {
  const listener = jest.fn();
  onForeground(listener);
  const [, onChange] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'background', 'active']) onChange(state);

  expect(listener).toHaveBeenCalledTimes(1);
});
