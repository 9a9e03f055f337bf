import once from 'lodash/once';
import { RECORDING_MESSAGES } from '../../constants/recordingMessages';
import { createCoverageCounter, type Coverage } from '../../domain/recording/coverage';
import type { AutomaticStopReason, NewSession, Sample } from '../../domain/recording/session';
import { getIsoDateTime } from '../../platform/clock';
import { TransportError } from '../../platform/transportError';
import type { RecordingProgress } from './recordingStore';
import { AppError } from '../../utils/appError';
import { formatDateTime } from '../../utils/format';
import type { CoreServices } from '../createCoreServices';
import { finalizeSession } from './finalizeSession';
import { startSampleCapture } from './sampleCapture';
import type { SessionCache } from './sessionCache';
import { createSessionWriter } from './sessionWriter';
import { createSnapshotTracker } from './snapshotTracker';

export interface ActiveSession {
  /** As it was inserted. */
  session: NewSession;
  flush: () => Promise<void>;
  /** Stops taking samples and releases the operation lock. The buffer stays for `flush`. */
  stopCapture: () => void;
  addMarker: () => Promise<void>;
  /**
   * Stores what is buffered and marks the session as ended. Resolves to null if it was empty and is
   * deleted. It can be repeated after a failure.
   */
  finalize: (reason: AutomaticStopReason | null) => Promise<NewSession | null>;
}

interface ActiveSessionListener {
  onTick: (progress: RecordingProgress) => void;
  onCoverage: (coverage: Coverage) => void;
  onDeadline: (reason: AutomaticStopReason) => void;
}

/** Takes the operation lock, inserts a session and starts to buffer its samples. */
export async function openActiveSession(
  services: CoreServices,
  sessionCache: SessionCache,
  { onTick, onCoverage, onDeadline }: ActiveSessionListener,
): Promise<ActiveSession> {
  const { clock, connection, guards, operationLock, preferences, repositories } = services;
  const controller = await guards.waitUntilAllowed('recording');
  const { getSnapshot, verifySnapshot } = createSnapshotTracker(services, controller);
  const startedAt = getIsoDateTime(clock);
  const session: NewSession = {
    id: services.createUuid(),
    name: formatDateTime(startedAt),
    serial: controller.serial,
    deviceId: controller.deviceId,
    startedAt,
    endedAt: null,
    sampleRateHz: preferences.store.getState().sampleRateHz,
    sampleCount: 0,
    state: 'recording',
    ...getSnapshot(),
  };

  const releaseLock = operationLock.acquire('recording');
  try {
    // The notice of an earlier stop was on the screen when the rider tapped Record.
    await repositories.sessions.markStopsSeen();
    await repositories.sessions.insert(session);
    // The capture detects only the connections that follow its start.
    const currentSerial = connection.store.getState().controller?.serial ?? session.serial;
    if (currentSerial !== session.serial) {
      await repositories.sessions.deleteEmpty(session.id);
      throw new TransportError('disconnected');
    }
  } catch (error) {
    releaseLock();
    throw error;
  }

  const livePass = sessionCache.startLivePass(session);
  const countCoverage = createCoverageCounter();
  const updateCoverage = (samples: Sample[]) =>
    onCoverage(countCoverage(samples, getSnapshot().trimTable));
  const writer = createSessionWriter(repositories, session.id, getSnapshot, async (samples) => {
    await livePass.addSamples(samples);
    updateCoverage(samples);
  });
  updateCoverage([]);
  /** Ticks advance it while the link is down. */
  let currentTimeMs = 0;
  const stopSampleCapture = startSampleCapture(services, session, {
    onSample(sample) {
      currentTimeMs = sample.t;
      writer.addSample(sample);
    },
    onDeadline,
    onTick(progress) {
      currentTimeMs = Math.round(progress.elapsedMs);
      verifySnapshot();
      onTick(progress);
    },
  });

  const stopCapture = once(() => {
    stopSampleCapture();
    verifySnapshot();
    releaseLock();
  });

  return {
    session,
    flush: writer.flush,
    stopCapture,
    addMarker() {
      writer.addMarker(currentTimeMs);
      return writer.flush();
    },
    async finalize(reason) {
      await writer.flush();
      const isEmpty = (await finalizeSession(repositories, session, reason)) === 'deleted';
      if (isEmpty) {
        const { sessionEmpty } = RECORDING_MESSAGES;
        services.backgroundErrors.emit(new AppError('the session has no samples', sessionEmpty));
      }
      // Only a reader of the caches waits for them.
      void livePass.finish();
      return isEmpty ? null : session;
    },
  };
}
