import { MAX_LIST_DAYS } from '@dutylane/domain/api/queries';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  isWithin,
  mondayOf,
} from '@dutylane/domain/calendar/dates';
import { spanOfTimes } from '@dutylane/domain/calendar/span';
import type { CoveragePage } from '@dutylane/domain/schedule/coverage';
import type { NewShift, Shift, ShiftEdit } from '@dutylane/domain/schedule/shift';
import { shiftLabel, type ShiftTimes } from '@dutylane/domain/schedule/timing';
import { type Change, changesOf, type Origin } from './change';
import { withQuery } from './http';
import { type ListRead, listRead, type Read, recordRead, type Shown } from './read';

const changes = changesOf<Shift>('shift', '/shifts');

export function shifts(range: DateRange, driverUid?: string): ListRead<Shift> {
  return listRead<Shift>(withQuery('/shifts', { ...range, driverUid }), {
    subject: 'shift',
    belongs: (each) => isWithin(each.date, range) && (!driverUid || each.driverUid === driverUid),
  });
}

/** The dates for which a member's own shifts are always saved. Last night's shift may still be running. */
export function comingWeeks(today: CalendarDate): DateRange {
  const from = today === mondayOf(today) ? addDays(today, -1) : mondayOf(today);
  return { from, to: addDays(from, MAX_LIST_DAYS - 1) };
}

export function shift(id: string): Read<Shown<Shift>> {
  return recordRead('shift', '/shifts', id);
}

export function coverage(range: DateRange): Read<CoveragePage> {
  return { path: withQuery('/coverage', { ...range }) };
}

function instantsOf(times: ShiftTimes, timezone: string): Pick<Shift, 'start' | 'end'> {
  const { start, end } = spanOfTimes(times, timezone);
  return { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}

export function addShift(input: NewShift, { id, company, member }: Origin): Change {
  const driverUid = input.driverUid ?? member.uid;
  const added: Shift = {
    vehicleId: null,
    override: [],
    ...input,
    ...instantsOf(input, company.timezone),
    id,
    companyId: company.id,
    driverUid,
    source: driverUid === member.uid ? 'self' : 'manager',
    ruleId: null,
    status: 'scheduled',
    cancelReason: null,
    overriddenBy: null,
    pinned: true,
    offered: false,
    version: 1,
  };
  return changes.add(`New shift: ${shiftLabel(added)}`, added, { ...input, id });
}

export function editShift(before: Shift, edit: ShiftEdit, timezone: string): Change {
  const after = { ...before, ...edit };
  return changes.edit(
    `Changed shift: ${shiftLabel(after)}`,
    { ...after, ...instantsOf(after, timezone) },
    edit,
  );
}

export function cancelShift(before: Shift): Change {
  return changes.act(
    `Cancelling ${shiftLabel(before)}`,
    { ...before, status: 'cancelled', cancelReason: 'by_hand' },
    'cancel',
  );
}

export function setOffered(before: Shift, offered: boolean): Change {
  const label = `${offered ? 'Offering' : 'Keeping'} ${shiftLabel(before)}`;
  return changes.act(label, { ...before, offered }, offered ? 'offer' : 'withdraw-offer');
}
