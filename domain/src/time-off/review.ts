import * as yup from 'yup';
import * as field from '../api/fields';
import type { CalendarDate } from '../calendar/dates';
import type { SlotCoverage } from '../schedule/coverage';
import type { Shift } from '../schedule/shift';
import type { BalanceChange, Ledger } from './balance';
import type { WorkCalendar } from './charge';
import type { TimeOffRequest } from './request';

/** How far back a basis reaches, unless it is asked for from an earlier date. */
export const BASIS_DAYS_BACK = 31;

/** All that the request form needs to work out a request's hours and effects with no signal. */
export interface RequestBasis extends WorkCalendar, Ledger {
  shifts: Shift[];
}

export const basisQuerySchema = yup.object({
  memberUid: field.id('Member'),
  from: field.date('From'),
});
export type BasisQuery = yup.InferType<typeof basisQuerySchema>;

export interface SlotImpact extends SlotCoverage {
  /** How many members could stand in. Null unless approval leaves the slot needing someone. */
  couldCover: number | null;
  /** Nobody has been scheduled that far ahead, so an empty slot says nothing yet. */
  unplanned: boolean;
}

/** A date with no slot, and so with no minimum. */
export interface UnruledDay {
  date: CalendarDate;
  drivers: number;
}

/** What an admin weighs before deciding a request. */
export interface RequestReview {
  balances: BalanceChange[];
  /** Each slot on the request's dates, as it would stand after approval. */
  coverage: SlotImpact[];
  unruledDays: UnruledDay[];
  shiftsToCancel: number;
  /** Other members' pending and approved requests on those dates. */
  othersAway: Pick<TimeOffRequest, 'id' | 'driverUid' | 'startDate' | 'endDate' | 'status'>[];
}
