import type { Work } from '../async/work';
import { minutesOf } from '../calendar/span';
import type { RosterDriver } from '../schedule/roster';
import type { Slot } from '../schedule/slots';
import { type Draft, type Seat, seatFor } from './draft';
import { compareWorkloads, leastLoadedFirst, workloadOf } from './workload';

const MAX_PASSES = 4;

/** Whether the driver, given this seat, would still work less than its holder does now. */
function wouldEvenOut(seat: Seat, driver: RosterDriver): boolean {
  const minutes = minutesOf(seat.slot.when);
  const { week, total } = workloadOf(driver, seat.slot);
  const withSeat = { week: week + minutes, total: total + minutes };
  return compareWorkloads(withSeat, workloadOf(seat.driver, seat.slot)) < 0;
}

/** Hands the seats of a slot's busiest drivers to the least busy. Gives how many changed hands. */
function evenOutSlot(draft: Draft, slot: Slot): number {
  const busiestFirst = [...draft.seatsIn(slot)].sort((a, b) =>
    compareWorkloads(workloadOf(b.driver, slot), workloadOf(a.driver, slot)),
  );
  let handedOver = 0;
  for (const driver of leastLoadedFirst(draft.candidatesFor(slot), slot)) {
    const seat = busiestFirst[handedOver];
    if (!seat || !wouldEvenOut(seat, driver)) break;
    const taken = seatFor(driver, slot);
    if (!draft.allows([seat], [taken])) continue;
    draft.replace([seat], [taken]);
    handedOver++;
  }
  return handedOver;
}

/** Changes who works, and never how many. */
export function* evenOutHours(draft: Draft, slots: Slot[]): Work {
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    let handedOver = 0;
    for (const slot of slots.filter((each) => draft.seatsIn(each).length > 0)) {
      handedOver += evenOutSlot(draft, slot);
      yield;
    }
    if (handedOver === 0) return;
  }
}
