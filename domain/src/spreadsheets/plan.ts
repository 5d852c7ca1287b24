/** A row that was read, but cannot be imported beside the other rows and the stored records. */
export interface Objection {
  row: number;
  field: string;
  message: string;
}

/** What a file's good rows come to. */
export interface Plan<New, Stored> {
  toAdd: New[];
  /** Whole records, with their changes made and their version raised. */
  toUpdate: Stored[];
  unchanged: number;
  objections: Objection[];
  warnings: string[];
}

export function emptyPlan<New, Stored>(): Plan<New, Stored> {
  return { toAdd: [], toUpdate: [], unchanged: 0, objections: [], warnings: [] };
}

/** Reading a file evens out accents and no-break spaces, and that alone is no change. */
function comparable(value: unknown): unknown {
  return typeof value === 'string' ? value.normalize('NFKC') : value;
}

export function alreadyHas<Stored>(stored: Stored, details: Partial<Stored>): boolean {
  return Object.entries(details).every(
    ([name, value]) => comparable(stored[name as keyof Stored]) === comparable(value),
  );
}

export function planUpdate<New, Stored extends { version: number }>(
  plan: Plan<New, Stored>,
  stored: Stored,
  details: Partial<Stored>,
): void {
  if (alreadyHas(stored, details)) plan.unchanged += 1;
  else plan.toUpdate.push({ ...stored, ...details, version: stored.version + 1 });
}
