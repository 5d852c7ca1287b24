import { Turns } from '@dutylane/domain/async/turns';
import { MINUTE_MS } from '@dutylane/domain/calendar/dates';
import { countOf } from '@dutylane/domain/text/count-of';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database, type Queries } from '../database/database';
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

export async function forgetAttempts(db: Queries, kind: Kind, subject: string): Promise<void> {
  await db.delete(attempts).where(eq(attempts.key, keyOf(kind, subject)));
}

@Injectable()
export class Throttle {
  /** Right guesses that arrive together would otherwise fill the count before any was given back. */
  private readonly turns = new Turns();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** A guess is counted first, so many servers cannot outrun the limit. A right one is given back. */
  guess<Result>(kind: Kind, subject: string, attempt: () => Promise<Result>): Promise<Result> {
    const key = keyOf(kind, subject);
    return this.turns.take(key, async () => {
      await this.count(kind, subject);
      const result = await attempt();
      await this.db
        .update(attempts)
        .set({ count: sql`${attempts.count} - 1` })
        .where(and(eq(attempts.key, key), gt(attempts.count, 0)));
      return result;
    });
  }

  /** Refuses an attempt beyond the limit, and leaves that one uncounted. */
  async count(kind: Kind, subject: string): Promise<void> {
    const key = keyOf(kind, subject);
    const now = this.clock.now();
    const hasLapsed = sql`${attempts.expiresAt} <= ${now}`;
    const counted = await this.db
      .insert(attempts)
      .values({ key, count: 1, expiresAt: expiryAfter(now, WINDOW_MS) })
      .onConflictDoUpdate({
        target: attempts.key,
        set: {
          count: sql`case when ${hasLapsed} then 1 else ${attempts.count} + 1 end`,
          expiresAt: sql`case when ${hasLapsed} then excluded.expires_at else ${attempts.expiresAt} end`,
        },
        setWhere: sql`${hasLapsed} or ${attempts.count} < ${LIMITS[kind]}`,
      })
      .returning();
    if (counted.length > 0) return;

    const wait = countOf(await this.minutesLeft(key, now), 'minute');
    throw new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${wait}.`);
  }

  private async minutesLeft(key: string, now: Date): Promise<number> {
    const [full] = await this.db.select().from(attempts).where(eq(attempts.key, key));
    return full ? Math.ceil((Date.parse(full.expiresAt) - now.getTime()) / MINUTE_MS) : 1;
  }
}
