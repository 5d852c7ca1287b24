import type { RecordChange } from '../services/change';
import type { LandedChange } from './landed-changes';
import { type Entry, onTheirWay } from './outbox-entry';

/** What an answer with this stamp doesn't reflect: the changes saved since, then the queued ones. */
export function changesSince(
  stamp: number,
  landed: LandedChange[],
  entries: Entry[],
): RecordChange[] {
  const queued = onTheirWay(entries).flatMap(({ record }) =>
    record ? { ...record, value: record.value && { ...record.value, queued: true } } : [],
  );
  return [...landed.filter((change) => change.stamp > stamp), ...queued];
}
