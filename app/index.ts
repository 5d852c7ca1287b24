import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { phone } from './src/device/phone';
import { NoServerScreen } from './src/screens/sign-in/NoServerScreen';
import { secureServerUrl } from './src/services/server-url';

const serverUrl = secureServerUrl(process.env.EXPO_PUBLIC_SERVER_URL as string | undefined);

registerRootComponent(() =>
  serverUrl
    ? createElement(App, { device: phone(serverUrl), serverUrl })
    : createElement(NoServerScreen),
);
