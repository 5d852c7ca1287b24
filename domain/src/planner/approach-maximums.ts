import type { Work } from '../async/work';
import { groupBy } from '../lists/group-by';
import type { Slot } from '../schedule/slots';
import { fillByChains } from './chains';
import type { Draft } from './draft';
import { fillWithFreeDrivers, maximumOf, minimumOf, type Target } from './fill';
import { mondayOfSlot } from './workload';

/** Going up in stages keeps the first days of a week from taking all of its spare hours. */
const STAGES = [0.25, 0.5, 0.75, 1];

/**
 * In a week with more candidates than this, or through other weeks, a chain takes far longer to
 * find than an optional seat is worth.
 */
const MAX_CANDIDATES_FOR_CHAINS = 2500;

function partWayUp(stage: number): Target {
  return (slot) => minimumOf(slot) + Math.ceil(stage * (maximumOf(slot) - minimumOf(slot)));
}

function* raiseWeek(draft: Draft, week: Slot[], otherWeeks: Slot[]): Work {
  const isSmall = draft.countCandidates(week) <= MAX_CANDIDATES_FOR_CHAINS;
  let rising = week;
  for (const targetOf of STAGES.map(partWayUp)) {
    yield* fillWithFreeDrivers(draft, rising, targetOf);
    if (isSmall) yield* fillByChains(draft, rising, targetOf, otherWeeks);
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
