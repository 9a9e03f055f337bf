import clamp from 'lodash/clamp';

const MIN_DURATION_MS = 5000;

/** An interval of a session, in milliseconds from its start. */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

export const getDurationMs = ({ startMs, endMs }: TimeWindow) => endMs - startMs;

/** 0 at the start of `window`, and 1 at its end. */
export const getFraction = (window: TimeWindow, timeMs: number) =>
  (timeMs - window.startMs) / getDurationMs(window);

export const getTimeMs = (window: TimeWindow, fraction: number) =>
  window.startMs + fraction * getDurationMs(window);

export const containsTime = ({ startMs, endMs }: TimeWindow, timeMs: number) =>
  timeMs >= startMs && timeMs <= endMs;

export const canZoomIn = (window: TimeWindow) => getDurationMs(window) > MIN_DURATION_MS;

/** The window within `bounds` that is nearest to having `anchorMs` at `anchorFraction`. */
export function createWindow(
  bounds: TimeWindow,
  requestedDurationMs: number,
  anchorMs: number,
  anchorFraction = 0.5,
): TimeWindow {
  const durationMs = Math.min(
    Math.max(Math.round(requestedDurationMs), MIN_DURATION_MS),
    getDurationMs(bounds),
  );
  const idealStartMs = Math.round(anchorMs - anchorFraction * durationMs);
  const startMs = clamp(idealStartMs, bounds.startMs, bounds.endMs - durationMs);
  return { startMs, endMs: startMs + durationMs };
}
