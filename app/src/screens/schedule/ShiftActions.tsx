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
import { ActionTiles, type Tile } from '../../components/shared/ActionTiles';
import { Notice } from '../../components/shared/Notice';
import { useMembership } from '../../context/membership';
import { useChange } from '../../hooks/shared/useChange';
import { useCallInSick } from '../../hooks/time-off/useCallInSick';
import { usePendingRequest } from '../../hooks/time-off/usePendingRequest';
import { useStack } from '../../navigation/routes';
import * as scheduleApi from '../../services/schedule';

/** What this member may do with a scheduled shift. */
export function ShiftActions({ shift }: { shift: Shift }): ReactElement {
  const navigation = useStack();
  const { member, now, today } = useMembership();
  const makeChange = useChange();
  const callInSick = useCallInSick(shift);
  const pending = usePendingRequest(shift);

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

  function sickTiles(): Tile[] {
    if (isAdmin) {
      const onPress = (): void =>
        navigation.navigate('SickCall', { shiftId: shift.id, driverUid: shift.driverUid });
      return [{ label: isToday ? 'Sick today' : 'Sick that day', icon: 'medkit', onPress }];
    }
    if (!isOwn || !callInSick || pending || hasEnded(shift, now)) return [];
    const whole: Tile = { label: "I'm sick", icon: 'medkit', onPress: () => callInSick('start') };
    const rest: Tile = { label: 'Going home sick', icon: 'home', onPress: () => callInSick('now') };
    return hasStarted(shift, now) ? [whole, rest] : [whole];
  }

  return (
    <>
      {pending && (
        <Notice
          tone="warning"
          text="A time-off request for this shift is waiting for a decision."
          onPress={() => navigation.push('Request', { id: pending.id })}
        />
      )}
      <ActionTiles
        tiles={[
          ...sickTiles(),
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
    </>
  );
}
