import { tones } from '../../app/src/theme';
import { newAdmin, newColleague } from '../support/people';
import { addExpense, addIssue, addShift, addVehicle, itemsOf } from '../support/records';
import {
  goOffline,
  goTo,
  namesOf,
  openAppAs,
  pick,
  see,
  seeAll,
  seeNo,
  serverForThisFile,
  setDate,
  tap,
  type,
} from './support';

const server = serverForThisFile();

let admin;
let vehicle;
beforeEach(async () => {
  admin = await newAdmin(server);
  vehicle = await addVehicle(admin, { unitNumber: '12' });
});

describe('the Fleet list', () => {
  it('shows a vehicle that is added, with its near date', async () => {
    await openAppAs(admin);

    await goTo('Fleet', 'Add vehicle');
    await type('Unit number', '007');
    await type('Plate', 'KX 4471');
    await type('Year', '2021');
    await setDate('Next inspection', '2027-06-11');
    await tap('Save vehicle');

    await see('Unit 007', /KX 4471/, /10 days/);
  });

  it('puts the vehicles that need attention first', async () => {
    await addVehicle(admin, { unitNumber: '30', nextInspection: '2027-05-01' });
    await openAppAs(admin);

    await tap('Fleet');

    const [first] = await seeAll(/^Unit \d/);
    expect(first.words).toContain('Unit 30');
    expect(first.colors).toContain(tones.bad.text);
  });

  it('is searched by plate', async () => {
    await addVehicle(admin, { unitNumber: '30', plate: 'KX 4471' });
    await openAppAs(admin);
    await tap('Fleet');

    await type('Search', 'kx 44');

    await seeNo('Unit 12');
    await see('Unit 30');
  });
});

describe('a driver with a shift today', () => {
  let ana;
  let todaysVehicle;
  beforeEach(async () => {
    ana = await newColleague(admin);
    todaysVehicle = await addVehicle(admin, { unitNumber: '30' });
    await addShift(admin, { driverUid: ana.uid, date: '2027-06-01', vehicleId: todaysVehicle.id });
  });

  it('sees its vehicle first', async () => {
    await openAppAs(ana);

    await tap('Vehicles');

    const [first] = await seeAll(/^Unit \d/);
    expect(first.words).toContain('Unit 30');
  });

  it('sees what is already reported on its vehicle before reporting', async () => {
    await addIssue(admin, { vehicleId: todaysVehicle.id, category: 'lights' });
    await openAppAs(ana);

    await goTo('Vehicles', 'Report an issue');

    await see('Already reported: Lights');
  });
});

describe('a vehicle', () => {
  it('starts with empty lists that say what goes in them', async () => {
    await openAppAs(admin);

    await goTo('Fleet', 'Unit 12');

    await see('No open issues.');
    await see(/Tap Add expense/);
    await see('Resolved issues will show here.');
  });

  it('shows the costs of the year that is picked', async () => {
    await addExpense(admin, { vehicleId: vehicle.id, date: '2026-12-31', amountCents: 75_00 });
    await addExpense(admin, { vehicleId: vehicle.id, date: '2027-01-01', amountCents: 450_00 });
    await openAppAs(admin);
    await goTo('Fleet', 'Unit 12');

    await tap('Previous year');

    await see('Total for 2026', '$75.00');
  });

  it('has a date renewed in one step', async () => {
    await admin.patch(`/vehicles/${vehicle.id}`, { registrationExpiry: '2027-05-20' });
    await openAppAs(admin);
    await goTo('Fleet', 'Unit 12');

    await setDate('Renew registration', '2028-05-20');

    const { colors } = await see('Registration expires', 'May 20, 2028');
    expect(colors).not.toContain(tones.bad.text);
  });

  it('cannot take another’s unit number', async () => {
    await addVehicle(admin, { unitNumber: '14' });
    await openAppAs(admin);

    await goTo('Fleet', 'Unit 12', 'Edit');
    await type('Unit number', '14');
    await tap('Save vehicle');

    expect(await namesOf('alert')).toEqual([expect.stringMatching(/unit/i)]);
  });

  it('is flagged on its shifts once it is taken out of service', async () => {
    await addShift(admin, { date: '2027-06-02', vehicleId: vehicle.id });
    await openAppAs(admin);

    await goTo('Fleet', 'Unit 12', 'Take out of service', 'Take it out');

    await goTo('Back', 'Schedule', 'Dana Price');
    await see('Unit 12 is out of service.');
  });

  it('is retired after a question', async () => {
    await openAppAs(admin);

    await goTo('Fleet', 'Unit 12', 'Retire', 'Retire', 'Back');

    await see('Unit 12', 'Retired');
  });

  it('needs a reason to return to service before its fault is resolved', async () => {
    await addIssue(admin, { vehicleId: vehicle.id, severity: 'high' });
    await openAppAs(admin);

    await goTo('Fleet', 'Unit 12', 'Return to service');
    await type('Reason', 'Road tested');
    await tap('Return to service');

    await see('Take out of service');
    await tap('Pedal goes soft');
    await see(/Road tested/);
  });
});

