import type { Device } from '../device/device';
import type { Failure, HttpRequest, Send } from '../services/http';
import { Cache } from './cache';
import { Outbox } from './outbox';
import { Shelf, type Storage } from './storage';

export interface Credential {
  accountId: string;
  token: string;
}

/** Everything that belongs to one account. Its `send` carries that account's token and no other. */
export interface AccountStores extends Credential {
  send: Send;
  cache: Cache;
  outbox: Outbox;
}

export interface AccountParts {
  send: Send;
  storage: Storage;
  device: Pick<Device, 'photos' | 'randomId'>;
  isOnline: () => boolean;
}

export async function openAccountStores(
  credential: Credential,
  { send: sendAs, storage, device, isOnline }: AccountParts,
  onShutOut: (failure: Failure) => void,
): Promise<AccountStores> {
  const { accountId, token } = credential;
  const send: Send = async <Data>(request: HttpRequest) => {
    const reply = await sendAs<Data>(request, token);
    if (!reply.ok && (reply.status === 401 || reply.problem.code === 'member_deactivated'))
      onShutOut(reply);
    return reply;
  };

  const cache = new Cache(new Shelf(storage, `cache:${accountId}:`), send);
  const outbox = new Outbox({
    accountId,
    shelf: new Shelf(storage, `outbox:${accountId}:`),
    send,
    cache,
    device,
    isOnline,
  });
  await Promise.all([cache.saved.load(), outbox.load()]);
  return { ...credential, send, cache, outbox };
}
