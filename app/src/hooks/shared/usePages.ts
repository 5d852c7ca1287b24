import type { Page } from '@dutylane/domain/api/page';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccountStores } from '../../context/account';
import { withQuery } from '../../services/http';
import type { Read } from '../../services/read';
import type { SavedAnswers, Stamped } from '../../stores/saved-answers';
import { type Reading, useOverlaid, useWatch } from './useRead';

export interface PagedReading<List> extends Reading<List> {
  loadMore: () => void;
}

/** Each page's path comes from the cursor of the page before it. */
function pagePaths(saved: SavedAnswers, firstPath: string, count: number): string[] {
  const paths = [firstPath];
  for (let path = firstPath; paths.length < count; paths.push(path)) {
    const cursor = (saved.get(path)?.data as Page<unknown> | undefined)?.nextCursor;
    if (!cursor) break;
    path = withQuery(firstPath, { cursor });
  }
  return paths;
}

/** Reads a long list as one, a page at a time. */
export function usePages<List extends Page<unknown>>(read: Read<List>): PagedReading<List> {
  const { cache } = useAccountStores();
  const { failures } = useStore(cache.store);
  const [wanted, setWanted] = useState({ path: read.path, count: 1 });

  const paths = pagePaths(cache.saved, read.path, wanted.path === read.path ? wanted.count : 1);
  useWatch(useIsFocused() ? paths : []);

  const pages = paths.flatMap((path) => (cache.saved.get(path) as Stamped<List> | undefined) ?? []);
  const [first] = pages;
  const nextCursor = pages.at(-1)?.data.nextCursor ?? null;
  const joined = first && {
    ...first.data,
    items: pages.flatMap((page) => page.data.items),
    nextCursor,
  };

  return {
    data: useOverlaid(read, { data: joined, stamp: first?.stamp }),
    failure: failures[read.path],
    loadMore: () => {
      // A list at its end asks again after every render, so asking twice must change nothing.
      const isPageAwaited = pages.length < paths.length;
      if (nextCursor && !isPageAwaited) setWanted({ path: read.path, count: pages.length + 1 });
    },
  };
}
