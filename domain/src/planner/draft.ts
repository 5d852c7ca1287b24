import { workingIn } from './staffing';
import { type Duty, dutyIn, type Roster, type RosterDriver } from '../schedule/roster';
import { firstBreach } from '../schedule/rulebook';
import type { Slot } from '../schedule/slots';
import type { Obstacles } from './obstacles';

/** A driver pencilled into a slot. Unlike a saved shift, the planner may still change it. */
export interface Seat {
  driver: RosterDriver;
  slot: Slot;
  duty: Duty;
}

interface OpenSlot {
  candidates: RosterDriver[];
  alreadyWorking: number;
  seats: Set<Seat>;
}

/** The plan so far. Each of its seats is also a duty in the roster, where the rulebook sees it. */
export class Draft {
  private readonly openSlots = new Map<Slot, OpenSlot>();
  private readonly seatsByDriver = new Map<RosterDriver, readonly Seat[]>();

  constructor(readonly roster: Roster) {}

  /** Every slot is opened before the first seat is added. */
  open(slot: Slot, obstacles: Obstacles): void {
    const candidates = slot.rule.driverUids
      .map((uid) => this.roster.driver(uid))
      .filter((driver) => !obstacles.between(driver, slot));
    const alreadyWorking = workingIn(slot, this.roster).length;
    this.openSlots.set(slot, { candidates, alreadyWorking, seats: new Set() });
  }

  /** The rule's drivers whom only the draft's own seats could keep from the slot. */
  candidatesFor(slot: Slot): readonly RosterDriver[] {
    return this.opened(slot).candidates;
  }

  /** How many drivers work the slot, with saved shifts or in the draft. */
  staffed(slot: Slot): number {
    const { alreadyWorking, seats } = this.opened(slot);
    return alreadyWorking + seats.size;
  }

  isShort(slot: Slot): boolean {
    return this.staffed(slot) < slot.rule.minDrivers;
  }

  hasRoom(slot: Slot): boolean {
    return this.staffed(slot) < slot.rule.maxDrivers;
  }

  seatsIn(slot: Slot): Seat[] {
    return [...this.opened(slot).seats];
  }

  seatsOf(driver: RosterDriver): readonly Seat[] {
    return this.seatsByDriver.get(driver) ?? [];
  }

  /** Whether the rulebook lets one of the slot's candidates take it now. */
  fits(driver: RosterDriver, slot: Slot): boolean {
    return !firstBreach(dutyIn(slot, driver.uid), this.roster);
  }

  add(driver: RosterDriver, slot: Slot): Seat {
    const seat = { driver, slot, duty: dutyIn(slot, driver.uid) };
    this.restore(seat);
    return seat;
  }

  remove(seat: Seat): void {
    this.roster.remove(seat.duty);
    this.opened(seat.slot).seats.delete(seat);
    const others = this.seatsOf(seat.driver).filter((other) => other !== seat);
    this.seatsByDriver.set(seat.driver, others);
  }

  /** Undoes `remove`. */
  restore(seat: Seat): void {
    this.roster.add(seat.duty);
    this.opened(seat.slot).seats.add(seat);
    this.seatsByDriver.set(seat.driver, [...this.seatsOf(seat.driver), seat]);
  }

  private opened(slot: Slot): OpenSlot {
    const opened = this.openSlots.get(slot);
    if (!opened) throw new Error(`The slot on ${slot.when.date} is not part of the draft.`);
    return opened;
  }
}
