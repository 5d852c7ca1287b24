import { groupBy } from '../lists/group-by';
import type { SlotKey } from '../schedule/coverage';
import { dutyIn, type Roster, type RosterDriver } from '../schedule/roster';
import { firstBreach, type ShiftRuleCode } from '../schedule/rulebook';
import type { Slot } from '../schedule/slots';
import { hasShiftFor } from './staffing';

/** A slot that a driver was taken out of. */
export interface Exclusion extends SlotKey {
  driverUid: string;
}

export type Obstacle = ShiftRuleCode | 'taken_out';

/** What keeps a driver from a slot: the rulebook, or a person's decision. */
export class Obstacles {
  private readonly exclusions: Map<Slot | undefined, Exclusion[]>;

  constructor(
    private readonly roster: Roster,
    exclusions: Exclusion[],
  ) {
    this.exclusions = groupBy(exclusions, ({ ruleId, date }) => roster.slotOf(ruleId, date));
  }

  between(driver: RosterDriver, slot: Slot): Obstacle | undefined {
    const breach = firstBreach(dutyIn(slot, driver.uid), this.roster);
    if (breach) return breach;
    const wasGivenOtherHours = hasShiftFor(driver.uid, slot, this.roster);
    return wasGivenOtherHours || this.isExcluded(driver, slot) ? 'taken_out' : undefined;
  }

  private isExcluded(driver: RosterDriver, slot: Slot): boolean {
    return this.exclusions.get(slot)?.some(({ driverUid }) => driverUid === driver.uid) ?? false;
  }
}
