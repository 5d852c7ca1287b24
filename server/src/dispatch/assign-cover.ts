import { oneDay, widen } from '@dutylane/domain/calendar/dates';
import { sharedMinutes, spanOfRecord } from '@dutylane/domain/calendar/span';
import { checkCover, dutyFilling, type Vacancy } from '@dutylane/domain/dispatch/cover';
import { checkShift, withBestVehicle } from '@dutylane/domain/schedule/rulebook';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { not } from 'drizzle-orm';
import type { Scope, Write } from '../database/scope';
import { notFound } from '../http/refusal';
import { loadRoster } from '../schedule/load-roster';
import { tellDrivers } from '../schedule/shift-alerts';
import { insertShift, overrideColumns } from '../schedule/shift-changes';
import { refuseOutright } from '../schedule/shift-judging';
import { isScheduled, loadShifts, startsIn } from '../schedule/shift-queries';

/** The vehicles of the cancelled shifts that left this time empty, those of absent drivers first. */
async function loadIdleVehicleIds(scope: Scope, { when }: Vacancy): Promise<string[]> {
  const cancelled = await loadShifts(
    scope,
    not(isScheduled),
    startsIn(widen(oneDay(when.date), 1)),
  );
  const minutesLeftEmpty = (shift: Shift): number => sharedMinutes(spanOfRecord(shift), when);
  const isAbsence = (shift: Shift): number => Number(shift.cancelReason === 'time_off');
  return cancelled
    .filter((shift) => minutesLeftEmpty(shift) > 0)
    .sort((a, b) => isAbsence(b) - isAbsence(a) || minutesLeftEmpty(b) - minutesLeftEmpty(a))
    .flatMap((shift) => shift.vehicleId ?? []);
}

/** Gives the vacancy to a stand-in, with the absent driver's vehicle, after asking the rulebook again. */
export async function assignCover(
  write: Write,
  vacancy: Vacancy,
  driverUid: string,
  replaced?: Shift,
): Promise<Shift> {
  const vehicleIds = replaced
    ? [replaced.vehicleId].filter((id) => id !== null)
    : await loadIdleVehicleIds(write, vacancy);
  const roster = await loadRoster(write, oneDay(vacancy.when.date), {
    driverUids: [driverUid],
    vehicleIds,
  });
  if (!roster.drivers.has(driverUid)) throw notFound('member');

  refuseOutright(checkCover(driverUid, vacancy, roster));

  const duty = withBestVehicle(dutyFilling(vacancy, driverUid), roster, vehicleIds);
  // What the rulebook still finds is what cover may break, and is recorded as an override.
  const waived = checkShift(duty, roster).map(({ code }) => code);
  const shift = await insertShift(write, duty, {
    source: 'manager',
    ...overrideColumns(write, waived),
  });
  tellDrivers(write, [shift], 'You are covering a shift');
  return shift;
}
