/** The product's twelve acceptance checks. */
import { tones } from '../../app/src/theme';
import { newAccount, newAdmin, newColleague } from '../support/people';
import {
  addExpense,
  addGeneratedWeek,
  addIssue,
  addMember,
  addRequest,
  addRule,
  addShift,
  addVehicle,
  itemsOf,
  scheduledShifts,
  typeOf,
} from '../support/records';
import {
  choose,
  eventually,
  goOffline,
  goOnline,
  goTo,
  namesOf,
  openAppAs,
  phone,
  pick,
  see,
  seeNo,
  seeScreen,
  serverForThisFile,
  setDate,
  setTime,
  signIn,
  tap,
  type,
} from './support';

const server = serverForThisFile();

describe('a new user', () => {
  it('1. lands on Home as the admin of a new company, where every list asks for data', async () => {
    const account = {
      name: 'Dana Price',
      email: 'dana@example.com',
      password: 'gravel lantern orchard',
    };
    phone.openApp(server.url);

    await signIn(account, '/auth/sign-up');
    await tap('Create company');
    await type('Company name', 'Test Haul');
    await tap('Create company');

    await see('No shifts this week');
    await tap('Plan with rules');
    await see('Add the first rule');
    await goTo('Back', 'Time Off');
    await see('No requests yet');
    await see('Request time off');
    await tap('Fleet');
    await see('Add the first vehicle');
    await tap('Team');
    await see(/^No drivers yet/);
    await tap('Invites');
    await see('No invites yet');
    await goTo('Back', 'Alerts');
    await see('No alerts');
    await goTo('Back', 'Profile');
    await see('Test Haul');
    await see('Admin', account.email);
    await tap('Company holidays');
    await see('Add the first holiday');
  });
});

