import { createStore } from 'zustand/vanilla';
import type { Entry } from './outbox-entry';
import type { Shelf } from './storage';

/** The outbox's entries, in order. Storage is written first, so what shows here survives a restart. */
export class OutboxEntries {
  readonly store = createStore<{ entries: Entry[] }>(() => ({ entries: [] }));
  private lastPosition = 0;

  constructor(
    private readonly shelf: Shelf,
    private readonly makeRoom: () => Promise<void>,
  ) {}

  get all(): Entry[] {
    return this.store.getState().entries;
  }

  get queued(): Entry[] {
    return this.all.filter((entry) => !entry.refusal);
  }

  find(id: string | undefined): Entry | undefined {
    return this.all.find((entry) => entry.id === id);
  }

  nextPosition(): number {
    this.lastPosition += 1;
    return this.lastPosition;
  }

  async load(): Promise<void> {
    this.show((await this.shelf.readAll()).map(([, text]) => JSON.parse(text) as Entry));
    this.lastPosition = this.all.at(-1)?.position ?? 0;
  }

  /** Adds or replaces entries. Rejects if storage is full even once the cache has made way. */
  async save(entries: Entry[]): Promise<void> {
    const items = entries.map((entry): [string, string] => [entry.id, JSON.stringify(entry)]);
    try {
      await this.shelf.write(items);
    } catch {
      await this.makeRoom();
      await this.shelf.write(items);
    }
    this.show([...this.allBut(entries), ...entries]);
  }

  async remove(entries: Entry[]): Promise<void> {
    await this.shelf.remove(entries.map((entry) => entry.id));
    this.show(this.allBut(entries));
  }

  private allBut(entries: Entry[]): Entry[] {
    return this.all.filter((entry) => !entries.some(({ id }) => id === entry.id));
  }

  private show(entries: Entry[]): void {
    this.store.setState({ entries: entries.sort((a, b) => a.position - b.position) });
  }
}
