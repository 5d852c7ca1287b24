import './native-modules.fixtures';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { MomentPicker } from './MomentPicker';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function show(mode, value) {
  return new Promise((onClose) => {
    render(
      <SafeAreaInsetsContext value={INSETS}>
        <MomentPicker mode={mode} label="When" value={value} onClose={onClose} />
      </SafeAreaInsetsContext>,
    );
  });
}

function openIosSheet(mode, value) {
  const answer = show(mode, value);
  const wheel = screen.UNSAFE_getByType('RNDateTimePicker');
  return {
    answer,
    startsAt: new Date(wheel.props.date),
    choose(date) {
      fireEvent(wheel, 'change', { nativeEvent: { timestamp: date.getTime() } });
      fireEvent.press(screen.getByText('Done'));
    },
    backOut: () => fireEvent.press(screen.getByText('Cancel')),
  };
}

function openAndroidDialog(mode, value) {
  const { open } = mode === 'date' ? NativeModules.RNCDatePicker : NativeModules.RNCTimePicker;
  let close;
  open.mockReturnValue(new Promise((resolve) => (close = resolve)));
  const answer = show(mode, value);
  return {
    answer,
    startsAt: new Date(open.mock.lastCall[0].value),
    choose: (date) => close({ action: `${mode}SetAction`, timestamp: date.getTime() }),
    backOut: () => close({ action: 'dismissedAction' }),
  };
}

const openPicker = Platform.select({ ios: openIosSheet, android: openAndroidDialog });

describe('the date and time picker', () => {
  it('opens on the given date in the phone’s timezone', () => {
    const picker = openPicker('date', '2027-06-07');

    expect(picker.startsAt.toDateString()).toBe('Mon Jun 07 2027');
  });

  it('opens on the given time in the phone’s timezone', () => {
    const picker = openPicker('time', '02:30');

    expect(picker.startsAt.toTimeString()).toMatch(/^02:30:00/);
  });

  it('gives the date that was shown, when it is already the next day in UTC', async () => {
    const picker = openPicker('date', '2027-06-07');

    picker.choose(new Date('2027-07-04T23:30:00'));

    expect(await picker.answer).toBe('2027-07-04');
  });

  it.each(['00:05', '22:00'])('gives %s on the 24-hour clock', async (time) => {
    const picker = openPicker('time', '06:00');

    picker.choose(new Date(`2027-06-07T${time}:00`));

    expect(await picker.answer).toBe(time);
  });

  it('gives null when the person backs out', async () => {
    const picker = openPicker('date', '2027-06-07');

    picker.backOut();

    expect(await picker.answer).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe('Android’s dialog', () => {
    it('starts its weeks on Monday', () => {
      openPicker('date', '2027-06-07');

      expect(NativeModules.RNCDatePicker.open.mock.lastCall[0].firstDayOfWeek).toBe(1);
    });

    it('gives null when it cannot open', async () => {
      NativeModules.RNCDatePicker.open.mockRejectedValue(new Error('No activity'));

      expect(await show('date', '2027-06-07')).toBeNull();
    });
  });
}
