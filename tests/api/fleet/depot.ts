import { newAdmin, newColleague } from '../../support/people';
import { addVehicle, itemsOf } from '../../support/records';

/** A company with one person in each role, and unit 12. */
export async function newDepot(server) {
  const admin = await newAdmin(server);
  const [manager, driver, vehicle] = await Promise.all([
    newColleague(admin, { role: 'fleet', name: 'Marcus Webb' }),
    newColleague(admin),
    addVehicle(admin, { unitNumber: '12' }),
  ]);
  return { admin, manager, driver, vehicleId: vehicle.id };
}

/** The titles of a person's alerts, oldest first. */
export async function titlesFor(person) {
  return (await itemsOf(person, '/alerts')).map((alert) => alert.title).reverse();
}
