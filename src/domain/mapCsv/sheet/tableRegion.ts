import { getElement } from '../../../utils/getElement';
import type { CellPosition } from '../../fuelMap/trimTable';
import { formatAddress, type SheetRow } from './sheet';

export const MAX_SOURCE_BREAKPOINT_COUNT = 128;

/** The rows and columns of a sheet that form one table. Neither list is empty. */
export interface TableRegion {
  headerRow: SheetRow;
  bodyRows: SheetRow[];
  axisColumnIndex: number;
  valueColumnIndices: number[];
}

function getCorners({ headerRow, bodyRows, axisColumnIndex, valueColumnIndices }: TableRegion) {
  return {
    start: { rowIndex: headerRow.rowIndex, columnIndex: axisColumnIndex },
    end: {
      rowIndex: getElement(bodyRows, bodyRows.length - 1).rowIndex,
      columnIndex: getElement(valueColumnIndices, valueColumnIndices.length - 1),
    },
  };
}

export function isInAnyRegion(regions: TableRegion[], { rowIndex, columnIndex }: CellPosition) {
  return regions
    .map(getCorners)
    .some(
      ({ start, end }) =>
        rowIndex >= start.rowIndex &&
        rowIndex <= end.rowIndex &&
        columnIndex >= start.columnIndex &&
        columnIndex <= end.columnIndex,
    );
}

/** "A3:J46". */
export function formatRegion(region: TableRegion): string {
  const { start, end } = getCorners(region);
  return `${formatAddress(start)}:${formatAddress(end)}`;
}
