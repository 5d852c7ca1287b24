import { DAY_MS } from '@dutylane/domain/calendar/dates';
import { lte } from 'drizzle-orm';
import type { Database } from '../database/database';
import { attempts, resetCodes, sessions, signInCodes } from '../database/tables/accounts';
import { invites } from '../database/tables/team';

/** The Team screen goes on showing an invite as used or expired for this long. */
const OLD_INVITE_MS = 30 * DAY_MS;

export async function clearExpired(db: Database, now: Date): Promise<void> {
  for (const table of [sessions, signInCodes, resetCodes, attempts]) {
    await db.delete(table).where(lte(table.expiresAt, now.toISOString()));
  }
  await db
    .delete(invites)
    .where(lte(invites.expiresAt, new Date(now.getTime() - OLD_INVITE_MS).toISOString()));
}
