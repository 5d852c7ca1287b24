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
import { and, or } from 'drizzle-orm';
import { inCompany, isAnyOf, type Scope } from '../database/scope';
import { shifts } from '../database/tables/schedule';
import { members } from '../database/tables/team';
import { vehicles } from '../database/tables/vehicles';
import { loadAbsences } from '../time-off/request-queries';
import { isScheduled, startsIn } from './shift-queries';
import { loadSlots } from './slot-queries';

/** A night shift and the longest rest together reach two dates away. */
const REACH_DAYS = 2;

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

/** Everyone's shifts near the range, and the checked drivers' for every week that it can touch. */
function loadDuties(
  scope: Scope,
  range: DateRange,
  uids: string[] | undefined,
): Promise<RosterFacts['shifts']> {
  const near = widen(range, REACH_DAYS);
  const sundayBefore = addDays(mondayOf(range.from), -1);
  const weeks = rangeOver(sundayBefore, [near.from, near.to, weekOf(addDays(range.to, 1)).to]);
  const isNeeded = uids
    ? or(startsIn(near), and(startsIn(weeks), isAnyOf(shifts.driverUid, uids)))
    : startsIn(weeks);

  const { id, driverUid, vehicleId, ruleId, start, end } = shifts;
  return scope.db
    .select({ id, driverUid, vehicleId, ruleId, start, end })
    .from(shifts)
    .where(inCompany(scope, shifts, isScheduled, isNeeded));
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
  const allVehicleIds = [...vehicleIds, ...drivers.map((driver) => driver.usualVehicleId)];
  return new Roster({
    timezone: scope.company.timezone,
    minRestHours: scope.company.minRestHours,
    drivers,
    vehicles: await loadVehicles(
      scope,
      allVehicleIds.filter((id) => id !== null),
    ),
    slots: await loadSlots(scope, near, editedRule),
    shifts: await loadDuties(scope, range, driverUids),
    absences: await loadAbsences(scope, near, driverUids),
  });
}
