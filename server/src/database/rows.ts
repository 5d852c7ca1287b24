import { conflict, notFound } from '../http/refusal';

/** The row of a lookup, or a 404 that names what was looked for. */
export function found<Row>([row]: Row[], what: string): Row {
  if (!row) throw notFound(what);
  return row;
}

/** The row of a statement that always returns exactly one. */
export function only<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The statement returned no row.');
  return row;
}

export function refuseIfStale(
  stored: { version: number },
  editedVersion: number | undefined,
): void {
  if (editedVersion !== undefined && editedVersion !== stored.version) {
    throw conflict(
      'changed_meanwhile',
      'Someone else changed this in the meantime. Check it and save again.',
    );
  }
}

/** The version that an edit saves. It is refused if it was made from an older one. */
export function nextVersion(stored: { version: number }, editedVersion?: number): number {
  refuseIfStale(stored, editedVersion);
  return stored.version + 1;
}

/** PostgreSQL takes 65,535 parameters in a statement, so long inserts go in parts. */
export function inBatches<Row>(rows: Row[], size = 1000): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, batch) =>
    rows.slice(batch * size, (batch + 1) * size),
  );
}
