import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/text/AppText';
import type { TableLine } from '../../../domain/fuelMap/editing/cellSelection';
import type { TableAxes } from '../../../domain/fuelMap/trimTable';
import type { Size } from '../../../hooks/useLayoutSize';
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

/** Selects its row or column. */
export function AxisLabel({
  cellPitch,
  onPress,
  ...textProps
}: AxisTextProps & { cellPitch: Size; onPress: () => void }) {
  const isRow = textProps.line.indexKey === 'rowIndex';
  return (
    <Touchable
      aria-label={`Select ${textProps.breakpoint} ${isRow ? '% row' : 'rpm column'}`}
      onPress={onPress}
      style={[styles.label, isRow ? { height: cellPitch.height } : { width: cellPitch.width }]}
    >
      <AxisText {...textProps} />
    </Touchable>
  );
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
  label: { height: AXIS_SIZE, alignItems: 'center', justifyContent: 'center' },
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
