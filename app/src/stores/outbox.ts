import type { Problem } from '@dutylane/domain/api/problem';
import { Turns } from '@dutylane/domain/async/turns';
import { createStore } from 'zustand/vanilla';
import type { Device, Photos } from '../device/device';
import type { Change } from '../services/change';
import { localProblem, type Send } from '../services/http';
import type { Cache } from './cache';
import { Courier } from './outbox-courier';
import { OutboxEntries, StorageFullError } from './outbox-entries';
import {
  dependantsOf,
  dependsOn,
  editsBehind,
  type Entry,
  type FilledForm,
  following,
  isOneVersionBehind,
  isSameRequest,
  onTheirWay,
  UNREADABLE,
} from './outbox-entry';
import type { Shelf } from './storage';

export type Outcome = { status: 'saved' | 'queued' } | { status: 'refused'; problem: Problem };

export interface Submission {
  change: Change;
  /** Sent after the change, and stored in the same step, so that neither is kept without the other. */
  photos?: Change[];
  form?: FilledForm;
  /** Asked when a refusal comes. If the form has closed by then, the entry is kept for Retry. */
  hasFormClosed?: () => boolean;
  /** The id of the refused entry that this one corrects. It replaces that and the edits behind it. */
  replaces?: string;
}

export interface OutboxDevice extends Pick<Device, 'randomId'> {
  photos: Pick<Photos, 'formPart' | 'remove' | 'namesKeptFor'>;
}

interface OutboxParts {
  accountId: string;
  shelf: Shelf;
  send: Send;
  cache: Cache;
  device: OutboxDevice;
  isOnline: () => boolean;
}

interface Submitter {
  submission: Submission;
  tell: (outcome: Outcome) => void;
}

const ALREADY_RETRIED = localProblem('already_retried', 'This is already being sent again.');
const STORAGE_FULL = localProblem(
  'storage_full',
  'This phone has no room left to keep this. Free some space and try again.',
);
const NOT_STORED = localProblem('not_stored', 'This could not be kept on this phone. Try again.');

/** The one write path, online too. An entry is stored before it is sent, and until it is answered. */
export class Outbox {
  readonly entries: OutboxEntries;
  readonly courier: Courier;
  /** The latest entry that was refused with nobody waiting to hear of it. */
  readonly latestRefused = createStore<{ entry?: Entry }>(() => ({}));
  /** The submitters who still wait for an answer, by entry id. */
  private readonly waiting = new Map<string, Submitter>();
  private readonly turns = new Turns();
  private hasSavedAny = false;

  constructor(private readonly parts: OutboxParts) {
    this.entries = new OutboxEntries(parts.shelf, () => parts.cache.freeStorage());
    this.courier = new Courier({
      entries: this.entries,
      send: parts.send,
      photos: parts.device.photos,
      cache: parts.cache,
      onSaved: (entry, answer) => this.inTurn(() => this.onSaved(entry, answer)),
      onRefused: (entry, problem) => this.inTurn(() => this.onRefused(entry, problem)),
      onRest: () => this.onRest(),
    });
  }

  /** Never rejects. If storage cannot be read now, `resume` and `submit` try again. */
  async open(): Promise<void> {
    await this.entries
      .load()
      .then(() => this.removeUnsubmittedPhotos())
      .catch(() => undefined);
  }

  async resume(): Promise<void> {
    await this.inTurn(() => this.entries.load()).catch(() => undefined);
    await this.courier.deliver();
  }

  /** Resolves with the server's answer, or as queued when there is none to be had now. */
  async submit(submission: Submission): Promise<Outcome> {
    const stored = await this.inTurn(() => this.store(submission)).catch((error: unknown) =>
      error instanceof StorageFullError ? STORAGE_FULL : NOT_STORED,
    );
    if ('code' in stored) return { status: 'refused', problem: stored };

    return new Promise((tell) => {
      if (this.parts.isOnline()) this.waiting.set(stored.id, { submission, tell });
      else tell({ status: 'queued' });
      void this.courier.deliver();
    });
  }

