import { useNavigation } from '@react-navigation/native';
import { MAX_MAP_NAME_LENGTH, type FuelMap } from '../../domain/fuelMap';
import { parseNameInput } from '../../domain/nameInput';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';

export function useMapActions(fuelMap: FuelMap) {
  const { mapLibrary, mapFiles, repositories } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { run: runTask } = useAction((task: (target: FuelMap) => Promise<unknown>) =>
    task(fuelMap),
  );

  const renameMap = ({ id, name }: FuelMap) =>
    dialogs.prompt({
      title: 'Rename map',
      fieldLabel: 'Name',
      initialText: name,
      confirmLabel: 'Save',
      parseText: (text) => parseNameInput(text, MAX_MAP_NAME_LENGTH),
      submit: (newName) => repositories.fuelMaps.update(id, { name: newName }),
    });

  async function deleteMap({ id, name }: FuelMap) {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${name}”?`,
      detail:
        'This removes it from your phone for good. The map on the controller does not change.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await repositories.fuelMaps.delete(id);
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
          { label: 'Rename', icon: 'pen', onPress: () => runTask(renameMap) },
          { label: 'Export', icon: 'file-export', onPress: () => runTask(mapFiles.exportMap) },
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
