import * as yup from 'yup';
import * as field from '../api/fields';
import { endsRange, pageQuerySchema } from '../api/queries';
import type { CalendarDate, ClockTime, DateRange } from '../calendar/dates';
import { rangeLabel } from '../calendar/labels';

export const HOURS_PER_DAY = 8;
const MAX_REQUEST_DAYS = 366;
export const MAX_NOTE_LENGTH = 500;

export const REQUEST_STATUSES = ['pending', 'approved', 'denied', 'cancelled'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];
/** The requests that hold their dates. */
export const LIVE_STATUSES: RequestStatus[] = ['pending', 'approved'];

/** Whole days, or some hours of one day. */
export interface RequestedTime {
  startDate: CalendarDate;
  endDate: CalendarDate;
  partialHours: number | null;
  partialStart: ClockTime | null;
}

export interface TimeOffRequest extends RequestedTime {
  id: string;
  companyId: string;
  driverUid: string;
  typeId: string;
  /**
   * Set for sick time that takes the rest of a working day. That can be longer than is charged, and
   * on a night shift it can begin after midnight.
   */
  awayFrom: string | null;
  awayUntil: string | null;
  /** Fixed on submit, and spread evenly over `chargedDates`. */
  hours: number;
  chargedDates: CalendarDate[];
  note: string;
  status: RequestStatus;
  decidedBy: string | null;
  decisionReason: string | null;
  createdAt: string;
}

export function datesOf(time: Pick<RequestedTime, 'startDate' | 'endDate'>): DateRange {
  return { from: time.startDate, to: time.endDate };
}

/** "Jan 19 – 21", or "Jan 19 from 13:00" for part of a day. */
export function requestedTimeLabel(time: RequestedTime): string {
  const dates = rangeLabel(datesOf(time));
  return time.partialStart ? `${dates} from ${time.partialStart}` : dates;
}

const isGiven = (value: unknown): boolean => value !== null && value !== undefined;

export const newRequestSchema = yup.object({
  id: field.id('Id'),
  driverUid: field.id('Member'),
  typeId: field.id('Type').required(),
  startDate: field.date('Start date').required(),
  endDate: field
    .date('End date')
    .required()
    .test(endsRange('startDate', MAX_REQUEST_DAYS))
    .when('partialHours', {
      is: isGiven,
      then: (endDate) =>
        endDate.oneOf([yup.ref('startDate')], 'Part of a day must start and end on one date.'),
    }),
  partialHours: field.hours('Hours', 0, HOURS_PER_DAY).moreThan(0).nullable().default(null),
  partialStart: field
    .time('Start time')
    .nullable()
    .default(null)
    .when('partialHours', {
      is: isGiven,
      then: (start) => start.required(),
      otherwise: (start) => start.oneOf([null], 'A start time needs the number of hours too.'),
    }),
  note: field.text('Note', MAX_NOTE_LENGTH),
});
export type NewRequest = yup.InferType<typeof newRequestSchema>;

export const denialSchema = yup.object({
  reason: field.text('Reason', MAX_NOTE_LENGTH).required('Give a reason for denying it.'),
});
export type Denial = yup.InferType<typeof denialSchema>;

/** `history` is everything that is no longer pending. */
export const requestQuerySchema = pageQuerySchema.shape({
  status: field.choice('Status', [...REQUEST_STATUSES, 'history']),
  typeId: field.id('Type'),
  memberUid: field.id('Member'),
});
export type RequestQuery = yup.InferType<typeof requestQuerySchema>;
