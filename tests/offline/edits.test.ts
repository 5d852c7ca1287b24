import { expect, test } from 'vitest';
import * as vehiclesApi from '../../app/src/services/vehicles';
import { serverForThisFile } from '../support/file-server';
import { addVehicle, itemsOf } from '../support/records';
import {
  adminWithPhone,
  loseSignal,
  newVehicle,
  reconnect,
  shownVehicles,
  standings,
} from './phone';

const server = await serverForThisFile();

async function offlineWithVehicle() {
  const { admin, phone, network } = await adminWithPhone(server);
  const vehicle = await addVehicle(admin, { unitNumber: '12' });
  await phone.account.cache.refresh(['/vehicles']);
  await loseSignal(phone, network);
  return { admin, phone, network, vehicle };
}

/** Made from the vehicle as the phone shows it. */
function editOf(phone, fields) {
  const [vehicle] = shownVehicles(phone);
  return {
    change: vehiclesApi.editVehicle(vehicle, { ...fields, version: vehicle.version }),
    form: { screen: 'VehicleEditor', params: { id: vehicle.id }, values: fields },
  };
}

/** Two queued edits, of which the first has met someone else's. */
async function withConflict() {
  const { admin, phone, network, vehicle } = await offlineWithVehicle();
  await phone.submit(editOf(phone, { plate: 'MINE' }));
  await phone.submit(editOf(phone, { year: 2020 }));
  await admin.patch(`/vehicles/${vehicle.id}`, { plate: 'THEIRS' });
  await reconnect(phone, network);
  await phone.account.cache.refresh(['/vehicles']);
  return { admin, phone, vehicle };
}

test('two queued edits of one record do not conflict', async () => {
  const { admin, phone, network } = await offlineWithVehicle();
  await phone.submit(editOf(phone, { plate: 'MINE' }));
  await phone.submit(editOf(phone, { year: 2020 }));

  await reconnect(phone, network);

  expect(await itemsOf(admin, '/vehicles')).toMatchObject([{ plate: 'MINE', year: 2020 }]);
});

test('two edits submitted in the same moment do not conflict', async () => {
  const { admin, phone, network } = await offlineWithVehicle();
  const edits = [editOf(phone, { plate: 'MINE' }), editOf(phone, { year: 2020 })];

  await Promise.all(edits.map((edit) => phone.submit(edit)));
  await reconnect(phone, network);

  expect(await itemsOf(admin, '/vehicles')).toMatchObject([{ plate: 'MINE', year: 2020 }]);
});

test('a queued edit gets 409 if someone else has changed the record', async () => {
  const { admin, phone } = await withConflict();

  expect(standings(phone)).toEqual(['changed_meanwhile', 'queued']);
  expect(await itemsOf(admin, '/vehicles')).toMatchObject([{ plate: 'THEIRS' }]);
});

test("a queued action does not hide someone else's edit from the edit behind it", async () => {
  const { admin, phone, network, vehicle } = await offlineWithVehicle();
  await phone.submit({ change: vehiclesApi.takeOutOfService(vehicle) });
  await phone.submit(editOf(phone, { plate: 'MINE' }));
  await admin.patch(`/vehicles/${vehicle.id}`, { plate: 'THEIRS' });

  await reconnect(phone, network);

  expect(standings(phone)).toEqual(['changed_meanwhile']);
});

test('an edit that got 409 can be saved again while another waits behind it', async () => {
  const { phone } = await withConflict();

  const outcome = await phone.submit({
    ...editOf(phone, { plate: 'MINE' }),
    replaces: phone.unsent[0].id,
  });

  expect(outcome).toEqual({ status: 'saved' });
});

test('a correction is not overwritten by the edit that waited behind it', async () => {
  const { admin, phone } = await withConflict();

  await phone.submit({ ...editOf(phone, { year: 2024 }), replaces: phone.unsent[0].id });
  await phone.catchUp();

  expect(await itemsOf(admin, '/vehicles')).toMatchObject([{ year: 2024 }]);
  expect(phone.unsent).toEqual([]);
});

test('a correction that cannot be stored leaves the edit behind it in place', async () => {
  const { phone } = await withConflict();
  phone.storage.capacity = 0;

  await phone.submit({ ...editOf(phone, { year: 2024 }), replaces: phone.unsent[0].id });

  expect(standings(phone)).toEqual(['changed_meanwhile', 'queued']);
});

test('a vehicle can be taken out of service while its edits wait under "Not sent"', async () => {
  const { phone, vehicle } = await withConflict();

  const outcome = await phone.submit({ change: vehiclesApi.takeOutOfService(vehicle) });

  expect(outcome).toEqual({ status: 'saved' });
});

test('an action queued behind edits is sent although they are refused or held', async () => {
  const { admin, phone, network, vehicle } = await offlineWithVehicle();
  await phone.submit(editOf(phone, { unitNumber: '' }));
  await phone.submit(editOf(phone, { year: 2020 }));
  await phone.submit({ change: vehiclesApi.takeOutOfService(vehicle) });

  await reconnect(phone, network);

  expect(await itemsOf(admin, '/vehicles')).toMatchObject([{ status: 'out_of_service' }]);
  expect(standings(phone)).toEqual(['invalid', 'queued']);
});

test('a sent record still shows after a restart, though its list was never refreshed', async () => {
  const { phone, network } = await offlineWithVehicle();
  await phone.submit(newVehicle(phone, '7'));
  await reconnect(phone, network);
  await loseSignal(phone, network);

  await phone.restart();

  expect(shownVehicles(phone)).toMatchObject([
    { unitNumber: '7', queued: false },
    { unitNumber: '12' },
  ]);
});
