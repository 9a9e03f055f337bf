import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import {
  countSelectedCells,
  type CellSelection,
} from '../../../domain/fuelMap/editing/cellSelection';
import { applySelectedProposals } from '../../../domain/trimSuggestion/cellAnalysis';
import { listTrimChanges } from '../../../domain/fuelMap/trimTable';
import { useServices } from '../../../hooks/useServices';
import type { Tuning } from '../../../services/tuning/tuningStore';
import { CARD_GAP } from '../../../theme/metrics';
import { TuningSummary } from './TuningSummary';

interface TuningControlsProps {
  tuning: Tuning;
  cells: number[][];
  selection: CellSelection;
  onClearSelection: () => void;
}

export function TuningControls({
  tuning,
  cells,
  selection,
  onClearSelection,
}: TuningControlsProps) {
  const { sessionTuner } = useServices();
  const navigation = useNavigation();
  const { cellAnalyses, usedSampleCount } = tuning;
  const selectedCount = countSelectedCells(selection);
  const suggestedCells = applySelectedProposals(cells, cellAnalyses, selection);
  const changeCount = listTrimChanges(cells, suggestedCells).length;
  const hasProposals = cellAnalyses.flat().some(({ proposal }) => proposal !== null);
  const isFullyApplied = hasProposals && changeCount === 0 && selectedCount === 0;

  function closeTuning() {
    onClearSelection();
    sessionTuner.close();
  }

  return (
    <View style={styles.controls}>
      <TuningSummary
        usedSampleCount={usedSampleCount}
        hasProposals={hasProposals}
        selectedCount={selectedCount}
        changeCount={changeCount}
      />
      {selectedCount > 0 ? (
        <Button isCompact label="Clear" style={styles.button} onPress={onClearSelection} />
      ) : (
        <Button
          isCompact
          label="Targets"
          style={styles.button}
          onPress={() => navigation.navigate('Targets')}
        />
      )}
      <Button label="Done" style={styles.button} onPress={closeTuning} />
      <Button
        label="Apply"
        variant={changeCount > 0 ? 'primary' : 'secondary'}
        isDisabled={changeCount === 0}
        style={styles.button}
        // The selection is kept, or a double tap would go on to apply every other cell.
        onPress={() => sessionTuner.applySuggestion(selection)}
      />
      <Button
        label="Write"
        variant={isFullyApplied ? 'primary' : 'secondary'}
        style={styles.button}
        onPress={() => navigation.navigate('MapWrite', { source: 'editor' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  button: { flexGrow: 1, minWidth: 90 },
});
