import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

const SESSION_PAGE_SIZE = 30;

/** Newest first. Loaded in pages, so the time to open the list does not depend on its length. */
export function useSessionList() {
  const { sessionLibrary } = useServices();
  return useInfiniteQuery({
    queryKey: ['sessions', 'list'],
    queryFn: ({ pageParam: offset }) => sessionLibrary.list(offset, SESSION_PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length < SESSION_PAGE_SIZE ? null : pages.length * SESSION_PAGE_SIZE,
    select: ({ pages }) => pages.flat(),
    gcTime: 0,
  });
}

export function useSession(sessionId: string) {
  const { sessionLibrary } = useServices();
  return useQuery({
    queryKey: ['sessions', sessionId],
    queryFn: () => sessionLibrary.find(sessionId),
  });
}
