import memoize from 'lodash/memoize';
import type { CellSelection } from '../../domain/fuelMap/editing/cellSelection';
import type { Session } from '../../domain/recording/session';
import { analyzeSessions } from '../../domain/trimSuggestion/analyzeSessions';
import { applySelectedProposals } from '../../domain/trimSuggestion/cellAnalysis';
import {
  getTargetAfrByRow,
  resolveRowTargets,
  type RowTarget,
} from '../../domain/trimSuggestion/rowTargets';
import {
  findSessionConflict,
  findSetupConflict,
  type SessionConflict,
} from '../../domain/trimSuggestion/sessionConflict';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { findActiveDraft } from '../fuelMap/mapDraftStore';
import { assertNoConflict } from './assertNoConflict';
import { loadControllerSetup } from './controllerSetup';
import { loadSessions, type TuningDependencies } from './loadSessions';
import type { SessionSuggestion } from './sessionSuggester';
import { createTimeSlicer } from '../../platform/timeSlicer';
import { createTuningStore, type Tuning, type TuningState } from './tuningStore';

export interface TuningCandidate extends Session {
  /** Why it cannot be tuned from, even alone. */
  conflict: SessionConflict | null;
}

/** Suggests trims for the map that is open in the editor. It sends nothing to the controller. */
export interface SessionTuner {
  store: ReadonlyStore<TuningState>;
  /** Newest first. */
  listCandidates: () => Promise<TuningCandidate[]>;
  /** Resolves to null if it is cancelled, which leaves the previous tuning in place. */
  analyzeSessions: (sessionIds: string[]) => Promise<Tuning | null>;
  cancelAnalysis: () => void;
  /** The open map must have the grid that `suggestion` was computed on. */
  openSuggestion: (suggestion: SessionSuggestion) => void;
  /** Stores `targets` and updates the tuning, without reading the rides again. */
  saveTargets: (targets: RowTarget[]) => Promise<void>;
  /** Edits the selected cells, or all if none is selected, as one undo step. Throws on a conflict. */
  applySuggestion: (selection: CellSelection) => void;
  close: () => void;
}

export function createSessionTuner(services: TuningDependencies): SessionTuner {
  const { clock, connection, mapEditor, repositories, onDispose } = services;
  const store = createTuningStore();
  let analysisController = new AbortController();

  function getTuning() {
    const { tuning } = store.getState();
    if (!tuning)
      throw new Error('tuning is null: neither analyzeSessions nor openSuggestion has run');
    return tuning;
  }

  function getDraft() {
    const draft = findActiveDraft(mapEditor.store.getState());
    if (!draft) throw new Error('drafts is empty: there is no map to tune');
    return draft;
  }

  /** While disconnected, the conflict with the last known setup stands. */
  function updateConflict() {
    const { controller } = connection.store.getState();
    const { tuning } = store.getState();
    if (tuning && controller) {
      store.setState({ conflict: findSetupConflict(tuning.session, controller) });
    }
  }

  function openTuning(tuning: Tuning, conflict: SessionConflict | null) {
    store.setState({ tuning, conflict, progressPct: null });
    updateConflict();
  }

  async function computeTuning(sessionIds: string[], signal: AbortSignal) {
    const { id: draftId, savedMap: trimTable } = getDraft();
    const { session, ...sessions } = await loadSessions(services, sessionIds, {
      signal,
      onProgress(progressPct) {
        if (!signal.aborted) store.setState({ progressPct });
      },
    });
    const targets = resolveRowTargets(
      await repositories.rowTargets.list(session.serial),
      trimTable.tpsBreakpoints,
    );

    const request = { ...sessions, trimTable, targetAfrByRow: getTargetAfrByRow(targets) };
    const yieldIfDue = createTimeSlicer(clock);
    const analysis = await analyzeSessions(request, async () => {
      await yieldIfDue();
      if (signal.aborted) throw new Error(`the analysis of [${sessionIds.join()}] was aborted`);
    });
    // The result is rendered synchronously, which must not extend the last slice.
    await yieldIfDue(1);
    return {
      tuning: { ...analysis, draftId, session, sessionIds, request, targets },
      conflict: findSetupConflict(session, await loadControllerSetup(services, session.serial)),
    };
  }

  function cancelAnalysis() {
    analysisController.abort();
    store.setState({ progressPct: null });
  }

  function close() {
    cancelAnalysis();
    store.setState({ tuning: null, conflict: null });
  }

  onDispose(cancelAnalysis);
  onDispose(connection.store.subscribe(updateConflict));
  onDispose(
    mapEditor.store.subscribe((state, previousState) => {
      if (findActiveDraft(state)?.id !== findActiveDraft(previousState)?.id) close();
    }),
  );

  return {
    store,
    async listCandidates() {
      const loadSetup = memoize((serial: string) => loadControllerSetup(services, serial));
      return Promise.all(
        (await repositories.sessions.listAll()).map(async (session) => ({
          ...session,
          conflict: findSessionConflict(session, await loadSetup(session.serial)),
        })),
      );
    },
    async analyzeSessions(sessionIds) {
      analysisController.abort();
      analysisController = new AbortController();
      const { signal } = analysisController;
      // The rebuild of a ride's cache runs on after an abort.
      const cancellation = new Promise<null>((resolve) => {
        signal.addEventListener('abort', () => resolve(null));
      });
      store.setState({ progressPct: 0 });
      try {
        const result = await Promise.race([computeTuning(sessionIds, signal), cancellation]);
        if (!result || signal.aborted) return null;
        openTuning(result.tuning, result.conflict);
        return result.tuning;
      } catch (error) {
        store.setState({ progressPct: null });
        throw error;
      }
    },
    cancelAnalysis,
    openSuggestion({ analysis, session, sessionIds, request, targets, conflict }) {
      const draftId = getDraft().id;
      openTuning({ ...analysis, draftId, session, sessionIds, request, targets }, conflict);
    },
    async saveTargets(targets) {
      const tuning = getTuning();
      await repositories.rowTargets.save(tuning.session.serial, targets);
      const analysis = await analyzeSessions(
        { ...tuning.request, targetAfrByRow: getTargetAfrByRow(targets) },
        createTimeSlicer(clock),
      );
      const isCurrent = store.getState().tuning?.request === tuning.request;
      if (isCurrent) store.setState({ tuning: { ...tuning, ...analysis, targets } });
    },
    applySuggestion(selection) {
      const { cellAnalyses, session } = getTuning();
      assertNoConflict(session.id, store.getState().conflict);
      const { cells } = mapEditor.getEditedMap();
      mapEditor.applyCells(applySelectedProposals(cells, cellAnalyses, selection), session.name);
    },
    close,
  };
}
