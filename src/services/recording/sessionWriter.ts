import { Mutex } from 'async-mutex';
import chunk from 'lodash/chunk';
import type { Repositories } from '../../db/createRepositories';
import { SAMPLE_PAGE_SIZE } from '../../db/repositories/sampleRepository';
import type { ControllerSnapshot, Sample } from '../../domain/recording/session';

/** Buffers the samples of the active session. */
interface SessionWriter {
  addSample: (sample: Sample) => void;
  /** Stores the buffer, and the snapshot if it has changed. Whatever fails stays for the next call. */
  flush: () => Promise<void>;
}

export function createSessionWriter(
  { samples, sessions }: Repositories,
  sessionId: string,
  getSnapshot: () => ControllerSnapshot,
): SessionWriter {
  const flushMutex = new Mutex();
  const buffer: Sample[] = [];
  let storedSnapshot = getSnapshot();
  /** A flush that has not started yet. Calls share it, so a burst queues only one. */
  let queuedFlush: Promise<void> | null = null;

  async function writeChanges() {
    queuedFlush = null;
    const snapshot = getSnapshot();
    if (snapshot !== storedSnapshot) {
      await sessions.saveSnapshot(sessionId, snapshot);
      storedSnapshot = snapshot;
    }
    for (const page of chunk(buffer, SAMPLE_PAGE_SIZE)) {
      await samples.append(sessionId, page);
      buffer.splice(0, page.length);
    }
  }

  return {
    addSample: (sample) => void buffer.push(sample),
    flush: () => (queuedFlush ??= flushMutex.runExclusive(writeChanges)),
  };
}
