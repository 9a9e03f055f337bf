import { useFocusedStore } from '../../../hooks/useFocusedStore';
import { useTableName } from '../../../hooks/useMapLibrary';
import { usePreferences } from '../../../hooks/usePreferences';
import { useServices } from '../../../hooks/useServices';

/** The map and version last read from the linked controller; null while that is unknown. */
export function useInstalledMapName(): string | null {
  const { store } = useServices().controllerMap;
  return useTableName(
    usePreferences(({ linkedSerial }) => linkedSerial),
    useFocusedStore(store, ({ lastRead }) => lastRead?.hash ?? null),
  );
}
