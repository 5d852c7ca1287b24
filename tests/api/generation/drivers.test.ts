import { describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { addApprovedTimeOff, addRule, addVehicle, itemsOf } from '../../support/records';
import { addDrivers, driversOn, generate, scheduled } from './support';

const server = await serverForThisFile();
const MONDAY = '2027-06-07';

/** Ana is the one driver of a rule that needs one, Monday to Friday. */
async function companyWithAna() {
  const admin = await newAdmin(server);
  const ana = await newColleague(admin);
  const rule = await addRule(admin, { driverUids: [ana.uid], minDrivers: 1 });
  return { admin, ana, rule };
}

async function generatedForAna() {
  const company = await companyWithAna();
  await generate(company.admin);
  const [shift] = await scheduled(company.admin, MONDAY);
  return { ...company, shift };
}

describe('a generated shift', () => {
  it('belongs to its rule and is not pinned', async () => {
    const { ana, rule, shift } = await generatedForAna();

    expect(shift).toMatchObject({
      driverUid: ana.uid,
      source: 'rule',
      ruleId: rule.id,
      pinned: false,
    });
  });

  it('has its driver’s usual vehicle', async () => {
    const { admin, ana } = await companyWithAna();
    const vehicle = await addVehicle(admin);
    await admin.patch(`/members/${ana.uid}`, { usualVehicleId: vehicle.id });

    await generate(admin);

    expect(await scheduled(admin, MONDAY)).toMatchObject([{ vehicleId: vehicle.id }]);
  });

  it('is announced with all the others in one alert, which opens the first day', async () => {
    const { ana } = await generatedForAna();

    expect(await itemsOf(ana, '/alerts')).toMatchObject([
      { target: { type: 'day', id: '2027-06-02' } },
    ]);
  });
});

describe('Generate leaves out', () => {
  it('a driver on time off, and says so', async () => {
    const { admin, ana, rule } = await companyWithAna();
    await addApprovedTimeOff(admin, { driverUid: ana.uid, startDate: MONDAY });

    const { shortSlots } = await generate(admin);

    expect(shortSlots).toMatchObject([
      { ruleId: rule.id, date: MONDAY, covered: 0, why: '1 on time off' },
    ]);
  });

  it('the weekdays that a driver cannot work', async () => {
    const { admin, ana } = await companyWithAna();
    await ana.patch('/me', { unavailableWeekdays: [1] });

    expect((await generate(admin)).created).toBe(32);
  });

  it('a deactivated driver, who gets no shift and no alert', async () => {
    const { admin, ana } = await companyWithAna();
    await admin.patch(`/members/${ana.uid}`, { active: false });

    const { created } = await generate(admin);

    const alerts = await server.db.$client.query('select from alerts where member_uid = $1', [
      ana.uid,
    ]);
    expect([created, alerts.rowCount]).toEqual([0, 0]);
  });
});

describe('Generate does not put a driver back in a slot', () => {
  it('after their shift was cancelled by hand, and says so', async () => {
    const { admin, shift } = await generatedForAna();
    await admin.post(`/shifts/${shift.id}/cancel`);

    expect(await generate(admin)).toMatchObject({
      created: 0,
      shortSlots: [{ why: '1 taken off this shift' }],
    });
  });

  it('after they handed their shift over', async () => {
    const { admin, ana, shift } = await generatedForAna();
    const ben = await newColleague(admin, { name: 'Ben Okafor' });
    await ana.post(`/shifts/${shift.id}/offer`);
    await ben.post(`/shifts/${shift.id}/take`);

    await generate(admin);

    expect(await driversOn(admin, MONDAY)).toEqual([ben.uid]);
  });

  it('after time off that was later withdrawn', async () => {
    const { admin, ana } = await generatedForAna();
    const request = await addApprovedTimeOff(admin, { driverUid: ana.uid, startDate: MONDAY });
    await admin.post(`/timeoff/${request.id}/cancel`);

    expect((await generate(admin)).created).toBe(0);
  });

  it('but gives the seat to another of the rule’s drivers', async () => {
    const admin = await newAdmin(server);
    const driverUids = await addDrivers(admin, 2);
    await addRule(admin, { driverUids, minDrivers: 1, maxDrivers: 1, validFrom: MONDAY });
    await generate(admin);
    const [shift] = await scheduled(admin, MONDAY);
    await admin.post(`/shifts/${shift.id}/cancel`);

    await generate(admin);

    expect(await driversOn(admin, MONDAY)).toEqual([driverUids[1]]);
  });
});

describe('Generate makes shifts again', () => {
  it('that were lost to a deactivation', async () => {
    const { admin, ana, rule } = await generatedForAna();
    await admin.patch(`/members/${ana.uid}`, { active: false });
    await admin.patch(`/members/${ana.uid}`, { active: true });
    await admin.patch(`/rules/${rule.id}`, { driverUids: [ana.uid] });

    expect((await generate(admin)).created).toBe(40);
  });

  it('that were lost to an edit of the rule', async () => {
    const { admin, rule } = await generatedForAna();
    await admin.patch(`/rules/${rule.id}`, { weekdays: [2, 3, 4, 5] });
    await admin.patch(`/rules/${rule.id}`, { weekdays: [1, 2, 3, 4, 5] });

    expect((await generate(admin)).created).toBe(8);
  });
});

describe('two rules that share their drivers', () => {
  async function companyWithTwoRules() {
    const admin = await newAdmin(server);
    const driverUids = await addDrivers(admin, 3);
    const early = await addRule(admin, { driverUids, minDrivers: 1 });
    const late = await addRule(admin, {
      driverUids,
      minDrivers: 1,
      startTime: '14:00',
      endTime: '22:00',
    });
    return { admin, early, late };
  }

  it('both get their minimum when generated together', async () => {
    const { admin } = await companyWithTwoRules();

    expect((await generate(admin)).shortSlots).toEqual([]);
  });

  it('both get their minimum when generated one after the other', async () => {
    const { admin, early, late } = await companyWithTwoRules();
    await generate(admin, early);

    expect((await generate(admin, late)).shortSlots).toEqual([]);
  });

  it('get shifts only for the rule that was asked for', async () => {
    const { admin, early } = await companyWithTwoRules();

    await generate(admin, early);

    expect(await scheduled(admin, MONDAY)).toMatchObject([
      { ruleId: early.id },
      { ruleId: early.id },
    ]);
  });
});
