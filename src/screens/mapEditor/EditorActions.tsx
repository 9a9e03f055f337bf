import { useNavigation } from '@react-navigation/native';
import { memo, type Dispatch } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import type { SelectionAction } from '../../domain/fuelMap/editing/cellSelection';
import { useAction } from '../../hooks/useAction';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';
import { useEditorMenu } from './useEditorMenu';

interface EditorActionsProps {
  hasUnsavedEdits: boolean;
  isSelecting: boolean;
  hasSelection: boolean;
  dispatch: Dispatch<SelectionAction>;
  onAdjust: () => void;
}

/** During multi-select, Clear and Adjust replace the menu and Select, so the grid keeps its size. */
export const EditorActions = memo(function EditorActions(props: EditorActionsProps) {
  const { hasUnsavedEdits, isSelecting, hasSelection, dispatch, onAdjust } = props;
  const navigation = useNavigation();
  const saveMap = useAction(useServices().mapEditor.save);
  const showMenu = useEditorMenu();
  const isLandscape = useIsLandscape();
  const buttonProps = { isCompact: isLandscape, style: styles.button };
  return (
    <View style={[styles.actions, !isLandscape && styles.row]}>
      <View style={[styles.actions, styles.row, styles.group]}>
        {isSelecting ? (
          <>
            <IconButton icon="times" label="Clear" onPress={() => dispatch({ type: 'clear' })} />
            <Button
              {...buttonProps}
              label="Adjust"
              variant="primary"
              isDisabled={!hasSelection}
              onPress={onAdjust}
            />
          </>
        ) : (
          <>
            <IconButton icon="ellipsis-v" label="More actions" onPress={showMenu} />
            <Button
              {...buttonProps}
              label="Select"
              onPress={() => dispatch({ type: 'setTool', tool: 'cell' })}
            />
          </>
        )}
      </View>
      <View style={[styles.actions, styles.row, styles.group]}>
        <Button
          {...buttonProps}
          label="Save"
          isDisabled={!hasUnsavedEdits || saveMap.isPending}
          onPress={saveMap.run}
        />
        <Button
          {...buttonProps}
          label="Write"
          variant={isSelecting ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('MapWrite', { source: 'editor' })}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  group: { flexGrow: 1 },
  button: { flexGrow: 1, minWidth: 80, paddingHorizontal: 4 },
});
