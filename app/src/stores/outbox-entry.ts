import type { Problem } from '@dutylane/domain/api/problem';
import type { Change, RecordChange } from '../services/change';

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
  const madeFrom = versionOf(edit.body);
  if (
    edit.record?.id !== saved.id ||
    madeFrom === undefined ||
    versionOf(saved.value) !== madeFrom + 1
  )
    return edit;
  return { ...edit, body: { ...edit.body, version: madeFrom + 1 } };
}

/** The entries that are pointless without this one: all that build on the record which it makes. */
export function dependantsOf(entry: Entry, entries: Entry[]): Entry[] {
  if (!entry.record?.isNew) return [];
  const direct = entries.filter((other) => other.after.includes(entry.id));
  return [...new Set(direct.flatMap((other) => [other, ...dependantsOf(other, entries)]))];
}
