import { afterAll, describe, expect, test } from 'vitest';
import { ApiClient } from '../../dev/api-client';
import { FaultProxy } from '../../dev/offline/fault-proxy';
import { shownVehicles } from '../offline/phone';
import { itemsOf } from '../support/records';
import company from './1.0.0/company.json';
import { upgradedPhone, upgradedServer } from './stored';

const server = await upgradedServer(afterAll);
const admin = new ApiClient(server.url, company.token);

async function issueThatSays(description) {
  return (await itemsOf(admin, '/issues')).find((issue) => issue.description === description);
}

describe('the stored phone, opened offline', async () => {
  const network = await FaultProxy.before(server.url);
  network.failAll('no signal');
  afterAll(() => network.stop());
  const phone = await upgradedPhone(network.url, afterAll);

  test('has all its queued entries', () => {
    expect(phone.unsent.filter((entry) => !entry.refusal)).toHaveLength(37);
  });

  test('shows its saved list with the sent and the queued changes', () => {
    const units = shownVehicles(phone).map((vehicle) => vehicle.unitNumber);

    expect(units.toSorted()).toEqual(['12', '14', '15', '20', '3']);
  });
});

describe('the stored phone, opened online', async () => {
  const phone = await upgradedPhone(server.url, afterAll);
  await phone.catchUp();

  test('sends everything but its refused entry, which keeps its form', () => {
    expect(phone.unsent).toMatchObject([
      {
        form: { screen: 'VehicleEditor', values: { unitNumber: '12' } },
        refusal: { violations: [{ field: 'unitNumber' }] },
      },
    ]);
  });

  test('sends the photo of its report', async () => {
    expect((await issueThatSays('Brake line is leaking')).photoPaths).toHaveLength(1);
  });

  test('does not double the note whose answer was lost before the upgrade', async () => {
    expect((await issueThatSays('Pedal goes soft')).notes).toMatchObject([
      { note: 'Pads ordered' },
    ]);
  });
});
