import type { Read } from '../../app/src/services/read';
import type { AccountStores } from '../../app/src/stores/account-stores';
import { changesSince } from '../../app/src/stores/overlay';

/** What a screen would show for the read: its saved answer, with the phone's changes laid over it. */
export function shown<Data>({ cache, outbox }: AccountStores, read: Read<Data>): Data | undefined {
  const saved = cache.saved.get(read.path);
  const data = saved?.data as Data | undefined;
  const changes = changesSince(
    saved?.stamp ?? 0,
    cache.store.getState().landed,
    outbox.entries.all,
  );
  return read.overlay ? read.overlay(data, changes) : data;
}
