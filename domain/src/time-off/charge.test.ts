import { describe, expect, it } from 'vitest';
import { rule } from '../schedule/schedule.fixtures';
import { chargeFor, workWeekOf } from './charge';
import { daysOff, hoursOff } from './request.fixtures';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const WHOLE_WEEK = daysOff('2027-06-07', '2027-06-13');

const charge = (time, { workdays = null, rules = [], holidays = [], shifts = [] } = {}) =>
  chargeFor(time, { workWeek: workWeekOf({ workdays }, rules), holidays, shifts });

describe('the work week', () => {
  it('is Monday to Friday for a member on no rule', () => {
    expect(charge(daysOff('2027-06-11', '2027-06-14')).chargedDates).toEqual([
      '2027-06-11',
      '2027-06-14',
    ]);
  });

  it('is the weekdays of all the rules that the member is on', () => {
    const rules = [rule({ weekdays: [6] }), rule({ weekdays: [0, 6] })];

    expect(charge(WHOLE_WEEK, { rules }).chargedDates).toEqual(['2027-06-12', '2027-06-13']);
  });

  it('is what the admin set, whatever the rules', () => {
    expect(
      charge(WHOLE_WEEK, { workdays: [2], rules: [rule({ weekdays: EVERY_DAY })] }).chargedDates,
    ).toEqual(['2027-06-08']);
  });
});

describe('the hours charged', () => {
  it('stop at 5 days in each week for a member of a seven-day rule', () => {
    const fortnight = daysOff('2027-06-07', '2027-06-20');

    expect(charge(fortnight, { rules: [rule({ weekdays: EVERY_DAY })] }).hours).toBe(80);
  });

  it('reach 6 days in a week when the admin set six workdays', () => {
    expect(charge(WHOLE_WEEK, { workdays: [1, 2, 3, 4, 5, 6] }).hours).toBe(48);
  });

  it('include a holiday on which the member has a shift', () => {
    const date = '2027-07-05';

    expect(charge(daysOff(date), { holidays: [date], shifts: [{ date }] }).hours).toBe(8);
  });

  it('are the hours asked for, for part of a day', () => {
    expect(charge(hoursOff('2027-06-07', '09:00', 2.5))).toEqual({
      hours: 2.5,
      chargedDates: ['2027-06-07'],
    });
  });
});
