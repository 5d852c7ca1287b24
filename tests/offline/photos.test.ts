import { describe, expect, test, vi } from 'vitest';
import * as issuesApi from '../../app/src/services/issues';
import { plainPicture } from '../../dev/plain-picture';
import { serverForThisFile } from '../support/file-server';
import { addVehicle, itemsOf } from '../support/records';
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
const RED = await plainPicture({ background: 'red' }).toBuffer();
const BLUE = await plainPicture({ background: 'blue' }).toBuffer();

async function withQueuedReport(files) {
  const { admin, phone, network } = await adminWithPhone(server);
  const vehicle = await addVehicle(admin);
  const { change } = newReport(phone, vehicle.id);
  const photos = files.map((file) =>
    issuesApi.addPhoto(change.record.id, phone.device.keepPhoto(phone.account.accountId, file)),
  );
  await loseSignal(phone, network);
  await phone.submit({ change, photos });
  await phone.catchUp();
  return { admin, phone, network, vehicle, photos };
}

async function photosPerReport(admin) {
  return (await itemsOf(admin, '/issues')).map((issue) => issue.photoPaths.length);
}

test('photos are sent after their report', async () => {
  const { phone, network, photos } = await withQueuedReport([RED, BLUE]);

  await reconnect(phone, network);

  expect(network.writes.map(({ path }) => path)).toEqual([
    '/issues',
    photos[0].path,
    photos[1].path,
  ]);
});

test('photos that were cut off are sent after a restart', async () => {
  const { admin, phone, network } = await withQueuedReport([RED, BLUE]);
  network.faultFor = ({ path }) => (path.endsWith('/photos') ? 'lost answer' : undefined);
  await phone.catchUp();

  await phone.restart();
  await reconnect(phone, network);

  expect(await photosPerReport(admin)).toEqual([2]);
});

test('a sent photo is deleted from the phone', async () => {
  const { phone, network } = await withQueuedReport([RED]);

  await reconnect(phone, network);

  expect(phone.device.photoFiles.size).toBe(0);
});

test('a refused photo leaves the report and its other photo saved', async () => {
  const { admin, phone, network } = await withQueuedReport([Buffer.from('not a picture'), RED]);

  await reconnect(phone, network);

  expect(await photosPerReport(admin)).toEqual([1]);
  expect(standings(phone)).toEqual(['invalid']);
});

test('a photo whose file is gone says so under "Not sent"', async () => {
  const { phone, network } = await withQueuedReport([RED]);
  phone.device.photoFiles.clear();

  await reconnect(phone, network);

  expect(standings(phone)).toEqual(['photo_gone']);
});

test('a photo that cannot get through does not hold up later entries', async () => {
  const { admin, phone, network } = await withQueuedReport([RED]);
  network.faultFor = ({ path }) => (path.endsWith('/photos') ? 'no signal' : undefined);

  await phone.submit(newVehicle(phone, '7'));
  await phone.catchUp();

  expect(await savedUnits(admin)).toContain('7');
});

describe('an upload that is under way', () => {
  /** The first try is never answered. Every later request gets through. */
  async function withStalledUpload() {
    const { admin, phone, network } = await withQueuedReport([RED]);
    network.faultFor = ({ path }) => (path.endsWith('/photos') ? 'timeout' : undefined);
    phone.catchUp();
    await vi.waitFor(() => expect(network.writes).toHaveLength(2), { timeout: 10_000 });
    network.heal();
    return { admin, phone };
  }

  test('makes way for a form', async () => {
    const { phone } = await withStalledUpload();

    const outcome = await phone.submit(newVehicle(phone, '7'));

    expect(outcome).toEqual({ status: 'saved' });
  });

  test('makes way without marking the phone offline', async () => {
    const { phone } = await withStalledUpload();
    const onConnectionChange = vi.fn();
    phone.stores.connection.subscribe(onConnectionChange);

    await phone.submit(newVehicle(phone, '7'));

    expect(onConnectionChange).not.toHaveBeenCalled();
  });

  test('is saved once after it has made way', async () => {
    const { admin, phone } = await withStalledUpload();

    await phone.submit(newVehicle(phone, '7'));
    await phone.catchUp();

    expect(await photosPerReport(admin)).toEqual([1]);
    expect(phone.unsent).toEqual([]);
  });
});

test('a corrected report is sent with only the photos left in its form', async () => {
  const { admin, phone, network, vehicle, photos } = await withQueuedReport([RED, BLUE]);
  network.failWrites(422);
  await reconnect(phone, network);
  const [refused] = phone.unsent;

  const correction = newReport(phone, vehicle.id, originOf(phone, refused));
  await phone.submit({ ...correction, photos: [photos[1]], replaces: refused.id });
  await phone.catchUp();

  expect(await photosPerReport(admin)).toEqual([1]);
  expect(phone.unsent).toEqual([]);
});

test('a restart deletes only the photos that were never submitted', async () => {
  const { phone, photos } = await withQueuedReport([RED]);
  phone.device.keepPhoto(phone.account.accountId, BLUE);

  await phone.restart();

  expect([...phone.device.photoFiles.keys()]).toEqual([photos[0].photo]);
});
