import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addRequest,
  itemsOf,
  typeOf,
  violationCodes,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana, vacation;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
  vacation = await typeOf(admin, 'vacation');
});

const allow = (year, hours) =>
  admin.put(`/members/${ana.uid}/allowance`, { typeId: vacation.id, year, hours });
const approve = (startDate, endDate) =>
  addApprovedTimeOff(admin, { driverUid: ana.uid, startDate, endDate });

async function balanceIn(year) {
  const balances = await itemsOf(admin, `/timeoff/balances?year=${year}&memberUid=${ana.uid}`);
  return balances.find((balance) => balance.typeId === vacation.id);
}

describe('a balance', () => {
  it('has 16 of 40 hours left after three workdays', async () => {
    await allow(2027, 40);

    await approve('2027-06-07', '2027-06-09');

    expect(await balanceIn(2027)).toMatchObject({
      allowanceHours: 40,
      usedHours: 24,
      remainingHours: 16,
    });
  });

  it('is charged only the days of its own year', async () => {
    await allow(2027, 80);

    await approve('2027-12-29', '2028-01-04');

    expect([await balanceIn(2027), await balanceIn(2028)]).toMatchObject([
      { remainingHours: 56 },
      { remainingHours: 64 },
    ]);
  });

  it('that is used up does not stop a request, whose review shows it overdrawn', async () => {
    await allow(2027, 80);
    await allow(2028, 8);
    await approve('2028-01-03', '2028-01-03');

    const { id } = await addRequest(ana, { startDate: '2028-02-01' });

    const review = await admin.get(`/timeoff/${id}/review`);
    expect(review.balances).toMatchObject([{ after: { year: 2028, remainingHours: -8 } }]);
  });

  it('follows the allowance that was set last', async () => {
    await allow(2027, 40);
    await allow(2027, 37.5);

    expect((await balanceIn(2027)).allowanceHours).toBe(37.5);
  });

  it('has no remainder once its type has no limit', async () => {
    await allow(2027, 40);

    await admin.patch(`/timeoff/types/${vacation.id}`, { unlimited: true });

    expect((await balanceIn(2027)).remainingHours).toBeNull();
  });

  it('is not charged a colleague’s time off', async () => {
    await addApprovedTimeOff(admin);

    expect((await balanceIn(2027)).usedHours).toBe(0);
  });
});

describe('types of time off', () => {
  it('start as three that are paid and limited, and Other', async () => {
    expect(await itemsOf(ana, '/timeoff/types')).toMatchObject([
      { key: 'vacation', paid: true, unlimited: false },
      { key: 'sick', paid: true, unlimited: false },
      { key: 'personal', paid: true, unlimited: false },
      { key: 'other', paid: false, unlimited: true },
    ]);
  });

  it('include those that an admin adds', async () => {
    const juryDuty = await admin.post('/timeoff/types', { name: 'Jury duty', unlimited: true });

    expect(await itemsOf(ana, '/timeoff/types')).toContainEqual(juryDuty);
  });

  it('cannot share a name, whatever its case', async () => {
    expect(violationCodes(await admin.send('POST', '/timeoff/types', { name: 'SICK' }))).toEqual([
      'name_taken',
    ]);
  });
});
