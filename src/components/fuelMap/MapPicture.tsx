import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

export interface MapPictureSize {
  width: number;
  height: number;
  /** Separates the cells and rounds their corners. */
  gap?: number;
}

/** The relative path commands for a cell, from its top left corner. */
function buildCellOutline(width: number, height: number, radius: number) {
  if (radius === 0) return `h${width}v${height}h${-width}z`;
  const buildCorner = (xSign: number, ySign: number) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  const [sideWidth, sideHeight] = [width - 2 * radius, height - 2 * radius];
  return [
    `m${radius} 0h${sideWidth}${buildCorner(1, 1)}v${sideHeight}${buildCorner(-1, 1)}`,
    `h${-sideWidth}${buildCorner(-1, -1)}v${-sideHeight}${buildCorner(1, -1)}z`,
  ].join('');
}

/**
 * A whole map, one colour for each cell. Decorative: the text beside it carries the facts. The
 * cells of one colour share a path, because each path is a native view.
 */
export const MapPicture = memo(function MapPicture(props: MapPictureSize & { colors: string[][] }) {
  const { colors, width, height, gap = 0 } = props;
  const columnPitch = (width + gap) / (colors[0]?.length ?? 1);
  const rowPitch = (height + gap) / colors.length;
  const radius = Math.min(1.5 * gap, (rowPitch - gap) / 3);
  const outline = buildCellOutline(columnPitch - gap, rowPitch - gap, radius);

  const pathsByColor = new Map<string, string>();
  colors.forEach((row, rowIndex) =>
    row.forEach((color, columnIndex) => {
      const cellPath = `M${columnIndex * columnPitch} ${rowIndex * rowPitch}${outline}`;
      pathsByColor.set(color, (pathsByColor.get(color) ?? '') + cellPath);
    }),
  );

  return (
    <Svg aria-hidden width={width} height={height}>
      {[...pathsByColor].map(([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
});
