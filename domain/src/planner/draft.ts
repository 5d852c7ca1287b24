import { type CalendarDate, mondayOf, oneDay, widen } from '../calendar/dates';
import { sumOf } from '../lists/sum-of';
import { type Duty, dutyIn, type Roster, type RosterDriver } from '../schedule/roster';
import { firstBreach } from '../schedule/rulebook';
import type { Slot } from '../schedule/slots';
import type { Obstacles } from './obstacles';
import { workingIn } from './staffing';
import { hasHoursFor } from './workload';

/** A driver pencilled into a slot. Unlike a saved shift, the planner may still change it. */
export interface Seat {
  driver: RosterDriver;
  slot: Slot;
  duty: Duty;
}

export function seatFor(driver: RosterDriver, slot: Slot): Seat {
  return { driver, slot, duty: dutyIn(slot, driver.uid) };
}

type SeatsByDriver = Map<RosterDriver, Seat[]>;

interface OpenSlot {
  candidates: RosterDriver[];
  alreadyWorking: number;
  seats: Seat[];
  /** The weeks whose hours it uses, or in which it can cut a rest short. */
  weeksAffected: SeatsByDriver[];
}

/** A night shift and the longest rest together reach two dates away. */
const REACH_DAYS = 2;

function mondaysAffectedBy({ when }: Slot): CalendarDate[] {
  const { from, to } = widen(oneDay(when.date), REACH_DAYS);
  return [...new Set([mondayOf(from), mondayOf(to)])];
}

/** The plan so far. Each of its seats is also a duty in the roster, where the rulebook sees it. */
export class Draft {
  private readonly openSlots = new Map<Slot, OpenSlot>();
  private readonly weeks = new Map<CalendarDate, SeatsByDriver>();

  constructor(readonly roster: Roster) {}

  /** Every slot is opened before the first seat is added. */
  open(slot: Slot, obstacles: Obstacles): void {
    const candidates = slot.rule.driverUids
      .map((uid) => this.roster.driver(uid))
      .filter((driver) => hasHoursFor(driver, slot) && !obstacles.between(driver, slot));
    const alreadyWorking = workingIn(slot, this.roster).length;
    const weeksAffected = mondaysAffectedBy(slot).map((monday) => this.week(monday));
    this.openSlots.set(slot, { candidates, alreadyWorking, seats: [], weeksAffected });
  }

  /** The rule's drivers whom only the draft's own seats could keep from the slot. */
  candidatesFor(slot: Slot): readonly RosterDriver[] {
    return this.opened(slot).candidates;
  }

  /** The size of a search over these slots. A driver counts once for each of them. */
  countCandidates(slots: Slot[]): number {
    return sumOf(slots, (slot) => this.candidatesFor(slot).length);
  }

  seatsIn(slot: Slot): readonly Seat[] {
    return this.opened(slot).seats;
  }

  /** Every seat of the driver's that may bear on whether they can take the slot. */
  seatsAround(driver: RosterDriver, slot: Slot): readonly Seat[] {
    const [first = [], second] = slot.when.weeks.map(({ monday }) =>
      this.weeks.get(monday)?.get(driver),
    );
    return second ? [...first, ...second.filter((seat) => !first.includes(seat))] : first;
  }

  /** How many drivers work the slot, with saved shifts or in the draft. */
  staffed(slot: Slot): number {
    const { alreadyWorking, seats } = this.opened(slot);
    return alreadyWorking + seats.length;
  }

  /** Whether the slot has fewer drivers than this, and a candidate who is not yet one of them. */
  canGrow(slot: Slot, target: number): boolean {
    const { candidates, alreadyWorking, seats } = this.opened(slot);
    return alreadyWorking + seats.length < target && seats.length < candidates.length;
  }

  /** Seats one of the slot's candidates, if the rulebook allows it. */
  tryAdd(driver: RosterDriver, slot: Slot): boolean {
    if (!hasHoursFor(driver, slot)) return false;
    const seat = seatFor(driver, slot);
    if (firstBreach(seat.duty, this.roster)) return false;
    this.add(seat);
    return true;
  }

  /** Whether the rulebook would allow the new seats once the old ones were gone. */
  allows(oldSeats: readonly Seat[], newSeats: readonly Seat[]): boolean {
    const allowed: Duty[] = [];
    for (const { duty } of oldSeats) this.roster.remove(duty);
    for (const { duty } of newSeats) {
      if (firstBreach(duty, this.roster)) break;
      this.roster.add(duty);
      allowed.push(duty);
    }
    for (const duty of allowed) this.roster.remove(duty);
    for (const { duty } of oldSeats) this.roster.add(duty);
    return allowed.length === newSeats.length;
  }

  /** Checks nothing: ask `allows` first. */
  replace(oldSeats: readonly Seat[], newSeats: readonly Seat[]): void {
    for (const seat of oldSeats) this.remove(seat);
    for (const seat of newSeats) this.add(seat);
  }

  clear(slot: Slot): void {
    this.replace([...this.seatsIn(slot)], []);
  }

  private add(seat: Seat): void {
    this.roster.add(seat.duty);
    for (const seats of this.listsOf(seat)) seats.push(seat);
  }

  private remove(seat: Seat): void {
    this.roster.remove(seat.duty);
    for (const seats of this.listsOf(seat)) seats.splice(seats.indexOf(seat), 1);
  }

  private listsOf({ driver, slot }: Seat): Seat[][] {
    const { seats, weeksAffected } = this.opened(slot);
    const ofDriver = weeksAffected.map((week) => {
      const list = week.get(driver) ?? [];
      week.set(driver, list);
      return list;
    });
    return [seats, ...ofDriver];
  }

  private week(monday: CalendarDate): SeatsByDriver {
    const week = this.weeks.get(monday) ?? new Map<RosterDriver, Seat[]>();
    this.weeks.set(monday, week);
    return week;
  }

  private opened(slot: Slot): OpenSlot {
    const opened = this.openSlots.get(slot);
    if (!opened) throw new Error(`The slot on ${slot.when.date} is not part of the draft.`);
    return opened;
  }
}
