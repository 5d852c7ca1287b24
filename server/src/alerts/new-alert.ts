import type { AlertTarget } from '@dutylane/domain/alerts/alert';
import { type Permission, rolesWith } from '@dutylane/domain/team/permissions';
import { eq, inArray } from 'drizzle-orm';
import { inBatches } from '../database/rows';
import { inCompany, isAnyOf, type Scope } from '../database/scope';
import { alerts } from '../database/tables/alerts';
import { members } from '../database/tables/team';

export interface NewAlert {
  to: string[];
  /** The title and the body are pushed, so they can show on a locked phone. */
  title: string;
  body: string;
  /** Follows the body in the app only. A leave type, a note or a reason goes here. */
  privateDetail?: string;
  target: AlertTarget;
}

export interface Push {
  uid: string;
  title: string;
  body: string;
  target: AlertTarget;
}

export async function membersWith(scope: Scope, permission: Permission): Promise<string[]> {
  const rows = await scope.db
    .select({ uid: members.uid })
    .from(members)
    .where(inCompany(scope, members, inArray(members.role, rolesWith(permission))));
  return rows.map((row) => row.uid);
}

/** Saves the alerts of active members, and gives the pushes to send once the transaction commits. */
export async function saveAlerts(scope: Scope, newAlerts: NewAlert[]): Promise<Push[]> {
  const addressed = newAlerts.flatMap((alert) => alert.to.map((uid) => ({ ...alert, uid })));
  if (addressed.length === 0) return [];

  const uids = addressed.map((alert) => alert.uid);
  const active = await scope.db
    .select({ uid: members.uid, pushEnabled: members.pushEnabled })
    .from(members)
    .where(inCompany(scope, members, isAnyOf(members.uid, uids), eq(members.active, true)));
  const wantsPush = new Map(active.map((member) => [member.uid, member.pushEnabled]));
  const delivered = addressed.filter((alert) => wantsPush.has(alert.uid));

  const rows = delivered.map(({ uid, title, body, privateDetail, target }) => ({
    companyId: scope.company.id,
    memberUid: uid,
    title,
    body: privateDetail ? `${body} ${privateDetail}` : body,
    target,
    createdAt: scope.now.toISOString(),
  }));
  for (const batch of inBatches(rows)) await scope.db.insert(alerts).values(batch);

  return delivered
    .filter((alert) => wantsPush.get(alert.uid))
    .map(({ uid, title, body, target }) => ({ uid, title, body, target }));
}
