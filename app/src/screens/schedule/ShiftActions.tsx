import {
  hasEnded,
  hasStarted,
  mayChangeShift,
  mayChangeVehicle,
  type Shift,
} from '@dutylane/domain/schedule/shift';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { can } from '@dutylane/domain/team/permissions';
import type { ReactElement } from 'react';
import { ActionTiles } from '../../components/shared/ActionTiles';
import { useMembership } from '../../context/membership';
import { useChange, useOrigin } from '../../hooks/shared/useChange';
import { useTypes } from '../../hooks/time-off/useTypes';
import { useStack } from '../../navigation/routes';
import * as scheduleApi from '../../services/schedule';
import * as timeOffApi from '../../services/time-off';

/** What this member may do with a scheduled shift. */
export function ShiftActions({ shift }: { shift: Shift }): ReactElement {
  const navigation = useStack();
  const { member, now, today } = useMembership();
  const makeChange = useChange();
  const newOrigin = useOrigin();
  const sickType = useTypes().all.find((type) => type.key === 'sick');

  const isAdmin = can(member, 'timeOff.manage');
  const isOwn = shift.driverUid === member.uid;
  const mayChange = mayChangeShift(member, shift, now);
  const isToday = shift.date === today || (hasStarted(shift, now) && !hasEnded(shift, now));

  function cancel(): void {
    makeChange(scheduleApi.cancelShift(shift), {
      confirm: {
        title: 'Cancel this shift?',
        message: shiftLabel(shift),
        action: 'Cancel shift',
        destructive: true,
      },
      savedMessage: 'Shift cancelled.',
      onDone: () => navigation.goBack(),
    });
  }

  function toggleOffer(): void {
    const savedMessage = shift.offered
      ? 'The offer is withdrawn.'
      : 'Your colleagues can now take this shift.';
    makeChange(scheduleApi.setOffered(shift, !shift.offered), { savedMessage });
  }

  function callInSick(sickTypeId: string): void {
    const origin = newOrigin();
    makeChange(timeOffApi.callInSick(shift, sickTypeId, origin), {
      confirm: {
        title: 'Call in sick?',
        message: `Your admins get a request for ${shiftLabel(shift)}.`,
        action: 'Send',
      },
      savedMessage: 'Your admins have been told.',
      onDone: () => navigation.replace('Request', { id: origin.id }),
    });
  }

  return (
    <ActionTiles
      tiles={[
        isAdmin && {
          label: isToday ? 'Sick today' : 'Sick that day',
          icon: 'medkit',
          onPress: () => navigation.navigate('SickCall', { shiftId: shift.id }),
        },
        !isAdmin &&
          isOwn &&
          !hasEnded(shift, now) &&
          !!sickType && {
            label: "I'm sick",
            icon: 'medkit',
            onPress: () => callInSick(sickType.id),
          },
        mayChangeVehicle(member, shift, now) && {
          label: mayChange ? 'Edit' : 'Change vehicle',
          icon: 'create',
          onPress: () => navigation.navigate('ShiftEditor', { id: shift.id }),
        },
        isOwn &&
          !hasStarted(shift, now) && {
            label: shift.offered ? 'Withdraw offer' : 'Offer shift',
            icon: 'swap-horizontal',
            onPress: toggleOffer,
          },
        mayChange && {
          label: 'Cancel shift',
          icon: 'close-circle',
          destructive: true,
          onPress: cancel,
        },
      ]}
    />
  );
}
