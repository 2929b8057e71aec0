export interface Page<Item> {
  items: Item[];
  /** Opaque value for the `cursor` query parameter; null on the last page. */
  nextCursor: string | null;
}

export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
