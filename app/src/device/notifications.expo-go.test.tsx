import { expoModules } from './native-modules.fixtures';

it('loads in Expo Go, whose Android build has no push', () => {
  expoModules.set('ExpoGo', {});
  jest.spyOn(console, 'warn').mockImplementation();

  const load = () => jest.requireActual('./notifications');

  expect(jest.requireActual('expo').isRunningInExpoGo()).toBe(true);
  expect(load).not.toThrow();
});
