import type { CodeExchange } from '@dutylane/domain/accounts/account';
import { DAY_MS, MINUTE_MS } from '@dutylane/domain/calendar/dates';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { accounts, sessions, signInCodes } from '../database/tables/accounts';
import { companies } from '../database/tables/companies';
import { members } from '../database/tables/team';
import type { SignedIn } from '../http/access';
import { Refusal } from '../http/refusal';
import { digestOf, expiryAfter, newToken } from './secrets';

const CODE_LIFE_MS = MINUTE_MS;
const UNUSED_SESSION_LIFE_MS = 30 * DAY_MS;
/** Spares most requests a write. */
const RENEW_AFTER_MS = 5 * MINUTE_MS;

@Injectable()
export class SessionsService {
  /** Runs before every request, so it is prepared once. */
  private readonly findSession;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {
    this.findSession = db
      .select({
        sessionId: sessions.id,
        expiresAt: sessions.expiresAt,
        account: { id: accounts.id, name: accounts.name, email: accounts.email },
        member: members,
        company: companies,
      })
      .from(sessions)
      .innerJoin(accounts, eq(accounts.id, sessions.accountId))
      .leftJoin(members, eq(members.accountId, accounts.id))
      .leftJoin(companies, eq(companies.id, members.companyId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('find_session');
  }

  /** The code that the sign-in page hands to the app. */
  async issueCode(accountId: string, codeChallenge: string): Promise<string> {
    const code = newToken();
    const expiresAt = expiryAfter(this.clock.now(), CODE_LIFE_MS);
    await this.db
      .insert(signInCodes)
      .values({ codeHash: digestOf(code), accountId, codeChallenge, expiresAt });
    return code;
  }

  /** Any try uses the code up, even one with the wrong verifier. */
  async start({ code, codeVerifier }: CodeExchange): Promise<{ token: string }> {
    const now = this.clock.now();
    const [issued] = await this.db
      .delete(signInCodes)
      .where(eq(signInCodes.codeHash, digestOf(code)))
      .returning();
    if (
      !issued ||
      new Date(issued.expiresAt) <= now ||
      issued.codeChallenge !== digestOf(codeVerifier)
    ) {
      throw new Refusal(401, 'invalid_code', 'That sign-in has expired. Sign in again.');
    }

    const token = newToken();
    await this.db.insert(sessions).values({
      tokenHash: digestOf(token),
      accountId: issued.accountId,
      expiresAt: expiryAfter(now, UNUSED_SESSION_LIFE_MS),
    });
    return { token };
  }

  /** Who holds this token, if it is still good. Using it keeps it alive. */
  async resume(token: string): Promise<Omit<SignedIn, 'idempotency'> | null> {
    const now = this.clock.now();
    const [row] = await this.findSession.execute({ tokenHash: digestOf(token) });
    if (!row) return null;

    const { expiresAt, ...session } = row;
    const lifeLeft = Date.parse(expiresAt) - now.getTime();
    if (lifeLeft <= 0) return null;
    if (lifeLeft < UNUSED_SESSION_LIFE_MS - RENEW_AFTER_MS) {
      await this.db
        .update(sessions)
        .set({ expiresAt: expiryAfter(now, UNUSED_SESSION_LIFE_MS) })
        .where(eq(sessions.id, session.sessionId));
    }
    return session;
  }

  async end(sessionId: string): Promise<void> {
    await this.db.delete(sessions).where(eq(sessions.id, sessionId));
  }
}
