import { groupBy } from '../lists/group-by';
import type { Slot } from '../schedule/slots';
import { fillByChains } from './chains';
import type { Draft } from './draft';
import { fillWithFreeDrivers, maximumOf, minimumOf, type Target } from './fill';
import type { Work } from './work';
import { mondayOfSlot } from './workload';

/** Going up in stages keeps the first days of a week from taking all of its spare hours. */
const STAGES = [0.25, 0.5, 0.75, 1];

function partWayUp(stage: number): Target {
  return (slot) => minimumOf(slot) + Math.ceil(stage * (maximumOf(slot) - minimumOf(slot)));
}

function* raiseWeek(draft: Draft, week: Slot[], otherWeeks: Slot[]): Work {
  let rising = week;
  for (const targetOf of STAGES.map(partWayUp)) {
    yield* fillWithFreeDrivers(draft, rising, targetOf);
    // Chains through other weeks take far longer to find than an optional seat is worth.
    yield* fillByChains(draft, rising, targetOf, otherWeeks);
    rising = rising.filter((slot) => draft.staffed(slot) >= targetOf(slot));
  }
}

/** Fills the optional seats, between each slot's minimum and its maximum. */
export function* approachMaximums(draft: Draft, slots: Slot[]): Work {
  for (const [monday, week] of groupBy(slots, mondayOfSlot)) {
    const otherWeeks = draft.roster.slots.filter((slot) => mondayOfSlot(slot) !== monday);
    yield* raiseWeek(draft, week, otherWeeks);
  }
}
