import { Mutex } from 'async-mutex';
import type { Repositories } from '../../db/createRepositories';
import { MAX_LOG_ENTRY_COUNT } from '../../db/repositories/logEntryRepository';
import type { Clock } from '../../platform/clock';
import { createLogger } from './logger';

export type DiagnosticLog = ReturnType<typeof createDiagnosticLog>;

/** Stores each line at once, since a timer may never fire. Lines that fail go with the next one. */
export function createDiagnosticLog(clock: Clock, { logEntries }: Repositories) {
  const mutex = new Mutex();
  let pendingLines: string[] = [];
  let isPaused = false;

  async function storePendingLines() {
    if (pendingLines.length === 0) return;
    const lines = pendingLines.splice(0);
    await logEntries.append(lines).catch(() => {
      pendingLines = [...lines, ...pendingLines].slice(-MAX_LOG_ENTRY_COUNT);
    });
  }

  const queueWrite = () => mutex.runExclusive(() => (isPaused ? undefined : storePendingLines()));

  const { logger, flushRepeats } = createLogger(clock, (line) => {
    pendingLines.push(line);
    void queueWrite();
  });

  /** Resolves once the entry is stored, even while paused, because the process is about to end. */
  function logUncaughtError(error: unknown) {
    logger.logError('uncaught exception', error);
    return mutex.runExclusive(storePendingLines);
  }

  return {
    logger: { ...logger, logUncaughtError },

    /** While paused, lines stay in memory, so that no other query waits for them. */
    setPaused(shouldPause: boolean) {
      isPaused = shouldPause;
      void queueWrite();
    },

    /** Oldest first, including the lines that could not be stored. */
    listLines() {
      flushRepeats();
      return mutex.runExclusive(async () => [...(await logEntries.list()), ...pendingLines]);
    },
  };
}
