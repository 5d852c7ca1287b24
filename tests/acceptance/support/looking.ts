/** What a person sees. Each look waits until the app has had all its answers. */
import { setImmediate } from 'node:timers/promises';
import { waitFor } from '@testing-library/react-native';
import { phone } from './phone';
import { readScreen, says } from './screen-reader';

const PATIENCE = { timeout: 60_000, interval: 20 };

function withScreenText(error) {
  const lines = readScreen(phone.device).map(
    ({ role, disabled, words }) => `  ${disabled ? 'disabled ' : ''}${role}: ${words.join(' | ')}`,
  );
  return new Error(`${error.message}\nThe screen shows:\n${lines.join('\n')}`);
}

/** Tries the check until it passes, and gives its result. */
export async function eventually(check) {
  // Lets the last tap start its requests.
  await setImmediate();
  try {
    return await waitFor(() => {
      if (phone.network.requestsUnderWay > 0)
        throw new Error('The app still waits for the server.');
      return check();
    }, PATIENCE);
  } catch (error) {
    throw withScreenText(error);
  }
}

/** The first item that passes the test. `what` names it if there is none. */
export function find(what, test) {
  return eventually(() => {
    const item = readScreen(phone.device).find(test);
    if (!item) throw new Error(`There is no ${what}.`);
    return item;
  });
}

const saysAll = (phrases) => (item) => phrases.every((phrase) => says(item, phrase));

/** Waits for one item, such as a card, that holds all these phrases. */
export function see(...phrases) {
  return find(`"${phrases.join('" with "')}"`, saysAll(phrases));
}

export function seeNo(...phrases) {
  return eventually(() => {
    if (readScreen(phone.device).some(saysAll(phrases)))
      throw new Error(`"${phrases.join('" with "')}" still shows.`);
  });
}

export function seeScreen(title) {
  return find(`screen "${title}"`, (item) => item.role === 'heading' && says(item, title));
}

/** Every item that holds the phrase, once there is one. */
export async function seeAll(phrase) {
  await see(phrase);
  return readScreen(phone.device).filter((item) => says(item, phrase));
}

/** The names of all the items with a role, such as the tabs. */
export async function namesOf(role) {
  const hasRole = (item) => item.role === role;
  await find(role, hasRole);
  return readScreen(phone.device)
    .filter(hasRole)
    .map(({ words }) => words[0]);
}
