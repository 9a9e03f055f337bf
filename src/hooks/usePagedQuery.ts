import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

const PAGE_SIZE = 30;

/** Loads a list in pages, so that the time to open it does not depend on its length. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  listItems: (offset: number, limit: number) => Promise<Item[]>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) => listItems(offset, PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
    select: ({ pages }) => pages.flat(),
    // A cached list would load all of its pages again when it is reopened.
    gcTime: 0,
  });
}
