/**
 * Chains stop when everyone's spare hours are too few for one more shift. Random swaps move those
 * hours around until some add up to a shift. No swap loses a seat.
 */
import type { Work } from '../async/work';
import type { CalendarDate } from '../calendar/dates';
import type { RosterDriver } from '../schedule/roster';
import type { Slot } from '../schedule/slots';
import { type Draft, type Seat, seatFor } from './draft';
import { minimumOf } from './fill';
import { seatsInTheWay } from './in-the-way';
import { pickFrom, type Random } from './random';
import { hasHoursFor, spareMinutes } from './workload';

const COLLEAGUES_ASKED = 8;
const OFFERS_BETWEEN_PAUSES = 50;

/** Swaps seats among the slots of one week. */
export class WeekOfSwaps {
  private readonly choices = new Map<RosterDriver, Slot[]>();

  constructor(
    private readonly draft: Draft,
    private readonly monday: CalendarDate,
    private readonly slots: Slot[],
    private readonly random: Random,
  ) {
    for (const slot of slots) {
      for (const driver of draft.candidatesFor(slot)) {
        this.choices.set(driver, [...this.choicesOf(driver), slot]);
      }
    }
  }

  /** Makes about this many offers. Most go to drivers with hours to spare, the rest for empty seats. */
  *shuffle(offers: number): Work {
    const { draft, monday, random } = this;
    let made = 0;
    while (made < offers) {
      const short = this.slots.filter((slot) => this.isShort(slot));
      if (short.length === 0) return;
      const drivers = [...this.choices.keys()];
      for (const driver of drivers.filter((each) => spareMinutes(each, monday) > 0)) {
        this.offer(driver, pickFrom(this.choicesOf(driver), random));
        if (++made % OFFERS_BETWEEN_PAUSES === 0) yield;
      }
      for (const slot of short) {
        this.offer(pickFrom(draft.candidatesFor(slot), random), slot);
        if (++made % OFFERS_BETWEEN_PAUSES === 0) yield;
      }
    }
  }

  /**
   * The driver takes an empty seat in the slot, or else a colleague's. If they give up a seat of
   * their own for it, that one is left empty or goes to the colleague.
   */
  private offer(driver: RosterDriver | undefined, slot: Slot | undefined): void {
    if (!driver || !slot) return;
    const own = this.seatToGiveUp(driver, slot);
    if (!hasHoursFor(driver, slot, own?.slot)) return;
    const taken = seatFor(driver, slot);
    if (this.isShort(slot)) return this.trySwap(own ? [own] : [], [taken]);

    const theirs = this.seatToTake(slot, own);
    if (!theirs || theirs.driver === driver) return;
    if (own) this.trySwap([own, theirs], [taken, seatFor(theirs.driver, own.slot)]);
    else this.trySwap([theirs], [taken]);
  }

  /** The seat of a random colleague in the slot, who looks able to take the other seat in return. */
  private seatToTake(slot: Slot, inReturn: Seat | undefined): Seat | undefined {
    for (let asked = 0; asked < COLLEAGUES_ASKED; asked++) {
      const seat = pickFrom(this.draft.seatsIn(slot), this.random);
      if (!seat || !inReturn) return seat;
      const isCandidate = this.choicesOf(seat.driver).includes(inReturn.slot);
      if (isCandidate && seatsInTheWay(this.draft, seat.driver, inReturn.slot).includes(seat))
        return seat;
    }
    return undefined;
  }

  /** Giving up nothing is one of the choices, for a driver who has the hours. */
  private seatToGiveUp(driver: RosterDriver, slot: Slot): Seat | undefined {
    const seats = seatsInTheWay(this.draft, driver, slot).filter((seat) =>
      this.slots.includes(seat.slot),
    );
    return pickFrom(hasHoursFor(driver, slot) ? [undefined, ...seats] : seats, this.random);
  }

  private trySwap(oldSeats: Seat[], newSeats: Seat[]): void {
    if (!this.draft.allows(oldSeats, newSeats)) return;
    this.draft.replace(oldSeats, newSeats);
    for (const { driver } of oldSeats) this.takeEmptySeats(driver);
  }

  private takeEmptySeats(driver: RosterDriver): void {
    for (const slot of this.choicesOf(driver)) {
      if (this.isShort(slot)) this.draft.tryAdd(driver, slot);
    }
  }

  private choicesOf(driver: RosterDriver): Slot[] {
    return this.choices.get(driver) ?? [];
  }

  private isShort(slot: Slot): boolean {
    return this.draft.canGrow(slot, minimumOf(slot));
  }
}
