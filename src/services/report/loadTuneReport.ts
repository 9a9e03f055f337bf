import { PULL_CONDENSER } from '../../domain/recording/pulls';
import type { Session } from '../../domain/recording/session';
import { compareMaps } from '../../domain/report/mixtureScore';
import { buildReportCells } from '../../domain/report/reportCells';
import { findMainRejection, type TuneReport } from '../../domain/report/sessionReport';
import type { TuningSession } from '../../domain/trimSuggestion/analysis/observations';
import { measureSessions } from '../../domain/trimSuggestion/analyzeSessions';
import { TUNING_CONDENSER } from '../../domain/trimSuggestion/condense/tuningCondenser';
import { getElement } from '../../utils/getElement';
import type { TuningDependencies } from '../tuning/loadSessions';
import type { SessionSuggester, SessionSuggestion } from '../tuning/sessionSuggester';
import { createTimeSlicer } from '../tuning/timeSlicer';

export type TuneReportDependencies = TuningDependencies & { sessionSuggester: SessionSuggester };

/** More than one, so that a short last ride on the previous map does not hide a long one. */
const PREVIOUS_SESSION_COUNT = 2;

/** The latest compatible rides on the map that was ridden before that of `session`. */
async function loadPreviousSessions(
  { mapHistory, sessionCache }: TuningDependencies,
  { session, compatibleSessions }: SessionSuggestion,
) {
  const { tableHash, trimTable } =
    compatibleSessions.find((other) => other.tableHash !== session.tableHash) ?? {};
  if (!tableHash || !trimTable) return null;

  const newestFirst = await Promise.all(
    compatibleSessions
      .filter((other) => other.tableHash === tableHash)
      .slice(0, PREVIOUS_SESSION_COUNT)
      .map(async (other) => ({
        trimTable,
        condensed: await sessionCache.load(other, TUNING_CONDENSER),
        pulls: await sessionCache.load(other, PULL_CONDENSER),
      })),
  );
  return {
    name: (await mapHistory.identifyTable(session.serial, tableHash)).name,
    pulls: newestFirst.find(({ pulls }) => pulls.length > 0)?.pulls ?? [],
    sessions: newestFirst.reverse(),
  };
}

/** Null for a ride without a map. */
export async function loadTuneReport(
  services: TuneReportDependencies,
  session: Session,
): Promise<TuneReport | null> {
  const suggestion = await services.sessionSuggester.load(session.id);
  if (!suggestion) return null;
  const { request, analysis, tableHash, changeCount, conflict } = suggestion;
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
    axes: request.trimTable,
    cells,
    findings: analysis.findings,
    mainRejection: findMainRejection(rejectionCounts, session.sampleCount),
    hasCoolantSensor,
    previousMap: previous && {
      name: previous.name,
      pulls: previous.pulls,
      comparison: compareMaps(cells, await measureCells(previous.sessions)),
    },
    isMapInstalled: tableHash === session.tableHash,
    changeCount,
    conflict,
  };
}
