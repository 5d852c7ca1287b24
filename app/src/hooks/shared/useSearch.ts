import { useState } from 'react';

/** Lists shorter than this are quicker to read than to search. */
export const SEARCH_FROM = 8;

function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export interface Search<Item> {
  query: string;
  setQuery: (query: string) => void;
  found: Item[];
}

/** Finds the items that hold every typed word, whatever the case or accents. */
export function useSearch<Item>(items: Item[], textOf: (item: Item) => string): Search<Item> {
  const [query, setQuery] = useState('');
  const words = plain(query).split(' ').filter(Boolean);
  const matches = (item: Item): boolean => {
    const text = plain(textOf(item));
    return words.every((word) => text.includes(word));
  };
  return { query, setQuery, found: words.length === 0 ? items : items.filter(matches) };
}
