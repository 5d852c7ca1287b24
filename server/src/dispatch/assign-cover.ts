import { oneDay, widen } from '@dutylane/domain/calendar/dates';
import { overlaps, spanOfRecord } from '@dutylane/domain/calendar/span';
import { type Vacancy, WAIVED_FOR_COVER } from '@dutylane/domain/dispatch/cover';
import { checkShift, withBestVehicle } from '@dutylane/domain/schedule/rulebook';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { not } from 'drizzle-orm';
import type { Scope, Write } from '../database/scope';
import { notFound, refuseIfAny } from '../http/refusal';
import { loadRoster } from '../schedule/load-roster';
import { tellDrivers } from '../schedule/shift-alerts';
import { insertShift, overrideColumns } from '../schedule/shift-changes';
import { isScheduled, loadShifts, startsIn } from '../schedule/shift-queries';

/** The vehicles of the cancelled shifts that left this time empty. */
async function loadIdleVehicleIds(scope: Scope, { when }: Vacancy): Promise<string[]> {
  const cancelled = await loadShifts(
    scope,
    not(isScheduled),
    startsIn(widen(oneDay(when.date), 1)),
  );
  return cancelled
    .filter((shift) => overlaps(spanOfRecord(shift), when))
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

  const duty = withBestVehicle({ ...vacancy, driverUid, vehicleId: null }, roster, vehicleIds);
  const violations = checkShift(duty, roster);
  refuseIfAny(
    violations
      .filter(({ code }) => !WAIVED_FOR_COVER.includes(code))
      .map((violation) => ({ ...violation, overridable: false })),
  );

  const waived = violations.map(({ code }) => code);
  const shift = await insertShift(write, duty, {
    source: 'manager',
    ...overrideColumns(write, waived),
  });
  tellDrivers(write, [shift], 'You are covering a shift');
  return shift;
}
