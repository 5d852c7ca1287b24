import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin } from '../../support/people';
import {
  addExpense,
  addIssue,
  addVehicle,
  expenseInput,
  itemsOf,
  violationCodes,
} from '../../support/records';

const server = await serverForThisFile();

const ONE_MILLION = 100_000_000;

let admin, vehicleId;
beforeEach(async () => {
  admin = await newAdmin(server, { currency: 'EUR' });
  vehicleId = (await addVehicle(admin)).id;
});

const spend = (fields) => addExpense(admin, { vehicleId, ...fields });
const spendTimes = (length, fields) => Promise.all(Array.from({ length }, () => spend(fields)));
const trySpend = (fields) =>
  admin.send('POST', '/expenses', expenseInput({ vehicleId, ...fields }));
const pageFor = (year, cursor = '') =>
  admin.get(`/expenses?vehicleId=${vehicleId}&year=${year}&cursor=${cursor}`);

describe('an amount', () => {
  it.each([1, ONE_MILLION])('may be %i cents', async (amountCents) => {
    expect(await spend({ amountCents })).toMatchObject({ amountCents });
  });

  it.each([0, -1, ONE_MILLION + 1, 48.7])('may not be %d cents', async (amountCents) => {
    const answer = await trySpend({ amountCents });

    expect(answer.body.violations).toMatchObject([{ field: 'amountCents' }]);
  });

  it('is in the company’s currency, whatever was sent', async () => {
    expect((await spend({ currency: 'USD' })).currency).toBe('EUR');
  });
});

describe('a vehicle’s yearly total', () => {
  it('runs from January 1 to December 31', async () => {
    await spend({ date: '2026-12-31', amountCents: 1 });
    await spend({ date: '2027-01-01', amountCents: 20 });
    await spend({ date: '2027-12-31', amountCents: 300 });
    await spend({ date: '2028-01-01', amountCents: 4000 });

    expect((await pageFor(2027)).totalCents).toBe(320);
  });

  it('leaves out other vehicles', async () => {
    await spend({ vehicleId: (await addVehicle(admin, { unitNumber: '14' })).id });

    expect((await pageFor(2027)).totalCents).toBe(0);
  });

  it('is split by month, January first', async () => {
    await spend({ date: '2027-01-31', amountCents: 10 });
    await spend({ date: '2027-03-01', amountCents: 20 });
    await spend({ date: '2027-03-31', amountCents: 5 });

    expect((await pageFor(2027)).centsByMonth).toEqual([10, 0, 25, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });

  it('is exact beyond what 32 bits hold', async () => {
    await spendTimes(22, { amountCents: ONE_MILLION - 1 });

    expect((await pageFor(2027)).totalCents).toBe(2_199_999_978);
  });

  it('covers the expenses on later pages too', async () => {
    await spendTimes(51, { amountCents: 10 });

    expect(await pageFor(2027)).toMatchObject({ totalCents: 510, nextCursor: expect.any(String) });
  });
});

describe('the expense list', () => {
  it('gives each of many expenses on one date exactly once', async () => {
    const saved = await spendTimes(51);

    const first = await pageFor(2027);
    const second = await pageFor(2027, first.nextCursor);

    const idsOf = (expenses) => expenses.map((expense) => expense.id).sort();
    expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(saved));
  });

  it('narrows to an issue', async () => {
    const issue = await addIssue(admin, { vehicleId });
    const linked = await spend({ issueId: issue.id });
    await spend();

    expect(await itemsOf(admin, `/expenses?issueId=${issue.id}`)).toEqual([linked]);
  });
});

describe('an expense', () => {
  it('is found by its id', async () => {
    const expense = await spend();

    expect(await admin.get(`/expenses/${expense.id}`)).toEqual(expense);
  });

  it('can be corrected', async () => {
    const expense = await spend({ amountCents: 45000, vendor: 'Archer' });

    const saved = await admin.patch(`/expenses/${expense.id}`, { amountCents: 4500 });

    expect(saved).toEqual({ ...expense, amountCents: 4500, version: 2 });
  });

  it('stays as it was when a correction is refused', async () => {
    const expense = await spend();

    await admin.send('PATCH', `/expenses/${expense.id}`, { amountCents: 0, vendor: 'Archer' });

    expect(await itemsOf(admin, '/expenses')).toEqual([expense]);
  });

  it('can be removed', async () => {
    const expense = await spend();

    await admin.call('DELETE', `/expenses/${expense.id}`);

    expect(await pageFor(2027)).toMatchObject({ items: [], totalCents: 0 });
  });

  it('may be for a retired vehicle, since bills come late', async () => {
    await admin.post(`/vehicles/${vehicleId}/retire`);

    expect((await trySpend()).status).toBe(201);
  });

  it('cannot be linked to another vehicle’s issue', async () => {
    const other = await addVehicle(admin, { unitNumber: '14' });
    const issue = await addIssue(admin, { vehicleId: other.id });

    expect(violationCodes(await trySpend({ issueId: issue.id }))).toEqual(['other_vehicle']);
  });

  it('cannot be moved away from the vehicle of its issue', async () => {
    const expense = await spend({ issueId: (await addIssue(admin, { vehicleId })).id });
    const other = await addVehicle(admin, { unitNumber: '14' });

    const answer = await admin.send('PATCH', `/expenses/${expense.id}`, { vehicleId: other.id });

    expect(violationCodes(answer)).toEqual(['other_vehicle']);
  });
});
