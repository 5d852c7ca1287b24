/** The part of AsyncStorage that the stores use. */
export interface Storage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** The keys that start with one prefix. Android allows about 2 MB a key, so each item has its own. */
export class Shelf {
  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  async readAll(): Promise<[name: string, text: string][]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    const pairs = await this.storage.multiGet(keys);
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
}
