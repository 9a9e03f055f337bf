import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import type { CellSelection } from '../../../domain/fuelMap/editing/cellSelection';
import { getCell, mapCells, type CellPosition } from '../../../domain/fuelMap/trimTable';
import { useServices } from '../../../hooks/useServices';
import type { ReadonlyStore } from '../../../store/readonlyStore';
import type { GridViewport } from './useGridViewport';

/** Long enough for the cells in view to be painted, and too short to scroll to another. */
const OFFSCREEN_DELAY_MS = 50;

export interface CellAppearance {
  text: string;
  /** An opaque background on which the palette's `text` is legible. */
  shade: string;
  /** Shows the dot of an unsaved cell. */
  isEdited: boolean;
}

type CellState = CellAppearance & { isSelected: boolean };

export type CellStore = ReadonlyStore<{ cells: CellState[][] }>;

function combineCells(layer: CellAppearance[][], selection: CellSelection): CellState[][] {
  return mapCells(layer, ({ text, shade, isEdited }, position) => ({
    text,
    shade,
    isEdited,
    isSelected: getCell(selection, position),
  }));
}

const areCellsEqual = (first: CellState, second: CellState) =>
  first.text === second.text &&
  first.shade === second.shade &&
  first.isEdited === second.isEdited &&
  first.isSelected === second.isSelected;

/**
 * Passes `layer` and `selection` to the cells, so that a change renders only the cells that
 * differ. Those in view are painted first; the rest, most of a large table, follow.
 */
export function useCellStore(
  layer: CellAppearance[][],
  selection: CellSelection,
  viewport: GridViewport,
): CellStore {
  const { clock } = useServices();
  const [store] = useState(() => createStore(() => ({ cells: combineCells(layer, selection) })));

  useLayoutEffect(() => {
    const newCells = combineCells(layer, selection);
    function updateCells(isIncluded: (position: CellPosition) => boolean) {
      const cells = mapCells(store.getState().cells, (oldCell, position) => {
        const newCell = getCell(newCells, position);
        return !areCellsEqual(oldCell, newCell) && isIncluded(position) ? newCell : oldCell;
      });
      store.setState({ cells });
    }
    updateCells(viewport.createVisibilityTest(0.5));
    return clock.startTimer(OFFSCREEN_DELAY_MS, () => updateCells(() => true));
  }, [clock, store, layer, selection, viewport]);

  return store;
}
