import { expect, it } from 'vitest';
import { CHICAGO, duty, rule } from './schedule.fixtures';
import { closestSlot, slotsIn } from './slots';

const WEEK = { from: '2027-06-07', to: '2027-06-13' };
const slotsOf = (rules, { range = WEEK, holidays = [] } = {}) =>
  slotsIn(range, { timezone: CHICAGO, rules, holidays });
const datesOf = (slots) => slots.map((slot) => slot.when.date);

it('reads weekday 0 as Sunday', () => {
  expect(datesOf(slotsOf([rule({ weekdays: [0] })]))).toEqual(['2027-06-13']);
});

it('includes both the first and the last day of a rule', () => {
  const slots = slotsOf([rule({ validFrom: '2027-06-08', validTo: '2027-06-09' })]);

  expect(datesOf(slots)).toEqual(['2027-06-08', '2027-06-09']);
});

it('keeps a rule’s clock time across a clock change', () => {
  const slots = slotsOf([rule()], { range: { from: '2027-03-12', to: '2027-03-15' } });

  expect(slots.map((slot) => slot.when.start)).toEqual([
    Date.parse('2027-03-12T12:00Z'),
    Date.parse('2027-03-15T11:00Z'),
  ]);
});

it('seats a shift after midnight in the night slot of the date before', () => {
  const slots = slotsOf([rule(), rule({ id: 'night', startTime: '22:00', endTime: '06:00' })]);

  const seat = closestSlot(
    duty({ date: '2027-06-08', startTime: '01:00', endTime: '07:00' }).when,
    slots,
  );

  expect(seat).toMatchObject({ rule: { id: 'night' }, when: { date: '2027-06-07' } });
});

it('seats a shift between two slots in the nearer one', () => {
  const slots = slotsOf([rule(), rule({ id: 'night', startTime: '22:00', endTime: '06:00' })]);

  const seat = closestSlot(duty({ startTime: '18:00', endTime: '21:00' }).when, slots);

  expect(seat.rule.id).toBe('night');
});
