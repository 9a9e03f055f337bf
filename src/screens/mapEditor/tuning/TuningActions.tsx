import { useNavigation } from '@react-navigation/native';
import { memo, type Dispatch } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import type {
  SelectionAction,
  SelectionState,
} from '../../../domain/fuelMap/editing/cellSelection';
import { getCell, listCellPositions } from '../../../domain/fuelMap/trimTable';
import type { CellReview } from '../../../domain/trimSuggestion/cellReview';
import { useAction } from '../../../hooks/useAction';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useServices } from '../../../hooks/useServices';
import type { Tuning } from '../../../services/tuning/tuningStore';
import { describeDivergence } from './tuningTexts';

interface TuningActionsProps {
  tuning: Tuning;
  reviews: CellReview[][];
  hasUnsavedEdits: boolean;
  selectionState: SelectionState;
  dispatch: Dispatch<SelectionAction>;
}

/** Apply acts on the selection, if there is one. Write alone is offered only once nothing waits. */
export const TuningActions = memo(function TuningActions(props: TuningActionsProps) {
  const { tuning, reviews, hasUnsavedEdits, selectionState, dispatch } = props;
  const { selection, tool } = selectionState;
  const { dialogs, sessionTuner } = useServices();
  const navigation = useNavigation();
  const pendingCells = listCellPositions(reviews, ({ pendingChange }) => pendingChange !== 0);
  const canApply = pendingCells.some((position) => !tool || getCell(selection, position));
  const canWrite = !canApply && hasUnsavedEdits;
  const isFinished = pendingCells.length === 0;
  const openWriteReview = () => navigation.navigate('MapWrite', { source: 'editor' });

  const applySuggestion = useAction(async (onApplied?: () => void) => {
    const divergence = describeDivergence(tuning, reviews);
    if (divergence && !(await dialogs.confirm({ ...divergence, confirmLabel: 'Apply anyway' }))) {
      return;
    }
    sessionTuner.applySuggestion(selection);
    onApplied?.();
  });

  function closeTuning() {
    dispatch({ type: 'clear' });
    sessionTuner.close();
  }

  const showMenu = () =>
    dialogs.showMenu({
      title: 'Suggested changes',
      items: [
        { label: 'Targets', icon: 'bullseye', onPress: () => navigation.navigate('Targets') },
        {
          label: 'Choose rides',
          icon: 'route',
          onPress: () => navigation.navigate('SessionPicker'),
        },
        { label: 'Edit by hand', icon: 'pen', onPress: closeTuning },
      ],
    });

  const isCompact = useIsLandscape();
  const sideProps = { isCompact, style: styles.button };
  const mainProps = { isCompact, style: styles.mainButton, variant: 'primary' } as const;
  return (
    <View style={styles.actions}>
      {tool ? (
        <IconButton icon="times" label="Clear" onPress={() => dispatch({ type: 'clear' })} />
      ) : (
        <IconButton icon="ellipsis-v" label="More actions" onPress={showMenu} />
      )}
      {isFinished || canWrite ? (
        <Button {...sideProps} label="Done" onPress={closeTuning} />
      ) : (
        <>
          <Button
            {...sideProps}
            label="Apply"
            isDisabled={!canApply}
            onPress={() => applySuggestion.run()}
          />
          <Button
            {...mainProps}
            label="Apply and write"
            isDisabled={!canApply}
            onPress={() => applySuggestion.run(openWriteReview)}
          />
        </>
      )}
      {canWrite && <Button {...mainProps} label="Write" onPress={openWriteReview} />}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  button: { flexGrow: 1, flexBasis: 80, paddingHorizontal: 4 },
  mainButton: { flexGrow: 2, flexBasis: 148, paddingHorizontal: 4 },
});
