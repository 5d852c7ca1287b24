import type { Alert, AlertPage, ReadAll } from '@dutylane/domain/alerts/alert';
import type { PageQuery } from '@dutylane/domain/api/queries';
import { Injectable } from '@nestjs/common';
import { eq, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { pageBy } from '../database/paging';
import { found } from '../database/rows';
import { inCompany, type View } from '../database/scope';
import { alerts } from '../database/tables/alerts';
import type { Caller } from '../http/access';

function ownAlerts(view: View, ...conditions: (SQL | undefined)[]): SQL | undefined {
  return inCompany(view, alerts, eq(alerts.memberUid, view.member.uid), ...conditions);
}

function countUnread(view: View): Promise<number> {
  return view.db.$count(alerts, ownAlerts(view, isNull(alerts.readAt)));
}

@Injectable()
export class AlertsService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller, { cursor }: PageQuery): Promise<AlertPage> {
    const view = this.data.view(caller);
    const pager = pageBy(alerts, 'number', 'desc', cursor);
    const rows = await view.db
      .select()
      .from(alerts)
      .where(ownAlerts(view, eq(alerts.dismissed, false), pager.afterCursor))
      .orderBy(...pager.order)
      .limit(pager.limit);
    return { ...pager.pageOf(rows), unreadCount: await countUnread(view) };
  }

  markRead(caller: Caller, id: string, { dismissed }: { dismissed?: true } = {}): Promise<Alert> {
    return this.data.write(caller, async (write) => {
      const rows = await write.db
        .update(alerts)
        .set({ dismissed, readAt: sql`coalesce(${alerts.readAt}, ${write.now})` })
        .where(ownAlerts(write, eq(alerts.id, id)))
        .returning();
      return found(rows, 'alert');
    });
  }

  markAllRead(caller: Caller, { through }: ReadAll): Promise<{ unreadCount: number }> {
    return this.data.write(caller, async (write) => {
      const wasSeen = through === undefined ? undefined : lte(alerts.number, through);
      await write.db
        .update(alerts)
        .set({ readAt: write.now.toISOString() })
        .where(ownAlerts(write, isNull(alerts.readAt), wasSeen));
      return { unreadCount: await countUnread(write) };
    });
  }
}
