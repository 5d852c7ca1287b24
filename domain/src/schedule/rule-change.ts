import { type CalendarDate, mondayOf } from '../calendar/dates';
import { isSameSpan } from '../calendar/span';
import { groupBy } from '../lists/group-by';
import type { Duty, Roster, RosterDriver } from './roster';
import type { Rule } from './rule';
import { checkShift, type ShiftViolation, vehicleFits } from './rulebook';
import type { Shift } from './shift';
import type { Slot } from './slots';
import { addsToAWeek } from './timing';

export interface RuleChange {
  moved: { shift: Shift; duty: Duty }[];
  cancelled: Shift[];
  /** Placed or edited by hand, so left as they are. */
  kept: Shift[];
}

/** A shift whose day and driver are still in the rule, and which waits for a seat in its slot. */
interface Claim {
  shift: Shift;
  duty: Duty;
  driver: RosterDriver;
  slot: Slot;
  keepsItsTimes: boolean;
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

  // Shifts that are spared a check go back first, so that the others are checked against them.
  const claims = generated.flatMap((shift) => claimOf(shift, before, roster, now) ?? []);
  const staying = claims.filter((claim) => claim.keepsItsTimes);
  const moving = claims.filter((claim) => !claim.keepsItsTimes);
  const addingNoHours = moving.filter((claim) => !addsHours(claim));
  const stayed = putBackInRounds(staying, before, roster);
  const moved = new Map([
    ...putBackInRounds(addingNoHours, before, roster),
    ...putBackInRounds(moving.filter(addsHours), before, roster),
  ]);

  for (const shift of generated) {
    const duty = moved.get(shift);
    if (duty) change.moved.push({ shift, duty });
    else if (!stayed.has(shift)) change.cancelled.push(shift);
  }
  return change;
}

function claimOf(shift: Shift, before: Rule, roster: Roster, now: Date): Claim | null {
  const duty = roster.dutyOf(shift.id);
  const slot = roster.slotOf(before.id, duty.when.date);
  if (!slot?.rule.driverUids.includes(duty.driverUid)) return null;

  const keepsItsTimes = isSameSpan(slot.when, duty.when) || slot.when.start <= now.getTime();
  return { shift, duty, driver: roster.driver(duty.driverUid), slot, keepsItsTimes };
}

function addsHours({ duty, slot }: Claim): boolean {
  return addsToAWeek(duty.when, slot.when);
}

/**
 * Every date gets its first driver back, then its second, and so on, so that the start of a week
 * cannot use up the hours that its end needs. Gives the duty of each shift that found a seat.
 */
function putBackInRounds(claims: Claim[], before: Rule, roster: Roster): Map<Shift, Duty> {
  const duties = new Map<Shift, Duty>();
  const lines = [...groupBy(claims, (claim) => claim.slot)].map(([slot, ofSlot], index) => ({
    slot,
    waiting: inDriverOrder(ofSlot, slot.rule, index),
  }));

  for (let round = 1; lines.some(({ waiting }) => waiting.length > 0); round++) {
    for (const { slot, waiting } of lines) {
      while (waiting.length > 0 && roster.seatsTaken(slot) < round) {
        const claim = takeLeastLoaded(waiting, mondayOf(slot.when.date));
        const duty = dutyAfterChange(claim, before, roster);
        if (!duty) continue;
        roster.add(duty);
        duties.set(claim.shift, duty);
      }
    }
  }
  return duties;
}

/** Goes round the rule's drivers from the given place, so each date breaks ties for another. */
function inDriverOrder(claims: Claim[], { driverUids }: Rule, firstPlace: number): Claim[] {
  const first = firstPlace % driverUids.length;
  const line = [...driverUids.slice(first), ...driverUids.slice(0, first)];
  const claimsByDriver = groupBy(claims, (claim) => claim.driver.uid);
  return line.flatMap((uid) => claimsByDriver.get(uid) ?? []);
}

/** Takes from the line the driver with the fewest hours that week, and then the fewest shifts. */
function takeLeastLoaded(waiting: Claim[], monday: CalendarDate): Claim {
  const minutesOf = ({ driver }: Claim): number => driver.minutesByWeek.get(monday) ?? 0;
  const compare = (a: Claim, b: Claim): number =>
    minutesOf(a) - minutesOf(b) || a.driver.duties.length - b.driver.duties.length;
  const next = waiting.reduce((least, claim) => (compare(claim, least) < 0 ? claim : least));
  waiting.splice(waiting.indexOf(next), 1);
  return next;
}

/** The same duty if it stays, another if it moves, and null if it cannot be kept. */
function dutyAfterChange(claim: Claim, before: Rule, roster: Roster): Duty | null {
  const { duty, slot, keepsItsTimes } = claim;
  const { maxDrivers } = slot.rule;
  if (maxDrivers < before.maxDrivers && roster.seatsTaken(slot) >= maxDrivers) return null;

  if (keepsItsTimes) return duty;

  const moved = { ...duty, when: slot.when, vehicleId: null };
  const isCausedByMove = ({ code }: ShiftViolation): boolean =>
    code === 'weekly_hours' ? addsHours(claim) : code !== 'max_drivers';
  if (checkShift(moved, roster).some(isCausedByMove)) return null;
  const keepsVehicle = duty.vehicleId !== null && vehicleFits(duty.vehicleId, moved, roster);
  return keepsVehicle ? { ...moved, vehicleId: duty.vehicleId } : moved;
}
