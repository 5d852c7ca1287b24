import { dictionary } from '@zxcvbn-ts/language-common';

const LISTED = new Set([...dictionary['passwords-common'], 'dutylane']);

/** What a finger gives when it runs along the keys. */
const RUNS = [
  '012345678901234567890123456789',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
];

function isWellKnown(text: string): boolean {
  return text.length < 4 || LISTED.has(text) || RUNS.some((run) => run.includes(text));
}

/** Also catches a common password that was lengthened by repeating it or by digits and signs at its ends. */
export function isCommonPassword(password: string): boolean {
  const lowered = password.toLowerCase();
  const withoutNumber = lowered.replace(/(1234567(8|89|890)?|\d{1,6})\W?$/, '');
  const withoutRepeats = lowered.replace(/^(.+?)\1+$/, '$1');
  const withoutPadding = lowered.replace(/^[\d\W_]{1,7}|[\d\W_]{1,7}$/g, '');
  return [lowered, withoutNumber, withoutRepeats].some(isWellKnown) || LISTED.has(withoutPadding);
}
