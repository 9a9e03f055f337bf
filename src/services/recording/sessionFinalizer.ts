import {
  createSessionSummarizer,
  type SessionSummary,
} from '../../domain/recording/sessionSummary';
import type { AutomaticStopReason, SessionHeader } from '../../domain/recording/session';
import type { ServiceContext } from '../serviceContext';

export interface SessionFinalizer {
  /** Marks a session whose samples are all stored as ended. `reason` is null if the rider ended it. */
  finalize: (
    session: Pick<SessionHeader, 'id' | 'startedAt'>,
    reason: AutomaticStopReason | null,
  ) => Promise<void>;
  /** Returns the summary of an ended session, which is first computed and stored if there is none. */
  ensureSummary: (sessionId: string) => Promise<SessionSummary>;
}

export function createSessionFinalizer({ repositories }: ServiceContext): SessionFinalizer {
  const { samples, sessions, sessionSummaries } = repositories;
  /** Opening a ride just after its end joins the computation that is already running. */
  const pendingSummaries = new Map<string, Promise<SessionSummary>>();

  async function loadSummary(sessionId: string) {
    const storedSummary = await sessionSummaries.find(sessionId);
    if (storedSummary) return storedSummary;

    const summarizer = createSessionSummarizer(await samples.getLastTimeMs(sessionId));
    await samples.readPages(sessionId, summarizer.addSamples);
    const summary = summarizer.getSummary();
    // The summary can be recomputed, so a ride still opens while storage is full.
    await sessionSummaries.insert(sessionId, summary).catch(() => null);
    return summary;
  }

  function ensureSummary(sessionId: string) {
    const pendingSummary =
      pendingSummaries.get(sessionId) ??
      loadSummary(sessionId).finally(() => pendingSummaries.delete(sessionId));
    pendingSummaries.set(sessionId, pendingSummary);
    return pendingSummary;
  }

  return {
    ensureSummary,
    async finalize({ id, startedAt }, reason) {
      const durationMs = await samples.getLastTimeMs(id);
      await sessions.update(id, {
        state: reason === null || reason === 'timeLimit' ? 'complete' : 'interrupted',
        endedAt: new Date(Date.parse(startedAt) + durationMs).toISOString(),
        unseenStopReason: reason,
      });
      // Nothing waits for the summary. If it fails, opening the ride retries and reports the error.
      ensureSummary(id).catch(() => null);
    },
  };
}
