import { dayLabel } from '@dutylane/domain/calendar/labels';
import type { AttentionItem } from '@dutylane/domain/dispatch/attention';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { countOf } from '@dutylane/domain/text/count-of';
import { requestedTimeLabel } from '@dutylane/domain/time-off/request';
import type { ReactElement } from 'react';
import { useMembership } from '../../context/membership';
import { useStack } from '../../navigation/routes';
import { needLabel, troubleLabel } from '../schedule/statuses';
import { RecordCard } from '../shared/RecordCard';

export function attentionKey(item: AttentionItem): string {
  if (item.kind === 'slot') return `${item.slot.ruleId} ${item.date}`;
  return item.kind === 'vehicle' ? item.vehicle.id : item.request.id;
}

/** One thing that needs a manager. It opens its fix. */
export function AttentionRow({
  item,
  nameOf,
}: {
  item: AttentionItem;
  nameOf: (uid: string) => string;
}): ReactElement {
  const navigation = useStack();
  const { today } = useMembership();
  switch (item.kind) {
    case 'slot':
      return (
        <RecordCard
          icon="people"
          tone={item.slot.short ? 'bad' : 'warning'}
          title={needLabel(item.slot)}
          detail={[shiftLabel(item.slot), item.slot.ruleName].filter(Boolean).join('\n')}
          onPress={() =>
            navigation.navigate('FindCover', { ruleId: item.slot.ruleId, date: item.date })
          }
        />
      );
    case 'vehicle':
      return (
        <RecordCard
          icon="bus"
          tone="bad"
          title={troubleLabel(item.vehicle, item.trouble, today)}
          detail={`${countOf(item.shiftCount, 'shift')}, from ${dayLabel(item.date)}`}
          onPress={() => navigation.navigate('Spares', { vehicleId: item.vehicle.id })}
        />
      );
    case 'request':
      return (
        <RecordCard
          icon="sunny"
          tone="warning"
          title={`${nameOf(item.request.driverUid)} is waiting for an answer`}
          detail={`Time off, ${requestedTimeLabel(item.request)}`}
          onPress={() => navigation.navigate('Request', { id: item.request.id })}
        />
      );
  }
}
