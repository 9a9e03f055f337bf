import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { useLayoutSize, type Size } from '../../../hooks/useLayoutSize';
import { ChartText } from '../charts/ChartText';

const Y_AXIS_WIDTH = 38;

interface FigureProps {
  /** The accessible name. */
  label: string;
  /** That of the drawing. */
  height: number;
  /** Evenly spaced, from the top. */
  yLabels: string[];
  xLabels: string[];
  legend: { label: string; color: string }[];
  children: (size: Size) => ReactNode;
}

const renderLabel = (label: string, index: number) => <ChartText key={index}>{label}</ChartText>;

/** A drawing with its axes and legend. */
export function Figure({ label, height, yLabels, xLabels, legend, children }: FigureProps) {
  const { size, handleLayout } = useLayoutSize();
  return (
    <View accessible role="img" aria-label={label} style={styles.figure}>
      <View style={styles.row}>
        <View style={styles.yAxis}>{yLabels.map(renderLabel)}</View>
        <View style={[styles.drawing, { height }]} onLayout={handleLayout}>
          {size && children(size)}
        </View>
      </View>
      <View style={[styles.row, styles.xAxis]}>{xLabels.map(renderLabel)}</View>
      <View style={styles.legend}>
        {legend.map((entry, index) => (
          <View key={index} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: entry.color }]} />
            <AppText variant="caption" tone="secondary" style={styles.entryLabel}>
              {entry.label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 4 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  yAxis: { width: Y_AXIS_WIDTH, justifyContent: 'space-between' },
  drawing: { flex: 1, overflow: 'hidden' },
  xAxis: { marginLeft: Y_AXIS_WIDTH },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  entryLabel: { flexShrink: 1, fontSize: 12 },
});
