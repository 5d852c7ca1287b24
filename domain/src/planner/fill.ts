import type { Work } from '../async/work';
import { minutesOf } from '../calendar/span';
import type { Slot } from '../schedule/slots';
import type { Draft } from './draft';
import { leastLoadedFirst } from './workload';

/** How many drivers a step aims to have in a slot. */
export type Target = (slot: Slot) => number;

export const minimumOf: Target = (slot) => slot.rule.minDrivers;
export const maximumOf: Target = (slot) => slot.rule.maxDrivers;

/** Moves nobody. Shorter shifts go first, because the same hours then fill more seats. */
export function* fillWithFreeDrivers(draft: Draft, slots: Slot[], targetOf: Target): Work {
  for (const slot of [...slots].sort((a, b) => minutesOf(a.when) - minutesOf(b.when))) {
    const wantsMore = (): boolean => draft.canGrow(slot, targetOf(slot));
    if (!wantsMore()) continue;
    for (const driver of leastLoadedFirst(draft.candidatesFor(slot), slot)) {
      if (wantsMore()) draft.tryAdd(driver, slot);
    }
    yield;
  }
}
