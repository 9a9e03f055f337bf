import map from 'lodash/map';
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
import { createMissingSessionError } from '../recording/getSession';
import { loadControllerSetup } from './controllerSetup';
import { loadCondensedSessions, type TuningDependencies } from './loadSessions';
import { createTimeSlicer } from '../../platform/timeSlicer';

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
  /** Every earlier ride that can be pooled with `session`, newest first. */
  compatibleSessions: Session[];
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

const listCompatibleSessions = (allSessions: Session[], session: Session) =>
  allSessions
    .slice(allSessions.indexOf(session) + 1)
    .filter((other) => !findSessionConflict(other, null, session));

export function createSessionSuggester(services: TuningDependencies): SessionSuggester {
  const { clock, repositories } = services;
  const progressStore = createStore<Partial<Record<string, number>>>(() => ({}));
  let cachedAnalysis: { inputKey: string; result: Promise<AnalyzedRequest> } | null = null;

  async function runAnalysis(
    sessionId: string,
    selected: Session[],
    allSessions: Session[],
    inputs: Pick<AnalysisRequest, 'trimTable' | 'targetAfrByRow'>,
  ): Promise<AnalyzedRequest> {
    const onProgress = (progressPct?: number) =>
      progressStore.setState({ [sessionId]: progressPct });
    const { sessions, earlierSessions } = await loadCondensedSessions(
      services,
      selected,
      allSessions,
      {
        onProgress,
      },
    ).finally(onProgress);
    const request = { ...inputs, sessions, earlierSessions };
    return { request, analysis: await analyzeSessions(request, createTimeSlicer(clock)) };
  }

  /** Null if the controller's latest verified map is the ridden one, or is unknown. */
  async function findReplacementTable({ serial, tableHash }: Session) {
    const hash = await repositories.writeLog.findVerifiedValue({ serial, subject: 'map' }, null);
    return hash === null || hash === tableHash ? null : repositories.trimTables.find(hash);
  }

  return {
    progressStore,

    async load(sessionId) {
      const allSessions = await repositories.sessions.listAll();
      const session = allSessions.find(({ id }) => id === sessionId);
      if (!session) throw createMissingSessionError(sessionId);
      if (!session.trimTable) return null;
      const { serial } = session;
      const trimTable = (await findReplacementTable(session)) ?? session.trimTable;
      const tableHash = hashTrimTable(trimTable);
      const storedTargets = await repositories.rowTargets.list(serial);
      const targets = resolveRowTargets(storedTargets, trimTable.tpsBreakpoints);
      const compatibleSessions = listCompatibleSessions(allSessions, session);
      const selected = [
        session,
        ...compatibleSessions.slice(0, MAX_EARLIER_SESSION_COUNT),
      ].reverse();

      const inputKey = JSON.stringify([sessionId, map(allSessions, 'id'), tableHash, targets]);
      if (cachedAnalysis?.inputKey !== inputKey) {
        const inputs = { trimTable, targetAfrByRow: getTargetAfrByRow(targets) };
        cachedAnalysis = {
          inputKey,
          result: runAnalysis(sessionId, selected, allSessions, inputs),
        };
        cachedAnalysis.result.catch(() => (cachedAnalysis = null));
      }
      const { request, analysis } = await cachedAnalysis.result;

      const suggestedCells = applyProposals(trimTable.cells, analysis.cellAnalyses);
      return {
        session,
        sessionIds: map(selected, 'id'),
        compatibleSessions,
        tableHash,
        targets,
        request,
        analysis,
        changeCount: listChangedCells(trimTable.cells, suggestedCells).length,
        conflict: findSessionConflict(session, await loadControllerSetup(services, serial)),
      };
    },
  };
}
