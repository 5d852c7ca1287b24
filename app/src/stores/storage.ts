/** The part of AsyncStorage that the stores use. It carries out writes in the order they are made. */
export interface Storage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** Undefined if nothing is stored, or what is stored is damaged. */
export function parseStored(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '') ?? undefined;
  } catch {
    return undefined;
  }
}

export function bytesIn(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The keys that start with one prefix. Android allows about 2 MB a key, so each item has its own. */
export class Shelf {
  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  async readAll(): Promise<[name: string, text: string][]> {
    const pairs = await this.storage.multiGet(await this.keys());
    return pairs.flatMap(([key, text]) =>
      text === null ? [] : [[key.slice(this.prefix.length), text]],
    );
  }

  async write(items: [name: string, text: string][]): Promise<void> {
    if (items.length > 0)
      await this.storage.multiSet(items.map(([name, text]) => [this.prefix + name, text]));
  }

  async remove(names: string[]): Promise<void> {
    if (names.length > 0) await this.storage.multiRemove(names.map((name) => this.prefix + name));
  }

  async clear(): Promise<void> {
    const keys = await this.keys();
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async keys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}
