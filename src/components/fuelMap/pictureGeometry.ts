import { createContext, use } from 'react';
import type { CellPosition } from '../../domain/fuelMap/trimTable';

/** A pitch is the size of a cell plus `gap`. */
export interface PictureGeometry {
  columnPitch: number;
  rowPitch: number;
  gap: number;
}

export const PictureGeometryContext = createContext<PictureGeometry | null>(null);

export function usePictureGeometry(): PictureGeometry {
  const geometry = use(PictureGeometryContext);
  if (!geometry) throw new Error('geometry is null: the component is not inside a MapPicture');
  return geometry;
}

/** On lower rows, rounded corners are invisible and triple the length of a path. */
const MIN_ROUNDED_ROW_PITCH = 8;

/** Short numbers make a path quicker to build and to parse. */
const roundLength = (length: number) => Math.round(length * 100) / 100;

/** The relative path commands for a cell, from its top left corner. */
export function buildCellShape({ columnPitch, rowPitch, gap }: PictureGeometry): string {
  const radius =
    rowPitch < MIN_ROUNDED_ROW_PITCH ? 0 : roundLength(Math.min(1.5 * gap, (rowPitch - gap) / 3));
  const width = roundLength(columnPitch - gap - 2 * radius);
  const height = roundLength(rowPitch - gap - 2 * radius);
  if (radius === 0) return `h${width}v${height}h${-width}z`;
  const buildCorner = (xSign: number, ySign: number) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  return [
    `m${radius} 0h${width}${buildCorner(1, 1)}v${height}${buildCorner(-1, 1)}`,
    `h${-width}${buildCorner(-1, -1)}v${-height}${buildCorner(1, -1)}z`,
  ].join('');
}

/** The path command that moves to the top left corner of a cell. */
export function buildCellMove(geometry: PictureGeometry, position: CellPosition): string {
  const x = roundLength(position.columnIndex * geometry.columnPitch);
  return `M${x} ${roundLength(position.rowIndex * geometry.rowPitch)}`;
}
