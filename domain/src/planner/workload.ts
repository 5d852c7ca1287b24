import { type CalendarDate, mondayOf } from '../calendar/dates';
import type { RosterDriver } from '../schedule/roster';
import type { Slot } from '../schedule/slots';

/** A driver's minutes in the week that a slot starts in, and in all of the roster's weeks. */
export interface Workload {
  week: number;
  total: number;
}

/** The Monday of the week that the slot starts in, without working it out again. */
export function mondayOfSlot({ when }: Slot): CalendarDate {
  return when.weeks[0]?.monday ?? mondayOf(when.date);
}

export function spareMinutes(driver: RosterDriver, monday: CalendarDate): number {
  return driver.maxHoursPerWeek * 60 - (driver.minutesByWeek.get(monday) ?? 0);
}

/**
 * Whether the weekly limit leaves the driver room for the slot, once they give up another. It only
 * spares the rulebook the questions whose answer is plainly no.
 */
export function hasHoursFor(driver: RosterDriver, slot: Slot, givenUp?: Slot): boolean {
  return slot.when.weeks.every(({ monday, minutes }) => {
    const freed = givenUp?.when.weeks.find((share) => share.monday === monday)?.minutes ?? 0;
    return minutes <= spareMinutes(driver, monday) + freed;
  });
}

export function workloadOf({ minutesByWeek }: RosterDriver, slot: Slot): Workload {
  let total = 0;
  for (const minutes of minutesByWeek.values()) total += minutes;
  return { week: minutesByWeek.get(mondayOfSlot(slot)) ?? 0, total };
}

/** The week counts first, so that nobody is made to catch up after a vacation or on joining. */
export function compareWorkloads(a: Workload, b: Workload): number {
  return a.week - b.week || a.total - b.total;
}

/** Leaves out the drivers who lack the hours for the slot. */
export function leastLoadedFirst(drivers: readonly RosterDriver[], slot: Slot): RosterDriver[] {
  return drivers
    .filter((driver) => hasHoursFor(driver, slot))
    .map((driver) => ({ driver, workload: workloadOf(driver, slot) }))
    .sort((a, b) => compareWorkloads(a.workload, b.workload))
    .map(({ driver }) => driver);
}
