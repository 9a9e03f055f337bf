import type { TrimTable } from '../fuelMap/trimTable';
import { analyzeEvidence, type RideAnalysis } from './analyzeEvidence';
import { applyProposals } from './cellAnalysis';
import { collectEvidence, type RecordedRide, type RideEvidence } from './rideEvidence';
import type { TargetAfrByRow } from './targetAfr';

export interface SuggestionRequest {
  /** The table being edited. */
  trimTable: TrimTable;
  /** Oldest first. */
  sessions: readonly RecordedRide[];
  targetAfrByRow: TargetAfrByRow;
  /** Aborting rejects the calculation after its current batch. */
  signal?: AbortSignal;
  /** Awaited after each batch of work, so the caller can let the screen update. */
  onProgress?: (readSampleCount: number) => unknown;
}

export interface TrimSuggestion extends RideAnalysis {
  /** The whole suggested table. */
  cells: number[][];
  evidence: RideEvidence;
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

  const evidence = await collectEvidence(trimTable, sessions, reportProgress);
  const analysis = await analyzeEvidence(evidence, targetAfrByRow, reportProgress);
  return { ...analysis, cells: applyProposals(trimTable.cells, analysis.cellAnalyses), evidence };
}
