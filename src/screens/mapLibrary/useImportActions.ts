import { useNavigation } from '@react-navigation/native';
import { acceptInput } from '../../domain/input/inputResult';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { createPastedSource } from '../../services/fuelMap/mapImporter';

/** Each opens the import preview. */
export function useImportActions() {
  const { mapFiles, dialogs } = useServices();
  const navigation = useNavigation();

  const importFile = useAction(async () => {
    const source = await mapFiles.pickImportSource();
    if (source) navigation.navigate('MapImport', { source });
  });

  const promptForTable = () =>
    void dialogs.prompt({
      title: 'Paste a table',
      detail: 'In your spreadsheet, copy the trims together with their RPM and throttle.',
      fieldLabel: 'Table',
      isMultiline: true,
      confirmLabel: 'Preview',
      parseText: acceptInput,
      submit(text) {
        navigation.navigate('MapImport', { source: createPastedSource(text) });
        return Promise.resolve();
      },
    });

  return { importFile, promptForTable };
}
