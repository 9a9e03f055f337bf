import { createStore } from 'zustand/vanilla';
import { hashTrimTable, listChangedCells } from '../../domain/fuelMap/trimTable';
import type { Session } from '../../domain/recording/session';
import {
  analyzeSessions,
  type AnalysisRequest,
  type SessionAnalysis,
} from '../../domain/trimSuggestion/analyzeSessions';
import { applyProposals } from '../../domain/trimSuggestion/cellAnalysis';
import {
  getTargetAfrByRow,
  resolveRowTargets,
  type RowTarget,
} from '../../domain/trimSuggestion/rowTargets';
import {
  findSessionConflict,
  type SessionConflict,
} from '../../domain/trimSuggestion/sessionConflict';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { getSession } from '../recording/getSession';
import { listCompatibleSessions } from './compatibleSessions';
import { loadControllerSetup } from './controllerSetup';
import { loadCondensedSessions, type TuningDependencies } from './loadSessions';
import { createTimeSlicer } from './timeSlicer';

/** Bounds the time of an analysis. Later rides supersede older ones in nearly every cell. */
const MAX_EARLIER_SESSION_COUNT = 7;

interface AnalyzedRequest {
  /** Its `trimTable` is the map on the bike, and its last session is the ride itself. */
  request: AnalysisRequest;
  analysis: SessionAnalysis;
}

/** What one ride and the compatible earlier ones suggest for the map on the bike. */
export interface SessionSuggestion extends AnalyzedRequest {
  session: Session;
  /** Oldest first. */
  sessionIds: string[];
  /** That of the controller's latest verified map. */
  tableHash: string;
  targets: RowTarget[];
  /** The cells of that map that the suggestion changes. */
  changeCount: number;
  /** Why the suggestion must not be applied now. */
  conflict: SessionConflict | null;
}

export interface SessionSuggester {
  /** By session id, the percentage of its rides' samples that has been condensed so far. */
  progressStore: ReadonlyStore<Partial<Record<string, number>>>;
  /** Null for a ride without a map. It reuses the latest analysis while its inputs are the same. */
  load: (sessionId: string) => Promise<SessionSuggestion | null>;
}

export function createSessionSuggester(services: TuningDependencies): SessionSuggester {
  const { clock, repositories } = services;
  const progressStore = createStore<Partial<Record<string, number>>>(() => ({}));
  let latest: { inputKey: string; result: Promise<AnalyzedRequest> } | null = null;

  async function runAnalysis(
    session: Session,
    sessionIds: string[],
    inputs: Pick<AnalysisRequest, 'trimTable' | 'targetAfrByRow'>,
  ): Promise<AnalyzedRequest> {
    const onProgress = (percent?: number) => progressStore.setState({ [session.id]: percent });
    const selected = await Promise.all(sessionIds.map((id) => getSession(repositories, id)));
    const { sessions, earlierSessions } = await loadCondensedSessions(services, selected, {
      onProgress,
    }).finally(onProgress);
    const request = { ...inputs, sessions, earlierSessions };
    return { request, analysis: await analyzeSessions(request, createTimeSlicer(clock)) };
  }

  async function findInstalledTable(serial: string) {
    const hash = await repositories.writeLog.findVerifiedValue({ serial, subject: 'map' }, null);
    return hash === null ? null : repositories.trimTables.find(hash);
  }

  return {
    progressStore,

    async load(sessionId) {
      const session = await getSession(repositories, sessionId);
      if (!session.trimTable) return null;
      const { serial } = session;
      const trimTable = (await findInstalledTable(serial)) ?? session.trimTable;
      const tableHash = hashTrimTable(trimTable);
      const storedTargets = await repositories.rowTargets.list(serial);
      const targets = resolveRowTargets(storedTargets, trimTable.tpsBreakpoints);
      const earlier = await listCompatibleSessions(repositories, session);
      const sessionIds = [session, ...earlier.slice(0, MAX_EARLIER_SESSION_COUNT)]
        .map(({ id }) => id)
        .reverse();

      const inputKey = JSON.stringify([sessionIds, earlier.length, tableHash, targets]);
      if (latest?.inputKey !== inputKey) {
        const inputs = { trimTable, targetAfrByRow: getTargetAfrByRow(targets) };
        latest = { inputKey, result: runAnalysis(session, sessionIds, inputs) };
        latest.result.catch(() => (latest = null));
      }
      const { request, analysis } = await latest.result;

      const suggestedCells = applyProposals(trimTable.cells, analysis.cellAnalyses);
      const changeCount = listChangedCells(trimTable.cells, suggestedCells).length;
      const setup = await loadControllerSetup(services, serial);
      const conflict = findSessionConflict({ ...session, hasTrimTable: true }, setup);
      return { session, sessionIds, tableHash, targets, request, analysis, changeCount, conflict };
    },
  };
}
