import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin } from '../../support/people';
import { addIssue, addVehicle, itemsOf, violationCodes } from '../../support/records';

const server = await serverForThisFile();

let admin;
beforeEach(async () => {
  admin = await newAdmin(server);
});

const tryAdd = (unitNumber) => admin.send('POST', '/vehicles', { unitNumber });
const tryEdit = ({ id }, edit) => admin.send('PATCH', `/vehicles/${id}`, edit);

describe('a unit number', () => {
  it('is all that a new vehicle needs', async () => {
    const vehicle = await addVehicle(admin);

    expect(vehicle).toMatchObject({
      plate: '',
      registrationExpiry: null,
      nextInspection: null,
      status: 'active',
    });
  });

  it('is text, so 012 is not 12', async () => {
    await tryAdd('12');

    expect((await tryAdd('012')).body.unitNumber).toBe('012');
  });

  it('is refused when another vehicle has it, in any letter case', async () => {
    await tryAdd('Van 4');

    expect(violationCodes(await tryAdd(' VAN 4 '))).toEqual(['unit_taken']);
  });

  it('cannot be edited into another vehicle’s', async () => {
    await tryAdd('12');
    const other = await addVehicle(admin, { unitNumber: '14' });

    expect(violationCodes(await tryEdit(other, { unitNumber: '12' }))).toEqual(['unit_taken']);
  });

  it('may be sent again with an edit of its own vehicle', async () => {
    const vehicle = await addVehicle(admin, { unitNumber: '12' });

    expect((await tryEdit(vehicle, { unitNumber: '12' })).status).toBe(200);
  });

  it('is free again once its vehicle is retired', async () => {
    const vehicle = await addVehicle(admin, { unitNumber: '12' });
    await admin.post(`/vehicles/${vehicle.id}/retire`);

    expect((await tryAdd('12')).status).toBe(201);
  });

  it('may be the same as one in another company', async () => {
    await addVehicle(await newAdmin(server), { unitNumber: '12' });

    expect((await tryAdd('12')).status).toBe(201);
  });
});

describe('the fleet list', () => {
  it('puts unit 2 before unit 10', async () => {
    await tryAdd('10');
    await tryAdd('2');

    expect(await itemsOf(admin, '/vehicles')).toMatchObject([
      { unitNumber: '2' },
      { unitNumber: '10' },
    ]);
  });

  it('counts the issues that are not resolved', async () => {
    const { id: vehicleId } = await addVehicle(admin);
    for (const status of ['acknowledged', 'in_repair', 'resolved']) {
      const issue = await addIssue(admin, { vehicleId });
      await admin.post(`/issues/${issue.id}/status`, { status });
    }

    expect(await itemsOf(admin, '/vehicles')).toMatchObject([{ openIssues: 2 }]);
  });
});

describe('editing a vehicle', () => {
  it('keeps what the edit leaves out', async () => {
    const vehicle = await addVehicle(admin, { plate: '7KD 412', nextInspection: '2027-09-01' });

    const { body: saved } = await tryEdit(vehicle, { year: 2021 });

    expect(saved).toEqual({ ...vehicle, year: 2021, version: 2 });
  });

  it('clears a date that is left blank', async () => {
    const vehicle = await addVehicle(admin, { nextInspection: '2027-09-01' });

    const { body: saved } = await tryEdit(vehicle, { nextInspection: '' });

    expect(saved.nextInspection).toBeNull();
  });

  it('names a date that does not exist', async () => {
    const vehicle = await addVehicle(admin);

    const answer = await tryEdit(vehicle, { nextInspection: '2027-02-29' });

    expect(answer.body.violations).toMatchObject([{ field: 'nextInspection' }]);
  });

  it('refuses an edit that was made from an older version', async () => {
    const vehicle = await addVehicle(admin);
    await tryEdit(vehicle, { plate: 'AAA 111' });

    const answer = await tryEdit(vehicle, { plate: 'BBB 222', version: vehicle.version });

    expect(answer.body.code).toBe('changed_meanwhile');
  });

  it('is not made stale by a report that came in meanwhile', async () => {
    const vehicle = await addVehicle(admin);
    await addIssue(admin, { vehicleId: vehicle.id, severity: 'high' });

    const answer = await tryEdit(vehicle, { plate: 'BBB 222', version: vehicle.version });

    expect(answer.status).toBe(200);
  });
});
