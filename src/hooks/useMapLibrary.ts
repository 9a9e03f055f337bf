import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { hashTrimTable } from '../domain/fuelMap/trimTable';
import type { ControllerMapRecord } from '../services/ecu/controllerRegistry';
import { useFocusedStore } from './useFocusedStore';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';
import { useLinkedDeviceQuery } from './useLinkedDeviceQuery';

export function useLibraryOverview() {
  const { loadLibraryOverview } = useServices();
  const serial = usePreferences(({ linkedSerial }) => linkedSerial);
  return useQuery({
    queryKey: ['fuelMaps', 'controllerMaps', 'writeLog', 'sessions', 'devices', 'overview', serial],
    queryFn: ({ signal }) => loadLibraryOverview(serial, signal),
    // Under a covered screen, each step of a write would wait for a refetch of the whole library.
    subscribed: useIsFocused(),
  });
}

/** The hash of the maps that match the ECU. No map does while a write is unverified. */
export function useMatchingHash(record: ControllerMapRecord | null): string | null {
  const table = record && !record.hasUnverifiedWrite ? record.lastReadTable : null;
  const hash = useMemo(() => table && hashTrimTable(table), [table]);
  // `record` lags behind a new connection or write, and stays behind if storage is full.
  return useFocusedStore(useServices().controllerMap.store, ({ lastRead }) =>
    lastRead?.hash === hash ? hash : null,
  );
}

/** Null while it loads, and if no controller is linked. */
export function useControllerMapRecord(): ControllerMapRecord | null {
  const { getMapRecord } = useServices().controllerRegistry;
  return (
    useLinkedDeviceQuery(['controllerMaps', 'writeLog'], getMapRecord, useIsFocused()).data ?? null
  );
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
