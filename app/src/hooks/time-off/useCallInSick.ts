import { localTime } from '@dutylane/domain/calendar/zone';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { useStack } from '../../navigation/routes';
import * as timeOffApi from '../../services/time-off';
import { useChange, useOrigin } from '../shared/useChange';
import { useTypes } from './useTypes';

/** A driver's own sick call, for a whole shift or the rest of it. Undefined until the types are saved. */
export function useCallInSick(shift: Shift): ((from: 'start' | 'now') => void) | undefined {
  const navigation = useStack();
  const makeChange = useChange();
  const newOrigin = useOrigin();
  const typeId = useTypes().all.find((type) => type.key === 'sick')?.id;
  if (!typeId) return undefined;

  return (from) => {
    const origin = newOrigin();
    const wentHomeAt = from === 'now' ? localTime(origin.now, origin.company.timezone) : undefined;
    const asked = wentHomeAt
      ? `the rest of this shift, from ${wentHomeAt}`
      : `all of ${shiftLabel(shift)}`;
    makeChange(timeOffApi.callInSick(shift, typeId, origin, wentHomeAt), {
      confirm: {
        title: 'Call in sick?',
        message: `Your admins get a request for ${asked}.`,
        action: 'Send',
      },
      savedMessage: 'Your admins have been told.',
      onDone: () => navigation.replace('Request', { id: origin.id }),
    });
  };
}
