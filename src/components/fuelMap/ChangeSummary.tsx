import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { Card } from '../layout/Card';
import { HeatChart } from './HeatChart';
import type { TableDiff } from '../../domain/fuelMap/tableDiff';
import type { Tone } from '../../theme/palette';
import { formatRange, formatSigned } from '../../utils/format';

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
  const { cellChanges, deltas, largestAddition, largestRemoval, hasSameAxes } = props.diff;
  // Between different breakpoints, what is compared is a cell of neither table.
  const noun = hasSameAxes ? 'cell' : 'spot';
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
      <HeatChart
        table={deltas}
        fullScaleTrim={Math.max(1, largestAddition, largestRemoval)}
        gap={hasSameAxes ? 2 : 1}
      />
      <AppText variant="caption">{describeChangedRegion(props)}</AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  spreadRow: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  figure: { flexShrink: 1 },
});
