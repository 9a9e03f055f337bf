import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getElement } from '../../utils/getElement';
import type { NumberRule } from '../input/numberInput';

/** Fuel trims in percent. `cells` has one row per TPS breakpoint and one column per RPM breakpoint. */
export interface TrimTable {
  rpmBreakpoints: number[];
  tpsBreakpoints: number[];
  cells: number[][];
}

export type TableAxes = Pick<TrimTable, 'rpmBreakpoints' | 'tpsBreakpoints'>;

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

/** A rectangle of cells, from its top left one. */
export interface CellRange extends CellPosition {
  rowCount: number;
  columnCount: number;
}

export interface OperatingPoint {
  rpm: number;
  tpsPct: number;
}

export const MAX_BREAKPOINT_COUNT = 16;
export const TRIM_RULE: NumberRule = { min: -50, max: 50, decimalPlaces: 0 };
/** From this throttle, removing fuel can damage the engine. */
export const HIGH_LOAD_TPS_PCT = 50;

/** A half rounds toward more fuel. Adding 0 turns -0 into 0. */
export const roundTrim = (trim: number) => Math.round(trim) + 0;

/** Drops every other field, such as the id and name of a `FuelMap`. */
export function pickTrimTable({ rpmBreakpoints, tpsBreakpoints, cells }: TrimTable): TrimTable {
  return { rpmBreakpoints, tpsBreakpoints, cells };
}

export function getCell<Cell>(cells: Cell[][], { rowIndex, columnIndex }: CellPosition): Cell {
  return getElement(getElement(cells, rowIndex), columnIndex);
}

export function mapCells<Cell, Result>(
  cells: Cell[][],
  transformCell: (cell: Cell, position: CellPosition) => Result,
): Result[][] {
  return cells.map((row, rowIndex) =>
    row.map((cell, columnIndex) => transformCell(cell, { rowIndex, columnIndex })),
  );
}

/** The positions of the cells that pass `isIncluded`, row by row. */
export function listCellPositions<Cell>(
  cells: Cell[][],
  isIncluded: (cell: Cell, position: CellPosition) => boolean,
): CellPosition[] {
  return mapCells(cells, (cell, position) =>
    isIncluded(cell, position) ? position : null,
  ).flatMap((row) => row.filter((position) => position !== null));
}

export function isSameCell(first: CellPosition, second: CellPosition): boolean {
  return first.rowIndex === second.rowIndex && first.columnIndex === second.columnIndex;
}

/** Returns a copy of `cells` with `trim` at `position`. */
export function setCell(cells: number[][], position: CellPosition, trim: number): number[][] {
  return mapCells(cells, (oldTrim, other) => (isSameCell(other, position) ? trim : oldTrim));
}

export interface TrimChange {
  position: CellPosition;
  oldTrim: number;
  newTrim: number;
}

/** The cells that differ between two grids of one size, row by row. */
export function listTrimChanges(oldCells: number[][], newCells: number[][]): TrimChange[] {
  return mapCells(oldCells, (oldTrim, position) => ({
    position,
    oldTrim,
    newTrim: getCell(newCells, position),
  }))
    .flat()
    .filter(({ oldTrim, newTrim }) => oldTrim !== newTrim);
}

export function listChangedCells(oldCells: number[][], newCells: number[][]): CellPosition[] {
  return listCellPositions(oldCells, (trim, position) => trim !== getCell(newCells, position));
}

/** The compact JSON text `[rpmBreakpoints,tpsBreakpoints,cells]`. */
export function serializeTrimTable({ rpmBreakpoints, tpsBreakpoints, cells }: TrimTable): string {
  return JSON.stringify([rpmBreakpoints, tpsBreakpoints, cells]);
}

export function deserializeTrimTable(json: string): TrimTable {
  const [rpmBreakpoints, tpsBreakpoints, cells] = JSON.parse(json) as [
    number[],
    number[],
    number[][],
  ];
  return { rpmBreakpoints, tpsBreakpoints, cells };
}

/** The lowercase hex SHA-256 of `json`. */
export const hashSerializedTable = (json: string) => bytesToHex(sha256(utf8ToBytes(json)));

export const hashTrimTable = (table: TrimTable) => hashSerializedTable(serializeTrimTable(table));

export function haveSameGridSize(first: TrimTable, second: TrimTable): boolean {
  return (
    first.rpmBreakpoints.length === second.rpmBreakpoints.length &&
    first.tpsBreakpoints.length === second.tpsBreakpoints.length
  );
}

/** Columns × rows, such as "16 × 10". */
export function formatGridSize(table: TrimTable): string {
  return `${table.rpmBreakpoints.length} × ${table.tpsBreakpoints.length}`;
}
