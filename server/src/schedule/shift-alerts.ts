import { dayLabel } from '@dutylane/domain/calendar/labels';
import { groupBy } from '@dutylane/domain/lists/group-by';
import { hasEnded, type Shift } from '@dutylane/domain/schedule/shift';
import { shiftLabel, type ShiftTimes } from '@dutylane/domain/schedule/timing';
import type { Member } from '@dutylane/domain/team/member';
import type { LockedScope, Write } from '../database/scope';

type ChangedShift = ShiftTimes & Pick<Shift, 'id' | 'driverUid' | 'start' | 'end'>;

function earlierOf(a: ChangedShift, b: ChangedShift): ChangedShift {
  return b.start < a.start ? b : a;
}

/**
 * Gives each driver one alert about their shifts among these. Nobody is told of their own doing,
 * or of a shift that is over. A job has no acting `member`.
 */
export function tellDrivers(
  scope: LockedScope & { member?: Member },
  changed: ChangedShift[],
  title: string,
): void {
  const news = changed.filter(
    (shift) => shift.driverUid !== scope.member?.uid && !hasEnded(shift, scope.now),
  );

  for (const [uid, theirs] of groupBy(news, (shift) => shift.driverUid)) {
    const first = theirs.reduce(earlierOf);
    scope.alert(
      theirs.length === 1
        ? { to: [uid], title, body: shiftLabel(first), target: { type: 'shift', id: first.id } }
        : {
            to: [uid],
            title,
            body: `${theirs.length} shifts, from ${dayLabel(first.date)}`,
            target: { type: 'day', id: first.date },
          },
    );
  }
}

export function tellOfEdit(write: Write, before: Shift, after: Shift): void {
  if (before.driverUid !== after.driverUid) {
    tellDrivers(write, [before], 'Your shift went to someone else');
    tellDrivers(write, [after], 'New shift');
  } else if (hasEnded(after, write.now)) {
    tellDrivers(write, [before], 'Your shift was moved to the past');
  } else {
    const keepsTimes = before.start === after.start && before.end === after.end;
    tellDrivers(write, [after], keepsTimes ? 'Your vehicle changed' : 'Your shift changed');
  }
}
