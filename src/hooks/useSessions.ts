import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

/** Newest first. */
export function useSessionList() {
  return usePagedQuery(
    ['sessions', 'sessionVerdicts', 'fuelMaps', 'rowTargets', 'list'],
    useServices().sessionReports.list,
  );
}

export function useSession(sessionId: string) {
  const { sessionLibrary } = useServices();
  return useQuery({
    queryKey: ['sessions', sessionId],
    queryFn: () => sessionLibrary.find(sessionId),
  });
}
