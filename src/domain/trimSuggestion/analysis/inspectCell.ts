import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { getElement } from '../../../utils/getElement';
import {
  getCell,
  HIGH_LOAD_TPS_PCT,
  type CellPosition,
  type TrimTable,
} from '../../fuelMap/trimTable';
import { isHighLoadRow } from '../cellAnalysis';
import type { TargetAfrByRow } from '../targetAfr';
import { CELL_WEIGHT_LIMITS } from '../thresholds';
import { selectRecent, summarizeReadings, sumWeights } from './cellReadings';
import type { ClosedLoopArea } from './closedLoop';
import type { Observation } from './observations';
import { compareSessions, dropOutdatedSessions } from './sessionComparison';

/** A cell on the edge of a closed loop is tuned only if it is mostly ridden outside it. */
const MIN_OPEN_LOOP_RATIO = 3;

export interface InspectionContext {
  appliedTable: TrimTable;
  /** The table of each ride at the breakpoints of `appliedTable`, by `sessionIndex`. */
  sessionTables: TrimTable[];
  targetAfrByRow: TargetAfrByRow;
  closedLoopArea: ClosedLoopArea;
  /** Rides with a lower index serve only to check the response to earlier changes. */
  firstSelectedIndex: number;
}

export type CellInspection = ReturnType<typeof inspectCell>;

const isUsable = ({ bin }: Observation) => bin.kind === 'usable';

/** Computes what depends only on the cell's own `observations`, which are those of all rides. */
export function inspectCell(
  position: CellPosition,
  observations: Observation[],
  context: InspectionContext,
) {
  const { appliedTable, targetAfrByRow, closedLoopArea, firstSelectedIndex } = context;
  const { rowIndex, columnIndex } = position;
  const isOpenLoop = ({ bin }: Observation) => !closedLoopArea.bins.has(bin);
  const hasHighLoadRow = isHighLoadRow(appliedTable.tpsBreakpoints, rowIndex);
  const isNearClosedLoop =
    !hasHighLoadRow &&
    closedLoopArea.isNearPoint({
      rpm: getElement(appliedTable.rpmBreakpoints, columnIndex),
      tpsPct: getElement(appliedTable.tpsBreakpoints, rowIndex),
    });

  const selected = observations.filter(({ sessionIndex }) => sessionIndex >= firstSelectedIndex);
  const usable = selected.filter(isUsable);
  const [recentOpenLoop, recentClosedLoop] = partition(selectRecent(usable), isOpenLoop);
  const openLoopWeight = sumWeights(recentOpenLoop);
  const closedLoopWeight = sumWeights(recentClosedLoop);
  const highLoadWeight = sumWeights(usable.filter(({ bin }) => bin.tpsPct >= HIGH_LOAD_TPS_PCT));

  return {
    appliedTrim: getCell(appliedTable.cells, position),
    sessionTrims: context.sessionTables.map(({ cells }) => getCell(cells, position)),
    targetAfr: targetAfrByRow[rowIndex] ?? null,
    isHighLoad: hasHighLoadRow || highLoadWeight > sumWeights(usable) / 2,
    coverageSeconds: sumBy(usable, ({ bin }) => bin.seconds),
    selected,
    latestReadings: summarizeReadings(selectRecent(usable, CELL_WEIGHT_LIMITS.minWeight)),
    observations: dropOutdatedSessions(usable.filter(isOpenLoop)),
    isNearClosedLoop,
    isClosedLoop: isNearClosedLoop
      ? openLoopWeight <
        Math.max(CELL_WEIGHT_LIMITS.reliableWeight, MIN_OPEN_LOOP_RATIO * closedLoopWeight)
      : openLoopWeight < closedLoopWeight,
    history: compareSessions(observations.filter(isUsable)),
  };
}
