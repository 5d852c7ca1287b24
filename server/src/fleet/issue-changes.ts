import {
  type Issue,
  ISSUE_CATEGORY_NAMES,
  ISSUE_STATUS_NAMES,
  type IssueNote,
  statusesAfter,
  type StatusMove,
} from '@dutylane/domain/fleet/issue';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import { eq } from 'drizzle-orm';
import { only } from '../database/rows';
import type { Write } from '../database/scope';
import { issues } from '../database/tables/issues';
import { invalidField } from '../http/refusal';
import { loadVehicle } from './vehicle-queries';

export function noteBy(write: Write, note = ''): IssueNote {
  return { at: write.now.toISOString(), by: write.member.uid, note };
}

export async function updateIssue(
  write: Write,
  issue: Issue,
  changes: Partial<Issue>,
): Promise<Issue> {
  return only(
    await write.db.update(issues).set(changes).where(eq(issues.id, issue.id)).returning(),
  );
}

export function addNote(write: Write, issue: Issue, note: string): Promise<Issue> {
  return updateIssue(write, issue, { notes: [...issue.notes, noteBy(write, note)] });
}

export async function moveIssue(
  write: Write,
  issue: Issue,
  { status, note }: StatusMove,
): Promise<Issue> {
  if (!statusesAfter(issue.status).includes(status)) {
    const current = ISSUE_STATUS_NAMES[issue.status].toLowerCase();
    throw invalidField(
      'status_not_forward',
      'status',
      `An issue only moves forward, and this one is already ${current}.`,
    );
  }
  if (status === 'resolved' && issue.reportedBy !== write.member.uid) {
    write.alert({
      to: [issue.reportedBy],
      title: 'Your report was resolved',
      body: `${unitLabel(await loadVehicle(write, issue.vehicleId))}: ${ISSUE_CATEGORY_NAMES[issue.category]}.`,
      target: { type: 'issue', id: issue.id },
    });
  }
  return updateIssue(write, issue, {
    status,
    history: [...issue.history, { status, ...noteBy(write, note) }],
  });
}
