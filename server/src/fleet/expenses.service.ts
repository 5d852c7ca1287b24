import { wholeYear } from '@dutylane/domain/calendar/dates';
import type {
  Expense,
  ExpenseEdit,
  ExpensePage,
  ExpenseQuery,
  NewExpense,
} from '@dutylane/domain/fleet/expense';
import { sumOf } from '@dutylane/domain/lists/sum-of';
import { Injectable } from '@nestjs/common';
import { and, between, eq, type SQL, sql, sum } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { pageBy } from '../database/paging';
import { found, nextVersion, only } from '../database/rows';
import { equalsIfGiven, inCompany, type Scope } from '../database/scope';
import { expenses } from '../database/tables/expenses';
import type { Caller } from '../http/access';
import { insertExpense, refuseIfBadlyLinked } from './expense-changes';

function matching(scope: Scope, { vehicleId, issueId, year }: ExpenseQuery): SQL | undefined {
  const dates = year === undefined ? undefined : wholeYear(year);
  return inCompany(
    scope,
    expenses,
    equalsIfGiven(expenses.vehicleId, vehicleId),
    equalsIfGiven(expenses.issueId, issueId),
    dates && between(expenses.date, dates.from, dates.to),
  );
}

async function sumByMonth(scope: Scope, filter: SQL | undefined): Promise<number[]> {
  const month = sql<number>`extract(month from ${expenses.date})::int`;
  const sums = await scope.db
    .select({ month, cents: sum(expenses.amountCents).mapWith(Number) })
    .from(expenses)
    .where(filter)
    .groupBy(month);
  return Array.from(
    { length: 12 },
    (_, index) => sums.find((row) => row.month === index + 1)?.cents ?? 0,
  );
}

async function loadExpense(scope: Scope, id: string): Promise<Expense> {
  const isThisExpense = inCompany(scope, expenses, eq(expenses.id, id));
  return found(await scope.db.select().from(expenses).where(isThisExpense), 'expense');
}

@Injectable()
export class ExpensesService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller, query: ExpenseQuery): Promise<ExpensePage> {
    const view = this.data.view(caller);
    const filter = matching(view, query);
    const pager = pageBy(expenses, 'date', 'desc', query.cursor);
    const [rows, centsByMonth] = await Promise.all([
      view.db
        .select()
        .from(expenses)
        .where(and(filter, pager.afterCursor))
        .orderBy(...pager.order)
        .limit(pager.limit),
      sumByMonth(view, filter),
    ]);
    return {
      ...pager.pageOf(rows),
      centsByMonth,
      totalCents: sumOf(centsByMonth, (cents) => cents),
    };
  }

  find(caller: Caller, id: string): Promise<Expense> {
    return loadExpense(this.data.view(caller), id);
  }

  add(caller: Caller, expense: NewExpense): Promise<Expense> {
    return this.data.write(caller, (write) => insertExpense(write, expense));
  }

  edit(caller: Caller, id: string, edit: ExpenseEdit): Promise<Expense> {
    return this.data.write(caller, async (write) => {
      const expense = await loadExpense(write, id);
      const version = nextVersion(expense, edit.version);
      await refuseIfBadlyLinked(write, { ...expense, ...edit });
      return only(
        await write.db
          .update(expenses)
          .set({ ...edit, version })
          .where(eq(expenses.id, id))
          .returning(),
      );
    });
  }

  remove(caller: Caller, id: string): Promise<Expense> {
    return this.data.write(caller, async (write) => {
      const isThisExpense = inCompany(write, expenses, eq(expenses.id, id));
      return found(await write.db.delete(expenses).where(isThisExpense).returning(), 'expense');
    });
  }
}
