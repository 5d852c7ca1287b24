import type { ReactElement } from 'react';
import { IssueCard } from '../../components/fleet/IssueCard';
import { VehicleCard } from '../../components/fleet/VehicleCard';
import { RecordList } from '../../components/frames/RecordList';
import { ShortList } from '../../components/frames/ShortList';
import { TabScreen } from '../../components/frames/TabScreen';
import { AddButton } from '../../components/shared/AddButton';
import { NOTHING_FOUND } from '../../components/shared/EmptyState';
import { SearchBox } from '../../components/shared/SearchBox';
import { SectionTitle } from '../../components/shared/SectionTitle';
import { useMembership } from '../../context/membership';
import { type ShownVehicle, useVehicles } from '../../hooks/fleet/useVehicles';
import { useVehicleSearch } from '../../hooks/fleet/useVehicleSearch';
import { useOwnShifts } from '../../hooks/schedule/useOwnShifts';
import { mapReading, useRead } from '../../hooks/shared/useRead';
import { SEARCH_FROM } from '../../hooks/shared/useSearch';
import { useStack } from '../../navigation/routes';
import * as issuesApi from '../../services/issues';

/** The driver's tab: today's vehicle, their own reports, and the state of every other vehicle. */
export function VehiclesScreen(): ReactElement {
  const navigation = useStack();
  const vehicles = useVehicles();
  const todays = vehicles.find(useOwnShifts().todaysVehicleId);
  const others =
    vehicles.data?.filter((vehicle) => vehicle !== todays && vehicle.status !== 'retired') ?? [];
  const { query, setQuery, found } = useVehicleSearch(others);

  const ownReports = { title: 'Your reports', query: { reportedBy: useMembership().member.uid } };
  const reports = mapReading(useRead(issuesApi.issues(ownReports.query)), (page) => page.items);

  const renderVehicle = (vehicle: ShownVehicle): ReactElement => (
    <VehicleCard
      vehicle={vehicle}
      onPress={() => navigation.navigate('Vehicle', { id: vehicle.id })}
    />
  );

  const header = (
    <>
      {todays && <SectionTitle title="Today’s vehicle" />}
      {todays && renderVehicle(todays)}
      {!!reports.data?.length && (
        <ShortList
          title={ownReports.title}
          reading={reports}
          whenEmpty="You have reported nothing."
          renderItem={(issue) => (
            <IssueCard issue={issue} vehicle={vehicles.find(issue.vehicleId)} />
          )}
          onSeeAll={() => navigation.navigate('Issues', ownReports)}
        />
      )}
      {others.length > 0 && <SectionTitle title={todays ? 'Other vehicles' : 'All vehicles'} />}
      {others.length >= SEARCH_FROM && (
        <SearchBox placeholder="Unit or plate" value={query} onChange={setQuery} />
      )}
    </>
  );

  const noVehicles = todays
    ? undefined
    : {
        icon: 'bus-outline' as const,
        title: 'No vehicles yet',
        text: 'Ask your fleet manager to add them.',
      };
  return (
    <TabScreen title="Vehicles" subtitle="Their state, and your reports">
      <RecordList
        reading={vehicles}
        header={header}
        items={found}
        keyOf={(vehicle) => vehicle.id}
        renderItem={renderVehicle}
        empty={query ? NOTHING_FOUND : noVehicles}
      />
      <AddButton
        label="Report an issue"
        icon="warning"
        showLabel
        onPress={() => navigation.navigate('ReportIssue', {})}
      />
    </TabScreen>
  );
}
