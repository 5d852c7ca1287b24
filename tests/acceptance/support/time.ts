/**
 * The phone's clock stands at the server's date. Its long timers wait until a test lets time pass,
 * so on a slow machine no request times out and no message slides away unread.
 */
// Loaded first, so that its waits keep the real setTimeout.
import '@testing-library/react-native';
import { TEST_NOW } from '../../support/clock';

const LONG_MS = 2_000;
const ALL_BUT_THE_DATE = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'nextTick',
  'queueMicrotask',
  'performance',
  'hrtime',
];
jest.useFakeTimers({ now: new Date(TEST_NOW), doNotFake: ALL_BUT_THE_DATE });
afterEach(() => jest.setSystemTime(new Date(TEST_NOW)));

const real = { setTimeout, clearTimeout };
const longTimers = new Set();

globalThis.setTimeout = (callback, ms = 0, ...args) => {
  if (ms < LONG_MS) return real.setTimeout(callback, ms, ...args);
  const timer = { msLeft: ms, fire: () => callback(...args) };
  longTimers.add(timer);
  return timer;
};

globalThis.clearTimeout = (timer) => {
  if (!longTimers.delete(timer)) real.clearTimeout(timer);
};

export function runLongTimers(ms) {
  for (const timer of [...longTimers]) {
    timer.msLeft -= ms;
    if (timer.msLeft <= 0 && longTimers.delete(timer)) timer.fire();
  }
}
