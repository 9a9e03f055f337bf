import { useMemo, type Dispatch } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';
import type { SelectionAction } from '../../../domain/fuelMap/editing/cellSelection';
import type { CellPosition } from '../../../domain/fuelMap/trimTable';
import type { Size } from '../../../hooks/useLayoutSize';
import { useStore } from '../../../hooks/useStore';
import type { ReadonlyStore } from '../../../store/readonlyStore';
import { PRESSED_OPACITY } from '../../../theme/metrics';
import { applyOpacity } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';
import { getCellFrame } from './gridMetrics';
import type { GridViewport } from './gridViewport';

function PressedShade({
  store,
  cellPitch,
}: {
  store: ReadonlyStore<CellPosition | null>;
  cellPitch: Size;
}) {
  const position = useStore(store);
  const backgroundColor = applyOpacity(usePalette().background, 1 - PRESSED_OPACITY);
  return position && <View style={[getCellFrame(position, cellPitch), { backgroundColor }]} />;
}

/** One gesture for all cells: it dims the cell under the finger, and a hold starts a rectangle. */
export function useCellHold(
  viewport: GridViewport,
  cellPitch: Size,
  dispatch: Dispatch<SelectionAction>,
) {
  return useMemo(() => {
    const store = createStore<CellPosition | null>(() => null);
    const findCell = ({ x, y }: { x: number; y: number }) => ({
      rowIndex: viewport.store.getState().window.rowIndex + Math.floor(y / cellPitch.height),
      columnIndex: Math.floor(x / cellPitch.width),
    });
    const gesture = Gesture.LongPress()
      .runOnJS(true)
      .onBegin((event) => {
        // The cells must not move under a finger.
        viewport.setFollowing(false);
        store.setState(findCell(event), true);
      })
      .onStart((event) =>
        dispatch({ type: 'startRectangle', position: store.getState() ?? findCell(event) }),
      )
      .onFinalize(() => store.setState(null, true));
    return { gesture, pressedShade: <PressedShade store={store} cellPitch={cellPitch} /> };
  }, [viewport, cellPitch, dispatch]);
}
