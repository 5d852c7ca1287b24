import { type CalendarDate, DAY_MS } from '../calendar/dates';
import { type Span, spanOfRecord } from '../calendar/span';
import type { Vehicle } from '../fleet/vehicle';
import { keptIn } from '../lists/kept-in';
import type { Member } from '../team/member';
import type { Absence } from '../time-off/absence';
import type { Shift } from './shift';
import { closestSlot, type Slot } from './slots';
import { type Timing, timingOfSpan } from './timing';

/** A shift, saved or only proposed, as the rulebook sees it. */
export interface Duty {
  driverUid: string;
  vehicleId: string | null;
  ruleId: string | null;
  when: Timing;
}

type DriverFacts = Pick<
  Member,
  | 'uid'
  | 'displayName'
  | 'phone'
  | 'active'
  | 'maxHoursPerWeek'
  | 'unavailableWeekdays'
  | 'usualVehicleId'
>;
type VehicleFacts = Pick<Vehicle, 'id' | 'unitNumber' | 'status'>;
type ShiftFacts = Pick<Shift, 'id' | 'driverUid' | 'vehicleId' | 'ruleId' | 'start' | 'end'>;

/** Shifts of one rule, or of none, at the same times. */
interface ShiftGroup extends Pick<Shift, 'ruleId' | 'start' | 'end'> {
  driverUids: string[];
}

export interface RosterDriver extends DriverFacts {
  absences: Absence[];
  /** Earliest first. */
  duties: Duty[];
  minutesByWeek: Map<CalendarDate, number>;
}

export interface RosterVehicle extends VehicleFacts {
  /** Earliest first. */
  duties: Duty[];
}

export interface RosterFacts {
  timezone: string;
  minRestHours: number;
  slots: Slot[];
  /** The drivers and vehicles that will be asked about. The shifts of others only take seats. */
  drivers: DriverFacts[];
  vehicles: VehicleFacts[];
  /** Scheduled shifts only. */
  shifts: ShiftFacts[];
  /** More scheduled shifts, in brief. They take seats, and cannot be asked about or left out. */
  otherShifts?: ShiftGroup[];
  absences: Absence[];
}

/** No shift is this long, and no company asks for a longer rest. */
const NEARBY_MS = DAY_MS;

