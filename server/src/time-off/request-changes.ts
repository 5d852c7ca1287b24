/** Filing and deciding requests. The request routes and the sick call both go through these. */
import { widen } from '@dutylane/domain/calendar/dates';
import { dutyOfShift } from '@dutylane/domain/schedule/roster';
import { timingOfSpan } from '@dutylane/domain/schedule/timing';
import type { Member } from '@dutylane/domain/team/member';
import { absenceOf, type TimeAway } from '@dutylane/domain/time-off/absence';
import { chargeFor } from '@dutylane/domain/time-off/charge';
import { checkClashes } from '@dutylane/domain/time-off/clashes';
import { leftoversOf, shiftsTakenBy } from '@dutylane/domain/time-off/effect';
import {
  datesOf,
  type NewRequest,
  requestedTimeLabel,
  type RequestStatus,
  type TimeOffRequest,
} from '@dutylane/domain/time-off/request';
import { eq } from 'drizzle-orm';
import { membersWith } from '../alerts/new-alert';
import { only } from '../database/rows';
import type { Write } from '../database/scope';
import { requests } from '../database/tables/time-off';
import { refuseIfAny } from '../http/refusal';
import { cancelShifts, insertShift } from '../schedule/shift-changes';
import { loadBasis, loadShiftsAround } from './load-basis';

/** Saves a pending request, with its hours fixed as of now. */
export async function fileRequest(
  write: Write,
  member: Member,
  input: NewRequest & TimeAway,
): Promise<TimeOffRequest> {
  const basis = await loadBasis(write, member, widen(datesOf(input), 1));
  refuseIfAny(checkClashes(input, basis.requests, write.company.timezone));
  const row = {
    ...input,
    ...chargeFor(input, basis),
    companyId: write.company.id,
    driverUid: member.uid,
    createdAt: write.now.toISOString(),
  };
  return only(await write.db.insert(requests).values(row).returning());
}

export async function tellAdminsOfRequest(
  write: Write,
  request: TimeOffRequest,
  words: { title: string; member: string; type: string },
): Promise<void> {
  const admins = await membersWith(write, 'timeOff.manage');
  write.alert({
    to: admins.filter((uid) => uid !== write.member.uid),
    title: words.title,
    body: `${words.member}, ${requestedTimeLabel(request)}.`,
    privateDetail: `${words.type}, ${request.hours} h.`,
    target: { type: 'timeoff', id: request.id },
  });
}

/** Records the outcome and tells the member, unless it was their own doing. */
export async function settleRequest(
  write: Write,
  request: TimeOffRequest,
  status: Exclude<RequestStatus, 'pending'>,
  reason: string | null = null,
): Promise<TimeOffRequest> {
  if (request.driverUid !== write.member.uid) {
    write.alert({
      to: [request.driverUid],
      title: `Time off ${status}`,
      body: `${requestedTimeLabel(request)}.`,
      privateDetail: reason ? `Reason: ${reason}` : undefined,
      target: { type: 'timeoff', id: request.id },
    });
  }
  const decision = { status, decidedBy: write.member.uid, decisionReason: reason };
  return only(
    await write.db.update(requests).set(decision).where(eq(requests.id, request.id)).returning(),
  );
}

/** Cancels the shifts that the time off takes, and keeps what part of a day leaves of them. */
export async function approveRequest(
  write: Write,
  request: TimeOffRequest,
): Promise<TimeOffRequest> {
  const { timezone } = write.company;
  const absence = absenceOf(request, timezone);
  const taken = shiftsTakenBy(absence, await loadShiftsAround(write, request.driverUid, absence));

  await cancelShifts(write, taken, 'time_off');
  for (const shift of taken) {
    for (const part of leftoversOf(shift, absence)) {
      const duty = {
        ...dutyOfShift(shift, timezone),
        ruleId: null,
        when: timingOfSpan(part, timezone),
      };
      await insertShift(write, duty, { source: shift.source === 'self' ? 'self' : 'manager' });
    }
  }
  return settleRequest(write, request, 'approved');
}
