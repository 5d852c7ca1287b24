import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { confirm } from './confirm';
import type { Device } from './device';
import { files } from './files';
import { MomentPicker } from './MomentPicker';
import { onForeground, watchNetwork } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import { secrets } from './secrets';
import { signInBrowser } from './sign-in-browser';

export function phone(serverUrl: string): Device {
  return {
    secrets,
    signInBrowser: signInBrowser(),
    photos,
    files,
    notifications,
    MomentPicker,
    confirm,
    onNetworkChange: watchNetwork(serverUrl),
    onForeground,
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    shareText: async (message) => {
      await Share.share({ message });
    },
    randomId: Crypto.randomUUID,
    sha256Base64: (text) =>
      Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text, {
        encoding: Crypto.CryptoEncoding.BASE64,
      }),
  };
}
