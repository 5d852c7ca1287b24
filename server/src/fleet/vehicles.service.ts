import { type Page, wholeList } from '@dutylane/domain/api/page';
import type {
  ListedVehicle,
  NewVehicle,
  Vehicle,
  VehicleEdit,
} from '@dutylane/domain/fleet/vehicle';
import { compareNames } from '@dutylane/domain/text/compare-names';
import { Injectable } from '@nestjs/common';
import { count, eq, sql } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { nextVersion, only } from '../database/rows';
import { inCompany, type Scope } from '../database/scope';
import { issues } from '../database/tables/issues';
import { vehicles } from '../database/tables/vehicles';
import type { Caller } from '../http/access';
import { invalidField } from '../http/refusal';
import { isUnresolved } from './issue-queries';
import { resetReminders } from './send-reminders';
import { isNotRetired, loadVehicle, loadVehicles } from './vehicle-queries';
import { returnToService, takeOffTheRoad } from './vehicle-status';

async function refuseIfUnitTaken(scope: Scope, unitNumber: string, ownId?: string): Promise<void> {
  const holders = await loadVehicles(
    scope,
    isNotRetired,
    sql`lower(${vehicles.unitNumber}) = lower(${unitNumber})`,
  );
  if (holders.some((holder) => holder.id !== ownId)) {
    throw invalidField('unit_taken', 'unitNumber', 'Another vehicle already has this unit number.');
  }
}

async function countOpenIssues(scope: Scope): Promise<Map<string, number>> {
  const rows = await scope.db
    .select({ vehicleId: issues.vehicleId, open: count() })
    .from(issues)
    .where(inCompany(scope, issues, isUnresolved))
    .groupBy(issues.vehicleId);
  return new Map(rows.map((row) => [row.vehicleId, row.open]));
}

@Injectable()
export class VehiclesService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller): Promise<Page<ListedVehicle>> {
    const view = this.data.view(caller);
    const [fleet, openIssues] = await Promise.all([loadVehicles(view), countOpenIssues(view)]);
    return wholeList(
      fleet
        .sort((a, b) => compareNames(a.unitNumber, b.unitNumber))
        .map((vehicle) => ({ openIssues: openIssues.get(vehicle.id) ?? 0, ...vehicle })),
    );
  }

  find(caller: Caller, id: string): Promise<Vehicle> {
    return loadVehicle(this.data.view(caller), id);
  }

  add(caller: Caller, vehicle: NewVehicle): Promise<Vehicle> {
    return this.data.write(caller, async (write) => {
      await refuseIfUnitTaken(write, vehicle.unitNumber);
      return only(
        await write.db
          .insert(vehicles)
          .values({ ...vehicle, companyId: write.company.id })
          .returning(),
      );
    });
  }

  edit(caller: Caller, id: string, edit: VehicleEdit): Promise<Vehicle> {
    return this.data.write(caller, async (write) => {
      const vehicle = await loadVehicle(write, id);
      const version = nextVersion(vehicle, edit.version);
      if (edit.unitNumber && vehicle.status !== 'retired')
        await refuseIfUnitTaken(write, edit.unitNumber, id);
      const saved = only(
        await write.db
          .update(vehicles)
          .set({ ...edit, version })
          .where(eq(vehicles.id, id))
          .returning(),
      );
      await resetReminders(write);
      return saved;
    });
  }

  takeOffTheRoad(
    caller: Caller,
    id: string,
    status: 'out_of_service' | 'retired',
  ): Promise<Vehicle> {
    return this.data.write(caller, async (write) =>
      takeOffTheRoad(write, await loadVehicle(write, id), status),
    );
  }

  returnToService(caller: Caller, id: string, reason?: string): Promise<Vehicle> {
    return this.data.write(caller, async (write) =>
      returnToService(write, await loadVehicle(write, id), reason),
    );
  }
}
