import { expect, it } from 'vitest';
import { dayLabel, instantLabel, rangeLabel } from './labels';

it('shows a date as it is, whatever the timezone of the device', () => {
  expect(dayLabel('2027-06-08')).toBe('Tue, Jun 8');
});

it('shows an instant on the company’s clock', () => {
  expect(instantLabel(new Date('2027-06-08T03:00Z'), 'America/Chicago')).toBe('Mon, Jun 7, 22:00');
});

it.each([
  ['2027-06-08', '2027-06-08', 'Jun 8'],
  ['2027-06-08', '2027-06-11', 'Jun 8 – 11'],
  ['2027-06-28', '2027-07-02', 'Jun 28 – Jul 2'],
  ['2027-12-29', '2028-01-04', 'Dec 29, 2027 – Jan 4, 2028'],
])('shows %s to %s as "%s"', (from, to, label) => {
  expect(rangeLabel({ from, to })).toBe(label);
});
