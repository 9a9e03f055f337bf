import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { FollowerScrollView } from './FollowerScrollView';
import { AXIS_OVERHANG, AXIS_SIZE, type GridMetrics } from './gridMetrics';
import type { GridViewport } from './gridViewport';
import { SnapScrollView } from './SnapScrollView';

interface PinnedAxesLayoutProps {
  viewport: GridViewport;
  metrics: GridMetrics;
  corner: ReactNode;
  columnLabels: ReactNode[];
  rowLabels: ReactNode[];
  rows: ReactNode[];
  /** Drawn over all rows, and takes no touch. */
  overlay: ReactNode;
  /** Its `x` counts from the first column, and its `y` from the first row in view. */
  cellGesture: GestureType;
}

/**
 * Scrolls `rows` both ways between two axes that stay in view. The column labels share their
 * horizontal scroll view; the row labels follow their vertical offset on the UI thread.
 */
export function PinnedAxesLayout(props: PinnedAxesLayoutProps) {
  const { viewport, metrics, corner, columnLabels, rowLabels, rows, overlay, cellGesture } = props;
  const { cellPitch, rowCount, columnCount, axisWidth } = metrics;
  const offsetY = useSharedValue(0);

  const tableWidth = columnLabels.length * cellPitch.width;
  const tableHeight = rowLabels.length * cellPitch.height;
  const windowHeight = rowCount * cellPitch.height;
  const size = {
    width: axisWidth + columnCount * cellPitch.width,
    height: AXIS_SIZE + windowHeight,
  };
  return (
    <View testID="map-grid" style={[styles.container, size]}>
      <View style={{ width: axisWidth }}>
        {corner}
        <FollowerScrollView offset={offsetY}>
          <View style={{ height: tableHeight }}>{rowLabels}</View>
        </FollowerScrollView>
      </View>
      <SnapScrollView viewport={viewport} indexKey="columnIndex" pitch={cellPitch.width}>
        {columnLabels}
        <GestureDetector gesture={cellGesture} touchAction="manipulation">
          <View
            collapsable={false}
            style={[styles.rows, { width: tableWidth, height: windowHeight }]}
          >
            <SnapScrollView
              sharedOffset={offsetY}
              viewport={viewport}
              indexKey="rowIndex"
              pitch={cellPitch.height}
            >
              {rows}
              <View style={[styles.overlay, { height: tableHeight }]}>{overlay}</View>
            </SnapScrollView>
          </View>
        </GestureDetector>
      </SnapScrollView>
    </View>
  );
}

// A browser wraps each child of a paging scroll view, so a last child is placed from the end.
const styles = StyleSheet.create({
  container: { flexDirection: 'row', marginLeft: -AXIS_OVERHANG },
  rows: { position: 'absolute', top: AXIS_SIZE, right: 0 },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
