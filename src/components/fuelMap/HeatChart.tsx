import round from 'lodash/round';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { TrimTable } from '../../domain/fuelMap/trimTable';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { AppText } from '../text/AppText';
import { HeatPreview } from './HeatPreview';

/** Leaves room for other content on a small phone. */
const GRID_HEIGHT_FRACTION = 0.18;
const MIN_GRID_HEIGHT = 96;
const MAX_ROW_HEIGHT = 32;

/** The first and last breakpoint of an axis. */
function AxisEnds({ breakpoints, unitSymbol }: { breakpoints: number[]; unitSymbol: string }) {
  return breakpoints
    .filter((_, index) => index === 0 || index === breakpoints.length - 1)
    .map((breakpoint) => (
      <AppText key={breakpoint} variant="tag" tone="secondary" maxFontSizeMultiplier={1.2}>
        {`${round(breakpoint, 2)} ${unitSymbol}`}
      </AppText>
    ));
}

interface HeatChartProps {
  table: TrimTable;
  fullScaleTrim: number;
  gap: number;
}

/** A table's heat shades at its parent's width, with the ends of both axes. */
export function HeatChart({ table, ...shadeProps }: HeatChartProps) {
  const { size: plotSize, handleLayout } = useLayoutSize();
  const availableHeight = Math.max(
    MIN_GRID_HEIGHT,
    useWindowDimensions().height * GRID_HEIGHT_FRACTION,
  );
  const height = Math.min(availableHeight, MAX_ROW_HEIGHT * table.cells.length);
  return (
    <View style={styles.chart}>
      <View style={[styles.tpsAxis, { height }]}>
        <AxisEnds breakpoints={table.tpsBreakpoints} unitSymbol="%" />
      </View>
      <View style={styles.plot} onLayout={handleLayout}>
        <View style={{ height }}>
          {plotSize && (
            <HeatPreview
              cells={table.cells}
              width={plotSize.width}
              height={height}
              {...shadeProps}
            />
          )}
        </View>
        <View style={styles.rpmAxis}>
          <AxisEnds breakpoints={table.rpmBreakpoints} unitSymbol="rpm" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  tpsAxis: { justifyContent: 'space-between', alignItems: 'flex-end' },
  rpmAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  plot: { flex: 1, gap: 4 },
});
