import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Database, EntityName } from '../db/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [EntityName, ...unknown[]];
  }
}

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Its queries stay fresh until `database` reports a change to an entity in their key. */
export function useDatabaseQueryClient(database: Database): QueryClient {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = database.onChange((entityName) => {
      const filters: QueryFilters = { predicate: ({ queryKey }) => queryKey.includes(entityName) };
      // Invalidation alone does not restart a first fetch, which may have read the old rows.
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [database, queryClient]);

  return queryClient;
}
