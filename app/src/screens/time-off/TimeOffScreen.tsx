import { can } from '@dutylane/domain/team/permissions';
import { type ReactElement, useState } from 'react';
import { RecordList, section } from '../../components/frames/RecordList';
import { TabScreen } from '../../components/frames/TabScreen';
import { AddButton } from '../../components/shared/AddButton';
import { FilterChips } from '../../components/shared/FilterChips';
import { SectionTitle } from '../../components/shared/SectionTitle';
import { TextButton } from '../../components/shared/TextButton';
import { Balances } from '../../components/time-off/Balances';
import { RequestCard } from '../../components/time-off/RequestCard';
import { useMembership } from '../../context/membership';
import { useNames } from '../../hooks/team/useNames';
import { useRequests } from '../../hooks/time-off/useRequests';
import { useTypes } from '../../hooks/time-off/useTypes';
import { useStack } from '../../navigation/routes';

export function TimeOffScreen(): ReactElement {
  const navigation = useStack();
  const isAdmin = can(useMembership().member, 'timeOff.manage');
  const types = useTypes();
  const { nameOf } = useNames();
  const [typeId, setTypeId] = useState<string>();
  const [showsBalances, setShowsBalances] = useState(!isAdmin);
  const reading = useRequests(typeId);
  const { pending = [], history = [] } = reading.data ?? {};

  const balancesToggle = isAdmin && (
    <TextButton
      label={showsBalances ? 'Hide my balances' : 'My balances'}
      icon="hourglass-outline"
      onPress={() => setShowsBalances(!showsBalances)}
    />
  );
  const filters = [
    { value: undefined, label: 'All' },
    ...types.all.map((type) => ({ value: type.id, label: type.name })),
  ];

  return (
    <TabScreen
      title="Time Off"
      subtitle={isAdmin ? 'Everyone’s requests' : 'Your balances and requests'}
    >
      <RecordList
        reading={reading}
        header={
          <>
            {showsBalances && <Balances />}
            <SectionTitle title="Requests" end={balancesToggle} />
            <FilterChips options={filters} value={typeId} onChange={setTypeId} />
          </>
        }
        items={[...section('Waiting for a decision', pending), ...section('History', history)]}
        keyOf={(request) => `${request.id} ${request.status}`}
        renderItem={(request) => (
          <RequestCard
            request={request}
            type={types.find(request.typeId)}
            memberName={isAdmin ? nameOf(request.driverUid) : undefined}
            onPress={() => navigation.navigate('Request', { id: request.id })}
          />
        )}
        empty={{
          icon: 'sunny-outline',
          title: typeId ? 'No requests of this type' : 'No requests yet',
          text: 'Tap Request time off to add one.',
        }}
        onEndReached={reading.loadMore}
      />
      <AddButton
        label="Request time off"
        showLabel
        onPress={() => navigation.navigate('RequestForm', {})}
      />
    </TabScreen>
  );
}
