import type { AlertTarget, DeviceToken } from '@dutylane/domain/alerts/alert';

/** A phone's push token, tied to the sign-in on that phone. */
export interface SessionToken extends DeviceToken {
  sessionId: string;
}

export abstract class PushGateway {
  /** Whether a send can reach a phone whose app is closed. */
  abstract readonly delivers: boolean;
  abstract register(token: SessionToken): Promise<void>;
  /** Sends to each of the member's phones, and rejects if any send fails. */
  abstract send(uid: string, title: string, body: string, target: AlertTarget): Promise<void>;
}
