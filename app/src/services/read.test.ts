import { expect, test } from 'vitest';
import { recordRead, withChanges } from './read';

const first = { id: 'a', status: 'open' };
const second = { id: 'b', status: 'open' };
const OPEN_ISSUES = { subject: 'issue', belongs: (issue) => issue.status === 'open' };

const changeTo = (value) => ({ subject: 'issue', id: value.id, value });
const listAfter = (...changes) => withChanges([first, second], changes, OPEN_ISSUES);

test('new records come first, the newest on top', () => {
  const list = listAfter(changeTo({ ...first, id: 'c' }), changeTo({ ...first, id: 'd' }));

  expect(list.map(({ id }) => id)).toEqual(['d', 'c', 'a', 'b']);
});

test('a changed record keeps its place and shows its latest change', () => {
  const list = listAfter(
    changeTo({ ...second, note: 'one' }),
    changeTo({ ...second, note: 'two' }),
  );

  expect(list).toEqual([first, { ...second, note: 'two' }]);
});

test('a new record that the answer already holds shows once', () => {
  expect(listAfter({ ...changeTo(first), isNew: true })).toEqual([first, second]);
});

test('a removed record leaves the list', () => {
  expect(listAfter({ ...changeTo(first), value: null })).toEqual([second]);
});

test('a record leaves a list whose filter it no longer matches', () => {
  expect(listAfter(changeTo({ ...first, status: 'resolved' }))).toEqual([second]);
});

test('a change to another kind of record leaves the list alone', () => {
  expect(listAfter({ subject: 'shift', id: 'a', value: null })).toEqual([first, second]);
});

test('a record that exists only on the phone can be opened', () => {
  const { overlay } = recordRead('issue', '/issues', 'a');

  expect(overlay(undefined, [changeTo(first)])).toEqual(first);
});
