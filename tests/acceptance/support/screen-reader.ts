/**
 * Reads the top screen as a screen reader would: a list of items, each with a role and its words.
 * A card or a button is one item, so a test can ask for words that belong together.
 */
import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const NATIVE_ROLES = {
  Text: 'text',
  TextInput: 'textbox',
  RCTSwitch: 'switch',
  AndroidSwitch: 'switch',
  RNCPicker: 'wheel',
  RNCAndroidDropdownPicker: 'dropdown',
  RNDateTimePicker: 'calendar',
  ActivityIndicator: 'progressbar',
};

/** The outermost elements that match. Icons and covered screens are hidden, and left out. */
function findShown(element, matches) {
  if (typeof element === 'string' || element.props['aria-hidden']) return [];
  if (typeof element.type === 'string' && matches(element)) return [element];
  return element.children.flatMap((child) => findShown(child, matches));
}

function textOf(element) {
  return typeof element === 'string' ? element : element.children.map(textOf).join('');
}

/** "Driver · Ana Ruiz" can be asked for whole, or by either part. */
function phrasesIn(text) {
  return [text, ...text.split(/ · |\n/)].map((phrase) => phrase.replace(/\s+/g, ' '));
}

function itemOf(element) {
  const { props } = element;
  const texts = findShown(element, ({ type }) => type === 'Text');
  const words = [
    props['aria-label'] ?? props.accessibilityLabel,
    ...texts.map(textOf),
    element.type === 'TextInput' && props.value,
  ].filter(Boolean);
  return {
    ...props.accessibilityState,
    element,
    role: props.role ?? NATIVE_ROLES[element.type] ?? 'group',
    words,
    phrases: words.flatMap(phrasesIn),
    colors: texts.map((text) => StyleSheet.flatten(text.props.style)?.color),
    press: () => fireEvent.press(element),
  };
}

function dialogItems({ title, message, action, answer }) {
  const item = (role, text, press) => ({ role, words: [text], phrases: [text], press });
  return [
    item('heading', title),
    item('text', message),
    item('button', 'Go back', () => answer(false)),
    item('button', action, () => answer(true)),
  ];
}

/** A dialog covers a sheet, and a sheet covers the screen. */
export function readScreen({ dialog }) {
  if (dialog) return dialogItems(dialog);
  const top = findShown(screen.root, ({ type }) => type === 'Modal').at(-1) ?? screen.root;
  return findShown(top, ({ type, props }) => props.accessible || type in NATIVE_ROLES).map(itemOf);
}

export function topList() {
  return findShown(screen.root, ({ type }) => type === 'RCTScrollView')[0];
}

/** Whether the item has this phrase: exactly, or matching a pattern. */
export function says(item, wanted) {
  return item.phrases.some((phrase) =>
    typeof wanted === 'string' ? phrase === wanted : wanted.test(phrase),
  );
}
