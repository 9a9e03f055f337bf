import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Button } from '../../components/controls/Button';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { useAction } from '../../hooks/useAction';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';

interface SaveAndWriteButtonsProps {
  hasUnsavedEdits: boolean;
  /** During multi-select, Adjust is the main action. */
  isSelecting: boolean;
}

export const SaveAndWriteButtons = memo(function SaveAndWriteButtons({
  hasUnsavedEdits,
  isSelecting,
}: SaveAndWriteButtonsProps) {
  const navigation = useNavigation();
  const saveMap = useAction(useServices().mapEditor.save);
  const isCompact = useIsLandscape();
  return (
    <EqualColumns>
      <Button
        label="Save"
        isCompact={isCompact}
        isDisabled={!hasUnsavedEdits}
        isBusy={saveMap.isPending}
        onPress={saveMap.run}
      />
      <Button
        label="Write"
        icon="upload"
        variant={isSelecting ? 'secondary' : 'primary'}
        isCompact={isCompact}
        onPress={() => navigation.navigate('MapWrite', { source: 'editor' })}
      />
    </EqualColumns>
  );
});
