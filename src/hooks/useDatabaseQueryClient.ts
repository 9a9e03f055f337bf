import {
  defaultScheduler,
  MutationCache,
  notifyManager,
  QueryCache,
  QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { EntityName } from '../db/database';
import { deferInBackground } from '../platform/appLifecycle';
import type { Logger } from '../services/log/logger';
import { useServices } from './useServices';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [EntityName, ...unknown[]];
  }
}

function createQueryClient({ logError }: Logger) {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryHash }) => logError(`query ${queryHash}`, error),
    }),
    // Every `useAction` is a mutation.
    mutationCache: new MutationCache({ onError: (error) => logError('action', error) }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Its queries stay fresh until the database reports a change to an entity in their key. */
export function useDatabaseQueryClient(): QueryClient {
  const { database, lifecycle, logger } = useServices();
  const [queryClient] = useState(() => createQueryClient(logger));

  // As with `useStore`, a result that arrives in the background renders only on return.
  useEffect(() => {
    notifyManager.setScheduler((notify) =>
      defaultScheduler(deferInBackground(lifecycle, notify).run),
    );
  }, [lifecycle]);

  useEffect(() => {
    const unsubscribe = database.onChange((entityName) => {
      const filters: QueryFilters = { predicate: ({ queryKey }) => queryKey.includes(entityName) };
      // Invalidation alone does not restart a first fetch, which may have read the old rows.
      void queryClient
        .cancelQueries(filters)
        // The events of one commit share one refetch.
        .then(() => queryClient.invalidateQueries(filters, { cancelRefetch: false }));
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [database, queryClient]);

  return queryClient;
}
