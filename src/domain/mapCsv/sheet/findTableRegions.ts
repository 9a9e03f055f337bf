import { acceptInput, rejectInput, type InputResult } from '../../input/inputResult';
import { isValue } from './cellNumbers';
import type { SheetRow } from './sheet';
import { listBodyRows, listValueColumns } from './tableExtent';
import { isInAnyRegion, type TableRegion } from './tableRegion';

const MAX_TABLE_COUNT = 24;
/** Bounds the time for a sheet that is full of numbers outside tables. */
const MAX_ATTEMPT_COUNT = 500;
/** More than one, because a caption or a damaged row can follow the header. */
const AXIS_PROBE_ROW_COUNT = 3;

/** A run of values in a row, which may be the top axis of a table. */
interface HeaderCandidate {
  headerRow: SheetRow;
  startIndex: number;
  followingRows: SheetRow[];
}

/** The leftmost column of the values below the header; `startIndex` if it has no corner cell. */
function findAxisColumn(candidate: HeaderCandidate, regions: TableRegion[]): number {
  const { headerRow, startIndex, followingRows } = candidate;
  const probeRows = followingRows.slice(0, AXIS_PROBE_ROW_COUNT);
  const isEmpty = (columnIndex: number) =>
    [headerRow, ...probeRows].every(({ fields }) => !fields[columnIndex]);
  const hasValue = (columnIndex: number) =>
    probeRows.some(
      ({ rowIndex, fields }) =>
        isValue(fields[columnIndex]) && !isInAnyRegion(regions, { rowIndex, columnIndex }),
    );

  let columnIndex = startIndex - 1;
  while (columnIndex > 0 && isEmpty(columnIndex)) columnIndex--;
  if (!hasValue(columnIndex)) return startIndex;
  while (hasValue(columnIndex - 1)) columnIndex--;
  return columnIndex;
}

function measureRegion(candidate: HeaderCandidate, regions: TableRegion[]): TableRegion | null {
  const { headerRow, startIndex, followingRows } = candidate;
  let endIndex = startIndex;
  while (isValue(headerRow.fields[endIndex])) endIndex++;
  const axisColumnIndex = findAxisColumn(candidate, regions);
  const bodyRows = listBodyRows(headerRow, followingRows, axisColumnIndex, endIndex);
  const valueColumnIndices = listValueColumns(headerRow, bodyRows, axisColumnIndex);

  const countValues = ({ fields }: SheetRow) =>
    valueColumnIndices.filter((index) => isValue(fields[index])).length;
  const headerValueCount = countValues(headerRow) + Number(axisColumnIndex === startIndex);
  // A title can hold a number, such as a year.
  const isTable =
    headerValueCount >= Math.min(2, valueColumnIndices.length) &&
    bodyRows.some((row) => countValues(row) > 0);
  return isTable ? { headerRow, bodyRows, axisColumnIndex, valueColumnIndices } : null;
}

/** Finds the tables of a sheet, stacked or side by side, in reading order. */
export function findTableRegions(rows: SheetRow[]): InputResult<TableRegion[]> {
  const regions: TableRegion[] = [];
  let attemptCount = 0;
  for (const [index, headerRow] of rows.entries()) {
    const { rowIndex, fields } = headerRow;
    for (const startIndex of fields.keys()) {
      const startsRun = !isValue(fields[startIndex - 1]) && isValue(fields[startIndex]);
      if (!startsRun || isInAnyRegion(regions, { rowIndex, columnIndex: startIndex })) continue;
      const followingRows = rows.slice(index + 1);
      const region = measureRegion({ headerRow, startIndex, followingRows }, regions);
      if (region) regions.push(region);
      if (regions.length > MAX_TABLE_COUNT || ++attemptCount > MAX_ATTEMPT_COUNT) {
        return rejectInput(
          `It has more than ${MAX_TABLE_COUNT} tables, or hundreds of numbers outside a table. Keep only the trim table.`,
        );
      }
    }
  }
  return acceptInput(regions);
}
