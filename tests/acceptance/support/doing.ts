/** What a person does. Each step waits for its control to be there and enabled. */
import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { eventually, find, seeNo } from './looking';
import { androidDialog } from './native-modules';
import { phone } from './phone';
import { says, topList } from './screen-reader';
import { runLongTimers } from './time';

const TAPPABLE = ['button', 'tab', 'radio', 'checkbox'];

function control(roles, ...phrases) {
  return find(
    `${roles[0]} "${phrases.join('" with "')}"`,
    (item) =>
      roles.includes(item.role) && !item.disabled && phrases.every((phrase) => says(item, phrase)),
  );
}

/** Taps the first control that holds all these phrases. */
export async function tap(...phrases) {
  (await control(TAPPABLE, ...phrases)).press();
  phone.taps += 1;
}

/** Taps one control after another. */
export async function goTo(...names) {
  for (const name of names) await tap(name);
}

export async function type(label, text) {
  fireEvent.changeText((await control(['textbox'], label)).element, text);
}

export async function toggle(label) {
  const { element } = await control(['switch'], label);
  fireEvent(element, 'valueChange', !(element.props.value ?? element.props.on));
}

/** Chooses from a searchable list. */
export async function pick(label, option) {
  await goTo(label, option);
}

/** Chooses in the platform's own picker: a wheel in a sheet on iOS, a dropdown on Android. */
export async function choose(label, option) {
  const isIos = Platform.OS === 'ios';
  if (isIos) await tap(label);
  const { element } = await control(['wheel', 'dropdown'], label);
  const { items } = element.props;
  const position = items.findIndex((item) => item.label.startsWith(option));
  if (position < 0) throw new Error(`${label} does not offer "${option}".`);

  if (isIos) {
    fireEvent(element, 'change', {
      nativeEvent: { newValue: items[position].value, newIndex: position },
    });
    await tap('Done');
  } else {
    fireEvent(element, 'select', { nativeEvent: { position } });
  }
}

async function setMoment(label, localTime) {
  const timestamp = new Date(localTime).getTime();
  await tap(label);
  if (Platform.OS === 'ios') {
    fireEvent((await control(['calendar'])).element, 'change', { nativeEvent: { timestamp } });
    await tap('Done');
  } else {
    await eventually(() => expect(androidDialog.pick).not.toBeNull());
    await act(async () => androidDialog.pick(timestamp));
  }
}

export const setDate = (label, date) => setMoment(label, `${date}T12:00`);
export const setTime = (label, time) => setMoment(label, `2027-06-01T${time}`);

export async function swipeWeek(direction) {
  const swipe = await eventually(() => getByGestureTestId('week-swipe'));
  act(() => fireGestureHandler(swipe, [{ translationX: direction === 'left' ? -200 : 200 }]));
}

export async function scrollToEnd() {
  const list = await eventually(topList);
  const size = { width: 400, height: 800 };
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: 1_000_000 },
      contentSize: size,
      layoutMeasurement: size,
    },
  });
}

export const waitSeconds = (seconds) => eventually(() => runLongTimers(seconds * 1000));
export const goOffline = () => eventually(() => phone.setConnected(false));
export const goOnline = () => eventually(() => phone.setConnected(true));
export const returnToApp = () => eventually(() => phone.device.comeToFront());
export const receivePush = () => eventually(() => phone.device.notifications.arrive());
export const pressAndroidBack = () =>
  eventually(() => DeviceEventEmitter.emit('hardwareBackPress'));
export const fillStorage = () => eventually(() => phone.fillStorage());
export const restartApp = () => eventually(() => phone.restartApp());

/** Taps Sign in, and submits one of the server's forms in the browser. */
export async function signIn(typed, form = '/auth/sign-in') {
  Object.assign(phone.device.signInBrowser, { typed, form });
  await tap('Sign in');
  await seeNo('Sign in');
}

/** Picks up this person's own phone, and signs in on it. Taps count from here. */
export async function openAppAs(person) {
  await phone.reset();
  phone.openApp(person.baseUrl);
  await signIn(person.login);
  phone.taps = 0;
}
