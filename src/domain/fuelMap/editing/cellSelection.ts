import { findAxisInterval } from '../interpolation';
import {
  isSameCell,
  listCellPositions,
  mapCells,
  type CellPosition,
  type OperatingPoint,
  type TrimTable,
} from '../trimTable';

/** One flag for each cell of a table. */
export type CellSelection = boolean[][];

/** What a tap on a cell selects: that cell, or one corner of a rectangle. */
type SelectionTool = 'cell' | 'rectangle';

/** A whole row or column. */
export interface TableLine {
  indexKey: keyof CellPosition;
  index: number;
}

export interface SelectionState {
  selection: CellSelection;
  /** Null outside multi-select, where a tap opens the cell. */
  tool: SelectionTool | null;
  /** The first corner of an unfinished rectangle. */
  anchor: CellPosition | null;
  /** The cell that was tapped outside multi-select. */
  openCell: CellPosition | null;
  /** The row or column that the last action selected. */
  lastLine: TableLine | null;
}

export type SelectionAction =
  | { type: 'pressCell' | 'startRectangle'; position: CellPosition }
  | { type: 'toggleLine'; line: TableLine }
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

function createState(selection: CellSelection, tool: SelectionTool | null): SelectionState {
  return { selection, tool, anchor: null, openCell: null, lastLine: null };
}

/** Deselects a fully selected `region`, and selects any other. */
function toggleRegion(
  { selection }: SelectionState,
  region: Region,
  line: TableLine | null = null,
) {
  const extendedSelection = setRegion(selection, region, true);
  return countSelectedCells(extendedSelection) > countSelectedCells(selection)
    ? { ...createState(extendedSelection, 'cell'), lastLine: line }
    : createState(setRegion(selection, region, false), 'cell');
}

function startRectangle({ selection }: SelectionState, anchor: CellPosition): SelectionState {
  return {
    ...createState(setRegion(selection, createRectangle(anchor), true), 'rectangle'),
    anchor,
  };
}

function pressCell(state: SelectionState, position: CellPosition): SelectionState {
  const { tool, anchor, openCell } = state;
  // A second tap can arrive before the open cell's sheet covers the grid.
  if (openCell) return state;
  // The release of the long press that set `anchor` can arrive as a tap.
  if (anchor && isSameCell(anchor, position)) return state;
  if (tool === 'cell') return toggleRegion(state, createRectangle(position));
  if (tool === 'rectangle' && !anchor) return startRectangle(state, position);
  const selection = setRegion(state.selection, createRectangle(position, anchor ?? position), true);
  return anchor
    ? createState(selection, 'cell')
    : { ...createState(selection, null), openCell: position };
}

export function countSelectedCells(selection: CellSelection): number {
  return selection.flat().filter(Boolean).length;
}

export const isOnLine = (position: CellPosition, { indexKey, index }: TableLine) =>
  position[indexKey] === index;

/** The line that was selected last, or else the one that holds a selection of two or more cells. */
export function findSelectedLine({ selection, lastLine }: SelectionState): TableLine | null {
  if (lastLine) return lastLine;
  const [first, ...others] = listCellPositions(selection, Boolean);
  if (!first || others.length === 0) return null;
  const lines = (['rowIndex', 'columnIndex'] as const).map((indexKey) => ({
    indexKey,
    index: first[indexKey],
  }));
  return lines.find((line) => others.every((position) => isOnLine(position, line))) ?? null;
}

/** Nothing selected, on a grid of the size of `cells`. */
export function createSelectionState(cells: unknown[][]): SelectionState {
  return createState(
    mapCells(cells, () => false),
    null,
  );
}

/** Selects the one, two or four cells that the trim at `point` is interpolated from. */
export function selectOperatingPoint(table: TrimTable, point: OperatingPoint): SelectionState {
  function listWeightedIndices(breakpoints: number[], value: number) {
    const { lowerIndex, upperIndex, upperWeight } = findAxisInterval(breakpoints, value);
    return upperWeight > 0 ? [lowerIndex, upperIndex] : [lowerIndex];
  }
  const rowIndices = listWeightedIndices(table.tpsBreakpoints, point.tpsPct);
  const columnIndices = listWeightedIndices(table.rpmBreakpoints, point.rpm);
  const selection = mapCells(
    table.cells,
    (_trim, { rowIndex, columnIndex }) =>
      rowIndices.includes(rowIndex) && columnIndices.includes(columnIndex),
  );
  return createState(selection, 'cell');
}

export function reduceSelection(state: SelectionState, action: SelectionAction): SelectionState {
  switch (action.type) {
    case 'pressCell':
      return pressCell(state, action.position);
    case 'startRectangle':
      return startRectangle(state, action.position);
    case 'toggleLine':
      return toggleRegion(state, (position) => isOnLine(position, action.line), action.line);
    case 'toggleAll':
      return toggleRegion(state, () => true);
    case 'setTool':
      return createState(state.selection, action.tool);
    case 'clear':
      return createSelectionState(state.selection);
  }
}
