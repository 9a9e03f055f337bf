import type { TrimTable } from '../fuelMap/trimTable';
import type { Sample } from '../recording/session';
import { analyzeSessions, type AnalysisRequest, type SessionAnalysis } from './analyzeSessions';
import { forEachInBatches } from './batching';
import { applyProposals } from './cellAnalysis';
import { createSessionCondenser } from './condense/tuningCondenser';

/** Passes each page of samples to `onPage`, and awaits it before reading the next. */
type PageReader = (onPage: (page: readonly Sample[]) => Promise<void>) => Promise<void>;

interface RecordedSession {
  /** The controller's table during the ride. */
  trimTable: TrimTable;
  /** In time order: all at once, or in pages so that a long ride is never in memory. */
  samples: readonly Sample[] | PageReader;
}

export interface SuggestionRequest extends AnalysisRequest<RecordedSession> {
  /** Aborting rejects the calculation after its current batch. */
  signal?: AbortSignal;
  /** Awaited after each batch of work, so the caller can let the screen update. */
  onProgress?: (readSampleCount: number) => unknown;
}

export interface TrimSuggestion extends SessionAnalysis {
  /** The whole suggested table. */
  cells: number[][];
}

/** Computes the trims that bring the AFR measured on `sessions` to its targets. */
export async function suggestTrims(request: SuggestionRequest): Promise<TrimSuggestion> {
  const { trimTable, targetAfrByRow, signal, onProgress } = request;
  let readSampleCount = 0;

  async function yieldControl() {
    await onProgress?.(readSampleCount);
    if (signal?.aborted) {
      throw new Error(`suggestTrims was aborted after ${readSampleCount} samples`);
    }
  }

  async function condenseSessions(recordedSessions: readonly RecordedSession[] = []) {
    const sessions = [];
    for (const { trimTable, samples } of recordedSessions) {
      const condenser = createSessionCondenser();
      const addPage = (page: readonly Sample[]) =>
        forEachInBatches(page, yieldControl, (sample) => {
          condenser.add(sample);
          readSampleCount++;
        });
      await (typeof samples === 'function' ? samples(addPage) : addPage(samples));
      sessions.push({ trimTable, condensed: condenser.finish() });
    }
    return sessions;
  }

  const sessions = await condenseSessions(request.sessions);
  const earlierSessions = await condenseSessions(request.earlierSessions);
  const analysis = await analyzeSessions(
    { trimTable, sessions, earlierSessions, targetAfrByRow },
    yieldControl,
  );
  return { ...analysis, cells: applyProposals(trimTable.cells, analysis.cellAnalyses) };
}
