import type { Work } from '../async/work';
import type { Roster } from '../schedule/roster';
import type { Rule } from '../schedule/rule';
import type { Slot } from '../schedule/slots';
import type { Draft } from './draft';
import { hasShiftFor } from './staffing';

/** The rule's drivers, starting with the one after `lastUid` and going round. */
function lineAfter(lastUid: string | undefined, { driverUids }: Rule): string[] {
  const next = lastUid === undefined ? 0 : driverUids.indexOf(lastUid) + 1;
  return [...driverUids.slice(next), ...driverUids.slice(0, next)];
}

/** Reads from a slot's shifts who took the last turn: they work it, and the next in line doesn't. */
function lastToTakeTurn(slot: Slot, roster: Roster): string | undefined {
  const { driverUids } = slot.rule;
  const tookTurn = driverUids.map((uid) => hasShiftFor(uid, slot, roster));
  return driverUids.find((_, place) => tookTurn[place] && !tookTurn[(place + 1) % tookTurn.length]);
}

/** Whether the rule runs on a weekday that one of its drivers cannot work. */
export function skipsSomeoneEveryWeek({ driverUids, weekdays }: Rule, roster: Roster): boolean {
  return driverUids.some((uid) =>
    roster.driver(uid).unavailableWeekdays.some((day) => weekdays.includes(day)),
  );
}

/**
 * Plain round-robin: fills one rule's slots to the maximum, in its drivers' order, carrying on from
 * its earlier shifts. Gives how many turns had to be skipped.
 */
export function* takeTurns(draft: Draft, rule: Rule, slots: Slot[]): Work<number> {
  const { roster } = draft;
  let lastUid: string | undefined;
  let skippedTurns = 0;
  for (const slot of roster.slots.filter((each) => each.rule === rule)) {
    lastUid = lastToTakeTurn(slot, roster) ?? lastUid;
    if (!slots.includes(slot)) continue;

    const candidates = new Set(draft.candidatesFor(slot));
    for (const uid of lineAfter(lastUid, rule)) {
      if (draft.staffed(slot) >= rule.maxDrivers) break;
      const driver = roster.driver(uid);
      if (candidates.has(driver) && draft.tryAdd(driver, slot)) {
        lastUid = uid;
      } else {
        skippedTurns++;
      }
    }
    yield;
  }
  return skippedTurns;
}
