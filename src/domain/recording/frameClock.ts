import { measureArrivalStepMs, type FrameStep, type FrameTiming } from './frameStep';
import { LINK_LOSS_TIMEOUT_MS } from './session';

/** An uptime step and an arrival step that differ by no more than this agree. */
const JITTER_TOLERANCE_MS = 250;
/** Time stands still for an uptime that is behind by up to this much, so that errors do not add up. */
const MAX_CATCH_UP_MS = 1000;
/** Frames that arrive closer together are a backlog, whose arrival says nothing about its timing. */
const MAX_BACKLOG_STEP_MS = 20;

interface FrameClock<Frame> {
  add: (frame: Frame) => void;
  /** Passes on a frame that is waiting for its successor. */
  flush: () => void;
}

/**
 * Passes each frame to `onFrame`, in order, with the time since the previous one or since `start`.
 * A frame's time is its uptime plus an offset that is constant within a connection, so a coarse or
 * damaged uptime displaces one frame and never those after it. A frame whose uptime jumps ahead of
 * the phone's clock is passed on with the next frame, which shows whether the jump was real.
 */
export function createFrameClock<Frame extends FrameTiming>(
  start: FrameTiming,
  onFrame: (frame: Frame, step: FrameStep) => void,
): FrameClock<Frame> {
  let previousFrame = start;
  let timeMs = 0;
  let uptimeOffsetMs: number | null = null;
  let jump: { frame: Frame; uptimeStepMs: number; arrivalStepMs: number } | null = null;

  function emitFrame(frame: Frame, durationMs: number, source: FrameStep['source']) {
    timeMs += durationMs;
    onFrame(frame, { durationMs, source });
  }

  function resolveJump(isConfirmed: boolean) {
    if (!jump) return;
    const { frame, uptimeStepMs, arrivalStepMs } = jump;
    jump = null;
    if (isConfirmed) emitFrame(frame, uptimeStepMs, 'uptime');
    else emitFrame(frame, arrivalStepMs, 'arrival');
  }

  /** From the current time to that of `uptimeMs`. Null if the offset cannot apply to it. */
  function getUptimeStepMs(uptimeMs: number | null) {
    if (uptimeMs === null || uptimeOffsetMs === null) return null;
    const stepMs = uptimeMs + uptimeOffsetMs - timeMs;
    return Math.abs(stepMs) < LINK_LOSS_TIMEOUT_MS ? stepMs : null;
  }

  /** Sets the offset from the previous frame, if the step after it shows that its uptime is sound. */
  function anchorUptime(previousUptimeMs: number, increaseMs: number, arrivalStepMs: number) {
    const isPlausible =
      arrivalStepMs < MAX_BACKLOG_STEP_MS ||
      Math.abs(increaseMs - arrivalStepMs) <= JITTER_TOLERANCE_MS;
    if (increaseMs > 0 && isPlausible) uptimeOffsetMs = timeMs - previousUptimeMs;
  }

  function add(frame: Frame) {
    const { uptimeMs } = frame;
    const isSameConnection = frame.connectionNumber === previousFrame.connectionNumber;
    const previousUptimeMs = isSameConnection ? previousFrame.uptimeMs : null;
    const arrivalStepMs = measureArrivalStepMs(previousFrame, frame);
    const isInSequence =
      uptimeMs !== null &&
      previousUptimeMs !== null &&
      uptimeMs >= previousUptimeMs &&
      uptimeMs < previousUptimeMs + LINK_LOSS_TIMEOUT_MS;
    previousFrame = frame;

    resolveJump(isInSequence);
    if (!isSameConnection) uptimeOffsetMs = null;
    if (isInSequence && getUptimeStepMs(uptimeMs) === null) {
      anchorUptime(previousUptimeMs, uptimeMs - previousUptimeMs, arrivalStepMs);
    }

    // A coarse uptime repeats, and then tells nothing about the frame's time.
    const uptimeStepMs = uptimeMs === previousUptimeMs ? null : getUptimeStepMs(uptimeMs);
    if (uptimeStepMs === null || uptimeStepMs < -MAX_CATCH_UP_MS) {
      emitFrame(frame, arrivalStepMs, 'arrival');
    } else if (uptimeStepMs > arrivalStepMs + JITTER_TOLERANCE_MS) {
      jump = { frame, uptimeStepMs, arrivalStepMs };
    } else {
      emitFrame(frame, Math.max(uptimeStepMs, 0), uptimeStepMs > 0 ? 'uptime' : 'arrival');
    }
  }

  // No frame follows to confirm the last jump, so it counts only within a backlog.
  return { add, flush: () => resolveJump((jump?.arrivalStepMs ?? 0) < MAX_BACKLOG_STEP_MS) };
}
