import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { createSend } from '../services/http';
import { Messages } from './messages';
import { Session, type SessionParts } from './session';
import type { Storage } from './storage';

const PROBE_EVERY_MS = 10_000;

export interface Stores {
  /** Online means that our server answered the latest request. A Wi-Fi login page is offline. */
  connection: StoreApi<{ online: boolean }>;
  session: Session;
  messages: Messages;
  /** Restores the session and follows the network, until the returned function is called. */
  start: () => () => void;
}

export type StoresDevice = SessionParts['device'] &
  Pick<Device, 'onNetworkChange' | 'onForeground'>;

export function createStores(serverUrl: string, device: StoresDevice, storage: Storage): Stores {
  const connection = createStore(() => ({ online: true }));
  const isOnline = (): boolean => connection.getState().online;
  const send = createSend(serverUrl, (online) => connection.setState({ online }));
  const messages = new Messages();
  const session = new Session({
    serverUrl,
    device,
    storage,
    send,
    isOnline,
    onShutOut: (problem) => messages.sayFailed(problem.message),
  });

  function probeIfOffline(): void {
    if (!isOnline()) void send({ method: 'GET', path: '/health' });
  }

  function start(): () => void {
    void session.restore().then(() => session.catchUp());
    const probing = setInterval(probeIfOffline, PROBE_EVERY_MS);
    const subscriptions = [
      device.onNetworkChange((connected) =>
        connected ? probeIfOffline() : connection.setState({ online: false }),
      ),
      device.onForeground(() => void session.catchUp()),
      connection.subscribe((now, before) => {
        if (now.online && !before.online) void session.catchUp();
      }),
    ];
    return () => {
      clearInterval(probing);
      for (const unsubscribe of subscriptions) unsubscribe();
      session.stop();
    };
  }

  return { connection, session, messages, start };
}
