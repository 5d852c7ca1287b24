import { dayLabel } from '@dutylane/domain/calendar/labels';
import { groupBy } from '@dutylane/domain/lists/group-by';
import { hasEnded, type Shift } from '@dutylane/domain/schedule/shift';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import type { Write } from '../database/scope';

/**
 * Gives each driver one alert about their shifts among these. Nobody is told of their own doing,
 * or of a shift that is over.
 */
export function tellDrivers(write: Write, changed: Shift[], title: string): void {
  const news = changed
    .filter((shift) => shift.driverUid !== write.member.uid && !hasEnded(shift, write.now))
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));

  for (const [uid, [first, ...others]] of groupBy(news, (shift) => shift.driverUid)) {
    if (!first) continue;
    write.alert(
      others.length === 0
        ? { to: [uid], title, body: shiftLabel(first), target: { type: 'shift', id: first.id } }
        : {
            to: [uid],
            title,
            body: `${others.length + 1} shifts, from ${dayLabel(first.date)}`,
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
