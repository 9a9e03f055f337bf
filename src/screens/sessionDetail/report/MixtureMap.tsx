import { useMemo } from 'react';
import { MapPicture } from '../../../components/fuelMap/MapPicture';
import { mapCells } from '../../../domain/fuelMap/trimTable';
import { filterByState, type CellState } from '../../../domain/report/reportCells';
import type { TuneReport } from '../../../domain/report/sessionReport';
import { applyOpacity, DARK_PALETTE, type Palette } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';
import { Figure } from './Figure';

const STATE_LABELS: [CellState, string][] = [
  ['rich', 'Rich'],
  ['onTarget', 'On target'],
  ['lean', 'Lean'],
  ['closedLoop', 'Closed loop'],
  ['rowOff', 'Switched off'],
  ['notMeasured', 'Not ridden'],
];
/** In the legend only if the ride has such a cell. */
const RARE_STATES: CellState[] = ['closedLoop', 'rowOff'];

/** On target is dimmed, so that it differs from lean in lightness as well as in hue. */
const getStateColors = (palette: Palette): Record<CellState, string> => ({
  rich: palette.lessFuel,
  onTarget: applyOpacity(DARK_PALETTE.success, palette.isDark ? 0.45 : 0.6),
  lean: palette.accentFill,
  closedLoop: applyOpacity(palette.secondary, 0.7),
  rowOff: applyOpacity(palette.secondary, 0.35),
  notMeasured: palette.isDark ? palette.border : palette.raised,
});

const listEnds = (breakpoints: number[]) => [Math.min(...breakpoints), Math.max(...breakpoints)];

export function MixtureMap({ tune: { axes, cells } }: { tune: TuneReport }) {
  const { rpmBreakpoints, tpsBreakpoints } = axes;
  const palette = usePalette();
  const stateColors = useMemo(() => getStateColors(palette), [palette]);
  const colors = useMemo(
    () => mapCells(cells, ({ state }) => stateColors[state]),
    [cells, stateColors],
  );
  const entries = STATE_LABELS.map(([state, label]) => {
    const cellCount = filterByState(cells.flat(), state).length;
    return { state, label, cellCount, color: stateColors[state] };
  }).filter(({ state, cellCount }) => !RARE_STATES.includes(state) || cellCount > 0);
  const summary = entries.map(({ label, cellCount }) => `${label}: ${cellCount}`).join(', ');

  return (
    <Figure
      label={`Cells of the map. ${summary}`}
      height={128}
      yLabels={listEnds(tpsBreakpoints).map((tpsPct) => `${tpsPct} %`)}
      xLabels={listEnds(rpmBreakpoints).map((rpm) => `${rpm} rpm`)}
      legend={entries}
    >
      {(size) => <MapPicture colors={colors} {...size} gap={2} />}
    </Figure>
  );
}
