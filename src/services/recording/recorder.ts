import { Mutex } from 'async-mutex';
import { RECORDING_MESSAGES } from '../../constants/recordingMessages';
import type { AutomaticStopReason, NewSession } from '../../domain/recording/session';
import type { CancelTimer } from '../../platform/clock';
import type { ReadonlyStore } from '../../store/readonlyStore';
import {
  createRecordingStore,
  IDLE_RECORDING_STATE,
  type RecordingProgress,
  type RecordingState,
} from './recordingStore';
import { AppError } from '../../utils/appError';
import type { CoreServices } from '../createCoreServices';
import { openActiveSession, type ActiveSession } from './activeSession';
import type { SessionCache } from './sessionCache';

const RETRY_INTERVAL_MS = 1000;

export interface Recorder {
  store: ReadonlyStore<RecordingState>;
  /** Does nothing while recording. Rejects if the previous ride still cannot be saved. */
  start: () => Promise<void>;
  /**
   * Resolves to the ended session unless it was empty, and never rejects. If it cannot be saved,
   * that is reported as a background error, and the status stays `saving` until a retry succeeds.
   */
  stop: () => Promise<Pick<NewSession, 'id' | 'name'> | null>;
  /**
   * Stores a marker at the current time, with the samples up to it. Does nothing unless recording.
   * If it rejects, the marker stays buffered and is stored with the next samples.
   */
  addMarker: () => Promise<void>;
}

export function createRecorder(services: CoreServices, sessionCache: SessionCache): Recorder {
  const { backgroundTask, backgroundClock, backgroundErrors, alerts, onDispose } = services;
  const store = createRecordingStore();
  const transitionMutex = new Mutex();
  let activeSession: ActiveSession | null = null;
  let stopReason: AutomaticStopReason | null = null;
  let cancelRetry: CancelTimer | undefined;
  let isDisposed = false;

  const createSaveError = (cause?: unknown) =>
    new AppError('the active session is not stored', RECORDING_MESSAGES.saveFailed, { cause });

  /** Consecutive failures produce one error, and the banner shows that they continue. */
  function handleSaveFailure(cause: unknown) {
    if (!store.getState().hasSaveFailed) backgroundErrors.emit(createSaveError(cause));
    store.setState({ hasSaveFailed: true });
  }

  function handleTick(progress: RecordingProgress) {
    store.setState(progress);
    activeSession?.flush().then(() => store.setState({ hasSaveFailed: false }), handleSaveFailure);
  }

  function endCapture(reason: AutomaticStopReason | null) {
    if (store.getState().status !== 'recording') return;
    stopReason = reason;
    activeSession?.stopCapture();
    store.setState({ status: 'saving' });
  }

  async function saveEndedSession() {
    cancelRetry?.();
    if (!activeSession || store.getState().status !== 'saving') return null;
    let endedSession;
    try {
      endedSession = await activeSession.finalize(stopReason);
    } catch (error) {
      handleSaveFailure(error);
      if (!isDisposed) cancelRetry = backgroundClock.startTimer(RETRY_INTERVAL_MS, queueSave);
      return activeSession.session;
    }
    activeSession = null;
    store.setState(IDLE_RECORDING_STATE);
    // The task ends last, because it keeps the app running while the buffer is the only copy.
    await backgroundTask.stop().catch(backgroundErrors.emit);
    return endedSession;
  }

  function queueSave() {
    void transitionMutex.runExclusive(saveEndedSession);
  }

  function handleDeadline(reason: AutomaticStopReason) {
    endCapture(reason);
    alerts.sound('recordingStopped');
    queueSave();
  }

  /** Saves nothing, as when the system ends the app. The next launch recovers the session. */
  function dispose() {
    isDisposed = true;
    cancelRetry?.();
    activeSession?.stopCapture();
    if (activeSession) backgroundTask.stop().catch(backgroundErrors.emit);
  }

  async function startRecording() {
    if (store.getState().status === 'recording') return;
    await saveEndedSession();
    if (activeSession) throw createSaveError();

    activeSession = await openActiveSession(services, sessionCache, {
      onTick: handleTick,
      onCoverage: (coverage) => store.setState({ coverage }),
      onDeadline: handleDeadline,
    });
    if (isDisposed) {
      dispose();
      return;
    }
    store.setState({ status: 'recording', sessionId: activeSession.session.id });
    await backgroundTask.start('recording').catch((cause: unknown) => {
      const { backgroundRefused } = RECORDING_MESSAGES;
      backgroundErrors.emit(
        new AppError('backgroundTask.start failed', backgroundRefused, { cause }),
      );
    });
  }

  function stopRecording() {
    endCapture(null);
    // A failure at Stop is reported even if an earlier one was.
    store.setState({ hasSaveFailed: false });
    return saveEndedSession();
  }

  onDispose(dispose);

  return {
    store,
    start: () => transitionMutex.runExclusive(startRecording),
    stop: () => transitionMutex.runExclusive(stopRecording),
    async addMarker() {
      if (store.getState().status === 'recording') await activeSession?.addMarker();
    },
  };
}
