import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../calendar/dates';
import { sumOf } from '../lists/sum-of';
import { balanceChanges, balanceOf, isOverdrawn } from './balance';
import { chargeFor, workWeekOf } from './charge';
import { daysOff } from './request.fixtures';

const VACATION = { id: 'vacation', unlimited: false };

const allowance = (year, hours) => ({ typeId: 'vacation', year, hours });
const taken = (hours, fields) =>
  daysOff('2027-06-07', '2027-06-07', { hours, chargedDates: ['2027-06-07'], ...fields });

it('shows pending hours beside the balance without taking them', () => {
  const ledger = { allowances: [allowance(2027, 40)], requests: [taken(8, { status: 'pending' })] };

  expect(balanceOf(VACATION, 2027, ledger)).toMatchObject({
    pendingHours: 8,
    usedHours: 0,
    remainingHours: 40,
  });
});

it('counts no other type’s hours', () => {
  const ledger = { allowances: [allowance(2027, 40)], requests: [taken(8, { typeId: 'sick' })] };

  expect(balanceOf(VACATION, 2027, ledger).remainingHours).toBe(40);
});

it('carries an allowance into later years until it is changed', () => {
  const ledger = { allowances: [allowance(2029, 120), allowance(2027, 80)], requests: [] };

  const hours = [2026, 2027, 2028, 2029, 2030].map(
    (year) => balanceOf(VACATION, year, ledger).allowanceHours,
  );

  expect(hours).toEqual([null, 80, 80, 120, 120]);
});

it('carries no unused hours over', () => {
  const ledger = { allowances: [allowance(2027, 80)], requests: [taken(8)] };

  expect(balanceOf(VACATION, 2028, ledger).remainingHours).toBe(80);
});

it('is never overdrawn when no allowance is set', () => {
  expect(isOverdrawn(balanceOf(VACATION, 2027, { allowances: [], requests: [taken(8)] }))).toBe(
    false,
  );
});

it('is not overdrawn at exactly 0 hours left', () => {
  const ledger = { allowances: [allowance(2027, 8)], requests: [taken(8)] };

  expect(isOverdrawn(balanceOf(VACATION, 2027, ledger))).toBe(false);
});

it('is overdrawn by any hours against an allowance of 0', () => {
  const ledger = { allowances: [allowance(2027, 0)], requests: [taken(0.25)] };

  expect(isOverdrawn(balanceOf(VACATION, 2027, ledger))).toBe(true);
});

it('sums fractions of hours exactly', () => {
  const ledger = { allowances: [allowance(2027, 0.3)], requests: [taken(0.1), taken(0.2)] };

  expect(balanceOf(VACATION, 2027, ledger)).toMatchObject({ usedHours: 0.3, remainingHours: 0 });
});

it('charges every hour of a request to exactly one year', () => {
  const calendar = { workWeek: workWeekOf({ workdays: null }, []), holidays: [], shifts: [] };

  fc.assert(
    fc.property(fc.nat(730), fc.nat(365), (daysAhead, length) => {
      const startDate = addDays('2027-01-01', daysAhead);
      const time = daysOff(startDate, addDays(startDate, length));
      const request = { ...time, ...chargeFor(time, calendar) };

      const changes = balanceChanges(VACATION, request, { allowances: [], requests: [] });

      expect(sumOf(changes, (change) => change.after.usedHours)).toBe(request.hours);
    }),
    { seed: 1 },
  );
});
