import { type DateRange, isWithin } from '@dutylane/domain/calendar/dates';
import { spanOfTimes } from '@dutylane/domain/calendar/span';
import type { CoveragePage } from '@dutylane/domain/schedule/coverage';
import type { NewShift, OwnShifts, Shift, ShiftEdit } from '@dutylane/domain/schedule/shift';
import { shiftLabel, type ShiftTimes } from '@dutylane/domain/schedule/timing';
import { type Change, changesOf, type Origin } from './change';
import { withQuery } from './http';
import { type ListRead, listRead, type Read, recordRead, type Shown } from './read';

const OWN_SHIFTS_PATH = '/me/shifts';
const changes = changesOf<Shift>('shift', '/shifts');

export function shifts(range: DateRange, driverUid?: string): ListRead<Shift> {
  return listRead<Shift>(withQuery('/shifts', { ...range, driverUid }), {
    subject: 'shift',
    belongs: (each) => isWithin(each.date, range) && (!driverUid || each.driverUid === driverUid),
  });
}

/** The server picks the dates, so the saved answer is still found on a later day with no signal. */
export function ownShifts(ownUid: string): Read<OwnShifts> {
  return listRead<Shift, OwnShifts>(OWN_SHIFTS_PATH, {
    subject: 'shift',
    belongs: (each) => each.driverUid === ownUid,
  });
}

export function shift(id: string): Read<Shown<Shift>> {
  return recordRead('shift', '/shifts', id, [OWN_SHIFTS_PATH]);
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
