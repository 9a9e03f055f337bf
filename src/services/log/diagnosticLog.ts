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
    if (isPaused || pendingLines.length === 0) return;
    const lines = pendingLines.splice(0);
    await logEntries.append(lines).catch(() => {
      pendingLines = [...lines, ...pendingLines].slice(-MAX_LOG_ENTRY_COUNT);
    });
  }

  const queueWrite = () => mutex.runExclusive(storePendingLines);

  const { logger, flushRepeats } = createLogger(clock, (line) => {
    pendingLines.push(line);
    void queueWrite();
  });

  return {
    logger,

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
