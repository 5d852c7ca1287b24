import { type DateRange, wholeYear } from '@dutylane/domain/calendar/dates';
import {
  expensesTable,
  hoursTable,
  type Table,
  type TimeOffRecords,
  timeOffTable,
  vehiclesTable,
} from '@dutylane/domain/spreadsheets/export-tables';
import { Injectable } from '@nestjs/common';
import { between, eq, type SQL } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { inCompany, type Scope } from '../database/scope';
import { expenses } from '../database/tables/expenses';
import { members } from '../database/tables/team';
import { requests } from '../database/tables/time-off';
import { loadVehicles } from '../fleet/vehicle-queries';
import type { Caller } from '../http/access';
import { isScheduled, loadShifts, startsIn } from '../schedule/shift-queries';
import { loadRequests, loadTypes, touches } from '../time-off/request-queries';

async function loadTimeOff(
  scope: Scope,
  ...conditions: (SQL | undefined)[]
): Promise<TimeOffRecords> {
  const matching = await loadRequests(scope, ...conditions);
  return {
    requests: matching.sort((a, b) => a.startDate.localeCompare(b.startDate)),
    types: await loadTypes(scope),
    team: await scope.db.select().from(members).where(inCompany(scope, members)),
  };
}

@Injectable()
export class ExportsService {
  constructor(private readonly data: CompanyData) {}

  async hours(caller: Caller, range: DateRange): Promise<Table> {
    const view = this.data.view(caller);
    const scheduled = await loadShifts(view, isScheduled, startsIn(range));
    const approved = await loadTimeOff(view, eq(requests.status, 'approved'), touches(range));
    return hoursTable(range, scheduled, approved);
  }

  async timeOff(caller: Caller, year?: number): Promise<Table> {
    const inYear = year ? touches(wholeYear(year)) : undefined;
    return timeOffTable(await loadTimeOff(this.data.view(caller), inYear), year);
  }

  async vehicles(caller: Caller): Promise<Table> {
    return vehiclesTable(await loadVehicles(this.data.view(caller)));
  }

  async expenses(caller: Caller, year?: number): Promise<Table> {
    const view = this.data.view(caller);
    const dates = year ? wholeYear(year) : undefined;
    const matching = await view.db
      .select()
      .from(expenses)
      .where(inCompany(view, expenses, dates && between(expenses.date, dates.from, dates.to)))
      .orderBy(expenses.date, expenses.amountCents, expenses.id);
    return expensesTable(matching, await loadVehicles(view));
  }
}
