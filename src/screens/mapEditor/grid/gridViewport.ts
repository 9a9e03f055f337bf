import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';
import {
  centerWindow,
  clampWindow,
  moveWindowToCells,
} from '../../../domain/fuelMap/editing/cellWindow';
import type { CellPosition, CellRange, TableAxes } from '../../../domain/fuelMap/trimTable';

interface ViewportState {
  /** The cells in view. It is empty until the grid is measured. */
  window: CellRange;
  isFollowingLiveCell: boolean;
}

export type GridViewport = ReturnType<typeof createGridViewport>;

/** Which cells the grid shows. It counts in whole cells, so no position cuts one off. */
export function createGridViewport({ rpmBreakpoints, tpsBreakpoints }: TableAxes) {
  const axes = { rpmBreakpoints, tpsBreakpoints };
  const store = createStore<ViewportState>(() => ({
    window: { rowIndex: 0, columnIndex: 0, rowCount: 0, columnCount: 0 },
    isFollowingLiveCell: true,
  }));
  /** Kept in view through a resize, until the rider moves the window. */
  let targetCells: CellPosition[] = [];

  function placeWindow(changes: Partial<CellRange>, newTargetCells: CellPosition[]) {
    targetCells = newTargetCells;
    const oldWindow = store.getState().window;
    const window = moveWindowToCells(
      clampWindow({ ...oldWindow, ...changes }, axes),
      axes,
      targetCells,
    );
    if (!isEqual(window, oldWindow)) store.setState({ window });
  }

  const setFollowing = (isFollowingLiveCell: boolean) => store.setState({ isFollowingLiveCell });

  function moveWindow(origin: Partial<CellPosition>) {
    setFollowing(false);
    placeWindow(origin, []);
  }

  return {
    axes,
    store,
    setFollowing,
    moveWindow,
    centerOnCell: (center: CellPosition) =>
      moveWindow(centerWindow(store.getState().window, axes, center)),
    resizeWindow: (rowCount: number, columnCount: number) =>
      placeWindow({ rowCount, columnCount }, targetCells),
    followCell: (liveCell: CellPosition) => placeWindow({}, [liveCell]),
    /** Shows as many of `positions` as fit, and stops following. Does nothing if there are none. */
    revealCells(positions: CellPosition[]) {
      if (positions.length === 0) return;
      setFollowing(false);
      placeWindow({}, positions);
    },
  };
}
