import { expect, it } from 'vitest';
import { rosterWith, shift, vehicle } from '../schedule/schedule.fixtures';
import { sparesFor } from './spares';

const monday = shift({ vehicleId: '12' });
const tuesday = shift({ vehicleId: '12', date: '2027-06-08' });

function sparesAmong(vehicles, otherShifts = []) {
  const roster = rosterWith({ vehicles, shifts: [monday, tuesday, ...otherShifts] });
  return sparesFor(
    [monday, tuesday],
    { vehicles, shiftsLostToTimeOff: [] },
    roster,
    new Date('2027-06-01'),
  );
}

it('puts the spare that is free for the most shifts first', () => {
  const spares = sparesAmong(
    [vehicle('2'), vehicle('14')],
    [shift({ driverUid: 'ben', vehicleId: '2' })],
  );

  expect(spares).toMatchObject([
    { vehicle: { id: '14' }, shiftIds: [monday.id, tuesday.id] },
    { vehicle: { id: '2' }, shiftIds: [tuesday.id] },
  ]);
});

it('orders equally good spares by unit number, as people count', () => {
  expect(sparesAmong([vehicle('14'), vehicle('2')]).map((spare) => spare.vehicle.id)).toEqual([
    '2',
    '14',
  ]);
});

it.each(['registrationExpiry', 'nextInspection'])(
  'offers a spare up to its %s and no later',
  (dueField) => {
    expect(sparesAmong([vehicle('14', { [dueField]: '2027-06-07' })])).toMatchObject([
      { shiftIds: [monday.id] },
    ]);
  },
);

it('leaves out a vehicle that fits no shift', () => {
  expect(sparesAmong([vehicle('14', { status: 'out_of_service' })])).toEqual([]);
});
