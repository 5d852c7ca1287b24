/** Gives each test a phone of its own. */
import './native-modules';
import { URLSearchParams } from 'node:url';
import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, render } from '@testing-library/react-native';
import { App } from '../../../app/App';
import { testDevice } from './device';
import { Network } from './network';

const storeItems = AsyncStorage.multiSet.getMockImplementation();

export const phone = {
  device: testDevice(),
  network: new Network(),
  serverUrl: '',
  taps: 0,

  openApp(serverUrl = phone.serverUrl) {
    phone.serverUrl = serverUrl;
    render(<App device={phone.device} serverUrl={serverUrl} />);
  },

  /** A cold start: only what was stored is left. */
  async restartApp() {
    await cleanupAsync();
    phone.openApp();
  },

  setConnected(connected) {
    phone.network.state = connected ? 'up' : 'down';
    phone.device.setConnected(connected);
  },

  fillStorage() {
    AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
  },

  async reset() {
    await cleanupAsync();
    await AsyncStorage.clear();
    AsyncStorage.multiSet.mockImplementation(storeItems);
    Object.assign(phone, { device: testDevice(), network: new Network(), taps: 0 });
  },
};

// Answers come from a real server in their own time, so renders cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
// Node's fetch sends only Node's own kind as a form, and Expo has replaced it.
globalThis.URLSearchParams = URLSearchParams;

const complaints = [];
for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
}

// A warning from React or the navigator fails the test that caused it.
afterEach(async () => {
  await phone.reset();
  jest.clearAllMocks();
  expect(complaints.splice(0)).toEqual([]);
});
