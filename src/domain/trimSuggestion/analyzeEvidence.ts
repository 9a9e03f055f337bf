import chunk from 'lodash/chunk';
import { getElement } from '../../utils/getElement';
import { hasSupport, isHighLoadRow, proposeTrim, type CellAnalysis } from './cellAnalysis';
import { forEachInBatches, type Checkpoint } from './checkpoint';
import { fitTrimChanges, type Equation } from './fitTrimChanges';
import { getCellWeights } from './observations';
import type { RejectionCounts } from './rejectionReasons';
import type { RideEvidence } from './rideEvidence';
import { interpolateTargetAfr, type TargetAfrByRow } from './targetAfr';

export interface RideAnalysis {
  cellAnalyses: CellAnalysis[][];
  usedSampleCount: number;
  rejectionCounts: RejectionCounts;
}

async function buildEquations(
  evidence: RideEvidence,
  targets: TargetAfrByRow,
  checkpoint: Checkpoint,
) {
  const riddenTrims = evidence.riddenTable.cells.flat();
  const columnCount = evidence.riddenTable.rpmBreakpoints.length;
  const cellTotals = riddenTrims.map(() => ({ seconds: 0, afrSeconds: 0 }));
  const rejectionCounts = { ...evidence.rejectionCounts };
  const equations: Equation[] = [];
  let usedSampleCount = 0;

  await forEachInBatches(evidence.observations, checkpoint, (observation) => {
    const { seconds, sampleCount, afr, airFlowIndex } = observation;
    const targetAfr = interpolateTargetAfr(targets, observation.rows);
    if (targetAfr === null) {
      rejectionCounts.rowDisabled += sampleCount;
      return;
    }

    const cellWeights = getCellWeights(observation, columnCount);
    let requiredChange = airFlowIndex / targetAfr - 100;
    for (const { cellIndex, weight } of cellWeights) {
      const totals = getElement(cellTotals, cellIndex);
      totals.seconds += weight * seconds;
      totals.afrSeconds += weight * seconds * afr;
      requiredChange -= weight * getElement(riddenTrims, cellIndex);
    }
    equations.push({ cellWeights, requiredChange, seconds });
    usedSampleCount += sampleCount;
  });
  return { equations, cellTotals, usedSampleCount, rejectionCounts };
}

export async function analyzeEvidence(
  evidence: RideEvidence,
  targets: TargetAfrByRow,
  checkpoint: Checkpoint,
): Promise<RideAnalysis> {
  const { rpmBreakpoints, tpsBreakpoints, cells } = evidence.riddenTable;
  const rowCount = tpsBreakpoints.length;
  if (targets.length !== rowCount || targets.some((afr) => afr !== null && !(afr > 0))) {
    throw new RangeError(
      `targetAfrByRow must have ${rowCount} positive or null elements, but is [${targets.join()}]`,
    );
  }

  const { equations, cellTotals, ...sampleCounts } = await buildEquations(
    evidence,
    targets,
    checkpoint,
  );
  const changes = await fitTrimChanges(equations, evidence.riddenTable, checkpoint);
  const coverageGrid = chunk(
    cellTotals.map(({ seconds }) => seconds),
    rpmBreakpoints.length,
  );

  const cellAnalyses = cells.map((row, rowIndex) => {
    const isHighLoad = isHighLoadRow(tpsBreakpoints, rowIndex);
    return row.map((riddenTrim, columnIndex): CellAnalysis => {
      const cellIndex = rowIndex * rpmBreakpoints.length + columnIndex;
      const { seconds: coverageSeconds, afrSeconds } = getElement(cellTotals, cellIndex);
      if (!hasSupport(coverageGrid, { rowIndex, columnIndex }))
        return { coverageSeconds, measuredAfr: null, proposal: null };

      const fittedChange = getElement(changes, cellIndex);
      const proposal =
        targets[rowIndex] === null
          ? null
          : proposeTrim({ riddenTrim, fittedChange, coverageSeconds, isHighLoad });
      return { coverageSeconds, measuredAfr: afrSeconds / coverageSeconds, proposal };
    });
  });
  return { cellAnalyses, ...sampleCounts };
}
