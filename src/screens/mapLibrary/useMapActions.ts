import { useNavigation } from '@react-navigation/native';
import type { FuelMap } from '../../domain/fuelMap/fuelMap';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useEntityDialogs } from '../../hooks/useEntityDialogs';
import { useServices } from '../../hooks/useServices';

export function useMapActions(fuelMap: FuelMap) {
  const { mapLibrary, mapFiles } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { promptForName, confirmDeletion } = useEntityDialogs('fuelMaps');
  const { run: runTask } = useAction((task: (target: FuelMap) => Promise<unknown>) =>
    task(fuelMap),
  );

  async function deleteMap(target: FuelMap) {
    if (await confirmDeletion(target)) await mapLibrary.delete(target.id);
  }

  const mapId = fuelMap.id;
  const openWrite = () => navigation.navigate('MapWrite', { source: 'library', mapId });
  return {
    openEditor: () => navigation.navigate('MapEditor', { mapId }),
    showActions: () =>
      dialogs.showMenu({
        title: fuelMap.name,
        items: [
          { label: 'Write to ECU', icon: 'upload', onPress: openWrite },
          { label: 'Duplicate', icon: 'clone', onPress: () => runTask(mapLibrary.duplicateMap) },
          { label: 'Rename', icon: 'pen', onPress: () => runTask(promptForName) },
          { label: 'Export', icon: 'share-square', onPress: () => runTask(mapFiles.exportMap) },
          {
            label: 'Delete',
            icon: 'trash',
            isDestructive: true,
            onPress: () => runTask(deleteMap),
          },
        ],
      }),
  };
}
