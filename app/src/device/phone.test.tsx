import './native-modules.fixtures';
import { createHash } from 'node:crypto';
import { requireNativeModule } from 'expo';
import { Linking, Share } from 'react-native';
import { phone } from './phone';

const device = phone('https://dutylane.example');

requireNativeModule('ExpoCrypto').digestStringAsync = async (algorithm, text, { encoding }) =>
  createHash(algorithm).update(text).digest(encoding);

describe('the phone', () => {
  it('hashes with SHA-256 into base64', async () => {
    expect(await device.sha256Base64('abc')).toBe('ungWv48Bz+pBQUDeXa4iI7ADYaOWF3qctBD/YfIAFa0=');
  });

  it('rejects an address that no app takes', async () => {
    Linking.openURL.mockRejectedValue(new Error('No dialler'));

    await expect(device.openUrl('tel:5550100')).rejects.toThrow('No dialler');
  });

  it('hands text to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await device.shareText('Your code is ABCD 1234');

    expect(share).toHaveBeenCalledWith({ message: 'Your code is ABCD 1234' });
  });
});
