import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../text/AppText';
import { Card } from '../layout/Card';
import { HeatPreview } from './HeatPreview';
import type { TableDiff } from '../../domain/fuelMap/tableDiff';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Tone } from '../../theme/palette';
import { formatRange, formatSigned } from '../../utils/format';

/** Leaves room for the steps on a small phone. */
const GRID_HEIGHT_FRACTION = 0.18;
const MIN_GRID_HEIGHT = 96;
const MAX_ROW_HEIGHT = 32;

function Figure({ value, label, tone }: { value: string; label: string; tone: Tone }) {
  return (
    <View accessible testID="change-figure" style={styles.figure}>
      <AppText variant="readout" tone={tone}>
        {value}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </View>
  );
}

/** The first and last breakpoint of an axis. */
function AxisEnds({ breakpoints, unitSymbol }: { breakpoints: number[]; unitSymbol: string }) {
  return breakpoints
    .filter((_, index) => index === 0 || index === breakpoints.length - 1)
    .map((breakpoint) => (
      <AppText key={breakpoint} variant="tag" tone="secondary" maxFontSizeMultiplier={1.2}>
        {`${breakpoint} ${unitSymbol}`}
      </AppText>
    ));
}

interface ChangeSummaryProps {
  diff: TableDiff;
  /** Shown if the two tables are identical. */
  equalText: string;
}

function describeChangedRegion({ diff, equalText }: ChangeSummaryProps) {
  const { cellChanges, hasSameAxes } = diff;
  if (cellChanges.length === 0)
    return hasSameAxes ? equalText : 'Only the breakpoints differ. The fuel stays the same.';
  const rpmRange = formatRange(cellChanges.map(({ rpm }) => rpm));
  const tpsRange = formatRange(cellChanges.map(({ tpsPct }) => tpsPct));
  const region = `At ${rpmRange} rpm and ${tpsRange} % throttle.`;
  return hasSameAxes
    ? region
    : `${region} The breakpoints differ, so trims are compared at equal RPM and throttle.`;
}

/** How many cells change, by how much, and where on the map. */
export const ChangeSummary = memo(function ChangeSummary(props: ChangeSummaryProps) {
  const { size: plotSize, handleLayout } = useLayoutSize();
  const { cellChanges, deltas, largestAddition, largestRemoval, hasSameAxes } = props.diff;
  // Between different breakpoints, what is compared is a cell of neither table.
  const noun = hasSameAxes ? 'cell' : 'spot';
  const availableHeight = Math.max(
    MIN_GRID_HEIGHT,
    useWindowDimensions().height * GRID_HEIGHT_FRACTION,
  );
  const gridHeight = Math.min(availableHeight, MAX_ROW_HEIGHT * deltas.cells.length);
  return (
    <Card>
      <View style={styles.spreadRow}>
        <Figure
          value={String(cellChanges.length)}
          label={cellChanges.length === 1 ? `${noun} changes` : `${noun}s change`}
          tone="text"
        />
        <Figure value={formatSigned(largestAddition)} label="most added" tone="accent" />
        <Figure value={formatSigned(-largestRemoval)} label="most removed" tone="lessFuel" />
      </View>
      <View style={styles.chart}>
        <View style={[styles.tpsAxis, { height: gridHeight }]}>
          <AxisEnds breakpoints={deltas.tpsBreakpoints} unitSymbol="%" />
        </View>
        <View style={styles.plot} onLayout={handleLayout}>
          <View style={{ height: gridHeight }}>
            {plotSize && (
              <HeatPreview
                cells={deltas.cells}
                fullScaleTrim={Math.max(1, ...deltas.cells.flat().map(Math.abs))}
                width={plotSize.width}
                height={gridHeight}
                gap={hasSameAxes ? 2 : 1}
              />
            )}
          </View>
          <View style={styles.spreadRow}>
            <AxisEnds breakpoints={deltas.rpmBreakpoints} unitSymbol="rpm" />
          </View>
        </View>
      </View>
      <AppText variant="caption">{describeChangedRegion(props)}</AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  spreadRow: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  figure: { flexShrink: 1 },
  chart: { flexDirection: 'row', gap: 6 },
  tpsAxis: { justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { flex: 1, gap: 4 },
});
