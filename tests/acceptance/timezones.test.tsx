/** @jest-environment ./tests/acceptance/support/timezone-environment.ts */
import { newAdmin, newColleague } from '../support/people';
import { addRequest, itemsOf } from '../support/records';
import { goTo, openAppAs, see, serverForThisFile, setDate, tap } from './support';

const server = serverForThisFile();

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('a phone in %s', (timezone) => {
  let ana;
  beforeEach(async () => {
    globalThis.setPhoneTimezone(timezone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timezone);
    ana = await newColleague(await newAdmin(server));
  });

  it('shows leave on Jun 8 as Jun 8', async () => {
    await addRequest(ana, { startDate: '2027-06-08' });
    await openAppAs(ana);

    await tap('Time Off');

    await see('Vacation', /Jun 8\b/);
  });

  it('asks for Jun 8 when Jun 8 is picked', async () => {
    await openAppAs(ana);
    await goTo('Time Off', 'Request time off');

    await setDate('Start date', '2027-06-08');
    await setDate('End date', '2027-06-08');
    await tap('Send request');

    await see('Vacation', 'Pending');
    expect(await itemsOf(ana, '/timeoff')).toMatchObject([
      { startDate: '2027-06-08', endDate: '2027-06-08' },
    ]);
  });
});
