import { QueryClient } from '@tanstack/react-query';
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

/** A query client whose queries stay fresh until `database` reports a change to their entity. */
export function useDatabaseQueryClient(database: Database): QueryClient {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = database.onChange((entityName) => {
      const filters = { queryKey: [entityName] as const };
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
