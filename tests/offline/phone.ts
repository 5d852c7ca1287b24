import { onTestFinished } from 'vitest';
import * as issuesApi from '../../app/src/services/issues';
import * as vehiclesApi from '../../app/src/services/vehicles';
import { FaultProxy } from '../../dev/offline/fault-proxy';
import { shown } from '../../dev/offline/shown';
import { SimulatedPhone } from '../../dev/offline/simulated-phone';
import { newAdmin } from '../support/people';
import { issueInput, itemsOf } from '../support/records';

/** A phone that is signed in for the length of a test, and the network between it and the server. */
export async function phoneOf({ baseUrl, login }) {
  const network = await FaultProxy.before(baseUrl);
  const phone = new SimulatedPhone(network.url);
  onTestFinished(() => {
    phone.kill();
    network.stop();
  });
  await phone.restart();
  await phone.signIn(login);
  network.writes.length = 0;
  return { phone, network };
}

/** `admin` calls the server directly, as from another phone. */
export async function adminWithPhone(server) {
  const admin = await newAdmin(server);
  return { admin, ...(await phoneOf(admin)) };
}

/** Fails every request, and waits until the phone has noticed. */
export async function loseSignal(phone, network) {
  network.failAll('no signal');
  await phone.catchUp();
}

export async function reconnect(phone, network) {
  // A try that is already failing has to end first.
  await phone.catchUp();
  network.heal();
  await phone.catchUp();
}

export function newVehicle(phone, unitNumber, origin = phone.newOrigin()) {
  return {
    change: vehiclesApi.addVehicle({ unitNumber }, origin),
    form: { screen: 'VehicleEditor', params: {}, values: { unitNumber } },
  };
}

export function newReport(phone, vehicleId, origin = phone.newOrigin()) {
  return { change: issuesApi.report(issueInput({ vehicleId }), origin) };
}

/** A correction makes the same record as the entry that it replaces. */
export const originOf = (phone, entry) => ({ ...phone.newOrigin(), id: entry.record.id });

export const shownVehicles = (phone) => shown(phone.account, vehiclesApi.vehicles).items;

/** For each unsent entry, "queued" or the code of its refusal. */
export const standings = (phone) => phone.unsent.map((entry) => entry.refusal?.code ?? 'queued');

export async function savedUnits(person) {
  return (await itemsOf(person, '/vehicles')).map((vehicle) => vehicle.unitNumber);
}
