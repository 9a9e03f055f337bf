import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { getElement } from '../../../utils/getElement';
import { HIGH_LOAD_TPS_PCT, TRIM_RULE, type TrimTable } from '../../fuelMap/trimTable';
import type { YieldControl } from '../batching';
import { isHighLoadRow, type LockReason } from '../cellAnalysis';
import type { TargetAfrByRow } from '../targetAfr';
import { CHANGE_LIMITS, OWN_DATA, STOICHIOMETRIC_AFR } from '../thresholds';
import type { CellGrid } from './cellGrid';
import { selectRecent, summarizeReadings, sumWeights, type CellReadings } from './cellReadings';
import type { ClosedLoopArea } from './closedLoop';
import { confirmLeanCells, weighLeanPastMeasuring, weighLeanUnderLoad } from './leanCells';
import type { Observation } from './observations';
import { dropOutdatedSessions, findUnresponsiveCells, checkResponse } from './trimResponse';

/** A wideband and the stock sensor disagree about 14.7 by up to this much. */
const SENSOR_TOLERANCE_AFR = 0.4;

/** What the rides say about one cell before the fit. A reading belongs to its nearest cell. */
export interface CellEvidence {
  /** The latest ride's trim; fractional if its map had other breakpoints. */
  appliedTrim: number;
  targetAfr: number | null;
  isHighLoad: boolean;
  coverageSeconds: number;
  /** True if the cell has readings of any kind. */
  isRidden: boolean;
  readings: CellReadings | null;
  /** The observations to fit. Empty if the cell is locked. */
  observations: Observation[];
  lockReason: LockReason | null;
  isLeanUnderLoad: boolean;
}

interface EvidenceContext {
  grid: CellGrid;
  appliedTable: TrimTable;
  targetAfrByRow: TargetAfrByRow;
  closedLoopArea: ClosedLoopArea;
  /** Rides with a lower index serve only to check the response to earlier changes. */
  firstSelectedIndex: number;
}

const isUsable = ({ bin }: Observation) => bin.kind === 'usable';

function inspectCell(index: number, history: Observation[], context: EvidenceContext) {
  const { grid, appliedTable, targetAfrByRow, closedLoopArea, firstSelectedIndex } = context;
  const { rowIndex, columnIndex } = grid.getPosition(index);
  const rpm = getElement(appliedTable.rpmBreakpoints, columnIndex);
  const tpsPct = getElement(appliedTable.tpsBreakpoints, rowIndex);
  const isOpenLoop = ({ bin }: Observation) => !closedLoopArea.bins.has(bin);

  const selected = history.filter(({ sessionIndex }) => sessionIndex >= firstSelectedIndex);
  const usable = selected.filter(isUsable);
  const [recentOpenLoop, recentClosedLoop] = partition(selectRecent(usable), isOpenLoop);
  const openLoopWeight = sumWeights(recentOpenLoop);
  const highLoadWeight = sumWeights(usable.filter(({ bin }) => bin.tpsPct >= HIGH_LOAD_TPS_PCT));

  return {
    appliedTrim: getElement(getElement(appliedTable.cells, rowIndex), columnIndex),
    targetAfr: targetAfrByRow[rowIndex] ?? null,
    isHighLoad:
      isHighLoadRow(appliedTable.tpsBreakpoints, rowIndex) ||
      highLoadWeight > sumWeights(usable) / 2,
    coverageSeconds: sumBy(usable, ({ bin }) => bin.seconds),
    isRidden: selected.length > 0,
    latestReadings: summarizeReadings(selectRecent(usable, OWN_DATA.minWeight)),
    observations: dropOutdatedSessions(usable.filter(isOpenLoop)),
    isClosedLoop:
      sumWeights(recentClosedLoop) > openLoopWeight ||
      (closedLoopArea.isNearPoint({ rpm, tpsPct }) && openLoopWeight < OWN_DATA.reliableWeight),
    responseStatus: checkResponse(history.filter(isUsable)),
    leanWeight: weighLeanUnderLoad(selected),
    tooLeanWeight: weighLeanPastMeasuring(selected),
  };
}

type CellInspection = ReturnType<typeof inspectCell>;

/** After a full round of fuel, a need beyond the largest trim is a fault that no map cures. */
function isBeyondTrimRange({ appliedTrim, latestReadings }: CellInspection): boolean {
  const requiredChange = latestReadings?.requiredChange ?? 0;
  return (
    appliedTrim >= CHANGE_LIMITS.maxIncrease &&
    requiredChange > CHANGE_LIMITS.maxStep &&
    appliedTrim + requiredChange > TRIM_RULE.max
  );
}

function findLockReason(
  cell: CellInspection,
  isPastMeasuring: boolean,
  isUnresponsive: boolean,
): LockReason | null {
  if (cell.targetAfr === null) return 'rowOff';
  if (isPastMeasuring) return 'leanPastMeasuring';
  if (cell.isClosedLoop) return 'closedLoop';
  if (!isUnresponsive) return isBeyondTrimRange(cell) ? 'unresponsive' : null;
  const offsetAfr = Math.abs((cell.latestReadings?.afr ?? 0) - STOICHIOMETRIC_AFR);
  return !cell.isHighLoad && offsetAfr <= SENSOR_TOLERANCE_AFR ? 'closedLoop' : 'unresponsive';
}

/** The result is in row-major order. */
export async function collectCellEvidence(
  observations: Observation[],
  context: EvidenceContext,
  yieldControl: YieldControl,
): Promise<CellEvidence[]> {
  const { grid, appliedTable } = context;
  const observationsByCell = groupBy(observations, ({ cellIndex }) => cellIndex);
  const cells: CellInspection[] = [];
  for (const index of appliedTable.cells.flat().keys()) {
    await yieldControl();
    cells.push(inspectCell(index, observationsByCell[index] ?? [], context));
  }

  const leanFlags = confirmLeanCells(map(cells, 'leanWeight'), grid);
  const pastMeasuringFlags = confirmLeanCells(map(cells, 'tooLeanWeight'), grid);
  const unresponsiveCells = findUnresponsiveCells(map(cells, 'responseStatus'), grid);

  return cells.map((cell, index) => {
    const isPastMeasuring = getElement(pastMeasuringFlags, index);
    const lockReason = findLockReason(cell, isPastMeasuring, unresponsiveCells.has(index));
    return {
      ...cell,
      // Where the AFR does not follow the trim, a ride on an older map predicts nothing.
      readings: lockReason ? cell.latestReadings : summarizeReadings(cell.observations),
      observations: lockReason ? [] : cell.observations,
      lockReason,
      isLeanUnderLoad: getElement(leanFlags, index),
    };
  });
}
