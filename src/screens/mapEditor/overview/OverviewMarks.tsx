import { use } from 'react';
import Svg, { Path } from 'react-native-svg';
import {
  buildCellMove,
  buildCellShape,
  usePictureGeometry,
} from '../../../components/fuelMap/pictureGeometry';
import { listCellPositions, type CellPosition } from '../../../domain/fuelMap/trimTable';
import { usePalette } from '../../../theme/paletteContext';
import { GridContentContext } from '../grid/gridContent';

/** The grid's marks in small: outliers are filled, selected cells outlined and edited cells dotted. */
export function OverviewMarks() {
  const palette = usePalette();
  const geometry = usePictureGeometry();
  const { selection, editedFlags, outlierCells } = use(GridContentContext);
  const { columnPitch, rowPitch, gap } = geometry;
  const cellShape = buildCellShape(geometry);
  const dotShape = `m${((columnPitch - gap) / 2).toFixed(1)} ${((rowPitch - gap) / 2).toFixed(1)}h0.1`;
  const buildPath = (positions: CellPosition[], shape: string) =>
    positions.map((position) => buildCellMove(geometry, position) + shape).join('');
  return (
    <Svg width="100%" height="100%" style={{ position: 'absolute' }}>
      <Path d={buildPath(outlierCells, cellShape)} fill={palette.warning} />
      <Path
        d={buildPath(listCellPositions(selection, Boolean), cellShape)}
        fill="none"
        stroke={palette.text}
        strokeWidth={0.5 + gap / 4}
      />
      <Path
        d={buildPath(listCellPositions(editedFlags, Boolean), dotShape)}
        stroke={palette.text}
        strokeWidth={1.5 + gap}
        strokeLinecap="round"
      />
    </Svg>
  );
}
