/** The writes that every feature uses to add, move and cancel shifts. They check no rule themselves. */
import { rangeOver, widen } from '@dutylane/domain/calendar/dates';
import { spanOfRecord } from '@dutylane/domain/calendar/span';
import type { Duty } from '@dutylane/domain/schedule/roster';
import type { CancelReason, Shift } from '@dutylane/domain/schedule/shift';
import { mostOverlappedSlot } from '@dutylane/domain/schedule/slots';
import { timesOf } from '@dutylane/domain/schedule/timing';
import { eq, sql } from 'drizzle-orm';
import { inBatches, nextVersion, only } from '../database/rows';
import { inCompany, isAnyOf, type LockedScope, type Write } from '../database/scope';
import { shifts, slotExclusions } from '../database/tables/schedule';
import { isScheduled, loadShifts } from './shift-queries';
import { loadSlots } from './slot-queries';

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

/** A driver has one shift of a rule on a date. A second one in that slot is saved without the rule. */
async function ruleIdUnlessHeld(
  scope: LockedScope,
  { ruleId, date, driverUid }: DutyColumns,
): Promise<string | null> {
  if (!ruleId) return null;
  const thatDay = await loadShifts(
    scope,
    isScheduled,
    eq(shifts.driverUid, driverUid),
    eq(shifts.date, date),
  );
  return thatDay.some((shift) => shift.ruleId === ruleId) ? null : ruleId;
}

/** Adds a shift that a person placed. */
export async function insertShift(
  scope: LockedScope,
  duty: Duty,
  details: Pick<Shift, 'source'> & Partial<Shift>,
): Promise<Shift> {
  const columns = columnsOf(duty);
  const ruleId = await ruleIdUnlessHeld(scope, columns);
  const row = { ...details, ...columns, ruleId, companyId: scope.company.id, pinned: true };
  return only(await scope.db.insert(shifts).values(row).returning());
}

/**
 * Records that these drivers left their slots, so that Generate doesn't put them back.
 * A shift with no rule leaves the slot that it overlapped most.
 */
async function keepOutOfSlots(scope: LockedScope, left: Shift[]): Promise<void> {
  const [firstDate, ...otherDates] = left.map((shift) => shift.date);
  if (!firstDate) return;
  const slots = await loadSlots(scope, widen(rangeOver(firstDate, otherDates), 1));

  const rows = left.flatMap((shift) => {
    const { companyId, driverUid, ruleId, date } = shift;
    if (ruleId) return [{ companyId, driverUid, ruleId, date }];
    const slot = mostOverlappedSlot(spanOfRecord(shift), slots);
    return slot ? [{ companyId, driverUid, ruleId: slot.rule.id, date: slot.when.date }] : [];
  });
  for (const batch of inBatches(rows))
    await scope.db.insert(slotExclusions).values(batch).onConflictDoNothing();
}

export async function updateShift(
  scope: LockedScope,
  shift: Shift,
  changes: Partial<Shift>,
): Promise<Shift> {
  const after = { ...shift, ...changes };
  const changesDriver = after.driverUid !== shift.driverUid;
  const ruleId = changesDriver ? await ruleIdUnlessHeld(scope, after) : after.ruleId;
  if (changesDriver || after.date !== shift.date || ruleId !== shift.ruleId) {
    await keepOutOfSlots(scope, [shift]);
  }
  return only(
    await scope.db
      .update(shifts)
      .set({ ...changes, ruleId, version: nextVersion(shift) })
      .where(eq(shifts.id, shift.id))
      .returning(),
  );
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
