import { MINUTE_MS } from '@dutylane/domain/calendar/dates';
import { countOf } from '@dutylane/domain/text/count-of';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { only } from '../database/rows';
import { attempts } from '../database/tables/accounts';
import { Refusal } from '../http/refusal';
import { digestOf, expiryAfter } from './secrets';

const WINDOW_MS = 15 * MINUTE_MS;

/** Guesses are counted per account. Sign-ups are counted per address, which a whole depot shares. */
const LIMITS = { password: 10, invite: 10, reset: 10, signUp: 1000 };
type Kind = keyof typeof LIMITS;

function keyOf(kind: Kind, subject: string): string {
  return `${kind}:${digestOf(subject)}`;
}

@Injectable()
export class Throttle {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** A guess is counted first, so parallel ones cannot outrun the limit. A right one is given back. */
  async guess<Result>(
    kind: Kind,
    subject: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    await this.count(kind, subject);
    const result = await attempt();
    await this.db
      .update(attempts)
      .set({ count: sql`${attempts.count} - 1` })
      .where(eq(attempts.key, keyOf(kind, subject)));
    return result;
  }

  async count(kind: Kind, subject: string): Promise<void> {
    const now = this.clock.now();
    const isOver = sql`${attempts.expiresAt} <= ${now}`;
    const { count, expiresAt } = only(
      await this.db
        .insert(attempts)
        .values({ key: keyOf(kind, subject), count: 1, expiresAt: expiryAfter(now, WINDOW_MS) })
        .onConflictDoUpdate({
          target: attempts.key,
          set: {
            count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
            expiresAt: sql`case when ${isOver} then excluded.expires_at else ${attempts.expiresAt} end`,
          },
        })
        .returning(),
    );
    if (count > LIMITS[kind]) {
      const wait = countOf(
        Math.ceil((Date.parse(expiresAt) - now.getTime()) / MINUTE_MS),
        'minute',
      );
      throw new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${wait}.`);
    }
  }

  async forget(kind: Kind, subject: string): Promise<void> {
    await this.db.delete(attempts).where(eq(attempts.key, keyOf(kind, subject)));
  }
}
