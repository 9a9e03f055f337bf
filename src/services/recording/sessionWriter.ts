import { Mutex } from 'async-mutex';
import chunk from 'lodash/chunk';
import type { Repositories } from '../../db/createRepositories';
import { SAMPLE_PAGE_SIZE } from '../../db/repositories/sampleRepository';
import type { ControllerSnapshot, Sample } from '../../domain/recording/session';

/** Buffers the samples and markers of the active session. */
interface SessionWriter {
  addSample: (sample: Sample) => void;
  addMarker: (t: number) => void;
  /** Stores the buffers, and the snapshot if it has changed. Whatever fails stays for the next call. */
  flush: () => Promise<void>;
}

export function createSessionWriter(
  { samples, sessionMarkers, sessions }: Repositories,
  sessionId: string,
  getSnapshot: () => ControllerSnapshot,
  onStored: (samples: Sample[]) => Promise<void>,
): SessionWriter {
  const flushMutex = new Mutex();
  const buffer: Sample[] = [];
  const markerTimesMs = new Set<number>();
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
      await onStored(page);
    }
    for (const t of markerTimesMs) {
      await sessionMarkers.insert(sessionId, t);
      markerTimesMs.delete(t);
    }
  }

  return {
    addSample: (sample) => void buffer.push(sample),
    addMarker: (t) => void markerTimesMs.add(t),
    flush: () => (queuedFlush ??= flushMutex.runExclusive(writeChanges)),
  };
}
