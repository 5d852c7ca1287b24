import { beforeEach, describe, expect, it } from 'vitest';
import { TEST_NOW } from '../../support/clock';
import { serverForThisFile } from '../../support/file-server';
import {
  addExpense,
  addIssue,
  addVehicle,
  issueInput,
  itemsOf,
  violationCodes,
} from '../../support/records';
import { newDepot } from './depot';

const server = await serverForThisFile();

let admin, manager, driver, vehicleId;
beforeEach(async () => {
  ({ admin, manager, driver, vehicleId } = await newDepot(server));
});

const report = (fields) => addIssue(driver, { vehicleId, ...fields });
const tryReport = (fields) => driver.send('POST', '/issues', issueInput({ vehicleId, ...fields }));
const move = ({ id }, status, note) =>
  manager.send('POST', `/issues/${id}/status`, { status, note });
const close = ({ id }, closing) => manager.send('POST', `/issues/${id}/close`, closing);
const reload = ({ id }) => manager.get(`/issues/${id}`);

describe('reporting an issue', () => {
  it('writes the first history entry', async () => {
    const issue = await report();

    expect(issue.history).toEqual([{ status: 'open', at: TEST_NOW, by: driver.uid, note: '' }]);
  });

  it('gives each admin and fleet manager one alert, which opens the issue', async () => {
    const { id } = await report();

    expect(await itemsOf(admin, '/alerts')).toMatchObject([{ target: { type: 'issue', id } }]);
    expect(await itemsOf(manager, '/alerts')).toMatchObject([{ target: { type: 'issue', id } }]);
  });

  it('alerts no driver', async () => {
    await addIssue(manager, { vehicleId });

    expect(await itemsOf(driver, '/alerts')).toEqual([]);
  });

  it.each([
    [1000, 201],
    [1001, 422],
  ])('answers a description of %i characters with %i', async (length, status) => {
    expect((await tryReport({ description: 'x'.repeat(length) })).status).toBe(status);
  });

  it('is refused for a retired vehicle', async () => {
    await manager.post(`/vehicles/${vehicleId}/retire`);

    expect(violationCodes(await tryReport())).toEqual(['vehicle_unavailable']);
  });
});

describe('an issue’s status', () => {
  it('may skip forward, which is one history entry', async () => {
    const issue = await report();

    const { body: moved } = await move(issue, 'in_repair', 'At the shop');

    expect(moved.history).toMatchObject([
      { status: 'open' },
      { status: 'in_repair', by: manager.uid, note: 'At the shop' },
    ]);
  });

  it.each(['open', 'acknowledged', 'in_repair'])(
    'cannot go from in_repair to %s',
    async (status) => {
      const { body: issue } = await move(await report(), 'in_repair');

      const answer = await move(issue, status);

      expect(violationCodes(answer)).toEqual(['status_not_forward']);
      expect(await reload(issue)).toEqual(issue);
    },
  );

  it('has a history that notes and expenses stay out of', async () => {
    const issue = await report();

    await manager.post(`/issues/${issue.id}/notes`, { note: 'Parts ordered' });
    await addExpense(manager, { vehicleId, issueId: issue.id });

    expect(await reload(issue)).toMatchObject({
      history: issue.history,
      notes: [{ note: 'Parts ordered' }],
    });
  });

  it('is told to the reporter only when it is resolved', async () => {
    const issue = await report();

    await move(issue, 'in_repair');
    await move(issue, 'resolved');

    expect(await itemsOf(driver, '/alerts')).toMatchObject([
      { title: 'Your report was resolved', target: { type: 'issue', id: issue.id } },
    ]);
  });
});

describe('closing a repair', () => {
  it('resolves the issue, with no expense when there was no cost', async () => {
    const { body: closed } = await close(await report(), {});

    expect(closed.status).toBe('resolved');
    expect(await itemsOf(manager, '/expenses')).toEqual([]);
  });

  it('records its cost as a linked expense, on the company’s date', async () => {
    const issue = await report();
    server.clock.set('2027-06-02T04:00:00Z');

    await close(issue, { amountCents: 45000, vendor: 'Archer' });

    expect(await itemsOf(manager, '/expenses')).toMatchObject([
      {
        issueId: issue.id,
        category: 'repair',
        amountCents: 45000,
        vendor: 'Archer',
        date: '2027-06-01',
      },
    ]);
  });

  it('returns the vehicle to service when asked to', async () => {
    const issue = await report({ severity: 'high' });

    await close(issue, { returnToService: true });

    expect((await manager.get(`/vehicles/${vehicleId}`)).status).toBe('active');
  });

  it('saves nothing when another high issue keeps the vehicle from returning', async () => {
    const issue = await report({ severity: 'high' });
    await report({ severity: 'high', category: 'tires' });

    const answer = await close(issue, { amountCents: 45000, returnToService: true });

    expect(answer.body.violations).toMatchObject([
      { code: 'still_unsafe', field: 'returnToService' },
    ]);
    expect(await reload(issue)).toEqual(issue);
    expect(await itemsOf(manager, '/expenses')).toEqual([]);
  });

  it('does not record the cost again when it is closed twice', async () => {
    const issue = await report();
    await close(issue, { amountCents: 45000 });

    await close(issue, { amountCents: 45000 });

    expect(await itemsOf(manager, '/expenses')).toHaveLength(1);
  });
});

describe('a driver', () => {
  it('sees a colleague’s open issue', async () => {
    const { id } = await addIssue(admin, { vehicleId });

    expect(await itemsOf(driver, '/issues')).toMatchObject([{ id }]);
  });

  it('no longer sees a colleague’s issue once it is resolved', async () => {
    const issue = await addIssue(admin, { vehicleId });

    await move(issue, 'resolved');

    expect(await itemsOf(driver, '/issues?resolved=true')).toEqual([]);
    expect((await driver.send('GET', `/issues/${issue.id}`)).status).toBe(404);
  });

  it('still sees their own report once it is resolved', async () => {
    await move(await report(), 'resolved');

    expect(await itemsOf(driver, '/issues')).toMatchObject([{ status: 'resolved' }]);
  });

  it.each(['/issues', '/issues/:id', '/alerts'])(
    'finds no cost from a manager’s notes in %s',
    async (route) => {
      const issue = await report();
      await manager.post(`/issues/${issue.id}/notes`, { note: 'Quoted $450' });
      await move(issue, 'resolved', 'Paid $450');

      const seen = await driver.get(route.replace(':id', issue.id));

      expect(JSON.stringify(seen)).not.toContain('$450');
    },
  );
});

describe('the issue list', () => {
  it('narrows to a vehicle', async () => {
    const { id } = await report();
    await report({ vehicleId: (await addVehicle(manager, { unitNumber: '14' })).id });

    expect(await itemsOf(manager, `/issues?vehicleId=${vehicleId}`)).toMatchObject([{ id }]);
  });

  it('narrows to a reporter', async () => {
    const { id } = await report();
    await addIssue(admin, { vehicleId });

    expect(await itemsOf(driver, `/issues?reportedBy=${driver.uid}`)).toMatchObject([{ id }]);
  });

  it('narrows to what is unresolved', async () => {
    const { id } = await report();
    await move(await report(), 'resolved');

    expect(await itemsOf(manager, '/issues?resolved=false')).toMatchObject([{ id }]);
  });
});
