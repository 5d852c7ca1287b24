import { describe, expect, it } from 'vitest';
import { datesIn } from '../calendar/dates';
import { planRuleChange } from './rule-change';
import { driver, NOW, rosterWith, rule, shift } from './schedule.fixtures';

const generated = (fields) => shift({ ruleId: 'day', ...fields });

function changeOf(edit, shifts, now = NOW) {
  const ofRule = shifts.filter((each) => each.ruleId === 'day');
  return planRuleChange(rule(), ofRule, rosterWith({ rules: [rule(edit)], shifts }), now);
}

it('touches no shift when only the name changes', () => {
  expect(changeOf({ name: 'Early' }, [generated()])).toEqual({
    moved: [],
    cancelled: [],
    kept: [],
  });
});

it('cancels the shifts of a weekday that left the rule', () => {
  const [monday, tuesday] = [generated(), generated({ date: '2027-06-08' })];

  expect(changeOf({ weekdays: [2] }, [monday, tuesday]).cancelled).toEqual([monday]);
});

it('cancels the shifts of a driver who left the rule', () => {
  const [anas, bens] = [generated(), generated({ driverUid: 'ben' })];

  expect(changeOf({ driverUids: ['ana'] }, [anas, bens]).cancelled).toEqual([bens]);
});

it('gives the seats under a lower maximum to shifts edited by hand first', () => {
  const [anas, bens] = [generated(), generated({ driverUid: 'ben', pinned: true })];

  expect(changeOf({ maxDrivers: 1 }, [anas, bens])).toMatchObject({
    cancelled: [anas],
    kept: [bens],
  });
});

it('cancels a shift whose new times would overlap another of its driver’s', () => {
  const evening = shift({ startTime: '15:00', endTime: '18:00' });

  expect(changeOf({ endTime: '16:00' }, [generated(), evening]).cancelled).toEqual([generated()]);
});

it('moves a shift with its vehicle', () => {
  const { moved } = changeOf({ endTime: '16:00' }, [generated({ vehicleId: '12' })]);

  expect(moved).toMatchObject([{ duty: { vehicleId: '12', when: { endTime: '16:00' } } }]);
});

it('moves a shift without its vehicle when someone else has that at the new times', () => {
  const bens = shift({ driverUid: 'ben', vehicleId: '12', startTime: '14:00', endTime: '22:00' });

  const { moved } = changeOf({ endTime: '16:00' }, [generated({ vehicleId: '12' }), bens]);

  expect(moved).toMatchObject([{ duty: { vehicleId: null } }]);
});

it('leaves today’s shift alone when its new start has already passed', () => {
  const halfPastFive = new Date('2027-06-07T05:30-05:00');

  expect(changeOf({ startTime: '05:00' }, [generated()], halfPastFive)).toMatchObject({
    moved: [],
    cancelled: [],
  });
});

it('cancels a shift whose new times would overlap the one left alone today', () => {
  const night = { startTime: '22:00', endTime: '06:00' };
  const tonight = [generated(night), generated({ ...night, driverUid: 'ben' })];
  const tomorrow = generated({ ...night, driverUid: 'ben', date: '2027-06-08' });
  const noon = new Date('2027-06-07T12:00-05:00');

  const { cancelled } = changeOf({ startTime: '05:00' }, [...tonight, tomorrow], noon);

  expect(cancelled).toEqual([tomorrow]);
});

describe('the weekly limit', () => {
  function changeAtLimit(maxHoursPerWeek, edit, shifts) {
    const drivers = [driver('ana', { maxHoursPerWeek })];
    return planRuleChange(
      rule(),
      shifts,
      rosterWith({ rules: [rule(edit)], drivers, shifts }),
      NOW,
    );
  }

  it('cancels no shift of a driver already over it when the move adds no hours', () => {
    const later = { startTime: '07:00', endTime: '15:00' };

    expect(changeAtLimit(6, later, [generated()]).cancelled).toEqual([]);
  });

  it('cancels a Sunday night that moves an hour into a full week', () => {
    const night = { startTime: '22:00', endTime: '06:00' };
    const [sunday, monday] = [generated({ ...night, date: '2027-06-06' }), generated(night)];
    const later = { weekdays: [0, 1], startTime: '23:00', endTime: '07:00' };

    expect(changeAtLimit(14, later, [sunday, monday]).cancelled).toEqual([sunday]);
  });
});

describe('five drivers who each work all 40 of their hours, Monday to Friday', () => {
  const driverUids = [...'ABCDE'];
  const dates = datesIn({ from: '2027-06-07', to: '2027-06-11' });
  const week = dates.flatMap((date) =>
    driverUids.map((driverUid) => generated({ date, driverUid })),
  );

  function changeOfWeek(edit, shifts = week) {
    const before = rule({ driverUids, minDrivers: 3, maxDrivers: 5 });
    const drivers = driverUids.map((uid) => driver(uid, { maxHoursPerWeek: 40 }));
    const roster = rosterWith({ rules: [{ ...before, ...edit }], drivers, shifts });
    return planRuleChange(before, shifts, roster, NOW);
  }

  it('lose one shift on each day when the shifts get longer', () => {
    const { cancelled } = changeOfWeek({ endTime: '14:30' });

    expect(cancelled.map((each) => each.date)).toEqual(dates);
  });

  it('lose as many shifts as each other to a lower maximum', () => {
    const { cancelled } = changeOfWeek({ maxDrivers: 4 });

    expect(cancelled.map((each) => each.driverUid).sort()).toEqual(driverUids);
  });

  it('lose the same shifts in whatever order a day’s shifts were loaded', () => {
    const reordered = dates.flatMap((date) => week.filter((each) => each.date === date).reverse());

    const { cancelled } = changeOfWeek({ maxDrivers: 4 }, reordered);

    expect(cancelled).toEqual(changeOfWeek({ maxDrivers: 4 }).cancelled);
  });
});
