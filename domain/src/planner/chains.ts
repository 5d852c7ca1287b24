/**
 * When nobody is free for a slot, a driver moves over from another slot, someone else moves into
 * the seat that they left, and so on until a free driver ends the chain.
 */
import type { Work } from '../async/work';
import type { Slot } from '../schedule/slots';
import { type Draft, type Seat, seatFor } from './draft';
import type { Target } from './fill';
import { seatsInTheWay } from './in-the-way';

interface Chain {
  left: Seat[];
  taken: Seat[];
}

interface ChainSearch {
  /** The slots that failed searches reached. Searching on from them would fail again. */
  deadEnds: Set<Slot>;
  /** Whether a chain may also end by leaving this slot as it now is, a driver down. */
  canSpare?: (slot: Slot) => boolean;
}

function addAnyoneFree(draft: Draft, slot: Slot): boolean {
  return draft.candidatesFor(slot).some((driver) => draft.tryAdd(driver, slot));
}

/** Makes one more move, and keeps it if the chain can end there. */
function tryLastMove(draft: Draft, left: Seat, taken: Seat, { canSpare }: ChainSearch): boolean {
  draft.replace([left], [taken]);
  if (addAnyoneFree(draft, left.slot) || canSpare?.(left.slot)) return true;
  draft.replace([taken], [left]);
  return false;
}

/** Adds one driver to the slot by the shortest chain. If there is none, the slot is a dead end. */
export function* addByChain(draft: Draft, slot: Slot, search: ChainSearch): Work {
  yield;
  if (search.deadEnds.has(slot) || addAnyoneFree(draft, slot)) return;

  // A breadth-first search, by the slot left vacant. The loop also visits the entries that it adds.
  const chains = new Map<Slot, Chain>([[slot, { left: [], taken: [] }]]);
  for (const [vacant, chain] of chains) {
    draft.replace(chain.left, chain.taken);
    for (const driver of draft.candidatesFor(vacant)) {
      for (const left of seatsInTheWay(draft, driver, vacant)) {
        if (chains.has(left.slot) || search.deadEnds.has(left.slot)) continue;
        const taken = seatFor(driver, vacant);
        if (!draft.allows([left], [taken])) continue;
        if (tryLastMove(draft, left, taken, search)) return;
        chains.set(left.slot, { left: [...chain.left, left], taken: [...chain.taken, taken] });
      }
    }
    draft.replace(chain.taken, chain.left);
    yield;
  }
  for (const reached of chains.keys()) search.deadEnds.add(reached);
}

/** Adds a driver to each slot in turn, until all have reached their target or a dead end. */
export function* fillByChains(
  draft: Draft,
  slots: Slot[],
  targetOf: Target,
  leaveAlone: Slot[] = [],
): Work {
  const deadEnds = new Set(leaveAlone);
  const isWaiting = (slot: Slot): boolean =>
    draft.canGrow(slot, targetOf(slot)) && !deadEnds.has(slot);
  while (slots.some(isWaiting)) {
    for (const slot of slots.filter(isWaiting)) yield* addByChain(draft, slot, { deadEnds });
  }
}
