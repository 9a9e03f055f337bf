import { createDecimator } from '../../domain/recording/decimator';
import { createFrameClock } from '../../domain/recording/frameClock';
import type { FrameStep, FrameTiming } from '../../domain/recording/frameStep';
import {
  LINK_LOSS_TIMEOUT_MS,
  MAX_SESSION_DURATION_MS,
  type AutomaticStopReason,
  type Sample,
  type NewSession,
} from '../../domain/recording/session';
import type { SensorValues, Telemetry } from '../../domain/ecu/telemetry';
import { getAgeMs, getTimestamp, type CancelTimer } from '../../platform/clock';
import type { ConnectionState } from '../ecu/connectionStore';
import type { RecordingProgress } from './recordingStore';
import type { CoreServices } from '../createCoreServices';

const TICK_INTERVAL_MS = 1000;

interface Frame extends FrameTiming {
  sensorValues: SensorValues;
}

interface CaptureListener {
  onSample: (sample: Sample) => void;
  /** Called each second, and on each event after which the app may be suspended. */
  onTick: (progress: RecordingProgress) => void;
  /** The listener must stop the capture. */
  onDeadline: (reason: AutomaticStopReason) => void;
}

/**
 * Converts telemetry to samples until the returned function is called. Timers may be suspended, so
 * frames, link events and lifecycle events also drive the ticks and deadlines.
 */
export function startSampleCapture(
  { clock, connection, lifecycle, liveData }: CoreServices,
  { serial, sampleRateHz }: NewSession,
  { onSample, onTick, onDeadline }: CaptureListener,
): () => void {
  const decimateFrame = createDecimator(sampleRateHz);
  const getConnectionNumber = () => connection.store.getState().controller?.connectionNumber ?? 0;
  let lastFrame: FrameTiming = {
    uptimeMs: null,
    receivedAt: getTimestamp(clock),
    connectionNumber: getConnectionNumber(),
  };
  const frameClock = createFrameClock(lastFrame, handleFrame);
  let lastFrameTimeMs = 0;
  let isPastDeadline = false;
  let sampleCount = 0;
  let nextTickMs = TICK_INTERVAL_MS;
  let cancelTimer: CancelTimer = clock.startTimer(TICK_INTERVAL_MS, handleTimer);

  function findStopReason(frameAgeMs: number): AutomaticStopReason | null {
    if (frameAgeMs >= LINK_LOSS_TIMEOUT_MS) return 'linkLost';
    return lastFrameTimeMs + frameAgeMs >= MAX_SESSION_DURATION_MS ? 'timeLimit' : null;
  }

  function emitTick(elapsedMs: number) {
    nextTickMs = (Math.floor(elapsedMs / TICK_INTERVAL_MS) + 1) * TICK_INTERVAL_MS;
    cancelTimer();
    cancelTimer = clock.startTimer(Math.ceil(nextTickMs - elapsedMs), handleTimer);
    onTick({ elapsedMs, sampleCount });
  }

  /** Reports the first deadline that has passed, and returns true from then on. */
  function checkDeadline(frameAgeMs: number) {
    const stopReason = isPastDeadline ? null : findStopReason(frameAgeMs);
    if (stopReason) {
      isPastDeadline = true;
      onDeadline(stopReason);
    }
    return isPastDeadline;
  }

  function handleFrameAge(frameAgeMs: number) {
    if (!checkDeadline(frameAgeMs)) emitTick(lastFrameTimeMs + frameAgeMs);
  }

  /** Ignores wall time, so that a clock change just before the timer does not end the ride. */
  function handleTimer() {
    handleFrameAge(clock.getMonotonicMs() - lastFrame.receivedAt.monotonicMs);
  }

  function handleWakeEvent() {
    handleFrameAge(getAgeMs(clock, lastFrame.receivedAt));
  }

  function handleConnectionChange({ controller }: ConnectionState, previous: ConnectionState) {
    if (controller && controller === previous.controller) return;
    if (controller && controller.serial !== serial) onDeadline('linkLost');
    else handleWakeEvent();
  }

  function handleTelemetry({ uptimeMs, receivedAt, ...sensorValues }: Telemetry) {
    frameClock.add({ uptimeMs, receivedAt, connectionNumber: getConnectionNumber(), sensorValues });
  }

  function handleFrame(frame: Frame, step: FrameStep) {
    if (checkDeadline(step.durationMs)) return;

    lastFrame = frame;
    lastFrameTimeMs += step.durationMs;
    const t = decimateFrame(lastFrameTimeMs, step);
    if (t !== null) {
      sampleCount++;
      onSample({ t, ...frame.sensorValues });
    }
    if (lastFrameTimeMs >= nextTickMs) emitTick(lastFrameTimeMs);
  }

  const unsubscribers = [
    liveData.onTelemetry(handleTelemetry),
    connection.store.subscribe(handleConnectionChange),
    lifecycle.onForegroundChange(handleWakeEvent),
  ];
  return () => {
    frameClock.flush();
    cancelTimer();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
