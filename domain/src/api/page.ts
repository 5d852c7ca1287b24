/** The body of every list that the API gives. `nextCursor` is null on the last page. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A list that is bounded by its nature, so it comes whole. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