describe('a company', () => {
  let admin;
  let ana;

  beforeEach(async () => {
    admin = await newAdmin(server);
    ana = await newColleague(admin);
  });

  async function fillInReport(severity) {
    await goTo('Vehicles', 'Report an issue');
    await pick('Vehicle', 'Unit 12');
    await choose('Category', 'Brakes');
    await choose('Severity', severity);
    await type('Description', 'Pedal goes soft');
  }

  it('2. shows someone who joined by code as a driver, and their invite as used', async () => {
    const { code } = await admin.post('/invites', { role: 'driver' });
    await openAppAs(await newAccount(server, 'Sam Lee'));

    await tap('Join company');
    await type('Invite code', code);
    await tap('Join company');
    await seeScreen('Schedule');

    await openAppAs(admin);
    await tap('Team');
    await see('Sam Lee', 'Driver');
    await tap('Invites');
    await see('Sam Lee', 'Used');
  });

  it('3. generates 3 shifts each weekday for 8 weeks, and none the second time', async () => {
    const drivers = [ana, await addMember(admin), await addMember(admin, { displayName: 'Cy Wu' })];
    await addRule(admin, {
      minDrivers: 2,
      maxDrivers: 3,
      driverUids: drivers.map(({ uid }) => uid),
    });
    await openAppAs(admin);

    await goTo('Recurring rules', 'Generate');
    await see('120 shifts created');
    await goTo('Back', 'Generate');
    await see('0 shifts created');

    const shifts = await scheduledShifts(admin, '2027-06-02', '2027-07-27');
    const dates = [...new Set(shifts.map(({ date }) => date))];
    const shiftsPerDate = dates.map((date) => shifts.filter((shift) => shift.date === date).length);
    expect(shiftsPerDate).toEqual(Array(8 * 5).fill(3));
    await tap('See the schedule');
    await see('Wed, Jun 2', '3/2 drivers');
  });

  it('4. blocks a 6-hour shift for a driver with 56 of 60 hours', async () => {
    for (const date of ['2027-05-31', '2027-06-01', '2027-06-02', '2027-06-03']) {
      await addShift(admin, { driverUid: ana.uid, date, startTime: '06:00', endTime: '20:00' });
    }
    await openAppAs(ana);
    await see('56 of 60 h');

    await tap('Add my shift');
    await setDate('Date', '2027-06-05');
    await setTime('Start time', '08:00');
    await setTime('End time', '14:00');
    await tap('Save shift');

    await see(/62 of 60 hours/);
    await seeNo('Override and save');
    expect(await scheduledShifts(admin, '2027-06-05')).toEqual([]);
  });

  it('5. cancels a shift for approved vacation, and shows the day as 1/2 in red', async () => {
    const ben = await addMember(admin);
    await addGeneratedWeek(admin, { minDrivers: 2, driverUids: [ana.uid, ben.uid] });
    await addRequest(ana, { startDate: '2027-06-07' });
    await openAppAs(admin);
    await tap('Next week');
    await see('Mon, Jun 7', '2/2 drivers');

    await goTo('Time Off', 'Ana Ruiz', 'Approve');
    await see('Approved');

    await goTo('Back', 'Schedule');
    await see('Ana Ruiz', 'Cancelled');
    expect((await see('Mon, Jun 7', '1/2 drivers')).colors).toContain(tones.bad.text);
  });

  it('6. leaves 16 of 40 hours after 3 approved workdays', async () => {
    const typeId = (await typeOf(admin, 'vacation')).id;
    await admin.put(`/members/${ana.uid}/allowance`, { typeId, year: 2027, hours: 40 });

    await openAppAs(ana);
    await goTo('Time Off', 'Request time off');
    await choose('Type', 'Vacation');
    await setDate('Start date', '2027-06-07');
    await setDate('End date', '2027-06-09');
    await tap('Send request');
    await see('Vacation', 'Pending');
    await openAppAs(admin);
    await goTo('Time Off', 'Ana Ruiz', 'Approve');
    await see('Approved');

    await openAppAs(ana);
    await tap('Time Off');
    await see('Vacation', '16 of 40 h left');
  });

  it('7. does not deny a request until a reason is entered', async () => {
    const { id } = await addRequest(ana);
    await openAppAs(admin);

    await goTo('Time Off', 'Ana Ruiz', 'Deny');
    expect(await namesOf('alert')).toHaveLength(1);
    expect((await ana.get(`/timeoff/${id}`)).status).toBe('pending');

    await type('Reason', 'Peak week');
    await tap('Deny');
    await see('Denied');
    await see('Reason: Peak week');
  });

  it('8. grounds a unit after a high-severity report, and pushes to the fleet manager', async () => {
    const fleet = await newColleague(admin, { role: 'fleet', name: 'Flo Marsh' });
    await addVehicle(admin, { unitNumber: '12' });
    await addVehicle(admin, { unitNumber: '14' });
    await openAppAs(ana);

    await fillInReport('High');
    await tap('Send report');

    await see('Unit 12', 'Out of service');
    await eventually(async () =>
      expect(await server.pushesTo(fleet)).toMatchObject([{ target: { type: 'issue' } }]),
    );
    await goTo('Schedule', 'Add my shift', 'Vehicle');
    expect(await namesOf('radio')).toEqual(['Unit 14']);
  });

  it('9. adds a linked repair to the yearly total, with 2 entries in the history', async () => {
    const vehicle = await addVehicle(admin);
    await addExpense(admin, { vehicleId: vehicle.id, category: 'fuel', amountCents: 100_00 });
    const issue = await addIssue(ana, { vehicleId: vehicle.id });
    await openAppAs(admin);
    await goTo('Fleet', 'Unit 12');
    await see('Total for 2027', '$100.00');

    await goTo(issue.description, 'Start repair', 'Mark it', 'Add expense');
    await type('Amount', '450.00');
    await tap('Save expense');

    await see('Repair · $450.00');
    await tap('Back');
    await see('Total for 2027', '$550.00');
    const { history } = await admin.get(`/issues/${issue.id}`);
    expect(history.map(({ status }) => status)).toEqual(['open', 'in_repair']);
  });

  it('10. reminds once of a registration that expires in 7 days', async () => {
    await addVehicle(admin, { registrationExpiry: '2027-06-08' });

    await server.runJobs();
    await server.runJobs();

    await openAppAs(admin);
    await tap('Alerts, 1 unread');
    await tap(/registration/i, /7 days/);
    await seeScreen('Unit 12');
  });

  it('11. queues a request in airplane mode, and the manager sees it after reconnecting', async () => {
    await openAppAs(ana);
    await goOffline();

    await goTo('Time Off', 'Request time off');
    await setDate('Start date', '2027-06-07');
    await tap('Send request');
    await see('Vacation', 'Queued');
    await goOnline();
    await see('Vacation', 'Pending');

    await openAppAs(admin);
    await tap('Time Off');
    await see('Ana Ruiz', 'Pending');
  });

  it('12. sends a report without photos, after a hint, when the camera is denied', async () => {
    await addVehicle(admin);
    await openAppAs(ana);
    phone.device.photos.denied = true;

    await fillInReport('Low');
    await tap('Camera');
    await see(/^Camera access is off/);
    await tap('Send report');

    await see('Pedal goes soft', 'Open');
    expect(await itemsOf(admin, '/issues')).toMatchObject([{ photoPaths: [] }]);
  });
});
