import sortBy from 'lodash/sortBy';
import { RIDE_CONFLICT_MESSAGES } from '../../constants/tuningMessages';
import { findRideConflict, type RideConflict } from '../../domain/trimSuggestion/rideConflict';
import type { RecordedRide } from '../../domain/trimSuggestion/rideEvidence';
import { AppError } from '../../utils/appError';
import type { CoreServices } from '../createCoreServices';
import { getSession } from '../recording/getSession';

const createConflictError = (sessionId: string, conflict: RideConflict) =>
  new AppError(`session ${sessionId} has conflict ${conflict}`, RIDE_CONFLICT_MESSAGES[conflict]);

/** Returns the rides oldest first, with their samples unread. Throws if they cannot be combined. */
export async function loadRides(
  { repositories, connection }: CoreServices,
  sessionIds: string[],
): Promise<(RecordedRide & { sampleCount: number })[]> {
  const sessions = await Promise.all(sessionIds.map((id) => getSession(repositories, id)));
  const { controller } = connection.store.getState();

  return sortBy(sessions, 'startedAt').map((session) => {
    const { id, trimTable, sampleCount } = session;
    if (!trimTable) throw createConflictError(id, 'noTrimTable');
    const conflict = findRideConflict({ ...session, hasTrimTable: true }, controller, sessions[0]);
    if (conflict) throw createConflictError(id, conflict);
    return {
      trimTable,
      sampleCount,
      samples: (onPage) => repositories.samples.readPages(id, onPage),
    };
  });
}
