import { oneDay } from '@dutylane/domain/calendar/dates';
import { candidatesFor } from '@dutylane/domain/dispatch/cover';
import type {
  SickCall,
  SickCallOptions,
  SickCallResult,
  SickRequest,
} from '@dutylane/domain/dispatch/sick-call';
import { timesOf } from '@dutylane/domain/schedule/timing';
import { absenceOf } from '@dutylane/domain/time-off/absence';
import { chargeFor } from '@dutylane/domain/time-off/charge';
import { shiftsTakenBy } from '@dutylane/domain/time-off/effect';
import type { TimeOffRequest } from '@dutylane/domain/time-off/request';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { only } from '../database/rows';
import type { Write } from '../database/scope';
import { requests } from '../database/tables/time-off';
import type { Caller } from '../http/access';
import { conflict, invalidField, notAllowed } from '../http/refusal';
import { loadRoster } from '../schedule/load-roster';
import { loadScheduledShift } from '../schedule/shift-queries';
import { approveRequest, fileRequest, tellAdminsOfRequest } from '../time-off/request-changes';
import { assignCover } from './assign-cover';
import { planSickTime, type SickPlan } from './plan-sick-time';

/** If the driver has already called in through the app, their request is revised and used. */
async function saveSickTime(
  write: Write,
  { driver, type, time, basis, pending }: SickPlan,
): Promise<TimeOffRequest> {
  if (!pending) return fileRequest(write, driver, { ...time, typeId: type.id });
  const changes = { ...time, ...chargeFor(time, basis) };
  return only(
    await write.db.update(requests).set(changes).where(eq(requests.id, pending.id)).returning(),
  );
}

@Injectable()
export class SickCallsService {
  constructor(private readonly data: CompanyData) {}

  async options(caller: Caller, shiftId: string, call: SickCall): Promise<SickCallOptions> {
    const view = this.data.view(caller);
    const shift = await loadScheduledShift(view, shiftId);
    const { time, wentHomeAt, basis, slot, vacancy } = await planSickTime(
      view,
      shift,
      call.wentHomeAt,
    );
    const absence = absenceOf({ ...time, driverUid: shift.driverUid }, view.company.timezone);
    const effect = {
      wentHomeAt,
      hours: chargeFor(time, basis).hours,
      shiftsToCancel: shiftsTakenBy(absence, basis.shifts).length,
    };
    if (!vacancy) return { ...effect, shift: null, available: [], unavailable: [] };

    const roster = await loadRoster(view, oneDay(vacancy.when.date));
    const candidates = candidatesFor(vacancy, roster, { slot, absentUid: shift.driverUid });
    return { ...effect, shift: timesOf(vacancy.when), ...candidates };
  }

  /** The approved sick time and the cover are saved together, or neither is. */
  record(
    caller: Caller,
    shiftId: string,
    { driverUid, wentHomeAt, standInUid }: SickCall,
  ): Promise<SickCallResult> {
    return this.data.write(caller, async (write) => {
      const shift = await loadScheduledShift(write, shiftId);
      if (driverUid && driverUid !== shift.driverUid) {
        throw conflict('driver_changed', 'Someone else has taken over this shift in the meantime.');
      }
      const plan = await planSickTime(write, shift, wentHomeAt);
      const request = await approveRequest(write, await saveSickTime(write, plan));
      if (!standInUid) return { request, cover: null };

      if (!plan.vacancy)
        throw invalidField(
          'shift_over',
          'standInUid',
          'The shift is over, so nobody can stand in.',
        );
      return { request, cover: await assignCover(write, plan.vacancy, standInUid, shift) };
    });
  }

  /** A driver's "I'm sick". It waits for an admin, like any other request. */
  request(
    caller: Caller,
    shiftId: string,
    { id, wentHomeAt }: SickRequest,
  ): Promise<TimeOffRequest> {
    return this.data.write(caller, async (write) => {
      const shift = await loadScheduledShift(write, shiftId);
      if (shift.driverUid !== write.member.uid)
        throw notAllowed('You can call in sick only for your own shift.');

      const { driver, type, time } = await planSickTime(write, shift, wentHomeAt);
      const request = await fileRequest(write, driver, { ...time, id, typeId: type.id });
      await tellAdminsOfRequest(write, request, {
        title: 'A driver cannot work their shift',
        member: driver.displayName,
        type: type.name,
      });
      return request;
    });
  }
}
