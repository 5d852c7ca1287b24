/** Valid records, so that a test states only what matters to it. June 7, 2027 is a Monday. */
import { spanOfRecord } from '../calendar/span';
import { Roster } from './roster';
import { slotsIn } from './slots';
import { timesOf, timingOf } from './timing';

export const CHICAGO = 'America/Chicago';
/** Tuesday, June 1, at 10:00 in Chicago. */
export const NOW = new Date('2027-06-01T15:00:00Z');

export function duty({
  date = '2027-06-07',
  startTime = '06:00',
  endTime = '14:00',
  ...fields
} = {}) {
  const when = timingOf({ date, startTime, endTime }, CHICAGO);
  return { driverUid: 'ana', vehicleId: null, ruleId: null, when, ...fields };
}

export function shift(fields) {
  const { when, ...details } = duty(fields);
  return {
    id: `${details.driverUid} ${when.date} ${when.startTime}`,
    ...timesOf(when),
    start: new Date(when.start).toISOString(),
    end: new Date(when.end).toISOString(),
    source: 'manager',
    pinned: false,
    ...details,
  };
}

export const driver = (uid, fields) => ({
  uid,
  displayName: uid,
  phone: '',
  active: true,
  maxHoursPerWeek: 60,
  unavailableWeekdays: [],
  usualVehicleId: null,
  ...fields,
});

export const vehicle = (id, fields) => ({
  id,
  unitNumber: id,
  status: 'active',
  registrationExpiry: null,
  nextInspection: null,
  ...fields,
});

export const rule = (fields) => ({
  id: 'day',
  name: '',
  weekdays: [1, 2, 3, 4, 5],
  startTime: '06:00',
  endTime: '14:00',
  minDrivers: 2,
  maxDrivers: 3,
  driverUids: ['ana', 'ben'],
  validFrom: '2027-01-01',
  validTo: null,
  runsOnHolidays: false,
  lastGeneratedThrough: null,
  ...fields,
});

/** A rule's slot on June 7. */
export function slot(ruleFields) {
  const slotRule = rule(ruleFields);
  const { startTime, endTime } = slotRule;
  return { rule: slotRule, when: duty({ startTime, endTime }).when };
}

/** Ana, Ben and Cleo, with the slots of these rules in June. */
export function rosterWith({ rules = [], ...facts } = {}) {
  const june = { from: '2027-06-01', to: '2027-06-30' };
  return new Roster({
    timezone: CHICAGO,
    minRestHours: 8,
    slots: slotsIn(june, { timezone: CHICAGO, rules, holidays: [] }),
    drivers: ['ana', 'ben', 'cleo'].map((uid) => driver(uid)),
    vehicles: [vehicle('12'), vehicle('14')],
    shifts: [],
    absences: [],
    ...facts,
  });
}

export const codesOf = (violations) => violations.map((violation) => violation.code);

export const crewOf = (shift) => ({ ...spanOfRecord(shift), driverUids: [shift.driverUid] });
