import { expect, test } from 'vitest';
import { changesSince } from './overlay';

const record = (id) => ({ subject: 'shift', id, value: { id } });
const landed = (id, stamp) => ({ ...record(id), stamp });
const entry = (id, fields) => ({ id, after: [], record: record(id), ...fields });
const idsOf = (changes) => changes.map(({ id }) => id);
const refusal = { code: 'invalid' };

test('a queued change is marked as queued', () => {
  const [change] = changesSince(0, [], [entry('a')]);

  expect(change.value).toEqual({ id: 'a', queued: true });
});

test('a saved change lies only over answers that were asked for before it', () => {
  expect(idsOf(changesSince(5, [landed('a', 4), landed('b', 6)], []))).toEqual(['b']);
});

test('queued changes lie over saved ones', () => {
  expect(idsOf(changesSince(0, [landed('a', 1)], [entry('b')]))).toEqual(['a', 'b']);
});

test('a refused change does not show', () => {
  expect(idsOf(changesSince(0, [], [entry('a', { refusal }), entry('b')]))).toEqual(['b']);
});

test('what builds on a refused change does not show', () => {
  const entries = [
    entry('a', { refusal }),
    entry('b', { method: 'PATCH', after: ['a'] }),
    entry('c', { method: 'PATCH', after: ['b'] }),
  ];

  expect(changesSince(0, [], entries)).toEqual([]);
});
