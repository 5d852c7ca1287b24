import { newAdmin } from '../support/people';
import { addMember, addRule, addShift } from '../support/records';
import { goTo, openAppAs, see, serverForThisFile } from './support';

const server = serverForThisFile();

let admin;
beforeEach(async () => {
  admin = await newAdmin(server);
});

it('shows an invite as expired once its time is up', async () => {
  const { expiresAt } = await admin.post('/invites', { role: 'driver' });
  jest.setSystemTime(new Date(expiresAt));
  await openAppAs(admin);

  await goTo('Team', 'Invites');

  await see('Driver', 'Expired');
});

it('shows the gap in a night that day shifts only touch at its ends', async () => {
  const ben = await addMember(admin);
  const night = { startTime: '17:30', endTime: '06:00', minDrivers: 1 };
  await addRule(admin, { ...night, validFrom: '2027-06-02', validTo: '2027-06-02' });
  for (const date of ['2027-06-02', '2027-06-03'])
    await addShift(admin, { driverUid: ben.uid, date, startTime: '05:30', endTime: '18:00' });

  await openAppAs(admin);

  await see('Below minimum 18:00–05:30');
  await see('1/1 drivers · gap');
});
