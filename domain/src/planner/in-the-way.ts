/** Quick guesses at which changes are worth putting to the rulebook, which has the last word. */
import { overlaps } from '../calendar/span';
import type { RosterDriver } from '../schedule/roster';
import type { Slot } from '../schedule/slots';
import type { Draft, Seat } from './draft';
import { spareMinutes } from './workload';

/** Whether the driver's weekly limit leaves room for the slot, once they give up another. */
export function hasHoursFor(driver: RosterDriver, slot: Slot, givenUp?: Slot): boolean {
  return slot.when.weeks.every(({ monday, minutes }) => {
    const freed = givenUp?.when.weeks.find((share) => share.monday === monday)?.minutes ?? 0;
    return minutes <= spareMinutes(driver, monday) + freed;
  });
}

/** The driver's seats that might each be all that keeps them from the slot. */
export function seatsInTheWay(draft: Draft, driver: RosterDriver, slot: Slot): Seat[] {
  const around = draft.seatsAround(driver, slot);
  const overlapping = around.find((seat) => overlaps(seat.slot.when, slot.when));
  const suspects = overlapping ? [overlapping] : around;
  return suspects.filter((seat) => seat.slot !== slot && hasHoursFor(driver, slot, seat.slot));
}
