import type { Page } from '@dutylane/domain/api/page';
import { type Identified, idOf, type RecordChange, type Subject } from './change';

/** A record that may be showing a change which has not been sent yet. */
export type Shown<Item> = Item & { queued?: boolean };

/** Something that screens read through the cache. */
export interface Read<Data> {
  path: string;
  /** For a single record: where the lists that may also hold it are saved. */
  listedIn?: { paths: string[]; id: string };
  /** Lays changes that the answer doesn't reflect yet over it, oldest first. */
  overlay?: (data: Data | undefined, changes: RecordChange[]) => Data | undefined;
}

export type ListRead<Item> = Read<Page<Shown<Item>>>;

interface ListOptions<Item> {
  subject: Subject;
  /** Whether a changed record is one that this list's query would return. */
  belongs?: (item: Item) => boolean;
  keyOf?: (item: Item) => string;
}

/** Changed records keep their place, and new ones come first. */
export function withChanges<Item extends object>(
  items: Item[],
  changes: RecordChange[],
  options: ListOptions<Item>,
): Item[] {
  const { subject, belongs = () => true, keyOf = (item) => idOf(item as Identified) } = options;
  const latest = new Map(
    changes
      .filter((change) => change.subject === subject)
      .map(({ id, value }) => [id, value as Item | null]),
  );
  if (latest.size === 0) return items;

  const belongsNow = (changed: Item | null): changed is Item =>
    changed !== null && belongs(changed);
  const unlisted = new Map(latest);
  const kept: Item[] = [];
  for (const item of items) {
    const key = keyOf(item);
    const changed = latest.get(key);
    if (changed === undefined) kept.push(item);
    else if (belongsNow(changed)) kept.push(changed);
    unlisted.delete(key);
  }
  const added = [...unlisted.values()].filter(belongsNow);
  return [...added.reverse(), ...kept];
}

export function listRead<Item extends object, List extends Page<Item> = Page<Shown<Item>>>(
  path: string,
  options: ListOptions<Item>,
): Read<List> {
  return {
    path,
    overlay: (page, changes) =>
      page && { ...page, items: withChanges(page.items, changes, options) },
  };
}

export function latestOf<Item>(
  subject: Subject,
  id: string,
  saved: Item,
  changes: RecordChange[],
): Item {
  const latest = changes.findLast((change) => change.subject === subject && change.id === id);
  return (latest?.value as Item | undefined) ?? saved;
}

export function recordRead<Item>(
  subject: Subject,
  listPath: string,
  id: string,
  otherListPaths: string[] = [],
): Read<Shown<Item>> {
  return {
    path: `${listPath}/${id}`,
    listedIn: { paths: [listPath, ...otherListPaths], id },
    overlay: (saved, changes) => latestOf(subject, id, saved, changes),
  };
}
