import type { RecordChange } from '../services/change';
import { bytesIn, parseStored, type Shelf } from './storage';

/** Enough for every screen to catch up. Older ones only matter to answers that get refreshed anyway. */
const MAX_LANDED = 200;
export const MAX_LANDED_BYTES = 200_000;
const KEY = 'changes';

/** A change that the server has accepted. It lies over the answers that have a lower stamp. */
export interface LandedChange extends RecordChange {
  stamp: number;
}

export function newestThatFit(changes: LandedChange[]): LandedChange[] {
  const kept = changes.slice(-MAX_LANDED);
  while (bytesIn(JSON.stringify(kept)) > MAX_LANDED_BYTES) kept.shift();
  return kept;
}

/**
 * Lets a sent record still show after a restart offline. Nothing here rejects, because the server
 * holds every one of these changes.
 */
export class StoredLandedChanges {
  constructor(private readonly shelf: Shelf) {}

  async read(): Promise<LandedChange[]> {
    const items = new Map(await this.shelf.readAll().catch(() => []));
    const stored = parseStored(items.get(KEY) ?? null);
    return Array.isArray(stored) ? (stored as LandedChange[]) : [];
  }

  async write(changes: LandedChange[]): Promise<void> {
    await this.shelf.write([[KEY, JSON.stringify(changes)]]).catch(() => undefined);
  }

  async clear(): Promise<void> {
    await this.shelf.remove([KEY]).catch(() => undefined);
  }
}
