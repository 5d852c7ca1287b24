import { MINUTE_MS } from '@dutylane/domain/calendar/dates';
import { roundedHours } from '@dutylane/domain/calendar/labels';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { type AllowanceInput, type Balance, tidyHours } from '@dutylane/domain/time-off/balance';
import type { Charge } from '@dutylane/domain/time-off/charge';
import {
  type Denial,
  HOURS_PER_DAY,
  type NewRequest,
  requestedTimeLabel,
  type RequestQuery,
  type TimeOffRequest,
} from '@dutylane/domain/time-off/request';
import type { RequestBasis, RequestReview } from '@dutylane/domain/time-off/review';
import type { NewType, TimeOffType, TypeEdit } from '@dutylane/domain/time-off/type';
import { type Change, changesOf, type Command, type Origin, type RecordChange } from './change';
import { withQuery } from './http';
import { type ListRead, listRead, type Read, recordRead, type Shown, withChanges } from './read';

const requestChanges = changesOf<TimeOffRequest>('request', '/timeoff');
const typeChanges = changesOf<TimeOffType>('type', '/timeoff/types');

export const types = listRead<TimeOffType>('/timeoff/types', { subject: 'type' });

export function requests({ status, typeId, memberUid }: RequestQuery): ListRead<TimeOffRequest> {
  return listRead<TimeOffRequest>(withQuery('/timeoff', { status, typeId, memberUid }), {
    subject: 'request',
    belongs: (each) =>
      (!status || (status === 'history' ? each.status !== 'pending' : each.status === status)) &&
      (!typeId || each.typeId === typeId) &&
      (!memberUid || each.driverUid === memberUid),
  });
}

export function request(id: string): Read<Shown<TimeOffRequest>> {
  return recordRead('request', '/timeoff', id);
}

export function review(id: string): Read<RequestReview> {
  return { path: `/timeoff/${id}/review` };
}

export function basis(memberUid: string, from?: string): Read<RequestBasis> {
  const ownRequests = {
    subject: 'request' as const,
    belongs: (each: TimeOffRequest) => each.driverUid === memberUid,
  };
  return {
    path: withQuery('/timeoff/basis', { memberUid, from }),
    overlay: (saved, changes) =>
      saved && { ...saved, requests: withChanges(saved.requests, changes, ownRequests) },
  };
}

type MemberBalance = Balance & { memberUid?: string };

function balanceKey(memberUid: string, { typeId, year }: Balance): string {
  return `${memberUid}/${typeId}/${year}`;
}

export function balances(memberUid: string, year: number): ListRead<Balance> {
  return listRead<MemberBalance>(withQuery('/timeoff/balances', { memberUid, year }), {
    subject: 'balance',
    keyOf: (balance) => balanceKey(memberUid, balance),
    belongs: (changed) => changed.memberUid === memberUid && changed.year === year,
  });
}

export function setAllowance(memberUid: string, balance: Balance, body: AllowanceInput): Change {
  const remainingHours = tidyHours(body.hours - balance.usedHours);
  const value: MemberBalance = {
    ...balance,
    memberUid,
    allowanceHours: body.hours,
    remainingHours,
  };
  return {
    label: `Allowance of ${body.hours} h for ${body.year}`,
    method: 'PUT',
    path: `/members/${memberUid}/allowance`,
    body,
    record: { subject: 'balance', id: balanceKey(memberUid, balance), value },
  };
}

function pendingRequest(
  input: NewRequest & Charge,
  { id, company, member, now }: Origin,
): TimeOffRequest {
  return {
    note: '',
    ...input,
    id,
    companyId: company.id,
    driverUid: input.driverUid ?? member.uid,
    awayFrom: null,
    awayUntil: null,
    status: 'pending',
    decidedBy: null,
    decisionReason: null,
    createdAt: now.toISOString(),
  };
}

export function fileRequest(
  input: NewRequest,
  expected: { charge: Charge; isSick: boolean },
  origin: Origin,
): Change {
  const pending = pendingRequest({ ...input, ...expected.charge }, origin);
  const change = requestChanges.add(`Time off: ${requestedTimeLabel(input)}`, pending, {
    ...input,
    id: origin.id,
  });
  return { ...change, urgent: expected.isSick };
}

export function callInSick(
  shift: Shift,
  sickTypeId: string,
  origin: Origin,
  wentHomeAt?: string,
): Change {
  const hoursLeft = roundedHours((Date.parse(shift.end) - origin.now.getTime()) / MINUTE_MS);
  const partialHours = wentHomeAt ? Math.min(hoursLeft, HOURS_PER_DAY) : null;
  const time = {
    startDate: shift.date,
    endDate: shift.date,
    partialHours,
    partialStart: wentHomeAt ?? null,
  };
  const charge = { hours: partialHours ?? HOURS_PER_DAY, chargedDates: [shift.date] };
  const pending = pendingRequest({ ...time, ...charge, typeId: sickTypeId }, origin);
  const change = requestChanges.add(`Sick call: ${shiftLabel(shift)}`, pending, {
    wentHomeAt,
    id: origin.id,
  });
  return { ...change, path: `/shifts/${shift.id}/sick-request`, urgent: true };
}

export function cancelRequest(before: TimeOffRequest): Change {
  return requestChanges.act(
    `Cancelling time off: ${requestedTimeLabel(before)}`,
    { ...before, status: 'cancelled' },
    'cancel',
  );
}

function decided(value: TimeOffRequest): RecordChange {
  return { subject: 'request', id: value.id, value };
}

export function approve(id: string): Command<TimeOffRequest> {
  return { method: 'POST', path: `/timeoff/${id}/approve`, recordIn: decided };
}

export function deny(id: string, body: Denial): Command<TimeOffRequest> {
  return { method: 'POST', path: `/timeoff/${id}/deny`, body, recordIn: decided };
}

export function addType(input: NewType, { id, company }: Origin): Change {
  const type: TimeOffType = {
    paid: true,
    unlimited: false,
    ...input,
    id,
    companyId: company.id,
    key: 'other',
    version: 1,
  };
  return typeChanges.add(`New type of time off: ${type.name}`, type, { ...input, id });
}

export function editType(type: TimeOffType, edit: TypeEdit): Change {
  return typeChanges.edit(`Changes to ${type.name}`, { ...type, ...edit }, edit);
}
