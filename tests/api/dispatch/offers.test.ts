import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addGeneratedWeek,
  addShift,
  itemsOf,
  refusalOf,
  scheduledShifts,
  violationCodes,
} from '../../support/records';

const server = await serverForThisFile();
let admin, ana, ben, shift;

/** Ana offers her shift, which fills its slot. */
beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
  ben = await newColleague(admin, { name: 'Ben Okafor' });
  await addGeneratedWeek(admin, { minDrivers: 1, maxDrivers: 1, driverUids: [ana.uid] });
  [shift] = await scheduledShifts(ana);
  await ana.post(`/shifts/${shift.id}/offer`);
});

const openingsOf = (person) => itemsOf(person, '/openings?from=2027-06-07&to=2027-06-07');
const take = (person) => person.send('POST', `/shifts/${shift.id}/take`);

describe('an offered shift', () => {
  it('stays its driver’s until it is taken', async () => {
    expect(await scheduledShifts(admin)).toMatchObject([{ driverUid: ana.uid, offered: true }]);
  });

  it('is shown to a colleague who may take it', async () => {
    expect(await openingsOf(ben)).toMatchObject([{ kind: 'offer', shiftId: shift.id }]);
  });

  it('is no opening for its own driver', async () => {
    expect(await openingsOf(ana)).toEqual([]);
  });

  it('is not shown to a colleague who is off that day', async () => {
    await addApprovedTimeOff(admin, { driverUid: ben.uid });

    expect(await openingsOf(ben)).toEqual([]);
  });

  it.each(['offer', 'withdraw-offer'])('answers %s from its own driver alone', async (action) => {
    expect(refusalOf(await ben.send('POST', `/shifts/${shift.id}/${action}`))).toBe(
      '403 not_allowed',
    );
  });
});

describe('taking an offer', () => {
  it('hands the shift over', async () => {
    await take(ben);

    expect(await scheduledShifts(admin)).toMatchObject([{ driverUid: ben.uid, offered: false }]);
  });

  it('tells the driver who offered it, and the admin', async () => {
    await take(ben);

    for (const person of [ana, admin]) {
      const [latest] = await itemsOf(person, '/alerts');
      expect(latest).toMatchObject({
        body: expect.stringContaining('Ben Okafor'),
        target: { id: shift.id },
      });
    }
  });

  it('succeeds for one of two people at once, and the other is told why not', async () => {
    const answers = await Promise.all([take(ben), take(admin)]);

    const [won, lost] = answers.sort((a, b) => a.status - b.status);
    expect(await scheduledShifts(admin)).toEqual([won.body]);
    expect(refusalOf(lost)).toBe('409 offer_gone');
  });

  it('is refused to a colleague who would break a rule, and the offer stands', async () => {
    await addShift(ben, { date: '2027-06-06', startTime: '15:00', endTime: '23:00' });

    const answer = await take(ben);

    expect(violationCodes(answer)).toEqual(['rest']);
    expect(await scheduledShifts(admin)).toMatchObject([{ driverUid: ana.uid, offered: true }]);
  });
});

describe('an offer is gone once', () => {
  it.each([
    ['its driver withdraws it', () => ana.post(`/shifts/${shift.id}/withdraw-offer`)],
    ['the shift starts', () => server.clock.set(shift.start)],
    [
      'the shift gets other times',
      () => admin.patch(`/shifts/${shift.id}`, { startTime: '04:00' }),
    ],
    [
      'its rule gets other times',
      () => admin.patch(`/rules/${shift.ruleId}`, { startTime: '04:00' }),
    ],
  ])('%s', async (_event, happen) => {
    await happen();

    expect(refusalOf(await take(ben))).toBe('409 offer_gone');
  });
});
