import { useImperativeHandle, useRef, useState, type Dispatch, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import type { CellSelection, SelectionAction } from '../../../domain/cellSelection';
import { getCell, type CellPosition, type TableAxes } from '../../../domain/trimTable';
import { GridAxis } from './GridAxis';
import { GridCell, type CellAppearance } from './GridCell';
import { AXIS_SIZE, computeCellPitch, type Size } from './gridMetrics';
import { LiveMarker } from './LiveMarker';
import { PinnedAxesLayout, type PinnedAxesHandle } from './PinnedAxesLayout';

export interface MapGridHandle {
  centerCell: (position: CellPosition) => void;
}

interface MapGridProps {
  ref: Ref<MapGridHandle>;
  axes: TableAxes;
  /** What each cell shows. The grid does not know which quantity that is. */
  layer: CellAppearance[][];
  selection: CellSelection;
  /** Must be stable, or every cell re-renders. */
  dispatch: Dispatch<SelectionAction>;
}

export function MapGrid({ ref, axes, layer, selection, dispatch }: MapGridProps) {
  const layoutRef = useRef<PinnedAxesHandle>(null);
  const [gridSize, setGridSize] = useState<Size>({ width: 0, height: 0 });
  const cellPitch = computeCellPitch(gridSize, axes);

  useImperativeHandle(ref, () => ({
    centerCell({ rowIndex, columnIndex }) {
      const getOffset = (dimension: keyof Size, index: number) =>
        Math.max(0, (index + 0.5) * cellPitch[dimension] - (gridSize[dimension] - AXIS_SIZE) / 2);
      layoutRef.current?.scrollToOffset(
        getOffset('width', columnIndex),
        getOffset('height', rowIndex),
      );
    },
  }));

  return (
    <View
      testID="map-grid"
      style={styles.grid}
      onLayout={({ nativeEvent }) => setGridSize(nativeEvent.layout)}
    >
      <PinnedAxesLayout
        ref={layoutRef}
        contentSize={{
          width: cellPitch.width * axes.rpmBreakpoints.length,
          height: cellPitch.height * axes.tpsBreakpoints.length,
        }}
        corner={
          <Touchable
            aria-label="Whole table"
            onPress={() => dispatch({ type: 'toggleAll' })}
            style={styles.corner}
          >
            <AppText
              variant="tag"
              tone="secondary"
              maxFontSizeMultiplier={1.1}
              style={styles.cornerText}
            >
              {'RPM →\nTPS ↓'}
            </AppText>
          </Touchable>
        }
        topAxis={<GridAxis axis="rpm" axes={axes} selection={selection} dispatch={dispatch} />}
        leftAxis={<GridAxis axis="tps" axes={axes} selection={selection} dispatch={dispatch} />}
      >
        {axes.tpsBreakpoints.map((tpsPct, rowIndex) => (
          <View key={tpsPct} style={styles.row}>
            {axes.rpmBreakpoints.map((rpm, columnIndex) => {
              const position = { rowIndex, columnIndex };
              return (
                <GridCell
                  key={rpm}
                  {...position}
                  {...getCell(layer, position)}
                  rpm={rpm}
                  tpsPct={tpsPct}
                  isSelected={getCell(selection, position)}
                  dispatch={dispatch}
                />
              );
            })}
          </View>
        ))}
        <LiveMarker axes={axes} cellPitch={cellPitch} />
      </PinnedAxesLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  corner: { flex: 1, justifyContent: 'center' },
  cornerText: { fontSize: 11, lineHeight: 15 },
});
