import { yearOf } from '@dutylane/domain/calendar/dates';
import type {
  Expense,
  ExpenseEdit,
  ExpensePage,
  ExpenseQuery,
  NewExpense,
} from '@dutylane/domain/fleet/expense';
import { moneyLabel } from '@dutylane/domain/fleet/money';
import { type Change, changesOf, type Origin } from './change';
import { withQuery } from './http';
import { listRead, type Read, recordRead } from './read';

const changes = changesOf<Expense>('expense', '/expenses');

export function expenses({ vehicleId, issueId, year }: ExpenseQuery): Read<ExpensePage> {
  return listRead<Expense, ExpensePage>(withQuery('/expenses', { vehicleId, issueId, year }), {
    subject: 'expense',
    belongs: (each) =>
      (!vehicleId || each.vehicleId === vehicleId) &&
      (!issueId || each.issueId === issueId) &&
      (!year || yearOf(each.date) === year),
  });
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
