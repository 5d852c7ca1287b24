import * as yup from 'yup';
import * as field from '../api/fields';
import { yearOf } from '../calendar/dates';
import { sumOf } from '../lists/sum-of';
import { type Charge, hoursPerChargedDate } from './charge';
import type { RequestStatus, TimeOffRequest } from './request';
import type { TimeOffType } from './type';

const HOURS_IN_A_LEAP_YEAR = 366 * 24;

/** Holds from its year until a later one replaces it. */
export interface Allowance {
  memberUid: string;
  typeId: string;
  year: number;
  hours: number;
}

/** One member's allowances and requests. Balances are computed from these and never stored. */
export interface Ledger {
  allowances: Allowance[];
  requests: TimeOffRequest[];
}

/** The allowance and the remainder are null when the type has no limit or none is set. */
export interface Balance {
  typeId: string;
  year: number;
  allowanceHours: number | null;
  usedHours: number;
  pendingHours: number;
  remainingHours: number | null;
}

export interface BalanceChange {
  before: Balance;
  after: Balance;
}

/** Sums of hours with two decimals pick up binary noise. */
export function tidyHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

export function hoursInYear(charge: Charge, year: number): number {
  const dates = charge.chargedDates.filter((date) => yearOf(date) === year);
  return dates.length * hoursPerChargedDate(charge);
}

function allowanceFor(type: TimeOffType, year: number, allowances: Allowance[]): number | null {
  if (type.unlimited) return null;
  const [latest] = allowances
    .filter((allowance) => allowance.typeId === type.id && allowance.year <= year)
    .sort((a, b) => b.year - a.year);
  return latest?.hours ?? null;
}

function remainderOf(allowanceHours: number | null, usedHours: number): number | null {
  return allowanceHours === null ? null : tidyHours(allowanceHours - usedHours);
}

export function balanceOf(type: TimeOffType, year: number, ledger: Ledger): Balance {
  const hoursWith = (status: RequestStatus): number => {
    const requests = ledger.requests.filter(
      (each) => each.typeId === type.id && each.status === status,
    );
    return tidyHours(sumOf(requests, (request) => hoursInYear(request, year)));
  };
  const allowanceHours = allowanceFor(type, year, ledger.allowances);
  const usedHours = hoursWith('approved');
  return {
    typeId: type.id,
    year,
    allowanceHours,
    usedHours,
    pendingHours: hoursWith('pending'),
    remainingHours: remainderOf(allowanceHours, usedHours),
  };
}

export function isOverdrawn(balance: Balance): boolean {
  return balance.remainingHours !== null && balance.remainingHours < 0;
}

/** What approving a request does to each year that it touches. The ledger must not hold it. */
export function balanceChanges(
  type: TimeOffType,
  request: Charge & Pick<TimeOffRequest, 'startDate' | 'endDate'>,
  ledger: Ledger,
): BalanceChange[] {
  const years = new Set([request.startDate, request.endDate].map(yearOf));
  return [...years].map((year) => {
    const before = balanceOf(type, year, ledger);
    const usedHours = tidyHours(before.usedHours + hoursInYear(request, year));
    const remainingHours = remainderOf(before.allowanceHours, usedHours);
    return { before, after: { ...before, usedHours, remainingHours } };
  });
}

export const allowanceSchema = yup.object({
  typeId: field.id('Type').required(),
  year: field.year().required(),
  hours: field.hours('Hours', 0, HOURS_IN_A_LEAP_YEAR).required(),
});
export type AllowanceInput = yup.InferType<typeof allowanceSchema>;

export const balanceQuerySchema = yup.object({ year: field.year(), memberUid: field.id('Member') });
export type BalanceQuery = yup.InferType<typeof balanceQuerySchema>;
