import { type Page, wholeList } from '@dutylane/domain/api/page';
import { violation } from '@dutylane/domain/api/problem';
import { type DateRange, rangeOver, widen } from '@dutylane/domain/calendar/dates';
import { dayLabel } from '@dutylane/domain/calendar/labels';
import { troubleOn } from '@dutylane/domain/dispatch/attention';
import {
  objectionTo,
  type SpareOptions,
  sparesFor,
  type Swap,
} from '@dutylane/domain/dispatch/spares';
import { unitLabel, type Vehicle } from '@dutylane/domain/fleet/vehicle';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { isAnyOf, type Scope } from '../database/scope';
import { shifts } from '../database/tables/schedule';
import { vehicles } from '../database/tables/vehicles';
import { loadVehicle, loadVehicles } from '../fleet/vehicle-queries';
import type { Caller } from '../http/access';
import { conflict, notFound, refuseIfAny } from '../http/refusal';
import { loadRoster } from '../schedule/load-roster';
import { tellDrivers } from '../schedule/shift-alerts';
import { updateShifts } from '../schedule/shift-changes';
import { loadShifts, loadUnfinishedShifts, startsIn } from '../schedule/shift-queries';

async function loadStranded(scope: Scope, vehicle: Vehicle): Promise<Shift[]> {
  const planned = await loadUnfinishedShifts(scope, eq(shifts.vehicleId, vehicle.id));
  return planned.filter((shift) => troubleOn(shift.date, vehicle));
}

function datesUpTo(scope: Scope, list: Shift[]): DateRange {
  return rangeOver(
    scope.today,
    list.map((shift) => shift.date),
  );
}

@Injectable()
export class SparesService {
  constructor(private readonly data: CompanyData) {}

  async options(caller: Caller, vehicleId: string): Promise<SpareOptions> {
    const view = this.data.view(caller);
    const stranded = await loadStranded(view, await loadVehicle(view, vehicleId));
    if (stranded.length === 0) return { shifts: [], spares: [] };

    const dates = datesUpTo(view, stranded);
    const usable = await loadVehicles(view, eq(vehicles.status, 'active'));
    const shiftsLostToTimeOff = await loadShifts(
      view,
      eq(shifts.cancelReason, 'time_off'),
      startsIn(widen(dates, 1)),
    );
    const roster = await loadRoster(view, dates, {
      driverUids: [],
      vehicleIds: [vehicleId, ...usable.map(({ id }) => id)],
    });
    return {
      shifts: stranded,
      spares: sparesFor(stranded, { vehicles: usable, shiftsLostToTimeOff }, roster, view.now),
    };
  }

  /** Moves all of the named shifts to the spare, or none. */
  swap(caller: Caller, vehicleId: string, { spareId, shiftIds }: Swap): Promise<Page<Shift>> {
    return this.data.write(caller, async (write) => {
      const stranded = await loadStranded(write, await loadVehicle(write, vehicleId));
      const spare = await loadVehicle(write, spareId);
      const chosen = stranded.filter((shift) => shiftIds.includes(shift.id));
      if (chosen.length < shiftIds.length) {
        const known = await loadShifts(write, isAnyOf(shifts.id, shiftIds));
        if (known.length < shiftIds.length) throw notFound('shift');
        throw conflict(
          'shifts_changed',
          'Some of these shifts no longer need a spare. Look at the list again.',
        );
      }

      const roster = await loadRoster(write, datesUpTo(write, chosen), {
        driverUids: [],
        vehicleIds: [vehicleId, spareId],
      });
      refuseIfAny(
        chosen.flatMap((shift) => {
          const objection = objectionTo(spare, shift, roster, write.now);
          return objection
            ? [violation('spare_unfit', 'spareId', `${dayLabel(shift.date)}: ${objection}`)]
            : [];
        }),
      );

      const moved = await updateShifts(write, chosen, { vehicleId: spareId });
      tellDrivers(write, moved, `Your vehicle is now ${unitLabel(spare)}`);
      return wholeList(moved);
    });
  }
}
