import sortBy from 'lodash/sortBy';
import { SESSION_CONFLICT_MESSAGES } from '../../constants/tuningMessages';
import {
  findSessionConflict,
  type SessionConflict,
} from '../../domain/trimSuggestion/sessionConflict';
import type { RecordedSession } from '../../domain/trimSuggestion/observationSet';
import { AppError } from '../../utils/appError';
import type { CoreServices } from '../createCoreServices';
import { getSession } from '../recording/getSession';

const createConflictError = (sessionId: string, conflict: SessionConflict) =>
  new AppError(
    `session ${sessionId} has conflict ${conflict}`,
    SESSION_CONFLICT_MESSAGES[conflict],
  );

/** Returns the rides oldest first, with their samples unread. Throws if they cannot be combined. */
export async function loadSessions(
  { repositories, connection }: CoreServices,
  sessionIds: string[],
): Promise<(RecordedSession & { serial: string; sampleCount: number })[]> {
  const sessions = await Promise.all(sessionIds.map((id) => getSession(repositories, id)));
  const { controller } = connection.store.getState();

  return sortBy(sessions, 'startedAt').map((session) => {
    const { id, serial, trimTable, sampleCount } = session;
    if (!trimTable) throw createConflictError(id, session.isDamaged ? 'damaged' : 'noTrimTable');
    const conflict = findSessionConflict(
      { ...session, hasTrimTable: true },
      controller,
      sessions[0],
    );
    if (conflict) throw createConflictError(id, conflict);
    return {
      serial,
      trimTable,
      sampleCount,
      samples: (onPage) => repositories.samples.readPages(id, onPage),
    };
  });
}
