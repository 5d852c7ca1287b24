/**
 * The native side of a store build. Import it first. The libraries' JavaScript stays real, and a
 * test reaches the mock behind one with `requireNativeModule` or `NativeModules`.
 */
import { NativeModules } from 'react-native';
import appConfig from '../../app.json';

const core = jest.requireMock('expo-modules-core');
const makeMock = core.requireOptionalNativeModule;
export const expoModules = new Map([
  ['ExpoGo', null],
  ['ExponentConstants', { executionEnvironment: 'bare', manifest: appConfig.expo }],
  // Android's own modules, for which jest-expo has no mock.
  ['ExpoNotificationChannelManager', { setNotificationChannelAsync: jest.fn() }],
  ['ExpoNotificationChannelGroupManager', {}],
]);

/** jest-expo makes a new mock on each request, so a test could not reach the library's own. */
function sharedMock(name) {
  if (!expoModules.has(name)) expoModules.set(name, makeMock(name));
  return expoModules.get(name);
}
core.requireNativeModule = sharedMock;
core.requireOptionalNativeModule = sharedMock;

Object.assign(NativeModules, {
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
Object.assign(NativeModules.RNCNetInfo, {
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: true }),
});
