import { type Violation, violation } from '@dutylane/domain/api/problem';
import { oneDay } from '@dutylane/domain/calendar/dates';
import type { Duty, Roster } from '@dutylane/domain/schedule/roster';
import { stillBlocking } from '@dutylane/domain/schedule/rulebook';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { can } from '@dutylane/domain/team/permissions';
import type { Scope, Write } from '../database/scope';
import { notFound, refuseIfAny } from '../http/refusal';
import { loadRoster } from './load-roster';

/** The roster for judging one duty. A driver or vehicle that is not the company's is a 404. */
export async function loadRosterFor(
  scope: Scope,
  { driverUid, vehicleId, when }: Duty,
  edited?: Shift,
): Promise<Roster> {
  const roster = await loadRoster(scope, oneDay(when.date), {
    driverUids: edited ? [driverUid, edited.driverUid] : [driverUid],
    vehicleIds: [vehicleId],
  });
  if (!roster.drivers.has(driverUid)) throw notFound('member');
  if (vehicleId && !roster.vehicles.has(vehicleId)) throw notFound('vehicle');
  return roster;
}

export function checkNotPast(write: Write, duty: Duty): Violation[] {
  if (can(write.member, 'schedule.manage') || duty.when.start > write.now.getTime()) return [];
  return [
    violation(
      'in_the_past',
      'startTime',
      'That time has passed. Only an admin can set past shifts.',
    ),
  ];
}

/** For a suggestion, which not even an admin can override. */
export function refuseOutright(violations: Violation[]): void {
  refuseIfAny(stillBlocking(violations, { mayOverride: false, override: [] }));
}

/** Refuses the save unless an admin overrode every violation. Gives the overridden codes. */
export function settle(
  write: Write,
  violations: Violation[],
  override: readonly string[] = [],
): string[] {
  refuseIfAny(
    stillBlocking(violations, { mayOverride: can(write.member, 'schedule.manage'), override }),
  );
  return violations.map((each) => each.code);
}
