import { mapCells, type CellPosition } from '../trimTable';

/** One flag for each cell of a table. */
export type CellSelection = boolean[][];

/** What a tap on a cell selects: that cell, or one corner of a rectangle. */
type SelectionTool = 'cell' | 'rectangle';

export interface SelectionState {
  selection: CellSelection;
  /** Null outside multi-select, where a tap opens the cell. */
  tool: SelectionTool | null;
  /** The first corner of an unfinished rectangle. */
  anchor: CellPosition | null;
  /** The cell that was tapped outside multi-select. */
  openCell: CellPosition | null;
}

export type SelectionAction =
  | { type: 'pressCell' | 'startRectangle'; position: CellPosition }
  | { type: 'toggleRow' | 'toggleColumn'; index: number }
  | { type: 'setTool'; tool: SelectionTool }
  | { type: 'toggleAll' | 'clear' };

type Region = (position: CellPosition) => boolean;

function createRectangle(corner: CellPosition, oppositeCorner = corner): Region {
  const isBetween = (index: number, first: number, second: number) =>
    index >= Math.min(first, second) && index <= Math.max(first, second);
  return ({ rowIndex, columnIndex }) =>
    isBetween(rowIndex, corner.rowIndex, oppositeCorner.rowIndex) &&
    isBetween(columnIndex, corner.columnIndex, oppositeCorner.columnIndex);
}

function setRegion(selection: CellSelection, region: Region, isSelected: boolean): CellSelection {
  return mapCells(selection, (flag, position) => (region(position) ? isSelected : flag));
}

/** Deselects a fully selected `region`, and selects any other. */
function toggleRegion({ selection, tool }: SelectionState, region: Region): SelectionState {
  const extendedSelection = setRegion(selection, region, true);
  const isExtended = countSelectedCells(extendedSelection) > countSelectedCells(selection);
  return {
    selection: isExtended ? extendedSelection : setRegion(selection, region, false),
    tool: tool ?? 'cell',
    anchor: null,
    openCell: null,
  };
}

function startRectangle(state: SelectionState, anchor: CellPosition): SelectionState {
  const selection = setRegion(state.selection, createRectangle(anchor), true);
  return { selection, tool: 'rectangle', anchor, openCell: null };
}

function pressCell(state: SelectionState, position: CellPosition): SelectionState {
  const { tool, anchor, openCell } = state;
  // A second tap can arrive before the open cell's sheet covers the grid.
  if (openCell) return state;
  if (tool === 'cell') return toggleRegion(state, createRectangle(position));
  if (tool === 'rectangle' && !anchor) return startRectangle(state, position);
  const selection = setRegion(state.selection, createRectangle(position, anchor ?? position), true);
  return { selection, tool, anchor: null, openCell: tool === null ? position : null };
}

export function countSelectedCells(selection: CellSelection): number {
  return selection.flat().filter(Boolean).length;
}

/** Nothing selected, on a grid of the size of `cells`. */
export function createSelectionState(cells: unknown[][]): SelectionState {
  return { selection: mapCells(cells, () => false), tool: null, anchor: null, openCell: null };
}

export function reduceSelection(state: SelectionState, action: SelectionAction): SelectionState {
  switch (action.type) {
    case 'pressCell':
      return pressCell(state, action.position);
    case 'startRectangle':
      return startRectangle(state, action.position);
    case 'toggleRow':
      return toggleRegion(state, ({ rowIndex }) => rowIndex === action.index);
    case 'toggleColumn':
      return toggleRegion(state, ({ columnIndex }) => columnIndex === action.index);
    case 'toggleAll':
      return toggleRegion(state, () => true);
    case 'setTool':
      return { ...state, tool: action.tool, anchor: null, openCell: null };
    case 'clear':
      return createSelectionState(state.selection);
  }
}
