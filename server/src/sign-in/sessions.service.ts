import type { CodeExchange } from '@dutylane/domain/accounts/account';
import { DAY_MS, MINUTE_MS } from '@dutylane/domain/calendar/dates';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database, inTransaction, type Queries } from '../database/database';
import { accounts, sessions, signInCodes } from '../database/tables/accounts';
import { companies } from '../database/tables/companies';
import { members } from '../database/tables/team';
import type { SignedIn } from '../http/access';
import { Refusal } from '../http/refusal';
import { holdPassword, type ProvenAccount } from './credentials.service';
import { digestOf, expiryAfter, newToken } from './secrets';

const CODE_LIFE_MS = MINUTE_MS;
const UNUSED_SESSION_LIFE_MS = 30 * DAY_MS;
/** Spares most requests a write. */
const RENEW_AFTER_MS = 5 * MINUTE_MS;

/** The new session's token, or null. Any try uses the code up, even one with the wrong verifier. */
async function exchangeCode(
  tx: Queries,
  { code, codeVerifier }: CodeExchange,
  now: Date,
): Promise<string | null> {
  const [issued] = await tx
    .delete(signInCodes)
    .where(eq(signInCodes.codeHash, digestOf(code)))
    .returning();
  if (!issued || new Date(issued.expiresAt) <= now) return null;
  if (issued.codeChallenge !== digestOf(codeVerifier)) return null;

  const token = newToken();
  await tx.insert(sessions).values({
    tokenHash: digestOf(token),
    accountId: issued.accountId,
    expiresAt: expiryAfter(now, UNUSED_SESSION_LIFE_MS),
  });
  return token;
}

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
  async issueCode(account: ProvenAccount, codeChallenge: string): Promise<string> {
    const code = newToken();
    const expiresAt = expiryAfter(this.clock.now(), CODE_LIFE_MS);
    await inTransaction(this.db, async (tx) => {
      await holdPassword(tx, account);
      await tx
        .insert(signInCodes)
        .values({ codeHash: digestOf(code), accountId: account.id, codeChallenge, expiresAt });
    });
    return code;
  }

  async start(exchange: CodeExchange): Promise<{ token: string }> {
    const token = await inTransaction(this.db, (tx) =>
      exchangeCode(tx, exchange, this.clock.now()),
    );
    if (!token) throw new Refusal(401, 'invalid_code', 'That sign-in has expired. Sign in again.');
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
