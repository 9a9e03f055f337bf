import { Mutex } from 'async-mutex';
import {
  createSessionSummarizer,
  type SessionSummary,
} from '../../domain/recording/sessionSummary';
import type { AutomaticStopReason, SessionHeader } from '../../domain/session';
import type { ServiceContext } from '../serviceContext';

export interface SessionFinalizer {
  /** Marks a session whose samples are all stored as ended. `reason` is null if the rider ended it. */
  finalize: (session: SessionHeader, reason: AutomaticStopReason | null) => Promise<void>;
  /** Returns the summary of an ended session, which is first computed and stored if there is none. */
  ensureSummary: (sessionId: string) => Promise<SessionSummary>;
}

export function createSessionFinalizer({ repositories }: ServiceContext): SessionFinalizer {
  const { samples, sessions, sessionSummaries } = repositories;
  const summaryMutex = new Mutex();

  async function storeSummary(sessionId: string) {
    const summarizer = createSessionSummarizer(await samples.getLastTimeMs(sessionId));
    await samples.readPages(sessionId, summarizer.addSamples);
    const summary = summarizer.getSummary();
    await sessionSummaries.insert(sessionId, summary);
    return summary;
  }

  const ensureSummary = (sessionId: string) =>
    summaryMutex.runExclusive(
      async () => (await sessionSummaries.find(sessionId)) ?? storeSummary(sessionId),
    );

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
