import type { CellSelection } from '../../domain/fuelMap/editing/cellSelection';
import { analyzeSessions } from '../../domain/trimSuggestion/analyzeSessions';
import { applySelectedProposals } from '../../domain/trimSuggestion/cellAnalysis';
import type { SessionCandidate } from '../../domain/trimSuggestion/sessionConflict';
import {
  getTargetAfrByRow,
  resolveRowTargets,
  type RowTarget,
} from '../../domain/trimSuggestion/rowTargets';
import { findActiveDraft } from '../fuelMap/mapDraftStore';
import type { ReadonlyStore } from '../../store/readonlyStore';
import { createTuningStore, type Tuning, type TuningState } from './tuningStore';
import { loadSessions, type TuningDependencies } from './loadSessions';
import { createTimeSlicer } from './timeSlicer';

/** Suggests trims for the map that is open in the editor. It sends nothing to the controller. */
export interface SessionTuner {
  store: ReadonlyStore<TuningState>;
  /** Newest first. */
  listCandidates: () => Promise<SessionCandidate[]>;
  /** Resolves to null if it is cancelled, which leaves the previous tuning in place. */
  analyzeSessions: (sessionIds: string[]) => Promise<Tuning | null>;
  cancelAnalysis: () => void;
  /** Stores `targets` and updates the tuning, without reading the rides again. */
  saveTargets: (targets: RowTarget[]) => Promise<void>;
  /** Edits the selected cells, or all if none is selected, as one undo step. */
  applySuggestion: (selection: CellSelection) => void;
  close: () => void;
}

export function createSessionTuner(services: TuningDependencies): SessionTuner {
  const { clock, mapEditor, repositories, onDispose } = services;
  const store = createTuningStore();
  let analysisController = new AbortController();

  function getTuning() {
    const { tuning } = store.getState();
    if (!tuning) throw new Error('tuning is null: no rides have been analysed');
    return tuning;
  }

  async function computeTuning(sessionIds: string[], signal: AbortSignal): Promise<Tuning> {
    const draft = findActiveDraft(mapEditor.store.getState());
    if (!draft) throw new Error('drafts is empty: there is no map to tune');
    const trimTable = draft.savedMap;
    const { serial, ...sessions } = await loadSessions(services, sessionIds, {
      signal,
      onProgress(progressPct) {
        if (!signal.aborted) store.setState({ progressPct });
      },
    });
    const targets = resolveRowTargets(
      await repositories.rowTargets.list(serial),
      trimTable.tpsBreakpoints,
    );

    const request = { ...sessions, trimTable, targetAfrByRow: getTargetAfrByRow(targets) };
    const yieldIfDue = createTimeSlicer(clock);
    const analysis = await analyzeSessions(request, async () => {
      await yieldIfDue();
      if (signal.aborted) throw new Error(`the analysis of [${sessionIds.join()}] was aborted`);
    });
    return { ...analysis, draftId: draft.id, serial, sessionIds, request, targets };
  }

  function cancelAnalysis() {
    analysisController.abort();
    store.setState({ progressPct: null });
  }

  function close() {
    cancelAnalysis();
    store.setState({ tuning: null });
  }

  onDispose(cancelAnalysis);
  onDispose(
    mapEditor.store.subscribe((state, previousState) => {
      if (findActiveDraft(state)?.id !== findActiveDraft(previousState)?.id) close();
    }),
  );

  return {
    store,
    listCandidates: repositories.sessions.listTuningCandidates,
    async analyzeSessions(sessionIds) {
      analysisController.abort();
      analysisController = new AbortController();
      const { signal } = analysisController;
      store.setState({ progressPct: 0 });
      try {
        const tuning = await computeTuning(sessionIds, signal);
        store.setState({ tuning, progressPct: null });
        return tuning;
      } catch (error) {
        if (signal.aborted) return null;
        store.setState({ progressPct: null });
        throw error;
      }
    },
    cancelAnalysis,
    async saveTargets(targets) {
      const tuning = getTuning();
      await repositories.rowTargets.save(tuning.serial, targets);
      const analysis = await analyzeSessions(
        { ...tuning.request, targetAfrByRow: getTargetAfrByRow(targets) },
        createTimeSlicer(clock),
      );
      const isCurrent = store.getState().tuning?.request === tuning.request;
      if (isCurrent) store.setState({ tuning: { ...tuning, ...analysis, targets } });
    },
    applySuggestion(selection) {
      const { cells } = mapEditor.getEditedMap();
      mapEditor.applyCells(applySelectedProposals(cells, getTuning().cellAnalyses, selection));
    },
    close,
  };
}
