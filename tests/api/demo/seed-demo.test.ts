import { describe, expect, it } from 'vitest';
import { signIn } from '../../../dev/api-client';
import { DEMO_LOGINS } from '../../../dev/demo/logins';
import { seedDemo } from '../../../dev/demo/seed-demo';
import { serverForThisFile } from '../../support/file-server';
import { itemsOf } from '../../support/records';

const server = await serverForThisFile();
await seedDemo(server.url, server.clock.now());
const admin = await signIn(server.url, DEMO_LOGINS.admin);

const THIS_WEEK = 'from=2027-05-31&to=2027-06-06';

describe('the demo company', () => {
  it.each(['admin', 'fleet', 'driver'])('has a login for the %s role', async (role) => {
    const person = await signIn(server.url, DEMO_LOGINS[role]);

    expect((await person.get('/me')).member.role).toBe(role);
  });

  it('is built only once', async () => {
    const before = await itemsOf(admin, '/members');

    await seedDemo(server.url, server.clock.now());

    expect(await itemsOf(admin, '/members')).toEqual(before);
  });

  it('is short on the next two working days, and on no other this week', async () => {
    const slots = await itemsOf(admin, `/coverage?${THIS_WEEK}`);

    const shortDates = slots.filter((slot) => slot.short).map((slot) => slot.date);

    expect(shortDates).toEqual(['2027-06-02', '2027-06-03']);
  });

  it('has a spare for every shift of its out-of-service vehicle', async () => {
    const vehicles = await itemsOf(admin, '/vehicles');
    const grounded = vehicles.find((vehicle) => vehicle.status === 'out_of_service');

    const { shifts, spares } = await admin.get(`/vehicles/${grounded.id}/spares`);

    expect(spares[0].shiftIds).toHaveLength(shifts.length);
  });

  it('has an offered shift that the demo driver may take', async () => {
    const driver = await signIn(server.url, DEMO_LOGINS.driver);

    const openings = await itemsOf(driver, `/openings?${THIS_WEEK}`);

    expect(openings.filter((opening) => opening.kind === 'offer')).toHaveLength(1);
  });

  it('has due dates that bring reminders', async () => {
    await server.runJobs();

    const alerts = await itemsOf(admin, '/alerts');

    expect(alerts.filter((alert) => alert.target.type === 'vehicle')).toHaveLength(3);
  });
});
