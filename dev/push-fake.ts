import type { AlertTarget } from '@dutylane/domain/alerts/alert';
import type { Push } from '../server/src/alerts/new-alert';
import type { PushGateway, SessionToken } from '../server/src/alerts/push-gateway';

/** Stands in for the relay. It records in memory, and refuses every send while `failing` is set. */
export class PushFake implements PushGateway {
  readonly delivers = false;
  readonly tokens: SessionToken[] = [];
  readonly sent: Push[] = [];
  failing = false;

  register(token: SessionToken): Promise<void> {
    this.tokens.push(token);
    return Promise.resolve();
  }

  send(uid: string, title: string, body: string, target: AlertTarget): Promise<void> {
    if (this.failing) return Promise.reject(new Error('The push fake is set to fail.'));
    this.sent.push({ uid, title, body, target });
    return Promise.resolve();
  }
}
