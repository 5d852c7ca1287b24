/** Random writes through the real outbox, over a bad network, on a phone whose app keeps dying. */
import { groupBy } from '@dutylane/domain/lists/group-by';
import { pickFrom, type Random, seededRandom } from '@dutylane/domain/planner/random';
import { type Entry, onTheirWay } from '../../app/src/stores/outbox-entry';
import type { ApiClient, Login } from '../api-client';
import { plainPicture } from '../plain-picture';
import { type Fault, FaultProxy } from './fault-proxy';
import { LIST_PATHS, randomWrite, savedMarks } from './random-writes';
import { SimulatedPhone } from './simulated-phone';

const FAULTS: Fault[] = [
  'lost answer',
  'lost answer',
  'lost answer',
  'no signal',
  'timeout',
  'login page',
  'gateway page',
  429,
  500,
  503,
];
const CHANCE = { ofFault: 0.2, ofDyingInRequest: 0.02, ofDyingInStorage: 0.01, ofCatchingUp: 0.25 };
const SHORT_TIMEOUT_MS = 100;

interface Plan {
  /** The admin of a company that has no vehicles yet. */
  admin: ApiClient;
  login: Login;
  writes: number;
  seed: number;
}

/** What the person was led to expect, by mark. */
interface Ledger {
  /** The app said that it had them, or had stored them when it was killed. */
  taken: string[];
  /** The code of each refusal that a form showed. */
  refused: Map<string, string>;
  restarts: number;
}

/** The lists hold marks, and should all be empty. */
interface Tally {
  lost: string[];
  doubled: string[];
  /** Refused although the input was valid, or although it was saved. */
  wronglyRefused: string[];
  saved: number;
  notSent: number;
  restarts: number;
}

async function relaunchIfKilled(phone: SimulatedPhone, ledger: Ledger): Promise<void> {
  while (!phone.isRunning) {
    ledger.restarts += 1;
    await phone.restart();
    if (phone.isRunning) phone.account.cache.keepSaved(LIST_PATHS);
  }
}

function isInStorage({ storage }: SimulatedPhone, mark: string): boolean {
  return [...storage.items.values()].some((text) => text.includes(`"label":"${mark}"`));
}

async function makeWrites(
  phone: SimulatedPhone,
  { admin, writes }: Plan,
  random: Random,
): Promise<Ledger> {
  const vehicle = await admin.post<{ id: string }>('/vehicles', { unitNumber: '1' });
  const setting = { phone, vehicleId: vehicle.id, jpeg: await plainPicture().toBuffer(), random };
  const ledger: Ledger = { taken: [], refused: new Map(), restarts: 0 };

  for (let number = 1; number <= writes; number++) {
    await relaunchIfKilled(phone, ledger);
    const mark = `w${number}`;
    const { change, photos = [] } = randomWrite(mark, setting);
    const outcome = await phone.submit({ change, photos });

    if (outcome?.status === 'refused') ledger.refused.set(mark, outcome.problem.code);
    else if (outcome || isInStorage(phone, mark))
      ledger.taken.push(mark, ...photos.map(({ label }) => label));
    if (phone.isRunning && random() < CHANCE.ofCatchingUp) await phone.catchUp();
  }
  return ledger;
}

function startTrouble(phone: SimulatedPhone, proxy: FaultProxy, random: Random): void {
  phone.kill();
  phone.timeoutMs = SHORT_TIMEOUT_MS;
  phone.diesNow = () => random() < CHANCE.ofDyingInStorage;
  proxy.faultFor = () => {
    if (random() < CHANCE.ofDyingInRequest) phone.kill();
    return random() < CHANCE.ofFault ? pickFrom(FAULTS, random) : undefined;
  };
}

async function endTrouble(phone: SimulatedPhone, proxy: FaultProxy): Promise<void> {
  phone.timeoutMs = undefined;
  phone.diesNow = () => false;
  proxy.heal();
  await phone.restart();
  await phone.catchUp();
}

/** An entry that is still on its way, with nothing left to stop it, counts as lost. */
function tallyOf({ taken, refused, restarts }: Ledger, saved: string[], unsent: Entry[]): Tally {
  const copies = groupBy(saved, (mark) => mark);
  const stuck = onTheirWay(unsent);
  const notSent = unsent.filter((entry) => !stuck.includes(entry)).map(({ label }) => label);
  const refusals = new Map(refused);
  for (const { label, refusal } of unsent) if (refusal) refusals.set(label, refusal.code);

  return {
    lost: taken.filter((mark) => !copies.has(mark) && !notSent.includes(mark)),
    doubled: [...copies].filter(([, found]) => found.length > 1).map(([mark]) => mark),
    wronglyRefused: [...refusals]
      .filter(([mark, code]) => code !== 'invalid' || copies.has(mark))
      .map(([mark]) => mark),
    saved: copies.size,
    notSent: notSent.length,
    restarts,
  };
}

/** The seed fixes the dice. Which request meets which throw also depends on the server's timing. */
export async function simulate(plan: Plan): Promise<Tally> {
  const proxy = await FaultProxy.before(plan.admin.baseUrl);
  const phone = new SimulatedPhone(proxy.url);
  const random = seededRandom(plan.seed);
  try {
    await phone.restart();
    await phone.signIn(plan.login);
    startTrouble(phone, proxy, random);
    const ledger = await makeWrites(phone, plan, random);
    await endTrouble(phone, proxy);
    return tallyOf(ledger, await savedMarks(plan.admin), phone.unsent);
  } finally {
    phone.kill();
    proxy.stop();
  }
}
