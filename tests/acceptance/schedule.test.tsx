import { newAdmin, newColleague } from '../support/people';
import {
  addApprovedTimeOff,
  addGeneratedWeek,
  addMember,
  addRule,
  addShift,
  addVehicle,
  scheduledShifts,
} from '../support/records';
import {
  goTo,
  openAppAs,
  pick,
  returnToApp,
  see,
  seeNo,
  seeScreen,
  serverForThisFile,
  setDate,
  setTime,
  swipeWeek,
  tap,
  type,
} from './support';

const server = serverForThisFile();

let admin;
let ana;
beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

describe('the week', () => {
  it.each([
    ['left', 'Jun 7 – 13'],
    ['right', 'May 24 – 30'],
  ])('turns on a swipe to the %s', async (direction, week) => {
    await openAppAs(ana);
    await see('May 31 – Jun 6');

    await swipeWeek(direction);

    await see(week);
  });

  it('shows a driver their own shifts, and everyone’s on request', async () => {
    const ben = await addMember(admin);
    await addShift(admin, { driverUid: ana.uid, date: '2027-06-02' });
    await addShift(admin, { driverUid: ben.uid, date: '2027-06-02', startTime: '09:00' });
    await openAppAs(ana);
    await see('06:00–14:00');
    await seeNo('09:00–14:00');

    await tap('Show everyone');

    await see('09:00–14:00', 'Ben Okafor');
  });
});

describe('the shift editor', () => {
  it('says that a night shift ends the next day, and saves it on the day it starts', async () => {
    await openAppAs(ana);
    await tap('Add my shift');

    await setTime('Start time', '22:00');
    await setTime('End time', '06:00');
    await see('Ends the next day.');
    await tap('Save shift');

    await see('Next shift', 'Today 22:00');
    await see('22:00–06:00 Wed');
  });

  it('shows every violation at once', async () => {
    await addShift(ana, { date: '2027-06-02' });
    await openAppAs(ana);
    await tap('Add my shift');

    await setDate('Date', '2027-06-02');
    await setTime('End time', '21:00');
    await tap('Save shift');

    await see(/1 to 14 hours/);
    await see(/overlap/i);
  });

  it('lets an admin override a warning, and records it', async () => {
    await admin.patch(`/members/${ana.uid}`, { maxHoursPerWeek: 6 });
    await openAppAs(admin);
    await tap('Add shift');
    await pick('Driver', 'Ana Ruiz');
    await tap('Save shift');
    await see(/^Warning.*8 of 6 hours/);

    await tap('Override and save');

    await tap('06:00–14:00', 'Ana Ruiz');
    await see('Overridden by Dana Price', 'Weekly limit');
  });

  it('changes a driver’s own shift', async () => {
    await addShift(ana, { date: '2027-06-02' });
    await openAppAs(ana);

    await goTo('06:00–14:00', 'Edit');
    await setTime('End time', '12:00');
    await tap('Save shift');

    await see('06:00–12:00', '6 h');
  });

  it('lets an admin hand a shift to another driver', async () => {
    await addMember(admin);
    await addShift(ana, { date: '2027-06-02' });
    await openAppAs(admin);

    await goTo('Ana Ruiz', 'Edit');
    await pick('Driver', 'Ben Okafor');
    await tap('Save shift');

    await seeScreen('Wed, Jun 2');
    await see('Driver', 'Ben Okafor');
  });

  it('lets a fleet manager change the vehicle and nothing else', async () => {
    await addVehicle(admin);
    await addShift(ana, { date: '2027-06-02' });
    await openAppAs(await newColleague(admin, { role: 'fleet', name: 'Flo Marsh' }));

    await goTo('Ana Ruiz', 'Change vehicle');
    await pick('Vehicle', 'Unit 12');
    await seeNo('Start time');
    await tap('Save shift');

    await seeScreen('Wed, Jun 2');
    await see('Vehicle', 'Unit 12');
  });
});

