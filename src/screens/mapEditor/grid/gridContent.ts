import { createContext } from 'react';

export interface CellAppearance {
  text: string;
  /** An opaque background on which the palette's `text` is legible. */
  shade: string;
  /** True if `text` is a word or a sign in place of a number. */
  isLabel?: boolean;
}

/** One quantity for each cell. The grid and the overview do not know which quantity it is. */
export type MapLayer = CellAppearance[][];

/** All that the grid and the overview draw of a cell. */
export interface CellContent extends CellAppearance {
  isEdited: boolean;
  isSelected: boolean;
  isOutlier: boolean;
}

/**
 * Passes a change to the cells without rendering the scroll views and axes around them. A row or a
 * cell keeps its reference until its content changes.
 */
export const GridContentContext = createContext<CellContent[][]>([]);
