import { applyProposals, type CellAnalysis } from '../../domain/trimSuggestion/cellAnalysis';
import { OWN_DATA } from '../../domain/trimSuggestion/thresholds';
import { getCell, mapCells } from '../../domain/fuelMap/trimTable';
import { formatInUnit, type DisplayUnit } from '../../domain/display/units';
import type { Tuning } from '../../services/tuning/tuningStore';
import { getCoverageShade, getTrimColorScale } from '../../theme/heat';
import type { Palette } from '../../theme/palette';
import { formatSigned, MISSING_VALUE } from '../../utils/format';
import { getElement } from '../../utils/getElement';
import type { CellAppearance, MapLayer } from './grid/gridContent';

export type LayerName = keyof typeof LAYER_FACTORIES;

interface LayerInputs {
  /** The draft's trims. */
  cells: number[][];
  palette: Palette;
  tuning: Tuning;
  mixtureUnit: DisplayUnit;
}

export function createTrimLayer({
  cells,
  palette,
}: Pick<LayerInputs, 'cells' | 'palette'>): MapLayer {
  const getShade = getTrimColorScale(palette);
  return mapCells(cells, (trim) => ({
    text: formatSigned(trim),
    shade: getShade(trim),
  }));
}

type SessionCell = CellAnalysis & { targetAfr: number; suggestedChange: number };

/** `describeCell` is called for the enabled rows, and returns null if it has nothing to show. */
function createSessionLayer(
  { cells, palette, tuning }: LayerInputs,
  describeCell: (cell: SessionCell) => CellAppearance | null,
): MapLayer {
  const suggestedCells = applyProposals(cells, tuning.cellAnalyses);
  return mapCells(cells, (trim, position) => {
    const { afr: targetAfr, isEnabled } = getElement(tuning.targets, position.rowIndex);
    const suggestedChange = getCell(suggestedCells, position) - trim;
    const cell = { ...getCell(tuning.cellAnalyses, position), targetAfr, suggestedChange };
    return {
      text: isEnabled ? MISSING_VALUE : 'off',
      shade: palette.card,
      ...(isEnabled && describeCell(cell)),
    };
  });
}

/** Shaded by the fuel that is missing, so a lean cell has the colour of the change that it needs. */
function createMeasuredLayer(inputs: LayerInputs) {
  const getShade = getTrimColorScale(inputs.palette);
  return createSessionLayer(inputs, ({ measuredAfr, targetAfr }) => {
    if (measuredAfr === null) return null;
    const shade = getShade(Math.round((measuredAfr / targetAfr - 1) * 100));
    return { text: formatInUnit(measuredAfr, inputs.mixtureUnit), shade };
  });
}

function formatCoverage(seconds: number): string {
  if (seconds < 1) return '<1s';
  return seconds < 100 ? `${Math.floor(seconds)}s` : `${Math.round(seconds / 60)}m`;
}

/** A cell with too little data for a suggestion stays blank, as in the other ride layers. */
function createCoverageLayer(inputs: LayerInputs) {
  return createSessionLayer(
    inputs,
    ({ coverageSeconds, proposal }) =>
      proposal && {
        text: formatCoverage(coverageSeconds),
        shade: getCoverageShade(inputs.palette, coverageSeconds / OWN_DATA.ampleWeight),
      },
  );
}

function createChangeLayer(inputs: LayerInputs) {
  const getShade = getTrimColorScale(inputs.palette);
  return createSessionLayer(
    inputs,
    ({ proposal, suggestedChange }) =>
      proposal && { text: formatSigned(suggestedChange), shade: getShade(suggestedChange) },
  );
}

export const LAYER_FACTORIES = {
  trim: createTrimLayer,
  measured: createMeasuredLayer,
  coverage: createCoverageLayer,
  change: createChangeLayer,
};
