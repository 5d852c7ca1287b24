import { type Issue, issueLabel } from '@dutylane/domain/fleet/issue';
import { unitLabel, type Vehicle } from '@dutylane/domain/fleet/vehicle';
import type { ReactElement } from 'react';
import { useStack } from '../../navigation/routes';
import type { Shown } from '../../services/read';
import { RecordCard } from '../shared/RecordCard';
import { QUEUED } from '../shared/StatusChip';
import { issueStatus, issueTile } from './looks';

/** The vehicle is given where a list holds the issues of several. */
export function IssueCard({
  issue,
  vehicle,
}: {
  issue: Shown<Issue>;
  vehicle?: Vehicle;
}): ReactElement {
  const navigation = useStack();
  return (
    <RecordCard
      {...issueTile(issue)}
      title={vehicle ? `${unitLabel(vehicle)} · ${issueLabel(issue)}` : issueLabel(issue)}
      detail={issue.description}
      statuses={[issue.queued ? QUEUED : issueStatus(issue.status)]}
      onPress={() => navigation.push('Issue', { id: issue.id })}
    />
  );
}
