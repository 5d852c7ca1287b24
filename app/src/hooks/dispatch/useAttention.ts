import { dayLabel } from '@dutylane/domain/calendar/labels';
import type { AttentionItem } from '@dutylane/domain/dispatch/attention';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { countOf } from '@dutylane/domain/text/count-of';
import { requestedTimeLabel } from '@dutylane/domain/time-off/request';
import { needLabel, troubleLabel } from '../../components/schedule/statuses';
import type { IconName } from '../../components/shared/Icon';
import { useMembership } from '../../context/membership';
import { useStack } from '../../navigation/routes';
import * as dispatchApi from '../../services/dispatch';
import type { Tone } from '../../theme';
import { mapReading, type Reading, useRead } from '../shared/useRead';
import { useNames } from '../team/useNames';

/** One thing that needs a manager, in words. Pressing it opens its fix. */
export interface AttentionRow {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
}

export function useAttention(): Reading<AttentionRow[]> {
  const navigation = useStack();
  const { today } = useMembership();
  const { nameOf } = useNames();

  function rowOf(item: AttentionItem): AttentionRow {
    switch (item.kind) {
      case 'slot':
        return {
          id: `${item.slot.ruleId} ${item.date}`,
          icon: 'people',
          tone: item.slot.short ? 'bad' : 'warning',
          title: needLabel(item.slot),
          detail: shiftLabel(item.slot),
          onPress: () =>
            navigation.navigate('FindCover', { ruleId: item.slot.ruleId, date: item.date }),
        };
      case 'vehicle':
        return {
          id: item.vehicle.id,
          icon: 'bus',
          tone: 'bad',
          title: troubleLabel(item.vehicle, item.trouble, today),
          detail: `${countOf(item.shiftCount, 'shift')}, from ${dayLabel(item.date)}`,
          onPress: () => navigation.navigate('Spares', { vehicleId: item.vehicle.id }),
        };
      case 'request':
        return {
          id: item.request.id,
          icon: 'sunny',
          tone: 'warning',
          title: `${nameOf(item.request.driverUid)} is waiting for an answer`,
          detail: `Time off, ${requestedTimeLabel(item.request)}`,
          onPress: () => navigation.navigate('Request', { id: item.request.id }),
        };
    }
  }

  return mapReading(useRead(dispatchApi.attention), (page) => page.items.map(rowOf));
}
