import { describe, expect, test, vi } from 'vitest';
import { Cache } from '../../app/src/stores/cache';
import { OutboxEntries } from '../../app/src/stores/outbox-entries';
import { Shelf } from '../../app/src/stores/storage';
import { MemoryStorage } from '../../dev/offline/memory-storage';

const answer = (data) => ({ ok: true, data, text: JSON.stringify(data) });
const failure = (status) => ({ ok: false, status, problem: { code: 'failed' } });
const answerOfBytes = (bytes) => answer('x'.repeat(bytes));
const identityAs = (role) => answer({ member: { uid: 'ana', role } });
const dataAt = (cache, path) => cache.saved.get(path)?.data;

async function openCache(storage = new MemoryStorage()) {
  const send = vi.fn().mockResolvedValue(failure(null));
  const shelves = { answers: new Shelf(storage, 'cache:'), landed: new Shelf(storage, 'landed:') };
  const cache = new Cache(shelves, send);
  await cache.load();
  return { cache, storage, send };
}

const afterRestart = async (storage) => (await openCache(storage)).cache;

/** Leaves the next request unanswered, and gives the function that answers it. */
function holdNextRequest(send) {
  let answerWith;
  send.mockReturnValueOnce(new Promise((resolve) => (answerWith = resolve)));
  return answerWith;
}

function readWeeks(cache, count, reply = answerOfBytes(900_000)) {
  for (let week = 1; week <= count; week++) cache.record(`/week/${week}`, reply);
}

describe('reading', () => {
  test('saved data is there at once, while its refresh is still unanswered', async () => {
    const before = await openCache();
    before.cache.record('/shifts', answer('saved'));
    const { cache, send } = await openCache(before.storage);
    holdNextRequest(send);

    cache.watch(['/shifts']);

    expect(dataAt(cache, '/shifts')).toBe('saved');
  });

  test('a refresh replaces the saved data', async () => {
    const { cache, send } = await openCache();
    cache.record('/shifts', answer('saved'));
    send.mockResolvedValue(answer('fresh'));

    await cache.refresh(['/shifts']);

    expect(dataAt(cache, '/shifts')).toBe('fresh');
  });

  test.each([null, 429, 500, 503])(
    'a refresh that fails with %s keeps the data',
    async (status) => {
      const { cache, send } = await openCache();
      cache.record('/shifts', answer('saved'));
      send.mockResolvedValue(failure(status));

      await cache.refresh(['/shifts']);

      expect(dataAt(cache, '/shifts')).toBe('saved');
    },
  );

  test('a record that the server no longer gives is forgotten', async () => {
    const { cache, storage } = await openCache();
    cache.record('/shifts/1', answer('saved'));

    cache.record('/shifts/1', failure(404));

    expect(dataAt(await afterRestart(storage), '/shifts/1')).toBeUndefined();
  });

  test('a slow answer does not replace one that was asked for later', async () => {
    const { cache, send } = await openCache();
    const answerSlowly = holdNextRequest(send);
    cache.watch(['/shifts']);
    const slowRefresh = cache.refresh(['/shifts']);
    send.mockResolvedValue(answer('newer'));
    await cache.refreshWatched();

    answerSlowly(answer('older'));
    await slowRefresh;

    expect(dataAt(cache, '/shifts')).toBe('newer');
  });

  test('a damaged answer counts as never saved', async () => {
    const storage = new MemoryStorage();
    storage.items.set('cache:/shifts', '7\n{"items":[{"id');

    const cache = await afterRestart(storage);

    expect(dataAt(cache, '/shifts')).toBeUndefined();
  });
});

describe('accepted changes', () => {
  const changeOf = (note) => ({ subject: 'request', id: '1', value: { note } });
  const landedIn = (cache) => cache.store.getState().landed;

  test('are older than an answer that comes after a restart', async () => {
    const before = await openCache();
    before.cache.noteLanded(changeOf('sent'));
    const cache = await afterRestart(before.storage);

    cache.record('/timeoff', answer('fresh'));

    expect(cache.saved.get('/timeoff').stamp).toBeGreaterThan(landedIn(cache)[0].stamp);
  });

  test('count towards the 3 MB', async () => {
    const { cache, storage } = await openCache();
    readWeeks(cache, 40, answerOfBytes(90_000));

    for (let count = 0; count < 20; count++) cache.noteLanded(changeOf('x'.repeat(30_000)));

    expect(storage.bytes).toBeLessThan(3_000_000);
  });

  test('go with a wipe', async () => {
    const { cache, storage } = await openCache();
    cache.noteLanded(changeOf('private'));

    await cache.wipe();

    expect(storage.bytes).toBe(0);
  });

  test('are forgotten under a new role', async () => {
    const { cache, storage } = await openCache();
    cache.record('/me', identityAs('admin'));
    cache.noteLanded(changeOf('private'));

    cache.record('/me', identityAs('driver'));

    expect(landedIn(await afterRestart(storage))).toEqual([]);
  });
});

