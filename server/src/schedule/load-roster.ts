import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  addDays,
  type DateRange,
  mondayOf,
  rangeOver,
  weekOf,
  widen,
} from '@dutylane/domain/calendar/dates';
import { Roster, type RosterFacts } from '@dutylane/domain/schedule/roster';
import type { Rule } from '@dutylane/domain/schedule/rule';
import { and, or, type SQL, sql } from 'drizzle-orm';
import { inBatches } from '../database/rows';
import { inCompany, isAnyOf, type Scope } from '../database/scope';
import { shifts } from '../database/tables/schedule';
import { members } from '../database/tables/team';
import { vehicles } from '../database/tables/vehicles';
import { loadAbsences } from '../time-off/request-queries';
import { driversOfGroup, isScheduled, startsIn } from './shift-queries';
import { loadSlots } from './slot-queries';

/** A night shift and the longest rest together reach two dates away. */
const REACH_DAYS = 2;

/** Only the shifts of these drivers and vehicles can be looked up or edited in the roster. */
interface RosterOptions {
  /** The drivers who will be checked. Everyone, if left out. */
  driverUids?: string[];
  /** The vehicles that will be checked, besides the drivers' usual ones. */
  vehicleIds?: (string | null)[];
  editedRule?: Rule;
}

function loadDrivers(scope: Scope, uids: string[] | undefined): Promise<RosterFacts['drivers']> {
  const { uid, displayName, phone, active, maxHoursPerWeek, unavailableWeekdays, usualVehicleId } =
    members;
  return scope.db
    .select({
      uid,
      displayName,
      phone,
      active,
      maxHoursPerWeek,
      unavailableWeekdays,
      usualVehicleId,
    })
    .from(members)
    .where(inCompany(scope, members, uids && isAnyOf(uid, uids)));
}

async function loadVehicles(scope: Scope, ids: string[]): Promise<RosterFacts['vehicles']> {
  if (ids.length === 0) return [];
  const { id, unitNumber, status } = vehicles;
  return scope.db
    .select({ id, unitNumber, status })
    .from(vehicles)
    .where(inCompany(scope, vehicles, isAnyOf(id, ids)));
}

/** The dates near the range, and all whose shifts count towards a week that it can touch. */
function weeksAround(range: DateRange): DateRange {
  const near = widen(range, REACH_DAYS);
  const sundayBefore = addDays(mondayOf(range.from), -1);
  return rangeOver(sundayBefore, [near.from, near.to, weekOf(addDays(range.to, 1)).to]);
}

function loadDuties(scope: Scope, condition: SQL | undefined): Promise<RosterFacts['shifts']> {
  const { id, driverUid, vehicleId, ruleId, start, end } = shifts;
  return scope.db
    .select({ id, driverUid, vehicleId, ruleId, start, end })
    .from(shifts)
    .where(inCompany(scope, shifts, isScheduled, condition));
}

function loadGroups(scope: Scope, ...conditions: SQL[]): Promise<RosterFacts['otherShifts']> {
  const { ruleId, start, end } = shifts;
  return scope.db
    .select({ ruleId, start, end, driverUids: driversOfGroup })
    .from(shifts)
    .where(inCompany(scope, shifts, isScheduled, ...conditions))
    .groupBy(ruleId, start, end);
}

/** The shifts of the checked drivers and vehicles in full. Everyone else's only take seats. */
async function loadShiftFacts(
  scope: Scope,
  range: DateRange,
  driverUids: string[] | undefined,
  vehicleIds: string[],
): Promise<Pick<RosterFacts, 'shifts' | 'otherShifts'>> {
  const isInWeeks = startsIn(weeksAround(range));
  if (!driverUids) return { shifts: await loadDuties(scope, isInWeeks) };

  const isNear = startsIn(widen(range, REACH_DAYS));
  const isChecked = or(
    and(isAnyOf(shifts.driverUid, driverUids), isInWeeks),
    and(isAnyOf(shifts.vehicleId, vehicleIds), isNear),
  );
  return {
    shifts: await loadDuties(scope, isChecked),
    // A plain `not` would lose the shifts whose vehicle is null.
    otherShifts: await loadGroups(scope, isNear, sql`${isChecked} is not true`),
  };
}

/** Eight weeks of a large company's shifts would hold up other requests if they went in at once. */
async function rosterOf(facts: RosterFacts): Promise<Roster> {
  const [firstBatch = [], ...laterBatches] = inBatches(facts.shifts);
  const roster = new Roster({ ...facts, shifts: firstBatch });
  for (const batch of laterBatches) {
    await letOthersRun();
    roster.addShifts(batch);
  }
  return roster;
}

/** All that the rulebook needs to judge shifts that start in the range. */
export async function loadRoster(
  scope: Scope,
  range: DateRange,
  options: RosterOptions = {},
): Promise<Roster> {
  const { driverUids, vehicleIds = [], editedRule } = options;
  const near = widen(range, REACH_DAYS);
  const drivers = await loadDrivers(scope, driverUids);
  const usualVehicleIds = drivers.map((driver) => driver.usualVehicleId);
  const allVehicleIds = [...vehicleIds, ...usualVehicleIds].filter((id) => id !== null);
  return rosterOf({
    timezone: scope.company.timezone,
    minRestHours: scope.company.minRestHours,
    drivers,
    vehicles: await loadVehicles(scope, allVehicleIds),
    absences: await loadAbsences(scope, near, driverUids),
    // The large parts come last, so that a busy server doesn't hold them while other queries wait.
    slots: await loadSlots(scope, near, editedRule),
    ...(await loadShiftFacts(scope, range, driverUids, allVehicleIds)),
  });
}
