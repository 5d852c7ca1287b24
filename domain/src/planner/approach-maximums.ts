import { groupBy } from '../lists/group-by';
import { mondayOfSlot } from './workload';
import type { Slot } from '../schedule/slots';
import { fillByChains } from './chains';
import type { Draft } from './draft';
import { fillWithFreeDrivers, maximumOf, minimumOf, type Target } from './fill';
import type { Work } from './work';

/** Going up in stages keeps the first days of a week from taking all of its spare hours. */
const STAGES = [0.25, 0.5, 0.75, 1];

function partWayUp(stage: number): Target {
  return (slot) => minimumOf(slot) + Math.ceil(stage * (maximumOf(slot) - minimumOf(slot)));
}

export function* approachMaximums(draft: Draft, slots: Slot[]): Work {
  for (const stage of STAGES) yield* fillWithFreeDrivers(draft, slots, partWayUp(stage));

  // Chains through other weeks take far longer to find than an optional seat is worth.
  for (const [monday, week] of groupBy(slots, mondayOfSlot)) {
    const otherWeeks = draft.roster.slots.filter((slot) => mondayOfSlot(slot) !== monday);
    yield* fillByChains(draft, week, maximumOf, otherWeeks);
  }
}
