import { createStore } from 'zustand/vanilla';
import { type Entry, entryFrom } from './outbox-entry';
import type { Shelf } from './storage';

/** A write failed even once the cache had made way. */
export class StorageFullError extends Error {}

/** The outbox's entries, in order. Storage is written first, so what shows here survives a restart. */
export class OutboxEntries {
  readonly store = createStore<{ entries: Entry[] }>(() => ({ entries: [] }));
  private isLoaded = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly makeRoom: () => Promise<void>,
  ) {}

  get all(): Entry[] {
    return this.store.getState().entries;
  }

  find(id: string | undefined): Entry | undefined {
    return this.all.find((entry) => entry.id === id);
  }

  nextPosition(): number {
    return (this.all.at(-1)?.position ?? 0) + 1;
  }

  /** Does nothing once it has worked. */
  async load(): Promise<void> {
    if (this.isLoaded) return;
    this.show((await this.shelf.readAll()).map(([id, text]) => entryFrom(id, text)));
    this.isLoaded = true;
  }

  /** Adds or replaces entries. Rejects with a `StorageFullError` if they don't fit. */
  async save(entries: Entry[]): Promise<void> {
    const items = entries.map((entry): [string, string] => [entry.id, JSON.stringify(entry)]);
    try {
      await this.writeMakingRoom(items);
    } catch (error) {
      // iOS may have kept some of them. They would be sent after a restart, unknown to anyone.
      await this.shelf.remove(entries.map(({ id }) => id).filter((id) => !this.find(id)));
      throw new StorageFullError('The entries could not be written.', { cause: error });
    }
    this.show([...this.allBut(entries), ...entries]);
  }

  async remove(entries: Entry[]): Promise<void> {
    await this.shelf.remove(entries.map((entry) => entry.id));
    this.show(this.allBut(entries));
  }

  private async writeMakingRoom(items: [string, string][]): Promise<void> {
    try {
      await this.shelf.write(items);
    } catch {
      await this.makeRoom();
      await this.shelf.write(items);
    }
  }

  private allBut(entries: Entry[]): Entry[] {
    return this.all.filter((entry) => !entries.some(({ id }) => id === entry.id));
  }

  private show(entries: Entry[]): void {
    this.store.setState({ entries: entries.sort((a, b) => a.position - b.position) });
  }
}
