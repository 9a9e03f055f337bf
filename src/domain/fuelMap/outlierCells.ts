import {
  getCell,
  isSameCell,
  listCellPositions,
  type CellPosition,
  type TrimTable,
} from './trimTable';

/** The trim points by which an outlier exceeds each neighbour. A wrong sign on ±5 reaches it. */
const MIN_OUTLIER_POINTS = 10;

const NEIGHBOR_STEPS = [
  [-1, 0],
  [1, 0],
  [0, -1],
  [0, 1],
] as const;

/**
 * The neighbours that the cell at `position` is not far above (`sign` 1) or far below (`sign` -1).
 * A slope that leads up to a neighbour is extrapolated, so a gradient or a smooth peak is close.
 */
function listCloseNeighbors(cells: number[][], position: CellPosition, sign: number) {
  const trim = getCell(cells, position);
  const closeNeighbors: CellPosition[] = [];
  for (const [rowStep, columnStep] of NEIGHBOR_STEPS) {
    const rowIndex = position.rowIndex + rowStep;
    const columnIndex = position.columnIndex + columnStep;
    const neighborTrim = cells[rowIndex]?.[columnIndex];
    if (neighborTrim === undefined) continue;
    const outerTrim = cells[rowIndex + rowStep]?.[columnIndex + columnStep] ?? neighborTrim;
    const expectedStep = Math.max(0, sign * (neighborTrim - outerTrim));
    const excess = sign * (trim - neighborTrim) - expectedStep;
    if (excess < MIN_OUTLIER_POINTS) closeNeighbors.push({ rowIndex, columnIndex });
  }
  return closeNeighbors;
}

/**
 * The cells that stand far above or below all their neighbours, alone or as an adjacent pair, row
 * by row. Three or more adjacent cells count as deliberate.
 */
export function findOutlierCells({ cells }: Pick<TrimTable, 'cells'>): CellPosition[] {
  const cellCount = cells.length * (cells[0]?.length ?? 0);
  const isMinority = (groupSize: number) => 2 * groupSize < cellCount;

  function isOutlier(position: CellPosition, sign: number) {
    const [partner, secondPartner] = listCloseNeighbors(cells, position, sign);
    if (!partner) return isMinority(1);
    return (
      !secondPartner &&
      isMinority(2) &&
      listCloseNeighbors(cells, partner, sign).every((other) => isSameCell(other, position))
    );
  }

  return listCellPositions(
    cells,
    (_trim, position) => isOutlier(position, 1) || isOutlier(position, -1),
  );
}
