import { memo, type Dispatch } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import type { SelectionAction, TableLine } from '../../../domain/fuelMap/editing/cellSelection';
import type { TableAxes } from '../../../domain/fuelMap/trimTable';
import { useIsLineLive } from '../../../hooks/useLiveCell';
import { AXIS_SIZE } from './gridMetrics';

interface AxisTextProps {
  axes: TableAxes;
  line: TableLine;
  breakpoint: number;
}

function AxisText({ axes, line, breakpoint }: AxisTextProps) {
  return (
    <AppText
      variant="number"
      tone={useIsLineLive(axes, line) ? 'live' : 'secondary'}
      maxFontSizeMultiplier={1.2}
      style={styles.text}
    >
      {breakpoint}
    </AppText>
  );
}

interface AxisLabelProps extends TableLine, Omit<AxisTextProps, 'line'> {
  columnPitch: number;
  dispatch: Dispatch<SelectionAction>;
}

/** Selects its row or column. Row labels divide their parent's height, so a new one renders none. */
export const AxisLabel = memo(function AxisLabel(props: AxisLabelProps) {
  const { axes, breakpoint, columnPitch, dispatch, ...line } = props;
  const isRow = line.indexKey === 'rowIndex';
  return (
    <Touchable
      aria-label={`Select ${breakpoint} ${isRow ? '% row' : 'rpm column'}`}
      onPress={() => dispatch({ type: 'toggleLine', line })}
      style={[styles.label, isRow ? styles.rowLabel : { width: columnPitch }]}
    >
      <AxisText axes={axes} line={line} breakpoint={breakpoint} />
    </Touchable>
  );
});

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
  label: { height: AXIS_SIZE, alignItems: 'center', justifyContent: 'center' },
  rowLabel: { flex: 1 },
  text: { fontSize: 12 },
  titles: {
    flexShrink: 0,
    height: AXIS_SIZE,
    paddingTop: 9,
    paddingLeft: 7,
    fontSize: 10,
    lineHeight: 14,
  },
});
