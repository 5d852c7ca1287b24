import { describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin } from '../../support/people';
import { addRule, itemsOf } from '../../support/records';
import { addDrivers, driversOn, generate, scheduled } from './support';

const server = await serverForThisFile();

/** Monday to Friday, 06:00–14:00, for 2 to 3 of its 3 drivers. */
async function companyWithRule(fields) {
  const admin = await newAdmin(server);
  const rule = await addRule(admin, { driverUids: await addDrivers(admin, 3), ...fields });
  return { admin, rule };
}

describe('the eight weeks that Generate covers', () => {
  it.each([
    ['a Monday at midnight', '2027-06-07T05:00:00Z'],
    ['a second before a shift starts', '2027-06-08T10:59:59Z'],
    ['the moment a shift starts', '2027-06-08T11:00:00Z'],
    ['a Friday at 23:59', '2027-06-12T04:59:00Z'],
    ['a Sunday', '2027-06-13T17:00:00Z'],
    ['05:30, with the clocks going forward in between', '2027-02-09T11:30:00Z'],
    ['06:30, with the clocks going back in between', '2027-10-05T11:30:00Z'],
  ])('holds 3 shifts for each of 40 weekdays from %s', async (_, now) => {
    server.clock.set(now);
    const { admin, rule } = await companyWithRule();

    expect(await generate(admin, rule)).toEqual({ created: 120, shortSlots: [] });
  });

  it('gains nothing from a second Generate', async () => {
    const { admin, rule } = await companyWithRule();
    await generate(admin, rule);

    expect(await generate(admin, rule)).toEqual({ created: 0, shortSlots: [] });
  });

  it('is filled once when two Generates arrive together', async () => {
    const { admin } = await companyWithRule();

    const summaries = await Promise.all([generate(admin), generate(admin)]);

    expect(summaries.map((summary) => summary.created).sort()).toEqual([0, 120]);
  });

  it('keeps to the time on the wall when the clocks change', async () => {
    server.clock.set('2027-03-01T15:00:00Z');
    const { admin } = await companyWithRule({ minDrivers: 1, maxDrivers: 1 });

    await generate(admin);

    expect(await scheduled(admin, '2027-03-12', '2027-03-15')).toMatchObject([
      { start: '2027-03-12T12:00:00.000Z' },
      { start: '2027-03-15T11:00:00.000Z' },
    ]);
  });

  it('stays inside the dates of the rule', async () => {
    const { admin } = await companyWithRule({ validFrom: '2027-06-07', validTo: '2027-06-08' });

    expect((await generate(admin)).created).toBe(6);
  });

  it('leaves out a holiday, which is not short', async () => {
    const { admin } = await companyWithRule();
    await admin.post('/holidays', { date: '2027-07-05', name: 'Independence Day' });

    expect(await generate(admin)).toEqual({ created: 117, shortSlots: [] });
  });

  it('includes a holiday for a rule that runs on holidays', async () => {
    const { admin } = await companyWithRule({ runsOnHolidays: true });
    await admin.post('/holidays', { date: '2027-07-05', name: 'Independence Day' });

    await generate(admin);

    expect(await driversOn(admin, '2027-07-05')).toHaveLength(3);
  });

  it('is recorded on the rule, whose version stays', async () => {
    const { admin, rule } = await companyWithRule();

    await generate(admin);

    expect(await itemsOf(admin, '/rules')).toMatchObject([
      { lastGeneratedThrough: '2027-07-27', lastGeneratedOn: '2027-06-01', version: rule.version },
    ]);
  });
});

it('does not find another company’s rule to generate', async () => {
  const { rule } = await companyWithRule();
  const stranger = await newAdmin(server);

  expect((await stranger.send('POST', `/rules/${rule.id}/generate`)).status).toBe(404);
});
