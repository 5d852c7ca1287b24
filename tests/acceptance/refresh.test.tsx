import { newAdmin, newColleague } from '../support/people';
import { addShift } from '../support/records';
import { eventually, openAppAs, see, seeNo, serverForThisFile } from './support';
import { topList } from './support/screen-reader';

const server = serverForThisFile();

const pullToRefresh = () => eventually(() => topList().props.refreshControl.props.onRefresh());

it('shows what has changed on the server when the list is pulled', async () => {
  const ana = await newColleague(await newAdmin(server));
  await openAppAs(ana);
  await see('Add my shift');
  await addShift(ana, { date: '2027-06-02' });
  await seeNo('06:00–14:00');

  await pullToRefresh();

  await see('06:00–14:00');
});
