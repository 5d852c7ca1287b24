import type { Problem } from '@dutylane/domain/api/problem';
import type { Change, RecordChange } from '../services/change';
import { localProblem } from '../services/http';
import { parseStored } from './storage';

/** What it takes to open a form again as it was filled in. */
export interface FilledForm {
  screen: string;
  params: object;
  values: object;
}

/**
 * A change that waits to be sent. Entries outlive app updates, so a change to this shape needs a new
 * `format` and a migration of the stored ones.
 */
export interface Entry extends Change {
  format: 1;
  id: string;
  position: number;
  idempotencyKey: string;
  companyId: string | undefined;
  /** The ids of the entries that are sent before it. See `holdsBack` for when one is refused. */
  after: string[];
  form?: FilledForm;
  /** Set once the server has refused it. It then waits under "Not sent". */
  refusal?: Problem;
}

export const UNREADABLE = localProblem(
  'unreadable',
  'This is damaged, or is from a newer version of the app. Update the app, or enter it again.',
);

/** What cannot be read shows as refused. Its text stays in storage until the person discards it. */
export function entryFrom(id: string, text: string): Entry {
  const stored = parseStored(text) as Partial<Entry> | undefined;
  if (stored?.format === 1 && stored.id === id) return stored as Entry;
  return {
    format: 1,
    id,
    position: 0,
    idempotencyKey: id,
    companyId: undefined,
    after: [],
    label: 'An entry that cannot be read',
    method: 'POST',
    path: '',
    refusal: UNREADABLE,
  };
}

/**
 * Whether `later` must wait while `earlier` cannot be sent. Nothing can go without its record, and an
 * edit builds on what came before it. An action, such as a cancellation, stands by itself.
 */
function holdsBack(earlier: Entry, later: Entry): boolean {
  if (!later.after.includes(earlier.id)) return false;
  return earlier.record?.isNew === true || later.method === 'PATCH';
}

/** The entries that need nobody's help: they are not refused, and not held back by one that is. */
export function onTheirWay(entries: Entry[]): Entry[] {
  const held: Entry[] = [];
  const moving: Entry[] = [];
  for (const entry of entries) {
    if (entry.refusal || held.some((earlier) => holdsBack(earlier, entry))) held.push(entry);
    else moving.push(entry);
  }
  return moving;
}

/** The entries that have nothing left to wait for. */
export function readyToSend(entries: Entry[]): Entry[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const moving = new Set(onTheirWay(entries));
  const mustWait = (entry: Entry): boolean =>
    entry.after
      .flatMap((id) => byId.get(id) ?? [])
      .some((earlier) => moving.has(earlier) || holdsBack(earlier, entry));
  return [...moving].filter((entry) => !mustWait(entry));
}

/** The edits that wait behind a refused entry and came from the same form. Its correction replaces them. */
export function editsBehind({ id, record, form }: Entry, entries: Entry[]): Entry[] {
  if (!record || !form) return [];
  return entries
    .filter((other) => other.method === 'PATCH' && other.after.includes(id))
    .filter((edit) => edit.record?.id === record.id && edit.form?.screen === form.screen);
}

/** What Retry fills a form with: the refused values, as the person has edited them since. */
export function valuesForRetry(refused: Entry, entries: Entry[]): object {
  return [refused, ...editsBehind(refused, entries)].reduce(
    (values, { form }) => ({ ...values, ...form?.values }),
    {},
  );
}

export function isSameRequest(a: Change, b: Change): boolean {
  const requestOf = ({ method, path, body, photo }: Change): string =>
    JSON.stringify([method, path, body, photo]);
  return requestOf(a) === requestOf(b);
}

/** A search of the text is enough: an id is a random UUID, so it never turns up by chance. */
function mentions({ path, body }: Change, id: string): boolean {
  return JSON.stringify([path, body]).includes(id);
}

/** A change depends on an earlier change of its record, and on the making of any record that it names. */
export function dependsOn(change: Change, { record }: Entry): boolean {
  if (!record) return false;
  if (change.record?.id === record.id) return true;
  return record.isNew === true && mentions(change, record.id);
}

function versionOf(value: object | null | undefined): number | undefined {
  return value && 'version' in value && typeof value.version === 'number'
    ? value.version
    : undefined;
}

/**
 * Whether this phone's own saved change is all that lies between an edit and its record. If the
 * version jumped further, someone else has been there, and the conflict stands.
 */
export function isOneVersionBehind({ record, body }: Change, saved: RecordChange): boolean {
  const madeFrom = versionOf(body);
  if (record?.id !== saved.id || madeFrom === undefined || saved.keepsVersion) return false;
  return versionOf(saved.value) === madeFrom + 1;
}

/** Moves an edit on to the version that the saved change produced, so the two don't conflict. */
export function following<Edit extends Change>(edit: Edit, saved: RecordChange): Edit {
  const version = versionOf(saved.value);
  // The record moves on too, because the next edit is made from it.
  const record = edit.record && { ...edit.record, value: { ...edit.record.value, version } };
  return { ...edit, body: { ...edit.body, version }, record };
}

/** The entries that are pointless without this one: all that build on the record which it makes. */
export function dependantsOf(entry: Entry, entries: Entry[]): Entry[] {
  if (!entry.record?.isNew) return [];
  const direct = entries.filter((other) => other.after.includes(entry.id));
  return [...new Set(direct.flatMap((other) => [other, ...dependantsOf(other, entries)]))];
}
