import { expect, it } from 'vitest';
import { planRuleChange } from './rule-change';
import { NOW, rosterWith, rule, shift } from './schedule.fixtures';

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
