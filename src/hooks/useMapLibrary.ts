import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ControllerMapRecord } from '../services/ecu/controllerRegistry';
import { useLinkedDeviceQuery } from './useLinkedDeviceQuery';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** Every saved map, most recently saved first. */
export function useFuelMaps() {
  const { mapLibrary } = useServices();
  // Under a covered screen, each step of a write would wait for a refetch of the whole library.
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['fuelMaps', 'list'],
    queryFn: mapLibrary.list,
    subscribed: isFocused,
  });
}

/** Whether `hash` is that of the map last read from the linked controller. */
export function useIsControllerMapHash(hash: string | null): boolean {
  return useStore(useServices().controllerMap.store, ({ lastRead }) => lastRead?.hash === hash);
}

/** Null while it loads, and if no controller is linked. */
export function useControllerMapRecord(): ControllerMapRecord | null {
  const { getMapRecord } = useServices().controllerRegistry;
  return useLinkedDeviceQuery('controllerMaps', getMapRecord, useIsFocused()).data ?? null;
}

/** The map and version that a controller's table is known as, such as "Street, version 2". */
export function useTableName(serial: string | null, tableHash: string | null): string | null {
  const { mapHistory } = useServices();
  const query = useQuery({
    queryKey: ['fuelMaps', 'writeLog', 'tableName', serial, tableHash],
    queryFn: () => (serial && tableHash ? mapHistory.identifyTable(serial, tableHash) : null),
    subscribed: useIsFocused(),
  });
  return query.data?.name ?? null;
}
