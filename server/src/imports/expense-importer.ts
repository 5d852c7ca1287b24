import { rangeOver } from '@dutylane/domain/calendar/dates';
import { expenseFile, type ExpenseValues } from '@dutylane/domain/spreadsheets/expense-file';
import { planExpenses, type Purchase } from '@dutylane/domain/spreadsheets/plan-expenses';
import type { ReadRow } from '@dutylane/domain/spreadsheets/read-rows';
import { between, gt, or, type Param, sql } from 'drizzle-orm';
import { inBatches } from '../database/rows';
import { inCompany, type Scope, type Write } from '../database/scope';
import { expenses } from '../database/tables/expenses';
import { loadVehicle, loadVehicles } from '../fleet/vehicle-queries';
import { inSlices } from '../in-slices';
import { digestOf } from '../sign-in/secrets';
import type { Importer } from './importer';

const ROWS_PER_INSERT = 5_000;

/** The expenses on the file's dates, and the corrected ones, whose date may have moved. */
async function loadPossibleTwins(
  scope: Scope,
  rows: ReadRow<ExpenseValues>[],
): Promise<Purchase[]> {
  const [firstDate, ...otherDates] = new Set(rows.map(({ values }) => values.date));
  if (!firstDate) return [];
  const { from, to } = rangeOver(firstDate, otherDates);
  const { vehicleId, date, category, amountCents, vendor, importKey, version } = expenses;
  return scope.db
    .select({ vehicleId, date, category, amountCents, vendor, importKey })
    .from(expenses)
    .where(inCompany(scope, expenses, or(between(date, from, to), gt(version, 1))));
}

/** Sends one array for each column, which is several times faster than a parameter for each value. */
async function insertPurchases({ db, company }: Write, purchases: Purchase[]): Promise<void> {
  const all = (name: keyof Purchase): Param => sql.param(purchases.map((each) => each[name]));
  await db.execute(sql`
    insert into ${expenses}
      (company_id, currency, vehicle_id, date, category, amount_cents, vendor, import_key)
    select ${company.id}::uuid, ${company.currency}, * from unnest(
      ${all('vehicleId')}::uuid[], ${all('date')}::date[], ${all('category')}::text[],
      ${all('amountCents')}::int[], ${all('vendor')}::text[], ${all('importKey')}::text[]
    )`);
}

export const expenseImporter: Importer<ExpenseValues, Purchase, never> = {
  format: expenseFile,

  async plan(scope, rows, options) {
    if (options.vehicleId) await loadVehicle(scope, options.vehicleId);
    const books = {
      currency: scope.company.currency,
      fleet: await loadVehicles(scope),
      expenses: await loadPossibleTwins(scope, rows),
    };
    return inSlices(planExpenses(rows, books, options, digestOf));
  },

  async save(write, { toAdd }) {
    for (const batch of inBatches(toAdd, ROWS_PER_INSERT)) await insertPurchases(write, batch);
  },
};
