import type { Work } from '../async/work';
import type { CalendarDate } from '../calendar/dates';
import { groupBy } from '../lists/group-by';
import { sumOf } from '../lists/sum-of';
import type { Slot } from '../schedule/slots';
import { fillByChains } from './chains';
import type { Draft } from './draft';
import { fillWithFreeDrivers, minimumOf } from './fill';
import { seededRandom } from './random';
import { WeekOfSwaps } from './swaps';
import { mondayOfSlot } from './workload';

// Effort is counted in offers and rounds, never in time, so a slow machine makes the same plan.
const USUAL_OFFERS = 2000;
const OFFERS_PER_CANDIDATE = { least: 2, most: 15 };
const MAX_ROUNDS = 12;
const MAX_FRUITLESS_ROUNDS = 4;
/** A large week's rounds are so long that fewer of them show that nothing more is to be had. */
const MAX_FRUITLESS_OFFERS = MAX_FRUITLESS_ROUNDS * USUAL_OFFERS;
const SEED = 1;

function offersInARound(draft: Draft, slots: Slot[]): number {
  const candidates = draft.countCandidates(slots);
  const { least, most } = OFFERS_PER_CANDIDATE;
  return Math.min(Math.max(USUAL_OFFERS, least * candidates), most * candidates);
}

function* searchWeek(draft: Draft, monday: CalendarDate, slots: Slot[]): Work {
  const swaps = new WeekOfSwaps(draft, monday, slots, seededRandom(SEED));
  const seatsFilled = (): number => sumOf(slots, (slot) => draft.staffed(slot));
  const offers = offersInARound(draft, slots);
  const patience = Math.min(MAX_FRUITLESS_ROUNDS, MAX_FRUITLESS_OFFERS / offers);

  let fruitlessRounds = 0;
  for (let round = 0; round < MAX_ROUNDS && fruitlessRounds < patience; round++) {
    const before = seatsFilled();
    yield* swaps.shuffle(offers);
    yield* fillByChains(draft, slots, minimumOf);
    fruitlessRounds = seatsFilled() > before ? 0 : fruitlessRounds + 1;
  }
}

/** Fills as many required seats as it can. Other slots may change drivers, but lose none. */
export function* meetMinimums(draft: Draft, slots: Slot[]): Work {
  yield* fillWithFreeDrivers(draft, slots, minimumOf);
  for (const [monday, week] of groupBy(slots, mondayOfSlot)) {
    if (week.some((slot) => draft.canGrow(slot, minimumOf(slot))))
      yield* searchWeek(draft, monday, week);
  }
}
