import { RECORDING_MESSAGES } from '../../constants/recordingMessages';
import { CHART_GAP_THRESHOLD_MS } from '../../domain/recording/channelSummary';
import { formatCsvRows, SESSION_CSV_HEADER } from '../../domain/recording/sessionCsv';
import type { SessionEvent } from '../../domain/recording/sessionEvent';
import { SUMMARY_CONDENSER, type SessionSummary } from '../../domain/recording/sessionSummary';
import type {
  AutomaticStopReason,
  Sample,
  Session,
  SessionHeader,
} from '../../domain/recording/session';
import { AppError } from '../../utils/appError';
import { createSafeFileName } from '../../utils/fileName';
import type { ServiceContext } from '../serviceContext';
import { getSession } from './getSession';
import { listSessionEvents } from './listSessionEvents';
import type { Recorder } from './recorder';
import type { SessionCache } from './sessionCache';
import { createSessionDeleter } from './sessionDeleter';

/** Operations on stored rides. None needs a controller. */
export interface SessionLibrary {
  /** Newest first. */
  list: (offset: number, limit: number) => Promise<SessionHeader[]>;
  find: (sessionId: string) => Promise<Session | null>;
  rename: (sessionId: string, name: string) => Promise<unknown>;
  findUnseenStopReason: () => Promise<AutomaticStopReason | null>;
  markStopsSeen: () => Promise<unknown>;
  /** Throws if `sessionId` is the active session. */
  assertEnded: (sessionId: string) => void;
  getSummary: (sessionId: string) => Promise<SessionSummary>;
  /** Warnings, markers and full-throttle pulls, in time order. */
  listEvents: (sessionId: string) => Promise<SessionEvent[]>;
  /** The sample nearest to `timeMs`, or null inside a gap. */
  findSampleAt: (sessionId: string, timeMs: number) => Promise<Sample | null>;
  /** Writes the CSV file page by page and opens the share sheet. */
  exportCsv: (sessionId: string, onProgress: (percent: number) => void) => Promise<void>;
  /** Resolves once the session is hidden. Its rows are deleted afterwards. */
  delete: (sessionId: string) => Promise<void>;
}

export function createSessionLibrary(
  context: ServiceContext,
  recorder: Recorder,
  sessionCache: SessionCache,
): SessionLibrary {
  const { files, repositories } = context;
  const { samples, sessions } = repositories;
  const deleteSession = createSessionDeleter(context);

  function assertEnded(sessionId: string) {
    if (sessionId === recorder.store.getState().sessionId) {
      throw new AppError(`session ${sessionId} is active`, RECORDING_MESSAGES.sessionActive);
    }
  }

  return {
    list: sessions.list,
    find: sessions.find,
    rename: (sessionId, name) => sessions.update(sessionId, { name }),
    findUnseenStopReason: sessions.findUnseenStopReason,
    markStopsSeen: sessions.markStopsSeen,
    assertEnded,

    getSummary: (sessionId) => sessionCache.load(sessionId, SUMMARY_CONDENSER),
    listEvents: (sessionId) => listSessionEvents(repositories, sessionCache, sessionId),

    findSampleAt: (sessionId, timeMs) =>
      samples.findNearest(sessionId, timeMs, CHART_GAP_THRESHOLD_MS / 2),

    async exportCsv(sessionId, onProgress) {
      assertEnded(sessionId);
      const { name, sampleCount } = await getSession(repositories, sessionId);
      await files.shareTextFile(createSafeFileName(name, 'csv'), 'text/csv', async (appendText) => {
        let rowCount = 0;
        appendText(SESSION_CSV_HEADER);
        await samples.readPages(sessionId, (page) => {
          appendText(formatCsvRows(page));
          rowCount += page.length;
          onProgress(Math.floor((rowCount / sampleCount) * 100));
        });
        // A deletion between two pages would otherwise share a truncated file.
        await getSession(repositories, sessionId);
      });
    },

    async delete(sessionId) {
      assertEnded(sessionId);
      await deleteSession(sessionId);
    },
  };
}
