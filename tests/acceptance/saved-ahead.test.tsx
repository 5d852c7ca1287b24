import { newAdmin, newColleague } from '../support/people';
import { addShift } from '../support/records';
import {
  goOffline,
  openAppAs,
  restartApp,
  see,
  serverForThisFile,
  swipeWeek,
  tap,
} from './support';

const server = serverForThisFile();

let admin;
let ana;
beforeEach(async () => {
  admin = await newAdmin(server);
  ana = await newColleague(admin);
});

async function reopenOfflineOn(date) {
  await goOffline();
  jest.setSystemTime(new Date(`${date}T15:00:00Z`));
  await restartApp();
}

describe('a driver’s saved shift', () => {
  beforeEach(async () => {
    await addShift(ana, { date: '2027-06-09' });
    await openAppAs(ana);
  });

  it.each([
    ['Monday', '2027-06-07'],
    ['Tuesday', '2027-06-08'],
  ])('still shows offline on the next %s', async (_day, date) => {
    await reopenOfflineOn(date);

    await see('06:00–14:00');
  });

  it('opens offline, though it was never opened before', async () => {
    await reopenOfflineOn('2027-06-08');

    await tap('06:00–14:00');

    await see('Cancel shift');
  });
});

it('reads a week from before the saved ones from the server', async () => {
  await addShift(admin, { driverUid: ana.uid, date: '2027-05-26' });
  await openAppAs(ana);

  await swipeWeek('right');

  await see('06:00–14:00');
});

it('shows balances offline once the year has turned', async () => {
  await openAppAs(ana);
  await reopenOfflineOn('2028-01-01');

  await tap('Time Off');

  await see('2028');
  await see(/Vacation/);
});
