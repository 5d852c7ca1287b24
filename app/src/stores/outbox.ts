import type { Problem } from '@dutylane/domain/api/problem';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/device';
import type { Change } from '../services/change';
import { localProblem, type Send } from '../services/http';
import type { Cache } from './cache';
import { Courier } from './outbox-courier';
import { OutboxEntries } from './outbox-entries';
import { dependantsOf, dependsOn, type Entry, type FilledForm, following } from './outbox-entry';
import type { Shelf } from './storage';

export type Outcome = { status: 'saved' | 'queued' } | { status: 'refused'; problem: Problem };

export interface Submission {
  change: Change;
  /** Sent after the change, and stored in the same step, so that neither is kept without the other. */
  photos?: Change[];
  form?: FilledForm;
  /** The id of the refused entry that this one corrects. It takes that entry's place in the queue. */
  replaces?: string;
}

interface OutboxParts {
  accountId: string;
  shelf: Shelf;
  send: Send;
  cache: Cache;
  device: Pick<Device, 'photos' | 'randomId'>;
  isOnline: () => boolean;
}

const STORAGE_FULL = localProblem(
  'storage_full',
  'This phone has no room left to keep this. Free some space and try again.',
);

/** The one write path, online too. An entry is stored before it is sent, and until it is answered. */
export class Outbox {
  readonly entries: OutboxEntries;
  readonly courier: Courier;
  /** The latest entry that was refused with nobody waiting to hear of it. */
  readonly latestRefused = createStore<{ entry?: Entry }>(() => ({}));
  /** The submitters who still wait for an answer, by entry id. */
  private readonly waiting = new Map<
    string,
    { tell: (outcome: Outcome) => void; isRetry: boolean }
  >();
  private hasSavedAny = false;

  constructor(private readonly parts: OutboxParts) {
    this.entries = new OutboxEntries(parts.shelf, () => parts.cache.freeStorage());
    this.courier = new Courier({
      entries: this.entries,
      send: parts.send,
      photos: parts.device.photos,
      companyId: () => parts.cache.identity?.company?.id,
      onSaved: (entry, answer) => this.onSaved(entry, answer),
      onRefused: (entry, problem) => this.onRefused(entry, problem),
      onRest: () => this.onRest(),
    });
  }

  /** Also deletes the photos of forms that were never submitted. */
  async load(): Promise<void> {
    await this.entries.load();
    const { photos } = this.parts.device;
    const needed = this.entries.all.map((entry) => entry.photo);
    for (const name of photos.namesKeptFor(this.parts.accountId))
      if (!needed.includes(name)) photos.remove(name);
  }

  /** Resolves with the server's answer, or as queued when there is none to be had now. */
  async submit(submission: Submission): Promise<Outcome> {
    const replaced = this.entries.find(submission.replaces);
    const replacedPhotos = replaced ? this.photosOf(replaced) : [];
    const entry = {
      ...this.newEntry(submission.change),
      form: submission.form,
      ...placeOf(replaced),
    };
    const photos = (submission.photos ?? []).map((photo) => ({
      ...this.newEntry(photo),
      after: [entry.id],
    }));
    try {
      await this.entries.save([entry, ...photos]);
      await this.entries.remove(replacedPhotos);
    } catch {
      return { status: 'refused', problem: STORAGE_FULL };
    }

    return new Promise((tell) => {
      if (this.parts.isOnline())
        this.waiting.set(entry.id, { tell, isRetry: replaced !== undefined });
      else tell({ status: 'queued' });
      void this.courier.deliver();
    });
  }

  /** Throws away the entries, with all that is pointless without them. */
  async discard(entries: Entry[]): Promise<void> {
    const doomed = entries.flatMap((entry) => [entry, ...dependantsOf(entry, this.entries.all)]);
    await this.entries.remove(doomed);
    for (const { photo } of doomed) if (photo) this.parts.device.photos.remove(photo);
    void this.courier.deliver();
  }

  private newEntry(change: Change): Entry {
    const { cache, device } = this.parts;
    return {
      ...cache.store.getState().landed.reduce(following, change),
      format: 1,
      id: device.randomId(),
      position: this.entries.nextPosition(),
      idempotencyKey: device.randomId(),
      companyId: cache.identity?.company?.id,
      after: this.entries.queued
        .filter((earlier) => dependsOn(change, earlier))
        .map(({ id }) => id),
      refusal: undefined,
    };
  }

  private photosOf(entry: Entry): Entry[] {
    return dependantsOf(entry, this.entries.all).filter((other) => other.photo);
  }

  private async onSaved(entry: Entry, answer: object): Promise<void> {
    if (entry.record) {
      const saved = {
        ...entry.record,
        value: entry.record.value && { ...entry.record.value, ...answer, queued: false },
      };
      // Stored before the entry goes: if the app closes in between, the replay leads back here.
      const later = this.entries.all.filter((other) => other.after.includes(entry.id));
      await this.entries.save(later.map((other) => following(other, saved)));
      this.parts.cache.noteLanded(saved);
    }
    await this.entries.remove([entry]);
    if (entry.photo) this.parts.device.photos.remove(entry.photo);
    this.hasSavedAny = true;
    this.tell(entry.id, { status: 'saved' });
  }

  /** An open form still holds the input, so its refusal leaves nothing behind. */
  private async onRefused(entry: Entry, problem: Problem): Promise<void> {
    const isHeldByForm = this.waiting.get(entry.id)?.isRetry === false;
    if (isHeldByForm || entry.minor) await this.entries.remove([entry, ...this.photosOf(entry)]);
    else await this.entries.save([{ ...entry, refusal: problem }]);

    if (!entry.minor && !this.waiting.has(entry.id)) this.latestRefused.setState({ entry });
    this.tell(entry.id, { status: 'refused', problem });
  }

  private onRest(): void {
    for (const id of [...this.waiting.keys()]) this.tell(id, { status: 'queued' });
    if (this.hasSavedAny) void this.parts.cache.refreshWatched();
    this.hasSavedAny = false;
  }

  private tell(id: string, outcome: Outcome): void {
    this.waiting.get(id)?.tell(outcome);
    this.waiting.delete(id);
  }
}

function placeOf(entry: Entry | undefined): Partial<Entry> {
  return entry ? { id: entry.id, position: entry.position, after: entry.after } : {};
}
