import type { Work } from '../async/work';
import type { RosterDriver } from '../schedule/roster';
import type { Slot } from '../schedule/slots';
import { addByChain } from './chains';
import { type Draft, seatFor } from './draft';
import { minimumOf } from './fill';

/** How much of its minimum a slot has, from 0 to 1. */
function shareOf(draft: Draft, slot: Slot): number {
  const staffed = draft.staffed(slot);
  return staffed >= minimumOf(slot) ? 1 : staffed / minimumOf(slot);
}

/** The worst-off slot takes a driver from one that stays better off than it was, and so on. */
function* levelSlots(draft: Draft, slots: Slot[]): Work {
  const deadEnds = new Set<Slot>();
  const worstOff = (): Slot | undefined =>
    slots
      .filter((slot) => draft.canGrow(slot, minimumOf(slot)) && !deadEnds.has(slot))
      .sort((a, b) => shareOf(draft, a) - shareOf(draft, b))[0];

  for (let slot = worstOff(); slot; slot = worstOff()) {
    const share = shareOf(draft, slot);
    yield* addByChain(draft, slot, {
      deadEnds,
      canSpare: (other) => shareOf(draft, other) > share,
    });
  }
}

/** The driver gives up as many seats as it takes, but only where a colleague stays behind. */
function tryFreeing(draft: Draft, driver: RosterDriver, slot: Slot): boolean {
  const shared = draft.seatsAround(driver, slot).filter((seat) => draft.staffed(seat.slot) > 1);
  const taken = seatFor(driver, slot);
  if (!draft.allows(shared, [taken])) return false;
  draft.replace(shared, [taken]);
  for (const seat of shared) draft.tryAdd(driver, seat.slot);
  return true;
}

function* freeAnyone(draft: Draft, slot: Slot): Work {
  for (const driver of draft.candidatesFor(slot)) {
    if (tryFreeing(draft, driver, slot)) return;
    yield;
  }
}

/** Gives one driver to each slot that needs some and has none, without emptying another. */
export function* giveFirstDrivers(draft: Draft, slots: Slot[]): Work {
  const hasDriver = (slot: Slot): boolean => draft.staffed(slot) > 0;
  for (const slot of slots.filter((each) => shareOf(draft, each) === 0)) {
    yield* addByChain(draft, slot, { deadEnds: new Set(), canSpare: hasDriver });
    if (!hasDriver(slot)) yield* freeAnyone(draft, slot);
  }
}

/** Shares out the empty seats. It adds to their number only to give an empty slot its first driver. */
export function* spreadShortage(draft: Draft, slots: Slot[]): Work {
  yield* levelSlots(draft, slots);

  const empty = slots.filter((slot) => shareOf(draft, slot) === 0);
  for (const slot of empty) yield* freeAnyone(draft, slot);
  if (empty.some((slot) => draft.staffed(slot) > 0)) yield* levelSlots(draft, slots);
}
