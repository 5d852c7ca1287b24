import type { Company } from '@dutylane/domain/team/company';
import type { Member } from '@dutylane/domain/team/member';
import type { HttpRequest } from './http';

export type Subject =
  | 'company'
  | 'member'
  | 'invite'
  | 'shift'
  | 'rule'
  | 'holiday'
  | 'request'
  | 'type'
  | 'balance'
  | 'vehicle'
  | 'issue'
  | 'expense'
  | 'alert';

/** A record as a change leaves it. Screens lay these over the saved answers. */
export interface RecordChange {
  subject: Subject;
  id: string;
  /** Null when the record is removed. */
  value: object | null;
  isNew?: boolean;
  /** The change leaves the version alone, so a higher one in its answer is someone else's doing. */
  keepsVersion?: boolean;
}

/** An action on any other record raises its version, as an edit does. */
const ACTIONS_KEEP_VERSION: Subject[] = ['vehicle'];

/** A write that may be queued. It is stored on the phone as it is, so it holds plain data only. */
export interface Change extends Pick<HttpRequest, 'method' | 'path' | 'body'> {
  /** What it does, in the words shown under "Not sent". */
  label: string;
  record?: RecordChange;
  /** The name of a kept photo, which is sent in place of a body. */
  photo?: string;
  /** People count on it having been heard, so while it waits the app says that it has not. */
  urgent?: boolean;
  /** It holds nothing that a person typed, so it is never listed, and is dropped if refused. */
  minor?: boolean;
}

/** A write that needs a connection. */
export interface Command<Answer> extends HttpRequest {
  /** The record that its answer holds, if screens should show that at once. */
  recordIn?: (answer: Answer) => RecordChange;
}

/** The changes of one kind of record, which all live under one path. */
export interface Changes<Item> {
  add: (label: string, record: Item, body: object) => Change;
  edit: (label: string, record: Item, body: object) => Change;
  /** Posts to an action of the record, such as `cancel`. */
  act: (label: string, record: Item, action: string, body?: object) => Change;
  remove: (label: string, record: Item) => Change;
}

export type Identified = { id: string } | { uid: string };

export function idOf(record: Identified): string {
  return 'uid' in record ? record.uid : record.id;
}

/** Each function takes the record as it will be once the change is saved. */
export function changesOf<Item extends Identified>(subject: Subject, path: string): Changes<Item> {
  const recordOf = (value: Item): RecordChange => ({ subject, id: idOf(value), value });
  const pathOf = (record: Item): string => `${path}/${idOf(record)}`;
  return {
    add: (label, record, body) => ({
      label,
      method: 'POST',
      path,
      body,
      record: { ...recordOf(record), isNew: true },
    }),
    edit: (label, record, body) => ({
      label,
      method: 'PATCH',
      path: pathOf(record),
      body,
      record: recordOf(record),
    }),
    act: (label, record, action, body) => ({
      label,
      method: 'POST',
      path: `${pathOf(record)}/${action}`,
      body,
      record: { ...recordOf(record), keepsVersion: ACTIONS_KEEP_VERSION.includes(subject) },
    }),
    remove: (label, record) => ({
      label,
      method: 'DELETE',
      path: pathOf(record),
      record: { ...recordOf(record), value: null },
    }),
  };
}

/** What a record that is made on the phone starts from. */
export interface Origin {
  id: string;
  company: Company;
  member: Member;
  now: Date;
}
