import { memo, type Dispatch } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import type { SelectionAction } from '../../../domain/fuelMap/editing/cellSelection';
import type { TableAxes } from '../../../domain/fuelMap/trimTable';
import { useLiveCell } from '../../../hooks/useLiveCell';

interface AxisLabelProps {
  isRow: boolean;
  index: number;
  breakpoint: number;
  isLive: boolean;
  dispatch: Dispatch<SelectionAction>;
}

const AxisLabel = memo(function AxisLabel(props: AxisLabelProps) {
  const { isRow, index, breakpoint, isLive, dispatch } = props;
  return (
    <Touchable
      aria-label={`Select ${breakpoint} ${isRow ? '% row' : 'rpm column'}`}
      onPress={() => dispatch({ type: isRow ? 'toggleRow' : 'toggleColumn', index })}
      style={styles.label}
    >
      <AppText
        variant="number"
        tone={isLive ? 'live' : 'secondary'}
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
  dispatch: Dispatch<SelectionAction>;
}

/** The labels of one axis, which share their parent's length. Each selects its row or column. */
export function GridAxis({ axis, axes, dispatch }: GridAxisProps) {
  const liveCell = useLiveCell(axes);
  const isRow = axis === 'tps';
  return (isRow ? axes.tpsBreakpoints : axes.rpmBreakpoints).map((breakpoint, index) => (
    <AxisLabel
      key={breakpoint}
      isRow={isRow}
      index={index}
      breakpoint={breakpoint}
      isLive={index === (isRow ? liveCell?.rowIndex : liveCell?.columnIndex)}
      dispatch={dispatch}
    />
  ));
}

export function AxisTitles() {
  return (
    <AppText
      aria-hidden
      variant="tag"
      tone="secondary"
      maxFontSizeMultiplier={1.1}
      style={styles.titles}
    >
      {'RPM →\nTPS ↓'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  text: { fontSize: 12 },
  titles: { alignSelf: 'center', fontSize: 11, lineHeight: 15 },
});
