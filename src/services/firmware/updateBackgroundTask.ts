import type { CoreServices } from '../createCoreServices';

/** An update takes minutes. Without the task, Android ends it at a swipe from Recents. */
export function runBackgroundTaskDuringUpdates(services: CoreServices): void {
  const { operationLock, backgroundTask, logger } = services;
  // The update still works in the foreground, so a failure does not interrupt the rider.
  const logFailure = (error: unknown) => logger.logError('background task of an update', error);
  operationLock.store.subscribe((operation, previousOperation) => {
    if (operation === 'firmwareUpdate') backgroundTask.start(operation).catch(logFailure);
    if (previousOperation === 'firmwareUpdate') backgroundTask.stop().catch(logFailure);
  });
}
