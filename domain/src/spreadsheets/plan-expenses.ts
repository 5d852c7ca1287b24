import type { Work } from '../async/work';
import type { Expense } from '../fleet/expense';
import { unitLabel, type Vehicle } from '../fleet/vehicle';
import { groupBy } from '../lists/group-by';
import { looseKey, quoted } from './cells';
import { objectionToCurrency, otherCurrencyWarning, soleOtherCurrency } from './currencies';
import type { ExpenseValues } from './expense-file';
import type { ImportOptions } from './import';
import { type Digest, importKeyOf, rowKeyIn, transactionKeyIn } from './import-key';
import type { Objection, Plan } from './plan';
import type { ReadRow } from './read-rows';
import { remembering } from './remembering';
import { Units } from './units';

export interface Purchase extends Pick<
  Expense,
  'vehicleId' | 'date' | 'category' | 'amountCents' | 'vendor'
> {
  /** What its row said, so that the row is known again after a correction. Null if typed in. */
  importKey: string | null;
}

interface Candidate extends Purchase {
  hasReference: boolean;
}

export type ExpensePlan = Plan<Purchase, never>;

export interface Books {
  currency: string;
  fleet: Vehicle[];
  expenses: Purchase[];
}

function candidateOf(
  row: ReadRow<ExpenseValues>,
  vehicle: Vehicle,
  options: ImportOptions,
  digest: Digest,
): Candidate {
  const { date, amount, category, vendor = '', reference } = row.values;
  return {
    vehicleId: vehicle.id,
    date,
    category: category ?? options.category ?? 'other',
    amountCents: amount.cents,
    vendor,
    importKey: importKeyOf(row, vehicle, digest),
    hasReference: Boolean(reference),
  };
}

/** A stored expense accounts for one row only, so two equal purchases on one day both count. */
function* withoutStored(candidates: Candidate[], { fleet, expenses }: Books): Work<Candidate[]> {
  const fresh = new Set(candidates);
  const unclaimed = new Set(expenses);

  function* pairOff(rows: Candidate[], stored: Purchase[], keyOf: (of: Purchase) => unknown): Work {
    if (stored.length === 0) return;
    const storedByKey = groupBy(stored, keyOf);
    for (const row of rows) {
      yield;
      const twin = storedByKey.get(keyOf(row))?.pop();
      if (!twin) continue;
      fresh.delete(row);
      unclaimed.delete(twin);
    }
  }

  // A file names units, and a retired vehicle can share its unit number with its successor.
  const units = new Map(fleet.map((vehicle) => [vehicle.id, looseKey(vehicle.unitNumber)]));
  const contentOf = ({ date, vehicleId, amountCents, category, vendor }: Purchase): string =>
    [date, units.get(vehicleId), amountCents, category, looseKey(vendor)].join('|');

  yield* pairOff(candidates, expenses, ({ importKey }) => rowKeyIn(importKey));
  yield* pairOff(
    [...fresh].filter((row) => row.hasReference),
    [...unclaimed],
    ({ importKey }) => transactionKeyIn(importKey),
  );
  // A transaction number that was never imported is a new purchase, unless someone typed it in.
  yield* pairOff(
    [...fresh].filter((row) => row.hasReference),
    [...unclaimed].filter((expense) => expense.importKey === null),
    contentOf,
  );
  yield* pairOff(
    [...fresh].filter((row) => !row.hasReference),
    [...unclaimed],
    contentOf,
  );
  return [...fresh];
}

function vehicleNamed(typed: string, units: Units): Vehicle | undefined {
  const unitNumber = typed.replace(/^(unit\b)?[ #]*/i, '');
  return units.current(typed) ?? units.retired(typed)[0] ?? units.current(unitNumber);
}

function unknownUnit(typed: string, units: Units): string {
  const padded = units.withZeros(typed);
  const advice = padded ? `If it is ${unitLabel(padded)}, put its zeros back.` : 'Add it first.';
  return `No vehicle has the unit number ${quoted(typed)}. ${advice}`;
}

export function* planExpenses(
  rows: ReadRow<ExpenseValues>[],
  books: Books,
  options: ImportOptions,
  digest: Digest,
): Work<ExpensePlan> {
  const units = new Units(books.fleet);
  const findVehicle = remembering((unitNumber) => vehicleNamed(unitNumber, units));
  const digestOnce = remembering(digest);
  const chosenVehicle = books.fleet.find((vehicle) => vehicle.id === options.vehicleId);
  const otherCurrency = soleOtherCurrency(rows, books.currency);

  const candidates: Candidate[] = [];
  const objections: Objection[] = [];
  for (const read of rows) {
    const { unitNumber = '' } = read.values;
    const vehicle = unitNumber ? findVehicle(unitNumber) : chosenVehicle;
    const wrongCurrency = objectionToCurrency(read, books.currency, otherCurrency);
    if (!vehicle) {
      const message = unknownUnit(unitNumber, units);
      objections.push({ row: read.row, field: 'unitNumber', message });
    } else if (wrongCurrency) {
      objections.push(wrongCurrency);
    } else {
      candidates.push(candidateOf(read, vehicle, options, digestOnce));
    }
    yield;
  }

  const toAdd = yield* withoutStored(candidates, books);
  const unchanged = candidates.length - toAdd.length;
  const warnings =
    otherCurrency && toAdd.length > 0 ? [otherCurrencyWarning(otherCurrency, books.currency)] : [];
  return { toAdd, toUpdate: [], unchanged, objections, warnings };
}
