import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import unzip from 'lodash/unzip';
import { getElement } from '../../../utils/getElement';
import type { TrimTable } from '../../fuelMap/trimTable';
import { acceptInput, rejectInput, type InputResult } from '../../input/inputResult';
import { isNumber, isValue } from '../sheet/cellNumbers';
import { describeCell, getSheetCell, type SheetRow } from '../sheet/sheet';
import type { TableLabels } from '../sheet/tableLabels';
import {
  formatRegion,
  MAX_SOURCE_BREAKPOINT_COUNT as MAX_COUNT,
  type TableRegion,
} from '../sheet/tableRegion';
import { readRpmAxis, readTpsAxis, type SheetAxis } from './axisValues';
import { findOrientation } from './orientation';
import { readTrims } from './trimValues';

export const LAYOUT_MESSAGE =
  'A trim table has RPM and throttle in its top row and left column, and a label or nothing in the corner.';

export interface TableReading {
  /** Both axes searchScale. It may have decimals, and more breakpoints than a map. */
  table: TrimTable;
  /** How the text was understood, as sentences for the rider. */
  interpretations: string[];
}

const listValueCells = (row: SheetRow, { valueColumnIndices }: TableRegion) =>
  valueColumnIndices.map((columnIndex) => getSheetCell(row, columnIndex));

function extractAxes(region: TableRegion): InputResult<[top: SheetAxis, left: SheetAxis]> {
  const { headerRow, bodyRows, axisColumnIndex } = region;
  const cornerCell = getSheetCell(headerRow, axisColumnIndex);
  const leftCells = bodyRows.map((row) => getSheetCell(row, axisColumnIndex));
  let topCells = listValueCells(headerRow, region);
  if (Math.max(topCells.length, leftCells.length) > MAX_COUNT) {
    return rejectInput(
      `The table has more than ${MAX_COUNT} ${leftCells.length > MAX_COUNT ? 'rows' : 'columns'}. Use a trim table of up to ${MAX_COUNT} × ${MAX_COUNT}.`,
    );
  }
  if (isValue(cornerCell.text)) {
    if (topCells.at(-1)?.text) return rejectInput(`${describeCell(cornerCell)} ${LAYOUT_MESSAGE}`);
    // A header without a corner cell starts, and ends, one column early.
    topCells = [cornerCell, ...topCells.slice(0, -1)];
  }

  const invalidCell = [...topCells, ...leftCells].find(({ text }) => !isNumber(text));
  if (invalidCell) {
    const advice = invalidCell.isMissing
      ? 'A row is longer than the top row. If the trims have decimal commas, separate the cells with semicolons or tabs.'
      : 'Each row and column needs its RPM or throttle as a number.';
    return rejectInput(`${describeCell(invalidCell)} ${advice}`);
  }
  return acceptInput([
    { name: 'top row', cells: topCells },
    { name: 'left column', cells: leftCells },
  ]);
}

/** Reverses `elements` if their monotonic `breakpoints` descend. */
function orderByAxis<Element>(elements: Element[], breakpoints: number[]): Element[] {
  const isDescending = getElement(breakpoints, 0) > Math.min(...breakpoints);
  return isDescending ? [...elements].reverse() : elements;
}

export function readTable(region: TableRegion, labels: TableLabels): InputResult<TableReading> {
  const axes = extractAxes(region);
  if (!axes.isValid) return axes;
  // Before the axes are judged: correcting those of a VE table would be wasted work.
  const cellRows = region.bodyRows.map((row) => listValueCells(row, region));
  const values = readTrims(cellRows, labels);
  if (!values.isValid) return values;
  const orientation = findOrientation(...axes.value, labels.captions);
  if (!orientation.isValid) return orientation;
  const { rpmAxis, tpsAxis, rpmScaleExponent } = orientation.value;
  const rpm = readRpmAxis(rpmAxis, rpmScaleExponent);
  if (!rpm.isValid) return rpm;
  const tps = readTpsAxis(tpsAxis);
  if (!tps.isValid) return tps;

  const { trims } = values.value;
  const rows = orderByAxis(
    rpmAxis.name === 'top row' ? trims : unzip(trims),
    tps.value.breakpoints,
  );
  return acceptInput({
    table: {
      rpmBreakpoints: sortBy(rpm.value.breakpoints),
      tpsBreakpoints: sortBy(tps.value.breakpoints),
      cells: rows.map((row) => orderByAxis(row, rpm.value.breakpoints)),
    },
    interpretations: compact([
      `Cells ${formatRegion(region)}, with RPM in the ${rpmAxis.name}.`,
      ...[rpm, tps, values].map(({ value }) => value.interpretation),
    ]),
  });
}
