import { isGrounding, type Issue } from '@dutylane/domain/fleet/issue';
import { can } from '@dutylane/domain/team/permissions';
import { eq, ne, or, type SQL } from 'drizzle-orm';
import { found } from '../database/rows';
import { inCompany, type View } from '../database/scope';
import { issues } from '../database/tables/issues';

export const isUnresolved = ne(issues.status, 'resolved');

/** A driver sees every open issue, and their own reports for good. */
export function isVisibleTo({ member }: View): SQL | undefined {
  return can(member, 'fleet.manage')
    ? undefined
    : or(isUnresolved, eq(issues.reportedBy, member.uid));
}

/** Managers' notes can hold quotes and costs, which drivers don't see. */
export function asSeenBy({ member }: View, issue: Issue): Issue {
  if (can(member, 'fleet.manage')) return issue;
  return { ...issue, notes: [], history: issue.history.map((move) => ({ ...move, note: '' })) };
}

function loadIssues(view: View, ...conditions: (SQL | undefined)[]): Promise<Issue[]> {
  return view.db
    .select()
    .from(issues)
    .where(inCompany(view, issues, isVisibleTo(view), ...conditions));
}

export async function loadIssue(view: View, id: string): Promise<Issue> {
  return found(await loadIssues(view, eq(issues.id, id)), 'issue');
}

/** The issues that are a reason to keep the vehicle off the road. */
export async function loadGroundingIssues(view: View, vehicleId: string): Promise<Issue[]> {
  const unresolved = await loadIssues(view, eq(issues.vehicleId, vehicleId), isUnresolved);
  return unresolved.filter(isGrounding);
}
