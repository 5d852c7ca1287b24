import type { Expense, NewExpense } from '@dutylane/domain/fleet/expense';
import { only } from '../database/rows';
import type { Write } from '../database/scope';
import { expenses } from '../database/tables/expenses';
import { invalidField } from '../http/refusal';
import { loadIssue } from './issue-queries';
import { loadVehicle } from './vehicle-queries';

export async function refuseIfBadlyLinked(write: Write, expense: NewExpense): Promise<void> {
  await loadVehicle(write, expense.vehicleId);
  const issue = expense.issueId ? await loadIssue(write, expense.issueId) : null;
  if (issue && issue.vehicleId !== expense.vehicleId) {
    throw invalidField('other_vehicle', 'issueId', 'That issue belongs to another vehicle.');
  }
}

export async function insertExpense(write: Write, expense: NewExpense): Promise<Expense> {
  await refuseIfBadlyLinked(write, expense);
  const { id: companyId, currency } = write.company;
  return only(
    await write.db
      .insert(expenses)
      .values({ ...expense, companyId, currency })
      .returning(),
  );
}
