import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

/** Newest first. */
export function useVersions(mapId: string) {
  const { mapHistory } = useServices();
  return usePagedQuery(['fuelMaps', 'writeLog', 'sessions', 'versions', mapId], (offset, limit) =>
    mapHistory.listVersions(mapId, offset, limit),
  );
}

/** Whether the table is one that was read back after a corrupted write. */
export function useIsCorruptedTable(tableHash: string | null): boolean {
  const query = useQuery({
    queryKey: ['writeLog', 'corruptedHashes'],
    queryFn: useServices().mapHistory.listCorruptedHashes,
    subscribed: useIsFocused(),
  });
  return query.data?.some((hash) => hash === tableHash) ?? false;
}

/** The name of every controller that has connected, by serial. */
export function useDeviceNames(): Map<string, string> | undefined {
  const { getDeviceNames } = useServices().controllerRegistry;
  return useQuery({ queryKey: ['devices', 'names'], queryFn: getDeviceNames }).data;
}
