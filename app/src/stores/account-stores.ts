import type { Failure, HttpRequest, Send } from '../services/http';
import { Cache } from './cache';
import { Outbox, type OutboxDevice } from './outbox';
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
  device: OutboxDevice;
  isOnline: () => boolean;
}

const CACHE_PREFIX = 'cache:';

/** Removes what an interrupted sign-out left behind. If it fails, the next start tries again. */
export async function wipeAllCaches(storage: Storage): Promise<void> {
  await new Shelf(storage, CACHE_PREFIX).clear().catch(() => undefined);
}

/** Never rejects, whatever state the storage is in. */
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

  const answers = new Shelf(storage, `${CACHE_PREFIX}${accountId}:`);
  const landed = new Shelf(storage, `${CACHE_PREFIX}landed:${accountId}:`);
  const cache = new Cache({ answers, landed }, send);
  const outbox = new Outbox({
    accountId,
    shelf: new Shelf(storage, `outbox:${accountId}:`),
    send,
    cache,
    device,
    isOnline,
  });
  await Promise.all([cache.load(), outbox.open()]);
  return { ...credential, send, cache, outbox };
}
