import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { serverForThisFile } from '../support/file-server';
import { itemsOf } from '../support/records';
import {
  adminWithPhone,
  loseSignal,
  newReport,
  newVehicle,
  originOf,
  reconnect,
  savedUnits,
  standings,
} from './phone';

const server = await serverForThisFile();

/** Queues a vehicle, a report on it, and unit 8, which has nothing to do with either. */
async function withDependantQueued(unitNumber) {
  const { admin, phone, network } = await adminWithPhone(server);
  await loseSignal(phone, network);
  const vehicle = newVehicle(phone, unitNumber);
  await phone.submit(vehicle);
  await phone.submit(newReport(phone, vehicle.change.record.id));
  await phone.submit(newVehicle(phone, '8'));
  await phone.catchUp();
  return { admin, phone, network };
}

test('entries are sent in the order they were made, across restarts', async () => {
  const { phone, network } = await adminWithPhone(server);
  const units = ['5', '3', '9', '1', '7', '2'];
  await loseSignal(phone, network);
  for (const unit of units) {
    await phone.submit(newVehicle(phone, unit));
    await phone.catchUp();
    await phone.restart();
  }

  await reconnect(phone, network);

  expect(network.writes.map(({ body }) => JSON.parse(body).unitNumber)).toEqual(units);
});

test('the wait between tries doubles from a second up to a minute', async () => {
  const { phone, network } = await adminWithPhone(server);
  network.failAll(503);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  onTestFinished(() => vi.useRealTimers());
  await phone.submit(newVehicle(phone, '7'));

  const waits = [];
  while (waits.length < 8) {
    const restedAt = Date.now();
    vi.advanceTimersToNextTimer();
    waits.push((Date.now() - restedAt) / 1000);
    await phone.account.outbox.courier.deliver();
  }

  expect(waits).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('the queue is sent by itself when the network returns', async () => {
  const { admin, phone, network } = await withDependantQueued('7');

  network.heal();
  phone.device.reportNetwork(true);

  await expect.poll(() => savedUnits(admin), { timeout: 10_000 }).toEqual(['7', '8']);
});

test('an entry that keeps getting 500 holds back only what depends on it', async () => {
  const { admin, phone, network } = await withDependantQueued('cursed');
  network.faultFor = ({ body }) => (body.includes('cursed') ? 500 : undefined);

  for (let tries = 0; tries < 3; tries++) await phone.catchUp();

  expect(await savedUnits(admin)).toEqual(['8']);
  expect(standings(phone)).toEqual(['queued', 'queued']);
});

describe('a refused entry', () => {
  test('holds back only what depends on it', async () => {
    const { admin, phone, network } = await withDependantQueued('');

    await reconnect(phone, network);

    expect(await savedUnits(admin)).toEqual(['8']);
    expect(standings(phone)).toEqual(['invalid', 'queued']);
  });

  test('lets its dependants go once it is corrected', async () => {
    const { admin, phone, network } = await withDependantQueued('');
    await reconnect(phone, network);
    const [refused] = phone.unsent;

    await phone.submit({
      ...newVehicle(phone, '7', originOf(phone, refused)),
      replaces: refused.id,
    });
    await phone.catchUp();

    expect(await itemsOf(admin, '/issues')).toMatchObject([{ vehicleId: refused.record.id }]);
  });

  test('takes its dependants along when it is discarded', async () => {
    const { phone, network } = await withDependantQueued('');
    await reconnect(phone, network);

    await phone.account.outbox.discard([phone.unsent[0]]);

    expect(phone.storage.keysStarting('outbox:')).toEqual([]);
  });

  test('can be corrected to name a record that is queued behind it', async () => {
    const { admin, phone, network } = await adminWithPhone(server);
    await phone.submit({ ...newReport(phone, 'no vehicle'), hasFormClosed: () => true });
    const [refused] = phone.unsent;
    await loseSignal(phone, network);
    const vehicle = newVehicle(phone, '7');
    await phone.submit(vehicle);

    const correction = newReport(phone, vehicle.change.record.id, originOf(phone, refused));
    await phone.submit({ ...correction, replaces: refused.id });
    await reconnect(phone, network);

    expect(await itemsOf(admin, '/issues')).toHaveLength(1);
  });

  test('stays gone if it was discarded while it was on its way', async () => {
    const { phone, network } = await adminWithPhone(server);
    network.faultFor = () => {
      phone.account.outbox.discard(phone.unsent);
      return 422;
    };

    await phone.submit({ ...newVehicle(phone, '7'), hasFormClosed: () => true });

    expect(phone.storage.keysStarting('outbox:')).toEqual([]);
  });
});
