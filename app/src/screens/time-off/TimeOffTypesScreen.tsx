import type { ReactElement } from 'react';
import { RecordList } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { AddButton } from '../../components/shared/AddButton';
import { Notice } from '../../components/shared/Notice';
import { RecordCard } from '../../components/shared/RecordCard';
import { QUEUED } from '../../components/shared/StatusChip';
import { TYPE_ICONS } from '../../components/time-off/looks';
import { useRead } from '../../hooks/shared/useRead';
import type { ScreenProps } from '../../navigation/routes';
import * as timeOffApi from '../../services/time-off';

export function TimeOffTypesScreen({ navigation }: ScreenProps<'TimeOffTypes'>): ReactElement {
  const reading = useRead(timeOffApi.types);
  return (
    <Screen title="Types of time off">
      <RecordList
        reading={reading}
        header={<Notice text="Set each member’s allowances and work week on the Team tab." />}
        items={reading.data?.items}
        keyOf={(type) => type.id}
        renderItem={(type) => (
          <RecordCard
            icon={TYPE_ICONS[type.key]}
            title={type.name}
            detail={`${type.paid ? 'Paid' : 'Unpaid'} · ${type.unlimited ? 'No limit' : 'Yearly allowance'}`}
            statuses={[type.queued && QUEUED]}
            onPress={() => navigation.navigate('TypeEditor', { id: type.id })}
          />
        )}
      />
      <AddButton label="Add type" onPress={() => navigation.navigate('TypeEditor', {})} />
    </Screen>
  );
}
