import { type Page, wholeList } from '@dutylane/domain/api/page';
import { addDays, type DateRange } from '@dutylane/domain/calendar/dates';
import { ATTENTION_DAYS, type AttentionItem, troubleOn } from '@dutylane/domain/dispatch/attention';
import { nextGap } from '@dutylane/domain/dispatch/cover';
import { groupBy } from '@dutylane/domain/lists/group-by';
import { can } from '@dutylane/domain/team/permissions';
import { Injectable } from '@nestjs/common';
import { eq, lt, lte, ne, or } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { isAnyOf, type Scope } from '../database/scope';
import { shifts } from '../database/tables/schedule';
import { requests } from '../database/tables/time-off';
import { vehicles } from '../database/tables/vehicles';
import { loadVehicles } from '../fleet/vehicle-queries';
import type { Caller } from '../http/access';
import { loadUnfinishedShifts } from '../schedule/shift-queries';
import { loadCoverage } from '../schedule/slot-queries';
import { loadRequests } from '../time-off/request-queries';

async function slotItems(scope: Scope, range: DateRange): Promise<AttentionItem[]> {
  // Last night's slot may still be running.
  const coverage = await loadCoverage(scope, { ...range, from: addDays(range.from, -1) });
  return coverage.items
    .filter((slot) => nextGap(slot, scope.now))
    .map((slot) => ({ kind: 'slot', date: slot.date, slot }));
}

async function vehicleItems(scope: Scope, { to }: DateRange): Promise<AttentionItem[]> {
  const troubled = await loadVehicles(
    scope,
    or(
      ne(vehicles.status, 'active'),
      lt(vehicles.registrationExpiry, to),
      lt(vehicles.nextInspection, to),
    ),
  );
  const ids = troubled.map((vehicle) => vehicle.id);
  const planned = await loadUnfinishedShifts(
    scope,
    isAnyOf(shifts.vehicleId, ids),
    lte(shifts.date, to),
  );
  const plannedByVehicle = groupBy(planned, (shift) => shift.vehicleId);

  return troubled.flatMap((vehicle): AttentionItem[] => {
    const stranded =
      plannedByVehicle.get(vehicle.id)?.filter((shift) => troubleOn(shift.date, vehicle)) ?? [];
    const date = stranded[0]?.date;
    const trouble = date && troubleOn(date, vehicle);
    return date && trouble
      ? [{ kind: 'vehicle', date, vehicle, trouble, shiftCount: stranded.length }]
      : [];
  });
}

/** A request whose dates have passed still needs its decision, or its shifts count as worked. */
async function requestItems(scope: Scope, range: DateRange): Promise<AttentionItem[]> {
  const pending = await loadRequests(
    scope,
    eq(requests.status, 'pending'),
    lte(requests.startDate, range.to),
  );
  return pending.map((request) => ({ kind: 'request', date: request.startDate, request }));
}

@Injectable()
export class AttentionService {
  constructor(private readonly data: CompanyData) {}

  /** Soonest first. A fleet manager gets the vehicles only. */
  async list(caller: Caller): Promise<Page<AttentionItem>> {
    const view = this.data.view(caller);
    const range = { from: view.today, to: addDays(view.today, ATTENTION_DAYS - 1) };
    const sources = can(caller.member, 'schedule.manage')
      ? [slotItems, vehicleItems, requestItems]
      : [vehicleItems];
    const items = await Promise.all(sources.map((source) => source(view, range)));
    return wholeList(items.flat().sort((a, b) => a.date.localeCompare(b.date)));
  }
}
