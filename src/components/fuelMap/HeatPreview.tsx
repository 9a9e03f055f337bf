import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getHeatColor } from '../../theme/heat';
import { usePalette } from '../../theme/paletteContext';

/** Shades per sign. The cells of one shade share a path, so 256 cells need at most 13 views. */
const SHADE_COUNT = 6;

interface HeatPreviewProps {
  cells: number[][];
  /** The magnitude that is shaded at full intensity. */
  fullScaleTrim: number;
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

/** A table's heat shades without its numbers. Decorative: the text beside it carries the facts. */
export const HeatPreview = memo(function HeatPreview(props: HeatPreviewProps) {
  const { cells, fullScaleTrim, width, height, gap = 0 } = props;
  const palette = usePalette();
  const columnPitch = (width + gap) / (cells[0]?.length ?? 1);
  const rowPitch = (height + gap) / cells.length;
  const radius = Math.min(1.5 * gap, (rowPitch - gap) / 3);
  const outline = buildCellOutline(columnPitch - gap, rowPitch - gap, radius);

  const shadeStep = fullScaleTrim / SHADE_COUNT;
  const pathsByShade = new Map<number, string>();
  cells.forEach((row, rowIndex) =>
    row.forEach((trim, columnIndex) => {
      const shade = Math.sign(trim) * Math.ceil(Math.abs(trim) / shadeStep);
      const cellPath = `M${columnIndex * columnPitch} ${rowIndex * rowPitch}${outline}`;
      pathsByShade.set(shade, (pathsByShade.get(shade) ?? '') + cellPath);
    }),
  );

  return (
    <Svg aria-hidden width={width} height={height}>
      {[...pathsByShade].map(([shade, path]) => (
        <Path
          key={shade}
          d={path}
          fill={
            shade === 0 ? palette.raised : getHeatColor(palette, shade * shadeStep, fullScaleTrim)
          }
        />
      ))}
    </Svg>
  );
});
