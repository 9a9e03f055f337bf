import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  buildCellMove,
  buildCellShape,
  PictureGeometryContext,
  usePictureGeometry,
} from './pictureGeometry';

export interface MapPictureSize {
  width: number;
  height: number;
  /** Separates the cells and rounds their corners. */
  gap?: number;
}

interface MapPictureProps extends MapPictureSize {
  colors: string[][];
  /** Overlays such as `CellOutline`. While `colors` keeps its reference, they redraw no cell. */
  children?: ReactNode;
}

/** An edit of one cell changes two paths. */
const MemoizedPath = memo(Path);

/** The cells of one colour share a path, because each path is a native view. */
const CellPaths = memo(function CellPaths({ colors, width, height }: MapPictureProps) {
  const geometry = usePictureGeometry();
  const shape = buildCellShape(geometry);
  const pathsByColor = new Map<string, string>();
  colors.forEach((row, rowIndex) =>
    row.forEach((color, columnIndex) => {
      const cellPath = buildCellMove(geometry, { rowIndex, columnIndex }) + shape;
      pathsByColor.set(color, (pathsByColor.get(color) ?? '') + cellPath);
    }),
  );

  return (
    <Svg width={width} height={height}>
      {[...pathsByColor].map(([color, path]) => (
        <MemoizedPath key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
});

/** A whole map, one colour for each cell. Decorative: the text beside it carries the facts. */
export function MapPicture({ colors, width, height, gap = 0, children }: MapPictureProps) {
  const columnPitch = (width + gap) / (colors[0]?.length ?? 1);
  const rowPitch = (height + gap) / colors.length;
  const geometry = useMemo(() => ({ columnPitch, rowPitch, gap }), [columnPitch, rowPitch, gap]);
  return (
    <View aria-hidden style={{ width, height }}>
      <PictureGeometryContext value={geometry}>
        <CellPaths colors={colors} width={width} height={height} />
        {children}
      </PictureGeometryContext>
    </View>
  );
}
