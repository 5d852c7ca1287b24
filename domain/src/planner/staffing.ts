/** A shift can hold a seat in a slot without being the rule's own, and without overlapping it. */
import { overlaps } from '../calendar/span';
import type { Roster, RosterDriver } from '../schedule/roster';
import type { Slot } from '../schedule/slots';
import { takesWholeDay } from '../time-off/absence';

/** As in coverage, a night shift that runs into its driver's day off does not count for that day. */
function isOnDuty({ duties, absences }: RosterDriver, slot: Slot): boolean {
  const hasDayOff = absences.some((absence) => takesWholeDay(absence, slot.when.date));
  return !hasDayOff && duties.some(({ when }) => overlaps(when, slot.when));
}

/** The drivers seated in the slot who are on duty during it. */
export function workingIn(slot: Slot, roster: Roster): string[] {
  return roster.seatedIn(slot).filter((uid) => isOnDuty(roster.driver(uid), slot));
}

/** Whether the driver has a shift that was made for the slot, whatever its hours are now. */
export function hasShiftFor(uid: string, slot: Slot, roster: Roster): boolean {
  if (!roster.isSeated(uid, slot)) return false;
  const { duties } = roster.driver(uid);
  return duties.some(({ ruleId, when }) => ruleId === slot.rule.id && when.date === slot.when.date);
}
