import { StyleSheet, View } from 'react-native';
import type { CellPosition, CellRange, TableAxes } from '../../domain/fuelMap/trimTable';
import { useLiveCell } from '../../hooks/useLiveCell';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { usePictureGeometry } from './pictureGeometry';

const BORDER_WIDTH = 2;

interface OutlineProps {
  tone: Tone;
  testID?: string;
}

/** Surrounds one cell or a range of cells. A child of `MapPicture`. */
export function CellOutline({
  cells,
  tone,
  testID,
}: OutlineProps & { cells: CellPosition | CellRange }) {
  const { columnPitch, rowPitch, gap } = usePictureGeometry();
  const { rowIndex, columnIndex, rowCount, columnCount } = {
    rowCount: 1,
    columnCount: 1,
    ...cells,
  };
  const frame = {
    // A transform moves the outline without a layout.
    transform: [{ translateX: columnIndex * columnPitch }, { translateY: rowIndex * rowPitch }],
    width: columnCount * columnPitch - gap + 2 * BORDER_WIDTH,
    height: rowCount * rowPitch - gap + 2 * BORDER_WIDTH,
    borderColor: usePalette()[tone],
  };
  return <View testID={testID} style={[styles.outline, frame]} />;
}

/** Follows the live cell by itself, so telemetry renders nothing else of the picture. */
export function LiveCellOutline({ axes, ...outlineProps }: OutlineProps & { axes: TableAxes }) {
  const liveCell = useLiveCell(axes);
  return liveCell && <CellOutline cells={liveCell} {...outlineProps} />;
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    left: -BORDER_WIDTH,
    top: -BORDER_WIDTH,
    pointerEvents: 'none',
    borderWidth: BORDER_WIDTH,
    borderRadius: 5,
  },
});
