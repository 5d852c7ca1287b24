import type { CalendarFeed, NewCalendarFeed } from '@dutylane/domain/spreadsheets/calendar-feed';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { Database } from '../database/database';
import { found } from '../database/rows';
import { calendarFeeds } from '../database/tables/calendar-feeds';
import { companies } from '../database/tables/companies';
import { members } from '../database/tables/team';
import type { Caller } from '../http/access';
import { digestOf, newToken } from '../sign-in/secrets';
import { shiftCalendar } from './shift-calendar';

@Injectable()
export class CalendarFeedService {
  constructor(
    private readonly db: Database,
    private readonly data: CompanyData,
  ) {}

  async find({ account }: Caller): Promise<CalendarFeed> {
    const [feed] = await this.db
      .select()
      .from(calendarFeeds)
      .where(eq(calendarFeeds.accountId, account.id));
    return { createdAt: feed?.createdAt ?? null };
  }

  /** Replaces any earlier link. The idempotency key is ignored, since it would store the token. */
  create(caller: Caller): Promise<NewCalendarFeed> {
    return this.data.write({ ...caller, idempotency: null }, async ({ db, member, now }) => {
      const token = newToken();
      const createdAt = now.toISOString();
      await db.delete(calendarFeeds).where(eq(calendarFeeds.memberUid, member.uid));
      await db.insert(calendarFeeds).values({
        accountId: caller.account.id,
        companyId: member.companyId,
        memberUid: member.uid,
        tokenHash: digestOf(token),
        createdAt,
      });
      return { createdAt, path: `/calendar-feed/${token}/shifts.ics` };
    });
  }

  revoke(caller: Caller): Promise<CalendarFeed> {
    return this.data.write(caller, async ({ db, member }) => {
      await db.delete(calendarFeeds).where(eq(calendarFeeds.memberUid, member.uid));
      return { createdAt: null };
    });
  }

  async read(token: string): Promise<string> {
    const owners = await this.db
      .select({ member: members, company: companies })
      .from(calendarFeeds)
      .innerJoin(members, eq(members.accountId, calendarFeeds.accountId))
      .innerJoin(companies, eq(companies.id, members.companyId))
      .where(and(eq(calendarFeeds.tokenHash, digestOf(token)), eq(members.active, true)));
    return shiftCalendar(this.data.view(found(owners, 'calendar')));
  }
}
