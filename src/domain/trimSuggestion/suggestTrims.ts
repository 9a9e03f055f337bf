import type { TrimTable } from '../fuelMap/trimTable';
import { analyzeObservations, type SessionAnalysis } from './analyzeObservations';
import { applyProposals } from './cellAnalysis';
import { collectObservations, type RecordedSession, type ObservationSet } from './observationSet';
import type { TargetAfrByRow } from './targetAfr';

export interface SuggestionRequest {
  /** The table being edited. */
  trimTable: TrimTable;
  /** Oldest first. */
  sessions: readonly RecordedSession[];
  targetAfrByRow: TargetAfrByRow;
  /** Aborting rejects the calculation after its current batch. */
  signal?: AbortSignal;
  /** Awaited after each batch of work, so the caller can let the screen update. */
  onProgress?: (readSampleCount: number) => unknown;
}

export interface TrimSuggestion extends SessionAnalysis {
  /** The whole suggested table. */
  cells: number[][];
  observationSet: ObservationSet;
}

/** Computes the trims that bring the AFR measured on `sessions` to its targets. */
export async function suggestTrims(request: SuggestionRequest): Promise<TrimSuggestion> {
  const { trimTable, sessions, targetAfrByRow, signal, onProgress } = request;
  let lastSampleCount = 0;

  async function reportProgress(readSampleCount = lastSampleCount) {
    lastSampleCount = readSampleCount;
    await onProgress?.(readSampleCount);
    if (signal?.aborted)
      throw new Error(`suggestTrims was aborted after ${readSampleCount} samples`);
  }

  const observationSet = await collectObservations(trimTable, sessions, reportProgress);
  const analysis = await analyzeObservations(observationSet, targetAfrByRow, reportProgress);
  return {
    ...analysis,
    cells: applyProposals(trimTable.cells, analysis.cellAnalyses),
    observationSet,
  };
}