/** A binary search, in duties that are in order of their start. */
function countStartingBefore(instant: number, duties: readonly Duty[]): number {
  let low = 0;
  let high = duties.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((duties[middle]?.when.start ?? instant) < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Of a driver's or a vehicle's duties, those that could overlap the span or cut a rest short. */
export function dutiesNear({ duties }: { duties: readonly Duty[] }, span: Span): Duty[] {
  return duties.slice(
    countStartingBefore(span.start - 2 * NEARBY_MS, duties),
    countStartingBefore(span.end + NEARBY_MS, duties),
  );
}

function insertInto(duties: Duty[] | undefined, duty: Duty): void {
  duties?.splice(countStartingBefore(duty.when.start, duties), 0, duty);
}

function removeFrom(duties: Duty[] | undefined, duty: Duty): void {
  duties?.splice(duties.indexOf(duty), 1);
}

/** How many duties each driver has in a slot. */
type Seats = Map<string, number>;

function countSeat(seats: Seats | undefined, driverUid: string, change: 1 | -1): void {
  const duties = (seats?.get(driverUid) ?? 0) + change;
  if (duties > 0) seats?.set(driverUid, duties);
  else seats?.delete(driverUid);
}

/** Who works when, in which seat and with which vehicle: everything the rulebook looks at. */
export class Roster {
  readonly timezone: string;
  readonly minRestHours: number;
  readonly slots: Slot[];
  readonly drivers = new Map<string, RosterDriver>();
  readonly vehicles = new Map<string, RosterVehicle>();
  private readonly dutyByShiftId = new Map<string, Duty>();
  private readonly slotsByRule = new Map<string, Map<CalendarDate, Slot>>();
  private readonly seats = new Map<Slot, Seats>();
  /** Most shifts share their times with many others, and timezone arithmetic is slow. */
  private readonly timings = new Map<string, Timing>();

  constructor(facts: RosterFacts) {
    this.timezone = facts.timezone;
    this.minRestHours = facts.minRestHours;
    this.slots = facts.slots;
    for (const slot of facts.slots) {
      const byDate = this.slotsByRule.get(slot.rule.id) ?? new Map<CalendarDate, Slot>();
      this.slotsByRule.set(slot.rule.id, byDate.set(slot.when.date, slot));
      this.seats.set(slot, new Map());
    }
    for (const driver of facts.drivers) {
      this.drivers.set(driver.uid, {
        absences: [],
        duties: [],
        minutesByWeek: new Map(),
        ...driver,
      });
    }
    for (const vehicle of facts.vehicles) this.vehicles.set(vehicle.id, { duties: [], ...vehicle });
    for (const absence of facts.absences)
      this.drivers.get(absence.driverUid)?.absences.push(absence);
    this.addShifts(facts.shifts);
    for (const group of facts.otherShifts ?? []) this.seatGroup(group);
  }

  driver(uid: string): RosterDriver {
    const driver = this.drivers.get(uid);
    if (!driver) throw new Error(`Driver ${uid} was not loaded into the roster.`);
    return driver;
  }

  vehicle(id: string): RosterVehicle {
    const vehicle = this.vehicles.get(id);
    if (!vehicle) throw new Error(`Vehicle ${id} was not loaded into the roster.`);
    return vehicle;
  }

  dutyOf(shiftId: string): Duty {
    const duty = this.dutyByShiftId.get(shiftId);
    if (!duty) throw new Error(`Shift ${shiftId} was not loaded into the roster.`);
    return duty;
  }

  slotOf(ruleId: string, date: CalendarDate): Slot | undefined {
    return this.slotsByRule.get(ruleId)?.get(date);
  }

  /** The one slot whose maximum the duty counts against. */
  seatOf(duty: Pick<Duty, 'ruleId' | 'when'>): Slot | undefined {
    const ownSlot = duty.ruleId ? this.slotOf(duty.ruleId, duty.when.date) : undefined;
    return ownSlot ?? closestSlot(duty.when, this.slots);
  }

  /** Distinct drivers: two shifts of one driver share a seat. */
  seatsTaken(slot: Slot): number {
    return this.seats.get(slot)?.size ?? 0;
  }

  seatedIn(slot: Slot): string[] {
    return [...(this.seats.get(slot)?.keys() ?? [])];
  }

  isSeated(driverUid: string, slot: Slot): boolean {
    return this.seats.get(slot)?.has(driverUid) ?? false;
  }

  add(duty: Duty): void {
    insertInto(this.drivers.get(duty.driverUid)?.duties, duty);
    if (duty.vehicleId) insertInto(this.vehicles.get(duty.vehicleId)?.duties, duty);
    this.count(duty, 1);
  }

  /** Takes the very object that `add` was given or `dutyOf` returned. */
  remove(duty: Duty): void {
    removeFrom(this.drivers.get(duty.driverUid)?.duties, duty);
    if (duty.vehicleId) removeFrom(this.vehicles.get(duty.vehicleId)?.duties, duty);
    this.count(duty, -1);
  }

  /** Asks a question as if the shift did not exist. */
  without<Answer>(shiftId: string, ask: () => Answer): Answer {
    const duty = this.dutyByShiftId.get(shiftId);
    if (duty) this.remove(duty);
    const answer = ask();
    if (duty) this.add(duty);
    return answer;
  }

  addShifts(shifts: ShiftFacts[]): void {
    for (const shift of shifts) {
      const { driverUid, vehicleId, ruleId } = shift;
      const duty = { driverUid, vehicleId, ruleId, when: this.timingOf(shift) };
      this.dutyByShiftId.set(shift.id, duty);
      this.add(duty);
    }
  }

  private seatGroup(group: ShiftGroup): void {
    const seats = this.seatsFor({ ruleId: group.ruleId, when: this.timingOf(group) });
    for (const driverUid of group.driverUids) countSeat(seats, driverUid, 1);
  }

  private timingOf(record: Pick<Shift, 'start' | 'end'>): Timing {
    return keptIn(this.timings, record.start + record.end, () =>
      timingOfSpan(spanOfRecord(record), this.timezone),
    );
  }

  private seatsFor(duty: Pick<Duty, 'ruleId' | 'when'>): Seats | undefined {
    const slot = this.seatOf(duty);
    return slot && this.seats.get(slot);
  }

  private count(duty: Duty, change: 1 | -1): void {
    const minutesByWeek = this.drivers.get(duty.driverUid)?.minutesByWeek;
    for (const { monday, minutes } of duty.when.weeks) {
      minutesByWeek?.set(monday, (minutesByWeek.get(monday) ?? 0) + change * minutes);
    }
    countSeat(this.seatsFor(duty), duty.driverUid, change);
  }
}

/** The duty of a driver who takes a seat for the whole of a slot. */
export function dutyIn(slot: Slot, driverUid: string): Duty {
  return { driverUid, vehicleId: null, ruleId: slot.rule.id, when: slot.when };
}

export function dutyOfShift(shift: ShiftFacts, timezone: string): Duty {
  const { driverUid, vehicleId, ruleId } = shift;
  return { driverUid, vehicleId, ruleId, when: timingOfSpan(spanOfRecord(shift), timezone) };
}
