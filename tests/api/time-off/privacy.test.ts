import { beforeEach, describe, expect, it, vi } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addRequest,
  addRule,
  addShift,
  addVehicle,
  refusalOf,
  requestInput,
} from '../../support/records';

const server = await serverForThisFile();
const NOTE = 'Shingles again';
const REASON = 'Bring a certificate';
const PRIVATE_WORDS = /shingles|certificate|sick/i;
let admin, ana, colleagues, shift, vehicle, request;

/** Ana has three sick requests: approved, denied and pending. The first cancels an offered shift. */
beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
  colleagues = {
    driver: await newColleague(admin, { name: 'Ben Okafor' }),
    'fleet manager': await newColleague(admin, { name: 'Fay Moss', role: 'fleet' }),
  };
  await addRule(admin);
  vehicle = await addVehicle(admin);
  shift = await addShift(ana, { vehicleId: vehicle.id });
  await ana.post(`/shifts/${shift.id}/offer`);

  request = await addRequest(ana, { type: 'sick', note: NOTE });
  await admin.post(`/timeoff/${request.id}/approve`);
  const denied = await addRequest(ana, { type: 'sick', note: NOTE, startDate: '2027-06-08' });
  await admin.post(`/timeoff/${denied.id}/deny`, { reason: REASON });
  await addRequest(ana, { type: 'sick', note: NOTE, startDate: '2027-06-09' });
});

describe.each(['driver', 'fleet manager'])('a %s', (role) => {
  it('finds no trace of a colleague’s sick leave in any answer', async () => {
    const week = 'from=2027-06-07&to=2027-06-13';
    const paths = [
      '/alerts',
      '/attention',
      '/members',
      '/timeoff',
      '/timeoff/basis',
      '/exports/timeoff?year=2027',
      `/timeoff?memberUid=${ana.uid}`,
      `/timeoff/${request.id}`,
      `/timeoff/${request.id}/review`,
      `/shifts?${week}`,
      `/shifts/${shift.id}`,
      `/coverage?${week}`,
      `/openings?${week}`,
      `/vehicles/${vehicle.id}/spares`,
    ];

    const answers = await Promise.all(paths.map((path) => colleagues[role].send('GET', path)));

    const text = JSON.stringify(answers.map((answer) => answer.body));
    expect(text).not.toMatch(PRIVATE_WORDS);
    for (const id of [request.id, request.typeId, shift.id]) expect(text).not.toContain(id);
  });

  it.each(['balances', 'basis'])('is refused a colleague’s %s', async (route) => {
    const answer = await colleagues[role].send('GET', `/timeoff/${route}?memberUid=${ana.uid}`);

    expect(refusalOf(answer)).toBe('403 not_allowed');
  });

  it('cannot learn that a request exists by cancelling it', async () => {
    expect(refusalOf(await colleagues[role].send('POST', `/timeoff/${request.id}/cancel`))).toBe(
      '404 not_found',
    );
  });

  it('hears only that the offer is gone when taking the cancelled shift', async () => {
    expect(refusalOf(await colleagues[role].send('POST', `/shifts/${shift.id}/take`))).toBe(
      '409 offer_gone',
    );
  });
});

it('shows the note to its writer and the admin', async () => {
  expect((await ana.get(`/timeoff/${request.id}`)).note).toBe(NOTE);
  expect((await admin.get(`/timeoff/${request.id}`)).note).toBe(NOTE);
});

it('pushes no type, note or reason', async () => {
  const pushes = () => server.push.sent.filter(({ uid }) => uid === ana.uid || uid === admin.uid);

  await vi.waitFor(() => expect(pushes()).toHaveLength(5));

  expect(JSON.stringify(pushes())).not.toMatch(PRIVATE_WORDS);
});

it('logs no note or reason, even of a request that the database refuses', async () => {
  const sameId = await requestInput(ana, { id: request.id, note: NOTE, startDate: '2027-06-14' });

  const answer = await ana.send('POST', '/timeoff', sameId);

  expect(answer.status).toBe(409);
  expect(JSON.stringify(server.logLines)).not.toMatch(/shingles|certificate/i);
});
