import { createFrameClock } from '../recording/frameClock';
import type { FrameStep, FrameTiming } from '../recording/frameStep';

/** A longer pause is a gap in the data, and not a delayed burst. */
const MAX_BACKLOG_MS = 3000;
const CATCH_UP_FACTOR = 1.2;
const PERIOD_WINDOW_FRAME_COUNT = 100;

/**
 * Returns a function that gives each frame's time in milliseconds. Frames without an uptime that
 * arrive in a burst are spread over the pause before it, at about their usual period.
 */
export function createFrameTimeline(): (frame: FrameTiming) => number {
  let addFrame: ((frame: FrameTiming) => void) | undefined;
  let timeMs = 0;
  let backlogMs = 0;
  let periodMs = 0;
  let stepCount = 0;

  function advanceTime(_frame: FrameTiming, step: FrameStep) {
    if (step.durationMs < MAX_BACKLOG_MS) {
      stepCount = Math.min(stepCount + 1, PERIOD_WINDOW_FRAME_COUNT);
      periodMs += (step.durationMs - periodMs) / stepCount;
    }
    backlogMs += step.durationMs;
    const canBeBurst = step.source === 'arrival' && backlogMs < MAX_BACKLOG_MS;
    const advanceMs = canBeBurst ? Math.min(backlogMs, CATCH_UP_FACTOR * periodMs) : backlogMs;
    backlogMs -= advanceMs;
    timeMs += advanceMs;
  }

  return (frame) => {
    addFrame?.(frame);
    addFrame ??= createFrameClock(frame, advanceTime).add;
    return timeMs;
  };
}
