import { randomUUID } from 'node:crypto';
import type { CalendarDate } from '@dutylane/domain/calendar/dates';
import { generatedThrough } from '@dutylane/domain/planner/horizon';
import type { Duty } from '@dutylane/domain/schedule/roster';
import type { Rule } from '@dutylane/domain/schedule/rule';
import { type Param, sql } from 'drizzle-orm';
import { inBatches } from '../database/rows';
import type { LockedScope } from '../database/scope';
import { rules, shifts } from '../database/tables/schedule';
import { columnsOf } from '../schedule/shift-changes';

type ShiftRow = ReturnType<typeof columnsOf> & { id: string };

/** One array for each column. Drizzle's own insert takes longer to build than this takes to run. */
async function insertGenerated(scope: LockedScope, rows: ShiftRow[]): Promise<void> {
  const each = (column: keyof ShiftRow): Param => sql.param(rows.map((row) => row[column]));
  await scope.db.execute(sql`
    insert into ${shifts} (
      company_id, source, id, driver_uid, vehicle_id, rule_id,
      date, start_time, end_time, starts_at, ends_at)
    select ${scope.company.id}::uuid, 'rule', * from unnest(
      ${each('id')}::uuid[], ${each('driverUid')}::uuid[],
      ${each('vehicleId')}::uuid[], ${each('ruleId')}::uuid[],
      ${each('date')}::date[], ${each('startTime')}::text[], ${each('endTime')}::text[],
      ${each('start')}::timestamptz[], ${each('end')}::timestamptz[])`);
}

export async function saveDuties(scope: LockedScope, duties: Duty[]): Promise<ShiftRow[]> {
  const saved: ShiftRow[] = [];
  for (const batch of inBatches(duties)) {
    const rows = batch.map((duty) => ({ id: randomUUID(), ...columnsOf(duty) }));
    await insertGenerated(scope, rows);
    saved.push(...rows);
  }
  return saved;
}

/** The version stays, so an admin who has the rule's editor open can still save it. */
export async function markGenerated(
  scope: LockedScope,
  generated: Rule[],
  lastDateOf: (rule: Rule) => CalendarDate,
): Promise<void> {
  const ids = generated.map((rule) => rule.id);
  const dates = generated.map((rule) => generatedThrough(rule, lastDateOf(rule)));
  await scope.db.execute(sql`
    update ${rules}
    set last_generated_through = done.through, last_generated_on = ${scope.today}
    from unnest(${sql.param(ids)}::uuid[], ${sql.param(dates)}::date[]) as done(id, through)
    where ${rules.id} = done.id`);
}
