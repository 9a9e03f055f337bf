import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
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

export function useSessionSummary(sessionId: string) {
  const { sessionLibrary } = useServices();
  return useQuery({
    queryKey: ['sessions', sessionId, 'summary'],
    queryFn: () => sessionLibrary.getSummary(sessionId),
  });
}

/** The sample at `timeMs`. One lookup runs at a time, so a fast drag leaves no backlog. */
export function useSampleAt(sessionId: string, timeMs: number) {
  const { sessionLibrary } = useServices();
  const [lookupTimeMs, setLookupTimeMs] = useState(timeMs);
  const query = useQuery({
    // An ended ride's samples never change, so the key avoids the entity that each flush invalidates.
    queryKey: ['sessions', sessionId, 'sampleAt', lookupTimeMs],
    queryFn: () => sessionLibrary.findSampleAt(sessionId, lookupTimeMs),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!query.isFetching && lookupTimeMs !== timeMs) setLookupTimeMs(timeMs);
  return query;
}
