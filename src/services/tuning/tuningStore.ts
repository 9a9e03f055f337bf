import { createStore } from 'zustand/vanilla';
import type { AnalysisRequest, SessionAnalysis } from '../../domain/trimSuggestion/analyzeSessions';
import type { RowTarget } from '../../domain/trimSuggestion/rowTargets';

/** What some rides say about the grid of one draft. No edit of its cells invalidates it. */
export interface Tuning extends SessionAnalysis {
  draftId: string;
  /** The controller that the sessions and targets belong to. */
  serial: string;
  sessionIds: string[];
  request: Omit<AnalysisRequest, 'targetAfrByRow'>;
  targets: RowTarget[];
}

export interface TuningState {
  tuning: Tuning | null;
  /** The share of the samples that has been read. Null unless rides are being analysed. */
  progressPct: number | null;
}

export const createTuningStore = () =>
  createStore<TuningState>(() => ({ tuning: null, progressPct: null }));
