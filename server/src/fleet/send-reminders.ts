import { fullDateLabel } from '@dutylane/domain/calendar/labels';
import {
  DUE_FIELDS,
  DUE_KINDS,
  dueDatesOf,
  dueLabel,
  isReminderOwed,
  stagesReached,
} from '@dutylane/domain/fleet/due-dates';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import { groupBy } from '@dutylane/domain/lists/group-by';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { membersWith } from '../alerts/new-alert';
import { inBatches } from '../database/rows';
import { inCompany, type LockedScope } from '../database/scope';
import { reminders, vehicles } from '../database/tables/vehicles';
import { isNotRetired, loadVehicles } from './vehicle-queries';

type Reminder = typeof reminders.$inferSelect;

async function recordSent(scope: LockedScope, sent: Reminder[]): Promise<void> {
  for (const batch of inBatches(sent)) {
    await scope.db
      .insert(reminders)
      .values(batch)
      .onConflictDoUpdate({
        target: [reminders.companyId, reminders.vehicleId, reminders.kind],
        set: { dueDate: sql`excluded.due_date`, sentStages: sql`excluded.sent_stages` },
      });
  }
}

/** When several stages are due at once, one alert gives the true days left and all count as sent. */
export async function sendReminders(scope: LockedScope): Promise<void> {
  const stored = await scope.db.select().from(reminders).where(inCompany(scope, reminders));
  const storedByVehicle = groupBy(stored, (reminder) => reminder.vehicleId);
  const managers = await membersWith(scope, 'fleet.manage');

  const sent: Reminder[] = [];
  for (const vehicle of await loadVehicles(scope, isNotRetired)) {
    for (const due of dueDatesOf(vehicle, scope.today)) {
      const reached = stagesReached(due.daysLeft, scope.company.reminderLeadDays);
      const earlier = storedByVehicle
        .get(vehicle.id)
        ?.find(({ kind, dueDate }) => kind === due.kind && dueDate === due.date);
      if (!isReminderOwed(reached, earlier?.sentStages ?? [])) continue;

      scope.alert({
        to: managers,
        title: `${unitLabel(vehicle)}: ${dueLabel(due).toLowerCase()}`,
        body: `The date is ${fullDateLabel(due.date)}. Open the vehicle to enter the new one.`,
        target: { type: 'vehicle', id: vehicle.id },
      });
      sent.push({
        companyId: scope.company.id,
        vehicleId: vehicle.id,
        kind: due.kind,
        dueDate: due.date,
        sentStages: reached,
      });
    }
  }
  await recordSent(scope, sent);
}

/** Call it after saving vehicles. Each date that really changed starts its stages again. */
export async function resetReminders(scope: LockedScope): Promise<void> {
  for (const kind of DUE_KINDS) {
    const vehicleWithThatDate = scope.db
      .select({ id: vehicles.id })
      .from(vehicles)
      .where(
        and(
          eq(vehicles.id, reminders.vehicleId),
          eq(vehicles[DUE_FIELDS[kind]], reminders.dueDate),
        ),
      );
    await scope.db
      .delete(reminders)
      .where(inCompany(scope, reminders, eq(reminders.kind, kind), notExists(vehicleWithThatDate)));
  }
}
