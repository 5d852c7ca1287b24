import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { datesIn } from '../calendar/dates';
import { dutyIn } from '../schedule/roster';
import { checkShift, firstBreach } from '../schedule/rulebook';
import { driver, rule, vehicle } from '../schedule/schedule.fixtures';
import { asShifts, away, EVERY_DAY, plan, rosterFor } from './planner.fixtures';

const UIDS = [...'ABCDEF'];
/** Parts of two weeks, with the clocks going forward on the Sunday between. */
const DATES = { from: '2027-03-10', to: '2027-03-17' };

const clockTime = (hour) => `${String(hour % 24).padStart(2, '0')}:00`;

const anyRule = fc
  .record({
    weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
    driverUids: fc.shuffledSubarray(UIDS),
    minDrivers: fc.nat(3),
    extra: fc.nat(2),
    hour: fc.nat(23),
    hours: fc.integer({ min: 1, max: 14 }),
  })
  .map(({ extra, hour, hours, ...fields }) => ({
    ...fields,
    maxDrivers: Math.max(1, fields.minDrivers + extra),
    startTime: clockTime(hour),
    endTime: clockTime(hour + hours),
  }));

const anyDriver = (uid) =>
  fc
    .record({
      maxHoursPerWeek: fc.constantFrom(10, 20, 37.5, 60),
      unavailableWeekdays: fc.subarray(EVERY_DAY, { maxLength: 2 }),
      usualVehicleId: fc.constantFrom(null, '12'),
    })
    .map((fields) => driver(uid, fields));

const anyDayOff = fc
  .tuple(fc.constantFrom(...UIDS), fc.constantFrom(...datesIn(DATES)))
  .map(([uid, date]) => away(uid, date));

const anyCompany = fc.record({
  dates: fc.constant(DATES),
  minRestHours: fc.constantFrom(0, 8, 11, 24),
  vehicles: fc.constant([vehicle('12')]),
  drivers: fc.tuple(...UIDS.map(anyDriver)),
  absences: fc.array(anyDayOff),
  rules: fc
    .array(anyRule, { minLength: 1, maxLength: 4 })
    .map((all) => all.map((fields, index) => rule({ ...fields, id: `rule ${index}` }))),
});

const anyLaterSlots = fc.constantFrom(
  () => false,
  (slot) => slot.when.date > '2027-03-12',
  (slot) => slot.rule.id !== 'rule 0',
);

function forAnyCompany(check) {
  const property = fc.property(anyCompany, anyLaterSlots, (company, later) =>
    check({ ...company, later }),
  );
  fc.assert(property, { seed: 7, numRuns: 60 });
}

/** Every way that a driver could leave one of their planned slots for another planned slot. */
function possibleMoves(company) {
  const shifts = asShifts(plan(company));
  const roster = rosterFor({ ...company, shifts });
  const staffing = (slot) => ({ drivers: roster.seatsTaken(slot), minimum: slot.rule.minDrivers });
  return shifts.flatMap(({ id, driverUid }) =>
    roster.slots
      .filter((slot) => !company.later(slot) && slot.rule.driverUids.includes(driverUid))
      .filter((slot) => roster.without(id, () => !firstBreach(dutyIn(slot, driverUid), roster)))
      .map((slot) => ({ from: staffing(roster.seatOf(roster.dutyOf(id))), to: staffing(slot) })),
  );
}

describe('for any company', () => {
  it('no planned shift breaks a rule', () => {
    forAnyCompany((company) => {
      const roster = rosterFor(company);

      for (const duty of plan(company).duties) {
        expect(checkShift(duty, roster)).toEqual([]);
        roster.add(duty);
      }
    });
  });

  it('only a rule’s own drivers work it', () => {
    forAnyCompany((company) => {
      for (const { ruleId, driverUid } of plan(company).duties) {
        expect(company.rules.find(({ id }) => id === ruleId).driverUids).toContain(driverUid);
      }
    });
  });

  it('a second plan adds nothing', () => {
    forAnyCompany((company) => {
      const shifts = asShifts(plan(company)).reverse();

      expect(plan({ ...company, shifts }).duties).toEqual([]);
    });
  });

  it('the plan is the same in whatever order the members were loaded', () => {
    forAnyCompany((company) => {
      const drivers = [...company.drivers].reverse();

      expect(plan({ ...company, drivers })).toEqual(plan(company));
    });
  });

  it('nobody holds an optional seat who could move to a required one', () => {
    forAnyCompany((company) => {
      const missed = ({ from, to }) => from.drivers > from.minimum && to.drivers < to.minimum;

      expect(possibleMoves(company).filter(missed)).toEqual([]);
    });
  });

  it('no required slot is empty while another could spare it a driver', () => {
    forAnyCompany((company) => {
      const missed = ({ from, to }) => from.drivers > 1 && to.drivers === 0 && to.minimum > 0;

      expect(possibleMoves(company).filter(missed)).toEqual([]);
    });
  });

  it('every short slot has a reason', () => {
    forAnyCompany((company) => {
      expect(plan(company).shortSlots.map((slot) => slot.why)).not.toContain('');
    });
  });
});
