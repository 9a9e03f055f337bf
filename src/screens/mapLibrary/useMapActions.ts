import { useNavigation } from '@react-navigation/native';
import { getTableReference, hasTrimTable, type FuelMapHeader } from '../../domain/fuelMap/fuelMap';
import { useAction } from '../../hooks/useAction';
import { useEntityDialogs } from '../../hooks/useEntityDialogs';
import { useServices } from '../../hooks/useServices';
import type { MenuItem } from '../../store/dialogStore';

const describeOriginal = (name: string, deviceName: string) => ({
  title: 'Delete the original map?',
  detail: `“${name}” is the first map that Mainjet read from ${deviceName}: your way back to how the bike was. Afterwards you will find it only in the write log.`,
});

export function useMapActions(fuelMap: FuelMapHeader, deviceName: string) {
  const { dialogs, mapFiles, mapLibrary } = useServices();
  const navigation = useNavigation();
  const { promptForName, confirmDeletion } = useEntityDialogs('fuelMaps');
  const { run: runTask } = useAction((task: () => Promise<unknown>) => task());
  const mapId = fuelMap.id;

  async function deleteMap() {
    const message = fuelMap.isOriginal ? describeOriginal(fuelMap.name, deviceName) : undefined;
    if (await confirmDeletion(fuelMap, message)) await mapLibrary.delete(mapId);
  }

  function listItems(): MenuItem[] {
    const historyItem = {
      label: 'History',
      icon: 'history',
      onPress: () => navigation.navigate('MapHistory', { mapId }),
    };
    const deleteItem = {
      label: 'Delete',
      icon: 'trash',
      isDestructive: true,
      onPress: () => runTask(deleteMap),
    };
    if (!hasTrimTable(fuelMap)) return [historyItem, deleteItem];
    const openWrite = () => navigation.navigate('MapWrite', { source: 'library', mapId });
    const openCompare = () => navigation.navigate('MapCompare', { to: getTableReference(fuelMap) });
    const duplicateMap = () => mapLibrary.duplicateMap(fuelMap);
    const exportMap = () => mapFiles.exportMap(fuelMap);
    return [
      { label: 'Write to ECU', icon: 'upload', onPress: openWrite },
      historyItem,
      { label: 'Compare', icon: 'exchange-alt', onPress: openCompare },
      { label: 'Duplicate', icon: 'clone', onPress: () => runTask(duplicateMap) },
      { label: 'Rename', icon: 'pen', onPress: () => runTask(() => promptForName(fuelMap)) },
      { label: 'Export', icon: 'share-square', onPress: () => runTask(exportMap) },
      deleteItem,
    ];
  }

  return {
    /** An unreadable map opens at its history, where an earlier version may be intact. */
    openMap: () =>
      navigation.navigate(hasTrimTable(fuelMap) ? 'MapEditor' : 'MapHistory', { mapId }),
    showActions: () => dialogs.showMenu({ title: fuelMap.name, items: listItems() }),
  };
}
