import { hasEnded, type Shift } from '@dutylane/domain/schedule/shift';
import { useMembership } from '../../context/membership';
import type { Shown } from '../../services/read';
import * as scheduleApi from '../../services/schedule';
import { useRead } from '../shared/useRead';

interface OwnSchedule {
  /** Scheduled ones only, earliest first. Undefined while none are saved. */
  shifts: Shown<Shift>[] | undefined;
  /** The shift that is under way, or else the next to start. */
  next: Shown<Shift> | undefined;
  todaysVehicleId: string | null;
}

export function useOwnShifts(): OwnSchedule {
  const { member, today, now } = useMembership();
  const { data } = useRead(scheduleApi.ownShifts(member.uid));
  const shifts = data?.items
    .filter((shift) => shift.status === 'scheduled')
    .sort((a, b) => a.start.localeCompare(b.start));
  const next = shifts?.find((shift) => !hasEnded(shift, now));
  const todays =
    next && next.date <= today ? next : shifts?.findLast((shift) => shift.date === today);
  return { shifts, next, todaysVehicleId: todays?.vehicleId ?? null };
}
