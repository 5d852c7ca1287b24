import { rangeOver } from '@dutylane/domain/calendar/dates';
import type { Rule } from '@dutylane/domain/schedule/rule';
import { planRuleChange, type RuleChange } from '@dutylane/domain/schedule/rule-change';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { eq, sql } from 'drizzle-orm';
import type { LockedScope, Scope, Write } from '../database/scope';
import { shifts } from '../database/tables/schedule';
import { loadRoster } from './load-roster';
import { tellDrivers } from './shift-alerts';
import { cancelShifts, columnsOf } from './shift-changes';
import { loadFutureShifts } from './shift-queries';

export async function loadRuleChange(scope: Scope, before: Rule, after: Rule): Promise<RuleChange> {
  const future = await loadFutureShifts(scope, eq(shifts.ruleId, before.id));
  const roster = await loadRoster(
    scope,
    rangeOver(
      scope.today,
      future.map((shift) => shift.date),
    ),
    {
      driverUids: [...new Set(future.map((shift) => shift.driverUid))],
      vehicleIds: [...new Set(future.map((shift) => shift.vehicleId))],
      editedRule: after,
    },
  );
  return planRuleChange(before, future, roster, scope.now);
}

/** One statement, so the constraint against overlaps judges the shifts once they have all moved. */
async function saveMoves(scope: LockedScope, moved: Shift[]): Promise<void> {
  await scope.db.execute(sql`
    update ${shifts}
    set start_time = moved."startTime", end_time = moved."endTime",
        starts_at = moved.start, ends_at = moved."end",
        vehicle_id = moved."vehicleId", offered = false, version = version + 1
    from json_to_recordset(${JSON.stringify(moved)}) as moved(
      id uuid, "startTime" text, "endTime" text, start timestamptz, "end" timestamptz, "vehicleId" uuid)
    where ${shifts.id} = moved.id`);
}

export async function applyRuleChange(write: Write, change: RuleChange): Promise<void> {
  const moved = change.moved.map(({ shift, duty }) => ({ ...shift, ...columnsOf(duty) }));
  await cancelShifts(write, change.cancelled, 'rule_change');
  await saveMoves(write, moved);
  const title = moved.length > 0 ? 'Your schedule changed' : 'Cancelled from your schedule';
  tellDrivers(write, [...moved, ...change.cancelled], title);
}
