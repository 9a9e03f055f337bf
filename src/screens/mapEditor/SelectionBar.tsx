import { useNavigation } from '@react-navigation/native';
import { memo, type Dispatch } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import {
  countSelectedCells,
  type SelectionAction,
  type SelectionState,
} from '../../domain/fuelMap/editing/cellSelection';
import { CARD_GAP } from '../../theme/metrics';
import { formatCount } from '../../utils/format';
import { HeatLegend } from './HeatLegend';

const TOOL_OPTIONS = [
  { value: 'cell', label: 'Cells' },
  { value: 'rectangle', label: 'Rectangle' },
] as const;

function describeSelection({ tool, anchor }: SelectionState, selectedCount: number): string {
  if (anchor) return 'Now tap the opposite corner';
  if (selectedCount > 0) return `${formatCount(selectedCount, 'cell')} selected`;
  return tool === 'rectangle' ? 'Tap the first corner' : 'Tap cells, or an RPM or TPS label';
}

interface SelectionBarProps {
  state: SelectionState;
  dispatch: Dispatch<SelectionAction>;
  onAdjust: () => void;
}

const IdleBar = memo(function IdleBar({ dispatch }: Pick<SelectionBarProps, 'dispatch'>) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <HeatLegend layerName="trim" />
      <View style={styles.controls}>
        <Button
          isCompact
          label="Select cells"
          style={styles.idleControl}
          onPress={() => dispatch({ type: 'setTool', tool: 'cell' })}
        />
        <Button
          isCompact
          label="Select all"
          style={styles.idleControl}
          onPress={() => dispatch({ type: 'toggleAll' })}
        />
        <Button
          isCompact
          label="Tune from rides"
          style={styles.idleControl}
          onPress={() => navigation.navigate('SessionPicker')}
        />
      </View>
    </View>
  );
});

/** Both of its forms have one line and one row of controls, so the grid keeps its size. */
export const SelectionBar = memo(function SelectionBar({
  state,
  dispatch,
  onAdjust,
}: SelectionBarProps) {
  if (state.tool === null) return <IdleBar dispatch={dispatch} />;

  const selectedCount = countSelectedCells(state.selection);
  return (
    <View style={styles.bar}>
      <AppText aria-live="polite" variant="caption" maxFontSizeMultiplier={1.3}>
        {describeSelection(state, selectedCount)}
      </AppText>
      <View style={styles.controls}>
        <View style={styles.wideControl}>
          <SegmentedControl
            label="Select by"
            options={TOOL_OPTIONS}
            value={state.tool}
            onChange={(tool) => dispatch({ type: 'setTool', tool })}
          />
        </View>
        <Button
          isCompact
          label="Clear"
          style={styles.control}
          onPress={() => dispatch({ type: 'clear' })}
        />
        <Button
          isCompact
          label="Adjust"
          variant="primary"
          isDisabled={selectedCount === 0}
          style={styles.control}
          onPress={onAdjust}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { gap: 8 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  control: { flexGrow: 1, minHeight: 50 },
  idleControl: { flexGrow: 1, minHeight: 50, paddingHorizontal: 4 },
  wideControl: { flexGrow: 1, flexBasis: 150, minHeight: 50 },
});
