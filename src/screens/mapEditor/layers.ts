import { CELL_MESSAGES } from '../../constants/suggestionMessages';
import type { DisplayUnit } from '../../domain/display/units';
import { mapCells } from '../../domain/fuelMap/trimTable';
import type { CellReview } from '../../domain/trimSuggestion/cellReview';
import { getStatusShades, getTrimColorScale } from '../../theme/heat';
import type { Palette } from '../../theme/palette';
import { formatSigned } from '../../utils/format';
import type { CellAppearance, MapLayer } from './grid/gridContent';
import { formatMeasuredMixture } from './tuning/tuningTexts';

export type LayerName = 'change' | 'measured' | 'trim';

export function createTrimLayer({
  cells,
  palette,
}: {
  cells: number[][];
  palette: Palette;
}): MapLayer {
  return mapCells(cells, (trim) => getTrimAppearance(trim, palette));
}

function getTrimAppearance(trim: number, palette: Palette): CellAppearance {
  return { text: formatSigned(trim), shade: getTrimColorScale(palette)(trim) };
}

/** Shaded by the fuel that is missing, so a lean cell has the colour of the change that it needs. */
export function createMeasuredLayer(
  reviews: CellReview[][],
  palette: Palette,
  mixtureUnit: DisplayUnit,
): MapLayer {
  function getShade({ reason, mixture, measuredAfr, targetAfr, isLeanUnderLoad }: CellReview) {
    if (isLeanUnderLoad || reason === 'leanPastMeasuring') return getStatusShades(palette).danger;
    if (reason === 'closedLoop') return palette.border;
    if (measuredAfr === null || targetAfr === null) return palette.card;
    if (mixture === 'onTarget') return getStatusShades(palette).success;
    return getTrimColorScale(palette)(Math.round((measuredAfr / targetAfr - 1) * 100));
  }
  return mapCells(reviews, (cell) => ({
    text: formatMeasuredMixture(cell, mixtureUnit),
    shade: getShade(cell),
    isLabel: cell.measuredAfr === null,
  }));
}

/** A number is a pending change, or 0 for a cell that is on target. Any other cell has a label. */
export function createChangeLayer(reviews: CellReview[][], palette: Palette): MapLayer {
  const shades = { ...getStatusShades(palette), secondary: palette.card };
  return mapCells(reviews, ({ status, pendingChange, change, isLeanUnderLoad }) => {
    if (pendingChange !== 0) return getTrimAppearance(pendingChange, palette);
    const isApplied = status === 'applied';
    const { label, tone } = CELL_MESSAGES[isLeanUnderLoad && !isApplied ? 'leanAtTimes' : status];
    const shade = status === 'closedLoop' && !isLeanUnderLoad ? palette.border : shades[tone];
    return {
      text: label ?? '0',
      shade: isApplied ? getTrimColorScale(palette)(change) : shade,
      isLabel: label !== undefined,
    };
  });
}
