import { newAdmin, newColleague } from '../support/people';
import { addShift, scheduledShifts } from '../support/records';
import {
  goOffline,
  goOnline,
  goTo,
  openAppAs,
  see,
  seeNo,
  serverForThisFile,
  setDate,
  setTime,
  tap,
} from './support';

const server = serverForThisFile();
const DATE = '2027-06-02';

describe('Retry of a refused shift that was edited while it was queued', () => {
  let admin;
  beforeEach(async () => {
    admin = await newAdmin(server);
    const ana = await newColleague(admin);
    await openAppAs(ana);
    await goOffline();
    await tap('Add my shift');
    await setDate('Date', DATE);
    await goTo('Save shift', '06:00–14:00', 'Edit');
    await setTime('End time', '18:00');
    await tap('Save shift');
    await see('Queued');
    await tap('Back');
    await addShift(admin, { driverUid: ana.uid, date: DATE, startTime: '05:00', endTime: '08:00' });
    await goOnline();
  });

  it('opens with the edit filled in', async () => {
    await tap('Retry');

    await see('End time', '18:00');
  });

  it('saves the correction, and not the older edit', async () => {
    await tap('Retry');

    await setTime('Start time', '09:00');
    await setTime('End time', '12:00');
    await tap('Save shift');

    await see('09:00–12:00');
    await seeNo('Queued');
    expect(await scheduledShifts(admin, DATE)).toMatchObject([
      { startTime: '05:00', endTime: '08:00' },
      { startTime: '09:00', endTime: '12:00' },
    ]);
  });
});
