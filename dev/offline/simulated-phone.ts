import { once } from 'node:events';
import { setImmediate as nextTick } from 'node:timers/promises';
import type { Origin } from '../../app/src/services/change';
import type { AccountStores } from '../../app/src/stores/account-stores';
import { createStores, type Stores } from '../../app/src/stores/create-stores';
import type { Outcome, Submission } from '../../app/src/stores/outbox';
import type { Entry } from '../../app/src/stores/outbox-entry';
import type { Storage } from '../../app/src/stores/storage';
import type { Login } from '../api-client';
import { MemoryDevice } from './memory-device';
import { MemoryStorage } from './memory-storage';

/** The app from one launch until it is killed. */
interface Run {
  stores: Stores;
  life: AbortController;
  killed: Promise<undefined>;
}

/** The app's real stores, on a phone whose storage, secrets and photos outlive a restart. */
export class SimulatedPhone {
  readonly storage = new MemoryStorage();
  readonly device = new MemoryDevice();
  /** For the next launch. Undefined is the app's own. */
  timeoutMs: number | undefined;
  /** Asked just before and just after each step in storage. */
  diesNow: () => boolean = () => false;
  private run: Run | undefined;

  constructor(private readonly serverUrl: string) {}

  get isRunning(): boolean {
    return this.run !== undefined;
  }

  get stores(): Stores {
    if (!this.run) throw new Error('The app is not running.');
    return this.run.stores;
  }

  get account(): AccountStores {
    const { account } = this.stores.session;
    if (!account) throw new Error('Nobody is signed in.');
    return account;
  }

  get unsent(): Entry[] {
    return this.account.outbox.entries.all;
  }

  /** Kills the app if it runs, and launches it. Resolves once it knows who is signed in. */
  async restart(): Promise<void> {
    this.kill();
    const life = new AbortController();
    const storage = this.storageUntil(life.signal);
    const stores = createStores(this.serverUrl, this.device, storage, this.timeoutMs);
    this.run = { stores, life, killed: once(life.signal, 'abort').then(() => undefined) };
    life.signal.addEventListener('abort', stores.start());
    await this.unlessKilled(new Promise((resolve) => stores.session.store.subscribe(resolve)));
  }

  kill(): void {
    this.run?.life.abort();
    this.run = undefined;
  }

  async signIn(login: Login): Promise<void> {
    this.device.login = login;
    const problem = await this.stores.session.signIn();
    if (problem) throw new Error(problem.message);
    await this.catchUp();
  }

  /** Undefined if the app was killed before the person was told anything. */
  submit(submission: Submission): Promise<Outcome | undefined> {
    return this.unlessKilled(this.account.outbox.submit(submission));
  }

  catchUp(): Promise<void> {
    return this.unlessKilled(this.stores.session.catchUp());
  }

  newOrigin(): Origin {
    const { company, member } = this.account.cache.identity ?? {};
    if (!company || !member) throw new Error('The phone knows of no company.');
    return { id: this.device.randomId(), company, member, now: new Date() };
  }

  private unlessKilled<Result>(work: Promise<Result>): Promise<Result | undefined> {
    return Promise.race([work, this.run?.killed]);
  }

  /** A killed app gets no further, so its steps neither happen nor fail. */
  private storageUntil(killed: AbortSignal): Storage {
    const survive = async (): Promise<void> => {
      await nextTick();
      if (!killed.aborted && this.diesNow()) this.kill();
      if (killed.aborted) await new Promise(() => undefined);
    };
    const step = async <Result>(work: () => Promise<Result>): Promise<Result> => {
      await survive();
      return work().finally(survive);
    };
    return {
      getAllKeys: () => step(() => this.storage.getAllKeys()),
      multiGet: (keys) => step(() => this.storage.multiGet(keys)),
      multiSet: (pairs) => step(() => this.storage.multiSet(pairs)),
      multiRemove: (keys) => step(() => this.storage.multiRemove(keys)),
    };
  }
}
