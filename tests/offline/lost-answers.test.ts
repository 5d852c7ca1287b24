import { expect, test } from 'vitest';
import * as issuesApi from '../../app/src/services/issues';
import * as timeOffApi from '../../app/src/services/time-off';
import { serverForThisFile } from '../support/file-server';
import { newAdmin, newColleague } from '../support/people';
import { addIssue, addVehicle, itemsOf, requestInput } from '../support/records';
import { adminWithPhone, phoneOf, reconnect } from './phone';

const server = await serverForThisFile();

/** A note that the server has saved, and that the phone then saw refused. */
async function withNoteSavedAndRefused() {
  const { admin, phone, network } = await adminWithPhone(server);
  const issue = await addIssue(admin, { vehicleId: (await addVehicle(admin)).id });
  network.failWrites('lost answer');
  await phone.submit({ change: issuesApi.addNote(issue, 'Pads ordered', phone.newOrigin()) });
  network.failWrites(403);
  await reconnect(phone, network);

  const [refused] = phone.unsent;
  return {
    retry: () => phone.submit({ change: refused, replaces: refused.id }),
    savedNotes: async () => (await admin.get(`/issues/${issue.id}`)).notes,
  };
}

test('a lost answer and two reconnects give one time-off request', async () => {
  const driver = await newColleague(await newAdmin(server));
  const { phone, network } = await phoneOf(driver);
  const expected = { charge: { hours: 8, chargedDates: ['2027-06-07'] }, isSick: false };
  const change = timeOffApi.fileRequest(await requestInput(driver), expected, phone.newOrigin());
  network.failWrites('lost answer');

  await phone.submit({ change });
  await phone.catchUp();
  network.heal();
  await phone.catchUp();

  expect(await itemsOf(driver, '/timeoff')).toHaveLength(1);
  expect(phone.unsent).toEqual([]);
});

test('Retry does not double a note that was saved before its replay was refused', async () => {
  const { retry, savedNotes } = await withNoteSavedAndRefused();

  await retry();

  expect(await savedNotes()).toHaveLength(1);
});

test('a second tap on Retry is turned away', async () => {
  const { retry } = await withNoteSavedAndRefused();

  const outcomes = await Promise.all([retry(), retry()]);

  expect(outcomes).toMatchObject([{ status: 'saved' }, { problem: { code: 'already_retried' } }]);
});
