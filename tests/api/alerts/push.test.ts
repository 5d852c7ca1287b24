import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { addIssue, addRequest, addVehicle, issueInput, itemsOf } from '../../support/records';

const server = await serverForThisFile();

let admin, driver, vehicleId;
beforeEach(async () => {
  server.push.failing = false;
  admin = await newAdmin(server);
  driver = await newColleague(admin);
  vehicleId = (await addVehicle(admin)).id;
});

const pushesTo = (person) => server.push.sent.filter((push) => push.uid === person.uid);

describe('a push', () => {
  it('is a copy of the alert', async () => {
    await addIssue(driver, { vehicleId, severity: 'high' });

    const [{ title, body, target }] = await itemsOf(admin, '/alerts');
    expect(pushesTo(admin)).toEqual([{ uid: admin.uid, title, body, target }]);
  });

  it('that fails leaves the alert in the list', async () => {
    server.push.failing = true;

    await addIssue(driver, { vehicleId });

    expect(await itemsOf(admin, '/alerts')).toHaveLength(1);
  });

  it('is all that the profile’s toggle turns off', async () => {
    await admin.patch('/me', { pushEnabled: false });

    await addIssue(driver, { vehicleId });

    expect(await itemsOf(admin, '/alerts')).toHaveLength(1);
    expect(pushesTo(admin)).toEqual([]);
  });

  it('is not sent for a write that is rolled back', async () => {
    const issue = await addIssue(driver, { vehicleId });
    await admin.post(`/vehicles/${vehicleId}/retire`);

    await admin.send('POST', `/issues/${issue.id}/close`, { returnToService: true });

    expect(pushesTo(driver)).toEqual([]);
  });

  it('is not sent again when its write is replayed', async () => {
    const report = () =>
      driver.call('POST', '/issues', issueInput({ vehicleId }), { 'idempotency-key': 'one' });
    await report();

    await report();

    expect(pushesTo(admin)).toHaveLength(1);
  });

  it('holds no leave type, note or reason', async () => {
    const request = await addRequest(driver, { type: 'sick', note: 'Migraine' });
    await admin.post(`/timeoff/${request.id}/deny`, { reason: 'Too many absences' });

    const pushes = [...pushesTo(admin), ...pushesTo(driver)];

    expect(pushes).toHaveLength(2);
    expect(JSON.stringify(pushes)).not.toMatch(/sick|migraine|absences/i);
  });
});
