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
  /** The ids of the entries that must be saved first. */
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

/** The entries that need nobody's help: they are not refused, and don't wait behind one that is. */
export function onTheirWay(entries: Entry[]): Entry[] {
  const held = new Set<string>();
  for (const { id, refusal, after } of entries) {
    if (refusal || after.some((earlier) => held.has(earlier))) held.add(id);
  }
  return entries.filter(({ id }) => !held.has(id));
}

export function isSameRequest(a: Change, b: Change): boolean {
  const requestOf = ({ method, path, body, photo }: Change): string =>
    JSON.stringify([method, path, body, photo]);
  return requestOf(a) === requestOf(b);
}

/** A change depends on an earlier change of its record, and on the making of any record that it names. */
export function dependsOn(change: Change, { record }: Entry): boolean {
  if (!record) return false;
  if (change.record?.id === record.id) return true;
  return record.isNew === true && JSON.stringify([change.path, change.body]).includes(record.id);
}

function versionOf(value: object | null | undefined): number | undefined {
  return value && 'version' in value && typeof value.version === 'number'
    ? value.version
    : undefined;
}

/**
 * Moves an edit on to the version that this phone's own earlier change produced, so the two don't
 * conflict. If the version jumped further, someone else has been there, and the conflict stands.
 */
export function following<Edit extends Change>(edit: Edit, saved: RecordChange): Edit {
  const { record, body } = edit;
  const madeFrom = versionOf(body);
  if (record?.id !== saved.id || madeFrom === undefined || saved.keepsVersion) return edit;

  const version = madeFrom + 1;
  if (versionOf(saved.value) !== version) return edit;
  // The record moves on too, because the next edit is made from it.
  const value = { ...record.value, version };
  return { ...edit, body: { ...body, version }, record: { ...record, value } };
}

/** The entries that are pointless without this one: all that build on the record which it makes. */
export function dependantsOf(entry: Entry, entries: Entry[]): Entry[] {
  if (!entry.record?.isNew) return [];
  const direct = entries.filter((other) => other.after.includes(entry.id));
  return [...new Set(direct.flatMap((other) => [other, ...dependantsOf(other, entries)]))];
}
