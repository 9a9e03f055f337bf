import { memo, useLayoutEffect, useMemo, type Dispatch } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTapFilter } from '../../../components/controls/DoubleTapGuard';
import type { SelectionAction } from '../../../domain/fuelMap/editing/cellSelection';
import type { CellPosition } from '../../../domain/fuelMap/trimTable';
import type { Size } from '../../../hooks/useLayoutSize';
import { CellBadges } from './CellBadges';
import { useCellStyles } from './cellStyles';
import { AxisLabel, AxisTitles } from './GridAxis';
import { computeGridMetrics } from './gridMetrics';
import type { GridViewport } from './gridViewport';
import { LiveMarker } from './LiveMarker';
import { PinnedAxesLayout } from './PinnedAxesLayout';
import { RowCells } from './RowCells';
import { useCellHold } from './useCellHold';

interface MapGridProps extends Size {
  viewport: GridViewport;
  /** Must be stable, or every cell re-renders. */
  dispatch: Dispatch<SelectionAction>;
}

/** Draws the `GridContentContext`. An edit, a selection or a new layer renders only cells. */
export const MapGrid = memo(function MapGrid({ width, height, viewport, dispatch }: MapGridProps) {
  const { axes } = viewport;
  const metrics = useMemo(() => computeGridMetrics({ width, height }, axes), [width, height, axes]);
  const { cellPitch, rowCount, columnCount } = metrics;
  const cellStyles = useCellStyles(cellPitch);
  const { gesture, pressedShade } = useCellHold(viewport, cellPitch, dispatch);
  const acceptTap = useTapFilter();

  useLayoutEffect(
    () => viewport.resizeWindow(rowCount, columnCount),
    [viewport, rowCount, columnCount],
  );

  function pressCell(event: GestureResponderEvent, position: CellPosition) {
    if (acceptTap(event)) dispatch({ type: 'pressCell', position });
  }

  const renderLabels = (indexKey: keyof CellPosition, breakpoints: number[]) =>
    breakpoints.map((breakpoint, index) => (
      <AxisLabel
        key={breakpoint}
        axes={axes}
        indexKey={indexKey}
        index={index}
        breakpoint={breakpoint}
        columnPitch={cellPitch.width}
        dispatch={dispatch}
      />
    ));

  return (
    <PinnedAxesLayout
      viewport={viewport}
      metrics={metrics}
      cellGesture={gesture}
      corner={<AxisTitles />}
      columnLabels={renderLabels('columnIndex', axes.rpmBreakpoints)}
      rowLabels={renderLabels('rowIndex', axes.tpsBreakpoints)}
      rows={axes.tpsBreakpoints.map((tpsPct, rowIndex) => (
        <View key={tpsPct} style={[styles.row, { height: cellPitch.height }]}>
          <RowCells
            viewport={viewport}
            rowIndex={rowIndex}
            columnPitch={cellPitch.width}
            styles={cellStyles}
            onPressCell={pressCell}
          />
        </View>
      ))}
      overlay={
        <>
          <CellBadges cellPitch={cellPitch} />
          {pressedShade}
          <LiveMarker viewport={viewport} cellPitch={cellPitch} />
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
