import type { Vehicle } from '@dutylane/domain/fleet/vehicle';
import { type ImportedVehicle, planVehicles } from '@dutylane/domain/spreadsheets/plan-vehicles';
import { vehicleFile, type VehicleValues } from '@dutylane/domain/spreadsheets/vehicle-file';
import { sql } from 'drizzle-orm';
import { inBatches } from '../database/rows';
import { vehicles } from '../database/tables/vehicles';
import { resetReminders } from '../fleet/send-reminders';
import { loadVehicles } from '../fleet/vehicle-queries';
import type { Importer } from './importer';

const CHANGES = {
  plate: sql`excluded.plate`,
  makeModel: sql`excluded.make_model`,
  year: sql`excluded.year`,
  registrationExpiry: sql`excluded.registration_expiry`,
  nextInspection: sql`excluded.next_inspection`,
  version: sql`excluded.version`,
};

export const vehicleImporter: Importer<VehicleValues, ImportedVehicle, Vehicle> = {
  format: vehicleFile,

  async plan(scope, rows) {
    return planVehicles(rows, await loadVehicles(scope));
  },

  async save(write, { toAdd, toUpdate }) {
    const added = toAdd.map((vehicle) => ({ ...vehicle, companyId: write.company.id }));
    for (const batch of inBatches([...added, ...toUpdate])) {
      await write.db
        .insert(vehicles)
        .values(batch)
        .onConflictDoUpdate({ target: vehicles.id, set: CHANGES });
    }
    await resetReminders(write);
  },
};
