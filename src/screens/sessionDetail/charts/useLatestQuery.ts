import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useChartModel } from './chartContext';

/** Loads the data for the latest `input`. One load runs at a time, so a drag leaves no backlog. */
export function useLatestQuery<Input, Data>(
  queryName: string,
  input: Input,
  loadData: (input: Input) => Promise<Data>,
) {
  const { session } = useChartModel();
  const [requestedInput, setRequestedInput] = useState(input);
  const query = useQuery({
    // An ended ride's samples never change, so the key avoids the entity that each flush invalidates.
    queryKey: ['sessionCaches', session.id, queryName, requestedInput],
    queryFn: () => loadData(requestedInput),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  if (requestedInput !== input && !query.isFetching) setRequestedInput(input);
  return query;
}
