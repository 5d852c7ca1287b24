/** The app on a developer's phone. Its server is on the machine that served the bundle, over plain HTTP. */
import { App } from '@dutylane/app/App';
import { phone } from '@dutylane/app/src/device/phone';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

const [host] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
const serverUrl = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
const device = phone(serverUrl);

registerRootComponent(() => createElement(App, { device, serverUrl }));
