import { memo } from 'react';
import { mapCells } from '../../domain/fuelMap/trimTable';
import { getHeatColor } from '../../theme/heat';
import { usePalette } from '../../theme/paletteContext';
import { MapPicture, type MapPictureSize } from './MapPicture';

/** Shades per sign, so that 256 cells need at most 13 paths. */
const SHADE_COUNT = 6;

interface HeatPreviewProps extends MapPictureSize {
  cells: number[][];
  /** The magnitude that is shaded at full intensity. */
  fullScaleTrim: number;
}

/** A table's heat shades without its numbers. */
export const HeatPreview = memo(function HeatPreview(props: HeatPreviewProps) {
  const { cells, fullScaleTrim, ...size } = props;
  const palette = usePalette();
  const shadeStep = fullScaleTrim / SHADE_COUNT;
  const colors = mapCells(cells, (trim) => {
    const shade = Math.sign(trim) * Math.ceil(Math.abs(trim) / shadeStep);
    return shade === 0 ? palette.raised : getHeatColor(palette, shade * shadeStep, fullScaleTrim);
  });
  return <MapPicture colors={colors} {...size} />;
});
