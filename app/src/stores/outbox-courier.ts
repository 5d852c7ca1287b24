import type { Problem } from '@dutylane/domain/api/problem';
import type { Photos } from '../device/device';
import { type Failure, isPassing, localProblem, type Reply, type Send } from '../services/http';
import type { Cache } from './cache';
import type { OutboxEntries } from './outbox-entries';
import { type Entry, readyToSend } from './outbox-entry';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 60_000;
/** After this many of our own 500s, the fault lies with the entry and others may pass it. */
const SERVER_ERRORS_TO_PASS = 3;

export interface CourierParts {
  entries: OutboxEntries;
  send: Send;
  photos: Pick<Photos, 'formPart'>;
  cache: Pick<Cache, 'identity' | 'refreshIdentity'>;
  onSaved: (entry: Entry, answer: object) => Promise<void>;
  onRefused: (entry: Entry, problem: Problem) => Promise<void>;
  /** Nothing more can be sent for now. */
  onRest: () => void;
}

/** What a round does after an entry: go on, go on and leave that entry for the next round, or end. */
type NextStep = 'continue' | 'pass' | 'rest';

function refusedHere(code: string, message: string): Failure {
  return { ok: false, status: 422, problem: localProblem(code, message) };
}

/** Sends the queued entries one at a time, in order, and comes back later for what is left. */
export class Courier {
  private round: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private nextWaitMs = FIRST_WAIT_MS;
  private stopped = false;
  /** Whether entries may be left from an earlier round, or from before a restart. */
  private hasBacklog = true;
  private readonly serverErrors = new Map<string, number>();
  /** The ids of the entries that this round has left for the next one. */
  private readonly passed = new Set<string>();
  /** Calls off the photo that is being sent, if one is. */
  private upload: AbortController | undefined;

  constructor(private readonly parts: CourierParts) {}

  /** Starts a round, or joins the one under way. */
  deliver(): Promise<void> {
    clearTimeout(this.timer);
    this.interruptUploadIfInTheWay();
    this.round ??= this.sendAll().then(() => this.rest());
    return this.round;
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  isStuck(entry: Entry): boolean {
    return (this.serverErrors.get(entry.idempotencyKey) ?? 0) >= SERVER_ERRORS_TO_PASS;
  }

  private async sendAll(): Promise<void> {
    if (!this.nextReady() || !(await this.isSureOfCompany())) return;
    for (let entry = this.nextReady(); entry; entry = this.nextReady()) {
      // If storage fails, the entry is still there, and replaying it is safe.
      const step = await this.attempt(entry).catch((): NextStep => 'pass');
      if (step === 'rest') return;
      if (step === 'pass') this.passed.add(entry.id);
    }
  }

  /** While entries waited, their author may have moved to another company on another phone. */
  private async isSureOfCompany(): Promise<boolean> {
    const { cache } = this.parts;
    return this.hasBacklog || !cache.identity ? await cache.refreshIdentity() : true;
  }

  private async attempt(entry: Entry): Promise<NextStep> {
    const upload = entry.photo ? new AbortController() : undefined;
    this.upload = upload;
    const reply = await this.sendOne(entry, upload?.signal);
    this.upload = undefined;
    if (this.stopped) return 'rest';

    if (reply.ok) {
      await this.parts.onSaved(entry, reply.data);
      this.nextWaitMs = FIRST_WAIT_MS;
      return 'continue';
    }
    if (upload?.signal.aborted) return 'continue';
    if (reply.status === 500) {
      const { idempotencyKey } = entry;
      this.serverErrors.set(idempotencyKey, (this.serverErrors.get(idempotencyKey) ?? 0) + 1);
      return this.isStuck(entry) ? 'pass' : 'rest';
    }
    if (isPassing(reply) || reply.status === 401) return 'rest';
    await this.parts.onRefused(entry, reply.problem);
    return 'continue';
  }

  /** Photos go last, so that a signal too weak for an upload never holds up a sick call. */
  private nextReady(): Entry | undefined {
    if (this.stopped) return undefined;
    const ready = readyToSend(this.parts.entries.all).filter(({ id }) => !this.passed.has(id));
    return ready.find((entry) => !entry.photo) ?? ready[0];
  }

  /** The photo stays queued, and the round comes back to it. */
  private interruptUploadIfInTheWay(): void {
    if (!this.upload) return;
    const next = this.nextReady();
    if (next && !next.photo) this.upload.abort();
  }

  private async sendOne(
    { method, path, body, photo, idempotencyKey, companyId }: Entry,
    signal: AbortSignal | undefined,
  ): Promise<Reply<object>> {
    const { send, photos, cache } = this.parts;
    if (companyId !== cache.identity?.company?.id) {
      return refusedHere(
        'other_company',
        'This was entered for a company that you have since left.',
      );
    }
    if (!photo) return send({ method, path, body, idempotencyKey });

    const part = await photos.formPart(photo);
    if (!part) return refusedHere('photo_gone', 'The photo is no longer on this phone.');
    const form = new FormData();
    form.append('photo', part);
    return send({
      method,
      path,
      body: form,
      contentType: 'multipart/form-data',
      idempotencyKey,
      slow: true,
      signal,
    });
  }

  private rest(): void {
    this.round = undefined;
    this.passed.clear();
    this.parts.onRest();
    this.hasBacklog = this.nextReady() !== undefined;
    if (!this.hasBacklog) return;
    this.timer = setTimeout(() => void this.deliver(), this.nextWaitMs);
    this.nextWaitMs = Math.min(this.nextWaitMs * 2, LONGEST_WAIT_MS);
  }
}
