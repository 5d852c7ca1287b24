import './native-modules.fixtures';
import { requireNativeModule } from 'expo';
import { secrets } from './secrets';

const store = requireNativeModule('ExpoSecureStore');

const keychain = new Map();
store.setValueWithKeyAsync = async (value, key, options) => keychain.set(key, { value, options });
store.getValueWithKeyAsync = async (key) => keychain.get(key)?.value ?? null;
store.deleteValueWithKeyAsync = async (key) => keychain.delete(key);

beforeEach(() => keychain.clear());

describe('a secret', () => {
  it('reads back as it was set', async () => {
    await secrets.set('credential', 'token');

    expect(await secrets.get('credential')).toBe('token');
  });

  it('is null once it is removed', async () => {
    await secrets.set('credential', 'token');

    await secrets.remove('credential');

    expect(await secrets.get('credential')).toBeNull();
  });

  it('is kept for this device only', async () => {
    await secrets.set('credential', 'token');

    const { keychainAccessible } = keychain.get('credential').options;
    expect(keychainAccessible).toBeDefined();
    expect(keychainAccessible).toBe(store.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  });
});
