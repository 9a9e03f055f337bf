import { RECORDING_MESSAGES } from '../../constants/recordingMessages';
import type { Repositories } from '../../db/createRepositories';
import { AppError } from '../../utils/appError';

export const createMissingSessionError = (sessionId: string) =>
  new AppError(`session ${sessionId} does not exist`, RECORDING_MESSAGES.sessionDeleted);

export const createActiveSessionError = (sessionId: string) =>
  new AppError(`session ${sessionId} is active`, RECORDING_MESSAGES.sessionActive);

/** Throws if the ride has been deleted. */
export async function getSession({ sessions }: Repositories, sessionId: string) {
  const session = await sessions.find(sessionId);
  if (session) return session;
  throw createMissingSessionError(sessionId);
}
