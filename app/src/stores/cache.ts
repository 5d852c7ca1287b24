import type { Identity } from '@dutylane/domain/accounts/account';
import { createStore } from 'zustand/vanilla';
import { identity } from '../services/accounts';
import type { RecordChange } from '../services/change';
import { type Failure, isPassing, type Reply, type Send } from '../services/http';
import { type LandedChange, newestThatFit, StoredLandedChanges } from './landed-changes';
import { SavedAnswers } from './saved-answers';
import type { Shelf } from './storage';

interface CacheState {
  /** Why the latest refresh of a path failed. */
  failures: Record<string, Failure | undefined>;
  /** Changes that the server has accepted. They lie over the answers that are older than they are. */
  landed: LandedChange[];
}

/** One account's reads: the saved answer at once, then a fresh one. A failed refresh loses nothing. */
export class Cache {
  readonly store = createStore<CacheState>(() => ({ failures: {}, landed: [] }));
  readonly saved: SavedAnswers;
  private readonly storedLanded: StoredLandedChanges;
  private readonly watchers = new Set<string[]>();
  private readonly underway = new Map<string, Promise<void>>();
  private essentialPaths = [identity.path];
  private lastStamp = 0;
  private closed = false;

  constructor(
    shelves: { answers: Shelf; landed: Shelf },
    private readonly send: Send,
  ) {
    this.storedLanded = new StoredLandedChanges(shelves.landed);
    this.saved = new SavedAnswers(shelves.answers, {
      isEssential: (path) => this.essentialPaths.includes(path),
      isOnScreen: (path) => this.watchedPaths().includes(path),
    });
  }

  get identity(): Identity | undefined {
    return this.saved.get(identity.path)?.data as Identity | undefined;
  }

  async load(): Promise<void> {
    const [landed] = await Promise.all([this.storedLanded.read(), this.saved.load()]);
    this.lastStamp = Math.max(this.saved.newestStamp(), landed.at(-1)?.stamp ?? 0);
    this.store.setState({ landed });
  }

  /** Refreshes the paths now, and again after every change, until the returned function is called. */
  watch(paths: string[]): () => void {
    this.watchers.add(paths);
    void this.refresh(paths);
    return () => this.watchers.delete(paths);
  }

  /** Names what must be saved before anyone opens it. */
  keepSaved(paths: string[]): void {
    this.essentialPaths = [identity.path, ...paths];
    void this.refresh(paths);
  }

  async refresh(paths: string[]): Promise<void> {
    await Promise.all(paths.map((path) => this.underway.get(path) ?? this.fetch(path)));
  }

  /** Gives whether it worked. */
  async refreshIdentity(): Promise<boolean> {
    await this.refresh([identity.path]);
    return !this.store.getState().failures[identity.path];
  }

  /** Asks anew for what is on screen. An answer already on its way could predate the reason for asking. */
  async refreshWatched(): Promise<void> {
    await Promise.all(this.watchedPaths().map((path) => this.fetch(path)));
  }

  async refreshAll(): Promise<void> {
    await Promise.all([this.refreshWatched(), this.refresh(this.essentialPaths)]);
  }

  noteLanded(change: RecordChange): void {
    if (this.closed) return;
    const stamp = this.nextStamp();
    const landed = newestThatFit([...this.store.getState().landed, { ...change, stamp }]);
    void this.storedLanded.write(landed);
    this.store.setState({ landed });
  }

  /** The identity stays, because the app cannot open offline without it. */
  async freeStorage(): Promise<void> {
    await Promise.all([this.saved.unstore(this.companyPaths()), this.storedLanded.clear()]);
  }

  stop(): void {
    this.closed = true;
  }

  /** Stops for good, so that an answer still on its way is not saved afterwards. */
  async wipe(): Promise<void> {
    this.stop();
    await Promise.all([this.saved.clear(), this.storedLanded.clear()]);
  }

  record(path: string, reply: Reply, stamp = this.nextStamp()): void {
    if (this.closed) return;
    if (reply.ok) {
      if (path === identity.path) this.forgetIfStandingChanged(reply.data as Identity);
      this.saved.put(path, reply, stamp);
    } else if (!isPassing(reply)) {
      // The record is gone, or is no longer this member's to see.
      this.saved.forget([path]);
    }
    this.store.setState(({ failures }) => ({
      failures: { ...failures, [path]: reply.ok ? undefined : reply },
    }));
  }

  private fetch(path: string): Promise<void> {
    if (this.closed) return Promise.resolve();
    const stamp = this.nextStamp();
    const fetching: Promise<void> = this.send({ method: 'GET', path }).then((reply) => {
      if (this.underway.get(path) !== fetching) return this.underway.get(path);
      this.underway.delete(path);
      this.record(path, reply, stamp);
    });
    this.underway.set(path, fetching);
    return fetching;
  }

  /** What was saved or asked for under another company or role is not theirs to see now. */
  private forgetIfStandingChanged({ member }: Identity): void {
    const before = this.identity?.member;
    if (!before || (before.uid === member?.uid && before.role === member.role)) return;
    this.saved.forget(this.companyPaths());
    void this.storedLanded.clear();
    this.underway.clear();
    this.store.setState({ landed: [], failures: {} });
  }

  private nextStamp(): number {
    this.lastStamp += 1;
    return this.lastStamp;
  }

  private companyPaths(): string[] {
    return this.saved.paths().filter((path) => path !== identity.path);
  }

  private watchedPaths(): string[] {
    return [...new Set([...this.watchers].flat())];
  }
}
