import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Size } from '../../../hooks/useLayoutSize';
import { usePalette } from '../../../theme/paletteContext';
import { FONT_FAMILIES } from '../../../theme/typography';
import { CELL_MARGIN, CELL_RADIUS } from './gridMetrics';

const BORDER_WIDTH = 2;
/** The largest at which "+50" and "14.7" fit the narrowest cell. */
const MAX_FONT_SCALE = 1.25;

/** The shades are few, and an inline style would be resolved again for every cell. */
export const getShadeStyle = memoize(
  (backgroundColor: string) => StyleSheet.create({ shade: { backgroundColor } }).shade,
);

export type CellStyles = ReturnType<typeof useCellStyles>;

/**
 * Sizes are explicit, so that a changed number needs no layout outside its own cell. The font
 * scale is applied here, because the system would also scale the line height that centres the text.
 */
export function useCellStyles(cellPitch: Size) {
  const palette = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const width = cellPitch.width - 2 * CELL_MARGIN;
  const height = cellPitch.height - 2 * CELL_MARGIN;
  return useMemo(
    () =>
      StyleSheet.create({
        cell: {
          position: 'static',
          width,
          height,
          margin: CELL_MARGIN,
          borderRadius: CELL_RADIUS,
          color: palette.text,
          fontFamily: FONT_FAMILIES.mono,
          fontSize: 15 * fontScale,
          lineHeight: height,
          textAlign: 'center',
        },
        longText: { fontSize: 13 * fontScale },
        label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12 * fontScale },
        outlined: { borderWidth: BORDER_WIDTH, lineHeight: height - 2 * BORDER_WIDTH },
        outlier: { borderColor: palette.warning },
        selected: { borderColor: palette.text },
      }),
    [palette, fontScale, width, height],
  );
}
