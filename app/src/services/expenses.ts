import { yearOf } from '@dutylane/domain/calendar/dates';
import type {
  Expense,
  ExpenseEdit,
  ExpensePage,
  ExpenseQuery,
  NewExpense,
} from '@dutylane/domain/fleet/expense';
import { moneyLabel } from '@dutylane/domain/fleet/money';
import { groupBy } from '@dutylane/domain/lists/group-by';
import { sumOf } from '@dutylane/domain/lists/sum-of';
import { type Change, changesOf, type Origin } from './change';
import { withQuery } from './http';
import { type Read, recordRead, withChanges } from './read';

const changes = changesOf<Expense>('expense', '/expenses');

function totalsOf(items: Expense[]): Pick<ExpensePage, 'totalCents' | 'centsByMonth'> {
  const byMonth = groupBy(items, ({ date }) => Number(date.slice(5, 7)));
  const centsByMonth = Array.from({ length: 12 }, (_, index) =>
    sumOf(byMonth.get(index + 1) ?? [], (each) => each.amountCents),
  );
  return { centsByMonth, totalCents: sumOf(items, (each) => each.amountCents) };
}

export function expenses({ vehicleId, issueId, year }: ExpenseQuery): Read<ExpensePage> {
  const belongs = (each: Expense): boolean =>
    (!vehicleId || each.vehicleId === vehicleId) &&
    (!issueId || each.issueId === issueId) &&
    (!year || yearOf(each.date) === year);
  return {
    path: withQuery('/expenses', { vehicleId, issueId, year }),
    overlay(page, pending) {
      if (!page) return page;
      const items = withChanges(page.items, pending, { subject: 'expense', belongs });
      // Part of a list cannot be summed here, so it keeps the server's totals.
      return page.nextCursor ? { ...page, items } : { ...page, items, ...totalsOf(items) };
    },
  };
}

export function expense(id: string): Read<Expense> {
  return recordRead('expense', '/expenses', id);
}

function amountOf(expense: Expense): string {
  return moneyLabel(expense.amountCents, expense.currency);
}

export function addExpense(input: NewExpense, { id, company }: Origin): Change {
  const expense: Expense = {
    vendor: '',
    issueId: null,
    ...input,
    id,
    companyId: company.id,
    currency: company.currency,
    version: 1,
  };
  return changes.add(`New expense of ${amountOf(expense)}`, expense, { ...input, id });
}

export function editExpense(before: Expense, edit: ExpenseEdit): Change {
  const after = { ...before, ...edit };
  return changes.edit(`Corrected expense of ${amountOf(after)}`, after, edit);
}

export function removeExpense(expense: Expense): Change {
  return changes.remove(`Removing an expense of ${amountOf(expense)}`, expense);
}
