import {
  isGrounding,
  type Issue,
  ISSUE_STATUS_NAMES,
  issueLabel,
  type IssueNote,
  type IssueQuery,
  type NewIssue,
  type RepairClosing,
  type StatusMove,
} from '@dutylane/domain/fleet/issue';
import { type Change, changesOf, type Origin } from './change';
import { withQuery } from './http';
import { type ListRead, listRead, type Read, recordRead, type Shown } from './read';

const changes = changesOf<Issue>('issue', '/issues');

export function issues({ vehicleId, reportedBy, resolved }: IssueQuery): ListRead<Issue> {
  return listRead<Issue>(withQuery('/issues', { vehicleId, reportedBy, resolved }), {
    subject: 'issue',
    belongs: (each) =>
      (!vehicleId || each.vehicleId === vehicleId) &&
      (!reportedBy || each.reportedBy === reportedBy) &&
      (resolved === undefined || resolved === (each.status === 'resolved')),
  });
}

export function issue(id: string): Read<Shown<Issue>> {
  return recordRead('issue', '/issues', id);
}

function noteFrom({ member, now }: Origin, note = ''): IssueNote {
  return { at: now.toISOString(), by: member.uid, note };
}

export function report(input: NewIssue, origin: Origin): Change {
  const reported: Issue = {
    ...input,
    id: origin.id,
    companyId: origin.company.id,
    reportedBy: origin.member.uid,
    photoPaths: [],
    status: 'open',
    history: [{ status: 'open', ...noteFrom(origin) }],
    notes: [],
    createdAt: origin.now.toISOString(),
  };
  const change = changes.add(`Vehicle report: ${issueLabel(input)}`, reported, {
    ...input,
    id: origin.id,
  });
  return { ...change, urgent: isGrounding(reported) };
}

export function photosPath(issueId: string): string {
  return `/issues/${issueId}/photos`;
}

export function addPhoto(issueId: string, photo: string): Change {
  return { label: 'Photo for a vehicle report', method: 'POST', path: photosPath(issueId), photo };
}

function moved(before: Issue, { status, note }: StatusMove, origin: Origin): Issue {
  return { ...before, status, history: [...before.history, { status, ...noteFrom(origin, note) }] };
}

export function move(before: Issue, body: StatusMove, origin: Origin): Change {
  return changes.act(
    `${issueLabel(before)}: ${ISSUE_STATUS_NAMES[body.status]}`,
    moved(before, body, origin),
    'status',
    body,
  );
}

export function addNote(before: Issue, note: string, origin: Origin): Change {
  const after = { ...before, notes: [...before.notes, noteFrom(origin, note)] };
  return changes.act(`Note on ${issueLabel(before)}`, after, 'notes', { note });
}

export function closeRepair(before: Issue, closing: RepairClosing, origin: Origin): Change {
  const after = moved(before, { status: 'resolved', note: closing.note }, origin);
  return changes.act(`Resolving ${issueLabel(before)}`, after, 'close', closing);
}