it('takes a cancelled shift off the week', async () => {
  await addShift(ana, { date: '2027-06-02' });
  await openAppAs(ana);

  await goTo('06:00–14:00', 'Cancel shift', 'Cancel shift');

  await see('No shifts this week');
});

describe('a recurring rule', () => {
  it('is saved from its editor, and creates nothing yet', async () => {
    await openAppAs(admin);
    await goTo('Recurring rules', 'Add the first rule');

    await type('Name', 'Early run');
    await tap('Weekdays: Saturday');
    await type('Minimum drivers', '2');
    await type('Maximum drivers', '3');
    await goTo('Drivers', 'Select all', 'Done (2)', 'Save rule');

    await see('Early run', 'Mon–Sat', 'Min 2, max 3', '2 drivers', 'Not generated yet');
  });

  it('says after Generate why a day is short, and opens that day', async () => {
    await addRule(admin, { minDrivers: 1, driverUids: [ana.uid] });
    await addApprovedTimeOff(admin, { driverUid: ana.uid, startDate: '2027-06-16' });
    await openAppAs(admin);

    await goTo('Recurring rules', 'Generate');
    await see('1 day is still short of the minimum.');
    await tap(/1 on time off/);

    await see('Wed, Jun 16', '0/1 drivers');
  });

  it('shows what an edit will move before it is saved', async () => {
    await addGeneratedWeek(admin, { name: 'Early run', driverUids: [ana.uid] });
    await openAppAs(admin);
    await goTo('Recurring rules', 'Early run');

    await setTime('Start time', '07:00');
    await tap('Save rule');
    await see(/^5 future shifts will move/);
    await tap('Save');

    await see('Early run', '07:00–14:00');
    expect(await scheduledShifts(admin)).toMatchObject([{ startTime: '07:00' }]);
  });

  it('can be saved on top of someone else’s change, once that is told', async () => {
    const rule = await addRule(admin, { name: 'Early run' });
    await openAppAs(admin);
    await goTo('Recurring rules', 'Early run');
    await type('Name', 'Dawn run');
    await admin.patch(`/rules/${rule.id}`, { maxDrivers: 5 });

    await tap('Save rule');
    await see(/Someone else changed this/);
    await goTo('Save rule', 'Save');

    await see('Dawn run', 'Min 2, max 5');
  });

  it('shows what ending it will cancel before it ends', async () => {
    await addGeneratedWeek(admin, { name: 'Early run', driverUids: [ana.uid] });
    await openAppAs(admin);

    await goTo('Recurring rules', 'Early run', 'End rule');
    await see(/^5 future shifts will be cancelled/);
    await tap('End rule');

    await seeScreen('Recurring rules');
    expect(await scheduledShifts(admin)).toEqual([]);
  });
});

describe('a company holiday', () => {
  it('is named on its day', async () => {
    await addRule(admin);
    await openAppAs(admin);

    await goTo('Profile', 'Company holidays', 'Add the first holiday');
    await type('Name', 'Depot Day');
    await setDate('Date', '2027-06-02');
    await tap('Save holiday');

    await seeScreen('Company holidays');
    await goTo('Back', 'Schedule');
    await see('Wed, Jun 2', 'Depot Day');
  });

  it('can be removed', async () => {
    await admin.post('/holidays', { name: 'Depot Day', date: '2027-06-02' });
    await openAppAs(admin);

    await goTo('Profile', 'Company holidays', 'Remove Depot Day', 'Remove');

    await see('No holidays yet');
  });
});

it('opens on the new week when the app was left open for days', async () => {
  await openAppAs(ana);
  await tap('Previous week');

  jest.setSystemTime(new Date('2027-06-08T15:00:00Z'));
  await returnToApp();

  await see('Jun 7 – 13');
});

it('marks a driver’s approved days off in their own week', async () => {
  await addRule(admin);
  await addApprovedTimeOff(admin, { driverUid: ana.uid, startDate: '2027-06-02' });

  await openAppAs(ana);

  await see('Wed, Jun 2', 'Your time off');
});
