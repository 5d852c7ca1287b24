import { Injectable } from '@nestjs/common';
import { inBatches } from '../database/rows';
import { Log, loggable } from '../log';
import type { Push } from './new-alert';
import { PushGateway } from './push-gateway';

const SENDS_AT_ONCE = 4;

/** Sends pushes without holding up the write that caused them. The alerts are saved either way. */
@Injectable()
export class Pusher {
  private readonly underway = new Set<Promise<void>>();
  private stopping = false;

  constructor(
    private readonly gateway: PushGateway,
    private readonly log: Log,
  ) {}

  sendInBackground(pushes: Push[]): void {
    const sending = this.sendAll(pushes).finally(() => this.underway.delete(sending));
    this.underway.add(sending);
  }

  /** For a server that is stopping. */
  async untilAllSent(): Promise<void> {
    this.stopping = true;
    await Promise.all(this.underway);
  }

  private async sendAll(pushes: Push[]): Promise<void> {
    for (const batch of inBatches(pushes, SENDS_AT_ONCE)) {
      const wereSent = await Promise.all(batch.map((push) => this.trySend(push)));
      // With the relay down, hundreds of timeouts in a row would hold up a restart for minutes.
      if (this.stopping && !wereSent.includes(true)) return;
    }
  }

  private async trySend({ uid, title, body, target }: Push): Promise<boolean> {
    try {
      await this.gateway.send(uid, title, body, target);
      return true;
    } catch (error) {
      this.log.error(loggable(error), 'push failed');
      return false;
    }
  }
}
