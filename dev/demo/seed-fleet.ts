import { addDays, type CalendarDate } from '@dutylane/domain/calendar/dates';
import type { Issue } from '@dutylane/domain/fleet/issue';
import type { Vehicle } from '@dutylane/domain/fleet/vehicle';
import type { ApiClient } from '../api-client';
import { drawBrakePhoto } from './brake-photo';
import { type Demo, named } from './demo';
import { ISSUES, RETIRED_UNIT, RUNNING_COSTS, VEHICLES } from './fleet-data';
import { DEMO_LOGINS } from './logins';

export async function seedVehicles(
  admin: ApiClient,
  today: CalendarDate,
): Promise<Map<string, Vehicle>> {
  const vehicles = new Map<string, Vehicle>();
  for (const [unitNumber, year, makeModel, plate, toRegistration, toInspection] of VEHICLES) {
    const vehicle = await admin.post<Vehicle>('/vehicles', {
      unitNumber,
      year,
      makeModel,
      plate,
      registrationExpiry: addDays(today, toRegistration),
      nextInspection: addDays(today, toInspection),
    });
    vehicles.set(unitNumber, vehicle);
  }
  await admin.post(`/vehicles/${named(vehicles, RETIRED_UNIT).id}/retire`);
  return vehicles;
}

async function addPhoto(reporter: ApiClient, issue: Issue): Promise<void> {
  const form = new FormData();
  form.set('photo', new Blob([await drawBrakePhoto()]), 'brake.jpg');
  await reporter.post(`/issues/${issue.id}/photos`, form);
}

export async function seedIssues({ clients, vehicles, today }: Demo): Promise<void> {
  const manager = named(clients, DEMO_LOGINS.fleet.name);
  for (const { unit, by, moves, hasPhoto, repair, ...report } of ISSUES) {
    const reporter = named(clients, by);
    const vehicleId = named(vehicles, unit).id;
    const issue = await reporter.post<Issue>('/issues', { ...report, vehicleId });
    if (hasPhoto) await addPhoto(reporter, issue);
    for (const move of moves) await manager.post(`/issues/${issue.id}/status`, move);
    if (repair) {
      const expense = { ...repair, vehicleId, issueId: issue.id, category: 'repair', date: today };
      await manager.post('/expenses', expense);
    }
  }
}

/** Up to 30% either side of the typical amount, and the same on every run. */
function varied(typicalCents: number, seed: number): number {
  return Math.round(typicalCents * (1 + 0.3 * Math.sin(seed)));
}

export async function seedRunningCosts({ admin, vehicles, today }: Demo): Promise<void> {
  for (const [position, vehicle] of [...vehicles.values()].entries()) {
    for (const { category, vendor, typicalCents, everyDays } of RUNNING_COSTS) {
      // The vehicles take turns, so that the bills don't all fall on one day.
      const latest = Math.floor((everyDays * position) / vehicles.size);
      for (let daysAgo = latest; daysAgo < 365; daysAgo += everyDays) {
        await admin.post('/expenses', {
          vehicleId: vehicle.id,
          date: addDays(today, -daysAgo),
          category,
          vendor,
          amountCents: varied(typicalCents, daysAgo + 1),
        });
      }
    }
  }
}
