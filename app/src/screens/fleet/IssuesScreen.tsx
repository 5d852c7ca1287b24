import type { ReactElement } from 'react';
import { IssueCard } from '../../components/fleet/IssueCard';
import { RecordList } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { usePages } from '../../hooks/shared/usePages';
import type { ScreenProps } from '../../navigation/routes';
import * as issuesApi from '../../services/issues';

export function IssuesScreen({ route, navigation }: ScreenProps<'Issues'>): ReactElement {
  const { title, query } = route.params;
  const reading = usePages(issuesApi.issues(query));
  const vehicles = useVehicles();
  return (
    <Screen title={title}>
      <RecordList
        reading={reading}
        items={reading.data?.items}
        keyOf={(issue) => issue.id}
        renderItem={(issue) => <IssueCard issue={issue} vehicle={vehicles.find(issue.vehicleId)} />}
        empty={{
          icon: 'construct-outline',
          title: 'No issues',
          text: 'When someone reports a fault, it shows here.',
          action: {
            label: 'Report an issue',
            icon: 'add',
            onPress: () => navigation.navigate('ReportIssue', { vehicleId: query.vehicleId }),
          },
        }}
        onEndReached={reading.loadMore}
      />
    </Screen>
  );
}
