import { afterAll, describe, expect, it } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { atOnce, statusesOf } from '../../support/at-once';
import { holdCompanyLock } from '../../support/database';
import { serverForThisFile } from '../../support/file-server';
import { newAccount, newAdmin, newColleague } from '../../support/people';
import {
  addMember,
  addRequest,
  addRule,
  addShift,
  addVehicle,
  itemsOf,
  shiftInput,
} from '../../support/records';
import { startServer } from '../../support/server';

const first = await serverForThisFile();
const second = await startServer(first.databaseUrl, { clock: first.clock });
afterAll(second.stop);

const sending =
  (person, ...request) =>
  (server) =>
    new ApiClient(server.url, person.token).send(...request);

/** Starts one action on each server, holds both at the company's lock and lets them go together. */
async function race({ companyId }, onFirst, onSecond) {
  const lock = await holdCompanyLock(first.databaseUrl, companyId);
  const outcomes = Promise.all([onFirst(first), onSecond(second)]);
  await lock.untilWritesWait(2);
  await lock.release();
  return outcomes;
}

const violationsIn = (answers) =>
  answers.flatMap(({ body }) => body.violations ?? []).map(({ code }) => code);

describe('two servers on one database', { repeats: 2 }, () => {
  it('take only one of two shifts that together pass the weekly limit', async () => {
    const admin = await newAdmin(first);
    const driver = await newColleague(admin);
    await admin.patch(`/members/${driver.uid}`, { maxHoursPerWeek: 10 });

    const answers = await race(
      admin,
      sending(driver, 'POST', '/shifts', shiftInput({ date: '2027-06-07' })),
      sending(driver, 'POST', '/shifts', shiftInput({ date: '2027-06-08' })),
    );

    expect(statusesOf(answers)).toEqual([201, 422]);
    expect(violationsIn(answers)).toEqual(['weekly_hours']);
  });

  it('give the last seat to one driver', async () => {
    const admin = await newAdmin(first);
    const [ana, ben] = await atOnce(2, () => newColleague(admin));
    await addRule(admin, { minDrivers: 1, maxDrivers: 1 });

    const answers = await race(
      admin,
      sending(ana, 'POST', '/shifts', shiftInput()),
      sending(ben, 'POST', '/shifts', shiftInput()),
    );

    expect(statusesOf(answers)).toEqual([201, 422]);
    expect(violationsIn(answers)).toEqual(['max_drivers']);
  });

  it('let one person in on one invite', async () => {
    const admin = await newAdmin(first);
    const { code } = await admin.post('/invites', { role: 'driver' });
    const [ana, ben] = await atOnce(2, () => newAccount(first));

    const answers = await race(
      admin,
      sending(ana, 'POST', '/company/join', { code }),
      sending(ben, 'POST', '/company/join', { code }),
    );

    expect(violationsIn(answers)).toEqual(['invalid_invite']);
    expect(await itemsOf(admin, '/members')).toHaveLength(2);
  });

  it('either approve a request or let its driver cancel it, and the shift follows the winner', async () => {
    const admin = await newAdmin(first);
    const driver = await newColleague(admin);
    const shiftPath = `/shifts/${(await addShift(driver)).id}`;
    const path = `/timeoff/${(await addRequest(driver)).id}`;

    const answers = await race(
      admin,
      sending(admin, 'POST', `${path}/approve`),
      sending(driver, 'POST', `${path}/cancel`),
    );

    const outcome = {
      request: (await admin.get(path)).status,
      shift: (await admin.get(shiftPath)).status,
    };
    expect(statusesOf(answers)).toEqual([200, 409]);
    expect(outcome).toBeOneOf([
      { request: 'approved', shift: 'cancelled' },
      { request: 'cancelled', shift: 'scheduled' },
    ]);
  });

  it('create each shift once when Generate is tapped twice', async () => {
    const admin = await newAdmin(first);
    const drivers = await atOnce(3, () => addMember(admin));
    const rule = await addRule(admin, { driverUids: drivers.map(({ uid }) => uid) });
    const generate = sending(admin, 'POST', `/rules/${rule.id}/generate`);

    const answers = await race(admin, generate, generate);

    expect(answers.map(({ body }) => body.created).sort()).toEqual([0, 120]);
    expect(await itemsOf(admin, '/shifts?from=2027-06-01&to=2027-07-31')).toHaveLength(120);
  });

  it('keep one admin when the last two step down', async () => {
    const dana = await newAdmin(first);
    const eli = await newColleague(dana, { role: 'admin' });
    const stepDown = (admin) =>
      sending(admin, 'PATCH', `/members/${admin.uid}`, { role: 'driver' });

    const answers = await race(dana, stepDown(dana), stepDown(eli));

    expect(statusesOf(answers)).toEqual([200, 422]);
    expect(violationsIn(answers)).toEqual(['last_admin']);
  });

  it('keep one admin when the last two deactivate each other', async () => {
    const dana = await newAdmin(first);
    const eli = await newColleague(dana, { role: 'admin' });

    const answers = await race(
      dana,
      sending(dana, 'PATCH', `/members/${eli.uid}`, { active: false }),
      sending(eli, 'PATCH', `/members/${dana.uid}`, { active: false }),
    );

    expect(statusesOf(answers)).toEqual([200, 403]);
  });

  it('send a reminder once', async () => {
    const admin = await newAdmin(first);
    await addVehicle(admin, { registrationExpiry: '2027-06-08' });

    await race(admin, first.runJobs, second.runJobs);

    expect(await itemsOf(admin, '/alerts')).toHaveLength(1);
  });

  it('save a write once when its replay reaches the other server', async () => {
    const admin = await newAdmin(first);
    const invite = sending(
      admin,
      'POST',
      '/invites',
      { role: 'driver' },
      { 'idempotency-key': 'invite' },
    );

    const [answer, replay] = await race(admin, invite, invite);

    expect(replay.body).toEqual(answer.body);
    expect(await itemsOf(admin, '/invites')).toHaveLength(1);
  });
});
