import { PULL_CONDENSER } from '../../domain/recording/pulls';
import type { Session } from '../../domain/recording/session';
import { compareMaps } from '../../domain/report/mixtureScore';
import { buildReportCells } from '../../domain/report/reportCells';
import { findMainRejection, type TuneReport } from '../../domain/report/sessionReport';
import type { TuningSession } from '../../domain/trimSuggestion/analysis/observations';
import { measureSessions, type SessionAnalysis } from '../../domain/trimSuggestion/analyzeSessions';
import { TUNING_CONDENSER } from '../../domain/trimSuggestion/condense/tuningCondenser';
import { getElement } from '../../utils/getElement';
import type { TuningDependencies } from '../tuning/loadSessions';
import type { SessionSuggester, SessionSuggestion } from '../tuning/sessionSuggester';
import { createTimeSlicer } from '../../platform/timeSlicer';

export type TuneReportDependencies = TuningDependencies & { sessionSuggester: SessionSuggester };

/** More than one, so that a short last ride on the previous map does not hide a long one. */
const PREVIOUS_SESSION_COUNT = 2;

/** The suggester returns the same analysis for as long as the inputs of these results hold. */
const measurementsByAnalysis = new WeakMap<
  SessionAnalysis,
  Awaited<ReturnType<typeof measureMaps>>
>();

/** The latest compatible rides on the map that was ridden before that of `session`. */
async function loadPreviousSessions(
  { sessionCache }: TuningDependencies,
  { session, compatibleSessions, sessionIds, request }: SessionSuggestion,
) {
  const { tableHash, trimTable } =
    compatibleSessions.find((other) => other.tableHash !== session.tableHash) ?? {};
  if (!tableHash || !trimTable) return null;

  const newestFirst = await Promise.all(
    compatibleSessions
      .filter((other) => other.tableHash === tableHash)
      .slice(0, PREVIOUS_SESSION_COUNT)
      .map(async (other) => {
        const pooledSession = request.sessions[sessionIds.indexOf(other.id)];
        return {
          trimTable,
          condensed: pooledSession?.condensed ?? (await sessionCache.load(other, TUNING_CONDENSER)),
          pulls: await sessionCache.load(other, PULL_CONDENSER),
        };
      }),
  );
  return {
    tableHash,
    pulls: newestFirst.find(({ pulls }) => pulls.length > 0)?.pulls ?? [],
    sessions: newestFirst.reverse(),
  };
}

/** Measures the ride alone, and compares it with the rides on the previous map. */
async function measureMaps(services: TuningDependencies, suggestion: SessionSuggestion) {
  const { session, request, analysis } = suggestion;
  const yieldIfDue = createTimeSlicer(services.clock);

  async function measureCells(sessions: TuningSession[]) {
    const cells = await measureSessions({ ...request, sessions, earlierSessions: [] }, yieldIfDue);
    return buildReportCells(request.trimTable, cells, analysis.cellAnalyses);
  }

  const ownSession = getElement(request.sessions, request.sessions.length - 1);
  const { rejectionCounts, hasCoolantSensor } = ownSession.condensed;
  const cells =
    request.sessions.length === 1
      ? buildReportCells(request.trimTable, analysis.cellAnalyses, analysis.cellAnalyses)
      : await measureCells([ownSession]);
  const previous = await loadPreviousSessions(services, suggestion);
  return {
    cells,
    mainRejection: findMainRejection(rejectionCounts, session.sampleCount),
    hasCoolantSensor,
    previousMap: previous && {
      tableHash: previous.tableHash,
      pulls: previous.pulls,
      comparison: compareMaps(cells, await measureCells(previous.sessions)),
    },
  };
}

/** Null for a ride without a map. */
export async function loadTuneReport(
  services: TuneReportDependencies,
  session: Session,
): Promise<TuneReport | null> {
  const { mapHistory, sessionSuggester } = services;
  const suggestion = await sessionSuggester.load(session.id);
  if (!suggestion) return null;
  const { request, analysis, tableHash, changeCount, conflict } = suggestion;
  const measurements =
    measurementsByAnalysis.get(analysis) ?? (await measureMaps(services, suggestion));
  measurementsByAnalysis.set(analysis, measurements);

  const { previousMap } = measurements;
  return {
    ...measurements,
    axes: request.trimTable,
    findings: analysis.findings,
    previousMap: previousMap && {
      ...previousMap,
      name: (await mapHistory.identifyTable(session.serial, previousMap.tableHash)).name,
    },
    isMapInstalled: tableHash === session.tableHash,
    changeCount,
    conflict,
  };
}
