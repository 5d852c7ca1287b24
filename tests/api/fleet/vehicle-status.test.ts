import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { addIssue, addShift, itemsOf, shiftInput, violationCodes } from '../../support/records';
import { newDepot, titlesFor } from './depot';

const server = await serverForThisFile();

let admin, manager, driver, vehicleId;
beforeEach(async () => {
  ({ admin, manager, driver, vehicleId } = await newDepot(server));
});

const act = (action, body) => manager.send('POST', `/vehicles/${vehicleId}/${action}`, body);
const statusNow = async () => (await manager.get(`/vehicles/${vehicleId}`)).status;
const reportUnsafe = (person) => addIssue(person, { vehicleId, severity: 'high' });
const resolve = (issue) => manager.post(`/issues/${issue.id}/status`, { status: 'resolved' });

describe('a report', () => {
  it.each([
    ['low', 'active'],
    ['medium', 'active'],
    ['high', 'out_of_service'],
  ])('of %s severity leaves the vehicle %s', async (severity, status) => {
    await addIssue(driver, { vehicleId, severity });

    expect(await statusNow()).toBe(status);
  });

  it('that grounds a vehicle gives its driver one alert for all their shifts', async () => {
    await addShift(driver, { vehicleId, date: '2027-06-07' });
    await addShift(driver, { vehicleId, date: '2027-06-08' });

    await reportUnsafe(manager);

    expect(await titlesFor(driver)).toEqual(['Unit 12 is out of service']);
  });

  it('gives one alert to a manager who also drives that vehicle', async () => {
    await addShift(admin, { vehicleId });

    await reportUnsafe(driver);

    expect(await titlesFor(admin)).toHaveLength(1);
  });

  it('does not tell a driver again of a vehicle that is already out of service', async () => {
    await addShift(driver, { vehicleId });
    await reportUnsafe(manager);

    await reportUnsafe(manager);

    expect(await titlesFor(driver)).toHaveLength(1);
  });
});

describe.each(['take-out-of-service', 'retire'])('%s', (action) => {
  it('keeps the vehicle off new shifts', async () => {
    await act(action);

    const answer = await admin.send('POST', '/shifts', shiftInput({ vehicleId }));

    expect(violationCodes(answer)).toEqual(['vehicle_unavailable']);
  });

  it('leaves it on the shifts that already hold it', async () => {
    const shift = await addShift(driver, { vehicleId });

    await act(action);

    expect(await driver.get(`/shifts/${shift.id}`)).toMatchObject({
      status: 'scheduled',
      vehicleId,
    });
  });

  it('tells the driver who is out in it now', async () => {
    const shift = await addShift(admin, { vehicleId, date: '2027-06-01' });

    await act(action);

    expect(await itemsOf(admin, '/alerts')).toMatchObject([
      { target: { type: 'shift', id: shift.id } },
    ]);
  });

  it('tells nobody about a shift that is over', async () => {
    await addShift(admin, { vehicleId, date: '2027-05-31' });

    await act(action);

    expect(await titlesFor(admin)).toEqual([]);
  });
});

describe('retiring', () => {
  it('tells a driver who was waiting for the vehicle to come back', async () => {
    await addShift(driver, { vehicleId });
    await act('take-out-of-service');

    await act('retire');

    expect(await titlesFor(driver)).toContain('Unit 12 is retired');
  });

  it.each(['return-to-service', 'take-out-of-service'])('is not undone by %s', async (action) => {
    await act('retire');

    expect((await act(action)).body.code).toBe('vehicle_retired');
  });
});

describe('returning to service', () => {
  it('does not follow from resolving the issue', async () => {
    await resolve(await reportUnsafe(driver));

    expect(await statusNow()).toBe('out_of_service');
  });

  it('cannot be done by an edit', async () => {
    await reportUnsafe(driver);

    await manager.patch(`/vehicles/${vehicleId}`, { status: 'active' });

    expect(await statusNow()).toBe('out_of_service');
  });

  it('needs no reason once the last high issue is resolved', async () => {
    await addIssue(driver, { vehicleId, severity: 'medium' });
    await resolve(await reportUnsafe(driver));

    await act('return-to-service');

    expect(await statusNow()).toBe('active');
  });

  it('needs a reason while a high issue is unresolved', async () => {
    await reportUnsafe(driver);

    const answer = await act('return-to-service', { reason: '  ' });

    expect(violationCodes(answer)).toEqual(['reason_required']);
    expect(await statusNow()).toBe('out_of_service');
  });

  it('puts the reason on the issue', async () => {
    const issue = await reportUnsafe(driver);

    await act('return-to-service', { reason: 'Road-tested' });

    const { notes } = await manager.get(`/issues/${issue.id}`);
    expect(notes).toMatchObject([{ by: manager.uid, note: 'Returned to service: Road-tested' }]);
  });

  it('tells the drivers who still have the vehicle', async () => {
    await addShift(driver, { vehicleId });
    await act('take-out-of-service');

    await act('return-to-service');

    expect(await titlesFor(driver)).toContain('Unit 12 is back in service');
  });
});
