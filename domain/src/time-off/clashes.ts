import { type Violation, violation } from '../api/problem';
import { overlaps } from '../calendar/span';
import { sumOf } from '../lists/sum-of';
import { partialSpan, type TimeAway } from './absence';
import { tidyHours } from './balance';
import {
  HOURS_PER_DAY,
  LIVE_STATUSES,
  type RequestedTime,
  requestedTimeLabel,
  type TimeOffRequest,
} from './request';

type Dates = Pick<RequestedTime, 'startDate' | 'endDate'>;

function isLive(request: TimeOffRequest): boolean {
  return LIVE_STATUSES.includes(request.status);
}

function shareADate(a: Dates, b: Dates): boolean {
  return a.startDate <= b.endDate && b.startDate <= a.endDate;
}

/** The member's pending and approved requests that share a date with `time`. */
export function requestsSharingDates(time: Dates, requests: TimeOffRequest[]): TimeOffRequest[] {
  return requests.filter((other) => isLive(other) && shareADate(time, other));
}

function clashesWith(time: TimeAway, other: TimeOffRequest, timezone: string): boolean {
  const hours = partialSpan(time, timezone);
  const otherHours = partialSpan(other, timezone);
  if (!hours || !otherHours) return shareADate(time, other);
  // Sick time takes the rest of a day, around any hours that were already off later in it.
  if (time.awayUntil && hours.start < otherHours.start) return false;
  return overlaps(hours, otherHours);
}

/**
 * Requests may not overlap. Partial ones may share a day, up to a full day's hours in all.
 * Their hours can run past midnight, so `requests` must hold those of the dates on either side too.
 */
export function checkClashes(
  time: TimeAway,
  requests: TimeOffRequest[],
  timezone: string,
): Violation[] {
  const clash = requests.find((other) => isLive(other) && clashesWith(time, other, timezone));
  if (clash) {
    const message = `This overlaps the ${clash.status} request for ${requestedTimeLabel(clash)}.`;
    return [violation('overlap', 'startDate', message)];
  }

  const sameDates = requestsSharingDates(time, requests);
  const total = tidyHours(sumOf([time, ...sameDates], (each) => each.partialHours ?? 0));
  if (total <= HOURS_PER_DAY) return [];
  const message = `This makes ${total} of ${HOURS_PER_DAY} hours off that day.`;
  return [violation('day_hours', 'partialHours', message)];
}
