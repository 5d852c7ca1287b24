/** The writes that every feature uses to add, move and cancel shifts. They check no rule themselves. */
import type { Duty } from '@dutylane/domain/schedule/roster';
import type { CancelReason, Shift } from '@dutylane/domain/schedule/shift';
import { timesOf } from '@dutylane/domain/schedule/timing';
import { eq, sql } from 'drizzle-orm';
import { inBatches, nextVersion, only } from '../database/rows';
import { inCompany, isAnyOf, type LockedScope, type Write } from '../database/scope';
import { shifts, slotExclusions } from '../database/tables/schedule';

type DutyColumns = Pick<
  Shift,
  'driverUid' | 'vehicleId' | 'ruleId' | 'date' | 'startTime' | 'endTime' | 'start' | 'end'
>;

export function columnsOf({ driverUid, vehicleId, ruleId, when }: Duty): DutyColumns {
  const instants = {
    start: new Date(when.start).toISOString(),
    end: new Date(when.end).toISOString(),
  };
  return { driverUid, vehicleId, ruleId, ...timesOf(when), ...instants };
}

export function overrideColumns(write: Write, codes: string[]): Partial<Shift> {
  return codes.length > 0 ? { override: [...new Set(codes)], overriddenBy: write.member.uid } : {};
}

/** Adds a shift that a person placed. */
export async function insertShift(
  scope: LockedScope,
  duty: Duty,
  details: Pick<Shift, 'source'> & Partial<Shift>,
): Promise<Shift> {
  const row = { ...details, ...columnsOf(duty), companyId: scope.company.id, pinned: true };
  return only(await scope.db.insert(shifts).values(row).returning());
}

/** Records that these drivers left these slots, so that Generate doesn't put them back. */
async function keepOutOfSlots(scope: LockedScope, left: Shift[]): Promise<void> {
  const rows = left.flatMap(({ companyId, date, ruleId, driverUid }) =>
    ruleId ? [{ companyId, date, ruleId, driverUid }] : [],
  );
  for (const batch of inBatches(rows))
    await scope.db.insert(slotExclusions).values(batch).onConflictDoNothing();
}

export async function updateShift(
  scope: LockedScope,
  shift: Shift,
  changes: Partial<Shift>,
): Promise<Shift> {
  const saved = only(
    await scope.db
      .update(shifts)
      .set({ ...changes, version: nextVersion(shift) })
      .where(eq(shifts.id, shift.id))
      .returning(),
  );
  if (saved.driverUid !== shift.driverUid || saved.ruleId !== shift.ruleId)
    await keepOutOfSlots(scope, [shift]);
  return saved;
}

/** Makes the same change to many shifts. */
export function updateShifts(
  scope: LockedScope,
  list: Shift[],
  changes: Partial<Shift>,
): Promise<Shift[]> {
  const ids = list.map((shift) => shift.id);
  return scope.db
    .update(shifts)
    .set({ ...changes, version: sql`${shifts.version} + 1` })
    .where(inCompany(scope, shifts, isAnyOf(shifts.id, ids)))
    .returning();
}

export async function cancelShifts(
  scope: LockedScope,
  list: Shift[],
  reason: CancelReason,
): Promise<Shift[]> {
  if (reason === 'by_hand' || reason === 'time_off') await keepOutOfSlots(scope, list);
  return updateShifts(scope, list, { status: 'cancelled', cancelReason: reason, offered: false });
}