describe('an issue', () => {
  beforeEach(async () => {
    await addIssue(admin, { vehicleId: vehicle.id, severity: 'high' });
    await openAppAs(admin);
    await goTo('Fleet', 'Open issues', 'Pedal goes soft');
  });

  it('shows a note on its timeline', async () => {
    await tap('Add note');
    await type('Note', 'Parts ordered');
    await tap('Save note');

    await see('Parts ordered', 'Dana Price');
  });

  it('is closed with no cost', async () => {
    await goTo('Resolve', 'Resolve issue');

    await see('Resolved');
    expect(await itemsOf(admin, '/expenses')).toEqual([]);
  });

  it('is closed with its cost, and its vehicle returned to service, in one form', async () => {
    await tap('Resolve');
    await type('Cost', '2.310,40');
    await tap('Resolve issue');

    await see('Resolved');
    await tap('Unit 12');
    await see('Total for 2027', '$2,310.40');
    await see('Take out of service');
  });
});

it('links an expense to the issue that is picked', async () => {
  const issue = await addIssue(admin, { vehicleId: vehicle.id, description: 'Pedal goes soft' });
  await addIssue(admin, { vehicleId: vehicle.id, description: 'Handbrake slips' });
  await addExpense(admin, { vehicleId: vehicle.id, amountCents: 450_00 });
  await openAppAs(admin);
  await goTo('Fleet', 'All expenses', 'Repair · $450.00');

  await pick('Linked issue', 'Pedal goes soft');
  await tap('Save expense');

  await see('Total for 2027');
  await seeNo('Queued');
  expect(await itemsOf(admin, '/expenses')).toMatchObject([{ issueId: issue.id }]);
});

describe('an expense', () => {
  beforeEach(async () => {
    await addExpense(admin, { vehicleId: vehicle.id, amountCents: 450_00 });
    await openAppAs(admin);
    await goTo('Fleet', 'All expenses', 'Repair · $450.00');
  });

  it('is corrected', async () => {
    await type('Amount', '48,70');
    await tap('Save expense');

    await see('Total for 2027', '$48.70');
  });

  it('cannot be 0', async () => {
    await type('Amount', '0');
    await tap('Save expense');

    expect(await namesOf('alert')).toHaveLength(1);
  });

  it('is removed', async () => {
    await goTo('Remove expense', 'Remove');

    await see('No expenses in 2027');
    await see('Total for 2027', '$0.00');
  });

  it('counts in the year’s total while its correction is queued', async () => {
    await goOffline();

    await type('Amount', '500');
    await tap('Save expense');

    await see('$500.00', 'Queued');
    await see('Total for 2027', '$500.00');
  });
});
