import { APP_ID } from '@dutylane/domain/accounts/account';
import type { AlertTarget } from '@dutylane/domain/alerts/alert';
import { validate } from '@dutylane/domain/api/validate';
import { and, eq, isNotNull } from 'drizzle-orm';
import * as yup from 'yup';
import { type Database, inTransaction } from '../database/database';
import { sessions } from '../database/tables/accounts';
import { members } from '../database/tables/team';
import type { PushGateway, SessionToken } from './push-gateway';

/** expo-notifications reads a notification's data from under `body`. Android's data holds only text. */
function platformFields(platform: string | null, target: AlertTarget): object {
  return platform === 'ios'
    ? { platform: 1, topic: APP_ID, data: { body: { target } } }
    : { platform: 2, data: { body: JSON.stringify({ target }) } };
}

const relayAnswerSchema = yup.object({
  counts: yup.number().required(),
  logs: yup.array(yup.object({ type: yup.string() })).nullable(),
});

/** Its code is what the log shows. */
class PushFailure extends Error {
  constructor(readonly code: string) {
    super(`The push relay did not deliver: ${code}`);
  }
}

/** Posts to a gorush relay that the operator runs. With no relay it keeps tokens and sends nothing. */
export class RelayPushGateway implements PushGateway {
  constructor(
    private readonly db: Database,
    private readonly relayUrl: string | null,
    private readonly timeoutMs = 10_000,
  ) {}

  get delivers(): boolean {
    return this.relayUrl !== null;
  }

  async register({ sessionId, token, platform }: SessionToken): Promise<void> {
    await inTransaction(this.db, async (tx) => {
      // Phones are shared, so the token leaves whoever was signed in on this one before.
      await tx
        .update(sessions)
        .set({ pushToken: null, pushPlatform: null })
        .where(eq(sessions.pushToken, token));
      await tx
        .update(sessions)
        .set({ pushToken: token, pushPlatform: platform })
        .where(eq(sessions.id, sessionId));
    });
  }

  async send(uid: string, title: string, body: string, target: AlertTarget): Promise<void> {
    if (!this.relayUrl) return;
    const phones = await this.db
      .select({ id: sessions.id, token: sessions.pushToken, platform: sessions.pushPlatform })
      .from(sessions)
      .innerJoin(members, eq(members.accountId, sessions.accountId))
      .where(and(eq(members.uid, uid), isNotNull(sessions.pushToken)));
    if (phones.length === 0) return;

    const notifications = phones.map((phone) => ({
      notif_id: phone.id,
      tokens: [phone.token],
      title,
      message: body,
      // Without a sound an iPhone stays silent, and the relay gives Android no priority.
      sound: 'default',
      priority: 'high',
      ...platformFields(phone.platform, target),
    }));
    await this.post(`${this.relayUrl.replace(/(\/api\/push)?\/?$/, '')}/api/push`, notifications);
  }

  private async post(url: string, notifications: object[]): Promise<void> {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(this.timeoutMs),
    }).catch((error: Error) => {
      throw error.name === 'TimeoutError' ? new PushFailure('timeout') : error;
    });
    if (!response.ok) throw new PushFailure(`status_${response.status}`);

    const answer = validate(relayAnswerSchema, await response.json().catch(() => null));
    if (!answer.valid) throw new PushFailure('unreadable_answer');

    // The relay answers 200 even when sends fail.
    const { counts, logs } = answer.value;
    if (logs?.some((entry) => entry.type === 'failed-push')) throw new PushFailure('token_failed');
    if (counts < notifications.length) throw new PushFailure('short_count');
  }
}
