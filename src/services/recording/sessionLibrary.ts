import type { SessionEvent } from '../../domain/recording/sessionEvent';
import { SUMMARY_CONDENSER, type SessionSummary } from '../../domain/recording/sessionSummary';
import type { AutomaticStopReason, Session, SessionHeader } from '../../domain/recording/session';
import type { ServiceContext } from '../serviceContext';
import { createActiveSessionError, getSession } from './getSession';
import { listSessionEvents } from './listSessionEvents';
import type { Recorder } from './recorder';
import type { SessionCache } from './sessionCache';
import { createSessionDeleter } from './sessionDeleter';
import { createSessionExports, type SessionExports } from './sessionExports';

/** Operations on stored rides. None needs a controller. */
export interface SessionLibrary extends SessionExports {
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
  /** Resolves once the session is hidden. Its rows are deleted afterwards. */
  delete: (sessionId: string) => Promise<void>;
}

export function createSessionLibrary(
  context: ServiceContext,
  recorder: Recorder,
  sessionCache: SessionCache,
): SessionLibrary {
  const { repositories } = context;
  const { sessions } = repositories;
  const deleteSession = createSessionDeleter(context);

  function assertEnded(sessionId: string) {
    if (sessionId === recorder.store.getState().sessionId) {
      throw createActiveSessionError(sessionId);
    }
  }

  return {
    ...createSessionExports(context, assertEnded),
    list: sessions.list,
    find: sessions.find,
    rename: (sessionId, name) => sessions.update(sessionId, { name }),
    findUnseenStopReason: sessions.findUnseenStopReason,
    markStopsSeen: sessions.markStopsSeen,
    assertEnded,

    getSummary: async (sessionId) =>
      sessionCache.load(await getSession(repositories, sessionId), SUMMARY_CONDENSER),
    listEvents: async (sessionId) =>
      listSessionEvents(repositories, sessionCache, await getSession(repositories, sessionId)),

    async delete(sessionId) {
      assertEnded(sessionId);
      await deleteSession(sessionId);
    },
  };
}
