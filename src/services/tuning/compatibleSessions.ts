import type { Repositories } from '../../db/createRepositories';
import type { Session } from '../../domain/recording/session';
import { findSessionConflict } from '../../domain/trimSuggestion/sessionConflict';

/** The rides before `session` that can be pooled with it, newest first. */
export async function listCompatibleSessions({ sessions }: Repositories, session: Session) {
  const candidates = await sessions.listTuningCandidates();
  return candidates
    .slice(candidates.findIndex(({ id }) => id === session.id) + 1)
    .filter((other) => !findSessionConflict(other, null, session));
}
