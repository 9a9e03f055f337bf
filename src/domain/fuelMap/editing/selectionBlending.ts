import isEqual from 'lodash/isEqual';
import meanBy from 'lodash/meanBy';
import unzip from 'lodash/unzip';
import { getElement } from '../../../utils/getElement';
import type { CellSelection } from './cellSelection';
import { getCell, mapCells, type CellPosition, type TrimTable } from '../trimTable';

export type InterpolationDirection = 'rpm' | 'tps' | 'both';

const RPM_AXIS = { breakpointsKey: 'rpmBreakpoints', indexKey: 'columnIndex' } as const;
const TPS_AXIS = { breakpointsKey: 'tpsBreakpoints', indexKey: 'rowIndex' } as const;
const DIRECTION_AXES = { rpm: [RPM_AXIS], tps: [TPS_AXIS], both: [RPM_AXIS, TPS_AXIS] };

type Axis = typeof RPM_AXIS | typeof TPS_AXIS;

/** A rectangle converges in 2 passes. Only runs that end on each other in a cycle reach the limit. */
const MAX_PASS_COUNT = 32;

/** Two cells on either side of a cell, in its row or column. */
interface Span {
  start: CellPosition;
  end: CellPosition;
  /** The cell's distance from `start` as a fraction of the span, in RPM or TPS. */
  endWeight: number;
}

/** Returns the first and last index of a span, given the selection flags of its row or column. */
type BoundsFinder = (index: number, flags: boolean[]) => [number, number];

const findNeighborBounds: BoundsFinder = (index, flags) => [
  Math.max(index - 1, 0),
  Math.min(index + 1, flags.length - 1),
];

const findRunBounds: BoundsFinder = (index, flags) => {
  const nextGapIndex = flags.indexOf(false, index);
  return [
    flags.lastIndexOf(false, index) + 1,
    (nextGapIndex < 0 ? flags.length : nextGapIndex) - 1,
  ];
};

/** For each selected cell, one span for each of `axes` on which it lies strictly inside its bounds. */
function findSpans(
  table: TrimTable,
  selection: CellSelection,
  axes: Axis[],
  findBounds: BoundsFinder,
): Span[][][] {
  const columns = unzip(selection);
  return mapCells(selection, (isSelected, position) =>
    (isSelected ? axes : []).flatMap((axis) => {
      const index = position[axis.indexKey];
      const flags =
        axis === RPM_AXIS
          ? getElement(selection, position.rowIndex)
          : getElement(columns, position.columnIndex);
      const [startIndex, endIndex] = findBounds(index, flags);
      if (startIndex === index || endIndex === index) return [];
      const breakpoints = table[axis.breakpointsKey];
      const getDistance = (toIndex: number) =>
        getElement(breakpoints, toIndex) - getElement(breakpoints, startIndex);
      return {
        start: { ...position, [axis.indexKey]: startIndex },
        end: { ...position, [axis.indexKey]: endIndex },
        endWeight: getDistance(index) / getDistance(endIndex),
      };
    }),
  );
}

/** Replaces each cell that has spans with the mean of its linear interpolations over them. */
function interpolateSpans(cells: number[][], spans: Span[][][]): number[][] {
  const interpolateSpan = ({ start, end, endWeight }: Span) =>
    getCell(cells, start) * (1 - endWeight) + getCell(cells, end) * endWeight;
  return mapCells(spans, (cellSpans, position) =>
    cellSpans.length === 0 ? getCell(cells, position) : meanBy(cellSpans, interpolateSpan),
  );
}

/**
 * Puts each run of adjacent selected cells on the line between its two ends. In both directions,
 * the end of a row's run can lie inside a column's run, so the passes repeat until nothing changes:
 * the corners of any shape are fixed, and a rectangle becomes bilinear. The result is not rounded.
 */
export function interpolateSelection(
  table: TrimTable,
  selection: CellSelection,
  direction: InterpolationDirection,
): number[][] {
  const spans = findSpans(table, selection, DIRECTION_AXES[direction], findRunBounds);
  let { cells } = table;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const nextCells = interpolateSpans(cells, spans);
    if (isEqual(nextCells, cells)) break;
    cells = nextCells;
  }
  return cells;
}

/**
 * Moves each selected cell halfway to the line between its neighbours, selected or not. An axis with
 * a neighbour on one side only is ignored, so a steady slope is kept up to the table's edge and the
 * full-throttle row is not pulled towards the row before it. The result is not rounded.
 */
export function smoothSelection(table: TrimTable, selection: CellSelection): number[][] {
  const spans = findSpans(table, selection, DIRECTION_AXES.both, findNeighborBounds);
  const targetCells = interpolateSpans(table.cells, spans);
  return mapCells(table.cells, (trim, position) => (trim + getCell(targetCells, position)) / 2);
}
