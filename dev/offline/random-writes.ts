/** The writes of the simulation. Each carries a mark, by which it is found on the server afterwards. */
import type { Page } from '@dutylane/domain/api/page';
import type { Expense } from '@dutylane/domain/fleet/expense';
import type { Issue } from '@dutylane/domain/fleet/issue';
import { pickFrom, type Random } from '@dutylane/domain/planner/random';
import * as expensesApi from '../../app/src/services/expenses';
import { withQuery } from '../../app/src/services/http';
import * as issuesApi from '../../app/src/services/issues';
import type { Submission } from '../../app/src/stores/outbox';
import type { ApiClient } from '../api-client';
import { shown } from './shown';
import type { SimulatedPhone } from './simulated-phone';

const ISSUES = issuesApi.issues({});
const EXPENSES = expensesApi.expenses({});
export const LIST_PATHS = [ISSUES.path, EXPENSES.path];

/** Writes go to the first few records of a list, so that queued ones often build on each other. */
const FIRST_FEW = 3;
const ROOM_FOR_MARKS = 50;

interface Setting {
  phone: SimulatedPhone;
  vehicleId: string;
  jpeg: Buffer;
  random: Random;
}

type Write = (mark: string, setting: Setting) => Submission;

function photoMark(reportMark: string): string {
  return `${reportMark}-photo`;
}

const report: Write = (description, { phone, vehicleId }) => ({
  change: issuesApi.report(
    { vehicleId, category: 'lights', severity: 'low', description },
    phone.newOrigin(),
  ),
});

const reportWithPhoto: Write = (mark, setting) => {
  const { phone, jpeg } = setting;
  const { change } = report(mark, setting);
  const name = phone.device.keepPhoto(phone.account.accountId, jpeg);
  const photo = change.record && issuesApi.addPhoto(change.record.id, name);
  return { change, photos: photo && [{ ...photo, label: photoMark(mark) }] };
};

/** A note has no id or version, so only its idempotency key keeps it from doubling. */
const note: Write = (mark, setting) => {
  const { phone, random } = setting;
  const issue = pickFrom(shown(phone.account, ISSUES)?.items.slice(0, FIRST_FEW) ?? [], random);
  if (!issue) return report(mark, setting);
  return { change: issuesApi.addNote(issue, mark, phone.newOrigin()) };
};

function expenseOf(amountCents: number): Write {
  return (vendor, { phone, vehicleId }) => ({
    change: expensesApi.addExpense(
      { vehicleId, date: '2025-01-15', category: 'repair', amountCents, vendor },
      phone.newOrigin(),
    ),
  });
}

const expense = expenseOf(4500);
const invalidExpense = expenseOf(0.5);

/** Adds its mark to those that the phone shows, so an edit made from a stale copy loses one. */
const edit: Write = (mark, setting) => {
  const listed = shown(setting.phone.account, EXPENSES)?.items ?? [];
  const withRoom = listed.filter(({ vendor }) => vendor.length < ROOM_FOR_MARKS);
  const before = pickFrom(withRoom.slice(0, FIRST_FEW), setting.random);
  if (!before) return expense(mark, setting);
  const { vendor, version } = before;
  return { change: expensesApi.editExpense(before, { vendor: `${vendor} ${mark}`, version }) };
};

const VALID_WRITES = [note, note, note, edit, edit, expense, report, reportWithPhoto];
const INVALID_SHARE = 0.02;

/** Each change in the submission has its mark as its label. */
export function randomWrite(mark: string, setting: Setting): Submission {
  const { random } = setting;
  const write =
    random() < INVALID_SHARE ? invalidExpense : (pickFrom(VALID_WRITES, random) ?? note);
  const { change, photos } = write(mark, setting);
  return { change: { ...change, label: mark }, photos };
}

async function allPages<Item>(api: ApiClient, path: string, cursor?: string): Promise<Item[]> {
  const { items, nextCursor } = await api.get<Page<Item>>(withQuery(path, { cursor }));
  return nextCursor ? [...items, ...(await allPages<Item>(api, path, nextCursor))] : items;
}

/** Each mark, as often as the server holds it. */
export async function savedMarks(api: ApiClient): Promise<string[]> {
  const issues = await allPages<Issue>(api, ISSUES.path);
  const expenses = await allPages<Expense>(api, EXPENSES.path);
  return [
    ...issues.flatMap(({ description, notes, photoPaths }) => [
      description,
      ...notes.map((each) => each.note),
      ...photoPaths.map(() => photoMark(description)),
    ]),
    ...expenses.flatMap(({ vendor }) => vendor.split(' ')),
  ];
}
