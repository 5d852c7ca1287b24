import type { ListedVehicle } from '@dutylane/domain/fleet/vehicle';
import { sumOf } from '@dutylane/domain/lists/sum-of';
import { countOf } from '@dutylane/domain/text/count-of';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { pressingDates } from '../../components/fleet/looks';
import { VehicleCard } from '../../components/fleet/VehicleCard';
import { RecordList } from '../../components/frames/RecordList';
import { TabScreen } from '../../components/frames/TabScreen';
import { AddButton } from '../../components/shared/AddButton';
import { type EmptyStateProps, NOTHING_FOUND } from '../../components/shared/EmptyState';
import { FigureCard } from '../../components/shared/FigureCard';
import { SearchBox } from '../../components/shared/SearchBox';
import { TextButton } from '../../components/shared/TextButton';
import { type Membership, useMembership } from '../../context/membership';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useVehicleSearch } from '../../hooks/fleet/useVehicleSearch';
import { useStack } from '../../navigation/routes';
import { layout } from '../../theme';

const NOTHING_DUE: EmptyStateProps = {
  icon: 'checkmark-done',
  tone: 'good',
  title: 'Nothing is due soon',
  text: 'Tap Due soon again to see every vehicle.',
};

/** The first of these that holds is the vehicle's place in the list. */
function rankOf(vehicle: ListedVehicle, membership: Membership): number {
  const dates = pressingDates(vehicle, membership);
  const isActive = vehicle.status === 'active';
  return [
    vehicle.status === 'out_of_service',
    dates.some((due) => due.daysLeft < 0),
    isActive && vehicle.openIssues > 0,
    dates.length > 0,
    isActive,
    vehicle.status === 'retired',
  ].indexOf(true);
}

function arrange(
  vehicles: ListedVehicle[],
  membership: Membership,
): { all: ListedVehicle[]; dueSoon: ListedVehicle[] } {
  const ranked = vehicles.map((vehicle) => ({ vehicle, rank: rankOf(vehicle, membership) }));
  const all = ranked.sort((a, b) => a.rank - b.rank).map(({ vehicle }) => vehicle);
  return { all, dueSoon: all.filter((vehicle) => pressingDates(vehicle, membership).length > 0) };
}

export function FleetScreen(): ReactElement {
  const navigation = useStack();
  const membership = useMembership();
  const reading = useVehicles();
  const { all, dueSoon } = useMemo(
    () => arrange(reading.data ?? [], membership),
    [reading.data, membership],
  );
  const [showsDueOnly, setShowsDueOnly] = useState(false);
  const { query, setQuery, found } = useVehicleSearch(showsDueOnly ? dueSoon : all);

  const addVehicle = (): void => navigation.navigate('VehicleEditor', {});
  const importVehicles = {
    label: 'Import vehicles',
    icon: 'document-attach-outline' as const,
    onPress: () => navigation.navigate('Import', { kind: 'vehicles' }),
  };
  const noVehicles: EmptyStateProps = {
    icon: 'bus-outline',
    title: 'No vehicles yet',
    text: 'Add your vehicles to track their faults, costs and due dates.',
    action: { label: 'Add the first vehicle', icon: 'add', onPress: addVehicle },
    otherAction: importVehicles,
  };
  const noMatch = query ? NOTHING_FOUND : NOTHING_DUE;

  const header = all.length > 0 && (
    <>
      <View style={layout.row}>
        <FigureCard
          icon="construct"
          tone="bad"
          label="Open issues"
          figure={sumOf(all, (vehicle) => vehicle.openIssues)}
          onPress={() =>
            navigation.navigate('Issues', { title: 'Open issues', query: { resolved: false } })
          }
        />
        <FigureCard
          icon="alarm"
          tone="warning"
          label="Due soon"
          figure={dueSoon.length}
          selected={showsDueOnly}
          onPress={() => setShowsDueOnly(!showsDueOnly)}
        />
      </View>
      <View>
        <SearchBox placeholder="Unit or plate" value={query} onChange={setQuery} />
        <View style={layout.spread}>
          <TextButton
            label="All expenses"
            icon="cash-outline"
            onPress={() => navigation.navigate('Expenses', {})}
          />
          <TextButton {...importVehicles} />
        </View>
      </View>
    </>
  );

  const inFleet = all.filter((vehicle) => vehicle.status !== 'retired').length;
  return (
    <TabScreen
      title="Fleet"
      subtitle={reading.data ? countOf(inFleet, 'vehicle') : 'Vehicles, issues and costs'}
    >
      <RecordList
        reading={reading}
        header={header}
        items={found}
        keyOf={(vehicle) => vehicle.id}
        renderItem={(vehicle) => (
          <VehicleCard
            vehicle={vehicle}
            onPress={() => navigation.navigate('Vehicle', { id: vehicle.id })}
          />
        )}
        empty={all.length > 0 ? noMatch : noVehicles}
      />
      {all.length > 0 && <AddButton label="Add vehicle" onPress={addVehicle} />}
    </TabScreen>
  );
}
