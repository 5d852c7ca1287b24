/** The app in a browser, with stand-ins for what only a phone has. `?api=` names another API port. */
import { App } from '@dutylane/app/App';
import { registerRootComponent } from 'expo';
import { browserDevice } from './browser-device';

const port = Number(
  new URLSearchParams(location.search).get('api') ?? process.env.EXPO_PUBLIC_API_PORT,
);
const serverUrl = `http://${location.hostname}:${port}`;

registerRootComponent(() => <App device={browserDevice} serverUrl={serverUrl} />);
