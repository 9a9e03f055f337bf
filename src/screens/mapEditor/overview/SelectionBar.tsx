import { memo, type Dispatch } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable, type TouchableProps } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import {
  countSelectedCells,
  type SelectionAction,
  type SelectionState,
} from '../../../domain/fuelMap/editing/cellSelection';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { formatCount } from '../../../utils/format';

function describeSelection({ tool, anchor, selection }: SelectionState): string {
  if (anchor) return 'Now tap the opposite corner';
  if (tool === 'rectangle') return 'Tap the first corner';
  const selectedCount = countSelectedCells(selection);
  return selectedCount > 0
    ? `${formatCount(selectedCount, 'cell')} selected`
    : 'Tap cells or axis labels';
}

function TextButton({ label, ...touchableProps }: TouchableProps & { label: string }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <AppText variant="tag" tone="accent" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface SelectionBarProps {
  state: SelectionState;
  dispatch: Dispatch<SelectionAction>;
}

export const SelectionBar = memo(function SelectionBar({ state, dispatch }: SelectionBarProps) {
  return (
    <View style={styles.bar}>
      <AppText
        aria-live="polite"
        variant="caption"
        maxFontSizeMultiplier={1.2}
        style={styles.status}
      >
        {describeSelection(state)}
      </AppText>
      {state.tool === 'cell' && (
        <>
          <TextButton
            label="Rectangle"
            onPress={() => dispatch({ type: 'setTool', tool: 'rectangle' })}
          />
          <TextButton
            label="All"
            aria-label="Select all"
            onPress={() => dispatch({ type: 'toggleAll' })}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  status: { flex: 1 },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
});
