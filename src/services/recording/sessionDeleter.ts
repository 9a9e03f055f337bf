import { Mutex } from 'async-mutex';
import { RECORDING_MESSAGES } from '../../constants/recordingMessages';
import { AppError } from '../../utils/appError';
import type { ServiceContext } from '../serviceContext';

/**
 * Returns a function that hides a session and starts to delete its rows. Each batch is its own
 * transaction, so that it needs little free space and the recorder's writes run in between. Also
 * resumes the deletions that an earlier launch did not finish.
 */
export function createSessionDeleter(context: ServiceContext) {
  const { database, backgroundErrors, onDispose } = context;
  const { logError } = context.logger;
  const { sessions } = context.repositories;
  const mutex = new Mutex();
  let isDisposed = false;
  onDispose(() => (isDisposed = true));

  async function purgeHiddenSessions() {
    for (const { id } of await sessions.listHidden()) {
      let isFinished = false;
      while (!isFinished) {
        isFinished = await sessions.deleteBatch(id);
        // A checkpoint can fail for lack of the space that the next batches free.
        await database.reclaimSpace().catch((error: unknown) => logError('reclaimSpace', error));
      }
    }
  }

  function startPurge(onError: (error: unknown) => void) {
    mutex.runExclusive(purgeHiddenSessions).catch((error: unknown) => {
      if (!isDisposed) onError(error);
    });
  }

  startPurge((error) => logError('resumed session deletion', error));

  return async function deleteSession(sessionId: string) {
    await sessions.update(sessionId, { isDeleted: true });
    startPurge((cause) =>
      backgroundErrors.emit(
        new AppError('session deletion stopped', RECORDING_MESSAGES.deletionStopped, { cause }),
      ),
    );
  };
}
