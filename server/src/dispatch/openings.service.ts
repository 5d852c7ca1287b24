import { type Page, wholeList } from '@dutylane/domain/api/page';
import { type DateRange, oneDay } from '@dutylane/domain/calendar/dates';
import {
  checkHandOver,
  type Opening,
  openingsFor,
  type Seat,
} from '@dutylane/domain/dispatch/openings';
import { dutyIn } from '@dutylane/domain/schedule/roster';
import { checkShift, withBestVehicle } from '@dutylane/domain/schedule/rulebook';
import { hasStarted, type Shift } from '@dutylane/domain/schedule/shift';
import type { Slot } from '@dutylane/domain/schedule/slots';
import { clockLabel, shiftLabel } from '@dutylane/domain/schedule/timing';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { membersWith } from '../alerts/new-alert';
import { CompanyData } from '../database/company-data';
import { found } from '../database/rows';
import type { Write } from '../database/scope';
import { shifts } from '../database/tables/schedule';
import type { Caller } from '../http/access';
import { conflict, invalidField, notAllowed, notFound } from '../http/refusal';
import { loadRoster } from '../schedule/load-roster';
import { insertShift, updateShift } from '../schedule/shift-changes';
import { refuseOutright } from '../schedule/shift-judging';
import {
  loadFutureShifts,
  loadScheduledShift,
  loadShifts,
  startsIn,
} from '../schedule/shift-queries';
import { loadMember } from '../team/member-queries';

async function tellOfHandOver(write: Write, shift: Shift): Promise<void> {
  const giver = await loadMember(write, shift.driverUid);
  const told = new Set([giver.uid, ...(await membersWith(write, 'schedule.manage'))]);
  write.alert({
    to: [...told].filter((uid) => uid !== write.member.uid),
    title: 'An offered shift was taken',
    body: `${write.member.displayName} takes over from ${giver.displayName}: ${shiftLabel(shift)}`,
    target: { type: 'shift', id: shift.id },
  });
}

function refuseIfOutdated(seat: Seat, { when }: Slot, now: Date): void {
  if (when.start <= now.getTime()) throw conflict('slot_started', 'This slot has already started.');
  const { startTime = when.startTime, endTime = when.endTime } = seat;
  if (startTime !== when.startTime || endTime !== when.endTime) {
    throw conflict('slot_changed', `This slot now runs ${clockLabel(when)}.`);
  }
}

@Injectable()
export class OpeningsService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller, range: DateRange): Promise<Page<Opening>> {
    const view = this.data.view(caller);
    const offered = await loadFutureShifts(view, startsIn(range), eq(shifts.offered, true));
    const roster = await loadRoster(view, range, { driverUids: [caller.member.uid] });
    return wholeList(openingsFor(caller.member.uid, { range, offered, now: view.now }, roster));
  }

  takeSeat(caller: Caller, seat: Seat): Promise<Shift> {
    return this.data.write(caller, async (write) => {
      const roster = await loadRoster(write, oneDay(seat.date), { driverUids: [write.member.uid] });
      const slot = roster.slotOf(seat.ruleId, seat.date);
      if (!slot) throw notFound('slot');
      refuseIfOutdated(seat, slot, write.now);

      const duty = withBestVehicle(dutyIn(slot, write.member.uid), roster);
      const violations = checkShift(duty, roster);
      if (violations.some(({ code }) => code === 'max_drivers')) {
        throw conflict('seat_taken', 'Someone else took the last seat first.');
      }
      refuseOutright(violations);
      return insertShift(write, duty, { source: 'self' });
    });
  }

  setOffered(caller: Caller, id: string, offered: boolean): Promise<Shift> {
    return this.data.write(caller, async (write) => {
      const shift = await loadScheduledShift(write, id);
      if (shift.driverUid !== write.member.uid) throw notAllowed('This shift is not yours.');
      if (offered && hasStarted(shift, write.now))
        throw invalidField('in_the_past', null, 'This shift has already started.');
      return updateShift(write, shift, { offered });
    });
  }

  takeOffer(caller: Caller, id: string): Promise<Shift> {
    return this.data.write(caller, async (write) => {
      const taker = write.member.uid;
      // A cancelled shift gets the same answer as a taken one, which says nothing of time off.
      const shift = found(await loadShifts(write, eq(shifts.id, id)), 'shift');
      if (!shift.offered || hasStarted(shift, write.now)) {
        throw conflict(
          'offer_gone',
          'This shift is no longer on offer. Someone may have taken it first.',
        );
      }
      if (shift.driverUid === taker)
        throw invalidField('own_shift', null, 'This shift is already yours.');

      const roster = await loadRoster(write, oneDay(shift.date), { driverUids: [taker] });
      refuseOutright(checkHandOver(shift, taker, roster));

      await tellOfHandOver(write, shift);
      return updateShift(write, shift, { driverUid: taker, offered: false, pinned: true });
    });
  }
}
