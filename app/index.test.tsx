import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

let app;
afterEach(() => app?.unmount());

/** The entry reads its address as it loads, so each launch loads every module afresh. */
function launchBuiltWith(serverUrl) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  jest.requireActual('./src/device/native-modules.fixtures');
  const { render } = jest.requireActual('@testing-library/react-native/pure');
  const register = jest.spyOn(jest.requireActual('react-native').AppRegistry, 'registerComponent');

  jest.requireActual('./index');

  const [, getRoot] = register.mock.lastCall;
  const Root = getRoot();
  return render(<Root />);
}

describe('the released app', () => {
  it('offers sign-in when its server address is HTTPS', async () => {
    app = launchBuiltWith('https://dutylane.example');

    expect(await app.findByText('Sign in', {}, { timeout: 30_000 })).toBeTruthy();
  });

  it.each(['http://dutylane.example', 'dutylane.example', ''])(
    'refuses the server address "%s"',
    (serverUrl) => {
      app = launchBuiltWith(serverUrl);

      expect(app.getByText(/without a secure \(HTTPS\) server address/)).toBeTruthy();
    },
  );
});
