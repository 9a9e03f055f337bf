import { useNavigation } from '@react-navigation/native';
import { MAX_MAP_NAME_LENGTH } from '../../domain/fuelMap/fuelMap';
import { parseNameInput } from '../../domain/input/nameInput';
import { useServices } from '../../hooks/useServices';

/** Returns the function that shows the editor's less frequent actions. */
export function useEditorMenu(): () => void {
  const { dialogs, mapEditor } = useServices();
  const navigation = useNavigation();

  return () => {
    const { name } = mapEditor.getEditedMap();
    const promptForNewMap = () =>
      void dialogs.prompt({
        title: 'Save as a new map',
        detail: `“${name}” stays as it was last saved.`,
        fieldLabel: 'Map name',
        confirmLabel: 'Save',
        parseText: (text) => parseNameInput(text, MAX_MAP_NAME_LENGTH),
        submit: mapEditor.saveAs,
      });
    dialogs.showMenu({
      title: name,
      items: [
        {
          label: 'Tune from rides',
          icon: 'route',
          onPress: () => navigation.navigate('SessionPicker'),
        },
        { label: 'Save as', icon: 'clone', onPress: promptForNewMap },
      ],
    });
  };
}
