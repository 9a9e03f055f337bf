import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { Screen } from '../../components/layout/Screen';
import type { ScreenHeaderProps } from '../../components/layout/ScreenHeader';
import { MAX_MAP_NAME_LENGTH } from '../../domain/fuelMap/fuelMap';
import { rejectInput } from '../../domain/input/inputResult';
import { isNameInUse, normalizeName, parseNameInput } from '../../domain/input/nameInput';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { ImportPreview } from '../../services/fuelMap/mapImporter';
import { PreviewDetails } from './PreviewDetails';

interface PreviewFormProps extends ScreenHeaderProps {
  preview: ImportPreview;
  confirmLabel: string;
  onSaved: (mapId: string) => void;
}

export function PreviewForm({ preview, confirmLabel, onSaved, ...headerProps }: PreviewFormProps) {
  const { table, violation, defaultName, existingNames, note } = preview;
  const { mapLibrary } = useServices();
  const [nameText, setNameText] = useState(defaultName);
  const name = isNameInUse(normalizeName(nameText), existingNames)
    ? rejectInput('A map already has this name. Choose another.')
    : parseNameInput(nameText, MAX_MAP_NAME_LENGTH);
  const nameFieldRef = useRef<TextInput>(null);

  const saveMap = useAction(async () => {
    if (name.isValid) onSaved((await mapLibrary.addMap(table, name.value, note)).id);
    else nameFieldRef.current?.focus();
  });

  const footer = !violation && (
    <Button
      testID="confirm-button"
      label={confirmLabel}
      icon="check"
      variant="primary"
      isBusy={saveMap.isPending}
      onPress={() => saveMap.run()}
    />
  );
  return (
    <Screen {...headerProps} footer={footer}>
      {!violation && (
        <TextField
          ref={nameFieldRef}
          testID="import-name"
          label="Map name"
          value={nameText}
          errorMessage={name.message}
          onChangeText={setNameText}
        />
      )}
      <PreviewDetails {...preview} />
    </Screen>
  );
}
