import { createStore } from 'zustand/vanilla';
import type { Session } from '../../domain/recording/session';
import type { AnalysisRequest, SessionAnalysis } from '../../domain/trimSuggestion/analyzeSessions';
import type { RowTarget } from '../../domain/trimSuggestion/rowTargets';
import type { SessionConflict } from '../../domain/trimSuggestion/sessionConflict';

/** What some rides say about the grid of one draft. No edit of its cells invalidates it. */
export interface Tuning extends SessionAnalysis {
  draftId: string;
  /** The latest of the rides, all of which share its controller and setup. */
  session: Session;
  sessionIds: string[];
  request: Omit<AnalysisRequest, 'targetAfrByRow'>;
  targets: RowTarget[];
}

export interface TuningState {
  tuning: Tuning | null;
  /** Why `tuning` no longer suits the controller. */
  conflict: SessionConflict | null;
  /** The share of the samples that has been read. Null unless rides are being analysed. */
  progressPct: number | null;
}

export const createTuningStore = () =>
  createStore<TuningState>(() => ({ tuning: null, conflict: null, progressPct: null }));
