import { beforeEach, expect, it } from 'vitest';
import { ApiClient, newHandBack } from '../../../dev/api-client';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { addRequest, itemsOf, violationCodes } from '../../support/records';

const server = await serverForThisFile();
let admin, eli, ana;

beforeEach(async () => {
  admin = await newAdmin(server);
  eli = await newColleague(admin, { role: 'admin', name: 'Eli Stone' });
  ana = await newColleague(admin);
});

it.each([
  ['deactivated', { active: false }],
  ['demoted', { role: 'driver' }],
])('voids the reset code that a %s admin made', async (_how, edit) => {
  const { code, email } = await eli.post(`/members/${ana.uid}/reset-code`);
  await admin.patch(`/members/${eli.uid}`, edit);

  const form = { code, email, newPassword: 'velvet anchor meadow', ...newHandBack().fields };
  const answer = await new ApiClient(server.url).send(
    'POST',
    '/auth/reset',
    new URLSearchParams(form),
  );

  expect(violationCodes(answer)).toEqual(['wrong_code']);
});

it('takes the alerts about colleagues’ time off from a demoted admin', async () => {
  await addRequest(ana, { type: 'sick' });

  await admin.patch(`/members/${eli.uid}`, { role: 'driver' });

  expect(await itemsOf(eli, '/alerts')).toEqual([]);
});
