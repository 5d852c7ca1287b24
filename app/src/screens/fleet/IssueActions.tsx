import {
  isGrounding,
  type Issue,
  ISSUE_STATUS_NAMES,
  type IssueStatus,
  statusesAfter,
} from '@dutylane/domain/fleet/issue';
import type { ListedVehicle } from '@dutylane/domain/fleet/vehicle';
import type { ReactElement } from 'react';
import { ActionTiles } from '../../components/shared/ActionTiles';
import { useOpenIssues } from '../../hooks/fleet/useOpenIssues';
import { useChange, useOrigin } from '../../hooks/shared/useChange';
import { useStack } from '../../navigation/routes';
import * as issuesApi from '../../services/issues';
import * as vehiclesApi from '../../services/vehicles';

export function IssueActions({
  issue,
  vehicle,
}: {
  issue: Issue;
  vehicle: ListedVehicle | undefined;
}): ReactElement {
  const navigation = useStack();
  const makeChange = useChange();
  const newOrigin = useOrigin();
  const { id: issueId, vehicleId } = issue;
  const ahead = statusesAfter(issue.status);
  const isSafeAgain = useOpenIssues(vehicleId).data?.some(isGrounding) === false;

  function moveTo(status: IssueStatus): void {
    const name = ISSUE_STATUS_NAMES[status].toLowerCase();
    makeChange(issuesApi.move(issue, { status }, newOrigin()), {
      confirm: {
        title: `Mark it ${name}?`,
        message: 'An issue never moves back.',
        action: 'Mark it',
      },
      savedMessage: `Marked ${name}.`,
    });
  }

  return (
    <ActionTiles
      tiles={[
        ahead.includes('acknowledged') && {
          label: 'Acknowledge',
          icon: 'eye',
          onPress: () => moveTo('acknowledged'),
        },
        ahead.includes('in_repair') && {
          label: 'Start repair',
          icon: 'construct',
          onPress: () => moveTo('in_repair'),
        },
        ahead.includes('resolved') && {
          label: 'Resolve',
          icon: 'checkmark-circle',
          onPress: () => navigation.navigate('CloseRepair', { issueId }),
        },
        vehicle?.status === 'out_of_service' &&
          isSafeAgain && {
            label: 'Return to service',
            icon: 'bus',
            onPress: () =>
              makeChange(vehiclesApi.returnToService(vehicle), {
                savedMessage: 'Back in service.',
              }),
          },
        {
          label: 'Add note',
          icon: 'chatbubble',
          onPress: () => navigation.navigate('IssueNote', { issueId }),
        },
        {
          label: 'Add expense',
          icon: 'cash',
          onPress: () => navigation.navigate('ExpenseEditor', { vehicleId, issueId }),
        },
      ]}
    />
  );
}
