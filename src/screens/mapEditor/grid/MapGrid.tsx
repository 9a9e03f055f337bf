import { memo, useImperativeHandle, type Dispatch, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CellSelection, SelectionAction } from '../../../domain/fuelMap/editing/cellSelection';
import type { TableAxes } from '../../../domain/fuelMap/trimTable';
import { useLayoutSize, type Size } from '../../../hooks/useLayoutSize';
import { AxisTitles, GridAxis } from './GridAxis';
import { GridCells } from './GridCells';
import { LiveMarker } from './LiveMarker';
import { PinnedAxesLayout } from './PinnedAxesLayout';
import { useCellStore, type CellAppearance, type CellStore } from './useCellStore';
import { useGridViewport, type GridViewport } from './useGridViewport';

export type MapGridHandle = Pick<GridViewport, 'revealCells'>;

/** None of these changes with an edit, a selection or a save. */
interface GridStructureProps {
  viewport: GridViewport;
  store: CellStore;
  dispatch: Dispatch<SelectionAction>;
}

const GridStructure = memo(function GridStructure(props: GridStructureProps) {
  const { viewport, store, dispatch } = props;
  const { axes, cellPitch } = viewport;
  return (
    <PinnedAxesLayout
      viewport={viewport}
      corner={<AxisTitles />}
      topAxis={<GridAxis axis="rpm" axes={axes} dispatch={dispatch} />}
      leftAxis={<GridAxis axis="tps" axes={axes} dispatch={dispatch} />}
    >
      <GridCells axes={axes} cellPitch={cellPitch} store={store} dispatch={dispatch} />
      <LiveMarker axes={axes} cellPitch={cellPitch} />
    </PinnedAxesLayout>
  );
});

interface MapGridProps {
  ref: Ref<MapGridHandle>;
  axes: TableAxes;
  /** What each cell shows. The grid does not know which quantity that is. */
  layer: CellAppearance[][];
  selection: CellSelection;
  /** Must be stable, or every cell re-renders. */
  dispatch: Dispatch<SelectionAction>;
}

function MeasuredGrid({
  ref,
  size,
  axes,
  layer,
  selection,
  dispatch,
}: MapGridProps & { size: Size }) {
  const viewport = useGridViewport(size, axes);
  const store = useCellStore(layer, selection, viewport);
  useImperativeHandle(ref, () => viewport, [viewport]);
  return <GridStructure viewport={viewport} store={store} dispatch={dispatch} />;
}

/** Fills its parent. The number of rows and columns must not change while it is mounted. */
export function MapGrid(props: MapGridProps) {
  const { size, handleLayout } = useLayoutSize();
  return (
    <View testID="map-grid" style={styles.grid} onLayout={handleLayout}>
      {size && <MeasuredGrid {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
