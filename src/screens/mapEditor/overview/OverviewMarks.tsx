import Svg, { Path } from 'react-native-svg';
import {
  buildCellMove,
  buildCellShape,
  usePictureGeometry,
} from '../../../components/fuelMap/pictureGeometry';
import { listCellPositions } from '../../../domain/fuelMap/trimTable';
import { usePalette } from '../../../theme/paletteContext';
import type { CellContent } from '../grid/gridContent';

/** The grid's marks in small: outliers are filled, selected cells outlined and edited cells dotted. */
export function OverviewMarks({ content }: { content: CellContent[][] }) {
  const palette = usePalette();
  const geometry = usePictureGeometry();
  const { columnPitch, rowPitch, gap } = geometry;
  const cellShape = buildCellShape(geometry);
  const dotShape = `m${((columnPitch - gap) / 2).toFixed(1)} ${((rowPitch - gap) / 2).toFixed(1)}h0.1`;
  const buildPath = (flagKey: 'isOutlier' | 'isSelected' | 'isEdited', shape: string) =>
    listCellPositions(content, (cell) => cell[flagKey])
      .map((position) => buildCellMove(geometry, position) + shape)
      .join('');
  return (
    <Svg width="100%" height="100%" style={{ position: 'absolute' }}>
      <Path d={buildPath('isOutlier', cellShape)} fill={palette.warning} />
      <Path
        d={buildPath('isSelected', cellShape)}
        fill="none"
        stroke={palette.text}
        strokeWidth={0.5 + gap / 4}
      />
      <Path
        d={buildPath('isEdited', dotShape)}
        stroke={palette.text}
        strokeWidth={1.5 + gap}
        strokeLinecap="round"
      />
    </Svg>
  );
}