describe('room', () => {
  test('the cache stays under 3 MB, counted in bytes and not in letters', async () => {
    const { cache, storage } = await openCache();

    readWeeks(cache, 20, answer('車'.repeat(100_000)));

    expect(storage.bytes).toBeLessThan(3_000_000);
  });

  test('what was saved before a restart counts towards the 3 MB', async () => {
    const { cache, storage } = await openCache();
    readWeeks(cache, 3);

    (await afterRestart(storage)).record('/shifts', answerOfBytes(900_000));

    expect(storage.bytes).toBeLessThan(3_000_000);
  });

  test('the oldest answers make way', async () => {
    const { cache, storage } = await openCache();

    readWeeks(cache, 5);

    expect((await afterRestart(storage)).saved.paths()).toEqual(['/week/3', '/week/4', '/week/5']);
  });

  test('the essentials are the last to make way', async () => {
    const { cache, storage } = await openCache();
    cache.keepSaved(['/own-shifts']);
    cache.record('/own-shifts', answerOfBytes(900_000));

    readWeeks(cache, 5);

    expect((await afterRestart(storage)).saved.paths()).toEqual([
      '/own-shifts',
      '/week/4',
      '/week/5',
    ]);
  });

  test('an answer too big for Android to read back is shown but not stored', async () => {
    const { cache, storage } = await openCache();
    cache.watch(['/shifts']);

    cache.record('/shifts', answerOfBytes(2_000_000));

    expect(dataAt(cache, '/shifts')).toHaveLength(2_000_000);
    expect(storage.bytes).toBe(0);
  });

  test('in a full storage, all but the identity makes way for the outbox', async () => {
    const { cache, storage } = await openCache();
    cache.record('/me', identityAs('driver'));
    readWeeks(cache, 3);
    storage.capacity = storage.bytes;
    const entries = new OutboxEntries(new Shelf(storage, 'outbox:'), () => cache.freeStorage());

    await entries.save([{ id: 'report' }]);

    expect(await storage.getAllKeys()).toEqual(['cache:/me', 'outbox:report']);
  });

  test('an answer that cannot be stored leaves the earlier one in storage', async () => {
    const { cache, storage } = await openCache();
    cache.record('/shifts', answer('saved'));
    storage.capacity = storage.bytes;

    cache.record('/shifts', answerOfBytes(1_000));

    expect(dataAt(await afterRestart(storage), '/shifts')).toBe('saved');
  });
});

describe('forgetting', () => {
  test('a wipe removes the cache and nothing else', async () => {
    const { cache, storage } = await openCache();
    storage.items.set('outbox:report', '{}');
    readWeeks(cache, 2);

    await cache.wipe();

    expect(await storage.getAllKeys()).toEqual(['outbox:report']);
  });

  test('an answer that arrives after a wipe is not stored', async () => {
    const { cache, storage, send } = await openCache();
    const answerLate = holdNextRequest(send);
    const refresh = cache.refresh(['/shifts']);
    await cache.wipe();

    answerLate(answer('private'));
    await refresh;

    expect(storage.bytes).toBe(0);
  });

  test('a change that is saved after a wipe is not stored', async () => {
    const { cache, storage } = await openCache();
    await cache.wipe();

    cache.noteLanded({ subject: 'request', id: '1', value: { note: 'private' } });

    expect(storage.bytes).toBe(0);
  });

  test('a new role forgets what the old one could see', async () => {
    const { cache, storage } = await openCache();
    cache.record('/me', identityAs('admin'));
    cache.record('/timeoff', answer('everyone'));

    cache.record('/me', identityAs('driver'));

    expect(await storage.getAllKeys()).toEqual(['cache:/me']);
  });

  test('an answer asked for under the old role is not kept', async () => {
    const { cache, send } = await openCache();
    cache.record('/me', identityAs('admin'));
    const answerLate = holdNextRequest(send);
    const refresh = cache.refresh(['/timeoff']);
    cache.record('/me', identityAs('driver'));

    answerLate(answer('everyone'));
    await refresh;

    expect(dataAt(cache, '/timeoff')).toBeUndefined();
  });
});
