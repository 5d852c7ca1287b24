import { type Violation, violation } from '../api/problem';
import { overlaps } from '../calendar/span';
import { sumOf } from '../lists/sum-of';
import { partialSpan } from './absence';
import { tidyHours } from './balance';
import {
  HOURS_PER_DAY,
  LIVE_STATUSES,
  type RequestedTime,
  requestedTimeLabel,
  type TimeOffRequest,
} from './request';

/** The member's pending and approved requests that share a date with `time`. */
export function requestsSharingDates(
  time: Pick<RequestedTime, 'startDate' | 'endDate'>,
  requests: TimeOffRequest[],
): TimeOffRequest[] {
  return requests.filter(
    (other) =>
      LIVE_STATUSES.includes(other.status) &&
      other.startDate <= time.endDate &&
      time.startDate <= other.endDate,
  );
}

/** Requests may not overlap. Partial ones may share a day, up to a full day's hours in all. */
export function checkClashes(
  time: RequestedTime,
  requests: TimeOffRequest[],
  timezone: string,
): Violation[] {
  const sameDates = requestsSharingDates(time, requests);
  const hours = partialSpan(time, timezone);

  const clash = sameDates.find((other) => {
    const otherHours = partialSpan(other, timezone);
    return !hours || !otherHours || overlaps(hours, otherHours);
  });
  if (clash) {
    const message = `This overlaps the ${clash.status} request for ${requestedTimeLabel(clash)}.`;
    return [violation('overlap', 'startDate', message)];
  }

  const total = tidyHours(sumOf([time, ...sameDates], (each) => each.partialHours ?? 0));
  if (total <= HOURS_PER_DAY) return [];
  const message = `This makes ${total} of ${HOURS_PER_DAY} hours off that day.`;
  return [violation('day_hours', 'partialHours', message)];
}
