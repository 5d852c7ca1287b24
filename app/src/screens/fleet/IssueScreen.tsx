import { type Issue, issueLabel } from '@dutylane/domain/fleet/issue';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import { can } from '@dutylane/domain/team/permissions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StrandedShifts } from '../../components/dispatch/StrandedShifts';
import { IssueTimeline } from '../../components/fleet/IssueTimeline';
import { issueStatus, issueTile } from '../../components/fleet/looks';
import { Thumbnail } from '../../components/fleet/Thumbnail';
import { VehicleCard } from '../../components/fleet/VehicleCard';
import { DetailScreen } from '../../components/frames/DetailScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Card } from '../../components/shared/Card';
import { Notice } from '../../components/shared/Notice';
import { SectionTitle } from '../../components/shared/SectionTitle';
import { QUEUED } from '../../components/shared/StatusChip';
import { Text } from '../../components/shared/Text';
import { useMembership } from '../../context/membership';
import { useIssuePhotos } from '../../hooks/fleet/useIssuePhotos';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useRead } from '../../hooks/shared/useRead';
import { useUnsent } from '../../hooks/shared/useUnsent';
import { type ScreenProps, useStack } from '../../navigation/routes';
import * as expensesApi from '../../services/expenses';
import * as issuesApi from '../../services/issues';
import { layout } from '../../theme';
import { IssueActions } from './IssueActions';

function Report({ issue }: { issue: Issue }): ReactElement {
  const navigation = useStack();
  const photos = useIssuePhotos(issue);
  return (
    <Card>
      <Text selectable>{issue.description}</Text>
      {photos.length > 0 && (
        <View style={layout.wrap}>
          {photos.map(({ source, isUnsent }, index) => (
            <Thumbnail
              key={source.uri}
              source={source}
              label={`Photo ${index + 1}${isUnsent ? ', not sent yet' : ''}`}
              badge={isUnsent ? 'cloud-upload' : undefined}
              onPress={() => navigation.navigate('Photo', { issueId: issue.id, index })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

export function IssueScreen({ route, navigation }: ScreenProps<'Issue'>): ReactElement {
  const issueId = route.params.id;
  const isManager = can(useMembership().member, 'fleet.manage');
  const { data: issue, failure } = useRead(issuesApi.issue(issueId));
  const expenses = useRead(isManager ? expensesApi.expenses({ issueId }) : null).data?.items ?? [];
  const vehicle = useVehicles().find(issue?.vehicleId);
  const isUnheard = useUnsent().some((entry) => entry.urgent && entry.record?.id === issueId);
  if (!issue) return <NoDataScreen title="Issue" failure={failure} />;

  return (
    <DetailScreen
      {...issueTile(issue)}
      title={issueLabel(issue)}
      subtitle={vehicle ? unitLabel(vehicle) : ''}
      statuses={[issueStatus(issue.status), issue.queued && QUEUED]}
    >
      {isUnheard && (
        <Notice tone="bad" icon="call" text="Nobody has been told yet, so phone it in." />
      )}
      {isManager && <IssueActions issue={issue} vehicle={vehicle} />}
      <Report issue={issue} />
      {isManager && <StrandedShifts vehicleId={issue.vehicleId} />}
      <SectionTitle title="Timeline" />
      <IssueTimeline issue={issue} expenses={expenses} />
      {vehicle && (
        <VehicleCard
          vehicle={vehicle}
          onPress={() => navigation.push('Vehicle', { id: vehicle.id })}
        />
      )}
    </DetailScreen>
  );
}
