import { dayLabel } from '@dutylane/domain/calendar/labels';
import { type AttentionItem, VEHICLE_TROUBLE_NAMES } from '@dutylane/domain/dispatch/attention';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { countOf } from '@dutylane/domain/text/count-of';
import { requestedTimeLabel } from '@dutylane/domain/time-off/request';
import type { ReactElement } from 'react';
import { useStack } from '../../navigation/routes';
import { needLabel } from '../schedule/statuses';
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
  switch (item.kind) {
    case 'slot':
      return (
        <RecordCard
          icon="people"
          tone={item.slot.short ? 'bad' : 'warning'}
          title={needLabel(item.slot)}
          detail={[shiftLabel(item.slot), item.slot.ruleName].filter(Boolean).join(' · ')}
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
          title={`${unitLabel(item.vehicle)} is ${VEHICLE_TROUBLE_NAMES[item.trouble]}`}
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
