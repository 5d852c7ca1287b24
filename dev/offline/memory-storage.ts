import { sumOf } from '@dutylane/domain/lists/sum-of';
import type { Storage } from '../../app/src/stores/storage';

function bytesIn(items: Map<string, string>): number {
  return sumOf([...items], ([key, text]) => Buffer.byteLength(key) + Buffer.byteLength(text));
}

/** AsyncStorage in memory. As on Android, a write that doesn't fit fails whole. */
export class MemoryStorage implements Storage {
  items = new Map<string, string>();
  capacity = 6_000_000;

  get bytes(): number {
    return bytesIn(this.items);
  }

  keysStarting(prefix: string): string[] {
    return [...this.items.keys()].filter((key) => key.startsWith(prefix));
  }

  /** Sorted, because the real one doesn't give them in the order of writing either. */
  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.items.keys()].sort());
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return Promise.resolve(keys.map((key) => [key, this.items.get(key) ?? null]));
  }

  multiSet(pairs: [string, string][]): Promise<void> {
    const items = new Map([...this.items, ...pairs]);
    if (bytesIn(items) > this.capacity) return Promise.reject(new Error('The storage is full.'));
    this.items = items;
    return Promise.resolve();
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.items.delete(key);
    return Promise.resolve();
  }
}
