import './native-modules.fixtures';
import { requireNativeModule } from 'expo';
import { AppState, Linking } from 'react-native';
import { signInBrowser } from './sign-in-browser';

const browser = requireNativeModule('ExpoWebBrowser');

const PAGE = 'https://dutylane.example/auth/sign-in';

function returnToApp() {
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange('background');
  onChange('active');
}

/** iOS has a sign-in session of its own. On Android the page comes back as a link into the app. */
function redirectTo(url) {
  browser.openAuthSessionAsync = async () => ({ type: 'success', url });
  browser.openBrowserAsync = async () => {
    setImmediate(() => {
      const [, onLink] = Linking.addEventListener.mock.lastCall;
      onLink({ url });
      returnToApp();
    });
    return { type: 'opened' };
  };
}

/** Android knows that the page was closed only because the app is in front again. */
function closeThePage() {
  browser.openAuthSessionAsync = async () => ({ type: 'cancel' });
  browser.openBrowserAsync = async () => {
    setImmediate(returnToApp);
    return { type: 'opened' };
  };
}

describe('the sign-in browser', () => {
  it('asks to come back to the one address that the server allows', () => {
    expect(signInBrowser().redirectUri).toBe('com.dutylane.app://signed-in');
  });

  it('gives the address that the page redirected to', async () => {
    redirectTo('com.dutylane.app://signed-in?code=abc');

    expect(await signInBrowser().open(PAGE)).toBe('com.dutylane.app://signed-in?code=abc');
  });

  it('gives null when the person closes the page', async () => {
    closeThePage();

    expect(await signInBrowser().open(PAGE)).toBeNull();
  });
});
