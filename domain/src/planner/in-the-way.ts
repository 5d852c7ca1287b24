import { overlaps } from '../calendar/span';
import type { RosterDriver } from '../schedule/roster';
import type { Slot } from '../schedule/slots';
import type { Draft, Seat } from './draft';
import { hasHoursFor } from './workload';

/**
 * The driver's seats that might each be all that keeps them from the slot. It is a quick guess at
 * which changes are worth putting to the rulebook.
 */
export function seatsInTheWay(draft: Draft, driver: RosterDriver, slot: Slot): Seat[] {
  const around = draft.seatsAround(driver, slot);
  const overlapping = around.find((seat) => overlaps(seat.slot.when, slot.when));
  const suspects = overlapping ? [overlapping] : around;
  return suspects.filter((seat) => seat.slot !== slot && hasHoursFor(driver, slot, seat.slot));
}
