import { beforeEach, describe, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import {
  addApprovedTimeOff,
  addIssue,
  addShift,
  addVehicle,
  itemsOf,
  refusalOf,
  scheduledShifts,
  violationCodes,
} from '../../support/records';

const server = await serverForThisFile();
let admin, fleet, ana, grounded, spare, monday, tuesday;

/** Unit 12 is grounded with two of Ana's shifts on it, and unit 14 is free. */
beforeEach(async () => {
  admin = await newAdmin(server);
  fleet = await newColleague(admin, { role: 'fleet', name: 'Fay Moss' });
  ana = await newColleague(admin);
  grounded = await addVehicle(fleet, { unitNumber: '12' });
  spare = await addVehicle(fleet, { unitNumber: '14' });
  monday = await addShift(ana, { vehicleId: grounded.id, date: '2027-06-07' });
  tuesday = await addShift(ana, { vehicleId: grounded.id, date: '2027-06-08' });
  await addIssue(ana, { vehicleId: grounded.id, severity: 'high' });
});

const options = () => fleet.get(`/vehicles/${grounded.id}/spares`);
const swap = (shifts) =>
  fleet.send('POST', `/vehicles/${grounded.id}/swap`, {
    spareId: spare.id,
    shiftIds: shifts.map((shift) => shift.id),
  });

describe('the spares for a grounded vehicle', () => {
  it('come with the shifts that each is free for', async () => {
    await addShift(admin, { vehicleId: spare.id, date: '2027-06-07' });

    expect(await options()).toMatchObject({
      shifts: [monday, tuesday],
      spares: [{ vehicle: { id: spare.id }, shiftIds: [tuesday.id], leftIdle: false }],
    });
  });

  it('are not sought for a shift that is over', async () => {
    server.clock.set(monday.end);

    expect((await options()).shifts).toEqual([tuesday]);
  });

  it('say that time off left one idle, without saying whose', async () => {
    await addShift(admin, { vehicleId: spare.id });
    await addApprovedTimeOff(admin);

    const { spares } = await options();

    expect(spares).toMatchObject([{ leftIdle: true }]);
    expect(JSON.stringify(spares)).not.toContain(admin.uid);
  });
});

describe('a swap', () => {
  it('puts the spare on the chosen shifts', async () => {
    await swap([monday, tuesday]);

    expect(await scheduledShifts(ana, '2027-06-07', '2027-06-08')).toMatchObject([
      { vehicleId: spare.id },
      { vehicleId: spare.id },
    ]);
  });

  it('gives the driver one alert that names the spare', async () => {
    await swap([monday, tuesday]);

    expect(await itemsOf(ana, '/alerts')).toMatchObject([
      { title: expect.stringContaining('Unit 14') },
    ]);
  });

  it('leaves the other shifts flagged', async () => {
    await swap([monday]);

    expect(await itemsOf(fleet, '/attention')).toMatchObject([
      { date: '2027-06-08', shiftCount: 1 },
    ]);
  });

  it('moves no shift once the spare is taken for one of them', async () => {
    await addShift(admin, { vehicleId: spare.id, date: '2027-06-08' });

    const answer = await swap([monday, tuesday]);

    expect(violationCodes(answer)).toEqual(['spare_unfit']);
    expect((await options()).shifts).toEqual([monday, tuesday]);
  });

  it('is refused once the spare is grounded too', async () => {
    await addIssue(ana, { vehicleId: spare.id, severity: 'high' });

    expect(violationCodes(await swap([monday]))).toEqual(['spare_unfit']);
  });

  it('is refused once one of the shifts is cancelled', async () => {
    await ana.post(`/shifts/${tuesday.id}/cancel`);

    expect(refusalOf(await swap([monday, tuesday]))).toBe('409 shifts_changed');
  });
});

it('offers a spare that has come free since the stranded shift began', async () => {
  await addShift(admin, { vehicleId: spare.id, startTime: '04:00', endTime: '08:00' });
  server.clock.set('2027-06-07T10:00:00-05:00');

  expect((await options()).spares).toMatchObject([{ shiftIds: [monday.id, tuesday.id] }]);
});
