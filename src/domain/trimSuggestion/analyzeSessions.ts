import add from 'lodash/add';
import assignWith from 'lodash/assignWith';
import chunk from 'lodash/chunk';
import map from 'lodash/map';
import { getElement } from '../../utils/getElement';
import { resampleTrimTable } from '../fuelMap/interpolation';
import type { TrimTable } from '../fuelMap/trimTable';
import { summarizeCells } from './analysis/cellSummary';
import { createCellGrid } from './analysis/cellGrid';
import { chooseChanges } from './analysis/chooseChanges';
import { findClosedLoopArea } from './analysis/closedLoop';
import { describeCell } from './analysis/describeCell';
import { listObservations, type Observation, type TuningSession } from './analysis/observations';
import type { YieldControl } from './batching';
import type { CellAnalysis } from './cellAnalysis';
import { listFindings, type Finding } from './findings';
import { fitTrimChanges } from './fit/fitTrimChanges';
import { createRejectionCounts, type RejectionCounts } from './rejectionReasons';
import type { TargetAfrByRow } from './targetAfr';

export interface AnalysisRequest<Session = TuningSession> {
  /** The table being edited. The analysis is on its grid. */
  trimTable: TrimTable;
  /** Oldest first. */
  sessions: readonly Session[];
  /** The controller's other rides, oldest first. They only show where the AFR ignores the trim. */
  earlierSessions?: readonly Session[];
  targetAfrByRow: TargetAfrByRow;
}

export interface SessionAnalysis {
  findings: Finding[];
  cellAnalyses: CellAnalysis[][];
  /** The latest ride's table, interpolated at the edited grid's breakpoints. */
  appliedTable: TrimTable;
  usedSampleCount: number;
  rejectionCounts: RejectionCounts;
}

function assertValidTargets({ trimTable, targetAfrByRow }: AnalysisRequest) {
  const rowCount = trimTable.tpsBreakpoints.length;
  const isEachValid = targetAfrByRow.every((afr) => afr === null || (afr > 0 && afr < Infinity));
  if (targetAfrByRow.length !== rowCount || !isEachValid) {
    throw new RangeError(
      `targetAfrByRow must have ${rowCount} positive or null elements, but is [${targetAfrByRow.join()}]`,
    );
  }
}

function countSamples(sessions: readonly TuningSession[], observations: Observation[]) {
  const rejectionCounts = createRejectionCounts();
  for (const { condensed } of sessions) assignWith(rejectionCounts, condensed.rejectionCounts, add);
  let usedSampleCount = 0;
  for (const { bin, isRowEnabled } of observations) {
    if (bin.kind !== 'usable') continue;
    if (isRowEnabled) usedSampleCount += bin.sampleCount;
    else rejectionCounts.rowDisabled += bin.sampleCount;
  }
  return { usedSampleCount, rejectionCounts };
}

async function inspectSessions(request: AnalysisRequest, yieldControl: YieldControl) {
  assertValidTargets(request);
  const { trimTable, sessions, earlierSessions = [], targetAfrByRow } = request;
  const latestTable = sessions.at(-1)?.trimTable ?? trimTable;
  const appliedTable = resampleTrimTable(latestTable, trimTable);
  const grid = createCellGrid(trimTable);
  const firstSelectedIndex = earlierSessions.length;
  const allSessions = [...earlierSessions, ...sessions];
  const sessionTables = allSessions.map((session) =>
    resampleTrimTable(session.trimTable, trimTable),
  );

  const observations = await listObservations(
    allSessions,
    { latestTable, appliedTable, targetAfrByRow },
    yieldControl,
  );
  const closedLoopArea = findClosedLoopArea(observations, latestTable);
  const summaries = await summarizeCells(
    observations,
    { grid, appliedTable, sessionTables, targetAfrByRow, closedLoopArea, firstSelectedIndex },
    yieldControl,
  );
  return { appliedTable, grid, firstSelectedIndex, observations, summaries };
}

/** What the rides measured in each cell. It skips the fit, so every `change` is 0. */
export async function measureSessions(
  request: AnalysisRequest,
  yieldControl: YieldControl,
): Promise<CellAnalysis[][]> {
  const { summaries } = await inspectSessions(request, yieldControl);
  const cells = summaries.map((cell) => describeCell(cell, 0));
  return chunk(cells, request.trimTable.rpmBreakpoints.length);
}

/** Judges every cell from condensed rides. Its duration does not depend on theirs. */
export async function analyzeSessions(
  request: AnalysisRequest,
  yieldControl: YieldControl,
): Promise<SessionAnalysis> {
  const { trimTable, sessions } = request;
  const { appliedTable, grid, firstSelectedIndex, observations, summaries } = await inspectSessions(
    request,
    yieldControl,
  );
  const equations = summaries.flatMap((cell) => cell.observations);
  const estimates = await fitTrimChanges(equations, trimTable, yieldControl);
  const changes = chooseChanges(summaries, estimates, grid);
  await yieldControl();

  const cells = summaries.map((cell, index) => describeCell(cell, getElement(changes, index)));
  const selected = observations.filter(({ sessionIndex }) => sessionIndex >= firstSelectedIndex);
  return {
    findings: listFindings(cells, map(sessions, 'condensed')),
    cellAnalyses: chunk(cells, trimTable.rpmBreakpoints.length),
    appliedTable,
    ...countSamples(sessions, selected),
  };
}
