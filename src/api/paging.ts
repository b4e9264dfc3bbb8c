interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** The `pageParam` of a paged endpoint; null asks for the first page. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of every endpoint that pages with `cursor`. */
export const cursorPaging = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

export function flattenPages<Item>(data?: {pages: Page<Item>[]}): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
