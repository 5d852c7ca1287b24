import { isSameSpan } from '../calendar/span';
import type { Duty, Roster } from './roster';
import type { Rule } from './rule';
import { checkShift, vehicleFits } from './rulebook';
import type { Shift } from './shift';

export interface RuleChange {
  moved: { shift: Shift; duty: Duty }[];
  cancelled: Shift[];
  /** Placed or edited by hand, so left as they are. */
  kept: Shift[];
}

/**
 * What an edit of a rule does to its future shifts. The roster holds the edited rule's slots, and is
 * changed along the way. A shift is cancelled when its day or its driver left the rule, when a lower
 * maximum leaves no seat, or when the new times would break the rulebook.
 */
export function planRuleChange(
  before: Rule,
  futureShifts: Shift[],
  roster: Roster,
  now: Date,
): RuleChange {
  const change: RuleChange = {
    moved: [],
    cancelled: [],
    kept: futureShifts.filter((shift) => shift.pinned),
  };
  const generated = futureShifts.filter((shift) => !shift.pinned);
  for (const shift of generated) roster.remove(roster.dutyOf(shift.id));

  for (const shift of generated) {
    const duty = roster.dutyOf(shift.id);
    const next = dutyAfterChange(duty, before, roster, now);
    if (next) roster.add(next);
    if (!next) change.cancelled.push(shift);
    else if (next !== duty) change.moved.push({ shift, duty: next });
  }
  return change;
}

/** The same duty if it stays, another if it moves, and null if it cannot be kept. */
function dutyAfterChange(duty: Duty, before: Rule, roster: Roster, now: Date): Duty | null {
  const slot = roster.slotOf(before.id, duty.when.date);
  if (!slot?.rule.driverUids.includes(duty.driverUid)) return null;

  const { maxDrivers } = slot.rule;
  if (maxDrivers < before.maxDrivers && roster.seatsTaken(slot) >= maxDrivers) return null;

  if (isSameSpan(slot.when, duty.when) || slot.when.start <= now.getTime()) return duty;

  const moved = { ...duty, when: slot.when, vehicleId: null };
  if (checkShift(moved, roster).some(({ code }) => code !== 'max_drivers')) return null;
  const keepsVehicle = duty.vehicleId !== null && vehicleFits(duty.vehicleId, moved, roster);
  return keepsVehicle ? { ...moved, vehicleId: duty.vehicleId } : moved;
}
