import type { Problem } from '@dutylane/domain/api/problem';
import type { Photos } from '../device/device';
import { type Failure, isPassing, localProblem, type Reply, type Send } from '../services/http';
import type { OutboxEntries } from './outbox-entries';
import type { Entry } from './outbox-entry';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 60_000;
/** After this many of our own 500s, the fault lies with the entry and others may pass it. */
const SERVER_ERRORS_TO_PASS = 3;

export interface CourierParts {
  entries: OutboxEntries;
  send: Send;
  photos: Pick<Photos, 'formPart'>;
  companyId: () => string | undefined;
  onSaved: (entry: Entry, answer: object) => Promise<void>;
  onRefused: (entry: Entry, problem: Problem) => Promise<void>;
  /** Nothing more can be sent for now. */
  onRest: () => void;
}

function refusedHere(code: string, message: string): Failure {
  return { ok: false, status: 422, problem: localProblem(code, message) };
}

/** Sends the queued entries one at a time, in order, and comes back later for what is left. */
export class Courier {
  private round: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private nextWaitMs = FIRST_WAIT_MS;
  private stopped = false;
  private readonly serverErrors = new Map<string, number>();

  constructor(private readonly parts: CourierParts) {}

  /** Starts a round, or joins the one under way. */
  deliver(): Promise<void> {
    clearTimeout(this.timer);
    this.round ??= this.sendAll()
      // Storage failed. The entry is still there, and replaying it is safe.
      .catch(() => undefined)
      .then(() => this.rest());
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
    const passed = new Set<string>();
    for (let entry = this.nextReady(passed); entry; entry = this.nextReady(passed)) {
      const reply = await this.sendOne(entry);
      if (this.stopped) return;

      if (reply.ok) {
        this.nextWaitMs = FIRST_WAIT_MS;
        await this.parts.onSaved(entry, reply.data);
      } else if (reply.status === 500) {
        this.serverErrors.set(
          entry.idempotencyKey,
          (this.serverErrors.get(entry.idempotencyKey) ?? 0) + 1,
        );
        if (!this.isStuck(entry)) return;
        passed.add(entry.id);
      } else if (isPassing(reply) || reply.status === 401) {
        return;
      } else {
        await this.parts.onRefused(entry, reply.problem);
      }
    }
  }

  private nextReady(passed = new Set<string>()): Entry | undefined {
    const { entries } = this.parts;
    if (this.stopped) return undefined;
    return entries.queued.find(
      (entry) => !passed.has(entry.id) && !entry.after.some((id) => entries.find(id)),
    );
  }

  private async sendOne({
    method,
    path,
    body,
    photo,
    idempotencyKey,
    companyId,
  }: Entry): Promise<Reply<object>> {
    const { send, photos } = this.parts;
    if (companyId !== this.parts.companyId()) {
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
    });
  }

  private rest(): void {
    this.round = undefined;
    this.parts.onRest();
    if (!this.nextReady()) return;
    this.timer = setTimeout(() => void this.deliver(), this.nextWaitMs);
    this.nextWaitMs = Math.min(this.nextWaitMs * 2, LONGEST_WAIT_MS);
  }
}
