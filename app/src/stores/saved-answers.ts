import { MAX_LANDED_BYTES } from './landed-changes';
import { bytesIn, parseStored, type Shelf } from './storage';

/** Half of what Android gives AsyncStorage, so there is always room for the outbox. */
const MAX_CACHE_BYTES = 3_000_000;
/** Android cannot read back a value of 2 MB. */
const MAX_ANSWER_BYTES = 1_900_000;

export interface Stamped<Data = unknown> {
  data: Data;
  /** Orders answers and changes: a higher stamp was asked for later. */
  stamp: number;
}

interface Answer {
  text: string;
  stamp: number;
  bytes: number;
  data?: unknown;
}

function storedBytes(path: string, text: string): number {
  const keyAndStampAllowance = 100;
  return bytesIn(path + text) + keyAndStampAllowance;
}

/** The server's latest answer for each path, in memory and in storage, within a size limit. */
export class SavedAnswers {
  private readonly answers = new Map<string, Answer>();

  constructor(
    private readonly shelf: Shelf,
    private readonly usage: {
      isEssential: (path: string) => boolean;
      isOnScreen: (path: string) => boolean;
    },
  ) {}

  /** Never rejects. What cannot be read is dropped, since it can be fetched again. */
  async load(): Promise<void> {
    try {
      for (const [path, stored] of await this.shelf.readAll()) {
        const stamp = Number.parseInt(stored, 10) || 0;
        const text = stored.slice(stored.indexOf('\n') + 1);
        this.answers.set(path, { text, stamp, bytes: storedBytes(path, text) });
      }
    } catch {
      await this.clear();
    }
  }

  newestStamp(): number {
    return Math.max(0, ...[...this.answers.values()].map(({ stamp }) => stamp));
  }

  /** An answer is parsed when it is first needed. Its data stays the same object until it changes. */
  get(path: string): Stamped | undefined {
    const answer = this.answers.get(path);
    if (!answer) return undefined;
    answer.data ??= parseStored(answer.text);
    return answer.data === undefined ? undefined : { data: answer.data, stamp: answer.stamp };
  }

  /** The newest copy of a record, whether it was read alone or in a list. */
  findRecord(ownPath: string, listPaths: string[], id: string): Stamped | undefined {
    const isList = (path: string): boolean => listPaths.some((list) => list === path.split('?')[0]);
    const [newest] = [...this.answers]
      .filter(
        ([path, { text }]) => path === ownPath || (isList(path) && text.includes(`"id":"${id}"`)),
      )
      .sort(([, a], [, b]) => b.stamp - a.stamp)
      .map(([path]) => path);

    const answer = newest ? this.get(newest) : undefined;
    if (!answer || newest === ownPath) return answer;
    const { items } = answer.data as { items: { id: string }[] };
    return { data: items.find((item) => item.id === id), stamp: answer.stamp };
  }

  /** Takes effect at once. Storing follows, and may fail: the answer can always be fetched again. */
  put(path: string, { text, data }: { text: string; data: unknown }, stamp: number): void {
    const previous = this.answers.get(path);
    const answer =
      previous?.text === text ? previous : { text, data, bytes: storedBytes(path, text) };
    this.answers.set(path, { ...answer, stamp });

    const evicted = this.evictWhatDoesNotFit();
    void this.unstore(evicted);
    if (!evicted.includes(path))
      this.shelf.write([[path, `${stamp}\n${text}`]]).catch(() => undefined);
  }

  forget(paths: string[]): void {
    for (const path of paths) this.answers.delete(path);
    void this.unstore(paths);
  }

  /** Gives up their room in storage, while the screens keep what they show. */
  async unstore(paths: string[]): Promise<void> {
    await this.shelf.remove(paths).catch(() => undefined);
  }

  async clear(): Promise<void> {
    this.answers.clear();
    await this.shelf.clear().catch(() => undefined);
  }

  paths(): string[] {
    return [...this.answers.keys()];
  }

  /** Room goes to the essentials first, then to the newest answers. */
  private evictWhatDoesNotFit(): string[] {
    const rank = (path: string): number => Number(this.usage.isEssential(path));
    const mostWantedFirst = [...this.answers].sort(
      ([a, first], [b, second]) => rank(b) - rank(a) || second.stamp - first.stamp,
    );

    let room = MAX_CACHE_BYTES - MAX_LANDED_BYTES;
    const evicted: string[] = [];
    for (const [path, answer] of mostWantedFirst) {
      if (answer.bytes <= Math.min(room, MAX_ANSWER_BYTES)) {
        room -= answer.bytes;
        continue;
      }
      evicted.push(path);
      if (!this.usage.isOnScreen(path) && !this.usage.isEssential(path)) this.answers.delete(path);
    }
    return evicted;
  }
}
