import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountStores } from '../../context/account';
import { type Failure, isPassing } from '../../services/http';
import type { Read } from '../../services/read';
import { changesSince } from '../../stores/overlay';
import type { Stamped } from '../../stores/saved-answers';

export interface Reading<Data> {
  /** Undefined while nothing is saved. */
  data: Data | undefined;
  /** Why the latest refresh failed. */
  failure: Failure | undefined;
}

/** Keeps the paths fresh for as long as the component is mounted. */
export function useWatch(paths: string[]): void {
  const { cache } = useAccountStores();
  const joined = paths.join(' ');
  useEffect(() => (joined ? cache.watch(joined.split(' ')) : undefined), [cache, joined]);
}

/** The saved answer with the changes that it doesn't reflect: those saved since, then the queued ones. */
export function useOverlaid<Data>(
  read: Read<Data> | null,
  saved: Partial<Stamped<Data>>,
): Data | undefined {
  const { cache, outbox } = useAccountStores();
  const landed = useStore(cache.store, (state) => state.landed);
  const entries = useStore(outbox.entries.store, (state) => state.entries);
  const { data, stamp = 0 } = saved;

  const changes = useMemo(() => changesSince(stamp, landed, entries), [landed, entries, stamp]);
  return read?.overlay && changes.length > 0 ? read.overlay(data, changes) : data;
}

/** What is saved for the read. Something else keeps it fresh. */
export function useSaved<Data>(read: Read<Data> | null): Reading<Data> {
  const { cache } = useAccountStores();
  const failure = useStore(cache.store, (state) => (read ? state.failures[read.path] : undefined));
  const saved = useStore(
    cache.store,
    useShallow(() => {
      if (!read) return undefined;
      const isRefused = failure && !isPassing(failure);
      return read.listedIn && !isRefused
        ? cache.saved.findRecord(read.path, read.listedIn.paths, read.listedIn.id)
        : cache.saved.get(read.path);
    }),
  );
  return { data: useOverlaid(read, (saved ?? {}) as Stamped<Data>), failure };
}

/** Gives the saved data at once, and refreshes it whenever the screen comes into view. Null reads nothing. */
export function useRead<Data>(read: Read<Data> | null): Reading<Data> {
  const isFocused = useIsFocused();
  useWatch(read && isFocused ? [read.path] : []);
  return useSaved(read);
}

/** A reading of something derived from another. */
export function mapReading<Data, Derived>(
  { data, failure }: Reading<Data>,
  derive: (data: Data) => Derived | undefined,
): Reading<Derived> {
  return { data: data === undefined ? undefined : derive(data), failure };
}
