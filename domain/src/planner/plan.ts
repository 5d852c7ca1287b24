import { groupBy } from '../lists/group-by';
import type { Duty, Roster } from '../schedule/roster';
import type { ShortSlot } from '../schedule/rule';
import { withBestVehicle } from '../schedule/rulebook';
import type { Slot } from '../schedule/slots';
import { Draft } from './draft';
import { type Exclusion, Obstacles } from './obstacles';
import { findShortSlots } from './short-slots';
import { takeTurns } from './take-turns';
import type { Work } from './work';

export interface PlanRequest {
  /** Holds every driver of the company. The plan's duties are added to it. */
  roster: Roster;
  /** The roster's slots to fill, earliest first. */
  slots: Slot[];
  /** Slots that will be filled some other time. No top-up takes a driver whom their minimums need. */
  laterSlots: Slot[];
  exclusions: Exclusion[];
}

export interface Plan {
  /** The shifts to create, earliest first. */
  duties: Duty[];
  shortSlots: ShortSlot[];
}

function* giveUsualVehicles(duties: Duty[], roster: Roster): Work<Duty[]> {
  const equipped: Duty[] = [];
  for (const duty of duties) {
    const withVehicle = withBestVehicle(duty, roster);
    roster.remove(duty);
    roster.add(withVehicle);
    equipped.push(withVehicle);
    yield;
  }
  return equipped;
}

/** Fills empty seats, and moves no saved shift. The same request always gives the same plan. */
export function* planShifts({ roster, slots, exclusions }: PlanRequest): Work<Plan> {
  const obstacles = new Obstacles(roster, exclusions);
  const draft = new Draft(roster);
  for (const slot of slots) draft.open(slot, obstacles);
  for (const [rule, own] of groupBy(slots, (slot) => slot.rule)) yield* takeTurns(draft, rule, own);
  const duties = slots.flatMap((slot) => draft.seatsIn(slot)).map((seat) => seat.duty);
  return {
    duties: yield* giveUsualVehicles(duties, roster),
    shortSlots: yield* findShortSlots(slots, roster, obstacles),
  };
}
