import type { Work } from '../async/work';
import { groupBy } from '../lists/group-by';
import { coverageOf, type Crew, healthOf } from '../schedule/coverage';
import type { Roster } from '../schedule/roster';
import type { ShortSlot } from '../schedule/rule';
import type { Slot } from '../schedule/slots';
import { countOf } from '../text/count-of';
import type { Obstacle, Obstacles } from './obstacles';
import { workingIn } from './staffing';

/** A driver with no obstacle is only left out of a required seat when a later slot needs them. */
type Reason = Obstacle | 'kept_for_later';

/** In the order that they are told. Generated shifts are planned without vehicles. */
const REASONS: [Reason, string][] = [
  ['time_off', 'on time off'],
  ['unavailable_day', 'not available that weekday'],
  ['weekly_hours', 'at the weekly limit'],
  ['kept_for_later', 'kept for a later shift'],
  ['overlap', 'on another shift'],
  ['rest', 'needing rest'],
  ['taken_out', 'taken off this shift'],
  ['max_drivers', 'kept out by the maximum'],
  ['shift_length', 'kept out by the shift’s length as the clocks change'],
  ['driver_inactive', 'deactivated'],
];

/** "2 on time off, 1 at the weekly limit" */
function whyShort(slot: Slot, roster: Roster, obstacles: Obstacles): string {
  const { driverUids, minDrivers } = slot.rule;
  const working = new Set(workingIn(slot, roster));
  const keptOut = groupBy(
    driverUids.filter((uid) => !working.has(uid)),
    (uid): Reason => obstacles.between(roster.driver(uid), slot) ?? 'kept_for_later',
  );
  const reasons = REASONS.flatMap(([obstacle, words]) => {
    const uids = keptOut.get(obstacle);
    return uids ? [`${uids.length} ${words}`] : [];
  });

  if (driverUids.length === 0) return 'The rule has no drivers';
  if (driverUids.length < minDrivers) {
    reasons.unshift(`The rule has only ${countOf(driverUids.length, 'driver')}`);
  }
  return reasons.join(', ');
}

function crewsOf(roster: Roster): Crew[] {
  const duties = [...roster.drivers.values()].flatMap((driver) => driver.duties);
  return [...groupBy(duties, (duty) => duty.when)].map(([{ start, end }, crew]) => ({
    start,
    end,
    driverUids: crew.map((duty) => duty.driverUid),
  }));
}

/** The slots below their minimum, except those that the drivers of an overlapping rule cover. */
export function* findShortSlots(
  slots: Slot[],
  roster: Roster,
  obstacles: Obstacles,
): Work<ShortSlot[]> {
  const crews = crewsOf(roster);
  const absences = [...roster.drivers.values()].flatMap((driver) => driver.absences);
  const shortSlots: ShortSlot[] = [];
  for (const slot of slots) {
    yield;
    if (workingIn(slot, roster).length >= slot.rule.minDrivers) continue;
    const coverage = coverageOf(slot, crews, roster.timezone, absences);
    if (healthOf(coverage) === 'healthy') continue;
    shortSlots.push({ ...coverage, why: whyShort(slot, roster, obstacles) });
  }
  return shortSlots;
}
