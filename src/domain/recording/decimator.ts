import type { FrameStep } from './frameStep';

/**
 * How early a frame may be and still be kept. Neither value is a multiple of 50 ms, so the threshold
 * falls between two frames of a 20 Hz stream and the kept frames are evenly spaced.
 */
const JITTER_TOLERANCES_MS = { uptime: 45, arrival: 275 };
/** Frames that arrive closer together than this are a backlog from the preceding pause. */
const MAX_BURST_STEP_MS = 40;

/** Returns the `t` of the sample for the frame at `frameTimeMs`, or null if the frame is dropped. */
type Decimator = (frameTimeMs: number, step: FrameStep) => number | null;

/** Limits a stream to `sampleRateHz`, and passes an equal or slower stream whole. */
export function createDecimator(sampleRateHz: number): Decimator {
  const periodMs = 1000 / sampleRateHz;
  let nextDueMs = 0;
  let lastSampleTimeMs = -Infinity;

  return (frameTimeMs, { durationMs, source }) => {
    // Only a burst may use the periods that a pause left empty.
    const isInBurst = source === 'arrival' && durationMs < MAX_BURST_STEP_MS;
    if (!isInBurst) nextDueMs = Math.max(nextDueMs, lastSampleTimeMs + periodMs);
    if (frameTimeMs < nextDueMs - JITTER_TOLERANCES_MS[source]) return null;

    nextDueMs += periodMs;
    lastSampleTimeMs = Math.max(Math.round(frameTimeMs), lastSampleTimeMs + 1);
    return lastSampleTimeMs;
  };
}
