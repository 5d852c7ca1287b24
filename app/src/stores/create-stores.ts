import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { createSend } from '../services/http';
import { Connection } from './connection';
import { Messages } from './messages';
import { Session, type SessionParts } from './session';
import type { Storage } from './storage';

export interface Stores {
  connection: StoreApi<{ online: boolean }>;
  session: Session;
  messages: Messages;
  /** Restores the session and follows the network, until the returned function is called. */
  start: () => () => void;
}

export type StoresDevice = SessionParts['device'] &
  Pick<Device, 'onNetworkChange' | 'onForeground'>;

export function createStores(
  serverUrl: string,
  device: StoresDevice,
  storage: Storage,
  timeoutMs?: number,
): Stores {
  const connection = new Connection();
  const send = createSend(serverUrl, (reached) => connection.setOnline(reached), timeoutMs);
  const messages = new Messages();
  const session = new Session({
    serverUrl,
    device,
    storage,
    send,
    isOnline: () => connection.isOnline,
    onShutOut: (problem) => messages.sayFailed(problem.message),
  });
  const probe = (): void => void send({ method: 'GET', path: '/health' });
  const catchUp = (): void => void session.catchUp();

  function start(): () => void {
    void session.restore().then(catchUp);
    const subscriptions = [
      connection.follow({ device, probe, catchUp }),
      device.onForeground(catchUp),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      session.stop();
    };
  }

  return { connection: connection.store, session, messages, start };
}
