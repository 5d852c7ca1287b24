import { describe, expect, test, vi } from 'vitest';
import { serverForThisFile } from '../support/file-server';
import { adminWithPhone, loseSignal, newVehicle, reconnect, savedUnits, standings } from './phone';

const server = await serverForThisFile();

async function withQueuedVehicles(...units) {
  const { admin, phone, network } = await adminWithPhone(server);
  await loseSignal(phone, network);
  for (const unit of units) await phone.submit(newVehicle(phone, unit));
  return { admin, phone, network };
}

describe('a full storage', () => {
  test('refuses the entry, so that its form stays open', async () => {
    const { phone } = await adminWithPhone(server);
    phone.storage.capacity = 0;

    const outcome = await phone.submit(newVehicle(phone, '7'));

    expect(outcome).toMatchObject({ status: 'refused', problem: { code: 'storage_full' } });
    expect(phone.unsent).toEqual([]);
  });

  test('that keeps part of a failed write does not send it later', async () => {
    const { admin, phone } = await adminWithPhone(server);
    vi.spyOn(phone.storage, 'multiSet').mockImplementation(async ([[key, text]]) => {
      phone.storage.items.set(key, text);
      throw new Error('Full');
    });
    await phone.submit(newVehicle(phone, '7'));

    await phone.restart();
    await phone.catchUp();

    expect(await savedUnits(admin)).toEqual([]);
  });

  test('still sends what is queued, past a refusal that it cannot store', async () => {
    const { admin, phone, network } = await withQueuedVehicles('', '8');
    phone.storage.capacity = 0;

    await reconnect(phone, network);

    expect(await savedUnits(admin)).toEqual(['8']);
  });
});

describe('a stored entry that cannot be read', () => {
  async function withFirstEntryStoredAs(text) {
    const { admin, phone, network } = await withQueuedVehicles('7', '8');
    const [key] = phone.storage.keysStarting('outbox:');
    phone.storage.items.set(key, text);
    await phone.restart();
    await reconnect(phone, network);
    return { admin, phone, key };
  }

  test.each(['{"format":1,"id', 'null', '{"format":2}'])(
    'shows under "Not sent": %s',
    async (text) => {
      const { phone } = await withFirstEntryStoredAs(text);

      expect(standings(phone)).toEqual(['unreadable']);
    },
  );

  test('does not hold up the others', async () => {
    const { admin } = await withFirstEntryStoredAs('{"format":2}');

    expect(await savedUnits(admin)).toEqual(['8']);
  });

  test('is left as it is by Retry', async () => {
    const { phone, key } = await withFirstEntryStoredAs('{"format":2}');
    const [entry] = phone.unsent;

    await phone.submit({ change: entry, replaces: entry.id });

    expect(phone.storage.items.get(key)).toBe('{"format":2}');
  });
});

describe('starting up', () => {
  const breakReads = (phone) =>
    vi.spyOn(phone.storage, 'multiGet').mockRejectedValue(new Error('Disk error'));

  test('opens signed in when storage cannot be read', async () => {
    const { phone } = await adminWithPhone(server);
    breakReads(phone);

    await phone.restart();

    expect(phone.stores.session.account).toBeTruthy();
  });

  test('does not call a storage that cannot be read full', async () => {
    const { phone } = await adminWithPhone(server);
    const vehicle = newVehicle(phone, '7');
    breakReads(phone);
    await phone.restart();

    const outcome = await phone.submit(vehicle);

    expect(outcome).toMatchObject({ status: 'refused', problem: { code: 'not_stored' } });
  });

  test('sends the queue once storage can be read again', async () => {
    const { admin, phone, network } = await withQueuedVehicles('7');
    const reads = breakReads(phone);
    await phone.restart();

    reads.mockRestore();
    await reconnect(phone, network);

    expect(await savedUnits(admin)).toEqual(['7']);
  });

  test('sends the queue although the cache is damaged', async () => {
    const { admin, phone, network } = await withQueuedVehicles('7');
    for (const key of phone.storage.keysStarting('cache:')) phone.storage.items.set(key, '\0');

    await phone.restart();
    await reconnect(phone, network);

    expect(await savedUnits(admin)).toEqual(['7']);
  });

  test('asks for a sign-in when the stored one is damaged', async () => {
    const { phone } = await adminWithPhone(server);
    phone.device.secretValues.set('credential', '{"accountId":');

    await phone.restart();

    expect(phone.stores.session.account).toBeNull();
  });

  test('asks for a sign-in when the secure store fails', async () => {
    const { phone } = await adminWithPhone(server);
    vi.spyOn(phone.device.secrets, 'get').mockRejectedValue(new Error('No key'));

    await phone.restart();

    expect(phone.stores.session.account).toBeNull();
  });
});
