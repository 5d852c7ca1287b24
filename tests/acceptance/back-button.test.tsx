import { BackHandler, Platform } from 'react-native';
import { newAdmin } from '../support/people';
import { openAppAs, pressAndroidBack, seeScreen, serverForThisFile, tap } from './support';

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

describeOnAndroid('Android’s back button', () => {
  const server = serverForThisFile();
  // React Native calls this when nothing in the app has handled the press.
  const exitApp = jest.spyOn(BackHandler, 'exitApp');

  beforeEach(async () => {
    await openAppAs(await newAdmin(server));
  });

  it('returns to Schedule from another tab', async () => {
    await tap('Fleet');
    await seeScreen('Fleet');

    await pressAndroidBack();

    await seeScreen('Schedule');
    expect(exitApp).not.toHaveBeenCalled();
  });

  it('is left to Android on Schedule', async () => {
    await seeScreen('Schedule');

    await pressAndroidBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
