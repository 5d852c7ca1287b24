import { type Page, wholeList } from '@dutylane/domain/api/page';
import { addDays, mondayOf, weekOf } from '@dutylane/domain/calendar/dates';
import { isSameSpan, spanOfRecord } from '@dutylane/domain/calendar/span';
import { type Duty, dutyOfShift } from '@dutylane/domain/schedule/roster';
import { GENERATED_DAYS } from '@dutylane/domain/schedule/rule';
import { checkEdit, checkShift } from '@dutylane/domain/schedule/rulebook';
import {
  mayChangeShift,
  mayChangeVehicle,
  type NewShift,
  type OwnShifts,
  type Shift,
  type ShiftEdit,
  type ShiftQuery,
} from '@dutylane/domain/schedule/shift';
import { timingOf } from '@dutylane/domain/schedule/timing';
import { can } from '@dutylane/domain/team/permissions';
import { Injectable } from '@nestjs/common';
import { CompanyData } from '../database/company-data';
import { only, refuseIfStale } from '../database/rows';
import { equalsIfGiven } from '../database/scope';
import { shifts } from '../database/tables/schedule';
import type { Caller } from '../http/access';
import { notAllowed } from '../http/refusal';
import { loadSubject } from '../team/member-queries';
import { tellDrivers, tellOfEdit } from './shift-alerts';
import {
  cancelShifts,
  columnsOf,
  insertShift,
  overrideColumns,
  updateShift,
} from './shift-changes';
import { checkNotPast, loadRosterFor, settle } from './shift-judging';
import { isScheduled, loadScheduledShift, loadShift, loadShifts, startsIn } from './shift-queries';

const NOT_YOURS = 'You can change only the future shifts that you set yourself. Ask an admin.';

/**
 * A shift that moves to another date leaves its rule's slot. So does a self-set one at new times,
 * or a driver could take an open seat and carry it into a slot that is full.
 */
function dutyAfter(shift: Shift, edit: ShiftEdit, timezone: string): Duty {
  const edited = { ...shift, ...edit };
  const keepsDate = edited.date === shift.date;
  const keepsTimes =
    keepsDate && edited.startTime === shift.startTime && edited.endTime === shift.endTime;
  const keepsSlot = shift.source === 'self' ? keepsTimes : keepsDate;
  return {
    driverUid: edited.driverUid,
    vehicleId: edited.vehicleId,
    ruleId: keepsSlot ? shift.ruleId : null,
    when: keepsTimes ? dutyOfShift(shift, timezone).when : timingOf(edited, timezone),
  };
}

@Injectable()
export class ShiftsService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller, query: ShiftQuery): Promise<Page<Shift>> {
    const isVisible = can(caller.member, 'schedule.manage') ? undefined : isScheduled;
    const ofDriver = equalsIfGiven(shifts.driverUid, query.driverUid);
    return wholeList(
      await loadShifts(this.data.view(caller), startsIn(query), ofDriver, isVisible),
    );
  }

  /** From the Sunday night before this week to the end of the last week that Generate reaches. */
  async listOwn(caller: Caller): Promise<OwnShifts> {
    const { today } = this.data.view(caller);
    const range = {
      from: addDays(mondayOf(today), -1),
      to: weekOf(addDays(today, GENERATED_DAYS)).to,
    };
    return { ...range, ...(await this.list(caller, { ...range, driverUid: caller.member.uid })) };
  }

  find(caller: Caller, id: string): Promise<Shift> {
    return loadShift(this.data.view(caller), id);
  }

  add(caller: Caller, input: NewShift): Promise<Shift> {
    return this.data.write(caller, async (write) => {
      const driver = await loadSubject(write, input.driverUid, 'schedule.manage');
      const when = timingOf(input, write.company.timezone);
      const duty = {
        driverUid: driver.uid,
        vehicleId: input.vehicleId ?? null,
        ruleId: null,
        when,
      };
      const roster = await loadRosterFor(write, duty);

      const overridden = settle(
        write,
        [...checkNotPast(write, duty), ...checkShift(duty, roster)],
        input.override,
      );

      const source = driver.uid === write.member.uid ? 'self' : 'manager';
      const shift = await insertShift(write, duty, {
        id: input.id,
        source,
        ...overrideColumns(write, overridden),
      });
      tellDrivers(write, [shift], 'New shift');
      return shift;
    });
  }

  edit(caller: Caller, id: string, edit: ShiftEdit): Promise<Shift> {
    return this.data.write(caller, async (write) => {
      const shift = await loadScheduledShift(write, id);
      const duty = dutyAfter(shift, edit, write.company.timezone);
      const changesTime = !isSameSpan(duty.when, spanOfRecord(shift));
      const changesDriver = duty.driverUid !== shift.driverUid;

      const mayEdit = changesTime || changesDriver ? mayChangeShift : mayChangeVehicle;
      if (!mayEdit(write.member, shift, write.now)) throw notAllowed(NOT_YOURS);
      if (changesDriver) await loadSubject(write, duty.driverUid, 'schedule.manage');
      refuseIfStale(shift, edit.version);
      if (!changesTime && !changesDriver && duty.vehicleId === shift.vehicleId) return shift;

      const broken = checkEdit(shift, duty, await loadRosterFor(write, duty, shift));
      const overridden = settle(
        write,
        [...(changesTime ? checkNotPast(write, duty) : []), ...broken],
        edit.override,
      );

      const saved = await updateShift(write, shift, {
        ...columnsOf(duty),
        ...(overridden.length > 0 && overrideColumns(write, [...shift.override, ...overridden])),
        ...(changesDriver && { source: 'manager' }),
        offered: shift.offered && !changesTime && !changesDriver,
        pinned: true,
      });
      tellOfEdit(write, shift, saved);
      return saved;
    });
  }

  cancel(caller: Caller, id: string): Promise<Shift> {
    return this.data.write(caller, async (write) => {
      const shift = await loadShift(write, id);
      if (!mayChangeShift(write.member, shift, write.now)) throw notAllowed(NOT_YOURS);
      if (shift.status === 'cancelled') return shift;

      tellDrivers(write, [shift], 'Your shift was cancelled');
      return only(await cancelShifts(write, [shift], 'by_hand'));
    });
  }
}
