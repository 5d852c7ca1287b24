import { addDays } from '@dutylane/domain/calendar/dates';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import { eq, gte } from 'drizzle-orm';
import ical from 'ical-generator';
import { isAnyOf, type View } from '../database/scope';
import { shifts } from '../database/tables/schedule';
import { vehicles } from '../database/tables/vehicles';
import { loadVehicles } from '../fleet/vehicle-queries';
import { isScheduled, loadShifts } from '../schedule/shift-queries';

const PAST_DAYS = 31;
const REFRESH_SECONDS = 60 * 60;

/** The member's own scheduled shifts, as iCalendar text with its times in UTC. */
export async function shiftCalendar(view: View): Promise<string> {
  const { company, member } = view;
  const isRecent = gte(shifts.date, addDays(view.today, -PAST_DAYS));
  const own = await loadShifts(view, eq(shifts.driverUid, member.uid), isScheduled, isRecent);
  const vehicleIds = own.flatMap((shift) => shift.vehicleId ?? []);
  const driven = await loadVehicles(view, isAnyOf(vehicles.id, vehicleIds));

  const calendar = ical({
    // The library escapes an event's text, but not the calendar's name.
    name: `${company.name.replace(/\s+/g, ' ')} shifts`,
    prodId: { company: 'Dutylane', product: 'Shifts' },
    ttl: REFRESH_SECONDS,
  });
  for (const shift of own) {
    const vehicle = driven.find(({ id }) => id === shift.vehicleId);
    calendar.createEvent({
      id: shift.id,
      sequence: shift.version,
      stamp: view.now,
      start: new Date(shift.start),
      end: new Date(shift.end),
      summary: `${company.name} shift${vehicle ? ` · ${unitLabel(vehicle)}` : ''}`,
    });
  }
  return calendar.toString();
}
