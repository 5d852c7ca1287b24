import { withoutPausing } from '../async/work';
import { Roster } from '../schedule/roster';
import { CHICAGO, driver } from '../schedule/schedule.fixtures';
import { slotsIn } from '../schedule/slots';
import { planShifts } from './plan';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
/** Monday to Sunday. */
export const WEEK = { from: '2027-06-07', to: '2027-06-13' };

/** One driver for each letter. */
export const driversNamed = (letters, fields) => [...letters].map((uid) => driver(uid, fields));

export const away = (driverUid, from, to = from) => ({ driverUid, from, to, hours: null });

export function rosterFor({ rules, dates = WEEK, ...facts }) {
  return new Roster({
    timezone: CHICAGO,
    minRestHours: 8,
    slots: slotsIn(dates, { timezone: CHICAGO, rules, holidays: [] }),
    drivers: driversNamed('ABCDE'),
    vehicles: [],
    shifts: [],
    absences: [],
    ...facts,
  });
}

/** Plans the slots from `from` on, keeping back those that are `later`. */
export function plan({ from = '', later = () => false, exclusions = [], ...company }) {
  const roster = rosterFor(company);
  const upcoming = roster.slots.filter((slot) => slot.when.date >= from);
  const slots = upcoming.filter((slot) => !later(slot));
  return withoutPausing(
    planShifts({ roster, slots, laterSlots: upcoming.filter(later), exclusions }),
  );
}

/** Who works on each date that has anyone, such as ['AB', 'CA']. */
export function crewsByDate({ duties }) {
  const crews = {};
  for (const { driverUid, when } of duties) crews[when.date] = (crews[when.date] ?? '') + driverUid;
  return Object.values(crews);
}

export const crewSizes = (result) => crewsByDate(result).map((crew) => crew.length);

export const countWhere = ({ duties }, field, value) =>
  duties.filter((duty) => duty[field] === value).length;

export const asShifts = ({ duties }) =>
  duties.map(({ when, ...duty }, index) => ({
    ...duty,
    id: `generated ${index}`,
    start: new Date(when.start).toISOString(),
    end: new Date(when.end).toISOString(),
  }));
