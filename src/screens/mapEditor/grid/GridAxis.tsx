import { memo, type Dispatch } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import type { CellSelection, SelectionAction } from '../../../domain/cellSelection';
import type { TableAxes } from '../../../domain/trimTable';
import { getElement } from '../../../utils/getElement';
import { useLiveCell } from './useLiveCell';

interface AxisLabelProps {
  isRow: boolean;
  index: number;
  breakpoint: number;
  isLive: boolean;
  isSelected: boolean;
  dispatch: Dispatch<SelectionAction>;
}

const AxisLabel = memo(function AxisLabel(props: AxisLabelProps) {
  const { isRow, index, breakpoint, isLive, isSelected, dispatch } = props;
  return (
    <Touchable
      aria-label={`${isSelected ? 'Deselect' : 'Select'} ${breakpoint} ${isRow ? '% row' : 'rpm column'}`}
      onPress={() => dispatch({ type: isRow ? 'toggleRow' : 'toggleColumn', index })}
      style={styles.label}
    >
      <AppText
        variant="number"
        tone={isLive ? 'live' : isSelected ? 'text' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {breakpoint}
      </AppText>
    </Touchable>
  );
});

interface GridAxisProps {
  axis: 'rpm' | 'tps';
  axes: TableAxes;
  selection: CellSelection;
  dispatch: Dispatch<SelectionAction>;
}

/** The labels of one axis, which share their parent's length. Each selects its row or column. */
export function GridAxis({ axis, axes, selection, dispatch }: GridAxisProps) {
  const liveCell = useLiveCell(axes);
  const isRow = axis === 'tps';
  return (isRow ? axes.tpsBreakpoints : axes.rpmBreakpoints).map((breakpoint, index) => (
    <AxisLabel
      key={breakpoint}
      isRow={isRow}
      index={index}
      breakpoint={breakpoint}
      isLive={index === (isRow ? liveCell?.rowIndex : liveCell?.columnIndex)}
      isSelected={
        isRow ? getElement(selection, index).every(Boolean) : selection.every((row) => row[index])
      }
      dispatch={dispatch}
    />
  ));
}

const styles = StyleSheet.create({
  label: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  text: { fontSize: 12 },
});
