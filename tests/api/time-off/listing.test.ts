import { beforeEach, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { addApprovedTimeOff, addRequest, itemsOf, typeOf } from '../../support/records';

const server = await serverForThisFile();
let admin, ana;

beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
  await addRequest(ana, { startDate: '2027-06-09', type: 'sick' });
  await addRequest(admin, { startDate: '2027-06-08' });
  await addApprovedTimeOff(admin, { startDate: '2027-06-10', driverUid: ana.uid });
  await addApprovedTimeOff(admin, { startDate: '2027-06-11' });
});

const datesAt = async (person, path) =>
  (await itemsOf(person, path)).map((request) => request.startDate);

it('gives the admin everyone’s pending requests, soonest first', async () => {
  expect(await datesAt(admin, '/timeoff?status=pending')).toEqual(['2027-06-08', '2027-06-09']);
});

it('gives the admin the history, latest first', async () => {
  expect(await datesAt(admin, '/timeoff?status=history')).toEqual(['2027-06-11', '2027-06-10']);
});

it('gives a driver their own requests alone', async () => {
  expect(await datesAt(ana, '/timeoff')).toEqual(['2027-06-10', '2027-06-09']);
});

it('filters by type', async () => {
  const sick = await typeOf(admin, 'sick');

  expect(await datesAt(admin, `/timeoff?typeId=${sick.id}`)).toEqual(['2027-06-09']);
});

it('continues a long list with nothing missed or repeated', async () => {
  for (let year = 2030; year < 2080; year++) await addRequest(ana, { startDate: `${year}-06-07` });

  const first = await admin.get('/timeoff');
  const second = await admin.get(`/timeoff?cursor=${first.nextCursor}`);

  expect(second).toMatchObject({
    items: ['2027-06-11', '2027-06-10', '2027-06-09', '2027-06-08'].map((startDate) => ({
      startDate,
    })),
    nextCursor: null,
  });
});