  /** Throws away the entries, with all that is pointless without them. */
  async discard(entries: Entry[]): Promise<void> {
    await this.inTurn(async () => {
      const doomed = entries.flatMap((entry) => [entry, ...dependantsOf(entry, this.entries.all)]);
      await this.entries.remove(doomed);
      for (const { photo } of doomed) if (photo) this.parts.device.photos.remove(photo);
    });
    void this.courier.deliver();
  }

  private removeUnsubmittedPhotos(): void {
    const { all } = this.entries;
    if (all.some((entry) => entry.refusal === UNREADABLE)) return;
    const { photos } = this.parts.device;
    for (const name of photos.namesKeptFor(this.parts.accountId))
      if (!all.some((entry) => entry.photo === name)) photos.remove(name);
  }

  private async store({
    change,
    photos = [],
    form,
    replaces,
  }: Submission): Promise<Entry | Problem> {
    await this.entries.load();
    const replaced = this.entries.find(replaces);
    if (replaced && !replaced.refusal) return ALREADY_RETRIED;
    if (replaced?.refusal === UNREADABLE) return UNREADABLE;

    const entry = { ...this.newEntry(change, replaced), form };
    const photosBefore = replaced ? this.photosOf(replaced) : [];
    const addedPhotos = photosMissingFrom(photosBefore, photos).map((photo, index) => ({
      ...this.newEntry(photo),
      position: this.entries.nextPosition() + 1 + index,
      after: [entry.id],
    }));
    await this.entries.remove(photosMissingFrom(photos, photosBefore));
    await this.entries.save([entry, ...addedPhotos]);
    if (replaced) await this.entries.remove(editsBehind(replaced, this.entries.all));
    return entry;
  }

  /** One change to the entries at a time, so that each finds what the one before it left. */
  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns.take(this.parts.accountId, work);
  }

  private newEntry(change: Change, replaced?: Entry): Entry {
    const { cache, device } = this.parts;
    const current = this.followingLanded(change);
    const position = replaced?.position ?? this.entries.nextPosition();
    // A replay can be refused though the first try was saved. The same key keeps that from doubling.
    const isRepeat = replaced && isSameRequest(current, replaced);
    return {
      ...current,
      format: 1,
      id: replaced?.id ?? device.randomId(),
      position,
      idempotencyKey: isRepeat ? replaced.idempotencyKey : device.randomId(),
      companyId: cache.identity?.company?.id,
      after: onTheirWay(this.entries.all)
        // A correction keeps its place, and may name a record that was made after it.
        .filter((other) => other.position < position || other.record?.isNew)
        .filter((other) => dependsOn(change, other))
        .map(({ id }) => id),
      refusal: undefined,
    };
  }

  /** This phone's earlier changes may have been saved while the form was open. */
  private followingLanded(change: Change): Change {
    let current = change;
    for (const saved of this.parts.cache.store.getState().landed)
      if (isOneVersionBehind(current, saved)) current = following(current, saved);
    return current;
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
      const outdated = this.entries.all.filter(
        (other) => other.after.includes(entry.id) && isOneVersionBehind(other, saved),
      );
      // Stored before the entry goes: if the app closes in between, the replay leads back here.
      await this.entries.save(outdated.map((edit) => following(edit, saved)));
      this.parts.cache.noteLanded(saved);
    }
    await this.entries.remove([entry]);
    if (entry.photo) this.parts.device.photos.remove(entry.photo);
    this.hasSavedAny = true;
    this.tell(entry.id, { status: 'saved' });
  }

  /** An open form still holds the input, so its refusal leaves nothing behind. */
  private async onRefused(entry: Entry, problem: Problem): Promise<void> {
    const wasDiscarded = !this.entries.find(entry.id);
    const submission = this.waiting.get(entry.id)?.submission;
    const isHeard = submission !== undefined && !submission.hasFormClosed?.();

    if (wasDiscarded || entry.minor || (isHeard && !submission.replaces)) {
      await this.entries.remove([entry, ...this.photosOf(entry)]);
    } else {
      await this.entries.save([{ ...entry, refusal: problem }]);
      if (!isHeard) this.latestRefused.setState({ entry });
    }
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

function photosMissingFrom<Photo extends Change>(others: Change[], photos: Photo[]): Photo[] {
  return photos.filter(({ photo }) => !others.some((other) => other.photo === photo));
}
