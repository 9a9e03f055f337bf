import { memo, useCallback, useLayoutEffect, useMemo, type Dispatch } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTapFilter } from '../../../components/controls/DoubleTapGuard';
import type { SelectionAction } from '../../../domain/fuelMap/editing/cellSelection';
import type { CellPosition } from '../../../domain/fuelMap/trimTable';
import type { Size } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useServices';
import { useStructuralSharing } from '../useStructuralSharing';
import { CellBadges } from './CellBadges';
import { useCellStyles } from './cellStyles';
import { AxisLabel, AxisTitles } from './GridAxis';
import { computeGridMetrics } from './gridMetrics';
import type { GridViewport } from './gridViewport';
import { LiveMarker } from './LiveMarker';
import { PinnedAxesLayout } from './PinnedAxesLayout';
import { RowCells } from './RowCells';
import { createUpdateQueue } from './updateQueue';
import { useCellHold } from './useCellHold';

interface MapGridProps extends Size {
  viewport: GridViewport;
  /** Must be stable, or every cell re-renders. */
  dispatch: Dispatch<SelectionAction>;
}

/** Draws the `GridContentContext`. An edit, a selection or a new layer renders only cells. */
export const MapGrid = memo(function MapGrid({ width, height, viewport, dispatch }: MapGridProps) {
  const { axes } = viewport;
  const metrics = computeGridMetrics({ width, height }, axes);
  const { rowCount, columnCount } = metrics;
  // A resize that keeps the pitch renders no mounted cell.
  const cellPitch = useStructuralSharing(metrics.cellPitch);
  const cellStyles = useCellStyles(cellPitch);
  const { gesture, pressedShade } = useCellHold(viewport, cellPitch, dispatch);
  const acceptTap = useTapFilter();
  const { clock } = useServices();
  const enqueueUpdate = useMemo(() => createUpdateQueue(clock), [clock]);

  useLayoutEffect(
    () => viewport.resizeWindow(rowCount, columnCount),
    [viewport, rowCount, columnCount],
  );

  const pressCell = useCallback(
    (event: GestureResponderEvent, position: CellPosition) => {
      if (acceptTap(event)) dispatch({ type: 'pressCell', position });
    },
    [acceptTap, dispatch],
  );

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
            enqueueUpdate={enqueueUpdate}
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
