import chunk from 'lodash/chunk';
import { getElement } from '../../utils/getElement';
import { interpolateAxis } from '../fuelMap/interpolation';
import { getCell, HIGH_LOAD_TPS_PCT, mapCells } from '../fuelMap/trimTable';
import {
  analyzeCell,
  createCellTotals,
  getNeighborhood,
  isHighLoadRow,
  type CellAnalysis,
} from './cellAnalysis';
import { forEachInBatches, type YieldControl } from './batching';
import { fitTrimChanges, type Equation } from './fitTrimChanges';
import { getCellWeights } from './observations';
import type { RejectionCounts } from './rejectionReasons';
import type { ObservationSet } from './observationSet';
import { interpolateTargetAfr, type TargetAfrByRow } from './targetAfr';

export interface SessionAnalysis {
  cellAnalyses: CellAnalysis[][];
  usedSampleCount: number;
  rejectionCounts: RejectionCounts;
}

async function buildEquations(
  observationSet: ObservationSet,
  targets: TargetAfrByRow,
  yieldControl: YieldControl,
) {
  const appliedTrims = observationSet.appliedTable.cells.flat();
  const columnCount = observationSet.appliedTable.rpmBreakpoints.length;
  const cellTotals = appliedTrims.map(createCellTotals);
  const rejectionCounts = { ...observationSet.rejectionCounts };
  const equations: Equation[] = [];
  let usedSampleCount = 0;

  await forEachInBatches(observationSet.observations, yieldControl, (observation) => {
    const { seconds, sampleCount, afr, airFlowIndex } = observation;
    const targetAfr = interpolateTargetAfr(targets, observation.rows);
    if (targetAfr === null) {
      rejectionCounts.rowDisabled += sampleCount;
      return;
    }

    const cellWeights = getCellWeights(observation, columnCount);
    const tpsPct = interpolateAxis(observationSet.appliedTable.tpsBreakpoints, observation.rows);
    let requiredChange = airFlowIndex / targetAfr - 100;
    for (const { cellIndex, weight } of cellWeights) {
      requiredChange -= weight * getElement(appliedTrims, cellIndex);
    }
    for (const { cellIndex, weight } of cellWeights) {
      const totals = getElement(cellTotals, cellIndex);
      totals.seconds += weight * seconds;
      totals.afrSeconds += weight * seconds * afr;
      totals.changeSeconds += weight * seconds * requiredChange;
      if (tpsPct >= HIGH_LOAD_TPS_PCT) totals.highLoadSeconds += weight * seconds;
    }
    equations.push({ cellWeights, requiredChange, seconds });
    usedSampleCount += sampleCount;
  });
  return { equations, cellTotals, usedSampleCount, rejectionCounts };
}

export async function analyzeObservations(
  observationSet: ObservationSet,
  targets: TargetAfrByRow,
  yieldControl: YieldControl,
): Promise<SessionAnalysis> {
  const { rpmBreakpoints, tpsBreakpoints, cells } = observationSet.appliedTable;
  const rowCount = tpsBreakpoints.length;
  if (targets.length !== rowCount || targets.some((afr) => afr !== null && !(afr > 0))) {
    throw new RangeError(
      `targetAfrByRow must have ${rowCount} positive or null elements, but is [${targets.join()}]`,
    );
  }

  const { equations, cellTotals, ...sampleCounts } = await buildEquations(
    observationSet,
    targets,
    yieldControl,
  );
  const changes = await fitTrimChanges(equations, observationSet.appliedTable, yieldControl);
  const totalsGrid = chunk(cellTotals, rpmBreakpoints.length);
  const changeGrid = chunk(changes, rpmBreakpoints.length);

  const cellAnalyses = mapCells(cells, (appliedTrim, position) => {
    const analysis = analyzeCell({
      appliedTrim,
      fittedChange: getCell(changeGrid, position),
      totals: getCell(totalsGrid, position),
      neighborhood: getNeighborhood(totalsGrid, position),
      isInHighLoadRow: isHighLoadRow(tpsBreakpoints, position.rowIndex),
    });
    return targets[position.rowIndex] === null ? { ...analysis, proposal: null } : analysis;
  });
  return { cellAnalyses, ...sampleCounts };
}
