import { createContext } from 'react';
import type { CellSelection } from '../../../domain/fuelMap/editing/cellSelection';
import type { CellPosition } from '../../../domain/fuelMap/trimTable';

export interface CellAppearance {
  text: string;
  /** An opaque background on which the palette's `text` is legible. */
  shade: string;
  /** True if `text` is a word or a sign in place of a number. */
  isLabel?: boolean;
}

/** One quantity for each cell. The grid and the overview do not know which quantity it is. */
export type MapLayer = CellAppearance[][];

/** All that the grid and the overview draw of a table. */
export interface GridContent {
  layer: MapLayer;
  selection: CellSelection;
  editedFlags: boolean[][];
  outlierCells: CellPosition[];
}

/** Passes a change to the cells without rendering the scroll views and axes around them. */
export const GridContentContext = createContext<GridContent>({
  layer: [],
  selection: [],
  editedFlags: [],
  outlierCells: [],
});
